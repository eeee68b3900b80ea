import { couldBeSameCurrency } from '../lexicon/prices.ts';
import type { Block } from '../listing.ts';
import type { Amount } from './amounts.ts';
import { best } from './passages.ts';

/** One item's price, with the old price or stated cut that stands with it. */
export interface Deal {
  asking: Amount;
  former?: Amount;
  /** The amounts that show the cut, in reading order. */
  evidence: Amount[];
  percentOff: number;
  /** The cut is both stated and worked out, so it cannot be a misreading. */
  confirmed: boolean;
}

/** Percentage points. */
const AGREEMENT = 3;
const SEEMS_OLD = 0.4;
/** Of a picture's width or height. */
const MAX_GAP = 0.08;

const inOneCurrency = ({ currency: a }: Amount, { currency: b }: Amount) =>
  a !== undefined && b !== undefined && (a === b || couldBeSameCurrency(a, b));

function areNear({ box: a }: Block, { box: b }: Block): boolean {
  if (!a || !b) return true;
  const gap = (from: 'x' | 'y', size: 'w' | 'h') =>
    Math.max(a[from] - b[from] - b[size], b[from] - a[from] - a[size]);
  return gap('x', 'w') < MAX_GAP && gap('y', 'h') < MAX_GAP;
}

/** How far apart two amounts stand; Infinity where they are not about one item. */
function distance(a: Amount, b: Amount): number {
  const [first, second] = [a.passage.block, b.passage.block];
  if (first === second) return Math.max(a.start - b.end, b.start - a.end);
  const blocksApart = Math.abs(a.passage.place - b.passage.place);
  return first.group === second.group &&
    first.picture === second.picture &&
    blocksApart <= 2 &&
    areNear(first, second)
    ? 100 * blocksApart
    : Infinity;
}

const nearest = (to: Amount, among: Amount[]) => best(among, (other) => -distance(to, other));

const isAlone = ({ start, end, passage }: Amount) => end - start >= passage.block.text.length - 2;

function touch(a?: Amount, b?: Amount): boolean {
  if (!a || !b || !inOneCurrency(a, b)) return false;
  if (a.passage.block === b.passage.block) {
    return (
      a.passage.block.text.slice(a.end, b.start).trim() === '' ||
      (a.passage === b.passage && a.scores.former + b.scores.former > SEEMS_OLD)
    );
  }
  return a.passage.block.box !== undefined && distance(a, b) === 100 && isAlone(a) && isAlone(b);
}

/** Of exactly two prices that stand together, the larger is the old one, whether or not it is struck. */
function sortPairs(amounts: Amount[]): Amount[] {
  const prices = amounts.filter(({ kind }) => kind === 'asking' || kind === 'former');
  const kinds = new Map<Amount, Amount['kind']>();
  prices.forEach((a, i) => {
    const b = prices[i + 1];
    if (!b || a.value === b.value || !touch(a, b) || touch(prices[i - 1], a) || touch(b, prices[i + 2]))
      return;
    kinds.set(a, a.value > b.value ? 'former' : 'asking').set(b, a.value > b.value ? 'asking' : 'former');
  });
  // With no other price in sight, an "old" price that is not struck through is the price.
  const [only, another] = prices;
  if (only && !another && !only.passage.block.struck) kinds.set(only, 'asking');
  return amounts.map((amount) => ({ ...amount, kind: kinds.get(amount) ?? amount.kind }));
}

export function findDeals(found: Amount[]): Deal[] {
  const amounts = sortPairs(found);
  const askings = amounts.filter(({ kind }) => kind === 'asking');
  // An old price or a cut belongs to the one price that stands nearest to it.
  const owners = new Map(amounts.map((amount) => [amount, nearest(amount, askings)]));

  return askings.map((asking) => {
    const own = amounts.filter((amount) => owners.get(amount) === asking);
    const former = nearest(
      asking,
      own.filter(
        (other) => other.kind === 'former' && inOneCurrency(other, asking) && other.value > asking.value,
      ),
    );
    const stated = nearest(
      asking,
      own.filter(({ kind, currency, value }) => kind === 'saving' && !currency && value < 100),
    );
    const saved = nearest(
      asking,
      own.filter((other) => other.kind === 'saving' && inOneCurrency(other, asking)),
    );
    const isComparable = asking.isAmbiguous === (former ?? saved)?.isAmbiguous;
    const full = isComparable ? (former?.value ?? (saved && saved.value + asking.value)) : undefined;
    const cuts = [full && 100 * (1 - asking.value / full), stated?.value].filter((cut) => cut !== undefined);
    const used = [asking, former ?? saved, stated];
    return {
      asking,
      former,
      evidence: amounts.filter((amount) => used.includes(amount)),
      // Where the two disagree, one is misread or mispaired, and the smaller wrongs nobody.
      percentOff: cuts.length ? Math.round(Math.min(...cuts)) : 0,
      confirmed: cuts.length === 2 && Math.abs(cuts[0]! - cuts[1]!) <= AGREEMENT,
    };
  });
}
