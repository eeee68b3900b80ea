import { adam } from '../adam.ts';

/** Some rival candidates, each a row of features, of which none or some are right. */
export interface Choice {
  rows: number[][];
  isRight: boolean[];
  weight: number;
}

const STEPS = 400;
const FIRST_RATE = 0.3;
/** The strength of the pull towards zero, in examples. */
const L2 = 0.3;

/** The last value is the bias. */
export const scoreOf = (row: number[], values: ArrayLike<number>): number =>
  row.reduce((sum, value, at) => sum + value * values[at]!, values[row.length]!);

/** Adds the gradient of a softmax over the candidates and "none of them", whose score is 0. */
function addGradient({ rows, isRight, weight }: Choice, values: Float32Array, gradient: Float32Array): void {
  const odds = rows.map((row) => Math.exp(scoreOf(row, values)));
  const total = odds.reduce((sum, value) => sum + value, 1);
  const rightTotal = odds.reduce((sum, value, at) => sum + (isRight[at] ? value : 0), 0);
  rows.forEach((row, at) => {
    const error = weight * (odds[at]! / total - (isRight[at] ? odds[at]! / rightTotal : 0));
    if (Math.abs(error) < 1e-7) return;
    for (let feature = 0; feature < row.length; feature++) gradient[feature]! += error * row[feature]!;
    gradient[row.length]! += error;
  });
}

/** Conditional logistic regression, with weights of zero or more. Returns the weights, then the bias. */
export function fitLogistic(choices: Choice[], featureCount: number): Float32Array {
  const values = new Float32Array(featureCount + 1);
  const step = adam(values, 0);
  for (let done = 0; done < STEPS; done++) {
    const gradient = values.map((value, at) => (at < featureCount ? L2 * value : 0));
    for (const choice of choices) addGradient(choice, values, gradient);
    step(gradient, FIRST_RATE * (1 - done / STEPS));
    for (let at = 0; at < featureCount; at++) values[at] = Math.max(0, values[at]!);
  }
  return values;
}
