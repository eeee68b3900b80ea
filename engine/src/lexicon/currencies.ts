import { hostOf } from './host.ts';

/** Code, rough dollars per unit, countries that use it, and the signs and words that may mean it. */
const CURRENCIES: [string, number, string, string][] = [
  ['USD', 1, 'us', '$ US$ U$S U$ dollar dollars dólares dolares dlls dollari bucks'],
  ['EUR', 1.1, '', '€ euro euros eur'],
  ['GBP', 1.3, '', '£ ₤ quid'],
  ['CHF', 1.15, 'ch', 'Fr. SFr. Franken'],
  ['CAD', 0.73, 'ca', '$ C$ CA$ CAD$ CDN$'],
  ['AUD', 0.66, 'au', '$ A$ AU$ AUD$'],
  ['NZD', 0.6, 'nz', '$ NZ$'],
  ['SGD', 0.75, 'sg', '$ S$ SG$'],
  ['HKD', 0.13, 'hk', '$ HK$'],
  ['TWD', 0.031, 'tw', '$ NT$ 元'],
  ['MXN', 0.055, 'mx', '$ MX$ Mex$ pesos'],
  ['ARS', 0.001, 'ar', '$ AR$ pesos'],
  ['CLP', 0.0011, 'cl', '$ CLP$ pesos'],
  ['COP', 0.00025, 'co', '$ COL$ pesos'],
  ['UYU', 0.025, 'uy', '$ $U pesos'],
  ['BRL', 0.18, 'br', 'R$ reais'],
  ['PEN', 0.27, 'pe', 'S/ S/. soles'],
  ['INR', 0.012, 'in', '₹ ₨ Rs Rs. rupees'],
  ['PKR', 0.0036, 'pk', '₨ Rs Rs. rupees'],
  ['LKR', 0.0033, 'lk', '₨ Rs Rs. rupees'],
  ['BDT', 0.0085, '', '৳'],
  ['JPY', 0.0067, 'jp', '¥ ￥ 円 yen'],
  ['CNY', 0.14, 'cn', '¥ ￥ 元 RMB yuan'],
  ['KRW', 0.00073, '', '₩ 원'],
  ['IDR', 0.000062, '', 'Rp Rp.'],
  ['MYR', 0.22, '', 'RM'],
  ['THB', 0.029, '', '฿ baht'],
  ['VND', 0.00004, '', '₫ đ'],
  ['PHP', 0.018, 'ph', '₱ pesos'],
  ['SEK', 0.1, 'se', 'kr kr. kronor'],
  ['NOK', 0.095, 'no', 'kr kr. kroner'],
  ['DKK', 0.15, 'dk', 'kr kr. kroner'],
  ['ISK', 0.0075, 'is', 'kr kr.'],
  ['PLN', 0.26, '', 'zł'],
  ['CZK', 0.044, '', 'Kč'],
  ['HUF', 0.0028, '', 'Ft'],
  ['RON', 0.22, '', 'lei'],
  ['BGN', 0.56, '', 'лв'],
  ['RUB', 0.011, '', '₽ руб рублей'],
  ['UAH', 0.024, '', '₴ грн'],
  ['TRY', 0.027, '', '₺ TL'],
  ['ILS', 0.28, '', '₪'],
  ['AED', 0.27, '', 'dirhams'],
  ['SAR', 0.27, '', '﷼'],
  ['EGP', 0.02, '', 'E£'],
  ['ZAR', 0.055, '', 'R'],
  ['NGN', 0.00065, '', '₦'],
  ['KES', 0.0077, '', 'KSh'],
];

const currencies = CURRENCIES.map(([code, dollars, country, signs]) => ({
  dollars,
  country,
  signs: [code, ...signs.split(' ')],
}));

export const CURRENCY_SIGNS = [...new Set(currencies.flatMap(({ signs }) => signs))];

const bySign = new Map(
  CURRENCY_SIGNS.map((sign) => [sign.toLowerCase(), currencies.filter(({ signs }) => signs.includes(sign))]),
);
const readingsOf = (sign: string) => bySign.get(sign.toLowerCase()) ?? [];

export const isAmbiguous = (sign: string): boolean => readingsOf(sign).length > 1;

/** False for "kr" and "€", or "USD" and "MXN": such amounts are never an old and a new price. */
export function couldBeSameCurrency(one: string, other: string): boolean {
  return readingsOf(one).some((currency) => readingsOf(other).includes(currency));
}

/** Whether a code or word names some of the currencies that a sign may mean. */
export function narrows(code: string, sign: string): boolean {
  return couldBeSameCurrency(code, sign) && readingsOf(code).length < readingsOf(sign).length;
}

/**
 * Good for an order of magnitude only. An ambiguous sign is read by the host's country, or else as its
 * dearest currency, so that doubt never makes an offer look too cheap.
 */
export function inDollars(amount: number, currency: string, url?: string | null): number | null {
  const readings = readingsOf(currency);
  if (readings.length === 0) return null;
  const suffix = url ? hostOf(url)?.suffix : null;
  // A bare .co is sold worldwide and says nothing of Colombia.
  const hostCountry = suffix === 'co' ? undefined : suffix?.split('.').at(-1);
  const local = readings.find(({ country }) => country === hostCountry);
  return amount * (local?.dollars ?? Math.max(...readings.map(({ dollars }) => dollars)));
}
