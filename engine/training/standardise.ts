import { ENCODER_WIDTH as WIDTH } from '../src/model/encoder-model.ts';
import type { Head } from '../src/model/head.ts';

/**
 * Rescales every dimension in place to mean 0 and deviation 1. Returns a function that makes a head
 * trained on the result take the encoder's own vectors instead.
 */
export function standardise(passages: Float32Array[]): (head: Head) => void {
  const sums = new Float64Array(WIDTH);
  const squares = new Float64Array(WIDTH);
  let tokens = 0;
  for (const vectors of passages) {
    tokens += vectors.length / WIDTH;
    for (let i = 0; i < vectors.length; i++) {
      sums[i % WIDTH]! += vectors[i]!;
      squares[i % WIDTH]! += vectors[i]! ** 2;
    }
  }
  const mean = sums.map((sum) => sum / tokens);
  const deviation = squares.map((square, i) => Math.sqrt(square / tokens - mean[i]! ** 2));
  for (const vectors of passages) {
    for (let i = 0; i < vectors.length; i++)
      vectors[i] = (vectors[i]! - mean[i % WIDTH]!) / deviation[i % WIDTH]!;
  }

  return ({ detectors, detectorBias }) => {
    for (let i = 0; i < detectors.length; i++) {
      detectors[i]! /= deviation[i % WIDTH]!;
      detectorBias[Math.floor(i / WIDTH)]! -= detectors[i]! * mean[i % WIDTH]!;
    }
  };
}
