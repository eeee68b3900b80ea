import { around, heightOf, overlapY, type Rect, sharesRow } from '../geometry.ts';

/** Reading order: cuts at the widest empty band, across or down, and reads each side in turn. */
export function inReadingOrder<Item extends Rect>(items: Item[]): Item[] {
  if (items.length < 2) return items;
  const rows = widestCut(items, 'top', 'bottom');
  const columns = widestCut(items, 'left', 'right');
  const cut = columns && (!rows || (columns.gap > rows.gap && areColumns(columns))) ? columns : rows;
  if (!cut) return items.toSorted((a, b) => a.top - b.top);
  return [...inReadingOrder(cut.before), ...inReadingOrder(cut.after)];
}

export const inRowOrder = <Item extends Rect>(items: Item[]): Item[] =>
  items.toSorted((a, b) => (sharesRow(a, b) ? a.left - b.left : a.top - b.top));

/** A lone price beside a list leaves a band down the middle too. */
function areColumns({ before, after }: { before: Rect[]; after: Rect[] }): boolean {
  const heights = [heightOf(around(before)), heightOf(around(after))];
  return (
    Math.min(...heights) > 0.25 * Math.max(...heights) &&
    before.some((a) => after.some((b) => overlapY(a, b) > 0))
  );
}

function widestCut<Item extends Rect>(items: Item[], from: 'top' | 'left', to: 'bottom' | 'right') {
  const sorted = items.toSorted((a, b) => a[from] - b[from]);
  let widest = { gap: 0, index: 0 };
  let reach = sorted[0]![to];
  sorted.forEach((item, index) => {
    if (item[from] - reach > widest.gap) widest = { gap: item[from] - reach, index };
    reach = Math.max(reach, item[to]);
  });
  if (widest.index === 0) return undefined;
  return { gap: widest.gap, before: sorted.slice(0, widest.index), after: sorted.slice(widest.index) };
}
