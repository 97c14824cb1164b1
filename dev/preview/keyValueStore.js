import { createStore, delMany, get, keys, set, setMany } from 'idb-keyval';

export function createPreviewKeyValueStore() {
  const database = createStore('sugartide-records', 'values');
  return {
    getAllKeys: () => keys(database),
    getItem: async (key) => (await get(key, database)) ?? null,
    setItem: (key, value) => set(key, value, database),
    multiSet: (entries) => setMany(entries, database),
    multiRemove: (removedKeys) => delMany(removedKeys, database),
  };
}
