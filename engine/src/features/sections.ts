import { findPrices } from '../lexicon/prices.ts';
import type { Block, Listing, Role } from '../listing.ts';
import type { Label } from '../model/labels.ts';
import { byBlock, type Passage, says } from './passages.ts';
import { wordsIn } from './quotes.ts';

interface Section {
  role: 'related' | 'reviews';
  heading: Block;
}

const MAX_HEADING_WORDS = 10;
const MAX_TILE_WORDS = 18;
const FEWEST_ADVERT_WORDS = 5;
const FOOTER_LABELS: Label[] = [
  'copyright',
  'policy_link',
  'company',
  'informal_contact',
  'placeholder',
  'empty_label',
];
/** What only the seller says, and often after a section with no heading to part them. */
const SELLERS_LABELS: Label[] = [
  'pay_demand',
  'pay_push',
  'pay_protected',
  'sold_by',
  'dm_orders',
  'countdown',
];

export const isFrontPage = ({ url }: Listing): boolean =>
  /^\/(?:index\.\w+)?$/.test(URL.parse(url ?? '')?.pathname ?? '');

export const STARS = /[★☆⭐*]{3}/u;

export const isPraise = (passage: Passage): boolean => says(passage, 'generic_review', 'specific_review');

/** A line that labels itself as an advert and goes on with its pitch. */
const isAdvert = (passage: Passage) =>
  passage.isEncoded &&
  says(passage, 'related_heading') &&
  findPrices(passage.text).length > 0 &&
  wordsIn(passage.text).length >= FEWEST_ADVERT_WORDS;

function opens(passage: Passage, isAfterOffer: boolean): Section | undefined {
  const { block, isEncoded, text } = passage;
  if (!isEncoded || block.isAlt || block.heading === 1 || isAdvert(passage)) return undefined;
  if (passage.start > 0 || wordsIn(text).length > MAX_HEADING_WORDS) return undefined;
  // "Sponsored" above the first price labels the offer itself.
  if (isAfterOffer && says(passage, 'related_heading')) return { role: 'related', heading: block };
  const isRatingHeading = isAfterOffer && says(passage, 'rating') && (block.heading || block.box);
  return says(passage, 'reviews_heading') || isRatingHeading
    ? { role: 'reviews', heading: block }
    : undefined;
}

function closes({ role, heading }: Section, parts: Passage[]): boolean {
  const { block } = parts[0]!;
  if (block.picture !== heading.picture) return true;
  if (block === heading || block.group !== undefined) return false;
  if (!block.box && block.heading && block.heading <= (heading.heading ?? 3)) return true;
  if (parts.some((part) => says(part, ...FOOTER_LABELS))) return true;
  return role === 'related' && wordsIn(block.text).length > MAX_TILE_WORDS;
}

/** Repeated siblings are a section's tiles or reviews only if one of their lines shows it. */
function groupsOf(passages: Passage[]): Record<Section['role'], Set<number | undefined>> {
  const groupsWhere = (holds: (passage: Passage) => boolean) =>
    new Set(
      passages
        .filter((passage) => passage.block.group !== undefined && holds(passage))
        .map(({ block }) => block.group),
    );
  return {
    related: groupsWhere(({ block, text }) => block.controls !== undefined || findPrices(text).length > 0),
    reviews: groupsWhere((passage) => isPraise(passage) || says(passage, 'rating', 'review_note')),
  };
}

function belongs({ role, heading }: Section, parts: Passage[], groups: ReturnType<typeof groupsOf>): boolean {
  const { box, group } = parts[0]!.block;
  if (box && heading.box && box.y + box.h < heading.box.y) return false;
  if (groups[role].has(group)) return true;
  const isButton = parts.length === 1 && says(parts[0]!, 'buy');
  if (isButton || parts.some((part) => says(part, ...SELLERS_LABELS))) return false;
  return role === 'related' || (heading.heading !== undefined && !box) || parts.some(isPraise);
}

/** Gives their role to the reviews, other items and notices that only their words tell apart. */
export function placePassages(passages: Passage[], listing: Listing): void {
  const blocks = byBlock(passages.filter(({ role }) => role === 'main'));
  const isStarred = (parts?: Passage[]) => STARS.test(parts?.[0]?.block.text ?? '');
  const hasStarredReviews = blocks.filter(isStarred).length > 1;
  const groups = groupsOf(passages);
  let section: Section | undefined;
  let isAfterOffer = false;

  function roleOf(parts: Passage[], previous?: Passage[]): Role {
    if (isAdvert(parts[0]!)) return 'related';
    if (section && belongs(section, parts, groups)) return section.role;
    const isUnderStars = hasStarredReviews && (isStarred(parts) || isStarred(previous));
    return isUnderStars && parts.some(isPraise) ? 'reviews' : 'main';
  }

  blocks.forEach((parts, index) => {
    const first = parts[0]!;
    if (section && closes(section, parts)) section = undefined;
    const opened = opens(first, isAfterOffer);
    // On a front page, the bestsellers and new arrivals are the offer.
    if (opened) section = opened.role === 'related' && isFrontPage(listing) ? undefined : opened;
    const role = roleOf(parts, blocks[index - 1]);
    for (const part of parts) part.role = role === 'main' && says(part, 'consent') ? 'overlay' : role;
    isAfterOffer ||=
      says(first, 'gone') || (!says(first, 'side_price') && findPrices(first.block.text).length > 0);
  });
}
