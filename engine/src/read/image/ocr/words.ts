import { heightOf, type Rect, type Region, widthOf } from '../geometry.ts';
import type { Colour, Picture } from '../picture.ts';
import type { Glyph } from './ctc.ts';
import { Ink } from './ink.ts';
import type { Recognise } from './recogniser.ts';
import { splitBySize } from './sizes.ts';
import { gapBetween, groupIntoWords, type MarkedGlyph } from './spaces.ts';
import { settleLookAlikes } from './spelling.ts';
import { findStrikes, isolate } from './strike.ts';
import { cutStrip, regionOfPart, type Strip, STRIP_HEIGHT } from './strip.ts';

/** A word as it was read, in the picture's pixels. */
export interface SeenWord {
  text: string;
  confidence: number;
  /** Tight around the letters. */
  region: Region;
  /** The font size, estimated. */
  size: number;
  /** The width of its strokes. */
  stroke: number;
  colour: Colour;
  ground: Colour;
  struck: boolean;
}

/** How far a character may reach from the column at which it was read. */
const GLYPH_REACH = 0.42 * STRIP_HEIGHT;

/** In the picture's pixels, the height of a line whose letters stand clear of one another. */
const LEGIBLE_HEIGHT = 26;

const textOf = (glyphs: Glyph[]) => glyphs.map((glyph) => glyph.text).join('');

export async function readWords(picture: Picture, region: Region, recognise: Recognise): Promise<SeenWord[]> {
  const strip = cutStrip(picture, region);
  const glyphs = await recognise(strip);
  const ink = new Ink(strip);
  const parts = splitBySize(strip, ink, glyphs);
  if (!parts) return wordsIn(strip, ink, glyphs, recognise);

  const words: SeenWord[] = [];
  for (const part of parts.map((part) => cutStrip(picture, part))) {
    words.push(...(await wordsIn(part, new Ink(part), await recognise(part), recognise)));
  }
  return words;
}

async function wordsIn(strip: Strip, ink: Ink, glyphs: MarkedGlyph[], recognise: Recognise) {
  if (glyphs.length === 0) return [];
  for (const line of findStrikes(ink)) glyphs = await withStrike(glyphs, line, ink, strip, recognise);

  const groups = groupIntoWords(glyphs, ink);
  const cuts = groups.slice(1).map((group, index) => gapBetween(groups[index]!.at(-1)!, group[0]!, ink));
  return groups.flatMap((group, index) => {
    const left = Math.max(cuts[index - 1]?.right ?? 0, Math.round(group[0]!.x - GLYPH_REACH));
    const right = Math.min(cuts[index]?.left ?? strip.width, Math.round(group.at(-1)!.x + GLYPH_REACH));
    const box = ink.bounds(left, Math.max(right, left + 1));
    return splitRaisedCents(group, box, ink).map((part) => describe(part.glyphs, part.box, ink, strip));
  });
}

/** A line through a price garbles it, so it is read again alone and the surest reading wins. */
async function withStrike(glyphs: MarkedGlyph[], line: Rect, ink: Ink, strip: Strip, recognise: Recognise) {
  // Characters are read a little to the right of where they stand.
  const before = glyphs.filter((glyph) => glyph.x < line.left + 2);
  const after = glyphs.filter((glyph) => glyph.x > line.right + 9);
  const first = glyphs.slice(before.length, glyphs.length - after.length);
  if (!isPlausiblyStruck(before, first, after, strip)) return glyphs;

  const margin = 12;
  const readings = [first];
  for (const erase of [false, true]) {
    const reading = await recognise(isolate(ink, line, margin, erase));
    readings.push(reading.map((glyph) => ({ ...glyph, x: glyph.x + line.left - margin })));
  }
  // Summing favours the reading that lost no sign or separator.
  const merit = (reading: Glyph[]) => reading.reduce((sum, glyph) => sum + glyph.confidence - 0.55, 0);
  const best = readings.reduce((a, b) => (merit(b) > merit(a) ? b : a));
  return [...before, ...best.map((glyph) => ({ ...glyph, struck: true })), ...after];
}

/** Small letters can run together into what looks like a line, but it seldom starts and ends with a word. */
function isPlausiblyStruck(before: Glyph[], struck: Glyph[], after: Glyph[], { region }: Strip): boolean {
  const cutsNumber = (a?: Glyph, b?: Glyph) =>
    a && b && b.spaced < 0.002 && /^\d\d$/.test(a.text + b.text) && b.x - a.x < 26;
  if (struck.length >= 3 && /[\d\p{Sc}][.,]?\d/u.test(textOf(struck))) {
    // The bars of fours line up by themselves.
    const hasOtherDigits = /[^\D4]/.test(textOf(struck));
    return hasOtherDigits && !cutsNumber(before.at(-1), struck[0]) && !cutsNumber(struck.at(-1), after[0]);
  }
  const isWholeWords = [before.length > 0 && struck[0], after[0]].every(
    (glyph) => !glyph || glyph.spaced > 0.4,
  );
  return isWholeWords && region.height >= LEGIBLE_HEIGHT && /\p{L}{4}/u.test(textOf(struck));
}

/** "$42⁹⁹" is read as "$4299". The cents become a word of their own, which layout joins with a point. */
function splitRaisedCents(
  glyphs: MarkedGlyph[],
  box: Rect,
  ink: Ink,
): { glyphs: MarkedGlyph[]; box: Rect }[] {
  const whole = [{ glyphs, box }];
  const cents = /(?<=\d)\p{Sc}?\d\d\p{Sc}?$/u.exec(textOf(glyphs))?.[0];
  if (!cents) return whole;

  const [units, raised] = [glyphs.slice(0, -cents.length), glyphs.slice(-cents.length)];
  const gap = gapBetween(units.at(-1)!, raised[0]!, ink);
  const lastUnit = ink.bounds(Math.round(units.at(-1)!.x) - 16, gap.left);
  const small = ink.bounds(gap.right, Math.min(box.right, Math.round(raised.at(-1)!.x) + 8));
  const isRaised =
    lastUnit.bottom - small.bottom > 0.28 * heightOf(lastUnit) && heightOf(small) > 0.3 * heightOf(lastUnit);
  if (!isRaised) return whole;
  return [
    { glyphs: units, box: { ...ink.bounds(box.left, gap.left), bottom: lastUnit.bottom } },
    { glyphs: raised, box: small },
  ];
}

function describe(glyphs: MarkedGlyph[], box: Rect, ink: Ink, strip: Strip): SeenWord {
  const text = settleLookAlikes(textOf(glyphs));
  const region = regionOfPart(strip, box);
  const { colour, stroke } = ink.pen(box);
  return {
    text,
    confidence: Math.min(...glyphs.map((glyph) => glyph.confidence)),
    region,
    size: region.height / heightInEms(text),
    stroke: (stroke * region.width) / widthOf(box),
    colour,
    ground: ink.groundAt(box.left),
    struck: glyphs[0]!.struck ?? false,
  };
}

function heightInEms(text: string): number {
  const bare = text.normalize('NFD').replace(/\p{M}/gu, '');
  const ascent = /[^acegijmnopqrstuvwxyz.,:;-]/.test(bare) ? 0.74 : bare.includes('t') ? 0.67 : 0.54;
  const descent = /[gjpqy()@]/.test(bare) ? 0.21 : /[,;$/]/.test(bare) ? 0.12 : 0;
  return ascent + descent;
}
