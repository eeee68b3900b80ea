import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { FAIR_USE_CHECKS } from '#contract';
import { DATABASES } from '../testing/databases.ts';
import { seedUses } from '../testing/seed.ts';
import { outcome, tally, times } from '../testing/shopper.ts';
import { useTestServer } from '../testing/test-server.ts';

describe.each(DATABASES)('quota on the %s database', (database) => {
  const world = useTestServer(database, { FAILED_CHECKS_PER_HOUR: '3' });
  const check = async (shopper) => outcome(await shopper.check(world.shop.link()));

  describe('the free check', () => {
    test('20 parallel checks give exactly one verdict', async () => {
      const shopper = await world.signUp();
      expect(tally(await times(20, () => shopper.check(world.shop.link())))).toEqual({
        200: 1,
        '402 quota_exhausted': 19,
      });
      expect(await shopper.history()).toHaveLength(1);
    });

    test('goes to a waiting check when the running one fails', async () => {
      const shopper = await world.signUp();
      const page = world.shop.holdPage();
      const failing = shopper.check(page.url);
      await page.visited();
      const waiting = check(shopper);
      page.release('/gone');
      expect([outcome(await failing), await waiting]).toEqual(['422 fetch_failed', '200']);
    });

    test('comes back at Monday 00:00 UTC exactly', async () => {
      world.clock.set('2030-03-31T23:59:59.999Z');
      const shopper = await world.signUp();
      expect(await check(shopper)).toBe('200');
      const resetsAt = '2030-04-01T00:00:00.000Z';
      expect((await shopper.check(world.shop.link())).body).toMatchObject({
        code: 'quota_exhausted',
        resetsAt,
      });
      expect((await shopper.me()).quota).toEqual({ freeLeft: 0, resetsAt });

      world.clock.set(resetsAt);
      expect((await shopper.me()).quota).toEqual({ freeLeft: 1, resetsAt: '2030-04-08T00:00:00.000Z' });
      expect([await check(shopper), await check(shopper)]).toEqual(['200', '402 quota_exhausted']);
    });

    test('is counted in the week in which it began', async () => {
      world.clock.set('2030-03-31T23:59:59Z');
      const shopper = await world.signUp();
      const page = world.shop.holdPage();
      const running = shopper.check(page.url);
      await page.visited();
      world.clock.set('2030-04-01T00:00:02Z');
      page.release();
      expect(outcome(await running)).toBe('200');
      expect(await shopper.freeLeft()).toBe(1);
    });

    test('is not refunded by deleting history, during the check or after it', async () => {
      const shopper = await world.signUp();
      const page = world.shop.holdPage();
      const running = shopper.check(page.url, { key: 'k' });
      await page.visited();
      await shopper.call('DELETE', '/checks');
      page.release();
      expect(outcome(await shopper.call('DELETE', `/checks/${(await running).body.id}`))).toBe('204');
      expect(outcome(await shopper.check(page.url, { key: 'k' }))).toBe('402 quota_exhausted');
    });
  });

  describe('fair use', () => {
    async function subscriberWith(checksLeft, receipt) {
      const shopper = await (await world.signUp()).subscribe(receipt);
      await seedUses(world.db, shopper.userId, FAIR_USE_CHECKS - checksLeft, world.clock.now());
      return shopper;
    }

    test('a subscriber’s checks leave the free one alone', async () => {
      const shopper = await (await world.signUp()).subscribe();
      expect((await shopper.check(world.shop.link())).body.countedAgainst).toBe('subscription');
      expect(await check(shopper)).toBe('200');
      expect(await shopper.freeLeft()).toBe(1);
    });

    test('parallel checks get exactly the last one', async () => {
      const shopper = await subscriberWith(1);
      expect(tally(await times(10, () => shopper.check(world.shop.link())))).toEqual({
        200: 1,
        '429 fair_use': 9,
      });
    });

    test('a failed check is not counted', async () => {
      const shopper = await subscriberWith(1);
      await shopper.check(world.shop.link('/gone'));
      expect(await check(shopper)).toBe('200');
    });

    test('neither deleting checks, a transfer nor a new account resets it', async () => {
      const receipt = randomUUID();
      const first = await subscriberWith(1, receipt);
      await check(first);
      await first.call('DELETE', '/checks');
      expect(await check(first)).toBe('429 fair_use');

      const [second, third] = await times(2, world.signUp);
      await second.sendReceipt(receipt, { restore: true });
      expect(await check(second)).toBe('429 fair_use');
      await second.call('DELETE', '/account');
      await third.sendReceipt(receipt, { restore: true });
      expect(await check(third)).toBe('429 fair_use');
    });

    test('a former owner’s running check still holds the last one', async () => {
      const receipt = randomUUID();
      const [first, second] = [await subscriberWith(1, receipt), await world.signUp()];
      const page = world.shop.holdPage();
      const running = first.check(page.url);
      await page.visited();
      await second.sendReceipt(receipt, { restore: true });
      const waiting = check(second);
      page.release();
      expect([outcome(await running), await waiting]).toEqual(['200', '429 fair_use']);
    });

    test('a check stops counting after 30 days, and the refusal says when', async () => {
      world.clock.set('2030-01-01T12:00:00Z');
      const shopper = await subscriberWith(0);
      world.clock.set('2030-01-31T11:59:59Z');
      await shopper.subscribe();
      expect((await shopper.check(world.shop.link())).body).toMatchObject({
        code: 'fair_use',
        message: expect.stringContaining('200 checks in 30 days'),
        resetsAt: '2030-01-31T12:00:00.000Z',
      });
      world.clock.set('2030-01-31T12:00:00Z');
      expect(await check(shopper)).toBe('200');
    });
  });

  test('failed checks are limited for an hour, for that user alone', async () => {
    world.clock.set('2030-01-01T12:00:00Z');
    const shopper = await world.signUp();
    for (let failures = 0; failures < 3; failures++) {
      expect(outcome(await shopper.check(world.shop.link('/gone')))).toBe('422 fetch_failed');
    }
    await shopper.call('DELETE', '/checks');
    const refused = await shopper.check(world.shop.link());
    expect([outcome(refused), refused.headers.get('retry-after')]).toEqual(['429 rate_limited', '3600']);
    expect(await check(await world.signUp())).toBe('200');
    world.clock.advance({ minutes: 60 });
    expect(await check(shopper)).toBe('200');
  });
});
