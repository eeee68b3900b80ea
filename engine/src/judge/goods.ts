import { findBrands, findMisspeltBrands } from '../facts/brands.ts';
import { type KnownCost, knownCost } from '../facts/known-costs.ts';
import { best, type Passage } from './passages.ts';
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

/** A shop's goods are new unless it says otherwise, and a private person's are used. */
export function isNew({ offer, title, isPrivate }: Scene): boolean {
  if (title && Math.max(title.is.new, title.is.used) > 0.85) return title.is.new > title.is.used;
  const said = offer.filter(
    ({ studied, place }) => studied && Math.abs(place - (title?.place ?? place)) <= NEAR_TITLE,
  );
  const [fresh, worn] = (['new', 'used'] as const).map((label) =>
    Math.max(0, ...said.map(({ is }) => is[label])),
  ) as [number, number];
  return isPrivate ? fresh > Math.max(0.7, worn) : worn < 0.9 || fresh > Math.min(0.95, worn);
}

function namingPassage({ offer, title, isCatalogue, deals }: Scene, price: Passage): Passage | undefined {
  const { group } = price.block;
  if (isCatalogue && group !== undefined)
    return best(
      offer.filter(({ block }) => block.group === group),
      ({ is }) => is.item,
      0,
    );
  if (deals[0]?.asking.passage === price && title) return title;
  return (
    best(
      offer.filter(({ place }) => place <= price.place && place >= price.place - 2),
      ({ is }) => is.item,
      0.5,
    ) ?? title
  );
}

export function goodsAt(scene: Scene, price: Passage): Goods {
  const named = namingPassage(scene, price) ?? price;
  // Shops often set the brand on a line of its own above the title.
  const above = scene.listing.blocks[named.place - 1];
  const brandLine = above?.role === 'main' && above.text.length <= LONGEST_BRAND_LINE ? `${above.text} ` : '';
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
