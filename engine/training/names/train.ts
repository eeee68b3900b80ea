import { writeFileSync } from 'node:fs';
import { allBrands, type Brand } from '../../src/facts/brand-list.ts';
import { readRows } from '../../src/facts/data-file.ts';
import { keyOf } from '../../src/facts/letters.ts';
import { FEATURE_COUNT, featuresOf, WEIGHT_STEP } from '../../src/facts/name-model.ts';
import { NAME_MODEL_FILE } from '../../src/facts/name-noise.ts';
import { Dice } from '../dice.ts';
import { ALPHABET, NOISE_KINDS } from './noise.ts';
import { dictionaries, peopleNames, placeWords } from './sources.ts';

const STEPS = 3_000_000;
const FIRST_RATE = 0.03;

const withoutVowels = (word: string) => word.charAt(0) + word.slice(1).replace(/[aeiou]/g, '');

/** Ways to draw an honest name, each as likely as the next. */
function honestNames(dice: Dice, brands: readonly Brand[]): (() => string)[] {
  const languages = dictionaries();
  const short = languages.map((words) => words.filter((word) => word.length <= 6));
  const [people, places] = [peopleNames(), placeWords()];
  const brandKeys = brands.map(({ name }) => keyOf(name).replace(/\d/g, ''));
  const written = readRows(new URL('written.txt', import.meta.url)).flatMap(([line = '']) => line.split(' '));
  const word = () => dice.pick(dice.pick(languages));
  const shortWord = () => dice.pick(dice.pick([short[0]!, dice.pick(short)]));
  const person = () => dice.pick(people);
  const brand = () => dice.pick(brandKeys);
  const initials = (most: number) => dice.letters(`${ALPHABET}abcdjkmrst`, dice.between(1, most));
  return [
    word,
    person,
    () => dice.pick(places),
    () => dice.pick(places),
    () => dice.pick([brand, brand, () => dice.pick(written)])(),
    () => shortWord() + shortWord(),
    () => dice.pick([person, brand])() + dice.pick([person, shortWord])(),
    () => initials(2) + person(),
    () => initials(3) + dice.pick([person, shortWord])(),
    () => dice.pick([person() + initials(2), initials(3) + dice.pick(languages[0]!)]),
    () => withoutVowels(dice.pick([dice.pick(languages[0]!), person(), brand()])),
    () =>
      dice.pick([initials(1), '']) +
      person().replace(/(?<=.)[aeiou]/g, (vowel) => dice.pick([vowel, '', ''])),
  ];
}

/** Fits the model by stochastic gradient descent, on freshly drawn honest names and noise in turn. */
export function fitNameModel(brands: readonly Brand[]): Int8Array {
  const dice = new Dice(1);
  const honest = honestNames(dice, brands);
  const noise = Object.values(NOISE_KINDS);
  const weights = new Float64Array(FEATURE_COUNT);
  for (let step = 0; step < STEPS; step++) {
    const isNoise = step % 3 === 0;
    const word = isNoise
      ? dice.pick(noise)(dice, dice.pick([5, 6, 6, 7, 7, 8, 8, 9, 10, 12]))
      : dice.pick(honest)();
    if (word.length < 5) continue;
    const features = featuresOf(word);
    const odds = features.reduce((sum, feature) => sum + weights[feature]!, 0);
    const nudge = FIRST_RATE * (1 - step / STEPS) * (Number(isNoise) - 1 / (1 + Math.exp(-odds)));
    for (const feature of features) weights[feature]! += nudge;
  }
  return Int8Array.from(weights, (weight) => Math.max(-127, Math.min(127, Math.round(weight / WEIGHT_STEP))));
}

/** Trains the model behind `isKeyboardNoise` and writes it to engine/data. The same sources give the same bytes. */
export function trainNameModel(): void {
  writeFileSync(NAME_MODEL_FILE, fitNameModel(allBrands()));
}
