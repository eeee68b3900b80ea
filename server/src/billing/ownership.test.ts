import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { describe, expect, test } from 'vitest';
import { DATABASES } from '../testing/databases.ts';
import { newAddress } from '../testing/mailbox.ts';
import { outcome, times } from '../testing/shopper.ts';
import { useTestServer } from '../testing/test-server.ts';
import { recordSubscription } from './subscriptions.ts';

describe.each(DATABASES)('subscriptions on the %s database', (database) => {
  const world = useTestServer(database);
  const inHours = (hours) => addHours(world.clock.now(), hours);
  const statusOf = async (shopper) => (await shopper.me()).entitlement.status;
  const billingIdOf = async (shopper) => (await shopper.me()).user.billingId;

  /** A store's word on one subscription; each call is newer than the last unless it says otherwise. */
  function storeSubscription() {
    const base = {
      store: 'apple',
      environment: 'production',
      key: randomUUID(),
      billingId: null,
      boughtAt: null,
    };
    let version = 0;
    return (changes, sender, restore = false) =>
      recordSubscription(
        world.db,
        {
          ...base,
          status: 'active',
          periodEnd: inHours(24),
          stateAt: new Date(++version * 1000),
          ...changes,
        },
        world.clock.now(),
        sender && { userId: sender.userId, restore },
      );
  }

  test('a test receipt subscribes for 30 days, and sending it again extends nothing', async () => {
    world.clock.set('2030-01-01T00:00:00Z');
    const receipt = `any string \0 ${randomUUID()}`;
    const shopper = await (await world.signUp()).subscribe(receipt);
    world.clock.set('2030-01-30T23:59:59Z');
    expect((await shopper.sendReceipt(receipt)).body.entitlement).toEqual({
      status: 'active',
      periodEnd: '2030-01-31T00:00:00.000Z',
      store: 'test',
      billedTwice: false,
    });
    world.clock.set('2030-01-31T00:00:00Z');
    expect((await shopper.sendReceipt(receipt, { restore: true })).body.entitlement.status).toBe('none');
    expect((await shopper.check(world.shop.link())).body.countedAgainst).toBe('free');
  });

  test.each(['apple', 'google'])('a receipt that %s has not vouched for grants nothing', async (store) => {
    const shopper = await world.signUp();
    expect(outcome(await shopper.sendReceipt('made up', { store }))).toBe('400 invalid_receipt');
    expect(await statusOf(shopper)).toBe('none');
  });

  test('one receipt has one owner, however many send it at once', async () => {
    const receipt = randomUUID();
    const shoppers = await times(6, world.signUp);
    await Promise.all(shoppers.map((shopper) => shopper.sendReceipt(receipt)));
    expect((await Promise.all(shoppers.map(statusOf))).filter((status) => status === 'active')).toHaveLength(
      1,
    );
  });

  test('a subscription leaves an e-mail account only after a confirmation', async () => {
    const receipt = randomUUID();
    const payer = await world.signIn(await (await world.signUp()).subscribe(receipt), newAddress());
    const other = await world.signUp();
    expect(outcome(await payer.sendReceipt(receipt, { restore: true }))).toBe('200');
    expect(outcome(await other.sendReceipt(receipt, { restore: true }))).toBe('409 subscription_in_account');
    await other.sendReceipt(receipt, { confirmMove: true });
    expect([await statusOf(payer), await statusOf(other)]).toEqual(['active', 'none']);
    await other.sendReceipt(receipt, { restore: true, confirmMove: true });
    expect([await statusOf(payer), await statusOf(other)]).toEqual(['none', 'active']);
  });

  test('an account’s ended subscription is nothing to restore, so nothing is asked', async () => {
    const receipt = randomUUID();
    await world.signIn(await (await world.signUp()).subscribe(receipt), newAddress());
    world.clock.advance({ days: 31 });
    const answer = await (await world.signUp()).sendReceipt(receipt, { restore: true });
    expect(answer.body.entitlement.status).toBe('none');
  });

  test('only Restore moves a subscription, and it moves nothing else', async () => {
    const receipt = randomUUID();
    const [first, second] = await times(2, world.signUp);
    await (await first.subscribe(receipt)).check(world.shop.link());
    expect((await second.sendReceipt(receipt)).body.entitlement.status).toBe('none');
    await second.sendReceipt(receipt, { restore: true });
    expect([await statusOf(first), await statusOf(second)]).toEqual(['none', 'active']);
    expect(await second.history()).toEqual([]);
  });

  test('a store subscription moves at most three times a day', async () => {
    const record = storeSubscription();
    const [first, second] = await times(2, world.signUp);
    for (const shopper of [first, second, first, second]) await record({}, shopper, true);
    await expect(record({}, first, true)).rejects.toMatchObject({ body: { code: 'rate_limited' } });
    expect(await statusOf(second)).toBe('active');
  });

  test('a purchase goes to the user whose billing id it carries, also after a merge', async () => {
    const email = newAddress();
    const [account, buyer, sender] = await times(3, world.signUp);
    const billingId = (await billingIdOf(buyer)).toUpperCase();
    await world.signIn(account, email);
    await world.signIn(buyer, email);
    await storeSubscription()({ billingId }, sender);
    expect([await statusOf(account), await statusOf(sender)]).toEqual(['active', 'none']);
  });

  test('a renewal never takes a subscription from its owner, but buying it anew does', async () => {
    const record = storeSubscription();
    const [buyer, owner] = await times(2, world.signUp);
    const billingId = await billingIdOf(buyer);
    await record({ billingId, boughtAt: inHours(-1) }, buyer);
    await record({ billingId }, owner, true);
    await record({ billingId }, buyer);
    await record({ billingId, boughtAt: inHours(-1) }, buyer);
    expect([await statusOf(buyer), await statusOf(owner)]).toEqual(['none', 'active']);
    await record({ billingId, boughtAt: inHours(1) }, buyer);
    expect([await statusOf(buyer), await statusOf(owner)]).toEqual(['active', 'none']);
  });

  test('a deleted user’s subscription stays ownerless until it is restored', async () => {
    const record = storeSubscription();
    const [leaver, newcomer] = await times(2, world.signUp);
    const billingId = await billingIdOf(leaver);
    await record({ billingId });
    await leaver.call('DELETE', '/account');
    expect((await record({ billingId })).ownerId).toBeNull();
    await record({ billingId }, newcomer, true);
    expect(await statusOf(newcomer)).toBe('active');
  });

  test('a state from before a refund does not undo it', async () => {
    const record = storeSubscription();
    const shopper = await world.signUp();
    await record({}, shopper);
    await record({ status: 'none' });
    await record({ stateAt: new Date(1000) }, shopper);
    expect(await statusOf(shopper)).toBe('none');
  });

  test.each([
    ['canceled', 1, 'canceled', 'subscription'],
    ['past_due', 1, 'past_due', 'subscription'],
    ['past_due', -1, 'past_due', 'free'],
    ['canceled', -1, 'none', 'free'],
    ['active', -1, 'none', 'free'],
    ['none', 1, 'none', 'free'],
  ])('%s, ending in %i h, shows as %s and checks count as %s', async (status, hours, shown, counted) => {
    const shopper = await world.signUp();
    await storeSubscription()({ status, periodEnd: inHours(hours) }, shopper);
    expect(await statusOf(shopper)).toBe(shown);
    expect((await shopper.check(world.shop.link())).body.countedAgainst).toBe(counted);
  });
});
