import type { Span } from '../listing.ts';
import { isGluedCountry, readingsOfLabel } from './address-names.ts';
import { type AddedWord, addedWordsIn, kindOfWord, splitAddedWords } from './address-words.ts';
import { brandIndex, type Spelling } from './brand-index.ts';
import { type Brand, ownerOfDomain, ownerOfHost } from './brand-list.ts';
import { DOUBT_BESIDE_SELLING_WORDS, nearestSpelling } from './brand-slips.ts';
import { findMisspeltBrands, isRealWord } from './brands-misspelt.ts';
import { hasCheapSuffix, hasThrowawaySuffix, type Host, hostOf, wordsOfLabels } from './host.ts';
import { fold, keyOf } from './letters.ts';
import { tradeFit } from './trades.ts';

export interface Imitation extends Span {
  name: string;
  brand: Brand;
  /**
   * `embedded` holds the brand's own domain, and `suffix` is its bare name under a cheap or rented suffix. `words_added`
   * is also how dealers and fans name their sites, so it tells only on a page that poses as the brand.
   */
  how: 'misspelt' | 'embedded' | 'suffix' | 'words_added';
  /** The other words of the host, without "www" and the suffix. */
  added: string[];
  /** Those of them that we know, glued ones set apart. */
  addedKinds: AddedWord[];
  /** False for `misspelt`, and for a lesser slip that counts only because of the words added. */
  isSpeltRightly: boolean;
  /** Whether a misspelling could be a misreading, had the address come from a screenshot. */
  ocrCouldCause: boolean;
}

type Finding = Omit<Imitation, 'start' | 'end'>;

function finding(brand: Brand, how: Finding['how'], added: string[], ocrCouldCause = false): Finding {
  const addedKinds = addedWordsIn(added);
  return {
    name: brand.name,
    brand,
    how,
    added,
    addedKinds,
    isSpeltRightly: how !== 'misspelt',
    ocrCouldCause,
  };
}

/** bestbuy.com.member-checkout.example, amazon-com.example */
function embedded(labels: string): Finding | null {
  const pieces = labels.split(/(?=[.-])/);
  for (let first = 0; first < pieces.length; first++) {
    for (let last = Math.min(first + 4, pieces.length); last > first + 1; last--) {
      const written = pieces.slice(first, last).join('').replace(/^[.-]/, '');
      const domain = written.replace(/-com$/, '.com').replace(/-co-uk$/, '.co.uk');
      const brand = brandIndex().byKey.get(keyOf(domain.replace(/\.(?:com|co\.uk)$/, '.')))?.brand;
      const isBrandsOwn = brand && /\.(?:com|co\.uk)$/.test(domain) && (brand.isFamous || !brand.isWord);
      // "com" is also Portuguese for "with", so a hyphened one counts only after a famous name.
      if (domain !== written && !brand?.isFamous) continue;
      const owner = isBrandsOwn ? brand : ownerOfDomain(domain);
      if (owner)
        return finding(owner, 'embedded', wordsOfLabels(pieces.toSpliced(first, last - first).join('')));
    }
  }
  return null;
}

/** A word with the shop words at its ends set apart: "addidasoutlet" may be "addidas outlet". */
function unglued(word: string): string[] {
  const readings: string[] = [];
  for (let at = 3; at <= word.length - 3; at++) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    if (head.length > 4 && splitAddedWords(tail)) readings.push(`${head} ${tail}`);
    if (tail.length > 4 && kindOfWord(head) === 'lure') readings.push(`${head} ${tail}`);
  }
  return readings;
}

function misspelt(words: string[], mayBeGlued: boolean): Finding | null {
  const gluedReadings = words.flatMap((word, at) =>
    mayBeGlued && !isRealWord(word, brandIndex()) ? unglued(word).map((apart) => words.with(at, apart)) : [],
  );
  for (const reading of [words, ...gluedReadings]) {
    // An address has no case, and all of it is meant as a name.
    const text = reading.join(' ').replace(/[a-z]/g, (letter) => letter.toUpperCase());
    const hit = findMisspeltBrands(text).find(
      ({ brand, disguised }) =>
        disguised || brand.isFamous || (reading === words && brand.tier !== 'everyday' && !brand.isWord),
    );
    if (!hit) continue;
    const added = `${text.slice(0, hit.start)} ${text.slice(hit.end)}`.toLowerCase().match(/\S+/g) ?? [];
    return finding(hit.brand, 'misspelt', added, hit.ocrCouldCause);
  }
  return null;
}

/** Whether added words are those that a shop posing as this brand would choose. */
function isTelling(brand: Brand, added: string[], isCheap: boolean): boolean {
  const kinds = new Set(addedWordsIn(added).map(({ kind }) => kind));
  if (kinds.has('lure')) return true;
  if (kinds.has('product'))
    return (
      tradeFit(
        brand,
        addedWordsIn(added)
          .map(({ word }) => word)
          .join(' '),
      ) === 'same'
    );
  const isSoughtAfter = brand.tier !== 'everyday';
  if (kinds.has('place')) return isSoughtAfter || isCheap || kinds.has('shop') || !brand.isWord;
  return kinds.has('shop') && (isCheap || !brand.isWord);
}

/** A name that is also a word, or very short, is taken for the brand only in telling company. */
function isMeantAsBrand({ brand, key, parts }: Spelling, added: string[], isCheap: boolean): boolean {
  if (!brand.isWord && (key.length > 4 || brand.isFamous)) return true;
  const kinds = addedWordsIn(added).map(({ kind }) => kind);
  const allKnown = added.every((word) => splitAddedWords(word));
  if (brand.isFamous) {
    const namesOtherGoods = kinds.includes('product') && !isTelling(brand, added, isCheap);
    return kinds.includes('lure') || (allKnown && !namesOtherGoods);
  }
  if (key.length <= 2 || !allKnown) return false;
  return isTelling(brand, added, isCheap) || (parts.length > 1 && brand.tier !== 'everyday');
}

/** What is glued to a name, as words; null if the whole is more likely a different word. */
function gluedWords(
  { brand, key }: Spelling,
  before: string,
  after: string,
  isCheap: boolean,
): string[] | null {
  const isDistinctive = !brand.isWord && key.length >= (brand.isFamous ? 6 : 8) - Number(isCheap);
  const split = (glued: string) =>
    splitAddedWords(glued) ?? (isDistinctive && (glued.length > 2 || isCheap) ? [glued] : null);
  const head = before.length === 2 && key.length < 6 ? null : split(before);
  const tail = split(after) ?? split(after.replace(/^s/, ''));
  const isStray = after.length === 2 && key.length < 6 && !brand.isFamous && !isGluedCountry(after);
  if (!head || !tail || isStray) return null;
  return [...head, ...tail];
}

function wordsAdded(words: string[], isCheap: boolean): Finding | null {
  const index = brandIndex();
  const joined = words.join('');
  const wordAt = words.flatMap((word, n) => Array.from({ length: word.length }, (_, at) => ({ n, at })));
  let best: { key: string; found: Finding } | undefined;
  for (let start = 0; start < joined.length; start++) {
    for (let end = start + 1; end <= joined.length && index.beginnings.has(joined.slice(start, end)); end++) {
      const spelling = index.byKey.get(joined.slice(start, end));
      if (!spelling || spelling.key.length <= (best?.key.length ?? 1)) continue;
      const [first, last] = [wordAt[start]!, wordAt[end - 1]!];
      const before = words[first.n]!.slice(0, first.at);
      const after = words[last.n]!.slice(last.at + 1);
      if (last.n - first.n >= spelling.parts.length && (before + after !== '' || spelling.key.length < 6))
        continue;
      if (before + after !== '' && index.realWords.has(before + spelling.key + after)) continue;
      const glued = gluedWords(spelling, before, after, isCheap);
      const added = glued && [...words.slice(0, first.n), ...glued, ...words.slice(last.n + 1)];
      if (added?.length && isMeantAsBrand(spelling, added, isCheap)) {
        best = { key: spelling.key, found: finding(spelling.brand, 'words_added', added) };
      }
    }
  }
  return best?.found ?? null;
}

/** adídas.com: an accent that the brand does not have. */
function hasBorrowedAccent(label: string, brand: Brand): boolean {
  return [...label].some((letter) => letter !== fold(letter) && !brand.name.toLowerCase().includes(letter));
}

/** merell-schuhe, skecheroutlet: slips too slight to count alone. */
function nearlySpelt({ label }: Host, isCheap: boolean): Finding | null {
  const index = brandIndex();
  for (const { name, added } of readingsOfLabel(label)) {
    if (index.realWords.has(name) || kindOfWord(name)) continue;
    const clipped = name.length > 4 ? index.byKey.get(`${name}s`) : undefined;
    const brand = (clipped ?? nearestSpelling(name, index, DOUBT_BESIDE_SELLING_WORDS))?.brand;
    const words = added.map(({ word }) => word);
    if (brand && !brand.isWord && isTelling(brand, words, isCheap))
      return { ...finding(brand, 'words_added', words), isSpeltRightly: false };
  }
  return null;
}

/** A brand may own its name under any country's suffix, and a smaller one under .shop or at a shop host too. */
function isForeignSuffix(host: Host, { brand, key }: Spelling): boolean {
  if (brand.isWord) return brand.isFamous && brand.isRetailer && hasCheapSuffix(host);
  if (brand.isFamous) return hasCheapSuffix(host) || host.isRented;
  return key.length > 4 && hasThrowawaySuffix(host);
}

function imitatedInHost(host: Host): Finding | null {
  if (ownerOfHost(host)) return null;
  const { label, subdomain, suffix, userinfo } = host;
  const owner = brandIndex().byKey.get(keyOf(label));
  if (owner && isForeignSuffix(host, owner)) return finding(owner.brand, 'suffix', [suffix]);
  if (owner)
    return hasBorrowedAccent(label, owner.brand) && !owner.brand.isWord
      ? finding(owner.brand, 'misspelt', [])
      : null;
  const labels = subdomain ? `${subdomain}.${label}` : label;
  const words = wordsOfLabels(labels);
  const isCheap = hasCheapSuffix(host);
  const rightlySpelt = wordsAdded(words.map(fold), isCheap);
  const wrong = misspelt(words, rightlySpelt === null);
  return (
    embedded(userinfo.toLowerCase().replace('@', '.') + labels) ??
    wrong ??
    rightlySpelt ??
    nearlySpelt(host, isCheap)
  );
}

/** The brand or retailer that the host of a link, or of an address bar, imitates. */
export function imitatedInAddress(address: string): Imitation | null {
  const host = hostOf(address);
  const found = host && imitatedInHost(host);
  if (!found) return null;
  return {
    start: host.start - (found.how === 'embedded' ? host.userinfo.length : 0),
    end: host.end,
    ...found,
  };
}
