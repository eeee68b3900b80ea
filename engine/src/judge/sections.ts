import { findPrices } from '../facts/prices.ts';
import type { Block } from '../listing.ts';
import { chanceOf, type Passage } from './passages.ts';
import { wordsIn } from './quotes.ts';

interface Section {
  role: 'related' | 'reviews';
  heading: Block;
}

const LONGEST_HEADING = 10;
const LONGEST_TILE_TEXT = 18;

function opens(passage: Passage, offerSeen: boolean): Section | undefined {
  const { block, is, studied } = passage;
  if (!studied || block.isAlt || wordsIn(passage.text).length > LONGEST_HEADING) return undefined;
  // "Sponsored" above the first price labels the offer itself.
  if (offerSeen && is.related_heading > 0.7 && passage.start === 0)
    return { role: 'related', heading: block };
  const isHeading = is.reviews_heading > 0.7 || (is.rating > 0.7 && block.heading && offerSeen);
  return isHeading ? { role: 'reviews', heading: block } : undefined;
}

function closes({ role, heading }: Section, passage: Passage): boolean {
  const { block } = passage;
  if (block === heading || block.group !== undefined) return false;
  if (!block.box && block.heading && block.heading <= (heading.heading ?? 3)) return true;
  if (chanceOf(passage, 'copyright', 'policy_link', 'company', 'informal_contact') > 0.8) return true;
  return role === 'related' && wordsIn(block.text).length > LONGEST_TILE_TEXT;
}

function belongs({ role, heading }: Section, passage: Passage): boolean {
  const { box, group } = passage.block;
  if (box && heading.box && box.y + box.h < heading.box.y) return false;
  if (group !== undefined) return true;
  // What the shop says for itself often follows a section with no heading to part them.
  if (chanceOf(passage, 'pay_demand', 'pay_push', 'pay_protected', 'sold_by', 'dm_orders') > 0.8)
    return false;
  return role === 'related' || chanceOf(passage, 'generic_review', 'specific_review') > 0.3;
}

/** Gives their role to the reviews, other items, notices and instructions that only their words tell apart. */
export function placePassages(passages: Passage[]): void {
  let section: Section | undefined;
  let offerSeen = false;
  for (const passage of passages.filter(({ role }) => role === 'main')) {
    if (section && closes(section, passage)) section = undefined;
    section = opens(passage, offerSeen) ?? section;
    if (section && belongs(section, passage)) passage.role = section.role;
    else if (passage.is.consent > 0.8) passage.role = 'overlay';
    offerSeen ||= passage.is.side_price < 0.5 && findPrices(passage.text).length > 0;
  }
}
