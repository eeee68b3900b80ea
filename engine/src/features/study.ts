import type { Listing, Role } from '../listing.ts';
import type { Classifier } from '../model/classifier.ts';
import { chanceOf, type Passage, splitBlock } from './passages.ts';

/** About half a second of the encoder's time on two cores. Short listings are studied whole. */
const STUDY_CHARACTERS = 5000;
/** What even the shortest passage costs, in characters. */
const OVERHEAD = 10;

const ATTENTION: Record<Role, number> = {
  title: 9,
  preview: 9,
  siteName: 2,
  seller: 2,
  main: 1,
  header: 0.7,
  footer: 0.5,
  reviews: 0.4,
  buyer: 0.2,
  overlay: 0.05,
  related: 0.03,
  menu: 0.02,
  address: 0,
  chrome: 0,
};

function interest(passage: Passage, headline: number): number {
  const { block, place, role } = passage;
  const alarm = chanceOf(
    passage,
    'pay_demand',
    'pay_push',
    'pay_risky',
    'pay_unavailable',
    'countdown',
    'deadline',
    'low_stock',
    'in_demand',
    'giveaway',
    'dm_orders',
    'placeholder',
    'empty_label',
  );
  const context = chanceOf(
    passage,
    'pay_protected',
    'pay_discount',
    'pay_in_person',
    'buy',
    'sold_by',
    'official',
    'independent',
    'private',
    'used',
    'company',
    'copyright',
    'informal_contact',
    'related_heading',
    'reviews_heading',
    'generic_review',
    'wall',
  );
  const nearHeadline = 0.5 / (1 + Math.abs(place - headline) / 10);
  return (
    ATTENTION[role] *
    (block.isAlt ? 0.2 : 1) *
    (3 * Math.sqrt(alarm) + context + nearHeadline + (block.heading ? 0.5 : 0))
  );
}

/** Skims every passage of a listing, then studies those that matter most. */
export async function studyListing(
  listing: Listing,
  classifier: Classifier,
  signal?: AbortSignal,
): Promise<Passage[]> {
  const pieces = listing.blocks.flatMap((block, place) =>
    ATTENTION[block.role] === 0
      ? []
      : splitBlock(block).map((span) => ({
          ...span,
          text: block.text.slice(span.start, span.end),
          block,
          place,
          role: block.role,
        })),
  );
  const skimmed = await classifier.skim(pieces.map(({ text }) => text));
  const passages: Passage[] = pieces.map((piece, index) => ({
    ...piece,
    is: skimmed[index]!,
    skimmed: skimmed[index]!,
    studied: false,
  }));

  const headline = Math.max(
    0,
    listing.blocks.findIndex(({ heading, role }) => heading === 1 && role === 'main'),
  );
  const ranked = passages
    .map((passage) => ({ passage, rank: interest(passage, headline) }))
    .sort((a, b) => b.rank - a.rank);
  const chosen = new Set<string>();
  let spent = 0;
  for (const {
    passage: { text },
  } of ranked) {
    if (spent > STUDY_CHARACTERS) break;
    if (!chosen.has(text)) spent += text.length + OVERHEAD;
    chosen.add(text);
  }

  const studied = passages.filter(({ text }) => chosen.has(text));
  const scores = await classifier.study(
    studied.map(({ text }) => text),
    signal,
  );
  studied.forEach((passage, index) => Object.assign(passage, { is: scores[index], studied: true }));
  return passages;
}
