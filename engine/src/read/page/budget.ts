import type { Block, Role } from '../../listing.ts';

/** Characters kept for each role, so that a vast menu cannot crowd out the offer or the footer. */
const MAX_LENGTHS: Partial<Record<Role, number>> = {
  main: 300_000,
  reviews: 20_000,
  related: 12_000,
  footer: 12_000,
};
const MAX_OTHER_LENGTH = 6000;
/** Charged for each block, which bounds their number too. */
const BLOCK_COST = 20;
/** Past this much content, lines that say nothing new are left out. */
const MAX_UNTHINNED_LENGTH = 60_000;
/** The end of a page is always kept: the company's details are there, marked as a footer or not. */
const MAX_END_LENGTH = 4000;
const MAX_REPEATS = 8;

const costOf = ({ text }: Block) => text.length + BLOCK_COST;

/** `contentCut`: words of the listing itself were left out that stand nowhere in what was kept. */
export function withinBudget(blocks: Block[], rows: Set<Block>): { kept: Block[]; contentCut: boolean } {
  let endCost = 0;
  const endStart = blocks.findLastIndex((block) => (endCost += costOf(block)) > MAX_END_LENGTH) + 1;
  const isRepetition = repetitionFinder(rows);
  const spent = new Map<Role, number>();
  let contentCut = false;
  const kept = blocks.filter((block, index) => {
    if (index >= endStart) return true;
    const { role } = block;
    const total = (spent.get(role) ?? 0) + costOf(block);
    if (role === 'main' && total > MAX_UNTHINNED_LENGTH && isRepetition(block)) return false;
    spent.set(role, total);
    const fits = total <= (MAX_LENGTHS[role] ?? MAX_OTHER_LENGTH);
    contentCut ||= !fits && role === 'main';
    return fits;
  });
  return { kept, contentCut };
}

/** A line repeats earlier ones but for its numbers and codes; a table's row only has to reuse their words. */
function repetitionFinder(rows: Set<Block>): (block: Block) => boolean {
  const [lineUses, wordUses] = [new Map<string, number>(), new Map<string, number>()];
  const isCommon = (uses: Map<string, number>, key: string) => {
    const count = (uses.get(key) ?? 0) + 1;
    uses.set(key, count);
    return count > MAX_REPEATS;
  };
  return (block) => {
    if (block.heading === 1 || block.struck) return false;
    const words = block.text
      .split(' ')
      .map((word) => (/\d/.test(word) ? word.replace(/[\p{L}\d]+/gu, '0') : word));
    if (isCommon(lineUses, words.join(' '))) return true;
    return rows.has(block) && [...new Set(words)].filter((word) => !isCommon(wordUses, word)).length === 0;
  };
}
