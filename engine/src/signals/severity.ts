// The lines between low, medium and high, for the built-in signals and for an operator's larger model alike.
import type { Severity } from '#contract';
import type { Deal } from '../features/deals.ts';
import { type Goods, goodsOf } from '../features/goods.ts';
import type { ListingFeatures } from '../features/index.ts';
import { hasThirdPartySeller } from '../features/seller.ts';
import { inDollars } from '../lexicon/prices.ts';

/** Up to this percentage off for Pix or prepayment is no push. */
export const CUSTOMARY_DISCOUNT = 10;
export const CUT = { deep: 70, storewide: 60, topEnd: 50 };
/** Of the lowest plausible price when new. */
const SMALL_FRACTION = { new: 0.33, used: 0.15 };
/** Unbranded electronics that never cost this much are gadgets. */
const GADGET_DOLLARS = 150;
const LEAST_OCR_CONFIDENCE = 0.5;

export const pressureSeverity = ({ retailer }: ListingFeatures, isStrong: boolean): Severity =>
  isStrong && !retailer ? 'medium' : 'low';

export const noiseNameSeverity = ({ retailer }: ListingFeatures, isOnlyFinding: boolean): Severity =>
  retailer && isOnlyFinding ? 'low' : 'medium';

export const dollarsOf = ({ asking }: Deal, { listing }: ListingFeatures): number | null =>
  inDollars(asking.value, asking.currency!, listing.url);

function severityOfCut(
  { percentOff }: Deal,
  dollars: number,
  goods: Goods,
  features: ListingFeatures,
): Severity | undefined {
  const { retailer, isNew, isPrivate } = features;
  if (!isNew) return undefined;
  if (percentOff < CUT.deep)
    return percentOff >= CUT.topEnd && goods.isTopEnd && !retailer ? 'medium' : undefined;
  if (retailer) {
    const isThirdParty = retailer.marketplace && (isPrivate || hasThirdPartySeller(features));
    return isThirdParty && goods.isBranded ? 'high' : 'low';
  }
  const isSoughtAfter =
    goods.isBranded || (goods.isElectronic && dollars / (1 - percentOff / 100) >= GADGET_DOLLARS);
  return isSoughtAfter ? 'high' : 'medium';
}

function severityOfPrice(
  dollars: number,
  { cost, isTopEnd }: Goods,
  { isNew, retailer }: ListingFeatures,
): Severity | undefined {
  if (!cost || !dollars || retailer?.marketplace === false) return undefined;
  if (isNew) return dollars < cost.dollars * SMALL_FRACTION.new ? 'high' : undefined;
  return isTopEnd && dollars < cost.dollars * SMALL_FRACTION.used ? 'medium' : undefined;
}

/** A misread digit could invent the cut, unless something else bears it out. */
const mayBeMisread = ({ confirmed, evidence }: Deal) =>
  !confirmed &&
  evidence.some(({ passage, start, end }) =>
    passage.block.words?.some(
      (word) => word.start < end && start < word.end && word.confidence < LEAST_OCR_CONFIDENCE,
    ),
  );

/** What is wrong with a deal, if its amounts are what they seem: the cut, or the price against the known cost. */
export function faultOfDeal(
  deal: Deal,
  features: ListingFeatures,
): { kind: 'deep_discount' | 'price_too_low'; severity: Severity } | undefined {
  const goods = goodsOf(deal, features);
  const dollars = dollarsOf(deal, features) ?? 0;
  const ofCut = severityOfCut(deal, dollars, goods, features);
  const ofPrice = ofCut === 'high' ? undefined : severityOfPrice(dollars, goods, features);
  const severity = ofPrice ?? ofCut;
  if (!severity) return undefined;
  return {
    kind: ofPrice ? 'price_too_low' : 'deep_discount',
    severity: severity === 'high' && mayBeMisread(deal) ? 'medium' : severity,
  };
}
