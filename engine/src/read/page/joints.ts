import { ancestorsOf } from './headline.ts';
import type { Hint } from './hints.ts';
import type { Part } from './layout.ts';

/** A piece of text between tags, trimmed. */
export interface Run {
  text: string;
  part: Part;
  /** The part that strikes it through. */
  struck: Part | null;
  /** What stands before it: white space, the edge of a cell, two elements side by side, or one bare tag. */
  gap: 'space' | 'cell' | 'siblings' | 'tag';
}

const WHOLE_AMOUNT = /(?:^|[^\d.,])(\d{1,3}(?:[.,]\d{3})+|\d+)$/;
const CENTS = /^\d\d(?:\s?(?:\p{Sc}|\*).{0,3})?$/u;
const CURRENCY = /\p{Sc}/u;

export const isNamed = (part: Part, hint: Hint, reach: number): boolean =>
  part.hints.has(hint) || ancestorsOf(part, reach).some(({ hints }) => hints.has(hint));

/** What the shopper sees between a run and the one before it: nothing, a space or a decimal mark. */
export function jointBefore(runs: Run[], index: number): string {
  const [left, right] = [runs[index - 1], runs[index]];
  if (!left || !right) return '';
  if (left.struck !== right.struck && !/^[.,;:)]/.test(right.text) && !left.text.endsWith('(')) return ' ';
  const lead = (runs[index - 2]?.text.slice(-4) ?? '') + left.text.slice(-20);
  const inPrice = priceJoint(left, right, lead, runs[index + 1]?.text ?? '');
  if (inPrice !== null) return inPrice;
  if (right.gap === 'space' || right.gap === 'cell') return ' ';
  return areApart(left, right) ? ' ' : '';
}

function priceJoint(left: Run, right: Run, lead: string, next: string): string | null {
  if (right.gap === 'cell' || isNamed(right.part, 'timer', 4)) return null;
  const namedCents = isNamed(right.part, 'cents', 1);
  if (/\d$/.test(left.text) && /^[.,](?:\d\d(?!\d)|-|$)/.test(right.text)) return '';
  if (!CENTS.test(right.text)) return null;
  if (/\d[.,]$/.test(lead) && (namedCents || left.text.length <= 12)) return '';
  const whole = WHOLE_AMOUNT.exec(left.text.slice(-20))?.[1];
  if (!whole) return null;
  const priced = CURRENCY.test(lead + right.text + next.charAt(0)) || isNamed(right.part, 'price', 2);
  // Two amounts that each have their own currency sign are two prices.
  const twoPrices = CURRENCY.test(lead) && CURRENCY.test(right.text);
  if (twoPrices || !(namedCents || (priced && right.gap !== 'space'))) return null;
  if (/[.,]/.test(whole)) return whole.includes(',') ? '.' : ',';
  return /(?<!R)[$£₹¥]/.test(lead) ? '.' : ',';
}

function areApart(left: Run, right: Run): boolean {
  const [end, start] = [left.text.slice(-2), right.text.slice(0, 2)];
  if (/^[.,:;!?)\]%’'”*/]/.test(start) || /[([“‘'/-]$/.test(end)) return false;
  const isField = ({ part }: Run) => part.tag === 'label';
  if (left.part.control !== right.part.control || isField(left) !== isField(right)) return true;
  if (/\d$/.test(end) && CURRENCY.test(start.charAt(0)))
    return right.gap === 'siblings' || !isNamed(right.part, 'cents', 1);
  if (/\d$/.test(end) && /^\d/.test(start) && right.part.tag === 'sup') return true;
  if (right.gap === 'tag') return /[.,]\d\d$/.test(left.text.slice(-3)) && /^[\p{L}\d-]/u.test(start);
  // Single characters are a sign, a separator, or a word or number set letter by letter.
  if (left.text.length === 1) return /^(?:[\p{L}\d]\d\d|\d\p{Lu}.)/u.test(end + start);
  if (isField(left) || !/\p{L}$/u.test(end) || !/^\p{L}/u.test(start)) return true;
  const startsWord = /^\p{Lu}/u.test(start) && (/\p{Ll}$/u.test(end) || /\p{Ll}$/u.test(start));
  return startsWord || (left.text.includes(' ') && right.text.includes(' '));
}
