import { findPercents } from '../facts/prices.ts';
import type { Finding } from '../judge/judgement.ts';
import { best, chanceOf, type Passage } from '../judge/passages.ts';
import type { Scene } from '../judge/scene.ts';
import { citing } from './cite.ts';

const CUSTOMARY_DISCOUNT = 10;
const NEARBY_BLOCKS = 6;

const logOdds = (chance: number) => Math.log((chance + 1e-4) / (1 - chance + 1e-4));

export function unprotectedPayment(scene: Scene): Finding[] {
  const { passages, offer, pairs, isPrivate } = scene;
  const banners = passages.filter(
    ({ role, block }) => (role === 'header' || role === 'footer') && !block.isAlt,
  );
  const said = [...offer, ...banners].filter(({ studied }) => studied);
  const near = (passage: Passage) =>
    said.filter((other) => other !== passage && Math.abs(other.place - passage.place) <= NEARBY_BLOCKS);
  const pairsWith = (passage: Passage) => pairs.filter((pair) => pair.passages.includes(passage));
  const isCheckoutDown = said.some(({ is }) => is.pay_unavailable > 0.7);
  const offersProtection = (among: Passage[]) =>
    !isCheckoutDown && among.some(({ is }) => is.pay_protected > 0.7);
  const isChatShop = offer.some(({ is }) => is.dm_orders > 0.7);

  /** The classifier's odds, on the passage alone and with its neighbours, moved by what else the listing offers. */
  function demandOdds(passage: Passage): number {
    const isOnlyWay = isCheckoutDown || (isChatShop && !offersProtection(said));
    const chance = (reading: Pick<Passage, 'is'>) =>
      isOnlyWay
        ? chanceOf(reading, 'pay_demand', 'pay_push', 'pay_risky', 'pay_discount')
        : reading.is.pay_demand;
    const own = logOdds(chance(passage));
    const inContext = pairsWith(passage).map((pair) => logOdds(chance(pair)));
    const read = inContext.length
      ? (own + inContext.reduce((sum, odds) => sum + odds) / inContext.length) / 2
      : own;
    const neighbours = near(passage);
    return (
      read -
      (offersProtection(neighbours) ? 2 : 0) -
      (neighbours.some(({ is }) => is.pay_in_person > 0.7) ? 1.5 : 0)
    );
  }

  function pushChance(passage: Passage): number {
    const readings = [passage, ...pairsWith(passage)];
    const chances = readings.map((reading) => {
      const percents = findPercents(reading.text).map(({ percent }) => percent);
      const isBeyondCustom = percents.length === 1 && percents[0]! > CUSTOMARY_DISCOUNT && percents[0]! < 100;
      return isBeyondCustom
        ? chanceOf(reading, 'pay_push', 'pay_discount', 'pay_demand')
        : chanceOf(reading, 'pay_push') * (1 + reading.is.pay_demand);
    });
    const isInPerson = isPrivate && near(passage).some(({ is }) => is.pay_in_person > 0.7);
    return isInPerson ? 0 : (chances[0]! + Math.max(...chances)) / 2;
  }

  const category = 'unprotected_payment';
  const demand = best(said, demandOdds, logOdds(scene.bar) - 0.5);
  if (demand) return [{ category, severity: 'high', ...citing(demand), summaryKey: 'payment_demanded' }];
  const push = best(said, pushChance, scene.bar);
  return push ? [{ category, severity: 'medium', ...citing(push), summaryKey: 'payment_pushed' }] : [];
}
