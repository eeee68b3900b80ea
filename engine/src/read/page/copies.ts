import type { Block } from '../../listing.ts';

const MAX_PRICE_LINE_LENGTH = 60;
const PRICE_ALONE = /^(?:\p{Lu}{0,3} ?\p{Sc} ?\d[\d., ]*(?:\p{Lu}{3})?|\d[\d., ]*\p{Sc}(?: \p{Lu}{3})?)$/u;

/** Themes print a title or a price once for each state or screen, and a linked style sheet shows one. */
export const withoutCopies = (blocks: Block[]): Block[] =>
  blocks.filter((block, index) => {
    const [before, after] = [blocks[index - 1], blocks[index + 1]].map((other) =>
      other?.role === block.role && other.group === block.group && !other.isAlt ? other : undefined,
    );
    if (block.heading) return !(before?.heading === 1 && block.heading > 1 && before.text === block.text);
    if (block.struck || block.isAlt || !PRICE_ALONE.test(block.text)) return true;
    const repeatsIt = (other?: Block) =>
      other?.struck &&
      other.text.length <= MAX_PRICE_LINE_LENGTH &&
      other.text !== block.text &&
      showsUnstruck(other, block.text);
    return !(repeatsIt(before) || repeatsIt(after) || (before?.text === block.text && !before.struck));
  });

function showsUnstruck({ text, struck = [] }: Block, price: string): boolean {
  const at = ` ${text} `.lastIndexOf(` ${price} `);
  return at >= 0 && !struck.some(({ start, end }) => start < at + price.length && at < end);
}
