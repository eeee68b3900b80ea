import type { LookupFunction } from 'node:net';
import type { DestinationStream } from 'pino';
import { prepareModels, SetupError } from '#engine';
import type { Db } from './db/database.ts';
import { createLogger } from './log.ts';
import type { Settings } from './settings.ts';
import { WorkerPool } from './workers/pool.ts';

export interface ServerOptions {
  /** Resolves the names in links, in place of DNS. */
  lookup?: LookupFunction;
  now?: () => Date;
  /** Standard output by default. */
  logTo?: DestinationStream;
}

export interface RunningServer {
  url: string;
  db: Db;
  /** Lets running requests finish, then stops everything. */
  close(): Promise<void>;
}

/** Resolves once the database and the models are ready and the server is listening. */
export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const log = createLogger(settings.LOG_LEVEL, options.logTo);
  const stops: (() => unknown)[] = [];
  const stopAll = async () => {
    for (const stop of stops.reverse()) await stop();
  };

  try {
    await prepareModels(settings);
    // The workers take longest, so they start before the rest of the code is even loaded.
    const workers = new WorkerPool(settings, log);
    stops.push(() => workers.close());
    const [{ openServices }, { buildApp }] = await Promise.all([
      import('./open-services.ts'),
      import('./http/app.ts'),
    ]);

    const { lookup, now = () => new Date() } = options;
    const { services, close } = await openServices({ settings, log, workers, now, lookup });
    stops.push(close);
    const app = await buildApp(services);
    stops.push(() => app.close());
    await workers.started();
    await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: NodeJS.ErrnoException) => {
      const where = `HOST ${settings.HOST}, PORT ${settings.PORT}`;
      throw new SetupError(`Cannot listen on ${where} (${error.code}). Choose another.`, { cause: error });
    });

    let closing: Promise<void> | undefined;
    return { url: app.listeningOrigin, db: services.db, close: () => (closing ??= stopAll()) };
  } catch (error) {
    await stopAll();
    throw error;
  }
}
