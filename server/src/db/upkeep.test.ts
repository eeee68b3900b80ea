import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { until } from '../testing/loopback.ts';
import { newAddress } from '../testing/mailbox.ts';
import { seedHistory } from '../testing/seed.ts';
import { useTestServer } from '../testing/test-server.ts';

const world = useTestServer('embedded');

async function filesHolding(text) {
  const entries = await readdir(world.env.DATA_DIR, { recursive: true, withFileTypes: true });
  const found = [];
  for (const entry of entries.filter((one) => one.isFile())) {
    // A rewrite may remove a file meanwhile.
    const bytes = await readFile(join(entry.parentPath, entry.name)).catch(() => '');
    if (bytes.includes(text)) found.push(entry.name);
  }
  return found;
}

test('a deleted account’s address and links leave the files, and the log shrinks, while the server runs', async () => {
  const email = newAddress();
  const [leaver, stayer] = [await world.signIn(await world.signUp(), email), await world.signUp()];
  await leaver.check(world.shop.link('/fine?private-link'));
  await seedHistory(world.db, stayer.userId, 20);
  for (const statement of ['analyze', 'select pg_switch_wal()', 'checkpoint'])
    await world.db.execute(sql.raw(statement));
  await leaver.askForMail(email);
  const traces = [email, 'private-link'];
  for (const trace of traces) expect(await filesHolding(trace)).not.toEqual([]);

  const rewrites = () => world.logs.filter(({ msg }) => msg === 'database rewritten').length;
  const before = rewrites();
  await leaver.call('DELETE', '/account');
  await until(() => rewrites() > before);
  for (const trace of traces) expect(await filesHolding(trace)).toEqual([]);
  expect(await stayer.history()).toHaveLength(20);
  expect((await world.db.execute(sql`select name from pg_ls_waldir()`)).rows).toHaveLength(1);
});
