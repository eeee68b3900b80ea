import { distance } from 'fastest-levenshtein';
import type { ListingFeatures } from '../features/index.ts';
import { REACH, shareOf } from '../features/measures.ts';
import { byBlock, type Passage, says } from '../features/passages.ts';
import { clip, wordsIn } from '../features/quotes.ts';
import { STARS } from '../features/sections.ts';
import type { Block } from '../listing.ts';
import type { Finding } from './finding.ts';

interface Review {
  block: Block;
  words: string[];
  readsAsReview: boolean;
  isGeneric: boolean;
  /** It is surely a review, and says something about the goods. */
  isTelling: boolean;
  keepsPlaceholder: boolean;
}

const MAX_REVIEWS = 120;
const MAX_COMPARED_WORDS = 40;
const FEWEST_WORDS = 5;
const FEWEST_ALIKE = 3;
/** The share of words that two reviews cut from one skeleton have in common. */
const ALIKE = 0.55;
/** Where a review is to be expected, a text need only be this likely one. */
const PLAUSIBLE = 0.25;
const FEWEST_STORY_WORDS = 8;
const PLACEHOLDERS = [
  /(?<!\$)\{+ ?[\p{L}_ .]{3,30}\}+|%\p{L}[\p{L}_]{2,30}%|<[\p{L}_ ]{4,30}>|\b\p{Lu}{3,}_\p{Lu}{3,}\b/u,
  // Square brackets also hold a site's badges, so these must name what is to be filled in.
  /\[[\p{L}_ ]*(?:name|nom|naam|prod|item|arti[ck]|insert|brand|mar[ckq]|adje)[\p{L}_ ]*\]/iu,
];

/** What merely follows the reviews under their heading is not one of them. */
const isBesideReview = ({ index }: Passage, { passages }: ListingFeatures) =>
  passages
    .slice(Math.max(0, index - REACH.beside), index + REACH.beside + 1)
    .some((other) => says(other, 'generic_review', 'rating', 'review_note', 'reviews_heading'));

function reviewIn(allParts: Passage[], features: ListingFeatures): Review[] {
  const { block, role, place } = allParts[0]!;
  const isAmidReviews = role === 'reviews' || STARS.test(features.listing.blocks[place - 1]?.text ?? '');
  const parts = allParts.filter((part) => !says(part, 'review_note') && !says(part, 'rating'));
  const words = parts.flatMap(({ text }) => wordsIn(text)).slice(0, MAX_COMPARED_WORDS);
  const readsAsReview =
    shareOf(parts, 'generic_review', 'specific_review') > (isAmidReviews ? PLAUSIBLE : 0.5);
  const hasPlaceholder = !block.controls && PLACEHOLDERS.some((pattern) => pattern.test(block.text));
  const keepsPlaceholder =
    hasPlaceholder && (readsAsReview || (role === 'reviews' && STARS.test(block.text)));
  // A whole sentence in a list of reviews is one of them, whatever it says.
  const isStory = role === 'reviews' && block.group !== undefined && words.length >= FEWEST_STORY_WORDS;
  if (!(readsAsReview || keepsPlaceholder || isStory) || words.length < FEWEST_WORDS) return [];
  const isGeneric = shareOf(parts, 'generic_review') > 0.5;
  const isTelling =
    !isGeneric &&
    (isStory ||
      (isAmidReviews && isBesideReview(allParts[0]!, features) && shareOf(parts, 'specific_review') > 0.5));
  return [{ block, words, readsAsReview, isGeneric, isTelling, keepsPlaceholder }];
}

/** A carousel repeats a review together with the lines around it, where a copied review has another author. */
function reviewsIn(features: ListingFeatures): Review[] {
  const { passages, listing } = features;
  const shown = new Set<string>();
  const isFirstShowing = ({ place }: Passage) => {
    const sides = [place - 1, place].map((from) =>
      listing.blocks
        .slice(from, from + 2)
        .map(({ text }) => text)
        .join(),
    );
    const isRepeat = sides.every((side) => shown.has(side)) && sides[0] !== sides[1];
    sides.forEach((side) => shown.add(side));
    return !isRepeat;
  };
  return byBlock(
    passages.filter(({ role, block }) => (role === 'reviews' || role === 'main') && !block.isAlt),
  )
    .filter(([first]) => isFirstShowing(first!))
    .flatMap((parts) => reviewIn(parts, features))
    .slice(0, MAX_REVIEWS);
}

/** One minus the share of words that must change to turn one review into the other. */
function likeness(a: string[], b: string[]): number {
  const vocabulary = [...new Set([...a, ...b])];
  const spell = (words: string[]) => String.fromCharCode(...words.map((word) => vocabulary.indexOf(word)));
  return 1 - distance(spell(a), spell(b)) / Math.max(a.length, b.length);
}

export function templatedReviews(features: ListingFeatures): Finding[] {
  const reviews = reviewsIn(features);
  const sharesSkeleton = (review: Review) =>
    review.readsAsReview &&
    reviews.filter((other) => likeness(review.words, other.words) >= ALIKE).length >= FEWEST_ALIKE;
  const generic = reviews.filter(({ isGeneric }) => isGeneric);
  const areAllGeneric = generic.length >= FEWEST_ALIKE && !reviews.some(({ isTelling }) => isTelling);
  const cited =
    reviews.find(({ keepsPlaceholder }) => keepsPlaceholder) ??
    reviews.find(sharesSkeleton) ??
    (areAllGeneric ? generic[0] : undefined);
  return cited
    ? [{ kind: 'reviews_templated', severity: 'medium', quote: clip(cited.block.text), block: cited.block }]
    : [];
}
