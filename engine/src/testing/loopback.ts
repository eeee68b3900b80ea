import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import type { AddressInfo, LookupFunction } from 'node:net';
import { expect, onTestFinished } from 'vitest';
import type { Problem } from '#contract';

/** Resolves every name to loopback, so that a test can serve any domain and reach no other machine. */
export const loopbackLookup: LookupFunction = (_name, { all }, done) =>
  all ? done(null, [{ address: '127.0.0.1', family: 4 }]) : done(null, '127.0.0.1', 4);

/** Serves HTTP, or with `tls` HTTPS, on loopback until the test ends. A route is a page or a handler, by path. */
export async function serveLoopback(
  routes: Record<string, string | Buffer | RequestListener> = {},
  tls?: { key: string; cert: string },
) {
  const requests: IncomingMessage[] = [];
  let connections = 0;
  const listener: RequestListener = (request, response) => {
    requests.push(request);
    const route = routes[request.url?.split('?')[0] ?? ''];
    if (typeof route === 'function') route(request, response);
    else response.writeHead(route === undefined ? 404 : 200, { 'content-type': 'text/html' }).end(route);
  };
  const server = tls ? createSecureServer(tls, listener) : createServer(listener);
  server.on('connection', () => connections++);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  const { port } = server.address() as AddressInfo;
  return {
    port,
    requests,
    connections: () => connections,
    url: (path = '/', host = '127.0.0.1') => `${tls ? 'https' : 'http'}://${host}:${port}${path}`,
    /** Options for `fetchLink` that reach this server, under any name, and no other. */
    access: { allowHosts: [`127.0.0.1:${port}`], lookup: loopbackLookup },
  };
}

export const redirectTo =
  (location: string, status = 302): RequestListener =>
  (_request, response) =>
    response.writeHead(status, { location }).end();

export const answerWith =
  (body: string | Buffer, headers: Record<string, string> = {}, status = 200): RequestListener =>
  (_request, response) =>
    response.writeHead(status, headers).end(body);

/** Writes these bytes in place of a well-formed response, and hangs up. */
export const answerRaw =
  (response: string): RequestListener =>
  ({ socket }) =>
    socket.end(response, 'latin1');

/** What a fetch that must fail tells the shopper. */
export const failureOf = (fetching: Promise<unknown>) =>
  fetching.then(
    () => expect.unreachable(),
    (problem: Problem) => problem.body,
  );
