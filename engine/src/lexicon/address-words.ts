import { readWords } from './brand-index.ts';
import { dataFile, lazy, readRows } from './data-file.ts';

/** `lure` promises a bargain or a safe payment; `place` is a country or city; `plain` is any other shop word. */
export type WordKind = 'lure' | 'place' | 'plain';

const kinds = lazy(() => {
  const byWord = new Map<string, WordKind>(readWords('words-places.txt').map((place) => [place, 'place']));
  for (const [kind, words = ''] of readRows(dataFile('words-in-addresses.tsv'))) {
    for (const word of words.split(' ')) byWord.set(word, kind as WordKind);
  }
  return byWord;
});

export function kindOfWord(word: string): WordKind | undefined {
  return /^\d+$/.test(word) ? 'plain' : kinds().get(word);
}

/** Splits glued text into at most three words that shops add to a name, or gives null. */
export function splitAddedWords(glued: string, most = 3): string[] | null {
  if (glued === '') return [];
  if (most === 0) return null;
  for (let length = Math.min(glued.length, 20); length >= 2; length--) {
    const word = glued.slice(0, length);
    // Two-letter words would spell almost anything, so one may only stand last.
    if (!kindOfWord(word) || (length === 2 && glued.length > 2)) continue;
    const rest = splitAddedWords(glued.slice(length), most - 1);
    if (rest) return [word, ...rest];
  }
  return null;
}
