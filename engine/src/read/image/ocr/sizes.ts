import { heightOf, type Rect, type Region, widthOf } from '../geometry.ts';
import type { Ink } from './ink.ts';
import type { Glyph } from './ctc.ts';
import { regionOfPart, type Strip } from './strip.ts';

/** In a strip's pixels: about three small characters. */
const MIN_SMALL_WIDTH = 28;
const MIN_GAP = 3;

/**
 * The detector often takes a large price and the small print beside it for one line, in which the small
 * print is too small to read. Gives the two as regions of their own, left first, if the strip is such a line.
 */
export function splitBySize(strip: Strip, ink: Ink, glyphs: Glyph[]): Region[] | undefined {
  if (!isAmount(glyphs, Infinity)) return undefined;
  const all = ink.bounds(0, strip.width);
  const level = ink.level(0, strip.width);
  const hasInk = (x: number, bottom: number) => ink.peak(x, x + 1, all.top, bottom) > level;
  const shoulder = Math.round(all.top + 0.3 * heightOf(all));
  let [left, right] = [all.left, all.right];
  while (left < right && !hasInk(left, shoulder)) left++;
  while (right > left && !hasInk(right - 1, shoulder)) right--;

  const after = ink.widestGap(right - 2, Math.min(strip.width, right + 20));
  const before = ink.widestGap(Math.max(0, left - 20), left + 2);
  for (const gap of [after, before]) {
    if (gap.right - gap.left < MIN_GAP || gap.left < 1 || gap.right >= strip.width) continue;
    const parts = [ink.bounds(0, gap.left), ink.bounds(gap.right, strip.width)] as const;
    const [large, small] = gap === after ? parts : [parts[1], parts[0]];
    const isPrice = isAmount(
      glyphs.filter(({ x }) => x >= large.left && x <= large.right + 4),
      3,
    );
    if (
      isPrice &&
      widthOf(small) >= MIN_SMALL_WIDTH &&
      heightOf(small) < 0.6 * heightOf(large) &&
      heightOf(small) > 5
    ) {
      return parts.map((part) => regionOfPart(strip, withMargin(part, gap)));
    }
  }
  return undefined;
}

const isAmount = (glyphs: Glyph[], maxLetters: number) =>
  glyphs.some(({ text }) => /\d/.test(text)) &&
  glyphs.filter(({ text }) => /\p{L}/u.test(text)).length <= maxLetters;

function withMargin(part: Rect, gap: { left: number; right: number }): Rect {
  const margin = 0.25 * heightOf(part);
  const isFirst = part.right <= gap.left;
  return {
    left: Math.max(part.left - margin, isFirst ? -Infinity : gap.left + 1),
    right: Math.min(part.right + margin, isFirst ? gap.right - 1 : Infinity),
    top: part.top - margin,
    bottom: part.bottom + margin,
  };
}
