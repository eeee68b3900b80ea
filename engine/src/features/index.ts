import type { Decisions } from '../model/decision.ts';
import { CATALOGUE } from './catalogue.ts';
import { type Content, contentOf } from './content.ts';
import type { Deal } from './deals.ts';
import { NEW_GOODS } from './goods.ts';
import { findItem } from './item.ts';
import type { Passage } from './passages.ts';
import { findPrice } from './price.ts';
import type { ScoredListing } from './scored-listing.ts';
import { PRIVATE_SALE, shopNamesIn } from './seller.ts';

export interface ItemAndPrice extends ScoredListing {
  item?: Passage;
  price?: Deal;
}

/** What a listing says. Each signal is a pure function of this and the fitted decisions. */
export interface ListingFeatures extends ItemAndPrice {
  isCatalogue: boolean;
  isPrivate: boolean;
  isNew: boolean;
  /** The passages that name the shop. */
  shopNames: Passage[];
  content: Content;
}

export function featuresOf(scored: ScoredListing, decisions: Decisions): ListingFeatures {
  const item = findItem(scored, decisions);
  const priced = { ...scored, item, price: findPrice({ ...scored, item }, decisions) };
  const placed = {
    ...priced,
    isCatalogue: decisions.holds(CATALOGUE, priced),
    isPrivate: decisions.holds(PRIVATE_SALE, priced),
  };
  const described = {
    ...placed,
    isNew: decisions.holds(NEW_GOODS, placed),
    shopNames: shopNamesIn(scored.passages),
  };
  return { ...described, content: contentOf(described, decisions) };
}
