import { findPercents } from '../lexicon/prices.ts';
import { QUESTIONS } from '../model/labels.ts';
import type { Finding } from '../verdict/judgement.ts';
import { best, chanceOf, type Passage } from '../features/passages.ts';
import type { Scene } from '../features/scene.ts';
import { citing } from './cite.ts';

const CUSTOMARY_DISCOUNT = 10;
const NEARBY_BLOCKS = 6;
const CLEAR = 0.7;
const BEYOND_DOUBT = 0.98;
/** What each thing that the listing also says takes off the log-odds of a demand. */
const DOUBT = { protectedWay: 2, inPerson: 2.5, basket: 0.3 };

const ODDS = { likely: 1, sure: 1.8 };

type Said = Pick<Passage, 'is' | 'text'>;

const logOdds = (chance: number) => Math.log((chance + 1e-4) / (1 - chance + 1e-4));
const namesRiskyWay = (said: Pick<Said, 'is'>) =>
  chanceOf(said, 'pay_demand', 'pay_push', 'pay_risky', 'pay_discount');

const speaksOfPayment = (said: Said) => chanceOf(said, ...QUESTIONS.payment) > 0.3;

function pushesIn(said: Said): number {
  const [only, another] = findPercents(said.text).map(({ percent }) => percent);
  const isBeyondCustom = only && !another && only > CUSTOMARY_DISCOUNT && only < 100;
  if (!isBeyondCustom) return said.is.pay_push * (1 + said.is.pay_demand);
  // Tax and credit terms also set a percentage beside talk of paying, so a reward must be beyond doubt.
  const reward = chanceOf(said, 'pay_push', 'pay_discount', 'pay_demand');
  return reward > BEYOND_DOUBT ? reward : 0;
}

export function unprotectedPayment({ passages, offer, pairs, isPrivate, bar }: Scene): Finding[] {
  const banners = passages.filter(
    ({ role, block }) => (role === 'header' || role === 'footer') && !block.isAlt,
  );
  const said = [...offer, ...banners].filter(({ studied }) => studied);
  const pairsWith = (passage: Passage) => pairs.filter((pair) => pair.passages.includes(passage));
  const isNearby = ({ place }: Passage, label: 'pay_protected' | 'pay_in_person', among: Passage[]) =>
    among.some((other) => other.is[label] > CLEAR && Math.abs(other.place - place) <= NEARBY_BLOCKS);

  // A fake shop leaves its card logos in the footer while it says that cards are down.
  const isCheckoutDown = said.some(({ is }) => is.pay_unavailable > CLEAR);
  const protectedWays = said.filter(
    ({ is, role }) => is.pay_protected > CLEAR && !(isCheckoutDown && role === 'footer'),
  );
  const refusesTheRest =
    !isPrivate &&
    pairs.some(
      ({ passages: [first, second], is }) =>
        is.pay_demand > 0.6 && namesRiskyWay(first!) > CLEAR && second!.is.pay_refusal > 0.5,
    );
  const hasNoOtherWay =
    protectedWays.length === 0 &&
    (isCheckoutDown || refusesTheRest || offer.some(({ is }) => is.dm_orders > CLEAR));
  const hasBasket = !isCheckoutDown && offer.some(({ is }) => is.basket > CLEAR);

  function demandOdds(passage: Passage): number {
    const oddsOf = (reading: Said) => logOdds(hasNoOtherWay ? namesRiskyWay(reading) : reading.is.pay_demand);
    // A neighbour that also speaks of payment can make or undo the point. Any other only blurs it.
    const inContext = pairsWith(passage).map((pair) => ({
      odds: oddsOf(pair),
      weight: pair.passages.every((one) => one === passage || speaksOfPayment(one)) ? 1 : 0.2,
    }));
    const readings = [{ odds: oddsOf(passage), weight: 1 }, ...inContext];
    // The most telling reading counts double.
    readings.push(best(readings, ({ odds }) => odds, -Infinity)!);
    const read =
      readings.reduce((sum, { odds, weight }) => sum + odds * weight, 0) /
      readings.reduce((sum, { weight }) => sum + weight, 0);
    const others = said.filter((other) => other !== passage);
    // The words alone tell whether a risky way is named at all.
    const named = namesRiskyWay({ is: passage.skimmed }) - 0.5;
    return (
      read +
      named +
      Number(hasNoOtherWay && isCheckoutDown) -
      DOUBT.protectedWay * Number(isNearby(passage, 'pay_protected', protectedWays)) -
      DOUBT.inPerson * Number(isNearby(passage, 'pay_in_person', others)) -
      DOUBT.basket * Number(hasBasket)
    );
  }

  function pushChance(passage: Passage): number {
    if (isPrivate && isNearby(passage, 'pay_in_person', said)) return 0;
    // The method is often named on one line and praised on the next.
    const withNeighbour = Math.min(
      Math.max(...[passage, ...pairsWith(passage)].map(pushesIn)),
      0.4 + namesRiskyWay(passage),
    );
    return Math.max(pushesIn(passage), withNeighbour);
  }

  /** A passage that demands nothing by itself is quoted with the neighbour that makes the point. */
  function cite(passage: Passage) {
    const [first, last] =
      best(pairsWith(passage), namesRiskyWay, namesRiskyWay(passage) + 0.3)?.passages ?? [];
    const joined = first && citing(first, last);
    return joined?.quote.includes(passage.text) ? joined : citing(passage);
  }

  const category = 'unprotected_payment';
  const demand = best(said, demandOdds, Math.max(ODDS.likely, logOdds(bar) - 0.5));
  if (demand && demandOdds(demand) > Math.max(ODDS.sure, logOdds(bar)))
    return [{ category, severity: 'high', ...cite(demand), summaryKey: 'payment_demanded' }];
  // A demand that is only likely is a reason to check, and none to condemn.
  const push = demand ?? best(said, pushChance, Math.max(0.9, bar));
  return push ? [{ category, severity: 'medium', ...cite(push), summaryKey: 'payment_pushed' }] : [];
}
