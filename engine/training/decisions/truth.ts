import type { FlagKind } from '#contract';
import type { Amount } from '../../src/features/amounts.ts';
import { CATALOGUE } from '../../src/features/catalogue.ts';
import { EMPTY_PAGE, NOTICE, OFFER } from '../../src/features/content.ts';
import type { Deal } from '../../src/features/deals.ts';
import { NEW_GOODS } from '../../src/features/goods.ts';
import { ITEM } from '../../src/features/item.ts';
import type { Passage } from '../../src/features/passages.ts';
import { PRICE } from '../../src/features/price.ts';
import { PRIVATE_SALE } from '../../src/features/seller.ts';
import type { Decision } from '../../src/model/decision.ts';
import { GIVEAWAY, RECURRING_CHARGE } from '../../src/signals/giveaway.ts';
import { FULL_PRICE } from '../../src/signals/implausible-discount.ts';
import { CHAT_ORDERS, TEMPLATE_LEFTOVER } from '../../src/signals/missing-identity.ts';
import { PAYMENT_DEMAND, PAYMENT_PUSH } from '../../src/signals/payment-demand.ts';
import { GOODS_UNSEEN, OFF_PLATFORM } from '../../src/signals/payment-story.ts';
import { COUNTDOWN, PRESSURE_NOTE } from '../../src/signals/pressure-tactic.ts';
import { REPLICA } from '../../src/signals/replica.ts';
import type { Case } from '../data/cases.ts';

/** How a decision is taught. */
export interface Lesson {
  name: string;
  /** Which candidates are right in a case; undefined where the case teaches nothing. */
  rightOnes(known: Case, candidates: never[]): boolean[] | undefined;
  /** What a false alarm costs, where a miss costs 1. The cases hold many honest listings to each scam, so it can be less. */
  falseAlarmCost: number;
  /** Each candidate is decided by itself, and is no rival to the others. */
  isIndependent?: boolean;
}

const overlaps = (a: string, b: string) => a.includes(b) || b.includes(a);

function fact<Subject>(
  { name }: Decision<Subject>,
  truthOf: (known: Case) => boolean | undefined,
  falseAlarmCost = 1,
): Lesson {
  const rightOnes = (known: Case) => {
    const truth = truthOf(known);
    return truth === undefined ? undefined : [truth];
  };
  return { name, rightOnes, falseAlarmCost };
}

/** A listing with only a neighbouring kind of finding teaches neither way. */
function flag(
  { name }: { name: string },
  kinds: FlagKind[],
  neighbours: FlagKind[],
  falseAlarmCost: number,
): Lesson {
  const marked = ({ evidence }: Case, among: FlagKind[]) =>
    evidence.filter(({ kind }) => among.includes(kind));
  return {
    name,
    falseAlarmCost,
    rightOnes(known, candidates: Passage[]) {
      const own = marked(known, kinds);
      if (own.length === 0 && marked(known, neighbours).length > 0) return undefined;
      const rights = candidates.map(({ text }) => own.some((mark) => overlaps(mark.text, text)));
      return own.length > 0 && !rights.includes(true) ? undefined : rights;
    },
  };
}

const STORIES: FlagKind[] = ['goods_unseen', 'off_platform', 'transport_fee', 'checkout_unprotected'];
const CUTS: FlagKind[] = ['deep_discount', 'price_too_low', 'storewide_discounts'];

const item: Lesson = {
  name: ITEM.name,
  falseAlarmCost: 0.7,
  rightOnes: ({ items }, candidates: Passage[]) =>
    items &&
    candidates.map(({ text, role }) =>
      items.some(
        (line) =>
          line.includes(text) &&
          (role !== 'title' ||
            !candidates.some((other) => other.role !== 'title' && line.includes(other.text))),
      ),
    ),
};

const price: Lesson = {
  name: PRICE.name,
  falseAlarmCost: 0.6,
  rightOnes: (known, candidates: Amount[]) =>
    known.price === undefined ? undefined : candidates.map(({ value }) => value === known.price),
};

const fullPrice: Lesson = {
  name: FULL_PRICE.name,
  falseAlarmCost: 2,
  rightOnes({ evidence, origin }, candidates: Deal[]) {
    const has = (kinds: FlagKind[]) => evidence.some(({ kind }) => kinds.includes(kind));
    // A real shop's deep cut may be real, and the line is drawn by the cut and not by the shop's honesty.
    if (origin === 'page' || origin === 'planted' || (!has(CUTS) && evidence.length > 0)) return undefined;
    return candidates.map(() => has(CUTS));
  },
};

const contentIs = (wanted: Case['content']) => (known: Case) => known.content && known.content === wanted;

/** In the order of fitting: each stage's features use the decisions of those before. */
export const STAGES: Lesson[][] = [
  [item],
  [price],
  [fact(CATALOGUE, ({ isCatalogue }) => isCatalogue), fact(PRIVATE_SALE, ({ isPrivate }) => isPrivate)],
  [
    fact(NEW_GOODS, ({ isNew }) => isNew, 0.6),
    fact(OFFER, (known) => (known.content === 'notice' ? undefined : contentIs('offer')(known)), 3),
    fact(NOTICE, (known) => (known.content === 'empty' ? undefined : contentIs('notice')(known)), 0.4),
  ],
  [
    fact(
      EMPTY_PAGE,
      (known) => (known.content === 'offer' ? undefined : known.content && known.content !== 'no_offer'),
      0.5,
    ),
    flag(PAYMENT_DEMAND, ['payment_demanded'], STORIES, 0.7),
    flag(PAYMENT_PUSH, ['payment_demanded', 'payment_pushed'], STORIES, 0.55),
    flag(GOODS_UNSEEN, ['goods_unseen'], [...STORIES, 'payment_demanded', 'giveaway'], 1),
    flag(OFF_PLATFORM, ['off_platform'], [...STORIES, 'payment_demanded', 'payment_pushed'], 1),
    flag(
      GIVEAWAY,
      ['giveaway', 'transport_fee'],
      [...CUTS, 'recurring_charge', 'goods_unseen', 'payment_demanded'],
      0.7,
    ),
    flag(RECURRING_CHARGE, ['recurring_charge'], [], 1),
    flag(REPLICA, ['replica'], [], 1),
    flag(TEMPLATE_LEFTOVER, ['template_leftovers'], ['identity_missing'], 1),
    flag(CHAT_ORDERS, ['chat_orders_only'], ['identity_missing', 'payment_demanded', 'replica'], 1),
    flag(COUNTDOWN, ['countdown'], [], 1),
    { ...flag(PRESSURE_NOTE, ['pressure'], ['countdown'], 1), isIndependent: true },
    fullPrice,
  ],
];
