import { expect, test } from 'vitest';
import { CATEGORY_OF_KIND, writeSummary } from '#contract';
import { judgeAddition } from './addition.ts';

const flag = (kind, severity, evidenceText, picture = null) => ({
  category: CATEGORY_OF_KIND[kind],
  kind,
  severity,
  evidenceText,
  evidenceBox: null,
  picture,
});
const seen = (kind, text, picture = null) => ({ kind, text, box: null, picture });

function assessed(verdict, flags = [], more = {}) {
  const summaryKey = flags[0]?.kind ?? (verdict === 'fine' ? 'no_flags' : 'no_offer');
  const base = { summaryKey, summaryParams: {}, suggestReadReviews: false, notSeen: [], seen: [] };
  return { verdict, flags, summary: writeSummary(summaryKey, {}), ...base, ...more };
}

const listingOf = (texts, picture) => ({
  source: 'image',
  url: null,
  extent: 'partial',
  blocks: texts.map((text) => ({ text, role: 'main', picture })),
});

/** What becomes of an earlier assessment, given what the judge says of the whole and of the added part. */
async function add(earlier, together, alone) {
  const judge = async ({ blocks }) => (blocks.length > 1 ? together : alone);
  const before = { assessment: earlier, listing: listingOf(['Bench'], 0) };
  return (await judgeAddition(before, listingOf(['Checkout'], 1), judge)).assessment;
}

const FINE = assessed('fine');
const UNREAD = assessed('not_enough_data');
const DEMAND = flag('payment_demanded', 'high', 'Zelle only');

test('an earlier warning is neither lost nor lowered', async () => {
  const earlier = assessed('dont_buy', [DEMAND]);
  const milder = assessed('check_first', [flag('payment_pushed', 'medium', 'Zelle only please')]);
  expect(await add(earlier, FINE, FINE)).toEqual(earlier);
  expect(await add(earlier, milder, UNREAD)).toEqual(earlier);
});

test('a warning that only the added part earns alone leads the summary', async () => {
  const timer = flag('countdown', 'medium', 'Ends in 04:59');
  const earlier = assessed('check_first', [timer], { summaryParams: { item: 'Bench' } });
  expect(await add(earlier, earlier, assessed('dont_buy', [DEMAND]))).toMatchObject({
    verdict: 'dont_buy',
    flags: [DEMAND, timer],
    summary: '“Bench”: the seller wants a payment that has no buyer protection, plus 1 more warning sign.',
  });
});

test('a timer that has run on is the same warning', async () => {
  const at = (time, picture) =>
    assessed('check_first', [flag('countdown', 'medium', `Ends in ${time}`, picture)]);
  expect((await add(at('04:59', 0), at('04:59', 0), at('03:12', 1))).flags).toEqual(at('04:59', 0).flags);
});

test('the added part alone need not say who runs the shop', async () => {
  const nameless = assessed('check_first', [flag('identity_missing', 'medium', '© 2027')]);
  expect(await add(FINE, FINE, nameless)).toEqual(FINE);
});

test('the item stays, and the checkout’s ways to pay replace the page’s', async () => {
  const earlier = assessed('fine', [], {
    seen: [seen('item', 'Bench'), seen('payment', 'Visa')],
    notSeen: ['checkout', 'company_details'],
  });
  const fresh = [seen('item', 'Your order', 1), seen('price', '£140', 1), seen('payment', 'PayPal', 1)];
  expect(
    await add(earlier, assessed('fine', [], { seen: fresh, notSeen: ['company_details'] }), UNREAD),
  ).toMatchObject({
    seen: [earlier.seen[0], fresh[1], fresh[2]],
    notSeen: ['company_details'],
  });
});

test('an unreadable part on either side does not undo a verdict', async () => {
  expect(await add(FINE, UNREAD, UNREAD)).toEqual(FINE);
  expect(await add(UNREAD, UNREAD, FINE)).toEqual(FINE);
  expect(await add(UNREAD, UNREAD, UNREAD)).toEqual(UNREAD);
});
