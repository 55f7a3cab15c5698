import type { Route, RouteInput } from '@resort-taxi/domain/contract/route.ts';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSync } from './context.ts';
import { isWriteOf, type Write } from './outbox/write-queue.ts';

/** The writes to one route that the server has not answered yet, oldest first. */
export function usePending<R extends Route>(route: R): Write<RouteInput<R>>[] {
  return useStore(
    useSync().outbox.state,
    useShallow(({ pending }) => pending.filter((write) => isWriteOf(route, write))),
  );
}

/** The writes to `route` that the server refused and the user has not dismissed, oldest first. */
export function useRefused<R extends Route>(route: R): Write<RouteInput<R>>[] {
  return useStore(
    useSync().outbox.state,
    useShallow(({ refused }) => refused.filter((write) => isWriteOf(route, write))),
  );
}

export function usePendingCount(): number {
  return useStore(useSync().outbox.state, ({ pending }) => pending.length);
}

/** The oldest write that the server refused for good and that the user has not dismissed. */
export function useRefusedWrite(): Write | undefined {
  return useStore(useSync().outbox.state, ({ refused }) => refused[0]);
}
