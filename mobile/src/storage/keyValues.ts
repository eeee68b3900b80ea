import { createMMKV } from 'react-native-mmkv';

const mmkv = createMMKV({ id: 'trust-check' });

/** MMKV in the shape of web storage, which the persister expects. */
export const keyValues = {
  getItem: (key: string) => mmkv.getString(key) ?? null,
  setItem: (key: string, value: string) => mmkv.set(key, value),
  removeItem: (key: string) => void mmkv.remove(key),
};
