import { bySeverity } from '#contract';
import type { Deal } from '../features/deals.ts';
import { goodsOf } from '../features/goods.ts';
import type { ListingFeatures } from '../features/index.ts';
import { around, highest, oddsOf, REACH } from '../features/measures.ts';
import { chanceOf, says } from '../features/passages.ts';
import { clip } from '../features/quotes.ts';
import type { Decision } from '../model/decision.ts';
import { citing } from './cite.ts';
import type { Citation, Finding, Signal } from './finding.ts';
import { CUT, faultOfDeal } from './severity.ts';

const STOREWIDE_GOODS = 5;
/** A quote of the amounts takes in their whole lines where that adds no more than this. */
const MAX_ADDED_LENGTH = 25;

/** Which deals' amounts are what they seem: the whole price of the goods named, and the same goods' old price. */
export const FULL_PRICE: Decision<Deal, ListingFeatures> = {
  name: 'fullPrice',
  features(deal, features) {
    const { asking, former, confirmed, percentOff } = deal;
    const { name } = goodsOf(deal, features);
    const isPartial = (reach: number) =>
      Math.sqrt(
        highest(around(asking.passage, features, reach), 'not_full_price', 'auction', 'subscription'),
      );
    return {
      for: {
        readsAsAsking: oddsOf(asking.scores, ['asking']),
        showsCut: percentOff > 0,
        oldPriceIsMarked: former ? Math.max(+former.isStruck, former.scores.former) : 0,
        isConfirmed: confirmed,
        namesGoods: name.scores.item,
        soldAsNew: Math.max(
          name.scores.new,
          highest(around(asking.passage, features, REACH.near), 'new', 'basket'),
        ),
        isNew: features.isNew,
      },
      against: {
        lineIsPartial: chanceOf(asking.passage.scores, ['side_price', 'not_full_price', 'up_to']),
        nameIsPartial: chanceOf(name.scores, ['not_full_price', 'accessory']),
        partialBeside: isPartial(REACH.beside),
        partialNear: isPartial(REACH.near),
        isPrivate: features.isPrivate,
        isPlaceholderPrice: asking.value <= 1,
        offersNothing: features.content === 'no_offer',
      },
    };
  },
};

/** The line next to the price says that it is a deposit, rent, a bid or what is left after a trade-in. */
const isLabelledPartial = ({ asking: { passage } }: Deal, features: ListingFeatures) =>
  around(passage, features, 1).some((other) => other !== passage && says(other, 'not_full_price'));

function citeDeal({ evidence, asking }: Deal): Citation {
  const beside = evidence.filter(({ passage }) => Math.abs(passage.place - asking.passage.place) <= 1);
  const first = beside[0]!;
  const last = beside.findLast(({ passage }) => passage.place - first.passage.place <= 1)!;
  const { block } = first.passage;
  const quote =
    block === last.passage.block
      ? block.text.slice(first.start, last.end)
      : `${block.text.slice(first.start)} ${last.passage.block.text.slice(0, last.end)}`;
  const whole = citing(first.passage, last.passage);
  return whole.quote.length <= quote.length + MAX_ADDED_LENGTH && whole.quote.includes(quote)
    ? whole
    : { block, quote: clip(quote) };
}

function storewideCuts({ deals, isCatalogue, isNew, retailer }: ListingFeatures): Finding[] {
  const deep = deals.filter(({ percentOff }) => percentOff >= CUT.storewide);
  if (retailer || !isNew || !isCatalogue || deep.length < STOREWIDE_GOODS) return [];
  return [{ kind: 'storewide_discounts', severity: 'medium', ...citeDeal(deep[0]!) }];
}

export const implausibleDiscount: Signal = (features, decisions) => {
  const { isCatalogue, deals, price } = features;
  const onOffer = isCatalogue ? deals : price ? [price] : [];
  const faulty = onOffer.filter((deal) => !isLabelledPartial(deal, features) && faultOfDeal(deal, features));
  const findings = decisions.rank(FULL_PRICE, faulty, features).map((deal): Finding => ({
    ...faultOfDeal(deal, features)!,
    ...citeDeal(deal),
    summaryParams: { percent: deal.percentOff || undefined },
  }));
  return [...storewideCuts(features), ...findings].sort(bySeverity).slice(0, 1);
};
