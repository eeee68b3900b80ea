import type { LookupFunction } from 'node:net';
import type { DestinationStream } from 'pino';
import { prepareModels, SetupError } from '#engine';
import { openMailer } from './accounts/mailer.ts';
import { startRereading } from './billing/rereads.ts';
import { openStores } from './billing/stores.ts';
import { endLeases } from './checks/leases.ts';
import { type Db, openDatabase } from './db/database.ts';
import { buildApp } from './http/app.ts';
import { createLogger } from './log.ts';
import type { Services } from './services.ts';
import type { Settings } from './settings.ts';
import { startSweeping } from './sweep.ts';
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
    const now = options.now ?? (() => new Date());
    const stores = openStores(settings, now, log);
    const mailer = await openMailer(settings, log);
    await prepareModels(settings);
    // The workers load their models while the database opens.
    const workers = new WorkerPool(settings, log);
    stops.push(() => workers.close());
    const { db, clearTraces, close } = await openDatabase(settings, log);
    stops.push(close);
    if (!settings.DATABASE_URL) await endLeases(db);
    await workers.started();

    const services: Services = {
      settings,
      db,
      clearTraces,
      log,
      workers,
      mailer,
      stores,
      now,
      lookup: options.lookup,
    };
    stops.push(startSweeping(services), startRereading(services));

    const app = await buildApp(services);
    stops.push(() => app.close());
    await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: NodeJS.ErrnoException) => {
      const where = `HOST ${settings.HOST}, PORT ${settings.PORT}`;
      throw new SetupError(`Cannot listen on ${where} (${error.code}). Choose another.`, { cause: error });
    });

    let closing: Promise<void> | undefined;
    return { url: app.listeningOrigin, db, close: () => (closing ??= stopAll()) };
  } catch (error) {
    await stopAll();
    throw error;
  }
}
