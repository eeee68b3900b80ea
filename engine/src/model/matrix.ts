import { Graph } from './graph.ts';
import { openSession, Tensor } from './runtime.ts';

/** Rows of `a` times rows of `b`, both `width` long: the result has a row for each of a's and a column for each of b's. */
export type Multiply = (a: Float32Array, b: Float32Array, width: number) => Promise<Float32Array>;

export async function openMultiply(threads: number): Promise<Multiply> {
  const graph = new Graph();
  const product = graph.apply('Gemm', [graph.input('a'), graph.input('b')], { transB: 1 });
  const session = await openSession(graph.finish(product), threads);
  return async (a, b, width) => {
    const rows = (values: Float32Array) => new Tensor('float32', values, [values.length / width, width]);
    const { output } = await session.run({ a: rows(a), b: rows(b) });
    return output!.data as Float32Array;
  };
}
