import { type Head, headOver, joined } from '../../src/model/head.ts';
import { OUTPUT_COUNT } from '../../src/model/labels.ts';

/** One head whose logits are the mean of the members', which evens out the quirks of each. */
export function ensemble(members: Head[]): Head {
  const share = (value: number) => value / members.length;
  const outputWeights = Array.from({ length: OUTPUT_COUNT }, (_, output) =>
    members.map(({ outputWeights, hiddenBias: { length } }) =>
      outputWeights.subarray(output * length, (output + 1) * length).map(share),
    ),
  );
  const outputBias = new Float32Array(OUTPUT_COUNT).map((_, output) =>
    members.reduce((sum, member) => sum + share(member.outputBias[output]!), 0),
  );
  return headOver(
    joined([
      ...members.map(({ hiddenWeights }) => hiddenWeights),
      ...members.map(({ hiddenBias }) => hiddenBias),
      ...outputWeights.flat(),
      outputBias,
    ]),
  );
}
