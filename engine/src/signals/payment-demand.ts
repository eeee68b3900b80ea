import type { ListingFeatures } from '../features/index.ts';
import { around, claimOdds, highest, oddsOf, REACH } from '../features/measures.ts';
import { best, chanceOf, isSellers, type Passage, says } from '../features/passages.ts';
import { RISKY_PAYMENT } from '../features/topics.ts';
import { candidatesFor } from '../features/windows.ts';
import { findUnprotectedMethod, namesPaymentMethod, speaksOfMoney } from '../lexicon/payment-methods.ts';
import { findPercents } from '../lexicon/prices.ts';
import type { Decision } from '../model/decision.ts';
import type { Label } from '../model/labels.ts';
import { citing, citingWith } from './cite.ts';
import { onlyReported, seenFirst } from './claims.ts';
import type { Citation, Finding, Signal } from './finding.ts';
import { CUSTOMARY_DISCOUNT } from './severity.ts';

const namesMethod = ({ text }: { text: string }) => findUnprotectedMethod(text) !== undefined;

const percentIn = ({ text }: Passage) =>
  Math.max(
    0,
    ...findPercents(text)
      .map(({ percent }) => percent)
      .filter((percent) => percent < 100),
  );

const isCustomaryDiscount = (passage: Passage) =>
  percentIn(passage) > 0 &&
  percentIn(passage) <= CUSTOMARY_DISCOUNT &&
  says(passage, 'pay_discount', 'pay_protected');

function sharedFeatures(passage: Passage, features: ListingFeatures) {
  const { scores, input } = passage;
  const others = (reach: number) => around(passage, features, reach).filter((other) => other !== passage);
  const story = around(passage, features, REACH.story);
  const isRisky = chanceOf(scores, RISKY_PAYMENT);
  const clauses = passage.clauses.length > 0 ? passage.clauses : [passage];
  const inAnyClause = (among: typeof clauses, ...labels: Label[]) =>
    Math.max(0, ...among.map((clause) => chanceOf(clause.scores, labels)));
  const naming = clauses.filter(namesMethod);
  return {
    for: {
      readsAsRisky: oddsOf(scores, RISKY_PAYMENT),
      wordsAreRisky: oddsOf(passage.lexicalScores, RISKY_PAYMENT),
      namesMethod: findUnprotectedMethod(input) !== undefined,
      methodsClauseIsRisky: inAnyClause(naming, ...RISKY_PAYMENT),
      aClauseDemands: inAnyClause(clauses, 'pay_demand'),
      methodNamedBeside: around(passage, features, REACH.beside).some(namesMethod),
      asksInAdvance: scores.fee_asked,
      advanceAskedNear: highest(others(REACH.near), 'fee_asked'),
      anotherDemandNear: highest(others(REACH.near), 'pay_demand'),
      checkoutIsDown: isRisky * highest(story, 'pay_unavailable'),
      ordersByChat: isRisky * highest(story, 'dm_orders'),
      goodsAreUnseen: isRisky * highest(story, 'unseen_goods', 'off_platform'),
      isSaidInChat: passage.role === 'seller',
    },
    against: {
      ...seenFirst(passage, features),
      ...onlyReported(passage, features),
      readsAsRefusal: scores.pay_refusal,
      methodsClauseRefuses: inAnyClause(naming, 'pay_refusal'),
      aClauseOffersSafeWay: inAnyClause(clauses, 'pay_protected', 'pay_in_person'),
      protectedWayBeside: highest(others(REACH.beside), 'pay_protected'),
      protectedWayNear: highest(others(REACH.near), 'pay_protected'),
      methodIsOneOption: highest(others(REACH.story).filter(namesMethod), 'pay_protected'),
      methodRefusedNear: highest(others(REACH.near), 'pay_refusal') * +(passage.role === 'seller'),
      noWordOfMoney: !speaksOfMoney(input),
      noWordOfMoneyBeside: !around(passage, features, REACH.beside).some((other) =>
        speaksOfMoney(other.input),
      ),
      isQuestion: passage.text.endsWith('?'),
      isControl: passage.block.controls !== undefined,
      inFooter: passage.role === 'footer',
    },
  };
}

/** Which passage makes an unprotected method the only way, or wants it before the goods are seen. */
export const PAYMENT_DEMAND: Decision<Passage, ListingFeatures> = {
  name: 'paymentDemand',
  features(passage, features) {
    const shared = sharedFeatures(passage, features);
    return { ...shared, for: { ...claimOdds(passage, ['pay_demand']), ...shared.for } };
  },
};

/** Which passage at least pushes one. */
export const PAYMENT_PUSH: Decision<Passage, ListingFeatures> = {
  name: 'paymentPush',
  features(passage, features) {
    const shared = sharedFeatures(passage, features);
    const percent = percentIn(passage);
    const rewards = chanceOf(passage.scores, ['pay_discount', 'pay_push']);
    return {
      for: {
        ...claimOdds(passage, ['pay_demand', 'pay_push']),
        ...shared.for,
        readsAsPush: passage.scores.pay_push,
        rewardsBeyondCustom: percent > CUSTOMARY_DISCOUNT && namesMethod(passage) ? rewards : 0,
      },
      against: {
        ...shared.against,
        rewardsAsIsCustomary: percent <= CUSTOMARY_DISCOUNT ? passage.scores.pay_discount : 0,
      },
    };
  },
};

const clearestOf = (ranked: Passage[]) => ranked.find(({ text }) => namesPaymentMethod(text)) ?? ranked[0];

/** The quote must name the method or ask for the money, so it may take in the neighbour that does. */
function citeMethod(passage: Passage, { passages }: ListingFeatures): Citation {
  if (namesMethod(passage)) return citing(passage);
  const neighbours = [passages[passage.index + 1], passages[passage.index - 1]];
  return citingWith(
    passage,
    neighbours.find((other) => other && other.role !== 'menu' && namesMethod(other)),
  );
}

/** A checkout whose only ways to pay are unprotected. */
function unprotectedCheckout({ passages }: ListingFeatures): Finding[] {
  const step = passages.findLast(
    (passage) => passage.isEncoded && isSellers(passage) && says(passage, 'checkout'),
  );
  const shown = passages.filter(
    ({ role, block }) => role === 'main' && block.picture === step?.block.picture,
  );
  if (!step || shown.some((passage) => says(passage, 'pay_protected', 'pay_in_person'))) return [];
  const way = best(
    shown.filter((passage) => namesMethod(passage) && says(passage, ...RISKY_PAYMENT)),
    ({ scores }) => chanceOf(scores, RISKY_PAYMENT),
  );
  return way ? [{ kind: 'checkout_unprotected', severity: 'high', ...citing(way) }] : [];
}

export const paymentDemand: Signal = (features, decisions) => {
  const candidates = candidatesFor(features.passages, RISKY_PAYMENT).filter(
    (passage) => !isCustomaryDiscount(passage),
  );
  const demand = clearestOf(decisions.rank(PAYMENT_DEMAND, candidates, features));
  const push = clearestOf(decisions.rank(PAYMENT_PUSH, candidates, features));
  const atCheckout = unprotectedCheckout(features);
  if (atCheckout.length > 0) return atCheckout;
  if (demand) return [{ kind: 'payment_demanded', severity: 'high', ...citeMethod(demand, features) }];
  return push ? [{ kind: 'payment_pushed', severity: 'medium', ...citeMethod(push, features) }] : [];
};
