import { ENCODER_WIDTH as WIDTH } from '../../src/model/encoder-model.ts';
import { Graph } from '../../src/model/graph.ts';
import { type Head, joined } from '../../src/model/head.ts';
import { OUTPUT_COUNT, OUTPUTS } from '../../src/model/labels.ts';
import { openSession, Tensor } from '../../src/model/runtime.ts';
import type { Target } from './targets.ts';

/** Smaller errors are dropped, since their products would be subnormal numbers, which are slow. */
const NEGLIGIBLE_ERROR = 1e-8;

/** What a head computed for one batch. */
interface Forward {
  tokens: Float32Array;
  pooled: Float32Array;
  argmax: Int32Array;
  /** The loss's derivative at each logit. */
  errors: Float32Array;
}

/** The cross-entropy of putting the probability on an allowed output. Turns the probabilities into its derivative. */
export function lossInPlace(probabilities: Float32Array, target: Target): number {
  let loss = 0;
  for (const { offset, labels } of OUTPUTS) {
    const end = offset + labels.length + 1;
    let allowed = 1e-30;
    for (let at = offset; at < end; at++) allowed += probabilities[at]! * target[at]!;
    for (let at = offset; at < end; at++) {
      const error = probabilities[at]! * (1 - target[at]! / allowed);
      probabilities[at] = Math.abs(error) < NEGLIGIBLE_ERROR ? 0 : error;
    }
    loss -= Math.log(allowed);
  }
  return loss;
}

function columnSums(values: Float32Array, width: number): Float32Array {
  const sums = new Float32Array(width);
  for (let row = 0; row < values.length; row += width)
    for (let i = 0; i < width; i++) sums[i]! += values[row + i]!;
  return sums;
}

/** Back-propagation. Returns a function that gives the gradient of a batch's loss, laid out like the head's values. */
export async function openBackward() {
  async function productOf(transA: 0 | 1) {
    const graph = new Graph();
    const session = await openSession(
      graph.finish(graph.apply('Gemm', [graph.input('a'), graph.input('b')], { transA })),
      1,
    );
    const matrix = (values: Float32Array, width: number) =>
      new Tensor('float32', values, [values.length / width, width]);
    return async (a: Float32Array, widthOfA: number, b: Float32Array, widthOfB: number) =>
      (await session.run({ a: matrix(a, widthOfA), b: matrix(b, widthOfB) })).output!.data as Float32Array;
  }
  const [times, transposedTimes] = [await productOf(0), await productOf(1)];

  return async (head: Head, { tokens, pooled, argmax, errors }: Forward): Promise<Float32Array> => {
    const units = head.hiddenBias.length;
    const unitErrors = await times(errors, OUTPUT_COUNT, head.outputWeights, units);
    // A unit learns only from the token that it pooled.
    const tokenErrors = new Float32Array((tokens.length / WIDTH) * units);
    for (let at = 0; at < unitErrors.length; at++) {
      if (pooled[at] === 0) unitErrors[at] = 0;
      else tokenErrors[argmax[at]! * units + (at % units)] = unitErrors[at]!;
    }
    return joined([
      await transposedTimes(tokenErrors, units, tokens, WIDTH),
      columnSums(unitErrors, units),
      await transposedTimes(errors, OUTPUT_COUNT, pooled, units),
      columnSums(errors, OUTPUT_COUNT),
    ]);
  };
}
