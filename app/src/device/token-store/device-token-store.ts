import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './token-store.ts';

export function createTokenStore(namespace = 'resort-taxi'): TokenStore {
  const key = `${namespace}.token`;
  const unrevokedKey = `${namespace}.unrevoked-tokens`;
  // The default would hide the token from the location task on a locked iPhone.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: () => SecureStore.getItemAsync(key, options),
    write: (token) => SecureStore.setItemAsync(key, token, options),
    clear: () => SecureStore.deleteItemAsync(key, options),
    readUnrevoked: async () =>
      JSON.parse((await SecureStore.getItemAsync(unrevokedKey, options)) ?? '[]') as string[],
    writeUnrevoked: (tokens) =>
      SecureStore.setItemAsync(unrevokedKey, JSON.stringify(tokens), options),
  };
}
