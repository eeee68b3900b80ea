import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { screenshots as phoneScreenshots } from './screenshots';

const store = createStore('trust-check', 'screenshots');

export const screenshots: typeof phoneScreenshots = {
  keep: async (name, uri) => set(name, await (await fetch(uri)).blob(), store),

  async find(name) {
    const blob = await get<Blob>(name, store);
    return blob ? URL.createObjectURL(blob) : null;
  },

  removeWhere: async (unwanted) => delMany((await keys<string>(store)).filter(unwanted), store),
};
