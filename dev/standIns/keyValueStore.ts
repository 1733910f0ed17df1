import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../../src/shared/ports/keyValueStore';

const store = createStore('kingpost-storage', 'entries');

export const browserKeyValueStore: KeyValueStore = {
  async getMany(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys, store);
    return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
  },
  setMany: entries => setMany(Object.entries(entries), store),
  removeMany: removedKeys => delMany(removedKeys, store),
  getAllKeys: () => keys<string>(store),
};
