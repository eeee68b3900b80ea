import type { FlagKind } from '#contract';
import { findPrices, parseAmount } from '../../src/lexicon/prices.ts';
import type { Listing } from '../../src/listing.ts';
import { readListings, type WrittenListing } from './corpus.ts';
import { foldOf, type Split } from './hashing.ts';
import { toListing } from './render.ts';

/** A whole listing with what is known of it. Whatever is undefined teaches nothing. */
export interface Case {
  id: string;
  origin: 'written' | 'ad' | 'page' | 'planted' | 'cluttered';
  language: string;
  split: Split;
  listing: Listing;
  content?: 'offer' | 'no_offer' | 'notice' | 'empty';
  isCatalogue?: boolean;
  isPrivate?: boolean;
  isNew?: boolean;
  /** The lines that name the item, and its price; null where there is none. */
  items?: string[];
  price?: number | null;
  /** Every line that is evidence for a flag. */
  evidence: { kind: FlagKind; text: string }[];
}

const CONTENT = {
  fine: 'offer',
  check_first: 'offer',
  dont_buy: 'offer',
  no_offer: 'no_offer',
  wall: 'notice',
  gone: 'notice',
  closed: 'notice',
  empty: 'empty',
} as const;

export const MARKED_AMOUNT = /«([^»]*\d[^»]*)»/;

export function priceIn({ lines }: WrittenListing): number | null {
  const [, amount] =
    MARKED_AMOUNT.exec(lines.find(({ shows }) => shows.includes('price'))?.markedText ?? '') ?? [];
  return amount ? (findPrices(amount)[0]?.amount ?? parseAmount(amount)) : null;
}

function caseOf(written: WrittenListing, split: Split): Case {
  const { id, language, outcome, place, facts, lines } = written;
  const content = CONTENT[outcome];
  const either = (yes: string, no: string) =>
    facts.includes(yes) || facts.includes(no) ? facts.includes(yes) : undefined;
  const isOneItem = content === 'offer' && place !== 'catalogue';
  return {
    id,
    origin: 'written',
    language,
    split,
    listing: toListing(written),
    content,
    ...(content === 'offer' && {
      isCatalogue: !isOneItem,
      isPrivate: either('private', 'business'),
      isNew: either('new', 'used'),
    }),
    ...(isOneItem && {
      items: lines.filter(({ shows }) => shows.includes('item')).map(({ text }) => text),
      price: priceIn(written),
    }),
    ...(content === 'notice' && { price: null }),
    evidence: lines.flatMap(({ kinds, text }) => kinds.map((kind) => ({ kind, text }))),
  };
}

export const writtenCases = (): Case[] => [
  ...readListings('train').map((written) => caseOf(written, foldOf(written.group))),
  ...readListings('dev').map((written) => caseOf(written, 'dev')),
];
