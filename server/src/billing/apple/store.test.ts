import { describe, expect, test, vi } from 'vitest';
import { DATABASES } from '../../testing/databases.ts';
import { until } from '../../testing/loopback.ts';
import { outcome, times } from '../../testing/shopper.ts';
import { openAppStore, STATUS } from '../testing/app-store.ts';
import { makeChain } from '../testing/certificates.ts';
import { billingIdOf, standing, useStoreServer } from '../testing/store-server.ts';

describe.each(DATABASES)('the App Store, on the %s database', (database) => {
  const world = useStoreServer(database, openAppStore);
  const send = (shopper, receipt, restore) => shopper.sendReceipt(receipt, { store: 'apple', restore });
  const deliver = async (signedPayload) => outcome(await world.notify('apple', { json: { signedPayload } }));
  const announce = async (sale, type) => expect(await deliver(await sale.notification(type))).toBe('204');

  async function subscriber(changes) {
    const shopper = await world.signUp();
    const sale = world.store.sell({ appAccountToken: await billingIdOf(shopper), ...changes });
    expect(outcome(await send(shopper, await sale.receipt()))).toBe('200');
    return { shopper, sale };
  }

  function refund(sale) {
    sale.status = STATUS.revoked;
    sale.transaction.revocationDate = world.clock.now().getTime();
  }

  test('the app can learn that only this store’s receipts are accepted', async () => {
    const shopper = await world.signUp();
    expect((await shopper.call('GET', '/billing/stores')).body).toEqual({ stores: ['apple'] });
    expect((await shopper.sendReceipt('token', { store: 'google' })).body).toEqual({
      code: 'invalid_receipt',
      message: 'This server does not accept google receipts.',
    });
    expect(outcome(await shopper.sendReceipt('test'))).toBe('400 invalid_receipt');
    expect(outcome(await world.notify('google', { json: { message: {} } }))).toBe('404 not_found');
  });

  test.each(['Production', 'Sandbox'])('a purchase in %s subscribes', async (environment) => {
    const { shopper } = await subscriber({ environment });
    expect((await shopper.me()).entitlement).toEqual({
      status: 'active',
      periodEnd: '2030-01-31T00:00:00.000Z',
      store: 'apple',
      billedTwice: false,
    });
  });

  test.each([
    ['of another app', { bundleId: 'example.other' }],
    ['of another product', { productId: 'stickers' }],
    ['made in Xcode', { environment: 'Xcode' }],
    ['with no end', { expiresDate: undefined }],
  ])('a purchase %s is refused without asking Apple', async (_, changes) => {
    const [shopper, sale] = [await world.signUp(), world.store.sell(changes)];
    expect(outcome(await send(shopper, await sale.receipt()))).toBe('400 invalid_receipt');
    expect([await standing(shopper), world.store.callsAbout(sale.key)]).toEqual(['none', []]);
  });

  test('a forged receipt or notification does not take a real subscription', async () => {
    const { shopper, sale } = await subscriber();
    const [forger, chain] = [await world.signUp(), await makeChain()];
    const forged = await chain.sign({ ...sale.transaction, signedDate: Date.now() });
    expect(outcome(await send(forger, forged, true))).toBe('400 invalid_receipt');
    const data = { signedTransactionInfo: await sale.receipt() };
    expect(await deliver(await chain.sign({ data, signedDate: Date.now() }))).toBe('400 invalid_receipt');
    expect([await standing(forger), await standing(shopper)]).toEqual(['none', 'active until 2030-01-31']);
  });

  test('a receipt that Apple no longer knows is refused', async () => {
    const sale = world.store.sell();
    sale.forget();
    expect(outcome(await send(await world.signUp(), await sale.receipt()))).toBe('400 invalid_receipt');
  });

  test.each([
    ['expired', (sale) => (sale.status = STATUS.expired)],
    ['was refunded', refund],
  ])('a receipt saved before the subscription %s grants nothing', async (_, end) => {
    const [shopper, sale] = [await world.signUp(), world.store.sell()];
    const saved = await sale.receipt();
    end(sale);
    expect((await send(shopper, saved, true)).body.entitlement.status).toBe('none');
  });

  test('a replayed receipt extends nothing and subscribes nobody else', async () => {
    const { shopper, sale } = await subscriber();
    const others = await times(3, world.signUp);
    const receipt = await sale.receipt();
    world.clock.advance({ days: 10 });
    await Promise.all([shopper, ...others].map((sender) => send(sender, receipt)));
    expect(await standing(shopper)).toBe('active until 2030-01-31');
    expect(await Promise.all(others.map(standing))).toEqual(['none', 'none', 'none']);
  });

  test('notifications carry a subscription through renewal, grace, recovery, cancellation and expiry', async () => {
    const { shopper, sale } = await subscriber();
    const after = async (day, type, change) => {
      world.clock.set(day);
      change();
      await announce(sale, type);
      return standing(shopper);
    };
    expect(await after('2030-01-30', 'DID_RENEW', sale.renew)).toBe('active until 2030-03-02');
    expect(
      await after('2030-03-02', 'DID_FAIL_TO_RENEW', () => {
        sale.status = STATUS.grace;
        sale.renewal.gracePeriodExpiresDate = Date.parse('2030-03-18');
      }),
    ).toBe('past_due until 2030-03-18');
    expect(await after('2030-03-18', 'GRACE_PERIOD_EXPIRED', () => (sale.status = STATUS.billingRetry))).toBe(
      'past_due until 2030-03-02',
    );
    expect(await after('2030-03-19', 'DID_RENEW', sale.renew)).toBe('active until 2030-04-01');
    expect(
      await after('2030-03-20', 'DID_CHANGE_RENEWAL_STATUS', () => (sale.renewal.autoRenewStatus = 0)),
    ).toBe('canceled until 2030-04-01');
    expect(await after('2030-04-01', 'EXPIRED', () => (sale.status = STATUS.expired))).toBe('none');
  });

  test('a refund ends access, late and repeated notifications do not undo it, and its reversal does', async () => {
    const { shopper, sale } = await subscriber();
    const late = await sale.notification('SUBSCRIBED');
    refund(sale);
    const refunded = await sale.notification('REFUND');
    for (const notification of [refunded, late, refunded, late]) {
      expect([await deliver(notification), await standing(shopper)]).toEqual(['204', 'none']);
    }
    sale.status = STATUS.paid;
    delete sale.transaction.revocationDate;
    await announce(sale, 'REFUND_REVERSED');
    expect(await standing(shopper)).toBe('active until 2030-01-31');
  });

  test('the refund of an earlier period leaves the paid one alone', async () => {
    const { shopper, sale } = await subscriber();
    const earlier = await world.store.sign({ ...sale.transaction, revocationDate: Date.parse('2030-01-01') });
    sale.renew();
    await deliver(
      await world.store.sign({ notificationType: 'REFUND', data: { signedTransactionInfo: earlier } }),
    );
    expect(await standing(shopper)).toBe('active until 2030-03-02');
  });

  test('a notification that comes before the receipt subscribes the buyer', async () => {
    const shopper = await world.signUp();
    await announce(world.store.sell({ appAccountToken: await billingIdOf(shopper) }), 'SUBSCRIBED');
    expect(await standing(shopper)).toBe('active until 2030-01-31');
  });

  test('notifications about nothing of ours are accepted and ignored', async () => {
    expect(await deliver(await world.store.sign({ notificationType: 'TEST', data: {} }))).toBe('204');
    expect(
      await deliver(await world.store.sign({ notificationType: 'RENEWAL_EXTENSION', summary: {} })),
    ).toBe('204');
    const foreign = world.store.sell({ bundleId: 'example.other' });
    await announce(foreign, 'SUBSCRIBED');
    expect(world.store.callsAbout(foreign.key)).toEqual([]);
  });

  test('while Apple is down, senders are told to retry and the last state stands', async () => {
    const { shopper, sale } = await subscriber();
    world.store.down = /./;
    expect(outcome(await send(shopper, await sale.receipt()))).toBe('503 busy');
    expect(await deliver(await sale.notification('DID_RENEW'))).toBe('503 busy');
    expect(await standing(shopper)).toBe('active until 2030-01-31');
    expect(world.logs).toContainEqual(expect.objectContaining({ store: 'apple', status: 503 }));
    expect(JSON.stringify(world.logs)).not.toContain(sale.key);
  });

  test('a renewal whose notification was lost is found by the server’s own re-reads', async () => {
    const { shopper, sale } = await subscriber();
    sale.renew();
    world.clock.set('2030-01-30T12:00:00Z');
    vi.advanceTimersByTime(30_000);
    await until(async () => (await standing(shopper)) === 'active until 2030-03-02');
    expect(world.store.callsAbout(sale.key)).toHaveLength(2);
  });
});
