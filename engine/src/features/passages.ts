import type { Block, Role, Span } from '../listing.ts';
import type { Label, Scores } from '../model/labels.ts';
import { clip } from './quotes.ts';

/** A sentence or short line: the unit that the classifier weighs and that a flag quotes. */
export interface Passage extends Span {
  text: string;
  block: Block;
  /** The block's place in the listing. */
  place: number;
  /** The block's role, refined by the words. */
  role: Role;
  is: Scores;
  /** What its words alone suggest, which is a second opinion where it was also studied. */
  skimmed: Scores;
  /** False where the classifier only skimmed it, which is too little to raise a flag on. */
  studied: boolean;
}

const LONGEST_PASSAGE = 280;

/** A full stop before a figure, or after a short word, is often an abbreviation's: "Rs. 499", "incl. tax". */
const BREAK =
  /(?<=[\p{L}\p{N})"”]{5}\.(?!\s\d)|(?:\p{L}{3}|\s\p{Ll}{2}|[\d€%)])\.(?=\s\p{Lu})|[!?…])\s+|\s[·•|]\s/gu;

export function splitBlock({ text }: Block): Span[] {
  const spans: Span[] = [];
  let start = 0;
  const closeAt = (end: number) => {
    while (start < end) {
      const length = clip(text.slice(start, end), LONGEST_PASSAGE).length;
      spans.push({ start, end: start + length });
      start += length + (text[start + length] === ' ' ? 1 : 0);
    }
  };
  for (const { index, 0: gap } of text.matchAll(BREAK)) {
    closeAt(index);
    start = index + gap.length;
  }
  closeAt(text.length);
  return spans.filter((span) => /[\p{L}\p{N}]/u.test(text.slice(span.start, span.end)));
}

/** The passages of each block, in order. */
export function byBlock(passages: Passage[]): Passage[][] {
  const groups: Passage[][] = [];
  for (const passage of passages) {
    if (groups.at(-1)?.[0]?.block === passage.block) groups.at(-1)!.push(passage);
    else groups.push([passage]);
  }
  return groups;
}

export const chanceOf = ({ is }: { is: Scores }, ...labels: Label[]): number =>
  labels.reduce((sum, label) => sum + is[label], 0);

/** The item that scores highest, if any reaches the floor. */
export function best<T>(items: T[], score: (item: T) => number, floor: number): T | undefined {
  let winner: T | undefined;
  for (const item of items) {
    const value = score(item);
    if (value > floor) [winner, floor] = [item, value];
  }
  return winner;
}
