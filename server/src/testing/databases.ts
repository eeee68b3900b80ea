import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { onTestFinished } from 'vitest';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** Database suites run once for each. */
export const DATABASES = POSTGRES_URL ? ['embedded', 'postgres'] : ['embedded'];

export const scratchFolder = () => mkdtemp(join(tmpdir(), 'trust-check-test-'));

/** An empty folder, until the test ends. */
export async function folderForTest() {
  const folder = await scratchFolder();
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** An empty database: the settings that select it, and a way to remove it. */
export async function freshDatabase(kind) {
  if (kind === 'embedded') {
    const folder = await scratchFolder();
    return { env: { DATA_DIR: folder }, remove: () => rm(folder, { recursive: true, force: true }) };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { env: { DATABASE_URL: url.href }, remove: () => administer(`drop database ${name} with (force)`) };
}

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Every row of every table, as text by table name. */
export async function dumpTables(db) {
  const { rows: tables } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const dump = {};
  for (const { tablename } of tables) {
    const { rows } = await db.execute(
      sql`select t::text as row from ${sql.identifier(tablename)} t order by 1`,
    );
    dump[tablename] = rows.map(({ row }) => row);
  }
  return dump;
}
