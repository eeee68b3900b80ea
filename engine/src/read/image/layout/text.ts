import type { Role } from '../../../listing.ts';
import { around, type Rect } from '../geometry.ts';
import type { SeenWord } from '../ocr/words.ts';
import { type Colour, median, medianColour } from '../picture.ts';

/** A word whose rectangle is on the levelled screen; `bounds` is where it lies in the picture. */
export interface Token extends Omit<SeenWord, 'region'>, Rect {
  bounds: Rect;
}

/** Words that belong together, in reading order, with the style that most of their letters have. */
export interface Run extends Rect {
  tokens: Token[];
  text: string;
  size: number;
  stroke: number;
  colour: Colour;
  ground: Colour;
}

/** A block in the making. */
export interface Passage extends Run {
  lines: Run[];
  role: Role;
  group?: number;
  isInPhoto?: boolean;
  isAlt?: boolean;
}

export function runOf(tokens: Token[]): Run {
  // Dots and dashes say nothing about size, so each word counts once for every letter or digit.
  const weighed = tokens.flatMap((token) => token.text.match(/[\p{L}\d]/gu)?.map(() => token) ?? []);
  const typical = weighed.length > 0 ? weighed : tokens;
  return {
    ...around(tokens),
    tokens,
    text: tokens.map((token) => token.text).join(' '),
    size: median(typical.map((token) => token.size)),
    stroke: median(typical.map((token) => token.stroke)),
    colour: medianColour(typical.map((token) => token.colour)),
    ground: medianColour(typical.map((token) => token.ground)),
  };
}

export const passageOf = (lines: Run[]): Passage => ({
  ...runOf(lines.flatMap((line) => line.tokens)),
  lines,
  role: 'main',
});

/** One word in place of several, styled as the first. */
export const fuse = (tokens: Token[], text: string): Token => ({
  ...tokens[0]!,
  ...around(tokens),
  text,
  bounds: around(tokens.map((token) => token.bounds)),
  confidence: Math.min(...tokens.map((token) => token.confidence)),
});

/** Words of three letters or more, which tell prose and labels from prices and counters. */
export const wordCount = (text: string): number => text.match(/\p{L}{3,}/gu)?.length ?? 0;

export const hasPrice = (text: string): boolean => /\p{Sc} ?\d|\d ?\p{Sc}|\d[.,]\d\d(?!\d)/u.test(text);

/** How many times larger the larger is. */
export const ratio = (a: number, b: number): number => Math.max(a, b) / Math.min(a, b);
