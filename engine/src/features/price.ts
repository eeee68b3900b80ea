import type { Decision, Decisions } from '../model/decision.ts';
import type { Amount } from './amounts.ts';
import type { Deal } from './deals.ts';
import { around, closeness, fullness, highest, oddsOf, REACH } from './measures.ts';
import type { Passage } from './passages.ts';
import type { ScoredListing } from './scored-listing.ts';

type WithItem = ScoredListing & { item?: Passage };

const isSame = (a: Amount, b: Amount) => a.passage === b.passage && a.start === b.start;

/** Which amount is the item's own price. */
export const PRICE: Decision<Amount, WithItem> = {
  name: 'price',
  features(amount, listing) {
    const { item, deals, amounts } = listing;
    const { passage, scores, value, start, end } = amount;
    const { block, place } = passage;
    const fromItem = place - (item?.place ?? place);
    const askings = deals.map(({ asking }) => asking);
    const firstAfterItem = askings.find((other) => other.passage.place >= (item?.place ?? 0));
    const deal = deals.find(({ asking }) => isSame(asking, amount));
    const prices = amounts.filter((other) => other.passage.block === block && other.currency);
    const isInOtherGroup = block.group !== undefined && block.group !== item?.block.group;
    const tile = isInOtherGroup ? listing.offer.filter((other) => other.block.group === block.group) : [];
    return {
      for: {
        readsAsAsking: oddsOf(scores, ['asking']),
        lineReadsAsPrice: oddsOf(passage.scores, ['price']),
        isAsking: deal !== undefined,
        isReduced: (deal?.percentOff ?? 0) > 0,
        isFirstAfterItem: firstAfterItem !== undefined && isSame(firstAfterItem, amount),
        isLastInHeadline: block === item?.block && block.heading === 1 && end === block.text.length,
        isFirst: askings[0] !== undefined && isSame(askings[0], amount),
        fewRivals: closeness(new Set(askings.map((other) => other.value)).size, 3),
        nearItem: closeness(fromItem, 5),
        inItemsPart: closeness(fromItem, 40),
        fillsLine: (end - start) / block.text.length,
        isProminent: block.heading !== undefined,
        nearButton: highest(around(passage, listing, REACH.near), 'buy'),
        isRepeated: fullness(amounts.filter((other) => other.value === value).length - 1, 2),
      },
      against: {
        isStruck: amount.isStruck,
        isFormer: deals.some(({ former }) => former && isSame(former, amount)),
        readsAsSaving: scores.saving,
        lineReadsAsSidePrice: passage.scores.side_price,
        beforeItem: fromItem < 0 ? 1 - closeness(fromItem, 3) : 0,
        inAnotherTile: highest(
          tile.filter((other) => other.block.controls || other.block.heading || other.block.box),
          'item',
        ),
        inRepeatedPart: tile.length > 0,
        hasNoSign: amount.currency === '¤',
        amongManyPrices: fullness(prices.length - 1, 4),
        hasNoItem: !item,
      },
    };
  },
};

/** The item's price, with the old price or stated cut that stands with it. */
export function findPrice(listing: WithItem, decisions: Decisions): Deal | undefined {
  const candidates = listing.amounts.filter(({ currency }) => currency);
  const asking = decisions.choose(PRICE, candidates, listing);
  if (!asking) return undefined;
  return (
    listing.deals.find((deal) => isSame(deal.asking, asking)) ?? {
      asking,
      evidence: [asking],
      percentOff: 0,
      confirmed: false,
    }
  );
}
