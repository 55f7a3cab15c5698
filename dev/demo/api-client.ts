import { createApi, type Api } from '@resort-taxi/app/sync/api.ts';
import { deviceTimers } from '@resort-taxi/app/sync/timers.ts';
import { openSession } from '@resort-taxi/server/accounts/sessions.ts';
import { findOrCreateUser } from '@resort-taxi/server/accounts/users.ts';
import type { RunningServer } from '@resort-taxi/server/start.ts';

/**
 * Returns the app's API client, authenticated as `email`. The session is opened directly, because a
 * few quick restarts would exceed the rate limit on sign-in codes.
 */
export function createApiClient(
  { url, context }: Pick<RunningServer, 'url' | 'context'>,
  email: string,
): Api {
  let token: string | null = null;
  return createApi({
    serverUrl: url,
    fetch,
    timers: deviceTimers,
    language: () => 'en',
    async token() {
      token ??= await openSession(
        context,
        await findOrCreateUser(context, { kind: 'email', value: email }),
      );
      return token;
    },
    onSignedOut: () => (token = null),
  });
}
