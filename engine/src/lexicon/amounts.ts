/** Digits with their separators. Spaces count only between groups of three, so "42 1 099" is two numbers. */
export const NUMBER =
  String.raw`(?:[1-9]\d{0,2}(?:[ \u00a0\u202f\u2009]\d{3}){1,4}(?!\d)(?:[.,]\d{1,2}(?!\d))?` +
  String.raw`|\d{1,15}(?:[.,'’]\d{1,24}){0,5})`;

/** The value of a NUMBER, whichever of the world's conventions it follows. */
export function numberValue(written: string): number {
  const compact = written.replace(/[\s'’]/g, '');
  const groups = compact.split(/[.,]/);
  const last = groups.pop() ?? '';
  const whole = groups.join('');
  const mixesSeparators = compact.includes('.') && compact.includes(',');
  const isThousands = last.length === 3 && !mixesSeparators && Number(whole) > 0 && groups[0]!.length <= 3;
  return Number(groups.length === 0 || isThousands ? whole + last : `${whole}.${last}`);
}

const FIRST_AMOUNT = new RegExp(
  String.raw`(?<![\p{L}\d])\.(?<fraction>\d{1,2})(?![.,]?\d)` +
    String.raw`|(?<!\d|\d[.,])(?<whole>${NUMBER})(?!\d|[.,]\d| ?%)(?:(?:[.,] |€ ?)(?<cents>\d\d)(?![.,]?\d| ?[%€]))?`,
  'u',
);
const FREE = /^\W*(?:free|gratis|grátis|gratuit|gratuito|kostenlos)\W*$/i;

/** The first amount in a text that is known to be a price, with or without a currency. */
export function parseAmount(text: string): number | null {
  const { whole, cents, fraction } = FIRST_AMOUNT.exec(text.replace(/\s+/g, ' '))?.groups ?? {};
  if (fraction) return Number(`0.${fraction}`);
  if (!whole) return FREE.test(text) ? 0 : null;
  const value = numberValue(whole);
  return cents && !/[.,]\d{1,2}$/.test(whole) ? Number(`${value}.${cents}`) : value;
}
