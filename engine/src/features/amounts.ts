import { findPercents, findPrices, parseAmount } from '../lexicon/prices.ts';
import type { Block, Span } from '../listing.ts';
import type { Classifier } from '../model/classifier.ts';
import type { Scores } from '../model/labels.ts';
import { amountInput } from '../model/model-input.ts';
import { type Passage, says } from './passages.ts';

/** A price or percentage in the offer, with what its words make of it. Offsets are in the block. */
export interface Amount extends Span {
  passage: Passage;
  value: number;
  /** Absent for a percentage. */
  currency?: string;
  kind: 'asking' | 'former' | 'saving' | 'other';
  /** "$1.125" may be a thousand times less. */
  isAmbiguous?: boolean;
  isStruck: boolean;
  scores: Scores;
}

type Figure = Omit<Amount, 'kind' | 'scores'>;

const MAX_AMOUNTS = 200;
const MAX_WORDINGS = 32;
const MAX_LABEL_LENGTH = 30;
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
    findPrices(text.slice(from, edges[index])).map(({ amount, currency, otherReading, start, end }) => ({
      value: amount,
      isAmbiguous: otherReading !== undefined,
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
  const prices = signed.length === 0 && says(passage, 'price') ? bare() : signed;
  const percents = findPercents(passage.text).map(({ start, end, percent }) => ({
    start,
    end,
    value: percent,
  }));
  return [...prices, ...percents]
    .filter(({ value }) => value > 0)
    .map((found) => {
      const span = { start: found.start + passage.start, end: found.end + passage.start };
      const isStruck = passage.block.struck?.some((struck) => overlaps(struck, span)) ?? false;
      return { ...found, ...span, passage, isStruck };
    })
    .sort((a, b) => a.start - b.start);
}

/** A price wrongly taken for an old one or a saving invents a discount, so these need more than a majority. */
function kindOf({ currency, isStruck }: Figure, { asking, former, saving }: Scores): Amount['kind'] {
  if (saving > SURE && !isStruck) return 'saving';
  if (!currency) return 'other';
  if (isStruck || former > SURE) return 'former';
  return asking + former > 0.5 ? 'asking' : 'other';
}

/** The classifier's input for the amount that stands at some place in a text. */
export function amountInputAt(text: string, { start, end }: Span, label = ''): string {
  const from = start + text.slice(start, end).search(/[^-–−\s]/);
  const [before, after] = [text.slice(0, from), text.slice(end)].map((part) => part.replace(/[«»]/g, '"'));
  return amountInput(`${label} ${before}«${text.slice(from, end)}»${after}`);
}

/** A lone amount takes the short label that stands above it. */
function inputOf({ passage, start, end }: Figure, blocks: Block[]): string {
  const above = blocks[passage.place - 1]?.text ?? '';
  const isLabelled =
    end - start === passage.block.text.length && above.length <= MAX_LABEL_LENGTH && above.endsWith(':');
  return amountInputAt(
    passage.text,
    { start: start - passage.start, end: end - passage.start },
    isLabelled ? above : '',
  );
}

export async function readAmounts(
  offer: Passage[],
  blocks: Block[],
  classifier: Classifier,
  signal?: AbortSignal,
): Promise<Amount[]> {
  const found = offer.flatMap(amountsIn).slice(0, MAX_AMOUNTS);
  const inputs = found.map((amount) => inputOf(amount, blocks));
  // With their figures hidden, the prices of a whole page of tiles come down to a few inputs.
  const distinct = [...new Set(inputs)].slice(0, MAX_WORDINGS);
  const scored = await classifier.contextual(distinct, signal);
  return found.flatMap((amount, index) => {
    const scores = scored[distinct.indexOf(inputs[index]!)];
    return scores ? [{ ...amount, kind: kindOf(amount, scores), scores }] : [];
  });
}
