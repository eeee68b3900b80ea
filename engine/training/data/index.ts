import { examplesOf, type Labelled, realPassages } from '../heads/examples.ts';
import { writtenCases } from './cases.ts';
import { clutteredCases } from './cluttered.ts';
import { readListings, readPassages, readRealLabels } from './corpus.ts';
import { foldOf, splitOf } from './hashing.ts';
import { plantedCases } from './planted.ts';
import { darkPatterns, realCases } from './real-text.ts';

/** The heads' examples and the decisions' cases, from the corpus and a folder of real text. */
export function trainingData(realFolder: string) {
  const annotations = readRealLabels();
  const real = realCases(realFolder, annotations);
  const passages: Labelled[] = [
    ...readPassages().map((passage) => ({ ...passage, split: foldOf(passage.text) })),
    ...darkPatterns(realFolder).map((passage) => ({ ...passage, split: splitOf(passage.site) })),
  ];
  const whole = [...writtenCases(), ...real];
  const plantable: Labelled[] = [
    ...passages,
    ...readPassages('dev').map((passage) => ({ ...passage, split: 'dev' as const })),
  ];
  return {
    examples: examplesOf({
      passages,
      listings: readListings('train', { forHeads: true }),
      real: realPassages(real, annotations),
    }),
    cases: [...whole, ...clutteredCases(whole), ...plantedCases(plantable, whole)],
  };
}
