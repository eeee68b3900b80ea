import { writeFileSync } from 'node:fs';
import { allBrands, type Brand } from '../../src/lexicon/brand-list.ts';
import { readRows } from '../../src/lexicon/data-file.ts';
import { keyOf } from '../../src/lexicon/letters.ts';
import { FEATURE_COUNT, featuresOf, WEIGHT_STEP } from '../../src/lexicon/name-model.ts';
import { NAME_MODEL_FILE } from '../../src/lexicon/name-noise.ts';
import { Random } from '../random.ts';
import { ALPHABET, NOISE_KINDS } from './noise.ts';
import { dictionaries, otherDictionaries, peopleNames, placeWords } from './sources.ts';
import { nameOfSyllables } from './syllables.ts';

const STEPS = 4_000_000;
const FIRST_RATE = 0.03;

const withoutVowels = (word: string) => word.charAt(0) + word.slice(1).replace(/[aeiou]/g, '');

/** Ways to draw an honest name, each as likely as the next. */
function honestNames(random: Random, brands: readonly Brand[]): (() => string)[] {
  const languages = dictionaries();
  const others = otherDictionaries();
  const otherWord = () => random.pick(random.pick(others));
  const short = languages.map((words) => words.filter((word) => word.length <= 6));
  const [people, places] = [peopleNames(), placeWords()];
  const brandKeys = brands.map(({ name }) => keyOf(name).replace(/\d/g, ''));
  const written = readRows(new URL('written.txt', import.meta.url)).flatMap(([line = '']) => line.split(' '));
  const word = () => random.pick(random.pick(languages));
  const shortWord = () => random.pick(random.pick([short[0]!, random.pick(short)]));
  const person = () => random.pick(people);
  const brand = () => random.pick(brandKeys);
  const initials = (most: number) => random.letters(`${ALPHABET}abcdjkmrst`, random.between(1, most));
  return [
    word,
    person,
    otherWord,
    otherWord,
    () => nameOfSyllables(random),
    () => random.pick(places),
    () => random.pick(places),
    () => random.pick([brand, brand, () => random.pick(written)])(),
    () => shortWord() + shortWord(),
    () => random.pick([person, brand])() + random.pick([person, shortWord])(),
    () => initials(2) + person(),
    () => initials(3) + random.pick([person, shortWord])(),
    () => random.pick([person() + initials(2), initials(3) + random.pick(languages[0]!)]),
    () => withoutVowels(random.pick([random.pick(languages[0]!), person(), brand()])),
    () =>
      random.pick([initials(1), '']) +
      person().replace(/(?<=.)[aeiou]/g, (vowel) => random.pick([vowel, '', ''])),
  ];
}

/** Fits the model by stochastic gradient descent, on freshly drawn honest names and noise in turn. */
export function fitNameModel(brands: readonly Brand[]): Int8Array {
  const random = new Random(1);
  const honest = honestNames(random, brands);
  const noise = Object.values(NOISE_KINDS);
  const weights = new Float64Array(FEATURE_COUNT);
  for (let step = 0; step < STEPS; step++) {
    const isNoise = step % 3 === 0;
    const word = isNoise
      ? random.pick(noise)(random, random.pick([5, 6, 6, 7, 7, 8, 8, 9, 10, 12]))
      : random.pick(honest)();
    if (word.length < 5) continue;
    const features = featuresOf(word);
    const odds = features.reduce((sum, feature) => sum + weights[feature]!, 0);
    const nudge = FIRST_RATE * (1 - step / STEPS) * (Number(isNoise) - 1 / (1 + Math.exp(-odds)));
    for (const feature of features) weights[feature]! += nudge;
  }
  return Int8Array.from(weights, (weight) => Math.max(-127, Math.min(127, Math.round(weight / WEIGHT_STEP))));
}

/** Trains the model behind `isKeyboardNoise` and writes it to engine/weights. The same sources give the same bytes. */
export function trainNameModel(): void {
  writeFileSync(NAME_MODEL_FILE, fitNameModel(allBrands()));
}
