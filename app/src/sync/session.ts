import { accountRoutes, type User } from '@resort-taxi/domain/contract/accounts.ts';
import type { TokenStore } from '../device/token-store/token-store.ts';
import { createApi, type ApiParts } from './api.ts';
import type { Credentials, SessionState } from './credentials.ts';
import { carryOn, Refused } from './errors.ts';
import { createAlarm, retryDelayMs } from './timers.ts';

export interface Session {
  state: SessionState;
  signIn(proof: { contact: string; code: string }): Promise<User>;
  /** Takes effect here at once, and on the server as soon as it can be reached. */
  signOut(): Promise<void>;
}

export function createSession(
  credentials: Credentials,
  tokens: TokenStore,
  server: Omit<ApiParts, 'token'>,
): Session & { stop(): void } {
  const apiAs = (token: string | null): ReturnType<typeof createApi> =>
    createApi({ ...server, token: () => Promise.resolve(token) });
  const unrevoked = new Set<string>();
  const retry = createAlarm(server.timers, () => void revoke());
  void restoreUnrevoked().then(revoke);

  async function restoreUnrevoked(): Promise<void> {
    for (const token of (await tokens.readUnrevoked().catch(carryOn)) ?? []) unrevoked.add(token);
  }

  function saveUnrevoked(): Promise<void> {
    return tokens.writeUnrevoked([...unrevoked]).catch(carryOn);
  }

  async function revoke(): Promise<void> {
    for (const token of unrevoked) {
      const isGone = await apiAs(token)
        .call(accountRoutes.signOut, {})
        .then(
          () => true,
          (error) => error instanceof Refused && error.status === 401,
        );
      if (isGone) {
        unrevoked.delete(token);
        await saveUnrevoked();
      } else {
        retry.set(retryDelayMs(Infinity));
      }
    }
  }

  return {
    state: credentials.state,
    async signIn(proof) {
      const session = await apiAs(null).call(accountRoutes.signIn, { body: proof });
      await credentials.begin(session);
      return session.user;
    },
    async signOut() {
      const token = await credentials.token().catch(carryOn);
      if (token) unrevoked.add(token);
      void revoke();
      await Promise.all([restoreUnrevoked().then(saveUnrevoked), credentials.end()]);
    },
    stop: () => retry.clear(),
  };
}
