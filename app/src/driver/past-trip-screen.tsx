import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TripSupportLinks } from '../support/trip-support-links.tsx';
import { QueryFallback } from '../sync/query-fallback.tsx';
import { useTrip } from '../sync/use-trip.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { ReceiptActions } from '../trip/receipt-actions.tsx';
import { ReceiptView } from '../trip/receipt-view.tsx';
import { RouteCard } from '../trip/route-card.tsx';
import { Screen } from '../ui/screen.tsx';
import { driverText } from './text.ts';

export function PastTripScreen(): ReactNode {
  const text = useText(driverText);
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: trip, error, refetch } = useTrip(id);

  if (!trip) {
    return (
      <Screen back="/driver-trips">
        <QueryFallback query={{ error, refetch }} />
      </Screen>
    );
  }
  return (
    <Screen
      back="/driver-trips"
      title={text.trip(trip.number)}
      subtitle={format.dateTime(trip.requestedAt)}
    >
      <RouteCard trip={trip} />
      <ReceiptView trip={trip} />
      {trip.kind === 'hail' && trip.totalCents !== null && (
        <ReceiptActions tripId={trip.id} size="phone" />
      )}
      <TripSupportLinks trip={trip} />
    </Screen>
  );
}
