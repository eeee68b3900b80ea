import type { Span } from '../listing.ts';
import { NUMBER, numberValue } from './amounts.ts';
import { findBarePrices, NUMBER_LABEL } from './bare-prices.ts';
import { CURRENCY_SIGNS } from './currencies.ts';
import { withStatedCurrency, withThreeDecimals } from './price-context.ts';

export { parseAmount } from './amounts.ts';
export { couldBeSameCurrency, inDollars } from './currencies.ts';

export interface Price extends Span {
  amount: number;
  /** The sign, code or word as written (or as "VB" or "ono" implies it), which is what `inDollars` takes. */
  currency: string;
  /** "$1.125" is 1125 in Chile and 1.125 in the US. Where the text does not tell, this is the smaller. */
  otherReading?: number;
}

export interface Percent extends Span {
  percent: number;
  negative: boolean;
}

interface Token extends Span {
  text: string;
  isSign: boolean;
}

/** Signs that follow the amount, and signs that lead it; elsewhere they are ordinary words or model names. */
const TRAILS_ONLY = /^(?:(?!euro?$)[a-zó]{4,}|franken|lei|yen|ft|tl|đ|円|元|원)$/i;
const LEADS_ONLY = /^(?:RM|Rp\.?|S\/\.?|S?Fr\.)$/;
/** Also words or model names, so believed only beside a number written as money. */
const DOUBTFUL = /^(?:R|TRY|PEN|PHP|COP|RON)$/;

function signPattern(sign: string): string {
  const cases = /^[a-z]|^Rs/i.test(sign) && !/^[A-Z]{2,3}$|^F/.test(sign) ? variants(sign) : [sign];
  const body = cases.map((text) => text.replace(/[$./]/g, '\\$&')).join('|');
  const isLetter = (char = '') => /[\p{sc=Latin}\p{sc=Cyrillic}]/u.test(char);
  return `${isLetter(sign[0]) ? '(?<!\\p{L})' : ''}(?:${body})${isLetter(sign.at(-1)) ? '(?!\\p{L})' : ''}`;
}

function variants(sign: string): string[] {
  return [sign, sign.toUpperCase(), sign.charAt(0).toUpperCase() + sign.slice(1)];
}

const SIGN = CURRENCY_SIGNS.toSorted((a, b) => b.length - a.length)
  .map(signPattern)
  .join('|');
const TOKEN = new RegExp(
  String.raw`(?<sign>${SIGN})|(?<!\d)${NUMBER}(?!\d)(?:[.,] ?[-–—]{1,2}(?!\d)|(?<![$£€] ?[\d.,]{1,9})k(?= ?(?:€|[$£](?! ?\d)|euro?s?\b)))?`,
  'gu',
);

function tokenize(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
    text: match[0],
    isSign: match.groups?.sign !== undefined,
  }));
}

/** Runs in which signs and numbers alternate with at most a space between them. */
function chains(text: string): Token[][] {
  const runs: Token[][] = [];
  let previous: Token | undefined;
  for (const token of tokenize(text)) {
    const continues =
      previous && previous.isSign !== token.isSign && /^\s?$/.test(text.slice(previous.end, token.start));
    if (continues) runs.at(-1)?.push(token);
    else runs.push([token]);
    previous = token;
  }
  return runs;
}

const hasCents = (token: Token) => /[.,](?:\d\d| ?[-–—]+)$/.test(token.text);

const isDoubtful = (sign: Token, number: Token) => DOUBTFUL.test(sign.text) && !/[., ]\d\d/.test(number.text);

/** Whether a sign between two numbers belongs to the second, as in "Size 10 $25" but not "25 € 2 left". */
function leads(before: Token, sign: Token, after: Token, afterHasOwnSign: boolean): boolean {
  const touchesBefore = before.end === sign.start;
  const touchesAfter = sign.end === after.start;
  if (touchesBefore !== touchesAfter) return touchesAfter;
  if (afterHasOwnSign && /€|EUR|zł|kr/i.test(sign.text)) return false;
  if (hasCents(before) !== hasCents(after)) return hasCents(after);
  return !afterHasOwnSign && /[$£₹¥]|^R|^CHF/.test(sign.text);
}

function withoutLabelledNumber(text: string, number: Token): Token {
  const space = number.text.search(/ \d{3}/);
  if (space < 0 || !NUMBER_LABEL.test(text.slice(Math.max(0, number.start - 14), number.start)))
    return number;
  return { ...number, start: number.start + space + 1, text: number.text.slice(space + 1) };
}

/** "$25 100 sold": a spaced group that a word follows is a count, not part of the amount. */
function withoutFollowingNumber(text: string, sign: Token, number: Token): Token {
  const isCounted =
    /^\+|^ ?\p{L}/u.test(text.slice(number.end, number.end + 2)) && !number.text.endsWith('000');
  const space = number.text.search(/ \d{3}/);
  if (space < 0 || !/[$£₹]/.test(sign.text) || hasCents(number) || !isCounted) return number;
  return { ...number, end: number.start + space, text: number.text.slice(0, space) };
}

function toPrice(sign: Token, number: Token): Price {
  return {
    start: Math.min(sign.start, number.start),
    end: Math.max(sign.end, number.end),
    amount: numberValue(number.text.replace(/\D+$/, '')) * (number.text.endsWith('k') ? 1000 : 1),
    currency: sign.text,
  };
}

function leadingPrice(text: string, sign: Token, number: Token): Price | null {
  const after = text.slice(number.end, number.end + 8);
  // The Peruvian "S/" also occurs in lists of models and sizes, such as "5S/6".
  if (sign.text.startsWith('S/') && /[\d/]/.test(text.charAt(sign.start - 1))) return null;
  if (TRAILS_ONLY.test(sign.text) || /^ ?%/.test(after)) return null;
  // "EUR 42" is as often a shoe size, and "R5" or "RM750x" a model.
  if (/^EUR?$/i.test(sign.text) && /^(?:3[4-9]|4\d)(?:[.,]5)?$/.test(number.text)) {
    if (
      /size|gr(?:öße|\.)|taille|talla|taglia|maat|\bU[KS]\b/i.test(
        text.slice(Math.max(0, sign.start - 16), number.end + 8),
      )
    )
      return null;
  }
  if (/\p{L}$/u.test(sign.text) && /^\p{L}/u.test(after)) return null;
  if (isDoubtful(sign, number)) return null;
  const price = toPrice(sign, withoutFollowingNumber(text, sign, number));
  if (/^k\b/i.test(after)) return { ...price, end: price.end + 1, amount: price.amount * 1000 };
  const cents = hasCents(number) ? undefined : /^[.,] (\d\d)(?:$| ?[^\p{L}\d\s%.,])/u.exec(after)?.[1];
  return cents ? { ...price, end: price.end + 4, amount: Number(`${price.amount}.${cents}`) } : price;
}

function trailingPrice(text: string, written: Token, sign: Token): Price | null {
  const number = withoutLabelledNumber(text, written);
  if (LEADS_ONLY.test(sign.text) && !hasCents(number)) return null;
  if (isDoubtful(sign, number) || /\p{Lu}/u.test(text.charAt(number.start - 1))) return null;
  const price = toPrice(sign, number);
  // "118, 99 €" standing alone is one price whose cents were set apart.
  const opening = text.slice(0, Math.min(number.end, 16));
  if (/^\d+(?:\.\d{3})?, \d\d$/.test(opening)) return { ...price, start: 0, amount: numberValue(opening) };
  // "6 Ft" is a length; nothing costs so few forints.
  return sign.text === 'Ft' && price.amount < 200 ? null : price;
}

function pricesInChain(text: string, chain: Token[]): Price[] {
  const prices: Price[] = [];
  let takenUpTo = -1;
  chain.forEach((sign, at) => {
    if (!sign.isSign) return;
    const before = at - 1 > takenUpTo ? chain[at - 1] : undefined;
    const after = chain[at + 1];
    const afterHasOwnSign = chain.length % 2 === 0 && !chain[0]?.isSign && at + 2 < chain.length;
    if (before && after && isSplitByEuroSign(before, sign, after) && chain[at + 2]?.start !== after.end) {
      const price = toPrice(sign, withoutLabelledNumber(text, before));
      prices.push({ ...price, end: after.end, amount: Number(`${price.amount}.${after.text}`) });
      takenUpTo = at + 1;
      return;
    }
    const trailing = before ? trailingPrice(text, before, sign) : null;
    const leading = after ? leadingPrice(text, sign, after) : null;
    const isLeading =
      before && after && trailing && leading ? leads(before, sign, after, afterHasOwnSign) : !trailing;
    const price = isLeading ? leading : trailing;
    if (!price) return;
    prices.push(price);
    takenUpTo = isLeading ? at + 1 : at;
  });
  return prices;
}

/** "12€99" */
function isSplitByEuroSign(before: Token, sign: Token, after: Token): boolean {
  const touches = before.end === sign.start && sign.end === after.start;
  return sign.text === '€' && touches && !hasCents(before) && /^\d\d$/.test(after.text);
}

/** Amounts that carry a currency, in running text. */
export function findPrices(text: string): Price[] {
  if (!/\d/.test(text)) return [];
  const signed: Price[] = [];
  for (const price of chains(text).flatMap((chain) => pricesInChain(text, chain))) {
    const freeFrom = signed.at(-1)?.end ?? 0;
    if (price.start >= freeFrom) signed.push(withStatedCurrency(text, price, freeFrom));
  }
  return withThreeDecimals(text, withBarePrices(text, signed));
}

function withBarePrices(text: string, signed: Price[]): Price[] {
  const taken = new Uint8Array(text.length);
  const claims = ({ start, end }: Price) =>
    !taken.subarray(start, end).includes(1) && taken.fill(1, start, end);
  return [...signed, ...findBarePrices(text)].filter(claims).sort((a, b) => a.start - b.start);
}

// A dash is a minus when it is not the middle of a range such as "20-70%" or "20% - 70%".
const PERCENT =
  /(?<minus>(?<![\d%]|(?<![\d.,])\d{1,2} ?%? )[-−–] ?)?(?<!\d|\d[.,])(?<value>\d{1,3}(?:[.,]\d{1,2})?)\s?(?:[%％]|(?:percent|per cent|prozent|procent|pour ?cent|por ?cien?to|por cento|per ?cento)\b)/giu;

export function findPercents(text: string): Percent[] {
  return Array.from(text.matchAll(PERCENT), ({ 0: whole, index, groups }) => ({
    start: index,
    end: index + whole.length,
    percent: numberValue(groups?.value ?? ''),
    negative: groups?.minus !== undefined,
  }));
}
