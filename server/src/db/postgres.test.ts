import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { createLogger } from '../log.ts';
import { openDatabaseProxy } from '../testing/database-proxy.ts';
import { freshDatabase, POSTGRES_URL } from '../testing/databases.ts';
import { until } from '../testing/loopback.ts';
import { newAddress } from '../testing/mailbox.ts';
import { outcome, tally, times } from '../testing/shopper.ts';
import { startTestServer, useTestServer } from '../testing/test-server.ts';
import { openPostgres } from './postgres.ts';

describe.runIf(POSTGRES_URL)('opening PostgreSQL', () => {
  const log = createLogger('silent');

  test('servers that migrate at once apply each migration once', async () => {
    const { env, remove } = await freshDatabase('postgres');
    onTestFinished(remove);
    const opened = await times(6, () => openPostgres(env.DATABASE_URL, log));
    const { rows } = await opened[0].db.execute(sql`select id from drizzle.__drizzle_migrations`);
    await Promise.all(opened.map(({ close }) => close()));
    expect(rows).toHaveLength(journal.entries.length);
  });

  test('the idle limit is set in each transaction, and not for the connection, which a pooler shares', async () => {
    const { env, remove } = await freshDatabase('postgres');
    onTestFinished(remove);
    const { db, close } = await openPostgres(env.DATABASE_URL, log);
    const limitIn = async (tx) =>
      Object.values((await tx.execute(sql`show idle_in_transaction_session_timeout`)).rows[0]);
    expect([await db.transaction(limitIn), await limitIn(db)]).toEqual([['10s'], ['0']]);
    await close();
  });

  test('a database that cannot be opened is named as the setting at fault', async () => {
    const missing = Object.assign(new URL(POSTGRES_URL), { pathname: 'no_such_database' });
    await expect(openPostgres(missing.href, log)).rejects.toThrow(/^DATABASE_URL: cannot connect/);
  });
});

describe.runIf(POSTGRES_URL)('two servers on one PostgreSQL', () => {
  const first = useTestServer('postgres');
  let second, proxy;
  beforeAll(async () => {
    proxy = await openDatabaseProxy(first.env.DATABASE_URL);
    second = await startTestServer({ ...first.env, DATABASE_URL: proxy.url });
  });
  afterAll(async () => {
    await second.close();
    proxy.close();
  });
  const alternating = (shopper, index) => shopper.at([first, second][index % 2].url);

  test('racing for one user’s free check gives one verdict', async () => {
    for (let round = 0; round < 3; round++) {
      const shopper = await first.signUp();
      const answers = await times(20, (index) => alternating(shopper, index).check(first.shop.link()));
      expect(tally(answers)).toEqual({ 200: 1, '402 quota_exhausted': 19 });
    }
  });

  test('a repeated key joins the check that runs on the other', async () => {
    const [shopper, page] = [await (await first.signUp()).subscribe(), first.shop.holdPage()];
    const joined = times(6, (index) => alternating(shopper, index).check(page.url, { key: 'k' }));
    await page.visited();
    page.release();
    expect(tally(await joined)).toEqual({ 200: 6 });
    expect([page.visits, (await shopper.history()).length]).toEqual([1, 1]);
  });

  test('the limits on running checks and on mail are shared', async () => {
    const [shopper, page] = [await (await first.signUp()).subscribe(), first.shop.holdPage()];
    const running = times(2, () => shopper.check(page.url));
    await page.visited(2);
    expect(outcome(await shopper.at(second.url).check(page.url))).toBe('503 busy');
    page.release();
    await running;

    const email = newAddress();
    const mails = await times(8, (index) => alternating(shopper, index).askForMail(email));
    expect(tally(mails)).toEqual({ 204: 5, '429 rate_limited': 3 });
  });

  test('a lost connection gives a clear 503, costs nothing, and then recovers', async () => {
    const [shopper, page] = [await second.signUp(), first.shop.holdPage()];
    const running = shopper.check(page.url);
    await page.visited();
    proxy.cut();
    page.release();
    const answers = [await running, await shopper.call('GET', '/me'), await shopper.call('GET', '/health')];
    for (const { status, body, headers } of answers) {
      expect([status, body.message, headers.get('retry-after')]).toEqual([
        503,
        expect.stringContaining('database'),
        '5',
      ]);
    }
    proxy.restore();
    expect(await shopper.freeLeft()).toBe(1);
    expect(outcome(await shopper.check(first.shop.link()))).toBe('200');
  });

  test('connections that go silent are given up, and none is leaked', async () => {
    const shopper = await second.signUp();
    await times(10, () => second.db.execute(sql`select pg_sleep(0.1)`));
    proxy.silence();
    const transactions = times(10, () => expect(second.db.transaction(async () => {})).rejects.toThrow());
    expect(outcome(await shopper.call('GET', '/me'))).toBe('503 busy');
    await transactions;
    proxy.cut();
    proxy.restore();
    await until(async () => outcome(await shopper.call('GET', '/health')) === '200');
    expect(outcome(await shopper.check(first.shop.link()))).toBe('200');
  });
});
