import { readFile } from 'node:fs/promises';
import { load } from 'js-yaml';
import type { InferenceSession } from 'onnxruntime-node';
import { Tensor } from '../../../models/runtime.ts';
import type { Picture } from '../picture.ts';

/** The model answers once for every so many columns of a strip. */
const FRAME_WIDTH = 8;
const MIN_INPUT_WIDTH = 64;
/** The model tends to pass over rarer currency signs, so before a digit this much belief in one is enough. */
const FAINT_SIGN = 0.02;

export interface Glyph {
  text: string;
  /** The strip's column at about the middle of the character. */
  x: number;
  confidence: number;
  /** How likely it is that a space comes before it. */
  spaced: number;
}

export type Recognise = (strip: Picture) => Promise<Glyph[]>;

/** The model's classes: CTC's blank, the listed characters, and the space. */
export async function readAlphabet(path: string): Promise<string[]> {
  const config = load(await readFile(path, 'utf8')) as { PostProcess: { character_dict: unknown[] } };
  return ['', ...config.PostProcess.character_dict.map(String), ' '];
}

export function recogniser(session: InferenceSession, alphabet: string[]): Recognise {
  const signs = alphabet.flatMap((text, index) => (/\p{Sc}/u.test(text) ? [index] : []));
  return async (strip) => {
    const output = (await session.run({ x: stripTensor(strip) }))[session.outputNames[0]!]!;
    return decode(output.data as Float32Array, alphabet, signs);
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

function decode(scores: Float32Array, alphabet: string[], signs: number[]): Glyph[] {
  const space = alphabet.length - 1;
  const glyphs: Glyph[] = [];
  let previous = 0;
  let spaced = 0;
  let faintSign: Glyph | undefined;
  for (let frame = 0; frame * alphabet.length < scores.length; frame++) {
    const row = scores.subarray(frame * alphabet.length, (frame + 1) * alphabet.length);
    const glyphOf = (index: number): Glyph => ({
      text: alphabet[index]!,
      x: (frame + 0.5) * FRAME_WIDTH,
      confidence: row[index]!,
      spaced,
    });
    const best = likeliest(row);
    const last = glyphs.at(-1);
    if (best === 0 || best === space) {
      spaced = Math.max(spaced, row[space]!);
      const sign = signs.reduce((a, b) => (row[b]! > row[a]! ? b : a));
      if (row[sign]! > (faintSign?.confidence ?? FAINT_SIGN)) faintSign = glyphOf(sign);
    } else if (best === previous && last) {
      last.x += FRAME_WIDTH / 2;
      last.confidence = Math.max(last.confidence, row[best]!);
    } else {
      const glyph = glyphOf(best);
      if (faintSign && /\d/.test(glyph.text) && !/\p{Sc}/u.test(last?.text ?? '')) {
        glyphs.push({ ...faintSign, spaced }, { ...glyph, spaced: 0 });
      } else glyphs.push(glyph);
      spaced = 0;
      faintSign = undefined;
    }
    previous = best;
  }
  return glyphs;
}

function likeliest(row: Float32Array): number {
  let best = 0;
  // No other class can beat one that holds more than half.
  for (let index = 1; index < row.length && row[best]! <= 0.5; index++) {
    if (row[index]! > row[best]!) best = index;
  }
  return best;
}
