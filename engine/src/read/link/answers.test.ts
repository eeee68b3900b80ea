import { describe, expect, test, vi } from 'vitest';
import { answerRaw, answerWith, failureOf, redirectTo, serveLoopback } from '../../testing/loopback.ts';
import { readPage } from '../page/index.ts';
import { fetchLink } from './index.ts';

const OFFER = '<!doctype html><html><body><h1>Kettle</h1><p>£24.00</p><p>Boils a litre in two minutes.</p>';
const PAGE = `${OFFER}</body></html>`;

async function fetchFrom(route, more = {}) {
  const site = await serveLoopback({ '/link': route, '/item': PAGE, ...more });
  return fetchLink(site.url('/link'), site.access);
}

test.each([
  ['<h1>Down for maintenance</h1><script src="/recaptcha.js"></script>', {}, 'closed'],
  ['<meta name="robots" content="noindex"><h1>Back soon</h1>', {}, 'closed'],
  ['<h1>Checking your browser</h1>', {}, 'blocked'],
  ['<p>Type the characters to show that you are not a robot.</p>', {}, 'blocked'],
  ['', { 'cf-mitigated': 'challenge' }, 'blocked'],
])('a 503 with %j and %j is %s', async (body, headers, reason) => {
  expect(await failureOf(fetchFrom(answerWith(body, headers, 503)))).toMatchObject({ reason });
});

test.each([
  ['a Refresh header', answerWith('', { refresh: '0; url=/item' })],
  [
    'an intent link’s fallback',
    (request, response) => {
      const fallback = encodeURIComponent(`http://${request.headers.host}/item`);
      redirectTo(`intent://item/7#Intent;scheme=shopapp;S.browser_fallback_url=${fallback};end`)(
        request,
        response,
      );
    },
  ],
])('%s is followed', async (_name, route) => {
  expect(new URL((await fetchFrom(route)).url).pathname).toBe('/item');
});

describe('a redirect to the front page', () => {
  async function follow(from, to) {
    const address = (place) => site.url(place.replace(/^[^/]*/, ''), place.split('/')[0]);
    const route = (request, response) =>
      (site.requests.length === 1 ? redirectTo(address(to)) : answerWith(PAGE))(request, response);
    const pathOf = (place) => new URL(`http://${place}`).pathname;
    const site = await serveLoopback({ [pathOf(from)]: route, [pathOf(to)]: route });
    return fetchLink(address(from), site.access);
  }

  test.each([
    ['shop.example/products/kettle', 'shop.example/'],
    ['shop.example/kettle', 'www.shop.example/en-gb/?utm_source=404'],
    ['shop.example/index.php?product_id=7', 'shop.example/index.php'],
    ['uk.shop.example/red-kettle', 'shop.example/'],
    ['old.example/products/kettle', 'shop.example/'],
  ])('from %s to %s means that the item is gone', async (from, to) => {
    expect(await failureOf(follow(from, to))).toMatchObject({ reason: 'gone' });
  });

  test.each([
    ['short.example/aB3x', 'shop.example/'],
    ['shop.example/', 'shop.example/de/'],
    ['shop.example/index.html', 'shop.example/'],
    ['shop.example/discount/SPRING', 'shop.example/'],
    ['shop.example/kettle', 'shop.example/?product=kettle'],
  ])('from %s to %s is where the link was meant to lead', async (from, to) => {
    expect(await follow(from, to)).toMatchObject({ kind: 'page' });
  });
});

test.each([
  ['bare line feeds', `HTTP/1.1 200 OK\nContent-Type: text/html\n\n${PAGE}`],
  ['a control character', `HTTP/1.1 200 OK\r\nSet-Cookie: a=\x01b\r\n\r\n${PAGE}`],
  ['a folded line', `HTTP/1.1 200 OK\r\nX-Policy: a\r\n b\r\n\r\n${PAGE}`],
  [
    'both a length and chunks',
    `HTTP/1.1 200 OK\r\nContent-Length: ${PAGE.length}\r\nTransfer-Encoding: chunked\r\n\r\n${PAGE.length.toString(16)}\r\n${PAGE}\r\n0\r\n\r\n`,
  ],
])('headers with %s are accepted', async (_name, response) => {
  const source = await fetchFrom(answerRaw(response));
  expect([Buffer.from(source.bytes).toString('latin1'), source.interrupted]).toEqual([PAGE, undefined]);
});

test.each([
  ['inside the page', 'Content-Length: 9000\r\n', OFFER, 'broken'],
  ['inside a page of no stated length', '', OFFER, 'broken'],
  ['after the page’s end', 'Content-Length: 9000\r\n', PAGE, 'whole'],
])('a connection that drops %s is read as far as it came', async (_name, header, body, extent) => {
  const listing = readPage(await fetchFrom(answerRaw(`HTTP/1.1 200 OK\r\n${header}\r\n${body}`)));
  expect([listing.extent, listing.blocks.at(-1).text]).toEqual([extent, 'Boils a litre in two minutes.']);
});

describe('a description frame', () => {
  const FRAMED = `${OFFER}<iframe src="/video"></iframe><iframe id="desc_ifr" src="/text?a=1&amp;b=2"></iframe>`;
  const readWith = async (route) => readPage(await fetchFrom(FRAMED, { '/text': route }));

  test('is fetched and read in its own encoding, and no other frame is', async () => {
    const text = answerWith(Buffer.from('<p>Café</p>', 'latin1'), {
      'content-type': 'text/html; charset=latin1',
    });
    const site = await serveLoopback({ '/': FRAMED, '/text': text });
    const { blocks, extent } = readPage(await fetchLink(site.url(), site.access));
    expect([blocks.at(-1), extent]).toEqual([{ role: 'main', text: 'Café' }, 'whole']);
    expect(site.requests.map(({ url }) => url)).toEqual(['/', '/text?a=1&b=2']);
  });

  test('that is refused leaves the page partial', async () => {
    expect((await readWith(answerWith('No', {}, 403))).extent).toBe('partial');
  });

  test('shares the page’s 2 MB', async () => {
    const source = await fetchFrom(FRAMED, { '/text': 'a '.repeat(1_100_000) });
    expect([source.bytes.length + source.frames[0].bytes.length, source.truncated]).toEqual([2 ** 21, true]);
  });

  test('shares the page’s deadline', async ({ onTestFinished }) => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    expect((await readWith(() => vi.advanceTimersByTime(8000))).extent).toBe('partial');
  });
});
