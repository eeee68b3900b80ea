import { median } from '../picture.ts';
import type { Ink } from './ink.ts';
import type { Glyph } from './ctc.ts';

export type MarkedGlyph = Glyph & { struck?: boolean };

/** In a strip's pixels, the usual gaps of letters that are set wide, as in a logo. */
const WIDE_SET = { from: 6, to: 24 };

export const gapBetween = (a: Glyph, b: Glyph, ink: Ink) => ink.widestGap(Math.round(a.x), Math.round(b.x));

/** The model drops some spaces and puts others into wide-set words, so its belief is weighed against the pixels. */
export function groupIntoWords(glyphs: MarkedGlyph[], ink: Ink): MarkedGlyph[][] {
  const gaps = glyphs.slice(1).map((glyph, index) => {
    const { left, right } = gapBetween(glyphs[index]!, glyph, ink);
    return right - left;
  });
  const usualGap = median(gaps);
  const letters = glyphs.filter((glyph) => /\p{L}/u.test(glyph.text));
  const isWideSet =
    letters.length >= 5 && glyphs.length <= 24 && usualGap >= WIDE_SET.from && usualGap <= WIDE_SET.to;

  const words = [glyphs.slice(0, 1)];
  gaps.forEach((gap, index) => {
    const [previous, glyph] = [glyphs[index]!, glyphs[index + 1]!];
    // A point or comma in an amount leaves a gap that is no space.
    const isInAmount = /\d[.,]\d/.test((glyphs[index - 1]?.text ?? '') + previous.text + glyph.text);
    const standsOut = !isInAmount && gap > 1.6 * usualGap + 2;
    const isSpaced =
      glyph.spaced > 0.4
        ? !isWideSet || glyph.spaced > 0.97 || gap > 1.35 * usualGap
        : standsOut && gap >= (glyph.spaced > 0.05 ? 7 : 11) && glyph.spaced > 0.002;
    if (differInKind(previous, glyph) ?? isSpaced) words.push([glyph]);
    else words.at(-1)!.push(glyph);
  });
  return words;
}

/** Undefined where only the spacing can tell. */
function differInKind(a: MarkedGlyph, b: MarkedGlyph): boolean | undefined {
  const stars = [a, b].filter((glyph) => /[★☆]/.test(glyph.text)).length;
  if (stars > 0) return stars === 1;
  return a.struck !== b.struck || /[·•|]/.test(a.text + b.text) || undefined;
}
