import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { subscriptions } from '../../db/schema.ts';
import { createLogger } from '../../log.ts';
import { readSettings } from '../../settings.ts';
import { Shopper } from '../../testing/shopper.ts';
import { useTestServer } from '../../testing/test-server.ts';
import { rereadDue } from '../rereads.ts';
import { openStores } from '../stores.ts';

/** The test server, set up for one store's stand-in (`world.store`), with test billing off and a still clock. */
export function useStoreServer(database, openStore) {
  const env = { BILLING: '' };
  afterAll(() => void vi.useRealTimers());
  beforeAll(async () => {
    // The server’s own re-reads run only when a test winds the timers on.
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    world.store = await openStore(world.clock.now);
    Object.assign(env, world.store.env);
  });
  const world = useTestServer(database, env);
  beforeEach(async () => {
    world.clock.set('2030-01-01T00:00:00Z');
    world.store.down = null;
    await world.db.update(subscriptions).set({ readAt: null });
  });
  afterAll(() => world.store.close());

  const { now, advance } = world.clock;
  const log = createLogger('silent');
  return Object.assign(world, {
    /** One round of re-reads, by another server on the same database. */
    reread: () => rereadDue({ db: world.db, now, log, stores: openStores(readSettings(env), now, log) }),
    notify(store, call) {
      advance({ minutes: 1 });
      return new Shopper(world.url).call('POST', `/billing/${store}/notifications`, call);
    },
  });
}

/** Such as "active until 2030-01-31", or "none". */
export async function standing(shopper) {
  const { status, periodEnd } = (await shopper.me()).entitlement;
  return periodEnd ? `${status} until ${periodEnd.slice(0, 10)}` : status;
}

export const billingIdOf = async (shopper) => (await shopper.me()).user.billingId;
