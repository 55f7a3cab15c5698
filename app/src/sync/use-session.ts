import { accountRoutes, type User } from '@resort-taxi/domain/contract/accounts.ts';
import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import { useSync } from './context.ts';
import { usePending } from './use-outbox.ts';

/** Whoever is signed in, with the edits that are still in the outbox. */
export function useUser(): User | null {
  const user = useStore(useSync().session.state, (state) => state.user);
  const edits = usePending(accountRoutes.updateMe);
  return useMemo(
    () => user && edits.reduce((edited, { input }) => ({ ...edited, ...input.body }), user),
    [user, edits],
  );
}

/** Provided by the guard, so that a screen on its way out after sign-out still has its user. */
export const MeContext = createContext<User | null>(null);

export function useMe(): User {
  const me = use(MeContext);
  if (!me) throw new Error('useMe is only for screens that need a signed-in user');
  return me;
}
