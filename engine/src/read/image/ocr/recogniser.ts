import { readFile } from 'node:fs/promises';
import { load } from 'js-yaml';
import type { InferenceSession } from 'onnxruntime-node';
import { Tensor } from '../../../model/runtime.ts';
import type { Picture } from '../picture.ts';
import { decoderFor, FRAME_WIDTH, type Glyph } from './ctc.ts';

const MIN_INPUT_WIDTH = 64;

export type Recognise = (strip: Picture) => Promise<Glyph[]>;

/** The model's classes: CTC's blank, the listed characters, and the space. */
export async function readAlphabet(path: string): Promise<string[]> {
  const config = load(await readFile(path, 'utf8')) as { PostProcess: { character_dict: unknown[] } };
  return ['', ...config.PostProcess.character_dict.map(String), ' '];
}

export function recogniser(session: InferenceSession, alphabet: string[]): Recognise {
  const decode = decoderFor(alphabet);
  return async (strip) => {
    const output = (await session.run({ x: stripTensor(strip) }))[session.outputNames[0]!]!;
    return decode(output.data as Float32Array);
  };
}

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
