import { domainToUnicode } from 'node:url';
import { parse } from 'tldts';
import type { Span } from '../listing.ts';
import { allRetailers } from './retailers.ts';
import { kindOfWord, splitAddedWords } from './address-words.ts';
import { brandIndex, type Spelling } from './brand-index.ts';
import { allBrands, type Brand } from './brand-list.ts';
import { findMisspeltBrands, isRealWord } from './brands-misspelt.ts';
import { lazy } from './data-file.ts';
import { fold, keyOf } from './letters.ts';

export interface Imitation extends Span {
  name: string;
  how: 'misspelt' | 'embedded' | 'words_added';
  /** The other words of the host, without "www" and the suffix. */
  added: string[];
  /** Whether a misspelling could be a misreading, had the address come from a screenshot. */
  ocrCouldCause: boolean;
}

type Finding = Omit<Imitation, 'start' | 'end'>;

const ADDRESS = /^(\s*(?:[a-z][a-z\d+]{0,15}:\/\/)?)([^\s/?#@]{1,253}@)?([^\s/?#:@]{1,253})/i;

/** Suffixes so cheap and so abused that no household name trades under them. */
const THROWAWAY_SUFFIX = /^(?:top|xyz|vip|icu|cyou|sbs|cfd|buzz|click|site|online|sale|cheap|discount)$/;

const ownerByDomain = lazy(
  () =>
    new Map(
      [...allBrands().toReversed(), ...allRetailers()].flatMap(({ name, domains }) =>
        domains.map((domain) => [domain, name] as const),
      ),
    ),
);

function finding(name: string, how: Finding['how'], added: string[], ocrCouldCause = false): Finding {
  return { name, how, added, ocrCouldCause };
}

const wordsOf = (labels: string) => labels.split(/[._-]+/).filter((word) => !/^(?:www\d?|m|)$/.test(word));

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
      const name = isBrandsOwn ? brand.name : ownerByDomain().get(domain);
      if (name) return finding(name, 'embedded', wordsOf(pieces.toSpliced(first, last - first).join('')));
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
    return finding(hit.brand.name, 'misspelt', added, hit.ocrCouldCause);
  }
  return null;
}

/** A name that is also a word, or very short, is taken for the brand only in telling company. */
function isMeantAsBrand({ brand, key, parts }: Spelling, added: string[]): boolean {
  if (!brand.isWord && (key.length > 4 || brand.isFamous)) return true;
  const kinds = added.flatMap((word) => splitAddedWords(word) ?? [word]).map(kindOfWord);
  const allKnown = kinds.every((kind) => kind !== undefined);
  if (brand.isFamous) return allKnown || kinds.includes('lure');
  const isTelling =
    kinds.includes('lure') || ((kinds.includes('place') || parts.length > 1) && brand.tier !== 'everyday');
  return key.length > 2 && allKnown && isTelling && (brand.tier !== 'everyday' || !brand.isWord);
}

/** What is glued to a name, as words; null if the whole is more likely a different word. */
function gluedWords({ brand, key }: Spelling, before: string, after: string): string[] | null {
  const isDistinctive = !brand.isWord && key.length >= (brand.isFamous ? 6 : 8);
  const split = (glued: string) =>
    splitAddedWords(glued) ?? (isDistinctive && glued.length > 2 ? [glued] : null);
  const head = before.length === 2 && key.length < 6 ? null : split(before);
  const tail = split(after) ?? split(after.replace(/^s/, ''));
  if (!head || !tail || (after.length === 2 && key.length < 6 && !brand.isFamous)) return null;
  return [...head, ...tail];
}

function wordsAdded(words: string[]): Finding | null {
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
      const glued = gluedWords(spelling, before, after);
      const added = glued && [...words.slice(0, first.n), ...glued, ...words.slice(last.n + 1)];
      if (added?.length && isMeantAsBrand(spelling, added)) {
        best = { key: spelling.key, found: finding(spelling.brand.name, 'words_added', added) };
      }
    }
  }
  return best?.found ?? null;
}

/** adídas.com: an accent that the brand does not have. */
function hasBorrowedAccent(label: string, brand: Brand): boolean {
  return [...label].some((letter) => letter !== fold(letter) && !brand.name.toLowerCase().includes(letter));
}

function imitatedInHost(hostname: string, userinfo: string): Finding | null {
  const { domain, domainWithoutSuffix, subdomain, publicSuffix } = parse(hostname);
  if (!domain || !domainWithoutSuffix) return null;
  if (ownerByDomain().has(domain) || ownerByDomain().has(hostname)) return null;
  const label = domainToUnicode(`${domainWithoutSuffix}.x`).slice(0, -2);
  const owner = brandIndex().byKey.get(keyOf(label))?.brand;
  if (owner?.isFamous && !owner.isWord && THROWAWAY_SUFFIX.test(publicSuffix!))
    return finding(owner.name, 'words_added', [publicSuffix!]);
  if (owner)
    return hasBorrowedAccent(label, owner) && !owner.isWord ? finding(owner.name, 'misspelt', []) : null;
  const labels = domainToUnicode([subdomain, domainWithoutSuffix, 'x'].filter(Boolean).join('.')).slice(
    0,
    -2,
  );
  const words = wordsOf(labels);
  const rightlySpelt = wordsAdded(words.map(fold));
  const wrong = misspelt(words, rightlySpelt === null);
  return embedded(userinfo.toLowerCase().replace('@', '.') + labels) ?? wrong ?? rightlySpelt;
}

/** The brand or retailer that the host of a link, or of an address bar, imitates. */
export function imitatedInAddress(address: string): Imitation | null {
  const [, scheme = '', userinfo = '', host] = ADDRESS.exec(address) ?? [];
  const hostname = host && URL.parse(`http://${host}`)?.hostname.replace(/\.$/, '');
  const found = hostname ? imitatedInHost(hostname, userinfo) : null;
  if (!found || !host) return null;
  const hostStart = scheme.length + userinfo.length;
  return {
    start: found.how === 'embedded' ? scheme.length : hostStart,
    end: hostStart + host.length,
    ...found,
  };
}
