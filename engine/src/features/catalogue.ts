import type { Decision } from '../model/decision.ts';
import type { ItemAndPrice } from './index.ts';
import { fullness, highest } from './measures.ts';
import { isFrontPage } from './sections.ts';

/** Whether it is a front or category page, where every tile is on offer. */
export const CATALOGUE: Decision<ItemAndPrice> = {
  name: 'catalogue',
  features({ deals, offer, item, price, listing }) {
    const askings = deals.map(({ asking }) => asking.passage.block);
    const tiles = new Set(askings.flatMap(({ group }) => group ?? [])).size;
    const isOwn = (group?: number) => group === undefined;
    const hasHeadline = item?.block.heading === 1 && isOwn(item.block.group);
    return {
      for: {
        hasTiles: fullness(tiles, 3),
        hasManyTiles: fullness(tiles, 10),
        hasManyPrices: fullness(new Set(askings).size, 8),
        hasManyItems: fullness(
          offer.reduce((sum, { scores }) => sum + scores.item, 0),
          8,
        ),
        isFrontPage: isFrontPage(listing),
      },
      against: {
        headlineIsItem: hasHeadline ? item.scores.item : 0,
        hasHeadlineAndBasket: hasHeadline && highest(offer, 'basket'),
        hasOwnPrice: price !== undefined && isOwn(price.asking.passage.block.group),
        hasOwnButton: highest(
          offer.filter(({ block }) => isOwn(block.group)),
          'buy',
        ),
      },
    };
  },
};
