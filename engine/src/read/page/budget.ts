import type { Block, Role } from '../../listing.ts';

/** Characters kept for each role, so that a vast menu cannot crowd out the offer or the footer. */
const BUDGETS: Partial<Record<Role, number>> = {
  main: 60_000,
  reviews: 20_000,
  related: 12_000,
  footer: 12_000,
};
const OTHER_BUDGET = 6000;
/** Charged for each block, which bounds their number too. */
const BLOCK_COST = 20;
/** The end of a page is always kept: the company's details are there, marked as a footer or not. */
const END_BUDGET = 4000;

export function withinBudget(blocks: Block[]): { kept: Block[]; contentCut: boolean } {
  const costOf = ({ text }: Block) => text.length + BLOCK_COST;
  let endCost = 0;
  const endStart = blocks.findLastIndex((block) => (endCost += costOf(block)) > END_BUDGET) + 1;
  const spent = new Map<Role, number>();
  let contentCut = false;
  const kept = blocks.filter((block, index) => {
    const total = (spent.get(block.role) ?? 0) + costOf(block);
    spent.set(block.role, total);
    const fits = index >= endStart || total <= (BUDGETS[block.role] ?? OTHER_BUDGET);
    contentCut ||= !fits && block.role === 'main';
    return fits;
  });
  return { kept, contentCut };
}
