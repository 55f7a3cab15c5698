import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactNode } from 'react';
import { useRead } from '../sync/use-read.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { supportText } from './text.ts';

export function TripSummaryRow({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactNode {
  const text = useText(supportText);
  const format = useFormat();
  const stops = [trip.pickup.label, trip.dropoff?.label].filter(Boolean).join(' → ');
  return (
    <ListRow
      icon={CarTaxiFront}
      title={format.dateTime(trip.requestedAt)}
      subtitle={`${text.trip(trip.number)} · ${stops}`}
      onPress={onPress}
    />
  );
}

/** Loads the trip for a `TripSummaryRow`. Until it has loaded, the row has a generic title. */
export function LinkedTripRow({
  tripId,
  onPress,
}: {
  tripId: string;
  onPress: () => void;
}): ReactNode {
  const text = useText(supportText);
  const { data: trip } = useRead(tripRoutes.get, { params: { id: tripId } });
  if (!trip) return <ListRow icon={CarTaxiFront} title={text.linkedTrip} onPress={onPress} />;
  return <TripSummaryRow trip={trip} onPress={onPress} />;
}
