import { keyValues } from './keyValues';
import type { vault as phoneVault } from './vault';

const KEY = 'session';

/** Browsers have no keychain. */
export const vault: typeof phoneVault = {
  read: async () => keyValues.getItem(KEY),
  write: async (secret) => keyValues.setItem(KEY, secret),
  clear: async () => keyValues.removeItem(KEY),
};
