import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { drizzle as overPostgres } from 'drizzle-orm/node-postgres';
import { migrate as migratePostgres } from 'drizzle-orm/node-postgres/migrator';
import { drizzle as overEmbedded } from 'drizzle-orm/pglite';
import { migrate as migrateEmbedded } from 'drizzle-orm/pglite/migrator';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { DATABASES, dumpTables, folderForTest, freshDatabase } from '../testing/databases.ts';
import firstRelease from '../testing/first-release.json' with { type: 'json' };
import { outcome, Shopper } from '../testing/shopper.ts';
import { startTestServer } from '../testing/test-server.ts';
import { migrationOptions } from './options.ts';

/** A database with only the first migration, and the rows that the first release's server wrote. */
async function firstReleaseDatabase(kind) {
  const { env, remove } = await freshDatabase(kind);
  onTestFinished(remove);
  const migrationsFolder = await folderForTest();
  await cp(migrationOptions.migrationsFolder, migrationsFolder, { recursive: true });
  const entries = journal.entries.slice(0, 1);
  await writeFile(join(migrationsFolder, 'meta/_journal.json'), JSON.stringify({ ...journal, entries }));

  let db;
  if (kind === 'embedded') {
    await mkdir(join(env.DATA_DIR, 'database'));
    db = overEmbedded(new PGlite(join(env.DATA_DIR, 'database')));
    await migrateEmbedded(db, { migrationsFolder });
  } else {
    db = overPostgres(new pg.Pool({ connectionString: env.DATABASE_URL }));
    await migratePostgres(db, { migrationsFolder });
  }
  for (const [name, rows] of Object.entries(firstRelease.tables)) {
    const table = sql.identifier(name);
    await db.execute(
      sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::json)`,
    );
  }
  await (kind === 'embedded' ? db.$client.close() : db.$client.end());
  return env;
}

test.each(DATABASES)(
  'the first release’s %s database opens whole, less the passwords in links',
  async (kind) => {
    const { now, account, signingIn, tables } = firstRelease;
    const server = await startTestServer(await firstReleaseDatabase(kind), { now: () => new Date(now) });
    onTestFinished(server.close);

    const dump = await dumpTables(server.db);
    for (const [name, rows] of Object.entries(tables)) expect(dump[name], name).toHaveLength(rows.length);
    expect(JSON.stringify(dump)).not.toContain('s3cret');

    const shopper = new Shopper(server.url, account);
    expect(await shopper.me()).toEqual(account.me);
    const history = await shopper.history();
    expect(history).toEqual(
      account.history.map((check) => ({
        ...check,
        url: check.url?.replace('ann:s3cret@', '') ?? null,
        isMarketplace: check.knownRetailer === 'Amazon',
        seen: [],
        pictureCount: check.url ? 0 : 1,
        openUntil: null,
        flags: check.flags.map((flag) => ({ ...flag, kind: null, picture: flag.evidenceBox && 0 })),
      })),
    );

    const keyed = history.find(({ idempotencyKey }) => idempotencyKey);
    expect((await shopper.check(keyed.url, { key: keyed.idempotencyKey })).body).toEqual(keyed);
    expect(outcome(await new Shopper(server.url, signingIn).verify({ code: signingIn.code }))).toBe('200');
  },
);
