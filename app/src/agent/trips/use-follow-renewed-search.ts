import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';

/** Moves the screen to the next trip when a search is renewed. A past search stays viewable. */
export function useFollowRenewedSearch(trip: Trip | undefined): void {
  const router = useRouter();
  const isFocused = useIsFocused();
  const followedTripId = useRef<string>(undefined);
  const { id, status, nextTripId } = trip ?? {};

  useEffect(() => {
    if (status === 'requested') followedTripId.current = id;
    const wasRenewed = status === 'no_driver' && id === followedTripId.current;
    if (!isFocused || !wasRenewed || !nextTripId) return;
    followedTripId.current = nextTripId;
    router.setParams({ id: nextTripId });
  }, [router, isFocused, id, status, nextTripId]);
}
