import fc from 'fast-check';
import { expect, test } from 'vitest';
import { couldBeSameCurrency, findPercents, findPrices, inDollars, parseAmount } from './prices.ts';

test.each([
  ['1.226 €', 1226],
  ['₹1,29,999', 129999],
  ['Rs. 499', 499],
  ['Rs.499', 499],
  ['1 099,00 €', 1099],
  ['49,-', 49],
  ['12€99', 12.99],
  ["CHF 1'299.–", 1299],
  ['$.45', 0.45],
  ['$64. 50', 64.5],
  ['0,125 €', 0.125],
  ['-25% 30 €', 30],
  ['Gratis', 0],
  ['Free delivery', null],
  ['35% off', null],
])('%s is %s', (text, amount) => {
  expect(parseAmount(text)).toBe(amount);
});

test.each([
  ['$459.99 $58.90', [459.99, 58.9]],
  ['$459.99$58.90', [459.99, 58.9]],
  ['110,00 € 18,90 €', [110, 18.9]],
  ['110€ 18€', [110, 18]],
  ['110€18€', [110, 18]],
  ['€1.450,00 €112,40', [1450, 112.4]],
  ['€ 120 € 45', [120, 45]],
  ['R$ 1.299,90 R$ 199,90', [1299.9, 199.9]],
  ['Size 10 $25', [25]],
  ['Gr. 42 120 €', [120]],
  ['iPhone 15 650 €', [650]],
  ['PS5 350€', [350]],
  ['Prix 1 099 €', [1099]],
  ['25 € 2 left', [25]],
  ['$25 300 sold', [25]],
  ['Air Max 90 € 79,95', [79.95]],
  ['12€99 au lieu de 49€99', [12.99, 49.99]],
  ['€ 49,- of 60 euro', [49, 60]],
  ['£94.00 GBP £20.00 GBP', [94, 20]],
  ['US $18.20, 14 sold', [18.2]],
  ['19,99 € 50% Rabatt', [19.99]],
  ['249, 90 €', [249.9]],
  ['Gr. 42, 90 €', [90]],
  ['fits 5S/6 and XS/S/8, S/ 199', [199]],
  ['asking $2.5k', [2500]],
  ['$5k or 4,5k €', [5000, 4500]],
  ['Preis 1.350,- VB', [1350]],
  ['VB 80, nur Abholung', [80]],
  ['150 ono, was £300', [150, 300]],
  ['£150 ono', [150]],
  ['5k obo', [5000]],
  ['200 à débattre', [200]],
  ['iPhone 13 obo, Golf 2015 VB, 4k TV, 10 onions, 3 VB, Zimmer 2,-3', []],
  ['£3.355 £2.95', [3.355, 2.95]],
  ['$1.125 $0.985', [1.125, 0.985]],
  ['1,659 €/l', [1.659]],
  ['£1.200, £3,355, 3.355 €, $12.990, R$ 1.299', [1200, 3355, 3355, 12990, 1299]],
  ['$1,199 USD 2 left', [1199]],
  ['Canon R5, 6 Ft cable, TRY 2 free, size EUR 42', []],
])('finds the prices in %s', (text, amounts) => {
  expect(findPrices(text).map(({ amount }) => amount)).toEqual(amounts);
});

test('reads back any two prices as their locale writes them', () => {
  const locale = fc.constantFrom(
    ...['en-US USD', 'en-GB GBP', 'de-DE EUR', 'de-CH CHF', 'fr-FR EUR', 'fr-CA CAD', 'es-ES EUR'],
    ...['pt-BR BRL', 'it-IT EUR', 'nl-NL EUR', 'en-IN INR', 'sv-SE SEK', 'pl-PL PLN'],
  );
  const amount = fc.integer({ min: 1, max: 999_999_999 }).map((cents) => cents / 100);
  fc.assert(
    fc.property(locale, amount, amount, (pair, old, now) => {
      const [language, currency] = pair.split(' ');
      const { format } = new Intl.NumberFormat(language, { style: 'currency', currency });
      const text = `Sale: ${format(old)} ${format(now)}`;
      const found = findPrices(text);
      expect(parseAmount(format(old))).toBe(old);
      expect(found.map((price) => price.amount)).toEqual([old, now]);
      expect(found.map(({ start, end }) => text.slice(start, end))).toEqual([format(old), format(now)]);
    }),
    { seed: 7, numRuns: 400 },
  );
});

test('any text gives finite amounts in ordered spans', () => {
  const soup = fc.string({
    unit: fc.constantFrom(...'0159.,- €$%Rk', 'EUR', 'kr'),
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(soup, (text) => {
      expect(parseAmount(text)).not.toBeNaN();
      let reached = 0;
      for (const { start, end, amount } of findPrices(text)) {
        expect(Number.isFinite(amount) && start >= reached && end > start && end <= text.length).toBe(true);
        reached = end;
      }
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test.each([
  ['-85%', [-85]],
  ['19,90 € − 12,5 %', [-12.5]],
  ['$19.90 -80%', [-80]],
  ['20-70% off', [70]],
  ['20% - 70%', [20, 70]],
  ['80 Prozent, 100% cotton', [80, 100]],
])('finds the percentages in %s', (text, signed) => {
  expect(findPercents(text).map(({ percent, negative }) => (negative ? -percent : percent))).toEqual(signed);
});

test('an ambiguous sign follows the host, or else the dearest reading', () => {
  expect(inDollars(1000, '$', 'https://tienda.com.mx/')).toBeCloseTo(55);
  expect(inDollars(1000, '$', 'https://shop.co/')).toBe(1000);
  expect(inDollars(1000, 'kr')).toBeCloseTo(150);
  expect(inDollars(100, 'Euro')).toBeCloseTo(110);
  expect(inDollars(100, 'shells')).toBeNull();
});

test.each([
  ['$1,199 USD', ['USD']],
  ['US $1,199', ['US$']],
  ['$20 USD $27 CAD', ['USD', 'CAD']],
  ['USD $20 CAD $27', ['USD', 'CAD']],
  ['$60 dólares ($1,100 MXN)', ['dólares', 'MXN']],
  ['899 kr €79', ['kr', '€']],
  ['¥12,000 (US$80.00)', ['¥', 'US$']],
  ['$20 each, NEW $30', ['$', '$']],
  ['150 ono', ['£']],
])('the currencies of %s', (text, currencies) => {
  expect(findPrices(text).map(({ currency }) => currency)).toEqual(currencies);
});

test('a stated code wins over the host, also behind a proxy', () => {
  const [{ amount, currency }] = findPrices('$1,199 USD');
  expect(inDollars(amount, currency, 'https://tienda.com.mx/')).toBe(1199);
  expect(inDollars(1000, '$', 'https://tienda-com-mx.translate.goog/')).toBeCloseTo(55);
});

test('tells currencies apart only when it is sure', () => {
  expect(couldBeSameCurrency('$', 'MXN')).toBe(true);
  expect(couldBeSameCurrency('€', 'Euro')).toBe(true);
  expect(couldBeSameCurrency('USD', 'MXN')).toBe(false);
  expect(couldBeSameCurrency('kr', '€')).toBe(false);
});

test('keeps both readings of dollars with a point and three digits', () => {
  expect(findPrices('$1.125')).toMatchObject([{ amount: 1125, otherReading: 1.125 }]);
});
