import { findBrands } from '../lexicon/brands.ts';
import { inDollars } from '../lexicon/prices.ts';
import type { Amount } from '../features/amounts.ts';
import { goodsAt } from '../features/goods.ts';
import type { Finding } from '../verdict/judgement.ts';
import { best } from '../features/passages.ts';
import type { Scene } from '../features/scene.ts';
import { citing } from './cite.ts';

const MOST_POSTAGE = 50;

const isMoreThanPostage = ({ value, currency }: Amount) => (inDollars(value, currency!) ?? 0) > MOST_POSTAGE;

/** The implausible discount that has no price to work from: something valuable for "just the postage". */
export function giveaway(scene: Scene): Finding[] {
  const { offer, pairs, title, deals, amounts, bar } = scene;
  const alone = offer
    .filter(({ studied }) => studied)
    .map((passage) => ({ is: passage.is, passages: [passage] }));
  const [first, last] = best([...alone, ...pairs], ({ is }) => is.giveaway, bar - 0.1)?.passages ?? [];
  if (!first) return [];

  const { isBranded, isElectronic } = goodsAt(scene, first);
  const named = [first, last ?? first, title ?? first].map(({ text }) => text).join(' ');
  const isValuable =
    isBranded ||
    isElectronic ||
    findBrands(named).some(({ brand }) => brand.tier !== 'everyday' && !brand.isWord) ||
    amounts.some((amount) => amount.kind === 'former' && isMoreThanPostage(amount));
  // Goods with a price of their own are not being given away, whatever else comes free.
  const isPriced = deals.some(({ asking }) => asking.passage !== first && isMoreThanPostage(asking));
  if (!isValuable || isPriced) return [];
  return [
    {
      category: 'implausible_discount',
      severity: 'high',
      ...citing(first, last),
      summaryKey: 'price_too_low',
    },
  ];
}
