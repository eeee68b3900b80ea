import { dataFile, lazy, readRows, readWords } from './data-file.ts';
import { undoubled } from './letters.ts';
import { tradesOfWords } from './trades.ts';

/**
 * `lure` promises a bargain, the real thing or a safe payment; `shop` says that things are sold; `product` names goods;
 * `place` is a country or city; `number` is a year or other digits; `plain` is any other word that shops add.
 */
export type WordKind = 'lure' | 'shop' | 'product' | 'place' | 'number' | 'plain';

export interface AddedWord {
  word: string;
  kind: WordKind;
}

const MAX_WORD_LENGTH = 22;
const MAX_GLUED_WORDS = 4;

const kinds = lazy(() => {
  const byWord = new Map<string, WordKind>(readWords('words-places.txt').map((place) => [place, 'place']));
  for (const word of tradesOfWords().keys()) byWord.set(word, 'product');
  for (const [kind, words = ''] of readRows(dataFile('words-in-addresses.tsv'))) {
    for (const word of words.split(' ')) byWord.set(word, kind as WordKind);
  }
  return byWord;
});

const sellingKinds = lazy(
  () =>
    new Map(
      [...kinds()]
        .filter(([word, kind]) => word.length > 3 && (kind === 'lure' || kind === 'shop'))
        .map(([word, kind]) => [undoubled(word), kind]),
    ),
);

export function kindOfWord(word: string): WordKind | undefined {
  return /^\d+$/.test(word) ? 'number' : kinds().get(word);
}

/** When a host is taken down, the next one has a letter more: "outlett", "saless". */
export function kindInAddress(word: string): WordKind | undefined {
  return kindOfWord(word) ?? (word.length > 4 ? sellingKinds().get(undoubled(word)) : undefined);
}

function split(glued: string, most: number, mayBeShort: boolean): string[] | null {
  if (glued === '') return [];
  if (most === 0) return null;
  for (let length = Math.min(glued.length, MAX_WORD_LENGTH); length >= 1; length--) {
    const word = glued.slice(0, length);
    // A number is never parted, or a host of digits would have millions of readings.
    if (/^\d\d$/.test(glued.slice(length - 1, length + 1))) continue;
    const kind = kindInAddress(word);
    // Two-letter words would spell almost anything, so there may be only one.
    const isShort = length <= 2 && kind !== 'number';
    if (!kind || (isShort && !mayBeShort)) continue;
    const rest = split(glued.slice(length), most - 1, mayBeShort && !isShort);
    if (rest && !(isShort && rest[0]?.length === 3)) return [word, ...rest];
  }
  return null;
}

/** Splits glued text into a few words that shops add to a name, or gives null. */
export function splitAddedWords(glued: string, most = MAX_GLUED_WORDS): string[] | null {
  return split(glued, most, true);
}

/** The known words among these, glued ones set apart. */
export function addedWordsIn(words: string[]): AddedWord[] {
  return words
    .flatMap((glued) => splitAddedWords(glued) ?? [])
    .map((word) => ({ word, kind: kindInAddress(word)! }));
}
