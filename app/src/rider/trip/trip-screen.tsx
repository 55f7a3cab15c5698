import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { isOpen } from '@resort-taxi/domain/trip.ts';
import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { EmergencyProvider } from '../../safety/emergency-button.tsx';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useTrip } from '../../sync/use-trip.ts';
import { useText } from '../../text/language.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ReceiptScreen } from '../receipt/receipt-screen.tsx';
import { LiveScreen } from './live-screen.tsx';
import { liveText } from './text.ts';

function viewOf(trip: Trip, isFromHistory: boolean): 'live' | 'receipt' | 'home' {
  if (isOpen(trip.status) || trip.nextTripId) return 'live';
  if (isFromHistory) return 'receipt';
  if (trip.status === 'no_driver' || trip.cancelledBy === 'driver') return 'live';
  // A search that the rider called off leaves nothing to look at.
  return trip.cancelledBy === 'rider' && !trip.acceptedAt ? 'home' : 'receipt';
}

/** A failed search that has been renewed is displayed as still searching. */
function toDisplayedTrip(trip: Trip): Trip {
  return trip.status === 'no_driver' && trip.nextTripId ? { ...trip, status: 'requested' } : trip;
}

/** One address for a trip's whole life: searching, live, then the receipt. */
export function TripScreen(): ReactNode {
  const text = useText(liveText);
  const router = useRouter();
  const isFocused = useIsFocused();
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  // The previous trip stays on screen while the one that continues it loads.
  const { data, error, refetch } = useTrip(id, { keepPrevious: true });
  const trip = data && toDisplayedTrip(data);
  const isFromHistory = from === 'history';
  const view = trip && viewOf(trip, isFromHistory);
  const nextTripId = trip?.nextTripId;

  useEffect(() => {
    if (!isFocused) return;
    if (nextTripId) router.setParams({ id: nextTripId });
    else if (view === 'home') router.dismissTo('/ride');
  }, [router, isFocused, nextTripId, view]);

  if (view === 'home') return null;
  if (trip) {
    return (
      <EmergencyProvider trip={trip} vehicle={trip.driver}>
        {view === 'receipt' ? (
          <ReceiptScreen trip={trip} isFromHistory={isFromHistory} />
        ) : (
          <LiveScreen trip={trip} />
        )}
      </EmergencyProvider>
    );
  }
  return (
    <Screen back="/ride">
      <QueryFallback query={{ error, refetch }} refusedTitle={text.notFound} />
    </Screen>
  );
}
