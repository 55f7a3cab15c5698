/** JSON values that outlast the app. A write that has resolved is on the disk. */
export interface DurableStorage {
  get<Value>(key: string): Promise<Value | undefined>;
  /** Every entry whose key starts with the prefix, in key order. */
  list<Value>(prefix: string): Promise<[key: string, value: Value][]>;
  set(key: string, value: unknown): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** Sorts after every key that starts with the prefix. */
export function endOf(prefix: string): string {
  return `${prefix}\uffff`;
}

/** The part of a store whose keys start with a prefix, which is asked for at each use. */
export function within(storage: DurableStorage, scope: () => string): DurableStorage {
  return {
    get: (key) => storage.get(scope() + key),
    set: (key, value) => storage.set(scope() + key, value),
    remove: (keys) => storage.remove(keys.map((key) => scope() + key)),
    async list<Value>(prefix: string) {
      const start = scope();
      const entries = await storage.list<Value>(start + prefix);
      return entries.map(([key, value]) => [key.slice(start.length), value]);
    },
  };
}

export async function wipe(storage: DurableStorage): Promise<void> {
  await storage.remove((await storage.list('')).map(([key]) => key));
}
