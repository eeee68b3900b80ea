import { ENCODER_WIDTH as WIDTH } from '../../src/model/encoder-model.ts';
import type { Head } from '../../src/model/head.ts';

/** Training goes better on vectors whose every dimension has mean 0 and deviation 1. */
export function standardiser(sample: Float32Array) {
  const count = sample.length / WIDTH;
  const mean = new Float64Array(WIDTH);
  const square = new Float64Array(WIDTH);
  sample.forEach((value, i) => {
    mean[i % WIDTH]! += value / count;
    square[i % WIDTH]! += value ** 2 / count;
  });
  const scale = square.map((value, i) => 1 / Math.sqrt(value - mean[i]! ** 2));

  return {
    inPlace(tokens: Float32Array): Float32Array {
      for (let at = 0; at < tokens.length; at += WIDTH)
        for (let i = 0; i < WIDTH; i++) tokens[at + i] = (tokens[at + i]! - mean[i]!) * scale[i]!;
      return tokens;
    },
    /** Makes a head that was trained on standardised vectors take the encoder's own. */
    absorbInto({ hiddenWeights, hiddenBias }: Head): void {
      for (let i = 0; i < hiddenWeights.length; i++) {
        hiddenWeights[i]! *= scale[i % WIDTH]!;
        hiddenBias[Math.floor(i / WIDTH)]! -= hiddenWeights[i]! * mean[i % WIDTH]!;
      }
    },
  };
}
