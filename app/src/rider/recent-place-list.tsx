import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import type { LatLng, Place } from '@resort-taxi/domain/geo.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { useMemo, type ReactNode } from 'react';
import { PlaceList } from '../places/place-list.tsx';
import { usePlaces } from '../places/use-places.ts';
import { usePages } from '../sync/use-read.ts';
import { useText } from '../text/language.tsx';
import { Column } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { recentPlaces } from './recent-places.ts';
import { riderText } from './text.ts';

interface RecentPlaceListProps {
  stop: Stop;
  otherEnd: LatLng | null;
  onChoose: (place: Place) => void;
}

export function RecentPlaceList({ stop, otherEnd, onChoose }: RecentPlaceListProps): ReactNode {
  const text = useText(riderText);
  const known = usePlaces();
  const { items: trips } = usePages(tripRoutes.list, { query: {} });
  const places = useMemo(
    () =>
      recentPlaces(trips, stop, otherEnd).map((place) => ({
        ...known.find(({ label }) => label === place.label),
        ...place,
      })),
    [trips, stop, otherEnd, known],
  );

  if (places.length === 0) return null;
  return (
    <Column>
      <Text variant="secondary" weight={600} color="muted" heading={2}>
        {text.recentPlaces}
      </Text>
      <PlaceList label={text.recentPlaces} places={places} from={otherEnd} onChoose={onChoose} />
    </Column>
  );
}
