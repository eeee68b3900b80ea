import { readFile } from 'node:fs/promises';
import type { InferenceSession } from 'onnxruntime-node';
import { remembered } from '../../../model/remembered.ts';
import { Tensor } from '../../../model/runtime.ts';
import type { Picture } from '../picture.ts';
import { decoderFor, FRAME_WIDTH, type Glyph } from './ctc.ts';
import { narrowed } from './strip.ts';

const MIN_INPUT_WIDTH = 64;
/** Long lines read as well at this share of their width, and a letter that is lost leaves a doubt behind. */
const NARROW = { share: 0.65, minWidth: 480, sure: 0.85 };

export type Recognise = (strip: Picture) => Promise<Glyph[]>;

/** The model's classes: CTC's blank, the listed characters, and the space. */
export const readAlphabet = (path: string): Promise<string[]> =>
  remembered('alphabet-1', path, async () => {
    const { load } = await import('js-yaml');
    const config = load(await readFile(path, 'utf8')) as { PostProcess: { character_dict: unknown[] } };
    return ['', ...config.PostProcess.character_dict.map(String), ' '];
  });

export function recogniser(session: InferenceSession, alphabet: string[]): Recognise {
  const decode = decoderFor(alphabet);
  return async (strip) => {
    const output = (await session.run({ x: stripTensor(strip) }))[session.outputNames[0]!]!;
    return decode(output.data as Float32Array);
  };
}

/** Takes a third less time over prose: a long line is read narrowed, and again in full only if in doubt. */
export const narrowingFirst =
  (recognise: Recognise): Recognise =>
  async (strip) => {
    if (strip.width < NARROW.minWidth) return recognise(strip);
    const glyphs = await recognise(narrowed(strip, NARROW.share));
    const isSure = glyphs.every(
      ({ text, confidence }) => confidence > NARROW.sure || !/[\p{L}\d\p{Sc}]/u.test(text),
    );
    return isSure ? glyphs.map((glyph) => ({ ...glyph, x: glyph.x / NARROW.share })) : recognise(strip);
  };

/** Blue, green and red planes from -1 to 1, padded with zeros as in training. */
function stripTensor({ data, width, height }: Picture) {
  const columns = Math.max(MIN_INPUT_WIDTH, (Math.ceil(width / FRAME_WIDTH) + 1) * FRAME_WIDTH);
  const values = new Float32Array(3 * height * columns);
  for (let plane = 0; plane < 3; plane++) {
    for (let y = 0; y < height; y++) {
      const row = (plane * height + y) * columns;
      for (let x = 0; x < width; x++) values[row + x] = data[3 * (y * width + x) + 2 - plane]! / 127.5 - 1;
    }
  }
  return new Tensor('float32', values, [1, 3, height, columns]);
}
