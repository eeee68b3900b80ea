import { findPrices } from '../lexicon/prices.ts';
import type { Block } from '../listing.ts';
import { byBlock, chanceOf, type Passage } from './passages.ts';
import { wordsIn } from './quotes.ts';

interface Section {
  role: 'related' | 'reviews';
  heading: Block;
}

const LONGEST_HEADING = 10;
const LONGEST_TILE_TEXT = 18;

export const STARS = /[★☆⭐*]{3}/u;

const praiseOf = (passage: Passage) => chanceOf(passage, 'generic_review', 'specific_review');

/** A line that labels itself as an advert and goes on with its pitch. */
const isAdvert = ({ is, text, studied }: Passage) =>
  studied && is.related_heading > 0.95 && /\d/.test(text) && wordsIn(text).length >= 5;

function opens(passage: Passage, offerSeen: boolean): Section | undefined {
  const { block, is, studied } = passage;
  if (!studied || block.isAlt || isAdvert(passage) || wordsIn(passage.text).length > LONGEST_HEADING)
    return undefined;
  // "Sponsored" above the first price labels the offer itself.
  if (offerSeen && is.related_heading > 0.7 && passage.start === 0)
    return { role: 'related', heading: block };
  const isHeading =
    is.reviews_heading > 0.5 || (is.rating > 0.7 && (block.heading || block.box) && offerSeen);
  return isHeading ? { role: 'reviews', heading: block } : undefined;
}

function closes({ role, heading }: Section, parts: Passage[]): boolean {
  const { block } = parts[0]!;
  if (block === heading || block.group !== undefined) return false;
  if (!block.box && block.heading && block.heading <= (heading.heading ?? 3)) return true;
  if (
    parts.some(
      (part) =>
        chanceOf(
          part,
          'copyright',
          'policy_link',
          'company',
          'informal_contact',
          'placeholder',
          'empty_label',
        ) > 0.8,
    )
  )
    return true;
  return role === 'related' && wordsIn(block.text).length > LONGEST_TILE_TEXT;
}

function belongs({ role, heading }: Section, parts: Passage[]): boolean {
  const { box, group } = parts[0]!.block;
  if (box && heading.box && box.y + box.h < heading.box.y) return false;
  if (group !== undefined) return true;
  // What the shop says for itself often follows a section with no heading to part them.
  if (
    parts.some(
      (part) =>
        chanceOf(part, 'pay_demand', 'pay_push', 'pay_protected', 'sold_by', 'dm_orders') > 0.8 ||
        (part.is.buy > 0.8 && parts.length === 1),
    )
  )
    return false;
  return (
    role === 'related' ||
    (heading.heading !== undefined && !box) ||
    parts.some((part) => praiseOf(part) > 0.3)
  );
}

/** Gives their role to the reviews, other items and notices that only their words tell apart. */
export function placePassages(passages: Passage[]): void {
  const blocks = byBlock(passages.filter(({ role }) => role === 'main'));
  const isStarred = (parts?: Passage[]) => STARS.test(parts?.[0]?.block.text ?? '');
  const starLines = blocks.filter(isStarred).length;
  let section: Section | undefined;
  let offerSeen = false;
  blocks.forEach((parts, index) => {
    const first = parts[0]!;
    if (section && closes(section, parts)) section = undefined;
    section = opens(first, offerSeen) ?? section;
    const isUnderStars =
      starLines > 1 &&
      (isStarred(parts) || isStarred(blocks[index - 1])) &&
      parts.some((part) => praiseOf(part) > 0.3);
    const role = isAdvert(first)
      ? 'related'
      : section && belongs(section, parts)
        ? section.role
        : isUnderStars
          ? 'reviews'
          : 'main';
    for (const part of parts) part.role = role === 'main' && part.is.consent > 0.8 ? 'overlay' : role;
    offerSeen ||= first.is.side_price < 0.5 && findPrices(first.block.text).length > 0;
  });
}
