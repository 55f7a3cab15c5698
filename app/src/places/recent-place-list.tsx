import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import type { LatLng, Place } from '@resort-taxi/domain/geo.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { useMemo, type ReactNode } from 'react';
import { usePages } from '../sync/use-read.ts';
import { useText } from '../text/language.tsx';
import { Column } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { PlaceList } from './place-list.tsx';
import { listRecentPlaces } from './recent-places.ts';
import { placesText } from './text.ts';
import { usePlaces } from './use-places.ts';

interface RecentPlaceListProps {
  stop: Stop;
  otherEnd: LatLng | null;
  onChoose: (place: Place) => void;
}

export function RecentPlaceList({ stop, otherEnd, onChoose }: RecentPlaceListProps): ReactNode {
  const text = useText(placesText);
  const known = usePlaces();
  const { items: trips } = usePages(tripRoutes.list, { query: {} });
  const places = useMemo(
    () =>
      listRecentPlaces(trips, stop, otherEnd).map((place) => ({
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
