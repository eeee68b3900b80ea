import { expect, test } from 'vitest';
import { Random } from '../random.ts';
import { fitLogistic } from './logistic.ts';
import { chooseThreshold } from './threshold.ts';

const random = new Random(5);

function choicesFrom(weights, bias) {
  return Array.from({ length: 6000 }, () => {
    const row = weights.map(() => 4 * random.fraction() - 2);
    const odds = Math.exp(row.reduce((sum, value, at) => sum + value * weights[at], bias));
    return { rows: [row], isRight: [random.fraction() < odds / (1 + odds)], weight: 1 };
  });
}

test('fitting finds the weights that made the data', () => {
  const fitted = fitLogistic(choicesFrom([2, 0.5], -1), 2);
  [2, 0.5, -1].forEach((value, at) => expect(Math.abs(fitted[at] - value)).toBeLessThan(0.15));
});

test('a feature cannot count the wrong way', () => {
  expect(fitLogistic(choicesFrom([1, -1], 0), 2)[1]).toBe(0);
});

test('dearer false alarms raise the threshold', () => {
  const outcomes = Array.from({ length: 400 }, (_, at) => {
    const isRight = at % 2 === 0;
    return { score: 6 * random.fraction() - (isRight ? 2 : 4), isRight, isSought: isRight, weight: 1 };
  });
  expect(chooseThreshold(outcomes, 4)).toBeGreaterThan(chooseThreshold(outcomes, 0.25) + 1);
});
