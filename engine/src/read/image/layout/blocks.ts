import type { EvidenceBox } from '#contract';
import type { Block, Span, Word } from '../../../listing.ts';
import { around, type Rect } from '../geometry.ts';
import { clamp } from '../picture.ts';
import { findHeadings } from './headings.ts';
import type { Screen } from './screen.ts';
import type { Passage, Token } from './text.ts';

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
      ...(passage.isAlt && { isAlt: true }),
      ...(struck.length > 0 && { struck }),
      ...(passage.group !== undefined && { group: passage.group }),
      box: boxOf(passage.tokens, screen),
      words,
    };
  });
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
