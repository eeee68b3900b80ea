import { heightOf, type Rect, type Region, widthOf } from '../geometry.ts';
import type { Colour } from '../picture.ts';
import { Ink } from './ink.ts';
import type { Glyph, Recognise } from './recogniser.ts';
import { findStrikes, isolate } from './strike.ts';
import { regionOfPart, type Strip, STRIP_HEIGHT } from './strip.ts';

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

type MarkedGlyph = Glyph & { struck?: boolean };

/** How far a character may reach from the column at which it was read. */
const GLYPH_REACH = 0.42 * STRIP_HEIGHT;
const SEPARATOR = /[·•|]/;

export async function readWords(strip: Strip, recognise: Recognise): Promise<SeenWord[]> {
  let glyphs: MarkedGlyph[] = await recognise(strip);
  if (glyphs.length === 0) return [];
  const ink = new Ink(strip);
  for (const line of findStrikes(ink)) glyphs = await withStrike(glyphs, line, ink, recognise);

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
async function withStrike(glyphs: MarkedGlyph[], line: Rect, ink: Ink, recognise: Recognise) {
  const before = glyphs.filter((glyph) => glyph.x < line.left);
  const after = glyphs.filter((glyph) => glyph.x > line.right);
  const first = glyphs.slice(before.length, glyphs.length - after.length);
  if (first.filter((glyph) => /[\p{L}\d]/u.test(glyph.text)).length < 2) return glyphs;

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

const gapBetween = (a: Glyph, b: Glyph, ink: Ink) => ink.widestGap(Math.round(a.x), Math.round(b.x));

function groupIntoWords(glyphs: MarkedGlyph[], ink: Ink): MarkedGlyph[][] {
  const words: MarkedGlyph[][] = [];
  glyphs.forEach((glyph, index) => {
    const previous = glyphs[index - 1];
    if (!previous || startsWord(previous, glyph, ink)) words.push([glyph]);
    else words.at(-1)!.push(glyph);
  });
  return words;
}

/** The model drops some spaces, so a faint belief in one is enough where the pixels show a gap. */
function startsWord(previous: MarkedGlyph, glyph: MarkedGlyph, ink: Ink): boolean {
  if (glyph.spaced > 0.4 || previous.struck !== glyph.struck) return true;
  if (SEPARATOR.test(previous.text + glyph.text) || /[★☆]/.test(previous.text) !== /[★☆]/.test(glyph.text)) {
    return true;
  }
  if (glyph.spaced < 0.002) return false;
  const { left, right } = gapBetween(previous, glyph, ink);
  return right - left >= (glyph.spaced > 0.05 ? 7 : 11);
}

/** "$42⁹⁹" is read as "$4299". The cents become a word of their own, which layout joins with a point. */
function splitRaisedCents(
  glyphs: MarkedGlyph[],
  box: Rect,
  ink: Ink,
): { glyphs: MarkedGlyph[]; box: Rect }[] {
  const whole = [{ glyphs, box }];
  const text = glyphs.map((glyph) => glyph.text).join('');
  const cents = /(?<=\d)\p{Sc}?\d\d\p{Sc}?$/u.exec(text)?.[0];
  if (!cents) return whole;

  const level = ink.level(box.left, box.right);
  const foot = Math.round(box.bottom - 0.25 * heightOf(box));
  let cut = box.right;
  while (cut > box.left && ink.peak(cut - 1, cut, foot, box.bottom) <= level) cut--;
  const [units, raised] = [glyphs.slice(0, -cents.length), glyphs.slice(-cents.length)];
  if (box.right - cut < 0.6 * heightOf(box) || cut < units.at(-1)!.x - 8) return whole;
  cut = Math.max(cut, gapBetween(units.at(-1)!, raised[0]!, ink).left);
  if (cut >= box.right) return whole;
  return [
    { glyphs: units, box: ink.bounds(box.left, cut) },
    { glyphs: raised, box: ink.bounds(cut, box.right) },
  ];
}

function describe(glyphs: MarkedGlyph[], box: Rect, ink: Ink, strip: Strip): SeenWord {
  const text = glyphs.map((glyph) => glyph.text).join('');
  const region = regionOfPart(strip, box);
  const { colour, stroke } = ink.pen(box);
  return {
    // Many typefaces draw I and l alike, and a word seldom ends in a small letter and one capital.
    text: text.replace(/(?<=\p{L})l(?=\p{Lu}\P{L}*$)/u, 'I'),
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
