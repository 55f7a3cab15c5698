import type { User } from '@resort-taxi/domain/contract/accounts.ts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DurableStorage } from '../device/storage/storage.ts';
import type { TokenStore } from '../device/token-store/token-store.ts';
import { carryOn } from './errors.ts';

const USER_KEY = 'user';

export type SessionState = StoreApi<{ user: User | null }>;

/** Who is signed in on this device, and the token that proves it. */
export interface Credentials {
  state: SessionState;
  /** Throws while the token store cannot be read, which signs nobody out. */
  token: () => Promise<string | null>;
  /** Ends the session if the token that the server turned away is still the one in use. */
  expire: (token: string | null) => void;
  restore(): Promise<void>;
  begin(session: { token: string; user: User }): Promise<void>;
  update(user: User): void;
  end(): Promise<void>;
}

export function createCredentials(tokens: TokenStore, storage: DurableStorage): Credentials {
  const state: SessionState = createStore(() => ({ user: null }));
  let token: string | null = null;

  async function end(): Promise<void> {
    token = null;
    state.setState({ user: null });
    await Promise.all([tokens.clear().catch(carryOn), storage.remove([USER_KEY]).catch(carryOn)]);
  }

  return {
    state,
    end,
    async token() {
      // The keychain outlives the app, so a token with no user is left over from an old install.
      const { user } = state.getState();
      if (user && !token) {
        const stored = await tokens.read();
        if (state.getState().user?.id === user.id) token ??= stored;
      }
      return token;
    },
    expire(refused) {
      if (state.getState().user && refused === token) void end();
    },
    async restore() {
      state.setState({ user: (await storage.get<User>(USER_KEY).catch(carryOn)) ?? null });
    },
    async begin(session) {
      await tokens
        .write(session.token)
        .then(() => storage.set(USER_KEY, session.user))
        .catch(carryOn);
      token = session.token;
      state.setState({ user: session.user });
    },
    update(next) {
      const { user } = state.getState();
      if (user?.id !== next.id || replaceEqualDeep(user, next) === user) return;
      state.setState({ user: next });
      storage.set(USER_KEY, next).catch(carryOn);
    },
  };
}
