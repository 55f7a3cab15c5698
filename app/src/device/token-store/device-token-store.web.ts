import { createStorage } from '../storage/device-storage';
import type { TokenStore } from './token-store.ts';

const KEY = 'token';

/** A browser has no keychain, so the token lies with the origin's other data. */
export function createTokenStore(namespace?: string): TokenStore {
  const storage = createStorage(namespace);
  return {
    read: async () => (await storage.get<string>(KEY)) ?? null,
    write: (token) => storage.set(KEY, token),
    clear: () => storage.remove([KEY]),
    // The next person at this browser could read a stored token, and a browser gets no pushes.
    readUnrevoked: () => Promise.resolve([]),
    writeUnrevoked: () => Promise.resolve(),
  };
}
