import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';

/**
 * Opens a ride that is under way when Home first learns of it, as on reopening the app. Only once,
 * so that the rider can put the trip aside to reach the other tabs. The `aside` parameter is a
 * booking id, because the trip id changes each time a search is renewed.
 */
export function useReturnToTrip(trip: Trip | null | undefined): void {
  const router = useRouter();
  const isFocused = useIsFocused();
  const { aside } = useLocalSearchParams<{ aside?: string }>();
  const knownBookingId = useRef(aside);
  const { id, bookingId } = trip ?? {};

  useEffect(() => {
    if (!id || bookingId === knownBookingId.current) return;
    knownBookingId.current = bookingId;
    if (isFocused) router.navigate(`/trips/${id}`);
  }, [router, id, bookingId, isFocused]);
}
