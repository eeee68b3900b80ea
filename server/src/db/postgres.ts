import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { Problem } from '#contract';
import { SetupError } from '#engine';
import type { Logger } from '../log.ts';
import type { Db, OpenDatabase } from './database.ts';
import { DatabaseUnreachable } from './errors.ts';
import { drizzleOptions, migrationOptions } from './options.ts';

const MAX_WAIT_MS = 5000;
/** For a server that vanishes without closing its connection. PgBouncer refuses this as a startup parameter. */
const FREE_LOCKS_WHEN_IDLE = sql.raw(`set local idle_in_transaction_session_timeout = ${2 * MAX_WAIT_MS}`);
const MIGRATION_LOCK = "hashtext('trust-check migrations')";

export async function openPostgres(connectionString: string, log: Logger): Promise<OpenDatabase> {
  await migrateAlone(connectionString);

  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: MAX_WAIT_MS,
    query_timeout: MAX_WAIT_MS,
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
      return await connection.transaction(async (tx) => {
        await tx.execute(FREE_LOCKS_WHEN_IDLE);
        return work(tx);
      }, config);
    } catch (error) {
      broken = !(error instanceof Problem);
      throw error;
    } finally {
      client.release(broken);
    }
  };
  return { db, clearTraces: () => {}, close: () => pool.end() };
}

async function connect(connectionString: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: MAX_WAIT_MS });
    client.on('error', () => {});
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`DATABASE_URL: cannot connect (${message || code}).`);
  }
}

/** Servers that start together take turns. The lock is a transaction's, since behind a pooler a session's outlives us. */
async function migrateAlone(connectionString: string): Promise<void> {
  const holder = await connect(connectionString);
  try {
    await holder.query(`begin; select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    const client = await connect(connectionString);
    await migrate(drizzle(client), migrationOptions).finally(() => client.end());
  } finally {
    await holder.end();
  }
}
