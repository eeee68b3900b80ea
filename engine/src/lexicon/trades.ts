import type { Brand } from './brand-list.ts';
import { dataFile, lazy, readRows } from './data-file.ts';
import { fold } from './letters.ts';

/** Each trade, with those into which its brands commonly reach. `retail` is a chain that sells anything; no listed brand is in `other`. */
const NEIGHBOURS = {
  fashion: ['shoes', 'watches'],
  watches: [],
  shoes: ['fashion', 'sports', 'outdoor'],
  outdoor: ['fashion', 'shoes', 'sports'],
  sports: ['fashion', 'shoes', 'outdoor'],
  beauty: [],
  electronics: ['home', 'music'],
  home: ['tools'],
  tools: ['home'],
  toys: [],
  music: ['electronics'],
  retail: [],
  other: [],
} as const;

export type Trade = keyof typeof NEIGHBOURS;

const MAX_TEXT_LENGTH = 20_000;

export const tradesOfWords = lazy(() => {
  const byWord = new Map<string, Trade[]>();
  for (const [trade, words = ''] of readRows(dataFile('words-of-trades.tsv'))) {
    for (const word of words.split(' ')) byWord.set(word, [...(byWord.get(word) ?? []), trade as Trade]);
  }
  return byWord;
});

function tradesOfWord(word: string): Trade[] {
  return tradesOfWords().get(word) ?? tradesOfWords().get(word.replace(/s$/, '')) ?? [];
}

/**
 * Whether a listing's words (its title and shop name, say) are of the brand's trade, only of other trades, or of none
 * that we know. A name near or equal to a brand's in another trade is no imitation.
 */
export function tradeFit({ trade, tier, isWord }: Brand, text: string): 'same' | 'other' | 'unknown' {
  if (trade === 'retail' && !isWord) return 'same';
  const seen = (fold(text.slice(0, MAX_TEXT_LENGTH)).match(/[a-z]+/g) ?? []).flatMap(tradesOfWord);
  if (seen.length === 0) return 'unknown';
  // Fashion houses sell scent and make-up too.
  const reach: Trade[] = [trade, ...NEIGHBOURS[trade]];
  if (trade === 'fashion' && tier !== 'everyday') reach.push('beauty');
  return seen.some((each) => reach.includes(each)) ? 'same' : 'other';
}
