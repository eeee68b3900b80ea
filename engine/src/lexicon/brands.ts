import type { Span } from '../listing.ts';
import { brandIndex, type Spelling } from './brand-index.ts';
import type { Brand } from './brand-list.ts';
import { fold, isCapitalised } from './letters.ts';

export type { Brand } from './brand-list.ts';
export { imitatedInAddress } from './brands-address.ts';
export type { Imitation } from './imitation.ts';
export { tradeFit, type Trade } from './trades.ts';
export { findMisspeltBrands, type Misspelling } from './brands-misspelt.ts';

export interface Mention extends Span {
  brand: Brand;
}

const WORD = /[\p{L}\p{N}\p{M}\p{Cf}]+/gu;
const JOINS_A_NAME = /^(?:[\s\-‐‑–'’´`.]|[.'’] | ?[&+] ?)$/;

/** "son y" is not Sony: a break that the brand lacks is believed only in a longer name with capitals. */
function isWrittenAs({ brand, key, parts }: Spelling, words: string[]): boolean {
  const pieces = words.filter((word, at) => at === 0 || !/^s$/i.test(word));
  if (words.length > 1 && words.join('&') === brand.name) return true;
  const hasOwnBreaks = pieces.length <= parts.length || /\p{Ll}\p{Lu}|'/u.test(brand.name);
  if (!hasOwnBreaks && (key.length < 6 || !pieces.every(isCapitalised))) return false;
  if (key.length <= 2) return words.join('') === brand.name.replace('&', '');
  return !brand.isWord || (isCapitalised(words[0] ?? '') && isCapitalised(pieces.at(-1) ?? ''));
}

/** Rightly spelt mentions of brands, the longest name first. */
export function findBrands(text: string): Mention[] {
  const { byKey, beginnings } = brandIndex();
  const words = Array.from(text.matchAll(WORD), ({ 0: word, index: start }) => ({ word, start }));
  const mentions: Mention[] = [];
  words.forEach(({ start }, first) => {
    if (start < (mentions.at(-1)?.end ?? 0)) return;
    const written: string[] = [];
    let longest: Mention | undefined;
    let key = '';
    let end = start;
    for (let next = words[first]; next; next = words[first + written.length]) {
      if (written.length > 0 && !JOINS_A_NAME.test(text.slice(end, next.start))) break;
      const letters = fold(next.word);
      key += letters;
      if (letters === '' || !beginnings.has(key)) break;
      written.push(next.word);
      end = next.start + next.word.length;
      const spelling = byKey.get(key);
      if (spelling && !spelling.brand.isRetailer && isWrittenAs(spelling, written)) {
        longest = { start, end, brand: spelling.brand };
      }
    }
    if (longest) mentions.push(longest);
  });
  return mentions;
}
