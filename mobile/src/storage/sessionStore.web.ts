import { keyValues } from './keyValues';
import type { sessionStore as phoneSessionStore } from './sessionStore';

const KEY = 'session';

/** Browsers have no keychain. */
export const sessionStore: typeof phoneSessionStore = {
  read: async () => keyValues.getItem(KEY),
  write: async (secret) => keyValues.setItem(KEY, secret),
  clear: async () => keyValues.removeItem(KEY),
};
