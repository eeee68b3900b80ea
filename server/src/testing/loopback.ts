import { once } from 'node:events';
import { vi } from 'vitest';

/** Starts a Node server on a free loopback port, and returns the port. */
export async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

/** Polls until `look` gives something truthy. The limit is generous, as it only ends a broken test. */
export const until = (look) => vi.waitUntil(look, { timeout: 60_000, interval: 10 });
