import { kindOfWord, splitAddedWords } from './address-words.ts';
import { brandIndex, type Spelling } from './brand-index.ts';
import { type Brand, ownerOfDomain, ownerOfHost } from './brand-list.ts';
import { findMisspeltBrands, isRealWord } from './brands-misspelt.ts';
import { nearlySpelt, wordsAdded } from './brands-with-words.ts';
import { hasCheapSuffix, hasThrowawaySuffix, type Host, hostOf, wordsOfLabels } from './host.ts';
import { type Finding, finding, type Imitation } from './imitation.ts';
import { fold, keyOf } from './letters.ts';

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

/** adídas.com: an accent that the brand does not have. */
function hasBorrowedAccent(label: string, brand: Brand): boolean {
  return [...label].some((letter) => letter !== fold(letter) && !brand.name.toLowerCase().includes(letter));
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
