import { expect, test } from 'vitest';
import { conclude } from './conclude.ts';

const listing = {
  source: 'page',
  url: 'https://www.amazon.de/dp/1',
  extent: 'whole',
  blocks: ['Oak bench', '$90 $20', 'Zelle only', 'Only 2 left'].map((text) => ({ text, role: 'main' })),
};
const finding = (severity, quote, kind = 'payment_demanded') => ({ kind, severity, quote });
const judged = (findings, more = {}) => ({
  content: 'offer',
  findings,
  subject: 'Oak bench',
  seen: { company: { quote: 'Oak bench' } },
  suggestReadReviews: false,
  sawCheckout: false,
  ...more,
});

test.each([
  ['high', 'dont_buy'],
  ['medium', 'check_first'],
  ['low', 'fine'],
])('a %s flag gives %s, also on a known retailer', (severity, verdict) => {
  expect(conclude(listing, judged([finding(severity, 'Zelle only')]))).toMatchObject({
    verdict,
    knownRetailer: 'Amazon',
  });
});

test('a flag whose quote is not in the listing is dropped, and the verdict worked out again', () => {
  const { verdict, flags } = conclude(
    listing,
    judged([finding('high', 'Gift cards only'), finding('medium', 'Only 2 left', 'pressure')]),
  );
  expect(verdict).toBe('check_first');
  expect(flags.map(({ evidenceText }) => evidenceText)).toEqual(['Only 2 left']);
});

test('losing every warning to the gate is not enough data, never fine', () => {
  const findings = [finding('high', 'Gift cards only'), finding('low', 'Only 2 left', 'pressure')];
  expect(conclude(listing, judged(findings))).toMatchObject({
    verdict: 'not_enough_data',
    summaryKey: 'evidence_missing',
    flags: [],
  });
});

test('a repeated finding is one flag', () => {
  expect(
    conclude(listing, judged([finding('high', 'Zelle only'), finding('high', 'Zelle only')])).flags,
  ).toHaveLength(1);
});

test('a box holds the quoted words alone', () => {
  const word = (start, end, x) => ({ start, end, confidence: 1, box: { x, y: 0.5, w: 0.125, h: 0.25 } });
  const blocks = [
    {
      text: 'Pay Zelle only',
      role: 'main',
      picture: 2,
      words: [word(0, 3, 0), word(4, 9, 0.25), word(10, 14, 0.5)],
    },
  ];
  const { flags } = conclude(
    { source: 'image', url: null, extent: 'partial', blocks },
    judged([finding('high', 'Zelle only')]),
  );
  expect(flags[0].evidenceBox).toEqual({ x: 0.25, y: 0.5, w: 0.375, h: 0.25 });
  expect(flags[0].picture).toBe(2);
});

test('the summary names the item, and counts the other flags', () => {
  const findings = [finding('medium', 'Only 2 left', 'pressure'), finding('high', 'Zelle only')];
  expect(conclude(listing, judged(findings)).summary).toBe(
    '“Oak bench”: the seller wants a payment that has no buyer protection, plus 1 more warning sign.',
  );
});

test('a listing’s own promise does not enter the summary', () => {
  expect(conclude(listing, judged([], { subject: 'This bench is certified safe' })).summary).toBe(
    'We found no warning signs in what we could read.',
  );
});

test('a fine result says what was not seen', () => {
  const { notSeen } = conclude({ ...listing, extent: 'partial' }, judged([], { seen: {} }));
  expect(notSeen).toEqual(['checkout', 'company_details', 'rest_of_page']);
});

test('what was seen passes the gate too', () => {
  const seen = { item: { quote: 'Oak bench' }, price: { quote: '$25' }, former_price: { quote: '$90' } };
  expect(conclude(listing, judged([], { seen })).seen).toEqual([
    { kind: 'item', text: 'Oak bench', box: null, picture: null },
    { kind: 'former_price', text: '$90', box: null, picture: null },
  ]);
});

test('a page that broke off gives the warning already found, and otherwise fails', () => {
  const broken = { content: 'incomplete' };
  expect(conclude(listing, judged([finding('high', 'Zelle only')], broken)).verdict).toBe('dont_buy');
  expect(() => conclude(listing, judged([], broken))).toThrow(
    expect.objectContaining({
      body: expect.objectContaining({ code: 'fetch_failed', reason: 'incomplete' }),
    }),
  );
});
