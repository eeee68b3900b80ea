import { Agent } from 'node:http';
import { Socket } from 'node:net';
import { afterEach, expect, test, vi } from 'vitest';
import { answerWith, failureOf, loopbackLookup, redirectTo, serveLoopback } from '../../testing/loopback.ts';
import { guardedAgents } from './guard.ts';
import { fetchLink } from './index.ts';

afterEach(() => vi.restoreAllMocks());

test.each([
  '127.0.0.1',
  'localhost',
  '127.1',
  '2130706433',
  '0x7f.0.0.1',
  '0177.0.0.1',
  '[::ffff:127.0.0.1]',
  '①②⑦.0.0.1',
  'shop.example',
])('no way of linking to %s reaches a private server', async (host) => {
  const watched = await serveLoopback({ '/': '<h1>Private</h1>' });
  const target = watched.url('/', host);
  const site = await serveLoopback({
    '/redirect': redirectTo(Buffer.from(target).toString('latin1'), 307),
    '/header': answerWith('', { refresh: `0;url=${Buffer.from(target).toString('latin1')}` }),
    '/intent': redirectTo(`intent://a#Intent;S.browser_fallback_url=${encodeURIComponent(target)};end`),
    '/frame': `<h1>Kettle</h1><iframe id=description src="${target}"></iframe>`,
    '/refresh': `<meta http-equiv="refresh" content="0;url=${target}">`,
  });
  const wrapped = site.url(`/l.php?u=${encodeURIComponent(target)}`, 'l.facebook.com');
  for (const link of [
    target,
    target.replace('http', 'https'),
    site.url('/redirect'),
    site.url('/refresh'),
    site.url('/header'),
    site.url('/intent'),
    wrapped,
  ]) {
    expect(await failureOf(fetchLink(link, site.access))).toMatchObject({ reason: 'unreachable' });
  }
  expect(await fetchLink(site.url('/frame'), site.access)).not.toHaveProperty('frames');
  expect(watched.connections()).toBe(0);
});

test('nothing private is allowed by default, and a refusal reads like any unreachable page', async () => {
  const watched = await serveLoopback({ '/': (request) => request.socket.destroy() });
  const refused = await failureOf(fetchLink(watched.url()));
  expect(watched.connections()).toBe(0);
  expect(refused).toEqual(await failureOf(fetchLink(watched.url(), watched.access)));
});

test('a name is allowed on its listed port only', async () => {
  const site = await serveLoopback({ '/': '<h1>Kettle</h1>' });
  const watched = await serveLoopback();
  const options = { allowHosts: [`Shop.example:${site.port}`], lookup: loopbackLookup };
  await expect(fetchLink(site.url('/', 'shop.example'), options)).resolves.toMatchObject({ kind: 'page' });
  await expect(fetchLink(site.url('/', 'other.example'), options)).rejects.toThrow('could not reach');
  await expect(fetchLink(watched.url('/', 'shop.example'), options)).rejects.toThrow('could not reach');
  expect([site.connections(), watched.connections()]).toEqual([1, 0]);
});

test('other schemes are neither fetched nor followed', async () => {
  const watched = await serveLoopback();
  const target = watched.url().replace('http', 'ftp');
  const site = await serveLoopback({ '/': redirectTo(target) });
  const access = { allowHosts: [...site.access.allowHosts, ...watched.access.allowHosts] };
  expect(await failureOf(fetchLink(target, access))).toMatchObject({ code: 'invalid_link' });
  expect(await failureOf(fetchLink(site.url(), access))).toMatchObject({ code: 'fetch_failed' });
  expect(watched.connections()).toBe(0);
});

test('each address of a distant host gets 2 s to connect', async () => {
  const site = await serveLoopback({ '/': '<h1>Kettle</h1>' });
  const connect = vi.spyOn(Socket.prototype, 'connect');
  await fetchLink(site.url('/', 'shop.example'), site.access);
  expect(connect.mock.lastCall.flat()[0]).toMatchObject({ autoSelectFamilyAttemptTimeout: 2000 });
});

test('the reason for no answer is reported to the operator', async () => {
  const site = await serveLoopback({ '/': (request) => request.socket.destroy() });
  const onNetworkError = vi.fn();
  await failureOf(fetchLink(site.url(), { onNetworkError }));
  await failureOf(fetchLink(site.url(), { ...site.access, onNetworkError }));
  expect(onNetworkError.mock.calls).toEqual([['ADDRESS_NOT_ALLOWED'], ['ECONNRESET']]);
});

/** Asks the agent about successive answers for one name. Its socket is a stand-in, so nothing connects. */
function acceptsAnswers(addresses: string[]): boolean[] {
  const connect = vi.spyOn(Agent.prototype, 'createConnection').mockImplementation(() => new Socket());
  const answers = [...addresses];
  const lookup = (_name, _options, done) => done(null, [{ address: answers.shift() }]);
  guardedAgents(new URL('http://shop.example/'), []).http.createConnection({ host: 'shop.example', lookup });
  return addresses.map(() => {
    const done = vi.fn();
    connect.mock.lastCall[0].lookup('shop.example', { all: true }, done);
    return done.mock.lastCall[0] === null;
  });
}

test.each([
  '0.0.0.0',
  '10.1.2.3',
  '100.64.0.1',
  '169.254.1.1',
  '172.16.0.1',
  '192.168.0.1',
  '224.0.0.1',
  '::',
  '::1',
  'fe80::1',
  'fd00::1',
  '::ffff:10.1.2.3',
  '64:ff9b::a01:203',
  '2002:a01:203::',
])('a name that first resolves to a public address is refused once it gives %s', (address) =>
  expect(acceptsAnswers(['93.184.216.34', address])).toEqual([true, false]),
);
