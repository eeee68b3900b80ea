import { findBrands, findMisspeltBrands } from '../lexicon/brands.ts';
import { type KnownCost, knownCost } from '../lexicon/known-costs.ts';
import type { Decision } from '../model/decision.ts';
import type { Deal } from './deals.ts';
import type { ItemAndPrice, ListingFeatures } from './index.ts';
import { around, highest, REACH } from './measures.ts';
import { best, type Passage, says } from './passages.ts';

/** What kind of thing a price is for. */
export interface Goods {
  name: Passage;
  /** Of a brand that fakes go after. */
  isBranded: boolean;
  isElectronic: boolean;
  /** Luxury goods and current flagship electronics, which are never half price. */
  isTopEnd: boolean;
  cost: KnownCost | null;
}

const MAX_BRAND_LINE_LENGTH = 24;
/** A brand that is also a word counts only this near the start of a title. */
const TITLE_START = 12;
const MAX_BLOCKS_ABOVE_PRICE = 4;

/** Whether the goods are sold as new. A shop's are unless it says otherwise, and anyone else's are used. */
export const NEW_GOODS: Decision<ItemAndPrice & { isPrivate: boolean; isCatalogue: boolean }> = {
  name: 'newGoods',
  features(listing) {
    const { item, offer, isPrivate, isCatalogue, price } = listing;
    const said = item ? around(item, listing, REACH.story) : offer;
    const beside = item ? around(item, listing, REACH.near) : offer;
    return {
      for: {
        titleSaysNew: item?.scores.new ?? 0,
        textSaysNew: highest(said, 'new'),
        hasButton: !isPrivate && highest(offer, 'buy'),
        hasBasket: highest(offer, 'basket'),
        speaksAsShop: highest(offer, 'shop_account', 'dm_orders', 'official'),
        hasStruckPrice: price?.former?.isStruck ?? false,
        isCatalogue,
      },
      against: {
        titleSaysUsed: item?.scores.used ?? 0,
        saysUsedBeside: highest(beside, 'used'),
        // A shop's long description and reviews often speak of wear.
        ownerSaysUsed: isPrivate && highest(said, 'used'),
        isPrivate,
      },
    };
  },
};

function nameOf(
  deal: Deal,
  { offer, item, price, isCatalogue, deals }: ListingFeatures,
): Passage | undefined {
  const { place, block } = deal.asking.passage;
  const likeliest = (among: Passage[]) => best(among, ({ scores }) => scores.item);
  if (deal === price && item && !isCatalogue) return item;
  if (block.group !== undefined) return likeliest(offer.filter((other) => other.block.group === block.group));

  // Any other price is for what is named between it and the price before.
  const earlier = deals.findLast(({ asking }) => asking.passage.place < place)?.asking.passage.place ?? -1;
  const from = Math.max(earlier, place - MAX_BLOCKS_ABOVE_PRICE);
  return likeliest(offer.filter((other) => other.place <= place && other.place > from));
}

export function goodsNamed(name: Passage, { listing }: ListingFeatures): Goods {
  if (says(name, 'accessory'))
    return { name, isElectronic: false, isBranded: false, isTopEnd: false, cost: null };
  // Shops often set the brand on a line of its own above the title.
  const above = listing.blocks[name.place - 1];
  const isBrandLine =
    above?.role === 'main' && !/\d/.test(above.text) && above.text.length <= MAX_BRAND_LINE_LENGTH;
  const text = isBrandLine ? `${above.text} ${name.text}` : name.text;

  const cost = knownCost(name.text) ?? knownCost(text);
  const tiers = [...findBrands(text), ...findMisspeltBrands(text)]
    .filter(({ brand, start }) => !brand.isWord || (brand.isFamous && start < TITLE_START))
    .map(({ brand }) => brand.tier);
  const isBranded = cost !== null || tiers.some((tier) => tier !== 'everyday');
  return {
    name,
    isBranded,
    isElectronic: says(name, 'flagship', 'electronics'),
    isTopEnd: (isBranded && says(name, 'flagship')) || (tiers.includes('luxury') && says(name, 'luxury')),
    cost,
  };
}

export const goodsOf = (deal: Deal, features: ListingFeatures): Goods =>
  goodsNamed(nameOf(deal, features) ?? deal.asking.passage, features);
