import { type Head, headOver, headSize, joined, pool, probabilitiesOf } from '../../src/model/head.ts';
import { OUTPUT_COUNT } from '../../src/model/labels.ts';
import type { Multiply } from '../../src/model/matrix.ts';
import { adam } from '../adam.ts';
import type { Random } from '../random.ts';
import { lossInPlace, openBackward } from './gradient.ts';
import { standardiser } from './standardise.ts';
import type { Target } from './targets.ts';

export interface TokenisedExample {
  ids: number[];
  target: Target;
  isAssumed?: boolean;
}

export interface Plan {
  units: number;
  epochs: number;
}

interface Tools {
  vectorsOf(ids: number[]): Float32Array;
  multiply: Multiply;
  random: Random;
}

const BATCH = 96;
const FIRST_RATE = 0.002;
const WEIGHT_DECAY = 0.05;
const INPUT_DROPOUT = 0.05;
const UNIT_DROPOUT = 0.1;
/** Each epoch takes every example that was last got wrong, and these shares of the others at random. */
const EASY_SHARE = { labelled: 0.3, assumed: 0.18 };
const HARD_LOSS = 0.05;
const STANDARDISING_SAMPLE = 3000;

/** Silences a share of the values in place. One long mask is reused from a random start, to save drawing. */
function dropout(share: number, random: Random): (values: Float32Array) => Float32Array {
  const mask = new Float32Array(0x10000).map(() => (random.fraction() < share ? 0 : 1 / (1 - share)));
  return (values) => {
    const start = random.between(0, mask.length - 1);
    const [factors, { length }] = [mask, values];
    for (let i = 0; i < length; i++) values[i]! *= factors[(start + i) & 0xffff]!;
    return values;
  };
}

export async function fitHead(
  examples: TokenisedExample[],
  { units, epochs }: Plan,
  { vectorsOf, multiply, random }: Tools,
): Promise<Head> {
  const tokensOf = (batch: TokenisedExample[]) => joined(batch.map(({ ids }) => vectorsOf(ids)));
  const standard = standardiser(
    tokensOf(Array.from({ length: STANDARDISING_SAMPLE }, () => random.pick(examples))),
  );
  const head = headOver(new Float32Array(headSize(units)).map(() => (random.fraction() - 0.5) * 0.06));
  const step = adam(head.values, WEIGHT_DECAY);
  const [dropInputs, dropUnits] = [dropout(INPUT_DROPOUT, random), dropout(UNIT_DROPOUT, random)];
  const gradientOf = await openBackward();
  const lastLoss = new Map<TokenisedExample, number>();
  const isHard = (example: TokenisedExample) =>
    (lastLoss.get(example) ?? (example.isAssumed ? 0 : Infinity)) > HARD_LOSS;

  for (let epoch = 0; epoch < epochs; epoch++) {
    const order = examples
      .filter(
        (example) =>
          isHard(example) || random.fraction() < EASY_SHARE[example.isAssumed ? 'assumed' : 'labelled'],
      )
      .map((example) => ({ example, key: random.fraction() }))
      .sort((a, b) => a.key - b.key)
      .map(({ example }) => example);
    for (let from = 0; from < order.length; from += BATCH) {
      const batch = order.slice(from, from + BATCH);
      const tokens = dropInputs(standard.inPlace(tokensOf(batch)));
      const { pooled, argmax } = await pool(
        head,
        tokens,
        batch.map(({ ids }) => ids.length),
        multiply,
      );
      const errors = await probabilitiesOf(head, dropUnits(pooled), multiply);
      batch.forEach((example, row) =>
        lastLoss.set(example, lossInPlace(errors.subarray(row * OUTPUT_COUNT), example.target)),
      );
      step(
        await gradientOf(head, { tokens, pooled, argmax, errors }),
        FIRST_RATE * (1 - (epoch + from / order.length) / epochs),
      );
    }
  }
  standard.absorbInto(head);
  return head;
}
