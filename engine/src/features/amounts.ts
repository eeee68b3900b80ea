import { findPercents, findPrices, parseAmount } from '../lexicon/prices.ts';
import type { Block, Span } from '../listing.ts';
import type { Classifier } from '../model/classifier.ts';
import type { Scores } from '../model/labels.ts';
import { amountInput } from '../model/model-input.ts';
import type { Passage } from './passages.ts';

/** A price or percentage in the offer, with what its words make of it. Offsets are in the block. */
export interface Amount extends Span {
  passage: Passage;
  value: number;
  /** Absent for a percentage. */
  currency?: string;
  kind: 'asking' | 'former' | 'saving' | 'other';
  /** The chance that its words call it an old price. */
  oldness: number;
}

type Figure = Omit<Amount, 'kind' | 'oldness'>;

const MOST_AMOUNTS = 120;
const MOST_STUDIED = 24;
const LONGEST_LABEL = 30;
const SURE = 0.75;

const BARE_PRICE = /(?<![\d.,])\d{1,5}[.,](?:\d\d|-)(?![\d.,]| ?%)/g;

const overlaps = (a: Span, b: Span) => a.start < b.end && b.start < a.end;

/** A struck price is read apart from its neighbours, so that "Diary 2027 € 18 € 9" is not 2027 euros. */
function pricesIn({ text, block, start }: Passage) {
  const struck = (block.struck ?? []).filter(
    (span) => findPrices(block.text.slice(span.start, span.end)).length > 0,
  );
  const edges = struck
    .flatMap((span) => [span.start - start, span.end - start])
    .filter((edge) => edge > 0 && edge < text.length);
  return [0, ...edges].flatMap((from, index) =>
    findPrices(text.slice(from, edges[index])).map(({ amount, currency, start, end }) => ({
      value: amount,
      currency,
      start: from + start,
      end: from + end,
    })),
  );
}

function amountsIn(passage: Passage): Figure[] {
  const signed = pricesIn(passage);
  // Some shops print no currency sign at all.
  const bare = () =>
    Array.from(passage.text.matchAll(BARE_PRICE), ({ index, 0: text }) => ({
      start: index,
      end: index + text.length,
      value: parseAmount(text) ?? 0,
      currency: '¤',
    }));
  const prices = signed.length === 0 && passage.is.price > 0.8 ? bare() : signed;
  const percents = findPercents(passage.text).map(({ start, end, percent }) => ({
    start,
    end,
    value: percent,
  }));
  return [...prices, ...percents]
    .filter(({ value }) => value > 0)
    .map((found) => ({
      ...found,
      passage,
      start: found.start + passage.start,
      end: found.end + passage.start,
    }))
    .sort((a, b) => a.start - b.start);
}

/** The amount, marked, among its words. A lone amount takes the short label that stands above it. */
function marked({ passage, start, end }: Figure, blocks: Block[]): string {
  const { text } = passage.block;
  const from = start + text.slice(start, end).search(/[^-–−\s]/);
  const [before, after] = [text.slice(passage.start, from), text.slice(end, passage.end)].map((part) =>
    part.replace(/[«»]/g, '"'),
  );
  const own = `${before}«${text.slice(from, end)}»${after}`;
  const above = blocks[passage.place - 1]?.text ?? '';
  const label =
    end - start === text.length && above.length <= LONGEST_LABEL && above.endsWith(':') ? `${above} ` : '';
  return amountInput(label + own);
}

function kindOf(amount: Figure, { asking, former, saving }: Scores): Amount['kind'] {
  if (!amount.currency) return saving > 0.6 ? 'saving' : 'other';
  if (amount.passage.block.struck?.some((span) => overlaps(span, amount))) return 'former';
  // A price wrongly taken for an old one or a saving invents a discount, so these need more than a majority.
  if (former > SURE) return 'former';
  if (saving > SURE) return 'saving';
  return asking + former > 0.5 ? 'asking' : 'other';
}

export async function readAmounts(
  offer: Passage[],
  blocks: Block[],
  classifier: Classifier,
  signal?: AbortSignal,
): Promise<Amount[]> {
  const found = offer.flatMap(amountsIn).slice(0, MOST_AMOUNTS);
  const texts = found.map((amount) => marked(amount, blocks));
  // With their figures hidden, the prices of a whole page of tiles come down to a few texts.
  const distinct = [...new Set(texts)].slice(0, MOST_STUDIED);
  const scores = await classifier.study(distinct, signal);
  return found.flatMap((amount, index) => {
    const is = scores[distinct.indexOf(texts[index]!)];
    return is ? [{ ...amount, kind: kindOf(amount, is), oldness: is.former }] : [];
  });
}
