import { isAmbiguous, narrows } from './currencies.ts';
import type { Price } from './prices.ts';

const CODE_AFTER = /^ ?\(?(\p{L}{3,8})(?!\p{L})/u;
const CODE_BEFORE = /(?<!\p{L})(\p{Lu}{3}|US|AU|CA|NZ|MX|HK|SG) $/u;

/** "$1,199 USD" and "AU $20": a code beside an ambiguous sign says which currency it is. */
export function withStatedCurrency(text: string, price: Price, freeFrom: number): Price {
  const { start, end, currency } = price;
  if (!isAmbiguous(currency)) return price;
  const before = CODE_BEFORE.exec(text.slice(Math.max(freeFrom, start - 5), start))?.[1];
  const leading = before?.length === 2 ? before + currency : before;
  if (before && leading && narrows(leading, currency))
    return { ...price, start: start - before.length - 1, currency: leading };
  const [written = '', trailing] = CODE_AFTER.exec(text.slice(end, end + 11)) ?? [];
  if (!trailing || !narrows(trailing, currency)) return price;
  return { ...price, end: written.includes('(') ? end : end + written.length, currency: trailing };
}

/** A last zero marks thousands written in a foreign way, since no shop prints it as a third decimal. */
const THREE_DIGITS = /^\D*\d{1,3}([.,])\d\d[1-9]\D*$/;
const DECIMAL_POINT = /^(?:£|GBP|CHF|₹|INR|A\$|AU\$|AUD|CA?\$|CAD|NZ\$|NZD)$/;
const DECIMAL_COMMA = /^(?:R\$|BRL|zł|PLN)$/;
const PER_UNIT = /^ ?\/ ?(?:l|kwh|st|pc|ud)/i;

/** "£3.355" is three pounds and "3.355 €" three thousand: the currency's habit decides, or the prices beside it. */
export function withThreeDecimals(text: string, prices: Price[]): Price[] {
  const writtenAs = ({ start, end }: Price) => text.slice(start, end);
  const decimalSeparators = new Set(
    prices.map(
      (price) => price.currency + /(?<=\d)[.,](?=\d\d?\D*$)|(?<=^\D*0)[.,]/.exec(writtenAs(price))?.[0],
    ),
  );
  return prices.map((price) => {
    const { amount, currency, end } = price;
    const separator = THREE_DIGITS.exec(writtenAs(price))?.[1];
    if (!separator || amount < 1000 || /k/i.test(writtenAs(price).replace(currency, ''))) return price;
    const isDecimal =
      (separator === '.' ? DECIMAL_POINT : DECIMAL_COMMA).test(currency) ||
      (separator === '.' && currency !== '€' && decimalSeparators.has(`${currency}.`)) ||
      (separator === ',' && currency === '€' && PER_UNIT.test(text.slice(end, end + 6)));
    if (isDecimal) return { ...price, amount: amount / 1000 };
    return separator === '.' && /^(?:\$|US\$|USD)$/.test(currency)
      ? { ...price, otherReading: amount / 1000 }
      : price;
  });
}
