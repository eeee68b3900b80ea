import type { Logger } from '../log.ts';
import type { Settings } from '../settings.ts';
import { appleStore } from './apple/store.ts';
import type { StoreGateways } from './gateway.ts';
import { googleStore } from './google/store.ts';
import { storeApi } from './store-api.ts';
import { testStore } from './test-store.ts';

/** Throws a SetupError for a store that is only half set up. */
export const openStores = (settings: Settings, now: () => Date, log: Logger): StoreGateways => ({
  apple: appleStore(settings, now, storeApi('apple', log)),
  google: googleStore(settings, now, storeApi('google', log)),
  test: settings.BILLING === 'test' ? testStore(now) : undefined,
});
