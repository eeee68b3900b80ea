import type { Multiply } from './matrix.ts';
import { ENCODER_WIDTH as WIDTH } from './encoder-model.ts';
import { OUTPUT_COUNT, OUTPUTS, type Scores } from './labels.ts';

/** Detectors look at every token; the strongest response of each, over the passage, feeds the answers. */
export interface Head {
  /** One array holding all of the parts below, as it is stored. */
  values: Float32Array;
  detectors: Float32Array;
  detectorBias: Float32Array;
  outputs: Float32Array;
  outputBias: Float32Array;
}

export const headSize = (detectors: number): number => detectors * (WIDTH + 1 + OUTPUT_COUNT) + OUTPUT_COUNT;

export function headOver(values: Float32Array): Head {
  const count = (values.length - OUTPUT_COUNT) / (WIDTH + 1 + OUTPUT_COUNT);
  if (!Number.isInteger(count))
    throw new Error('The stored heads do not fit the labels. Run `npm run train`.');
  let end = 0;
  const take = (length: number) => values.subarray(end, (end += length));
  return {
    values,
    detectors: take(count * WIDTH),
    detectorBias: take(count),
    outputs: take(OUTPUT_COUNT * count),
    outputBias: take(OUTPUT_COUNT),
  };
}

export function joined(parts: Float32Array[]): Float32Array {
  const whole = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.reduce((offset, part) => (whole.set(part, offset), offset + part.length), 0);
  return whole;
}

/** Each detector's strongest response in each passage, and the token that gave it. */
export async function detect(head: Head, tokens: Float32Array, lengths: number[], multiply: Multiply) {
  const { detectorBias } = head;
  const count = detectorBias.length;
  const responses = await multiply(tokens, head.detectors, WIDTH);
  const strongest = new Float32Array(lengths.length * count);
  const winners = new Int32Array(strongest.length);
  let token = 0;
  lengths.forEach((length, passage) => {
    for (const end = token + length; token < end; token++) {
      for (let d = 0, at = passage * count; d < count; d++, at++) {
        const response = responses[token * count + d]! + detectorBias[d]!;
        if (response <= strongest[at]!) continue;
        strongest[at] = response;
        winners[at] = token;
      }
    }
  });
  return { strongest, winners };
}

/** A row of probabilities for each passage, summing to one within each question. */
export async function answer(head: Head, strongest: Float32Array, multiply: Multiply): Promise<Float32Array> {
  const rows = await multiply(strongest, head.outputs, head.detectorBias.length);
  for (let row = 0; row < rows.length; row += OUTPUT_COUNT) {
    for (const { offset, labels } of OUTPUTS) {
      const slots = rows.subarray(row + offset, row + offset + labels.length + 1);
      const logits = slots.map((value, i) => value + head.outputBias[offset + i]!);
      const top = Math.max(...logits);
      const weights = logits.map((logit) => Math.exp(logit - top));
      const total = weights.reduce((sum, weight) => sum + weight);
      slots.set(weights.map((weight) => weight / total));
    }
  }
  return rows;
}

const PASSAGES_AT_ONCE = 128;

export async function score(head: Head, passages: Float32Array[], multiply: Multiply): Promise<Scores[]> {
  const scores: Scores[] = [];
  while (scores.length < passages.length) {
    const batch = passages.slice(scores.length, scores.length + PASSAGES_AT_ONCE);
    const lengths = batch.map((vectors) => vectors.length / WIDTH);
    const { strongest } = await detect(head, joined(batch), lengths, multiply);
    const rows = await answer(head, strongest, multiply);
    for (let row = 0; row < rows.length; row += OUTPUT_COUNT) {
      const entries = OUTPUTS.flatMap(({ offset, labels }) =>
        labels.map((label, i) => [label, rows[row + offset + i + 1]]),
      );
      scores.push(Object.fromEntries(entries) as Scores);
    }
  }
  return scores;
}
