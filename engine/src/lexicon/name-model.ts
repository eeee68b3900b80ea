/** A logistic model over the letters of one word. Its weights are stored as signed bytes. */
export type NameModel = ArrayLike<number>;

export const WEIGHT_STEP = 1 / 24;

const SYMBOLS = 27; // The edge of the word, then a to z.
const LONGEST = 16;
const KEYBOARDS = [
  ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'],
  ['azertyuiop', 'qsdfghjklm', 'wxcvbn'],
];

const BIGRAMS = SYMBOLS;
const TRIGRAMS = BIGRAMS + SYMBOLS ** 2;
const RHYTHMS = TRIGRAMS + SYMBOLS ** 3;
const WALKS = RHYTHMS + 4 ** 5;
const LENGTHS = WALKS + LONGEST;
export const FEATURE_COUNT = LENGTHS + LONGEST + 1;

const NEIGHBOURS = new Set(
  KEYBOARDS.flat().flatMap((row) => [...row.slice(1)].flatMap((key, at) => [row[at] + key, key + row[at]])),
);

/** The edge, a vowel, a consonant that is rare in names, or any other. */
function classOf(letter: string): number {
  if (letter === '`') return 0;
  if ('aeiouy'.includes(letter)) return 1;
  return 'qxzjvwk'.includes(letter) ? 2 : 3;
}

/** The features of a word of the letters a to z: letter runs, rhythm of vowels, walks along a keyboard row. */
export function featuresOf(word: string): number[] {
  const padded = `\`${word}\``; // The backtick precedes "a", so it takes code 0.
  const features = [LENGTHS + Math.min(word.length, LONGEST)];
  let [run, rhythm, walk] = [0, 0, 0];
  for (let at = 1; at < padded.length; at++) {
    run = (run * SYMBOLS + padded.charCodeAt(at) - 96) % SYMBOLS ** 3;
    rhythm = (rhythm * 4 + classOf(padded.charAt(at))) % 4 ** 5;
    walk = NEIGHBOURS.has(padded.slice(at - 1, at + 1)) ? walk + 1 : 0;
    features.push(run % SYMBOLS, BIGRAMS + (run % SYMBOLS ** 2), TRIGRAMS + run, RHYTHMS + rhythm);
    if (walk > 0) features.push(WALKS + Math.min(walk, LONGEST - 1));
  }
  return features;
}

/** The log-odds that a word is noise. */
export function noiseOdds(word: string, model: NameModel): number {
  return featuresOf(word).reduce((sum, feature) => sum + (model[feature] ?? 0), 0) * WEIGHT_STEP;
}
