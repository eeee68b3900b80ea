import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { Check } from '#contract';
import { checks } from '../db/schema.ts';
import { BAD_CHECKS } from '../testing/bad-checks.ts';
import { DATABASES, dumpTables } from '../testing/databases.ts';
import { until } from '../testing/loopback.ts';
import { seedHistory } from '../testing/seed.ts';
import { SCREENSHOT } from '../testing/shop.ts';
import { outcome, tally, times } from '../testing/shopper.ts';
import { useTestServer } from '../testing/test-server.ts';

describe.each(DATABASES)('checks on the %s database', (database) => {
  const world = useTestServer(database);
  const rowsOf = (shopper) => world.db.select().from(checks).where(eq(checks.userId, shopper.userId));

  describe('a verdict', () => {
    test('a link in pasted text is checked, counted and kept', async () => {
      const shopper = await world.signUp();
      const { status, body } = await shopper.check(`Look at this! ${world.shop.link()} what do you think?`);
      expect(status).toBe(200);
      expect(Check.parse(body)).toEqual(body);
      expect(body).toMatchObject({
        userId: shopper.userId,
        sourceType: 'link',
        url: world.shop.link(),
        domain: '127.0.0.1',
        status: 'done',
        countedAgainst: 'free',
      });
      expect(await shopper.freeLeft()).toBe(0);
      expect(await shopper.history()).toEqual([body]);
      expect((await shopper.call('GET', `/checks/${body.id}`)).body).toEqual(body);
    });

    test('a risky page comes back with the engine’s flags', async () => {
      const { body } = await (await world.signUp()).check(world.shop.link('/dont-buy'));
      expect(body.verdict).toBe('dont_buy');
      expect(body.flags[0]).toMatchObject({ checkId: body.id, severity: 'high', evidenceBox: null });
    });

    test('a screenshot’s flags have boxes, and the image is not kept', async () => {
      const shopper = await world.signUp();
      const { body } = await shopper.check(SCREENSHOT);
      expect(body).toMatchObject({ sourceType: 'screenshot', url: null, domain: null, imageLocalUri: null });
      expect(body.flags[0].evidenceBox.w).toBeGreaterThan(0);
      expect(await shopper.history()).toEqual([body]);
      const { open_listings: listings, ...others } = await dumpTables(world.db);
      expect(
        Math.max(...Object.values(others).flatMap((rows) => rows.map((row) => row.length))),
      ).toBeLessThan(4000);
      expect(listings.find((row) => row.includes(body.id))).not.toMatch(/bytes|parts|Buffer|iVBOR/);
    });

    test('the domain and the retailer are those of the final host', async () => {
      const link = world.shop.link(`/short?to=${world.shop.link('/fine', 'www.amazon.de')}`);
      const { body } = await (await world.signUp()).check(link);
      expect(body).toMatchObject({
        url: link,
        domain: 'amazon.de',
        knownRetailer: expect.stringContaining('Amazon'),
      });
    });
  });

  describe('what costs nothing', () => {
    test.each(BAD_CHECKS)('%s', async (_name, request, expected) => {
      const shopper = await world.signUp();
      expect(outcome(await shopper.call('POST', '/checks', request))).toBe(expected);
      expect(await shopper.freeLeft()).toBe(1);
      expect(await shopper.history()).toEqual([]);
    });

    test('a page that cannot be fetched, though its retailer is still named', async () => {
      const shopper = await world.signUp();
      const answer = await shopper.check(world.shop.link('/blocked', 'www.amazon.de'));
      expect(outcome(answer)).toBe('422 fetch_failed');
      expect(answer.body).toMatchObject({
        reason: 'blocked',
        knownRetailer: expect.stringContaining('Amazon'),
      });
      expect(await rowsOf(shopper)).toMatchObject([
        { status: 'failed', errorCode: 'fetch_failed', countedAgainst: 'none', url: null },
      ]);
      expect(outcome(await shopper.check(world.shop.link()))).toBe('200');
    });

    test('a link to a damaged picture, which fails as a link', async () => {
      const shopper = await world.signUp();
      const { body } = await shopper.check(world.shop.link('/damaged.png'));
      expect(body).toMatchObject({ code: 'fetch_failed', reason: 'not_a_page' });
      expect(await shopper.freeLeft()).toBe(1);
    });

    test('a private address that is not allowed', async () => {
      const answer = await (await world.signUp()).check(`${world.url}/legal/terms`);
      expect(outcome(answer)).toMatch(/invalid_link|fetch_failed/);
      expect(world.logs.filter(({ route }) => route === '/legal/terms')).toEqual([]);
    });

    test('a cancelled check, even when the next follows at once', async () => {
      const shopper = await world.signUp();
      const page = world.shop.holdPage();
      const cancel = new AbortController();
      const cancelled = shopper.check(page.url, { signal: cancel.signal });
      await page.visited();
      expect(await shopper.freeLeft()).toBe(1);
      cancel.abort();
      await expect(cancelled).rejects.toThrow();
      expect(outcome(await shopper.check(world.shop.link()))).toBe('200');
      expect((await rowsOf(shopper)).map((row) => `${row.status} ${row.countedAgainst}`).sort()).toEqual([
        'canceled none',
        'done free',
      ]);
    });
  });

  describe('Idempotency-Key', () => {
    test('returns a lost answer without counting it twice', async () => {
      const shopper = await world.signUp();
      const first = await shopper.check(world.shop.link(), { key: 'k' });
      expect(first.body.idempotencyKey).toBe('k');
      expect((await shopper.check(world.shop.link(), { key: 'k' })).body).toEqual(first.body);
      expect(await shopper.history()).toHaveLength(1);
    });

    test('joins a running check, and refuses other input then and later', async () => {
      const shopper = await (await world.signUp()).subscribe();
      const page = world.shop.holdPage();
      const joined = times(5, () => shopper.check(page.url, { key: 'k' }));
      await page.visited();
      expect(outcome(await shopper.check(world.shop.link(), { key: 'k' }))).toBe('409 key_reused');
      page.release();
      expect(tally(await joined)).toEqual({ 200: 5 });
      expect(new Set((await joined).map(({ body }) => body.id)).size).toBe(1);
      expect(page.visits).toBe(1);
      expect(outcome(await shopper.check(SCREENSHOT, { key: 'k' }))).toBe('409 key_reused');
    });

    test('runs again after the first try was dropped', async () => {
      const shopper = await world.signUp();
      const page = world.shop.holdPage();
      const drop = new AbortController();
      shopper.check(page.url, { key: 'k', signal: drop.signal }).catch(() => {});
      await page.visited();
      const retry = shopper.check(page.url, { key: 'k' });
      drop.abort();
      await page.visited(2);
      page.release();
      expect(outcome(await retry)).toBe('200');
      expect(await rowsOf(shopper)).toMatchObject([{ status: 'done' }]);
    });

    test('belongs to one user', async () => {
      const answers = await times(2, async () =>
        (await world.signUp()).check(world.shop.link(), { key: 'k' }),
      );
      expect(tally(answers)).toEqual({ 200: 2 });
      expect(answers[0].body.id).not.toBe(answers[1].body.id);
    });
  });

  test('a user has at most two checks running, and fetching holds no worker', async () => {
    const shopper = await (await world.signUp()).subscribe();
    const page = world.shop.holdPage();
    const running = times(2, () => shopper.check(page.url));
    await page.visited(2);
    const third = await shopper.check(world.shop.link());
    expect(outcome(third)).toBe('503 busy');
    expect(third.headers.get('retry-after')).toBe('3');
    expect(outcome(await (await world.signUp()).check(world.shop.link()))).toBe('200');
    page.release();
    expect(tally(await running)).toEqual({ 200: 2 });
  });

  test('a running check keeps renewing its lease', async () => {
    const shopper = await world.signUp();
    const page = world.shop.holdPage();
    const running = shopper.check(page.url);
    await page.visited();
    const [{ leaseUntil }] = await rowsOf(shopper);
    await until(async () => (await rowsOf(shopper))[0].leaseUntil > leaseUntil);
    page.release();
    expect(outcome(await running)).toBe('200');
  });

  describe('History', () => {
    test('pages through 2,000 checks, newest first, each once and with its flags in order', async () => {
      const shopper = await world.signUp();
      const ids = await seedHistory(world.db, shopper.userId, 2000);
      const seen = [];
      for (let cursor = ''; cursor !== null;) {
        const { body } = await shopper.call('GET', `/checks?limit=125&cursor=${cursor}`);
        expect(body.checks).toHaveLength(125);
        seen.push(...body.checks);
        cursor = body.nextCursor;
      }
      expect(seen.map(({ id }) => id).sort()).toEqual(ids.sort());
      const moments = seen.map(({ createdAt }) => createdAt);
      expect(moments).toEqual(moments.toSorted().reverse());
      expect(seen[0].flags.map(({ severity }) => severity)).toEqual(['high', 'low']);
    });

    test.each([
      ['GET', '/checks?cursor=nonsense', '400 invalid_request'],
      ['GET', `/checks?cursor=${btoa(`0000-01-01T00:00:00Z ${crypto.randomUUID()}`)}`, '400 invalid_request'],
      ['GET', '/checks?limit=0', '400 invalid_request'],
      ['GET', '/checks?limit=many', '400 invalid_request'],
      ['GET', '/checks/not-an-id', '404 not_found'],
      ['GET', '/checks/%E0%A4%A', '404 not_found'],
      ['GET', `/checks/${'9'.repeat(101)}`, '404 not_found'],
      ['DELETE', '/checks/%00', '404 not_found'],
      ['DELETE', '/checks/', '404 not_found'],
    ])('%s %s', async (method, path, expected) => {
      expect(outcome(await (await world.signUp()).call(method, path))).toBe(expected);
    });

    test('a user reads and deletes only their own checks', async () => {
      const [owner, other] = await times(2, world.signUp);
      const [first] = await seedHistory(world.db, owner.userId, 3);
      const { nextCursor } = (await owner.call('GET', '/checks?limit=1')).body;

      expect(outcome(await other.call('GET', `/checks/${first}`))).toBe('404 not_found');
      expect(outcome(await other.call('DELETE', `/checks/${first}`))).toBe('404 not_found');
      expect((await other.call('GET', `/checks?cursor=${nextCursor}`)).body.checks).toEqual([]);
      expect(outcome(await other.call('DELETE', '/checks'))).toBe('204');
      expect(outcome(await other.call('DELETE', '/account'))).toBe('204');
      expect(await owner.history()).toHaveLength(3);

      expect(outcome(await owner.call('DELETE', `/checks/${first}`))).toBe('204');
      expect(await owner.history()).toHaveLength(2);
      expect(outcome(await owner.call('DELETE', '/checks'))).toBe('204');
      expect(await owner.history()).toEqual([]);
    });
  });
});
