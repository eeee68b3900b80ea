import { overlapY } from '../geometry.ts';
import { colourDistance, medianColour } from '../picture.ts';
import type { Screen } from './screen.ts';
import { hasPrice, type Passage, wordCount } from './text.ts';

/** How many times the size of the body text a heading is at least. */
const HEADING_MIN = 1.2;
const MAX_HEADING_LINES = 4;
/** In fractions of a phone's width: how far a title stands above its price, or below it. */
const TITLE_REACH = { above: 0.42, below: 0.2 };

/** Level 1 is the title beside a phone's main price, or else the largest wording. A price or timer is no heading. */
export function findHeadings(passages: Passage[], screen: Screen): Map<Passage, number> {
  const content = passages.filter(({ role, isInPhoto }) => role === 'main' && !isInPhoto);
  const worded = content.filter(
    ({ text, tokens }) => !/^\d+ \S+ \d+ /.test(text) && wordCount(text) >= Math.min(2, tokens.length / 2),
  );
  const sizes = worded.map((passage) => passage.size).sort((a, b) => a - b);
  const body = sizes[(sizes.length - 1) >> 1] ?? 0;
  // Large letters on another ground belong to a button, a banner or the goods in the photo.
  const grounds = [screen.pageColour(), medianColour(worded.map((passage) => passage.ground))];
  const isOnPage = (passage: Passage) =>
    grounds.some((ground) => colourDistance(passage.ground, ground) < 16) ||
    (screen.isPhone && !screen.isBoxed(passage));
  const candidates = worded.filter(
    (passage) => passage.lines.length <= MAX_HEADING_LINES && isOnPage(passage),
  );

  const large = candidates.filter((passage) => passage.size > HEADING_MIN * body);
  const largest = Math.max(...large.map((passage) => passage.size));
  const title = screen.isPhone ? findTitle(candidates, content, body, screen) : undefined;
  const levelOf = ({ size }: Passage) =>
    size > 0.93 * largest && !title ? 1 : size > 0.75 * largest ? 2 : 3;
  const levels = new Map(large.map((passage) => [passage, levelOf(passage)]));
  return title ? levels.set(title, 1) : levels;
}

/** Apps set a title hardly larger than the rest, so its weight, its length and its place count too. */
function findTitle(candidates: Passage[], content: Passage[], body: number, screen: Screen) {
  const sizeOfAmount = ({ tokens }: Passage) =>
    Math.max(...tokens.filter(({ text }) => /\d/.test(text)).map((token) => token.size));
  const prices = content.filter(
    ({ text, group }) => hasPrice(text) && wordCount(text) <= 6 && group === undefined,
  );
  const largest = Math.max(...prices.map(sizeOfAmount));
  const price = prices.find((passage) => sizeOfAmount(passage) > 0.9 * largest);
  if (!price || largest < 0.95 * body) return;

  const prominence = (passage: Passage) =>
    passage.size *
    (passage.stroke / passage.size) ** 0.4 *
    Math.min(passage.tokens.length, 5) ** 0.2 *
    (passage.top < price.top ? 1 : 0.87) *
    (colourDistance(passage.colour, passage.ground) > 170 ? 1 : 0.8);
  return candidates
    .filter(
      (passage) =>
        passage.size > 0.93 * body &&
        passage.group === undefined &&
        !/\p{Sc}|[★☆]|[.!?:]$/u.test(passage.text) &&
        -overlapY(passage, price) < TITLE_REACH[passage.top < price.top ? 'above' : 'below'] * screen.width,
    )
    .sort((a, b) => prominence(b) - prominence(a))[0];
}
