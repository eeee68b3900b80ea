import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { FAIR_USE_CHECKS } from '#contract';
import { subscriptions, subscriptionUses } from '../../db/schema.ts';
import { DATABASES } from '../../testing/databases.ts';
import { outcome, times } from '../../testing/shopper.ts';
import { newRsaKeys, openGooglePlay } from '../testing/google-play.ts';
import { billingIdOf, standing, useStoreServer } from '../testing/store-server.ts';

describe.each(DATABASES)('Google Play, on the %s database', (database) => {
  const world = useStoreServer(database, openGooglePlay);
  const send = (shopper, token, restore) => shopper.sendReceipt(token, { store: 'google', restore });
  const about = ({ key }) => ({ subscriptionNotification: { notificationType: 2, purchaseToken: key } });
  const push = async (...message) =>
    outcome(await world.notify('google', await world.store.push(...message)));
  const readsOf = ({ key }) => world.store.callsAbout(key).filter((route) => route.startsWith('GET')).length;

  async function rereadAfter(wait) {
    world.clock.advance(wait);
    await world.reread();
  }

  async function subscriber(changes) {
    const shopper = await world.signUp();
    const sale = world.store.sell({ billingId: await billingIdOf(shopper), ...changes });
    expect(outcome(await send(shopper, sale.key))).toBe('200');
    return { shopper, sale };
  }

  describe('purchases', () => {
    test.each([
      ['a real', {}],
      ['a licence tester’s', { testPurchase: {} }],
    ])('%s purchase subscribes, and is acknowledged once however often it is sent', async (_, changes) => {
      const { shopper, sale } = await subscriber(changes);
      const other = await world.signUp();
      world.clock.advance({ days: 3 });
      await Promise.all([send(shopper, sale.key), send(other, sale.key)]);
      expect([await standing(shopper), await standing(other)]).toEqual(['active until 2030-01-31', 'none']);
      expect(world.store.callsAbout(`${sale.key}:acknowledge`)).toHaveLength(1);
    });

    test.each(['made-up', '..', '../../voidedpurchases?x=', 'two words', '\ud800'])(
      'the token %j is refused',
      async (token) => expect(outcome(await send(await world.signUp(), token))).toBe('400 invalid_receipt'),
    );

    test('another product is neither granted nor acknowledged', async () => {
      const sale = world.store.sell({ productId: 'stickers' });
      expect(outcome(await send(await world.signUp(), sale.key))).toBe('400 invalid_receipt');
      expect(sale.isAcknowledged()).toBe(false);
    });

    test('a pending purchase is granted and acknowledged only once it is paid', async () => {
      const [shopper, sale] = [await world.signUp(), world.store.sell()];
      sale.become('PENDING');
      await send(shopper, sale.key);
      expect([await standing(shopper), sale.isAcknowledged()]).toEqual(['none', false]);
      sale.become('ACTIVE', new Date('2030-02-01'));
      await push(about(sale));
      expect([await standing(shopper), sale.isAcknowledged()]).toEqual(['active until 2030-02-01', true]);
    });

    test('a purchase that reached no user is acknowledged only when one claims it', async () => {
      const sale = world.store.sell();
      expect([await push(about(sale)), sale.isAcknowledged()]).toEqual(['204', false]);
      await send(await world.signUp(), sale.key);
      expect(sale.isAcknowledged()).toBe(true);
    });

    test('a failed acknowledgement costs the shopper nothing, and any server retries it', async () => {
      world.store.down = /:acknowledge$/;
      const { shopper, sale } = await subscriber();
      await rereadAfter({ minutes: 1 });
      expect([await standing(shopper), sale.isAcknowledged()]).toEqual(['active until 2030-01-31', false]);
      world.store.down = null;
      await rereadAfter({ minutes: 1 });
      expect(sale.isAcknowledged()).toBe(true);
    });

    test('when Google refuses our key, the shopper is told to retry', async () => {
      world.clock.advance({ days: 400 });
      world.store.down = /^\/token$/;
      expect(outcome(await send(await world.signUp(), world.store.sell().key))).toBe('503 busy');
    });
  });

  describe('a purchase that replaces another', () => {
    test.each([
      (key) => ({ linkedPurchaseToken: key }),
      (key) => ({ outOfAppPurchaseContext: { expiredPurchaseToken: key } }),
    ])('takes over its owner and its fair-use count (%#)', async (naming) => {
      const { shopper, sale } = await subscriber();
      const [{ id }] = await world.db.select().from(subscriptions).where(eq(subscriptions.key, sale.key));
      const use = { subscriptionId: id, usedAt: world.clock.now() };
      await world.db.insert(subscriptionUses).values(Array(FAIR_USE_CHECKS).fill(use));
      world.clock.advance({ days: 1 });
      const successor = world.store.sell(naming(sale.key));
      await push(about(successor));
      expect((await shopper.me()).entitlement).toMatchObject({
        periodEnd: '2030-02-01T00:00:00.000Z',
        billedTwice: false,
      });
      const restorer = await world.signUp();
      await send(restorer, successor.key, true);
      expect(outcome(await restorer.check(world.shop.link()))).toBe('429 fair_use');
    });

    test('ends the old token for good, even if that is first seen later', async () => {
      const old = world.store.sell();
      await subscriber({ linkedPurchaseToken: old.key });
      world.clock.advance({ minutes: 1 });
      expect((await send(await world.signUp(), old.key, true)).body.entitlement.status).toBe('none');
    });

    test.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])('ends nothing while it is %s', async (state) => {
      const { shopper, sale } = await subscriber();
      const successor = world.store.sell({ linkedPurchaseToken: sale.key });
      successor.become(state);
      await push(about(successor));
      expect(await standing(shopper)).toBe('active until 2030-01-31');
    });
  });

  describe('pushes', () => {
    test.each([
      ['ACTIVE', '2030-03-02', 'active until 2030-03-02'],
      ['CANCELED', '2030-01-31', 'canceled until 2030-01-31'],
      ['IN_GRACE_PERIOD', '2030-02-07', 'past_due until 2030-02-07'],
      ['ON_HOLD', '2030-02-07', 'past_due until 2030-01-01'],
      ['PAUSED', '2030-01-31', 'none'],
      ['EXPIRED', '2029-12-31', 'none'],
      ['OF_A_NEW_KIND', '2030-01-31', 'none'],
    ])('%s to %s shows as %s, also when the push repeats', async (state, expiry, shown) => {
      const { shopper, sale } = await subscriber();
      sale.become(state, new Date(expiry));
      expect([await push(about(sale)), await push(about(sale))]).toEqual(['204', '204']);
      expect(await standing(shopper)).toBe(shown);
    });

    test('a voided order ends access only if Google has ended the subscription', async () => {
      const { shopper, sale } = await subscriber();
      const voided = { voidedPurchaseNotification: { purchaseToken: sale.key, productType: 1 } };
      await push(voided);
      expect(await standing(shopper)).toBe('active until 2030-01-31');
      sale.become('EXPIRED', world.clock.now());
      await push(voided);
      expect(await standing(shopper)).toBe('none');
    });

    test.each([
      ['from another account', { email: 'someone@else.example' }],
      ['from an unverified account', { email_verified: false }],
      ['for another audience', { aud: 'https://else.example' }],
      ['from another issuer', { iss: 'https://else.example' }],
      ['that has expired', { exp: 1 }],
      ['under a foreign key', {}, newRsaKeys().privateKey],
    ])('one %s is refused', async (_, claims, key) => {
      const sale = world.store.sell();
      expect([await push(about(sale), claims, key), readsOf(sale)]).toEqual(['401 unauthorized', 0]);
    });

    test('one with no token is refused', async () => {
      const { json } = await world.store.push(about(world.store.sell()));
      expect(outcome(await world.notify('google', { json }))).toBe('401 unauthorized');
    });

    test('those about nothing of ours are accepted and ignored', async () => {
      const sale = world.store.sell();
      expect(await push({ ...about(sale), packageName: 'example.other' })).toBe('204');
      expect(await push({ testNotification: {} })).toBe('204');
      expect(await push({ subscriptionNotification: 'unreadable' })).toBe('204');
      expect(await push(about({ key: 'unknown' }))).toBe('204');
      expect(readsOf(sale)).toBe(0);
    });
  });

  describe('without pushes', () => {
    const settled = () => subscriber({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });

    test('a refund is noticed within a day, by one of several servers', async () => {
      const { shopper, sale } = await settled();
      sale.become('EXPIRED', world.clock.now());
      await rereadAfter({ minutes: 60 });
      expect(readsOf(sale)).toBe(1);
      world.clock.advance({ minutes: 23 * 60 });
      await times(4, world.reread);
      expect([await standing(shopper), readsOf(sale)]).toEqual(['none', 2]);
    });

    test('a renewal at the period’s last moment is noticed within a minute', async () => {
      const { shopper, sale } = await settled();
      world.clock.set('2030-01-30T23:59:30Z');
      await world.reread();
      sale.become('ACTIVE', new Date('2030-03-02'));
      await rereadAfter({ minutes: 1 });
      expect(await standing(shopper)).toBe('active until 2030-03-02');
    });

    test('an outage keeps the last state, and the read is tried again in five minutes', async () => {
      const { shopper, sale } = await settled();
      sale.become('CANCELED', new Date('2030-01-31'));
      world.store.down = /./;
      await rereadAfter({ days: 1 });
      expect(await standing(shopper)).toBe('active until 2030-01-31');
      world.store.down = null;
      await rereadAfter({ minutes: 5 });
      expect(await standing(shopper)).toBe('canceled until 2030-01-31');
    });

    test('a token that Google denies keeps its paid time, and is dropped once long over', async () => {
      const { shopper, sale } = await settled();
      sale.become('IN_GRACE_PERIOD', new Date('2030-01-31'));
      await rereadAfter({ days: 1 });
      sale.forget();
      await rereadAfter({ days: 1 });
      expect(await standing(shopper)).toBe('past_due until 2030-01-31');
      await rereadAfter({ days: 45 });
      expect(await standing(shopper)).toBe('past_due until 2030-01-31');
      await rereadAfter({ days: 45 });
      await rereadAfter({ days: 2 });
      expect([await standing(shopper), readsOf(sale)]).toEqual(['none', 5]);
    });
  });
});
