import { brotliCompressSync, constants, deflateRawSync, deflateSync, gzipSync } from 'node:zlib';
import { afterEach, expect, test, vi } from 'vitest';
import { findLink } from '#contract';
import { answerWith, failureOf, redirectTo, serveLoopback } from '../../testing/loopback.ts';
import { readPage } from '../page/index.ts';
import { fetchLink } from './index.ts';

const PAGE = '<!doctype html><title>Kettle</title><h1>Kettle</h1><p>£24.00</p>';
const TWO_MB = 2 * 1024 * 1024;
const PNG = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');

const textOf = (source) => Buffer.from(source.bytes).toString();

async function fetchFrom(route, host?) {
  const site = await serveLoopback({ '/': route, '/item': PAGE });
  return fetchLink(site.url('/', host), site.access);
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test('a shared short link is followed with its parameters, and the final address is kept', async () => {
  const shop = await serveLoopback({
    '/d/x': (request, response) =>
      redirectTo(shop.url('/item?seller=7&tag=a%20b', 'www.amazon.de'), 301)(request, response),
    '/item': PAGE,
  });
  const found = findLink(`Kettle, 1.7 l${shop.url('/d/x?ref=1', 'amzn.eu')}.`);
  const source = await fetchLink(found.url, shop.access);
  expect(source).toMatchObject({
    url: shop.url('/item?seller=7&tag=a%20b', 'www.amazon.de'),
    truncated: false,
  });
  expect(shop.requests.map(({ url }) => url)).toEqual(['/d/x?ref=1', '/item?seller=7&tag=a%20b']);
  expect(shop.requests[0].headers['user-agent']).toContain('ShoppingTrustChecker');
});

test('cookies come back within a check, and never reach another host or check', async () => {
  const site = await serveLoopback({
    '/': (request, response) =>
      request.headers.cookie
        ? redirectTo(site.url('/item', 'other.example'))(request, response)
        : response.writeHead(302, { location: '/', 'set-cookie': ['seen=1', 'bad=1; Domain=com'] }).end(),
    '/item': PAGE,
  });
  await fetchLink(site.url('/', 'shop.example'), site.access);
  await fetchLink(site.url('/', 'shop.example'), site.access);
  const oneCheck = [undefined, 'seen=1', undefined];
  expect(site.requests.map(({ headers }) => headers.cookie)).toEqual([...oneCheck, ...oneCheck]);
});

test('endless redirects stop at the hop limit', async () => {
  const site = await serveLoopback({ '/': redirectTo('/') });
  expect(await failureOf(fetchLink(site.url(), site.access))).toMatchObject({ reason: 'blocked' });
  expect(site.requests).toHaveLength(12);
});

test.each([
  ['<meta http-equiv="refresh" content="0; url=/item">', '/item'],
  ['<meta http-equiv="refresh" content="0.5; url=/item">', '/item'],
  [`<META HTTP-EQUIV=Refresh CONTENT="2,URL='item?a=1&amp;b=2'">`, '/item?a=1&b=2'],
  ['<noscript><meta http-equiv="refresh" content="0;url=/item"></noscript>', '/'],
  ['<!-- <meta http-equiv="refresh" content="0;url=/item"> -->', '/'],
  ['<meta http-equiv="refresh" content="900;url=/item">', '/'],
  ['<meta http-equiv="refresh" content="1">', '/'],
  ['<meta http-equiv="refresh" content="0;url=shopapp://item">', '/'],
])('%s ends at %s', async (head, path) => {
  const { pathname, search } = new URL((await fetchFrom(head + PAGE)).url);
  expect(pathname + search).toBe(path);
});

test('a meta refresh that is one endless number is passed over', async () => {
  const source = await fetchFrom(`<meta http-equiv="refresh" content="${'1'.repeat(2_000_000)}">${PAGE}`);
  expect(new URL(source.url).pathname).toBe('/');
});

test.each([
  ['l.facebook.com', '/l.php?h=1&u=', '/item'],
  ['www.google.co.uk', '/url?q=', '/item'],
  ['star.aliexpress.com', '/share/share.htm?platform=AE&redirectUrl=', '/item'],
  ['swapit.onelink.me', '/aB1?af_web_dp=', '/item'],
  ['google.com.shop.example', '/url?q=', '/url'],
])('a target in a parameter of %s%s leads to %s', async (host, path, requested) => {
  const site = await serveLoopback({ '/item': PAGE, '/url': PAGE });
  await fetchLink(site.url(path + encodeURIComponent(site.url('/item')), host), site.access);
  expect(site.requests.map(({ url }) => url.split('?')[0])).toEqual([requested]);
});

test.each([
  ['gzip', gzipSync],
  ['deflate', deflateSync],
  ['deflate', deflateRawSync],
  ['br', brotliCompressSync],
])('%s is decompressed', async (encoding, compress) => {
  expect(textOf(await fetchFrom(answerWith(compress(PAGE), { 'content-encoding': encoding })))).toBe(PAGE);
});

test.each([
  ['gzip', (bytes) => gzipSync(bytes, { level: 1 })],
  ['br', (bytes) => brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } })],
])('a %s bomb is cut at 2 MB', async (encoding, compress) => {
  const bomb = compress(Buffer.concat([Buffer.from(PAGE), Buffer.alloc(64 * 1024 * 1024, ' ')]));
  const source = await fetchFrom(answerWith(bomb, { 'content-encoding': encoding }));
  expect(source.bytes.length).toBe(TWO_MB);
  expect(readPage(source).extent).toBe('partial');
});

test('an endless response is cut at 2 MB and hung up on', async () => {
  let hungUp = false;
  const source = await fetchFrom((_request, response) => {
    const pour = () => response.write(PAGE.repeat(1000), (error) => error || pour());
    response.on('close', () => (hungUp = true));
    pour();
  });
  expect([source.bytes.length, source.truncated]).toEqual([TWO_MB, true]);
  await vi.waitFor(() => expect(hungUp).toBe(true));
});

test('the charset in the header decodes the page', async () => {
  const bytes = Buffer.from('<h1>\xd7\xe0\xe9\xed\xe8\xea</h1>', 'latin1');
  const source = await fetchFrom(answerWith(bytes, { 'content-type': 'text/html; charset="Windows-1251"' }));
  expect(readPage(source).blocks.at(-1).text).toBe('Чайник');
});

test('headers past 16 KB are accepted', async () => {
  expect(textOf(await fetchFrom(answerWith(PAGE, { link: 'x'.repeat(60_000) })))).toBe(PAGE);
});

test('a damaged compressed body is a plain failure', async () => {
  const failure = await failureOf(fetchFrom(answerWith(PAGE, { 'content-encoding': 'gzip' })));
  expect(failure).toMatchObject({ code: 'fetch_failed', reason: 'unreachable' });
});

test('one deadline covers every hop, a trickle and a silent resolver', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const site = await serveLoopback({
    '/': (request, response) => {
      vi.advanceTimersByTime(5000);
      redirectTo('/trickle')(request, response);
    },
    '/trickle': (_request, response) => response.write('<h1>', () => vi.advanceTimersByTime(3000)),
  });
  expect(await failureOf(fetchLink(site.url(), site.access))).toMatchObject({ reason: 'slow' });
  const lookup = () => void setImmediate(() => vi.advanceTimersByTime(8000));
  expect(await failureOf(fetchLink(site.url('/', 'shop.example'), { lookup }))).toMatchObject({
    reason: 'slow',
  });
});

test('cancelling rejects with the reason and hangs up', async () => {
  const cancel = new AbortController();
  const site = await serveLoopback({ '/': () => cancel.abort(new Error('cancelled')) });
  await expect(fetchLink(site.url(), { ...site.access, signal: cancel.signal })).rejects.toThrow('cancelled');
  await vi.waitFor(() => expect(site.requests[0].socket.destroyed).toBe(true));
});

test.each([
  [403, 'blocked'],
  [429, 'blocked'],
  [402, 'closed'],
  [503, 'closed'],
  [404, 'gone'],
  [500, 'site_error'],
  [502, 'site_error'],
  [204, 'empty'],
])('status %i fails as %s and names the retailer', async (status, reason) => {
  const failure = await failureOf(fetchFrom(answerWith(PAGE, {}, status), 'www.amazon.com'));
  expect(failure).toMatchObject({ code: 'fetch_failed', reason, knownRetailer: 'Amazon' });
});

test('a retailer that only redirected, or stands before an @, is not named', async () => {
  const site = await serveLoopback({
    '/': (request, response) =>
      redirectTo(site.url('/gone', 'amazon.com:pw@shop.example'))(request, response),
  });
  const failure = await failureOf(fetchLink(site.url('/', 'user:pw@www.amazon.com'), site.access));
  expect(failure).toEqual({ code: 'fetch_failed', reason: 'gone', message: expect.any(String) });
  expect(site.requests.map(({ headers }) => headers.authorization)).toEqual([undefined, undefined]);
});

test('a proxy in the environment is not used', async () => {
  const proxy = await serveLoopback();
  for (const name of ['http_proxy', 'HTTP_PROXY', 'ALL_PROXY']) vi.stubEnv(name, proxy.url());
  expect(textOf(await fetchFrom(PAGE, 'shop.example'))).toBe(PAGE);
  expect(proxy.connections()).toBe(0);
});

test('a picture is known by its content, and a PDF or an oversized picture gets a clear message', async () => {
  expect(await fetchFrom(PNG)).toMatchObject({ kind: 'image' });
  expect(await failureOf(fetchFrom('%PDF-1.7\n'))).toMatchObject({
    reason: 'not_a_page',
    message: expect.stringContaining('PDF'),
  });
  const large = await failureOf(fetchFrom(Buffer.concat([PNG, Buffer.alloc(TWO_MB)])));
  expect(large.message).toContain('2 MB');
});
