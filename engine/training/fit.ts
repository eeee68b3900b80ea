import { ENCODER_WIDTH as WIDTH } from '../src/model/encoder-model.ts';
import { answer, detect, type Head, headOver, headSize, joined } from '../src/model/head.ts';
import { OUTPUT_COUNT, OUTPUTS } from '../src/model/labels.ts';
import type { Multiply } from '../src/model/matrix.ts';
import { adam } from './adam.ts';
import type { Random } from './random.ts';
import type { Example } from './examples.ts';
import { slopeOf } from './slope.ts';

const BATCH = 64;
const FIRST_RATE = 0.002;
const INPUT_DROPOUT = 0.2;
const DETECTOR_DROPOUT = 0.15;

interface Plan {
  detectors: number;
  epochs: number;
  random: Random;
  multiply: Multiply;
}

/** Trains a head on each example's standardised token vectors. */
export async function fitHead(examples: Example[], vectors: Float32Array[], plan: Plan): Promise<Head> {
  const { detectors, epochs, random, multiply } = plan;

  const head = headOver(new Float32Array(headSize(detectors)).map(() => (random.fraction() - 0.5) * 0.06));
  const descend = adam(head.values);
  const dropInputs = dropout(INPUT_DROPOUT, random);
  const dropDetectors = dropout(DETECTOR_DROPOUT, random);

  for (let epoch = 0; epoch < epochs; epoch++) {
    const order = examples
      .map((_, index) => ({ index, key: random.fraction() }))
      .sort((a, b) => a.key - b.key);
    for (let from = 0; from < order.length; from += BATCH) {
      const batch = order.slice(from, from + BATCH).map(({ index }) => index);
      const tokens = dropInputs(joined(batch.map((index) => vectors[index]!)));
      const lengths = batch.map((index) => vectors[index]!.length / WIDTH);
      const { strongest, winners } = await detect(head, tokens, lengths, multiply);
      const probabilities = await answer(head, dropDetectors(strongest), multiply);

      const errors = joined(
        batch.map((index, row) => errorsOf(examples[index]!, probabilities.subarray(row * OUTPUT_COUNT))),
      );
      const slope = await slopeOf(head, { tokens, strongest, winners, errors }, multiply);
      descend(slope, FIRST_RATE * (1 - (epoch + from / order.length) / epochs));
    }
  }

  return head;
}

/** The slope of the cross-entropy at each output; zero for the questions that the example does not teach. */
function errorsOf({ answers }: Example, probabilities: Float32Array): Float32Array {
  const errors = new Float32Array(OUTPUT_COUNT);
  for (const { question, labels, offset } of OUTPUTS) {
    const label = answers[question];
    if (label === undefined) continue;
    [null, ...labels].forEach(
      (candidate, i) => (errors[offset + i] = probabilities[offset + i]! - Number(candidate === label)),
    );
  }
  return errors;
}

/** Silences a share of the values in place. One long mask is reused from a random start, to save drawing. */
function dropout(share: number, random: Random): (values: Float32Array) => Float32Array {
  const mask = new Float32Array(1 << 20).map(() => (random.fraction() < share ? 0 : 1 / (1 - share)));
  return (values) => {
    const start = random.between(0, mask.length - 1);
    for (let i = 0; i < values.length; i++) values[i]! *= mask[(start + i) & (mask.length - 1)]!;
    return values;
  };
}
