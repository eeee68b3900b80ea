import type { Block } from '../../listing.ts';

/** Shorter lines, such as a price or "Yes", can stand in a listing twice. */
const MIN_REPEATED_LETTERS = 12;

export const lettersOf = (text: string): string => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

/** Adds another screen's blocks. What was read before is left out, or a review shown twice would look copied. */
export function appendScreen(earlier: Block[], screen: Block[]): Block[] {
  const known = earlier.map(({ text }) => lettersOf(text)).join('');
  const isNew = ({ text }: Block) =>
    lettersOf(text).length < MIN_REPEATED_LETTERS || !known.includes(lettersOf(text));
  const firstGroup = earlier.reduce((next, { group = -1 }) => Math.max(next, group + 1), 0);
  const added = screen
    .filter(isNew)
    .map((block) => (block.group === undefined ? block : { ...block, group: firstGroup + block.group }));
  return [...earlier, ...added];
}
