import { readFileSync } from 'node:fs';
import { kindOfWord } from './address-words.ts';
import { brandIndex, type BrandIndex } from './brand-index.ts';
import { weightsFile, lazy } from './data-file.ts';
import { fold } from './letters.ts';
import { noiseOdds, type NameModel } from './name-model.ts';

export const NAME_MODEL_FILE = weightsFile('names.bin');

const LONGEST_NAME = 100;
const SHORTEST_NOISE = 5;

const trainedModel = lazy(() => new Int8Array(readFileSync(NAME_MODEL_FILE)));

/** Five letters may well be initials, so they need stronger odds. */
const oddsNeeded = (word: string) => (word.length === SHORTEST_NOISE ? 5 : 2);

/** "JBKHobbies" is two words, but "xKqZtR" and "x7kq2zt" are one each. */
function wordsOf(name: string): string[] {
  return (name.match(/[\p{L}\p{M}\d]+/gu) ?? []).flatMap((run) => {
    const pieces = run.match(/\p{Lu}+(?!\p{Ll})|\p{Lu}?\p{Ll}+/gu) ?? [];
    const isShredded = pieces.length > 2 && pieces.join('').length / pieces.length < 2.7;
    return isShredded ? [pieces.join('')] : pieces;
  });
}

/** "xkqztrvshop" is judged by what stands before "shop". */
function withoutShopWord(word: string): string {
  for (let at = SHORTEST_NOISE; at <= word.length - 4; at++) {
    if (kindOfWord(word.slice(at))) return word.slice(0, at);
  }
  return word;
}

/** Whether a seller's or shop's name holds a word that is keyboard noise. */
export function isKeyboardNoise(
  name: string,
  model: NameModel = trainedModel(),
  { byKey }: BrandIndex = brandIndex(),
): boolean {
  // Noise is typed on plain keys: an accent shows a word of some language.
  return wordsOf(name.slice(0, LONGEST_NAME).normalize('NFKC'))
    .filter((word) => word.length >= SHORTEST_NOISE && /^[a-z]+$/i.test(word))
    .map((word) => withoutShopWord(fold(word)))
    .some((word) => !byKey.has(word) && noiseOdds(word, model) > oddsNeeded(word));
}
