import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { CHECK_TIMEOUT_MS, Problem } from '#contract';
import type { Api } from './api.ts';

/** On close, turns new requests away, lets running ones finish, and only then drops the connections. */
export function drainOnClose(app: Api): void {
  const open = new Set<ServerResponse>();
  let draining = false;

  app.addHook('onRequest', async (_request, reply) => {
    if (draining) {
      reply.header('connection', 'close');
      throw new Problem('busy', 'The server is restarting. Try again in a moment.', { retryAfterSeconds: 5 });
    }
    open.add(reply.raw);
    reply.raw.once('close', () => open.delete(reply.raw));
  });

  app.addHook('preClose', async () => {
    draining = true;
    const signal = AbortSignal.timeout(CHECK_TIMEOUT_MS);
    await Promise.allSettled([...open].map((response) => once(response, 'close', { signal })));
  });
}
