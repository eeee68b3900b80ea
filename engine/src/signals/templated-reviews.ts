import { distance } from 'fastest-levenshtein';
import type { Finding } from '../verdict/judgement.ts';
import type { Label } from '../model/labels.ts';
import { byBlock, type Passage } from '../features/passages.ts';
import { clip, wordsIn } from '../features/quotes.ts';
import type { Scene } from '../features/scene.ts';
import { STARS } from '../features/sections.ts';
import type { Block } from '../listing.ts';

interface Review {
  block: Block;
  words: string[];
  /** The share of its words that could be about anything. */
  generic: number;
  keepsPlaceholder: boolean;
}

const MOST_REVIEWS = 40;
const FEWEST_WORDS = 5;
const LONGEST_COMPARED = 40;
const ALIKE = 0.55;
const FEWEST_ALIKE = 3;
const PLACEHOLDER =
  /(?<!\$)\{+ ?[\p{L}_ .]{3,30}\}+|\[[\p{L}_ ]{4,30}\]|%\p{L}[\p{L}_]{2,30}%|<[\p{L}_ ]{4,30}>|\b\p{Lu}{3,}_\p{Lu}{3,}\b/u;

/** A whole sentence in a list of reviews is one of them, whatever it says. */
const isStory = ({ block, is }: Passage) =>
  block.group !== undefined &&
  !block.controls &&
  wordsIn(block.text).length >= 8 &&
  /[.!?…]$/.test(block.text) &&
  is.rating < 0.5;

function reviewsIn(passages: Passage[]): Review[] {
  const candidates = passages.filter(
    ({ role, block }) => (role === 'reviews' || role === 'main') && !block.isAlt,
  );
  return byBlock(candidates)
    .flatMap((parts) => {
      const { block, role } = parts[0]!;
      const length = parts.reduce((sum, { text }) => sum + text.length, 0);
      const shareOf = (label: Label) =>
        parts.reduce((sum, { text, is }) => sum + text.length * is[label], 0) / length;
      const words = wordsIn(block.text).slice(0, LONGEST_COMPARED);
      const generic = shareOf('generic_review');
      const praise = generic + shareOf('specific_review');
      const keepsPlaceholder =
        PLACEHOLDER.test(block.text) && !block.controls && (praise > 0.2 || STARS.test(block.text));
      const isReview =
        role === 'reviews' ? keepsPlaceholder || praise > 0.4 || isStory(parts[0]!) : generic > 0.7;
      return isReview && words.length >= FEWEST_WORDS ? [{ block, words, generic, keepsPlaceholder }] : [];
    })
    .slice(0, MOST_REVIEWS);
}

/** One minus the share of words that must change to turn one review into the other. */
function likeness(a: string[], b: string[]): number {
  const vocabulary = [...new Set([...a, ...b])];
  const spell = (words: string[]) => String.fromCharCode(...words.map((word) => vocabulary.indexOf(word)));
  return 1 - distance(spell(a), spell(b)) / Math.max(a.length, b.length);
}

export function templatedReviews({ passages }: Scene): Finding[] {
  const reviews = reviewsIn(passages);
  const kinOf = (review: Review) =>
    reviews.filter((other) => likeness(review.words, other.words) >= ALIKE).length;
  const areAllGeneric = reviews.length >= FEWEST_ALIKE && reviews.every(({ generic }) => generic > 0.6);
  const cited =
    reviews.find(({ keepsPlaceholder }) => keepsPlaceholder) ??
    reviews.find((review) => kinOf(review) >= Math.max(FEWEST_ALIKE, reviews.length / 2)) ??
    (areAllGeneric ? reviews[0] : undefined);
  if (!cited) return [];
  const { block } = cited;
  return [
    {
      category: 'templated_reviews',
      severity: 'medium',
      quote: clip(block.text),
      block,
      summaryKey: 'reviews_templated',
    },
  ];
}
