import { findBrands, findMisspeltBrands } from '../lexicon/brands.ts';
import { type KnownCost, knownCost } from '../lexicon/known-costs.ts';
import { best, chanceOf, type Passage } from './passages.ts';
import type { Scene } from './scene.ts';

/** What kind of thing a price is for. */
export interface Goods {
  /** Of a brand that fakes go after. */
  isBranded: boolean;
  isElectronic: boolean;
  /** Luxury goods and current flagship electronics, which are never half price. */
  isTopEnd: boolean;
  cost: KnownCost | null;
}

const NEAR_TITLE = 25;
const LONGEST_BRAND_LINE = 24;

/** A basket, a struck price or the like shows a shop, where a forum's seller only writes sentences. */
function looksLikeShop({ offer, isCatalogue, isPrivate, listing }: Scene): boolean {
  const sells = (passage: Passage) =>
    chanceOf(passage, 'shop_account', 'dm_orders') > 0.7 || passage.is.buy > 0.7 || passage.block.struck;
  return !isPrivate && (isCatalogue || listing.extent === 'preview' || offer.some(sells));
}

/** A shop's goods are new unless it says otherwise, and anyone else's are used. */
export function isNew(scene: Scene): boolean {
  const { offer, title } = scene;
  if (title && (title.is.new > 0.6 || title.is.used > 0.85)) return title.is.new > title.is.used;
  const said = offer.filter(
    ({ studied, place }) => studied && Math.abs(place - (title?.place ?? place)) <= NEAR_TITLE,
  );
  const strongest = (label: 'new' | 'used') => Math.max(0, ...said.map(({ is }) => is[label]));
  const [fresh, worn] = [strongest('new'), strongest('used')];
  return looksLikeShop(scene) ? worn < 0.9 || fresh > Math.min(0.95, worn) : fresh > Math.max(0.7, worn);
}

function namingPassage({ offer, title, isCatalogue, deals }: Scene, price: Passage): Passage | undefined {
  const { group } = price.block;
  const mostLikeItem = (among: Passage[], floor: number) => best(among, ({ is }) => is.item, floor);
  if (isCatalogue && group !== undefined)
    return mostLikeItem(
      offer.filter(({ block }) => block.group === group),
      0,
    );
  if (title && deals.every(({ asking }) => asking.passage.place >= price.place)) return title;

  // A later price is for what is named between it and the price before.
  const earlier =
    deals.findLast(({ asking }) => asking.passage.place < price.place)?.asking.passage.place ?? -1;
  return mostLikeItem(
    offer.filter(({ place }) => place <= price.place && place > Math.max(earlier, price.place - 3)),
    0.5,
  );
}

export function goodsAt(scene: Scene, price: Passage): Goods {
  const named = namingPassage(scene, price) ?? price;
  // Shops often set the brand on a line of its own above the title.
  const above = scene.listing.blocks[named.place - 1];
  const brandLine =
    above?.role === 'main' && !/\d/.test(above.text) && above.text.length <= LONGEST_BRAND_LINE
      ? `${above.text} `
      : '';
  const text = named.is.item > 0.5 ? brandLine + named.text : `${named.text} ${price.block.text}`;
  if (named.is.accessory > 0.5) return { isElectronic: false, isBranded: false, isTopEnd: false, cost: null };

  const cost = knownCost(text);
  const brands = [...findBrands(text), ...findMisspeltBrands(text)]
    .filter(({ brand, start }) => !brand.isWord || (brand.isFamous && start < 12))
    .map(({ brand }) => brand.tier);
  const isBranded = cost !== null || brands.some((tier) => tier !== 'everyday');
  return {
    isBranded,
    isElectronic: named.is.flagship + named.is.electronics > 0.7,
    isTopEnd: (isBranded && named.is.flagship > 0.6) || (brands.includes('luxury') && named.is.luxury > 0.3),
    cost,
  };
}
