// What was not read is never fine, and a link that showed nothing of the listing costs no check.
import { expect, test } from 'vitest';
import { fetchLink } from './read/link/index.ts';
import { openTestChecker } from './testing/checker.ts';
import { answerRaw, serveLoopback } from './testing/loopback.ts';

const { assess, assessPage } = await openTestChecker();

const FOOTER =
  '<footer><a href="/contact">Contact</a> <a href="/returns">Returns</a><p>Larchmere Ltd, 8 Cooper Row, York YO1 7ZZ</p></footer>';
const page = (main) => `<header><a class="logo" href="/">Larchmere</a></header><main>${main}</main>${FOOTER}`;
const BENCH = '<h1>Oak Hall Bench</h1><p>£140.00</p><button>Add to basket</button>';
const DEMAND = '<p>We accept payment by Western Union only, sent before we ship.</p>';
const tiles = ['Pine stool', 'Ash side table', 'Beech shoe rack', 'Elm coat stand']
  .map((name, at) => `<li><a href="/p/${at}"><span>${name}</span></a><p>£${40 + at}.00</p></li>`)
  .join('');

test.each([
  [
    'an expired ad above similar ones',
    `<h1>This ad has expired</h1><h2>Similar items</h2><ul>${tiles}</ul>`,
    'gone',
  ],
  [
    'a missing product above others',
    `<p>Ce produit n’existe plus.</p><h2>Vous aimerez aussi</h2><ul>${tiles}</ul>`,
    'gone',
  ],
  ['a page not found', '<h1>Page not found</h1><p>We looked everywhere, but it is not here.</p>', 'gone'],
  ['a closed shop', '<h1>This store is currently unavailable</h1><p>We have closed our doors.</p>', 'closed'],
  [
    'an open-the-app wall',
    '<h1>Continue in the app</h1><p>Open our app to see this item.</p><button>Open app</button>',
    'blocked',
  ],
  [
    'a shell with a newsletter box',
    '<h2>Get our newsletter</h2><p>News of fresh stock and our workshop days, once a month, and you can leave whenever you wish to.</p><button>Subscribe</button>',
    'empty',
  ],
])('%s is fetch_failed', async (_name, main, reason) => {
  await expect(assessPage(page(main))).rejects.toMatchObject({ body: { code: 'fetch_failed', reason } });
});

test('an unknown shop’s item whose price a script fills in is not enough data', async () => {
  const unpriced =
    BENCH.replace('£140.00', '') +
    '<p>A solid oak bench with a shelf for shoes, oiled by hand and delivered whole. It seats two people and suits a narrow hall.</p>';
  expect(await assessPage(page(unpriced))).toMatchObject({
    verdict: 'not_enough_data',
    summaryKey: 'price_unread',
  });
});

test('an unfilled template is never fine', async () => {
  const template = '<h1>{{ goods.title }}</h1><p>{{ goods.price | money }}</p><button>Add to basket</button>';
  await expect(assessPage(page(template))).rejects.toMatchObject({ body: { code: 'fetch_failed' } });
});

test('a page whose connection dropped after the offer is fetch_failed', async () => {
  const site = await serveLoopback({
    '/item': answerRaw(
      `HTTP/1.1 200 OK\r\nContent-Type: text/html\r\nContent-Length: 90000\r\n\r\n<main>${BENCH}<p>Solid oak, oiled`,
    ),
  });
  await expect(assess(await fetchLink(site.url('/item', 'shop.example'), site.access))).rejects.toMatchObject(
    {
      body: { code: 'fetch_failed', reason: 'incomplete' },
    },
  );
});

test.each([
  [
    'a 1,500-row table',
    `<table>${Array.from({ length: 1500 }, (_, row) => `<tr><td>Part ${row}</td><td>${row % 90} mm</td><td>oak veneer</td></tr>`).join('')}</table>`,
  ],
  [
    '600 stock notes',
    Array.from({ length: 600 }, (_, size) => `<p>Only ${1 + (size % 9)} left in finish ${size}</p>`).join(''),
  ],
])('a demand after %s is found', async (_name, before) => {
  const { verdict, flags } = await assessPage(page(BENCH + before + DEMAND));
  expect(verdict).toBe('dont_buy');
  expect(flags[0].evidenceText).toContain('Western Union');
});

test('what was read is quoted', async () => {
  const { seen, summary } = await assessPage(
    page(
      '<h1>Oak Hall Bench</h1><p>Free delivery over £50</p><p><del>£180.00</del> £140.00</p><button>Add to basket</button><p>Pay by Visa, Mastercard or PayPal.</p>',
    ),
  );
  expect(Object.fromEntries(seen.map(({ kind, text }) => [kind, text]))).toEqual({
    item: 'Oak Hall Bench',
    price: '£140.00',
    former_price: '£180.00',
    seller: 'Larchmere',
    payment: 'Pay by Visa, Mastercard or PayPal.',
    company: 'Larchmere Ltd, 8 Cooper Row, York YO1 7ZZ',
  });
  expect(summary).toContain('Oak Hall Bench');
});
