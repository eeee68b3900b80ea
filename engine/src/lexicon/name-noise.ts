import { readFileSync } from 'node:fs';
import { readingsOfLabel } from './address-names.ts';
import { kindOfWord } from './address-words.ts';
import { brandIndex, type BrandIndex } from './brand-index.ts';
import { ownerOfHost } from './brand-list.ts';
import { weightsFile, lazy } from './data-file.ts';
import { hasCheapSuffix, hostOf, wordsOfLabels } from './host.ts';
import { fold } from './letters.ts';
import { noiseOdds, type NameModel } from './name-model.ts';

export const NAME_MODEL_FILE = weightsFile('names.bin');

const MAX_NAME_LENGTH = 100;
const SHORTEST_NOISE = 5;

const trainedModel = lazy(() => new Int8Array(readFileSync(NAME_MODEL_FILE)));

/** Five letters may well be initials, so they need stronger odds. */
const oddsNeeded = (word: string) => (word.length === SHORTEST_NOISE ? 5 : 1);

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
  return wordsOf(name.slice(0, MAX_NAME_LENGTH).normalize('NFKC'))
    .filter((word) => word.length >= SHORTEST_NOISE && /^[a-z]+$/i.test(word))
    .map((word) => withoutShopWord(fold(word)))
    .some((word) => !byKey.has(word) && noiseOdds(word, model) > oddsNeeded(word));
}

/** Hosts glue initials to words, so they need stronger odds than names do, unless the suffix is cheap. */
const SUFFIX_WEIGHT = 1;
/** Letters and digits that change places three times, as in a generated key. */
const SHUFFLED = /^(?=.{6})(?:[a-z]{1,3}\d{1,3}[a-z]{1,3}\d|\d{1,3}[a-z]{1,3}\d{1,3}[a-z])[a-z\d]*$/;

/** The word of a host's own label that is keyboard noise, as written there, or null. */
export function noiseInAddress(address: string): string | null {
  const host = hostOf(address);
  // Shop hosts give every new shop a generated label, and content networks give one to every customer.
  if (!host || ownerOfHost(host) || (host.isRented && /\d/.test(host.label))) return null;
  const isCheap = hasCheapSuffix(host);
  const isNoise = (word: string) => {
    if (isCheap && SHUFFLED.test(word)) return true;
    // Initials before a known word, as in "jbkgolf", leave too little to judge.
    const name = (readingsOfLabel(word)[0]?.name ?? word).replace(/\d/g, '');
    if (name.length < SHORTEST_NOISE || !/^[a-z]+$/.test(name) || brandIndex().byKey.has(name)) return false;
    return noiseOdds(name, trainedModel()) > oddsNeeded(name) + (isCheap ? -SUFFIX_WEIGHT : SUFFIX_WEIGHT);
  };
  return wordsOfLabels(host.label).find(isNoise) ?? null;
}
