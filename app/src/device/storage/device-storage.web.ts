import { createStore, get, promisifyRequest } from 'idb-keyval';
import { endOf, type DurableStorage } from './storage.ts';

/** Apps on one origin that are given different namespaces share nothing. */
export function createStorage(namespace = 'resort-taxi'): DurableStorage {
  const store = createStore(namespace, 'entries');

  /**
   * Without `commit`, a transaction waits for the main thread to receive its results, and a reload
   * during a slow render aborts it.
   */
  function commitChanges(applyChanges: (entries: IDBObjectStore) => void): Promise<void> {
    return store('readwrite', (entries) => {
      applyChanges(entries);
      entries.transaction.commit();
      return promisifyRequest(entries.transaction);
    });
  }

  return {
    get: (key) => get(key, store),
    set: (key, value) => commitChanges((entries) => entries.put(value, key)),
    remove: (keys) => commitChanges((entries) => keys.forEach((key) => entries.delete(key))),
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
