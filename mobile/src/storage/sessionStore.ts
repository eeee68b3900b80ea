import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

export const sessionStore = {
  read: () => SecureStore.getItemAsync(KEY),
  // After first unlock, so that a request which ends while the phone is locked can still use it.
  write: (secret: string) =>
    SecureStore.setItemAsync(KEY, secret, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
