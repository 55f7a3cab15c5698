import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';
import { endOf, type DurableStorage } from './storage.ts';

/** Apps on one origin that are given different namespaces share nothing. */
export function createStorage(namespace = 'resort-taxi'): DurableStorage {
  const store = createStore(namespace, 'entries');
  return {
    get: (key) => get(key, store),
    set: (key, value) => set(key, value, store),
    remove: (keys) => delMany(keys, store),
    list: <Value>(prefix: string) =>
      store('readonly', async (entries) => {
        const range = IDBKeyRange.bound(prefix, endOf(prefix));
        const [keys, values] = await Promise.all([
          promisifyRequest(entries.getAllKeys(range)),
          promisifyRequest(entries.getAll(range)),
        ]);
        return keys.map((key, index): [string, Value] => [key as string, values[index] as Value]);
      }),
  };
}
