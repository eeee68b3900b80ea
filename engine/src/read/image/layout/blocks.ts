import type { EvidenceBox } from '#contract';
import type { Block, Span, Word } from '../../../listing.ts';
import { around, type Rect } from '../geometry.ts';
import { clamp, colourDistance, medianColour } from '../picture.ts';
import type { Screen } from './screen.ts';
import { type Passage, type Token, wordCount } from './text.ts';

/** How many times the size of the body text a heading is at least. */
const HEADING_MIN = 1.2;

export function toBlocks(passages: Passage[], screen: Screen): Block[] {
  const headings = findHeadings(passages, screen);
  return passages.map((passage) => {
    const words: Word[] = [];
    const struck: Span[] = [];
    let start = 0;
    passage.tokens.forEach((token, index) => {
      const end = start + token.text.length;
      words.push({ start, end, box: boxOf([token], screen), confidence: round(token.confidence) });
      if (token.struck)
        struck.push({ start: passage.tokens[index - 1]?.struck ? struck.pop()!.start : start, end });
      start = end + 1;
    });
    return {
      text: passage.text,
      role: passage.role,
      ...(headings.has(passage) && { heading: headings.get(passage) }),
      ...(struck.length > 0 && { struck }),
      ...(passage.group !== undefined && { group: passage.group }),
      box: boxOf(passage.tokens, screen),
      words,
    };
  });
}

/** Level 1 is the largest wording; a large price or timer is no heading. */
function findHeadings(passages: Passage[], screen: Screen): Map<Passage, number> {
  const worded = passages.filter(
    ({ role, text, tokens }) =>
      role === 'main' && !/^\d+ \S+ \d+ /.test(text) && wordCount(text) >= Math.min(2, tokens.length / 2),
  );
  const sizes = worded.map((passage) => passage.size).sort((a, b) => a - b);
  const body = sizes[(sizes.length - 1) >> 1] ?? 0;
  // Large letters on another ground belong to a button, a banner or the goods in the photo.
  const grounds = [screen.pageColour(), medianColour(worded.map((passage) => passage.ground))];
  const isOnPage = (passage: Passage) =>
    grounds.some((ground) => colourDistance(passage.ground, ground) < 16) ||
    (screen.isPhone && !screen.isBoxed(passage));
  const large = worded.filter(
    (passage) => passage.size > HEADING_MIN * body && passage.lines.length <= 4 && isOnPage(passage),
  );
  const largest = Math.max(...large.map((passage) => passage.size));
  const levelOf = ({ size }: Passage) => (size > 0.93 * largest ? 1 : size > 0.75 * largest ? 2 : 3);
  return new Map(large.map((passage) => [passage, levelOf(passage)]));
}

function boxOf(tokens: Token[], { picture: { width, height } }: Screen): EvidenceBox {
  const { left, top, right, bottom } = around(tokens.map(withMargin));
  const [x, y] = [round(clamp(left / width, 0, 1)), round(clamp(top / height, 0, 1))];
  return { x, y, w: round(clamp(right / width, x, 1) - x), h: round(clamp(bottom / height, y, 1) - y) };
}

/** A highlight that touched the letters would hide their edges. */
function withMargin({ bounds, size }: Token): Rect {
  const margin = 0.15 * size;
  return {
    left: bounds.left - margin,
    top: bounds.top - margin,
    right: bounds.right + margin,
    bottom: bounds.bottom + margin,
  };
}

const round = (value: number) => Math.round(value * 1e5) / 1e5;
