import { ENCODER_WIDTH as WIDTH } from '../src/model/encoder-model.ts';
import { type Head, joined } from '../src/model/head.ts';
import { OUTPUT_COUNT } from '../src/model/labels.ts';
import type { Multiply } from '../src/model/matrix.ts';

/** What a head did with one batch, and how wrong each output was. */
interface Pass {
  tokens: Float32Array;
  strongest: Float32Array;
  winners: Int32Array;
  errors: Float32Array;
}

function transposed(values: Float32Array, width: number): Float32Array {
  const height = values.length / width;
  const result = new Float32Array(values.length);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++)
      result[column * height + row] = values[row * width + column]!;
  }
  return result;
}

/** Back-propagation: the slope of the loss at each of the head's values, in their order. */
export async function slopeOf(
  head: Head,
  { tokens, strongest, winners, errors }: Pass,
  multiply: Multiply,
): Promise<Float32Array> {
  const count = head.detectorBias.length;
  const passages = errors.length / OUTPUT_COUNT;
  const tokenCount = tokens.length / WIDTH;

  const outputs = await multiply(transposed(errors, OUTPUT_COUNT), transposed(strongest, count), passages);
  const outputBias = new Float32Array(OUTPUT_COUNT);
  errors.forEach((error, at) => (outputBias[at % OUTPUT_COUNT]! += error));

  // A detector learns only from the token that gave its strongest response.
  const blame = await multiply(errors, transposed(head.outputs, count), OUTPUT_COUNT);
  const blameByToken = new Float32Array(count * tokenCount);
  const detectorBias = new Float32Array(count);
  for (let at = 0; at < blame.length; at++) {
    if (strongest[at] === 0) continue;
    detectorBias[at % count]! += blame[at]!;
    blameByToken[(at % count) * tokenCount + winners[at]!] = blame[at]!;
  }
  const detectors = await multiply(blameByToken, transposed(tokens, WIDTH), tokenCount);
  return joined([detectors, detectorBias, outputs, outputBias]);
}
