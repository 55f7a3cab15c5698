import { sharingRoutes, type SharedTrip } from '@resort-taxi/domain/contract/sharing.ts';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSync } from '../sync/context.ts';
import { isFinal } from '../sync/errors.ts';

interface LiveSharedTrip extends Pick<UseQueryResult<SharedTrip>, 'error' | 'refetch'> {
  trip: SharedTrip | undefined;
  /** The connection has dropped since `trip` was received. */
  isStale: boolean;
}

function getQueryKey(token: string): string[] {
  return ['shared-trip', token];
}

/** Reads the trip once, then follows it on a socket that needs no session. Nothing is persisted. */
export function useSharedTrip(token: string): LiveSharedTrip {
  const sync = useSync();
  const queryClient = useQueryClient();
  const [isStale, setStale] = useState(false);
  const {
    data: trip,
    error,
    refetch,
  } = useQuery({
    queryKey: getQueryKey(token),
    async queryFn() {
      const sentAt = performance.now();
      const response = await sync.api.call(sharingRoutes.getSharedTrip, { params: { token } });
      sync.clock.heard(response.now, performance.now() - sentAt);
      return response;
    },
    gcTime: 0,
  });
  const canChange = trip !== undefined && trip.status !== 'completed' && !isFinal(error);

  useEffect(() => {
    if (!canChange) return;
    // When the server rejects the token, the refetch fails too and `error` ends this effect.
    const credentials = { token: () => Promise.resolve(token), expire: () => void refetch() };
    const socket = sync.createSocket(credentials, {
      createHello: () => ({ type: 'viewer_hello', token }),
      onDrop: () => undefined,
      onMessage(message) {
        if (message.type === 'shared_trip')
          queryClient.setQueryData(getQueryKey(token), message.trip);
      },
    });
    const unsubscribe = socket.state.subscribe(({ isOpen, isReconnecting }, previous) => {
      if (isOpen !== previous.isOpen || isReconnecting) setStale(!isOpen);
    });
    socket.start();
    return () => {
      unsubscribe();
      socket.stop();
    };
  }, [sync, queryClient, token, canChange, refetch]);

  return { trip, error, refetch, isStale };
}
