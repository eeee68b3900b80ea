import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Logger } from '../log.ts';

/**
 * The database, or a transaction on it. Inside a transaction use only the transaction:
 * the embedded database has one connection, and would wait for itself.
 */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface OpenDatabase {
  db: Db;
  /** Has deleted rows cleared from the database's files soon, where the server keeps those. */
  clearTraces: () => void;
  close: () => Promise<void>;
}

/** Opens the database and brings its tables up to date. */
export async function openDatabase(
  settings: { DATABASE_URL?: string; DATA_DIR: string },
  log: Logger,
): Promise<OpenDatabase> {
  return settings.DATABASE_URL
    ? (await import('./postgres.ts')).openPostgres(settings.DATABASE_URL, log)
    : (await import('./embedded.ts')).openEmbedded(settings.DATA_DIR, log);
}
