import type { Settings } from '../settings.ts';
import type { StoreGateways } from './gateway.ts';
import { testStore } from './test-store.ts';

export const openStores = (settings: Settings, now: () => Date): StoreGateways => ({
  test: settings.BILLING === 'test' ? testStore(now) : undefined,
});
