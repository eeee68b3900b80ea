import { connect, createServer } from 'node:net';
import { listenOnLoopback } from './loopback.ts';

/** Stands between a server and the test's PostgreSQL, so that the connection can be lost. */
export async function openDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let mode = 'open';
  const dropAll = () => sockets.forEach((socket) => socket.destroy());

  function relay(from, to) {
    sockets.add(from);
    from.on('data', (bytes) => mode === 'open' && to.write(bytes));
    from.on('error', () => {});
    from.on('close', () => sockets.delete(from) && to.destroy());
  }
  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'cut') return client.destroy();
    const database = connect({ port: Number(target.port || 5432), host: target.hostname, noDelay: true });
    relay(client, database);
    relay(database, client);
  });
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${await listenOnLoopback(server)}`;

  return {
    url: url.href,
    cut() {
      mode = 'cut';
      dropAll();
    },
    /** Connections stay up, but nothing gets through. */
    silence: () => (mode = 'silent'),
    restore: () => (mode = 'open'),
    close() {
      server.close();
      dropAll();
    },
  };
}
