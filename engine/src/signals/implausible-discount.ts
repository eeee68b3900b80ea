import { bySeverity, type Severity } from '#contract';
import { inDollars } from '../lexicon/prices.ts';
import type { Amount } from '../features/amounts.ts';
import type { Deal } from '../features/deals.ts';
import { type Goods, goodsAt, isNew } from '../features/goods.ts';
import type { Finding } from '../verdict/judgement.ts';
import { clip } from '../features/quotes.ts';
import type { Scene } from '../features/scene.ts';
import { hasThirdPartySeller } from '../features/seller.ts';
import { citing } from './cite.ts';
import { giveaway } from './giveaway.ts';

const category = 'implausible_discount';
const DEEP_CUT = 70;
const TOP_END_CUT = 50;
const STOREWIDE = { cut: 60, goods: 5 };
/** Of the lowest plausible price when new. */
const SMALL_FRACTION = { new: 0.33, used: 0.15 };
/** Unbranded electronics that never cost this much are gadgets. */
const GADGET_DOLLARS = 150;
const NEAR_TITLE = 30;
const LEAST_OCR_CONFIDENCE = 0.5;

function quoteOf({ evidence, asking }: Deal): Pick<Finding, 'quote' | 'block'> {
  const beside = evidence.filter(({ passage }) => Math.abs(passage.place - asking.passage.place) <= 1);
  const first = beside[0]!;
  const last = beside.findLast(({ passage }) => passage.place - first.passage.place <= 1)!;
  const { block } = first.passage;
  const quote =
    block === last.passage.block
      ? block.text.slice(first.start, last.end)
      : `${block.text.slice(first.start)} ${last.passage.block.text.slice(0, last.end)}`;
  const whole = citing(first.passage, last.passage);
  return whole.quote.length <= quote.length + 25 && whole.quote.includes(quote)
    ? whole
    : { block, quote: clip(quote) };
}

const isUnsure = ({ passage, start, end }: Amount) =>
  passage.block.words?.some(
    (word) => word.start < end && start < word.end && word.confidence < LEAST_OCR_CONFIDENCE,
  );

function severityOfCut(
  percentOff: number,
  dollars: number,
  goods: Goods,
  scene: Scene,
): Severity | undefined {
  const { retailer } = scene;
  if (retailer) {
    if (percentOff < DEEP_CUT) return undefined;
    const isThirdParty = retailer.marketplace && (scene.isPrivate || hasThirdPartySeller(scene));
    return isThirdParty && goods.isBranded ? 'high' : 'low';
  }
  const isValuable =
    goods.isBranded || (goods.isElectronic && dollars / (1 - percentOff / 100) >= GADGET_DOLLARS);
  if (percentOff >= DEEP_CUT) return isValuable ? 'high' : 'medium';
  return percentOff >= TOP_END_CUT && goods.isTopEnd ? 'medium' : undefined;
}

function weighDeal(deal: Deal, scene: Scene, goodsAreNew: boolean): Finding[] {
  const { asking, percentOff } = deal;
  const goods = goodsAt(scene, asking.passage);
  const dollars = inDollars(asking.value, asking.currency!, scene.listing.url ?? undefined);
  const isFraction =
    goods.cost &&
    dollars &&
    (goodsAreNew || goods.isTopEnd) &&
    dollars < goods.cost.dollars * SMALL_FRACTION[goodsAreNew ? 'new' : 'used'];
  // A misread digit could invent the cut, unless something else bears it out.
  const mayBeMisread = !deal.confirmed && deal.evidence.some(isUnsure);
  const softened = (severity: Severity) => (severity === 'high' && mayBeMisread ? 'medium' : severity);

  const ofCut = goodsAreNew ? severityOfCut(percentOff, dollars ?? 0, goods, scene) : undefined;
  if (isFraction && ofCut !== 'high' && scene.retailer?.marketplace !== false) {
    return [
      {
        category,
        severity: softened(goodsAreNew ? 'high' : 'medium'),
        ...quoteOf(deal),
        summaryKey: 'price_too_low',
      },
    ];
  }
  if (!ofCut) return [];
  return [
    {
      category,
      severity: softened(ofCut),
      ...quoteOf(deal),
      summaryKey: 'deep_discount',
      summaryParams: { percent: percentOff },
    },
  ];
}

function storewideCuts({ deals, isCatalogue, retailer }: Scene): Finding[] {
  const deep = deals.filter(({ percentOff }) => percentOff >= STOREWIDE.cut);
  if (retailer || deep.length < STOREWIDE.goods || (!isCatalogue && deep.length < 0.8 * deals.length))
    return [];
  return [
    {
      category,
      severity: 'medium',
      ...quoteOf(deep[0]!),
      summaryKey: 'deep_discount',
      summaryParams: { percent: deep[0]!.percentOff },
    },
  ];
}

/** The deals that are the offer: every tile of a catalogue, or else those that stand with the title. */
function dealsOnOffer({ deals, isCatalogue, title, listing }: Scene): Deal[] {
  if (isCatalogue) return deals;
  const own = deals.filter(
    ({ asking: { passage } }) => Math.abs(passage.place - (title ?? passage).place) <= NEAR_TITLE,
  );
  const afterTitle = own.filter(
    ({ asking }) => listing.source === 'image' || asking.passage.place >= (title?.place ?? 0) - 3,
  );
  return afterTitle.filter(
    (deal, index) =>
      index === 0 || (index < 3 && deal.percentOff > 0 && deal.asking.passage.block.group === undefined),
  );
}

export function implausibleDiscount(scene: Scene): Finding[] {
  const goodsAreNew = isNew(scene);
  const findings = [
    ...giveaway(scene),
    ...dealsOnOffer(scene).flatMap((deal) => weighDeal(deal, scene, goodsAreNew)),
    ...(goodsAreNew ? storewideCuts(scene) : []),
  ];
  return findings.sort(bySeverity).slice(0, 1);
}
