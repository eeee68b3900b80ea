import { around, centreY, overlapX, overlapY } from '../geometry.ts';
import { hasPrice, type Passage, ratio, wordCount } from './text.ts';

/** Numbers the tiles of a grid: named prices of one size that stand side by side, each with the lines close to it. */
export function markTiles(passages: Passage[]): void {
  const content = passages.filter((passage) => passage.role === 'main');
  const prices = content.filter((passage) => hasPrice(passage.text) && wordCount(passage.text) <= 4);
  let group = 0;
  for (const price of prices) {
    const neighbours = prices.filter(
      (other) =>
        overlapX(other, price) < 0 &&
        Math.abs(centreY(other) - centreY(price)) < 1.6 * price.size &&
        ratio(other.size, price.size) < 1.2,
    );
    if (price.group !== undefined || neighbours.length === 0) continue;
    const tile = stackAround(price, neighbours, content);
    const isNamed = (stack: Passage[]) => stack.some((passage) => wordCount(passage.text) > 0);
    if (!isNamed(tile) || !neighbours.some((other) => isNamed(stackAround(other, [price], content))))
      continue;
    for (const passage of tile) passage.group = group;
    group++;
  }
}

function stackAround(price: Passage, neighbours: Passage[], passages: Passage[]): Passage[] {
  const stack = [price];
  const column = passages
    .filter((other) => other !== price && neighbours.every((neighbour) => overlapX(other, neighbour) < 0))
    .sort((a, b) => overlapY(b, price) - overlapY(a, price));
  for (const other of column) {
    const box = around(stack);
    const isInColumn = overlapX(other, box) > 0;
    if (isInColumn && -overlapY(other, box) < 1.3 * price.size && other.size < 1.5 * price.size)
      stack.push(other);
  }
  return stack;
}
