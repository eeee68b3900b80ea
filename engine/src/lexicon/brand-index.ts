import { allBrands, type Brand } from './brand-list.ts';
import { lazy, readWords } from './data-file.ts';
import { fold, keyOf, shapeOf, soundOf } from './letters.ts';
import { tradesOfWords } from './trades.ts';

/** One right way to write a brand. */
export interface Spelling {
  brand: Brand;
  key: string;
  parts: string[];
}

export interface BrandIndex {
  byKey: Map<string, Spelling>;
  /** Every beginning of a key, so that a search over several words stops early. */
  beginnings: Set<string>;
  byShape: Map<string, Spelling>;
  bySound: Map<string, Spelling[]>;
  /** By the key, and by the key less any one letter: words one edit apart share an entry. */
  byRemnant: Map<string, Spelling[]>;
  /** Names of several words, by each of those words. */
  byPart: Map<string, Spelling[]>;
  /** Words, people, places and other firms that lie within reach of a brand. */
  realWords: ReadonlySet<string>;
  /** Words that listings are full of, keyed like `byRemnant`. */
  commonByRemnant: Map<string, string[]>;
}

function spellingsOf(brand: Brand): Spelling[] {
  const { name } = brand;
  const forms = new Set([name, name.replace('&', 'and'), name.replace(/[äöü]/g, '$&e')]);
  if (brand.isRetailer && !brand.isWord) forms.add(name.replace(/^The /, ''));
  return [...forms].map((form) => ({
    brand,
    key: keyOf(form),
    parts:
      fold(form)
        .replaceAll("'", '')
        .match(/[a-z\d]+/g) ?? [],
  }));
}

export function remnantsOf(key: string): string[] {
  const remnants = [key];
  for (let at = 0; at < key.length; at++) remnants.push(key.slice(0, at) + key.slice(at + 1));
  return remnants;
}

function add<T>(map: Map<string, T[]>, key: string, value: T): void {
  const list = map.get(key);
  if (!list) map.set(key, [value]);
  else if (list.at(-1) !== value) list.push(value);
}

export function buildBrandIndex(brands: readonly Brand[], realWords: ReadonlySet<string>): BrandIndex {
  const index: BrandIndex = {
    byKey: new Map(),
    beginnings: new Set(),
    byShape: new Map(),
    bySound: new Map(),
    byRemnant: new Map(),
    byPart: new Map(),
    realWords,
    commonByRemnant: new Map(),
  };
  for (const word of [...readWords('words-in-listings.txt'), ...tradesOfWords().keys()]) {
    for (const remnant of remnantsOf(word)) add(index.commonByRemnant, remnant, word);
  }
  for (const spelling of brands.flatMap(spellingsOf)) {
    const { key, parts } = spelling;
    if (index.byKey.has(key)) continue;
    index.byKey.set(key, spelling);
    for (let length = 1; length <= key.length; length++) index.beginnings.add(key.slice(0, length));
    if (key.length < 4) continue;
    index.byShape.set(shapeOf(key), spelling);
    add(index.bySound, soundOf(key), spelling);
    for (const remnant of remnantsOf(key)) add(index.byRemnant, remnant, spelling);
    if (parts.length > 1) for (const part of parts) add(index.byPart, part, spelling);
  }
  return index;
}

export const brandIndex = lazy(() =>
  buildBrandIndex(
    allBrands(),
    new Set([...readWords('words-near-brands.txt'), ...readWords('words-other-names.txt')]),
  ),
);
