import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { listenOnLoopback, until } from './loopback.ts';

const example = (name) => readFileSync(new URL(`../../../examples/${name}`, import.meta.url));

export const SCREENSHOT = example('screenshot.png');

/** Resolves every name to loopback, where only the test's own shop is allowed. */
export const loopbackLookup = (_hostname, options, callback) =>
  options.all ? callback(null, [{ address: '127.0.0.1', family: 4 }]) : callback(null, '127.0.0.1', 4);

/** A shop on loopback that serves the example listings, and can hold a page back to keep a check running. */
export async function openShop() {
  const holds = new Map();
  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://shop');
    const hold = holds.get(searchParams.get('hold'));
    if (hold) hold.visits++;
    const path = (await hold?.released) ?? pathname;
    if (path === '/short') response.writeHead(302, { location: searchParams.get('to') }).end();
    else if (path === '/gone') response.writeHead(404).end();
    else if (path === '/blocked') response.writeHead(403).end();
    else if (path === '/damaged.png') response.end(SCREENSHOT.subarray(0, 3000));
    else if (path === '/fine' || path === '/dont-buy') {
      response.writeHead(200, { 'content-type': 'text/html' }).end(example(`${path.slice(1)}.html`));
    } else response.writeHead(404).end();
  });
  const port = await listenOnLoopback(server);
  const link = (path = '/fine', host = '127.0.0.1') => `http://${host}:${port}${path}`;

  return {
    link,
    allowedHosts: ['127.0.0.1', 'www.amazon.de'].map((host) => `${host}:${port}`).join(),
    /** A link that answers only after `release`, with the page at the given path. */
    holdPage() {
      const id = randomUUID();
      const hold = {
        url: link(`/fine?hold=${id}`),
        visits: 0,
        visited: (n = 1) => until(() => hold.visits >= n),
      };
      hold.released = new Promise((resolve) => (hold.release = resolve));
      holds.set(id, hold);
      return hold;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
