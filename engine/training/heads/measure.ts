import type { Classifier } from '../../src/model/classifier.ts';
import { OUTPUTS } from '../../src/model/labels.ts';
import type { Split } from '../data/hashing.ts';
import type { Example } from './examples.ts';

function averagePrecision(rows: { score: number; isRight: boolean }[]): number {
  let found = 0;
  const sum = rows
    .sort((a, b) => b.score - a.score)
    .reduce((total, { isRight }, rank) => total + (isRight ? ++found / (rank + 1) : 0), 0);
  return +(sum / found).toFixed(3);
}

/** Each label's average precision over all examples, each scored by heads that were not trained on it. */
export async function measureHeads(
  examples: Example[],
  classifierFor: (split: Split) => Classifier,
): Promise<Record<string, number>> {
  const scored = [];
  for (const split of new Set(examples.map((example) => example.split))) {
    const held = examples.filter((example) => example.split === split);
    const scores = await classifierFor(split).contextual(held.map(({ text }) => text));
    scored.push(held.map(({ target }, index) => ({ target, scores: scores[index]! })));
  }
  const all = scored.flat();
  return Object.fromEntries(
    OUTPUTS.flatMap(({ offset, labels }) =>
      labels.map((label, index) => {
        // Where both the label and "none" are allowed, the example says nothing of it.
        const known = all.filter(({ target }) => !(target[offset] && target[offset + index + 1]));
        return [
          label,
          averagePrecision(
            known.map(({ target, scores }) => ({
              score: scores[label],
              isRight: target[offset + index + 1] === 1,
            })),
          ),
        ];
      }),
    ),
  );
}
