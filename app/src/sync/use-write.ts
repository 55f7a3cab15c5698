import type { Route, RouteInput, RouteOutput } from '@resort-taxi/domain/contract/route.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callOf } from './api.ts';
import { useSync } from './context.ts';
import type { Queued } from './outbox/outbox.ts';

type Writer<R extends Route, Result = RouteOutput<R>> = UseMutationResult<
  Result,
  Error,
  RouteInput<R>
>;

/** Sends at once, and fails without a connection. */
export function useWrite<R extends Route>(route: R): Writer<R> {
  const { api, reads, session } = useSync();
  return useMutation({
    async mutationFn(input) {
      const author = session.state.getState().user?.id;
      const answer = await api.call(route, input);
      if (session.state.getState().user?.id === author) reads.absorb(callOf(route, input), answer);
      return answer;
    },
  });
}

/** Goes behind whatever is waiting in the outbox, and fails after ten seconds. */
export function useBriefWrite<R extends Route>(route: R): Writer<R> {
  const { outbox } = useSync();
  return useMutation({ mutationFn: (input) => outbox.attempt(route, input) });
}

/** Succeeds once it is saved on the device, and is sent when there is a connection. */
export function useQueuedWrite<R extends Route>(route: R): Writer<R, Queued<RouteOutput<R>>> {
  const { outbox } = useSync();
  return useMutation({ mutationFn: (input) => outbox.add(route, input) });
}
