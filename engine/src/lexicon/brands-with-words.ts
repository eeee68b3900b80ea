import { isGluedCountry, readingsOfLabel } from './address-names.ts';
import { addedWordsIn, kindOfWord, splitAddedWords, type WordKind } from './address-words.ts';
import { brandIndex, type Spelling } from './brand-index.ts';
import { type Brand, brandsByShortName } from './brand-list.ts';
import { DOUBT_BESIDE_SELLING_WORDS, nearestSpelling } from './brand-slips.ts';
import type { Host } from './host.ts';
import { type Finding, finding } from './imitation.ts';
import { undoubled } from './letters.ts';
import { tradeFit } from './trades.ts';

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
  const head = before.length === 2 && key.length < 6 && !isGluedCountry(before) ? null : split(before);
  const tail = split(after) ?? split(after.replace(/^s/, ''));
  const isStray = after.length === 2 && key.length < 6 && !brand.isFamous && !isGluedCountry(after);
  if (!head || !tail || isStray) return null;
  return [...head, ...tail];
}

export function wordsAdded(words: string[], isCheap: boolean): Finding | null {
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
      const isPartOfWord = before + after !== '' && index.realWords.has(before + spelling.key + after);
      if (isPartOfWord && (spelling.brand.isWord || spelling.key.length < 9)) continue;
      const glued = gluedWords(spelling, before, after, isCheap);
      const added = glued && [...words.slice(0, first.n), ...glued, ...words.slice(last.n + 1)];
      if (added?.length && isMeantAsBrand(spelling, added, isCheap)) {
        best = { key: spelling.key, found: finding(spelling.brand, 'words_added', added) };
      }
    }
  }
  return best?.found ?? null;
}

/** Beside the brand's goods or a lure, even a real word one doubled letter away is meant as the brand. */
function brandNear(name: string, isPointed: boolean): Brand | undefined {
  const index = brandIndex();
  const short = brandsByShortName().get(name.replace(/\d+$/, ''));
  if (short && isPointed) return short;
  if (kindOfWord(name) || index.byKey.has(name)) return undefined;
  const clipped = name.length > 4 ? index.byKey.get(`${name}s`) : undefined;
  const near = clipped ?? nearestSpelling(name, index, DOUBT_BESIDE_SELLING_WORDS);
  if (!near || near.brand.isWord) return undefined;
  const isMeant = !index.realWords.has(name) || (undoubled(name) === undoubled(near.key) && isPointed);
  return isMeant ? near.brand : undefined;
}

/** merell-schuhe, skecheroutlet, tnfsale: slips too slight to count alone, and short names. */
export function nearlySpelt({ label }: Host, isCheap: boolean): Finding | null {
  for (const { name, added } of readingsOfLabel(label, 2)) {
    const words = added.map(({ word }) => word);
    const has = (...kinds: WordKind[]) => added.some(({ kind }) => kinds.includes(kind));
    // Initials are anyone's, so they need a lure, or a cheap suffix besides the goods.
    const isPointed =
      name.length > 3 ? isCheap || has('lure', 'product') : has('lure') || (isCheap && has('product'));
    const brand = brandNear(name, isPointed);
    if (brand && (isTelling(brand, words, isCheap) || (isCheap && !has('product'))))
      return { ...finding(brand, 'words_added', words), isSpeltRightly: false };
  }
  return null;
}
