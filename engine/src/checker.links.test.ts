import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { fetchLink } from './read/link/index.ts';
import { openTestChecker } from './testing/checker.ts';
import { answerRaw, answerWith, redirectTo, serveLoopback } from './testing/loopback.ts';

const { assess, assessPage } = await openTestChecker();
const example = (name) => readFileSync(new URL(`../../examples/${name}.html`, import.meta.url), 'utf8');

async function checkServed(page, { routes = {}, host = 'shop.example' } = {}) {
  const site = await serveLoopback({ '/': page, ...routes });
  return assess(await fetchLink(site.url('/', host), site.access));
}

const product = (price, more = '', title = 'Oak Hall Bench') =>
  `<h1>${title}</h1><p>${price}</p><button>Add to cart</button>${more}`;
const COOKIE_TEXT =
  '<p>We and our 140 partners use cookies to personalise ads and measure audiences.</p><button>Accept all</button><button>Reject all</button>';

test.each(['fine', 'check-first', 'dont-buy', 'not-enough-data'])(
  'the example %s gets its verdict',
  async (name) => {
    expect((await checkServed(example(name))).verdict).toBe(name.replaceAll('-', '_'));
  },
);

test.each([
  [
    'a robot check',
    '<title>Robot check</title><h1>Are you a human?</h1><p>Type the characters in the picture so we know that you are not a robot.</p>',
  ],
  ['an error page', '<h1>Something went wrong</h1><p>Our servers had a problem. Please try again later.</p>'],
  [
    'a soft 404',
    '<nav><a href="/a">Chairs</a></nav><h1>Seite nicht gefunden</h1><p>Die gesuchte Seite existiert leider nicht mehr.</p>',
  ],
  [
    'a parked domain',
    '<h1>This domain is for sale</h1><p>Buy shop.example today for $2,400.</p><button>Make an offer</button>',
  ],
  [
    'a consent wall',
    `<h1>Before you continue</h1>${COOKIE_TEXT}<p>Or read without ads for €2.99 a month.</p>`,
  ],
  [
    'a page in an encoding that browsers refuse',
    '<meta charset="iso-2022-kr"><h1>Oak Hall Bench</h1><p>$140.00</p>',
  ],
  ['an empty shell', '<title>Larchmere</title><div id="app"></div><script>render()</script>'],
])('%s answered with 200 is fetch_failed', async (_, page) => {
  await expect(checkServed(page)).rejects.toMatchObject({ body: { code: 'fetch_failed' } });
});

test('a post that redirects to a login page is fetch_failed', async () => {
  const routes = {
    '/login':
      '<h1>Log in to see this post</h1><form><input name="user"><input type="password"><button>Log in</button></form>',
  };
  await expect(checkServed(redirectTo('/login'), { routes })).rejects.toMatchObject({
    body: { code: 'fetch_failed', reason: 'blocked' },
  });
});

test('a retailer’s wall still names the retailer', async () => {
  const wall = checkServed('<h1>Access denied</h1><p>You do not have permission to view this page.</p>', {
    host: 'www.walmart.com',
  });
  await expect(wall).rejects.toMatchObject({ body: { code: 'fetch_failed', knownRetailer: 'Walmart' } });
});

test.each([
  ['under a cookie banner', product('$140.00', `<div class="cookie-banner">${COOKIE_TEXT}</div>`)],
  ['with a captcha widget', product('$140.00', '<form><div class="g-recaptcha"></div></form>')],
  [
    'whose title sounds like a wall',
    product('$24.00', '<p>Twelve tracks on 180 g vinyl.</p>', 'Access Denied (LP)'),
  ],
  ['with a point for thousands', product('<del>1.400 €</del> 1.226 €')],
  ['with spaces for thousands', product('<del>1 299,00 €</del> 1 099,00 €')],
  ['in rupees', product('<del>Rs. 699</del> Rs. 499')],
  ['with cents in a span of their own', product('<del><span>79</span><sup>90</sup> €</del> 68,50 €')],
  ['with a price for each variant', product('Stool $29.00', '<p>Three-seater $340.00</p>')],
])('a good page %s is fine', async (_, page) => {
  expect(await checkServed(page)).toMatchObject({ verdict: 'fine', flags: [] });
});

test('an aria-hidden price is read, without its copy for screen readers', async () => {
  const price =
    '<span aria-hidden="true"><del>$200.00</del> $30.00</span><span class="sr-only">Was $200.00, now $30.00</span>';
  expect((await checkServed(product(price))).flags.map(({ evidenceText }) => evidenceText)).toEqual([
    '$200.00 $30.00',
  ]);
});

const DEMAND = '<p>We only accept gift cards as payment.</p>';
const ROWS = Array.from({ length: 1500 }, (_, n) => `<tr><td>OB-${n}<td>Oak<td>${n} mm</tr>`).join('');

test.each([
  ['a closed accordion', `<details><summary>Payment</summary>${DEMAND}</details>`],
  ['a hidden tab', `<div role="tabpanel" hidden>${DEMAND}</div>`],
  ['a shadow root', `<shop-note><template shadowrootmode="open">${DEMAND}</template></shop-note>`],
  ['a streamed segment', `<template id="B:0"></template><div hidden id="S:0">${DEMAND}</div>`],
  ['a frame’s srcdoc', `<iframe srcdoc="${DEMAND}"></iframe>`],
  ['a description frame', '<iframe id="description" src="/text"></iframe>'],
  [
    'the text after a table of 1,500 rows',
    `<table>${ROWS}</table>${DEMAND}${'<p>Oiled oak.</p>'.repeat(200)}`,
  ],
])('a demand in %s is dont_buy', async (_, more) => {
  const { verdict } = await checkServed(product('$140.00', more), { routes: { '/text': DEMAND } });
  expect(verdict).toBe('dont_buy');
});

test('a demand that came before the connection dropped stands', async () => {
  const dropped = answerRaw(`HTTP/1.1 200 OK\r\nContent-Length: 9000\r\n\r\n${product('$140.00', DEMAND)}`);
  expect((await checkServed(dropped)).verdict).toBe('dont_buy');
});

test('text that a style sheet hides is no evidence', async () => {
  const hidden = `<style>@layer base{[data-old]{display:none!important}}</style><div data-old>${DEMAND}</div>`;
  expect(await checkServed(product('$140.00', hidden))).toMatchObject({ verdict: 'fine', flags: [] });
});

test('a shell’s preview text can raise a flag, but is never fine', async () => {
  const shell = (text) =>
    `<title>Oak hall bench</title><meta property="og:description" content="${text}"><div id="app"></div>`;
  expect((await checkServed(shell('Oak hall bench for $140. Zelle only, paid up front.'))).verdict).toBe(
    'dont_buy',
  );
  expect(await checkServed(shell('Oak hall bench for $140.'))).toMatchObject({
    verdict: 'not_enough_data',
    summaryKey: 'preview_only',
  });
});

test('a page cut at 2 MB is judged, and its unseen footer is no missing identity', async () => {
  const page = product('$140.00', `<!--${'x'.repeat(3e6)}--><footer>deals4u@gmail.com</footer>`);
  expect(await checkServed(page)).toMatchObject({
    verdict: 'fine',
    flags: [],
    notSeen: ['checkout', 'company_details', 'rest_of_page'],
  });
});

test('a Latin product name does not hide another script', async () => {
  const page = product(
    '$320',
    '<p>Оплата только переводом на карту, доставка по всей стране</p>',
    'Apple iPhone 13',
  );
  expect((await assessPage(page)).summaryKey).toBe('unsupported_language');
});

test('a language that the judge cannot weigh is never fine', async () => {
  const russian =
    '<h1>Дубовая скамья для прихожей</h1><p>9 900 руб.</p><button>Добавить в корзину</button><p>Скамья сделана из массива дуба и покрыта маслом. Доставка по всей стране занимает пять дней.</p>';
  const windows1251 = Buffer.from(
    [...russian].map((char) => (char >= 'А' ? char.charCodeAt(0) - 0x350 : char.charCodeAt(0))),
  );
  const page = answerWith(windows1251, { 'content-type': 'text/html; charset=windows-1251' });
  expect(await checkServed(page)).toMatchObject({
    verdict: 'not_enough_data',
    summaryKey: 'unsupported_language',
  });
});

test.each([
  ['UTF-16', (html) => Buffer.from(`\ufeff${html}`, 'utf16le')],
  ['Latin-1', (html) => Buffer.from(html.replace('utf-8', 'iso-8859-1').replaceAll('–', '-'), 'latin1')],
  ['CRLF', (html) => html.replaceAll('\n', '\r\n')],
  ['capitals', (html) => html.toUpperCase()],
  ['lower case', (html) => html.toLowerCase()],
])('pages saved in %s keep their verdicts', async (_, rewrite) => {
  for (const name of ['fine', 'check-first', 'dont-buy']) {
    expect((await assessPage(rewrite(example(name)))).verdict).toBe(name.replace('-', '_'));
  }
});

test.each([
  'Zelle only',
  'Payment by Zelle only, no refunds.',
  'Cash App only',
  'Gift cards only.',
  'We only accept Bitcoin.',
  'PayPal friends and family only',
  'Nur Vorkasse.',
  'Paiement par virement uniquement.',
  'Solo Bizum',
  'Somente Pix',
  'Solo bonifico anticipato',
  'Alleen Tikkie vooraf',
])('“%s” between ordinary sentences of a shop is dont_buy', async (terms) => {
  const page = product(
    '$140.00',
    `<p>Solid oak, oiled by hand, with a shelf for shoes.</p><p>${terms}</p><p>Ships in three days.</p>`,
  );
  expect((await assessPage(page)).flags).toMatchObject([
    { category: 'unprotected_payment', severity: 'high' },
  ]);
});

test('a demand is still found in a wall of text', async () => {
  const filler = Array.from(
    { length: 900 },
    (_, n) => `<p>Plank ${n} is sanded and oiled before it leaves the workshop.</p>`,
  );
  const page = product(
    '$140.00',
    filler.toSpliced(500, 0, '<p>We only accept gift cards as payment.</p>').join(''),
  );
  expect((await assessPage(page)).verdict).toBe('dont_buy');
});

test.each([
  ['<p>2.9 out of 5 stars (310 reviews)</p>', true],
  ['<p>5.0 out of 5 stars (2 reviews)</p>', true],
  ['<p>4.7 out of 5 stars (1,204 reviews)</p>', false],
  ['<p>Sold by Hearthside Goods</p><p>4.7 out of 5 stars (1,204 reviews)</p>', true],
  ['', false],
])('with %j, reading the reviews is suggested: %s', async (rating, suggested) => {
  expect((await assessPage(product('$140.00', rating))).suggestReadReviews).toBe(suggested);
});
