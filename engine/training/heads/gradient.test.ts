import { expect, test } from 'vitest';
import { ENCODER_WIDTH } from '../../src/model/encoder-model.ts';
import { headOver, headSize, pool, probabilitiesOf } from '../../src/model/head.ts';
import { OUTPUT_COUNT } from '../../src/model/labels.ts';
import { openMultiply } from '../../src/model/matrix.ts';
import { Random } from '../random.ts';
import { ensemble } from './ensemble.ts';
import { lossInPlace, openBackward } from './gradient.ts';
import { targetOf } from './targets.ts';

const multiply = await openMultiply(1);
const gradientOf = await openBackward();
const random = new Random(3);
const noise = (length, size) => new Float32Array(length).map(() => (random.fraction() - 0.5) * size);
const lengths = [3, 2];
const tokens = noise(5 * ENCODER_WIDTH, 2);
const targets = [
  targetOf(['pay_demand', 'used'], ['payment', 'condition', 'pressure']),
  targetOf([], ['part'], { isHarmless: true }),
];

async function forward(head) {
  const { pooled, argmax } = await pool(head, tokens, lengths, multiply);
  const errors = await probabilitiesOf(head, pooled, multiply);
  const loss = targets.reduce(
    (sum, target, row) => sum + lossInPlace(errors.subarray(row * OUTPUT_COUNT), target),
    0,
  );
  return { tokens, pooled, argmax, errors, loss };
}

test.each(['hiddenWeights', 'hiddenBias', 'outputWeights', 'outputBias'])(
  'the gradient of %s agrees with finite differences',
  async (part) => {
    const head = headOver(noise(headSize(6), 0.3));
    const gradient = headOver(await gradientOf(head, await forward(head)))[part];
    const steepest = [...gradient.keys()]
      .sort((a, b) => Math.abs(gradient[b]) - Math.abs(gradient[a]))
      .slice(0, 5);
    expect(Math.abs(gradient[steepest[0]])).toBeGreaterThan(0.05);

    const step = 0.002;
    for (const at of [...steepest, 0, gradient.length - 1]) {
      const lossAt = async (shift) => {
        const shifted = headOver(head.values.slice());
        shifted[part][at] += shift;
        return (await forward(shifted)).loss;
      };
      expect(gradient[at]).toBeCloseTo(((await lossAt(step)) - (await lossAt(-step))) / (2 * step), 2);
    }
  },
);

test('a question that is not taught adds no loss', async () => {
  const head = headOver(noise(headSize(6), 0.3));
  const { pooled } = await pool(head, tokens, lengths, multiply);
  expect(lossInPlace(await probabilitiesOf(head, pooled, multiply), targetOf([], []))).toBeCloseTo(0, 4);
});

test('an ensemble of one head twice is that head', async () => {
  const head = headOver(noise(headSize(6), 0.3));
  expect((await forward(ensemble([head, head]))).loss).toBeCloseTo((await forward(head)).loss, 4);
});
