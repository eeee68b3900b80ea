import { ENCODER_WIDTH as WIDTH } from './encoder-model.ts';
import { OUTPUT_COUNT, OUTPUTS, type Scores, scoresOver } from './labels.ts';
import type { Multiply } from './matrix.ts';

/** A layer of ReLU units over each token, max-pooled over the passage, and a softmax for each question. */
export interface Head {
  /** One array holding all of the parts below, as it is stored. */
  values: Float32Array;
  hiddenWeights: Float32Array;
  hiddenBias: Float32Array;
  outputWeights: Float32Array;
  outputBias: Float32Array;
}

const VALUES_PER_UNIT = WIDTH + 1 + OUTPUT_COUNT;
const PASSAGES_AT_ONCE = 64;

export const headSize = (units: number): number => units * VALUES_PER_UNIT + OUTPUT_COUNT;

export function headOver(values: Float32Array): Head {
  const units = (values.length - OUTPUT_COUNT) / VALUES_PER_UNIT;
  let end = 0;
  const take = (length: number) => values.subarray(end, (end += length));
  return {
    values,
    hiddenWeights: take(units * WIDTH),
    hiddenBias: take(units),
    outputWeights: take(OUTPUT_COUNT * units),
    outputBias: take(OUTPUT_COUNT),
  };
}

export function joined(parts: Float32Array[]): Float32Array {
  const whole = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.reduce((offset, part) => (whole.set(part, offset), offset + part.length), 0);
  return whole;
}

/** Each unit's highest activation in each passage, and the token that gave it. */
export async function pool(head: Head, tokens: Float32Array, lengths: number[], multiply: Multiply) {
  const { hiddenBias } = head;
  const units = hiddenBias.length;
  const products = await multiply(tokens, head.hiddenWeights, WIDTH);
  const pooled = new Float32Array(lengths.length * units);
  const argmax = new Int32Array(pooled.length);
  for (let passage = 0, token = 0; passage < lengths.length; passage++) {
    for (const end = token + lengths[passage]!; token < end; token++) {
      for (let unit = 0, at = passage * units; unit < units; unit++, at++) {
        const activation = products[token * units + unit]! + hiddenBias[unit]!;
        if (activation <= pooled[at]!) continue;
        pooled[at] = activation;
        argmax[at] = token;
      }
    }
  }
  return { pooled, argmax };
}

/** A row of probabilities for each passage, summing to one within each question. */
export async function probabilitiesOf(
  head: Head,
  pooled: Float32Array,
  multiply: Multiply,
): Promise<Float32Array> {
  const rows = await multiply(pooled, head.outputWeights, head.hiddenBias.length);
  for (let row = 0; row < rows.length; row += OUTPUT_COUNT) {
    for (const { offset, labels } of OUTPUTS) {
      const [from, to] = [row + offset, row + offset + labels.length + 1];
      let top = -Infinity;
      let total = 0;
      for (let at = from; at < to; at++) top = Math.max(top, (rows[at]! += head.outputBias[at - row]!));
      for (let at = from; at < to; at++) total += rows[at] = Math.exp(rows[at]! - top);
      for (let at = from; at < to; at++) rows[at]! /= total;
    }
  }
  return rows;
}

/** `vectorsOf` is asked for a few passages at a time, so that a long page's vectors are never all in memory. */
export async function score<Item>(
  head: Head,
  items: Item[],
  vectorsOf: (item: Item) => Float32Array,
  multiply: Multiply,
): Promise<Scores[]> {
  const scores: Scores[] = [];
  while (scores.length < items.length) {
    const batch = items.slice(scores.length, scores.length + PASSAGES_AT_ONCE).map(vectorsOf);
    const lengths = batch.map((vectors) => vectors.length / WIDTH);
    const { pooled } = await pool(head, joined(batch), lengths, multiply);
    const rows = await probabilitiesOf(head, pooled, multiply);
    for (let row = 0; row < rows.length; row += OUTPUT_COUNT)
      scores.push(scoresOver(rows.subarray(row, row + OUTPUT_COUNT)));
  }
  return scores;
}
