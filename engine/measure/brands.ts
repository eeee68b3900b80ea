// Usage: tsx engine/measure/brands.ts FILE, where each line is the name of a real brand.
import { readFileSync } from 'node:fs';
import { brandIndex, buildBrandIndex } from '../src/lexicon/brand-index.ts';
import { allBrands } from '../src/lexicon/brand-list.ts';
import { findMisspeltBrands } from '../src/lexicon/brands.ts';
import { readWords } from '../src/lexicon/data-file.ts';
import { keyOf } from '../src/lexicon/letters.ts';
import { isKeyboardNoise } from '../src/lexicon/name-noise.ts';
import { Random } from '../training/random.ts';
import { ALPHABET, NOISE_KINDS } from '../training/names/noise.ts';
import { fitNameModel } from '../training/names/train.ts';

const share = (part: number, whole: number) => `${part} of ${whole} (${((100 * part) / whole).toFixed(2)}%)`;

function measureFalseAlarms(names: string[]): void {
  // One model serves all the names, trained without any of them.
  const keys = new Set(names.map(keyOf));
  const model = fitNameModel(allBrands().filter(({ name }) => !keys.has(keyOf(name))));
  const dictionaryWords = new Set(readWords('words-near-brands.txt'));
  const alarms = names.flatMap((name) => {
    const key = keyOf(name);
    const listed = brandIndex().byKey.get(key)?.brand;
    const realWords =
      dictionaryWords.has(key) || !brandIndex().realWords.has(key) ? brandIndex().realWords : dictionaryWords;
    const others = allBrands().filter((brand) => brand !== listed);
    const index = listed ? buildBrandIndex(others, realWords) : { ...brandIndex(), realWords };
    const [misspelt] = findMisspeltBrands(name, index);
    if (misspelt) return [`${name}: misspelt ${misspelt.brand.name}`];
    return isKeyboardNoise(name, model, index) ? [`${name}: random`] : [];
  });
  console.log(`Real brands called random or misspelt: ${share(alarms.length, names.length)}`);
  for (const alarm of alarms) console.log(`  ${alarm}`);
}

const random = new Random(2027);

/** Each makes a typo at a letter inside the name. */
const TYPOS: Record<string, (head: string, letter: string, tail: string) => string> = {
  doubled: (head, letter, tail) => head + letter + letter + tail,
  dropped: (head, _, tail) => head + tail,
  swapped: (head, letter, tail) => head + tail.charAt(0) + letter + tail.slice(1),
  replaced: (head, _, tail) => head + random.pick(ALPHABET) + tail,
  disguised: (head, letter, tail) =>
    head + ({ o: '0', i: '1', e: '3', s: '$', a: 'а' }[letter] ?? letter) + tail,
};

function measureTypos(group: string, names: string[]): void {
  for (const [kind, mistype] of Object.entries(TYPOS)) {
    const typos = names.flatMap((name) =>
      Array.from(name.matchAll(/(?<=\p{L})[a-z](?=[a-z])/gu), ({ 0: letter, index }) =>
        mistype(name.slice(0, index), letter, name.slice(index + 1)),
      ).filter((typo) => typo !== name),
    );
    const found = typos.filter((typo) => findMisspeltBrands(typo).length > 0);
    console.log(`Typos found, ${group}, ${kind}: ${share(found.length, typos.length)}`);
  }
}

function measureNoise(): void {
  for (const [kind, make] of Object.entries(NOISE_KINDS)) {
    const names = Array.from({ length: 2000 }, () => make(random, random.between(6, 10)));
    const found = names.filter((name) => isKeyboardNoise(name));
    console.log(`Noise found, ${kind}: ${share(found.length, names.length)}`);
  }
}

const [path] = process.argv.slice(2);
if (!path) throw new Error('Give the path of a file with one real brand on each line.');

measureFalseAlarms(readFileSync(path, 'utf8').trim().split(/\r?\n/));
const famous = allBrands().filter(({ isFamous }) => isFamous);
const soughtAfter = allBrands().filter(({ isFamous, tier }) => !isFamous && tier !== 'everyday');
measureTypos(
  'famous brands',
  famous.map(({ name }) => name),
);
measureTypos(
  'other sought-after brands',
  soughtAfter.map(({ name }) => name),
);
measureNoise();
