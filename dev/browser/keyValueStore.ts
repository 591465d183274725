import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../../src/services/types';

export function createBrowserKeyValueStore(): KeyValueStore {
  const store = createStore('quotefold-values', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
    getAllKeys: () => keys<string>(store),
  };
}
