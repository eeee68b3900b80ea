import { NUMBER, numberValue } from './amounts.ts';
import type { Price } from './prices.ts';

/** The label of a size, model or quantity, whose number is no price nor the thousands of one. */
export const NUMBER_LABEL =
  /(?:\b(?:size|gr|größe|taille|talla|taglia|tamanho|maat|eu|uk|qty|no|nr|model|iphone|ipad|pixel|series|playstation|ps|switch|jordan|max|pro|mini|gen|of|x)[.:]? |\p{L})$/iu;

/** Words of haggling stand for the currency of the country that uses them. */
const TERMS: [currency: string, term: RegExp][] = [
  ['£', /^(?:o\.?v?\.?n\.?o|or near(?:est)? offer)$/i],
  ['$', /^(?:o\.?b\.?o|or best offer)$/i],
];
const TERM = String.raw`o\.?v?\.?n\.?o|or near(?:est)? offer|o\.?b\.?o|or best offer|vh?b|festpreis|[àa] d[ée]battre|trattabili|negociables|n\.?o\.?t\.?k`;
const AMOUNT = String.raw`(?<![\p{L}\d]|\d[.,/-])(?<number>${NUMBER})(?<thousands>k\b)?(?<dash>[.,] ?[-–—]{1,2}(?!\d))?`;
const PATTERNS = [
  new RegExp(String.raw`${AMOUNT} ?\(?(?<term>${TERM})(?!\p{L})`, 'giu'),
  new RegExp(String.raw`(?<=\b(?:VH?B|Festpreis):? ?)${AMOUNT}(?![.,]?\d| ?[\p{L}%])`, 'gu'),
  new RegExp(String.raw`(?<![\p{L}\d]|\d[.,/-])(?<number>${NUMBER})(?<dash>,[-–—]{1,2})(?![\p{L}\d-])`, 'gu'),
];
const YEAR = /^(?:19[5-9][1-9]|20[0-2][1-9]|20[12]0)$/;
const LEAST_AMOUNT = 5;

/** Amounts that a private ad marks as money without a currency: "1.350,- VB", "150 ono", "5k obo". */
export function findBarePrices(text: string): Price[] {
  return PATTERNS.flatMap((pattern) => Array.from(text.matchAll(pattern))).flatMap(
    ({ index: start, groups }) => {
      const { number = '', thousands = '', dash = '', term = '' } = groups ?? {};
      const amount = numberValue(number) * (thousands ? 1000 : 1);
      const isLabelled = NUMBER_LABEL.test(text.slice(Math.max(0, start - 14), start));
      if (!dash && (amount < LEAST_AMOUNT || isLabelled || YEAR.test(number))) return [];
      const currency = TERMS.find(([, pattern]) => pattern.test(term))?.[0] ?? '€';
      return [{ start, end: start + (number + thousands + dash).length, amount, currency }];
    },
  );
}
