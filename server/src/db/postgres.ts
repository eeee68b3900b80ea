import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { Problem } from '#contract';
import { SetupError } from '#engine';
import type { Logger } from '../log.ts';
import type { Db, OpenDatabase } from './database.ts';
import { DatabaseUnreachable } from './errors.ts';
import { drizzleOptions, migrationOptions } from './options.ts';

const PATIENCE_MS = 5000;
const MIGRATION_LOCK = "hashtext('trust-check migrations')";

export async function openPostgres(connectionString: string, log: Logger): Promise<OpenDatabase> {
  await migrateAlone(connectionString);

  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: PATIENCE_MS,
    query_timeout: PATIENCE_MS,
    // Frees the row locks of a server that vanished without closing its connection.
    idle_in_transaction_session_timeout: 2 * PATIENCE_MS,
    keepAlive: true,
  });
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  // A connection in use reports its loss through the failing query; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));

  const db: Db = drizzle(pool, drizzleOptions);
  // Drizzle's own version never returns a connection whose BEGIN failed, and reuses one whose ROLLBACK did.
  db.transaction = async (work, config) => {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new DatabaseUnreachable('No connection to the database', { cause });
    });
    const connection: Db = drizzle(client, drizzleOptions);
    let broken = false;
    try {
      return await connection.transaction(work, config);
    } catch (error) {
      broken = !(error instanceof Problem);
      throw error;
    } finally {
      client.release(broken);
    }
  };
  return { db, close: () => pool.end() };
}

/** Servers that start together take turns; the lock ends with the connection. */
async function migrateAlone(connectionString: string): Promise<void> {
  let client: pg.Client;
  try {
    client = new pg.Client({ connectionString, connectionTimeoutMillis: PATIENCE_MS });
    client.on('error', () => {});
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`DATABASE_URL: cannot connect (${message || code}).`);
  }
  try {
    await client.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await migrate(drizzle(client), migrationOptions);
  } finally {
    await client.end();
  }
}
