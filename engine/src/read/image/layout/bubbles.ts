import { around, contains, overlapY, widthOf } from '../geometry.ts';
import { colourDistance } from '../picture.ts';
import { joinIntoLines } from './lines.ts';
import { inRowOrder } from './order.ts';
import type { Screen } from './screen.ts';
import { findSurfaces, type Surface } from './surfaces.ts';
import { hasPrice, type Passage, passageOf, type Run, runOf, type Token, wordCount } from './text.ts';

export interface Bubble extends Surface {
  /** The shopper took the screenshot, so the buyer is on the right. */
  side: 'seller' | 'buyer';
  /** Without the time and the ticks. */
  lines: Run[];
  isStamped: boolean;
}

/** In fractions of the screen's width: room for an avatar, and the least by which a bubble leans to its side. */
const MAX_MARGIN = 0.18;
const MIN_LEAN = 0.035;
/** A time, and what the recogniser makes of "pm" and of ticks. */
const STAMP = /^(?:\p{L}+ )?\d{1,2} ?[:.h]? ?\d\d ?(?:[ap]\.? ?m\.?|uhr)?(?: ?\S{1,2}){0,2}$/iu;
const MAX_STAMP_WORDS = 5;

/** Whatever is shaped and placed like a message, top first. */
export function findBubbles(runs: Run[], screen: Screen): Bubble[] {
  const leaning = findSurfaces(runs, screen).flatMap((surface) => {
    const [before, after] = [surface.left / screen.width, 1 - surface.right / screen.width];
    if (Math.min(before, after) > MAX_MARGIN || Math.abs(before - after) < MIN_LEAN) return [];
    return [{ ...surface, side: before < after ? ('seller' as const) : ('buyer' as const) }];
  });
  const bubbles = leaning
    .filter((inner) => !leaning.some((outer) => widthOf(outer) > widthOf(inner) && contains(outer, inner)))
    .map((bubble) => ({ ...bubble, runs: runs.filter((run) => contains(bubble, run)) }))
    // Buttons, chips and tiles come in rows; messages never do.
    .filter((bubble) => !runs.some((run) => !bubble.runs.includes(run) && isBeside(run, bubble)))
    .filter(isSnug);
  if (bubbles.length === 0) return [];

  const body = runOf(bubbles.flatMap((bubble) => bubble.runs.flatMap((run) => run.tokens)).filter(isWord));
  return bubbles
    .map((bubble) => {
      const lines = inRowOrder(joinIntoLines(withoutQuote(bubble), screen));
      const stamp = stampOf(lines, body.size);
      const kept = lines.map((line) => line.tokens.filter((token) => !stamp.includes(token)));
      return {
        ...bubble,
        lines: kept.filter((tokens) => tokens.length > 0).map(runOf),
        isStamped: stamp.length > 0,
      };
    })
    .sort((a, b) => a.top - b.top);
}

const isWord = ({ text }: Token) => !/^(?:\d{1,2}[:.]\d\d|[ap]m)+$/i.test(text);

const isBeside = (run: Run, bubble: Surface) =>
  overlapY(run, bubble) > 0.5 * run.size && (wordCount(run.text) > 0 || hasPrice(run.text));

/** A bubble takes its size from its text, where a button centres a short label. */
function isSnug(bubble: Surface): boolean {
  const size = Math.max(...bubble.runs.map((run) => run.size));
  const text = around(bubble.runs);
  return Math.min(text.left - bubble.left, bubble.right - text.right) < 1.7 * size;
}

/** A reply repeats the other's message on a ground of its own, under their name in colour. */
function withoutQuote({ runs, top }: Surface): Run[] {
  const [name, quoted] = runs.toSorted((a, b) => a.top - b.top);
  if (!name || !quoted || name.top - top > 2 * name.size || name.tokens.length > 4) return runs;
  const own = runs.filter((run) => colourDistance(run.ground, name.ground) > 5 && run.top > quoted.top);
  const isQuote =
    colourDistance(name.colour, quoted.colour) > 50 && own.some((run) => wordCount(run.text) > 0);
  return isQuote ? runs.filter((run) => run.bottom > around(own).top) : runs;
}

/** The last words, if they are a time that is smaller or paler than the message. "Come at 17:45" keeps its own. */
function stampOf(lines: Run[], bodySize: number): Token[] {
  const tokens = lines.flatMap((line) => line.tokens);
  for (let start = Math.max(0, tokens.length - MAX_STAMP_WORDS); start < tokens.length; start++) {
    const [message, end] = [tokens.slice(0, start), tokens.slice(start)];
    const { text } = runOf(end);
    const isSmaller = end[0]!.size < 0.87 * bodySize;
    const isPaler = message.length > 0 && colourDistance(end[0]!.colour, runOf(message).colour) > 45;
    const isApart =
      wordCount(end[0]!.text) > 0 || !/\d/.test(end[0]!.text) ? isSmaller && isPaler : isSmaller || isPaler;
    if (STAMP.test(text) && isApart && (/\d[:.]\d/.test(text) || (isSmaller && isPaler))) return end;
  }
  return [];
}

/** One passage for each paragraph of the message. */
export function messagesOf({ lines, side }: Bubble): Passage[] {
  const paragraphs: Run[][] = [];
  lines.forEach((line, index) => {
    if (index === 0 || line.top - lines[index - 1]!.bottom > 1.2 * line.size) paragraphs.push([line]);
    else paragraphs.at(-1)!.push(line);
  });
  return paragraphs.map((paragraph) => ({ ...passageOf(paragraph), role: side }));
}
