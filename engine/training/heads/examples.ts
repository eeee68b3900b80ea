import { amountInputAt } from '../../src/features/amounts.ts';
import { splitBlocks } from '../../src/features/passages.ts';
import { findPrices } from '../../src/lexicon/prices.ts';
import type { Label } from '../../src/model/labels.ts';
import { amountInput, modelInput } from '../../src/model/model-input.ts';
import type { Annotation } from '../data/annotation.ts';
import { type Case, MARKED_AMOUNT } from '../data/cases.ts';
import { type Line, PASSAGE_QUESTIONS, type WrittenListing, type WrittenPassage } from '../data/corpus.ts';
import { fingerprintOf, foldOf, type Split } from '../data/hashing.ts';
import { type Target, targetOf } from './targets.ts';
import { inputsOf, listingWindows, variationsOf } from './variations.ts';

export interface Example {
  text: string;
  target: Target;
  split: Split;
  /** Real text that is only assumed harmless. There is so much that training samples it. */
  isAssumed?: boolean;
}

/** A passage with the labels that it was given. */
export interface Labelled extends WrittenPassage {
  split: Split;
}

/** Lines with these labels may also tell a story that an older file was not labelled for. */
const MAY_TELL_STORY =
  /^(?:pay_(?:demand|push|refusal|unavailable)|postage_only|wall|article|buy|dm_orders|instruction)$/;

function exampleOf({ text, labels, teaches, split }: Labelled): Example {
  if (teaches.includes('amount'))
    return { text: amountInput(text), target: targetOf(labels, teaches), split };
  const isHarmless = !labels.some((label) => MAY_TELL_STORY.test(label));
  return { text, target: targetOf(labels, teaches, { isHarmless }), split };
}

function linesOf(written: WrittenListing): Labelled[] {
  const inputs = inputsOf(written.lines);
  const { language, group } = written;
  return written.lines.map(({ labels }, index) => ({
    text: inputs[index]!,
    labels,
    language,
    teaches: PASSAGE_QUESTIONS,
    split: foldOf(group),
  }));
}

/** A listing's own price is an asking price, and the amounts in a line of side prices are none. */
function amountsOf({ markedText, text, labels, shows }: Line, split: Split): Example[] {
  const taught = (input: string, answer: Label[]) => ({
    text: input,
    target: targetOf(answer, ['amount']),
    split,
  });
  if (labels.includes('side_price') && !shows.includes('price'))
    return findPrices(text).map((span) => taught(amountInputAt(text, span), []));
  const [, amount = ''] = MARKED_AMOUNT.exec(markedText) ?? [];
  const start = text.lastIndexOf(amount);
  if (!amount || start < 0 || !labels.includes('price') || labels.includes('not_full_price')) return [];
  return [taught(amountInputAt(text, { start, end: start + amount.length }), ['asking'])];
}

/** Each distinct passage of the real text, with our labels where it has any. */
export function realPassages(cases: Case[], annotations: Map<string, Annotation>) {
  const passages = new Map<string, { text: string; split: Split; labels?: Label[] }>();
  for (const { listing, split } of cases) {
    for (const { text, role, block } of splitBlocks(listing.blocks)) {
      const key = modelInput(text);
      if (passages.has(key)) continue;
      const labels = annotations.get(fingerprintOf(text))?.labels;
      const isAside = block.isAlt || role === 'menu' || role === 'related' || role === 'overlay';
      if (labels || !isAside) passages.set(key, { text, split, labels });
    }
  }
  return [...passages.values()];
}

interface Sources {
  passages: Labelled[];
  listings: WrittenListing[];
  real: ReturnType<typeof realPassages>;
}

/** All that the heads are trained and measured on. */
export function examplesOf({ passages, listings, real }: Sources): Example[] {
  const labelledReal = real.flatMap(({ labels, ...rest }) =>
    labels ? [{ ...rest, labels, language: 'en', teaches: PASSAGE_QUESTIONS }] : [],
  );
  const labelled = [...passages, ...listings.flatMap(linesOf), ...labelledReal];
  const assumed = real.filter(({ labels }) => !labels);
  const harmless = targetOf([], [], { isHarmless: true });
  return [
    ...labelled.map(exampleOf),
    ...listings.flatMap(listingWindows),
    ...listings.flatMap(({ lines, group }) => lines.flatMap((line) => amountsOf(line, foldOf(group)))),
    ...variationsOf(labelled, assumed, listings),
    ...assumed.map(({ text, split }) => ({ text, split, target: harmless, isAssumed: true })),
  ];
}
