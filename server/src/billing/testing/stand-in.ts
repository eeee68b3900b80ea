import { rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { scratchFolder } from '../../testing/databases.ts';
import { listenOnLoopback } from '../../testing/loopback.ts';

export const APP_ID = 'example.trustcheck.app';

/**
 * A store's API on loopback. `answer` gives `[status, json]`, and throws to refuse the caller's credentials.
 * While `down` is a pattern, the paths that match it get a 503.
 */
export async function openStandIn(answer) {
  const folder = await scratchFolder();
  const standIn = { down: null, calls: [] };
  const server = createServer(async (request, response) => {
    const call = {
      route: `${request.method} ${request.url}`,
      token: request.headers.authorization?.replace('Bearer ', ''),
      body: await text(request),
    };
    standIn.calls.push(call.route);
    const [status, json] = standIn.down?.test(request.url) ? [503] : await answer(call).catch(() => [401]);
    response.writeHead(status).end(json && JSON.stringify(json));
  });
  return Object.assign(standIn, {
    url: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    callsAbout: (key) => standIn.calls.filter((route) => route.includes(key)),
    async saveKey(contents) {
      await writeFile(join(folder, 'key'), contents);
      return join(folder, 'key');
    },
    async close() {
      server.close();
      await rm(folder, { recursive: true });
    },
  });
}
