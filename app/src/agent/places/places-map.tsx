import type { StoredPlace } from '@resort-taxi/domain/contract/places.ts';
import { useRouter } from 'expo-router';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import type { MapPin } from '../../ui/map/map-props.ts';
import { TaxiMap } from '../../ui/map/taxi-map';
import { Text } from '../../ui/text.tsx';
import { Panel } from '../parts/panel.tsx';
import { agentPlacesText } from './text.ts';

/** Each pin is a view of its own, so thousands would stall the map. */
const MAX_PIN_COUNT = 400;

interface PlacesMapProps {
  places: StoredPlace[];
  /** Frames `places` rather than the town centre. */
  fitsPlaces: boolean;
}

export function PlacesMap({ places, fitsPlaces }: PlacesMapProps): ReactNode {
  const text = useText(agentPlacesText);
  // Deferred, so that redrawing the pins does not delay typing in the search field.
  const deferredPlaces = useDeferredValue(places);
  const deferredFitsPlaces = useDeferredValue(fitsPlaces);
  const limitNotice = places.length > MAX_PIN_COUNT && (
    <Text variant="secondary" color="muted">
      {text.mapLimit(MAX_PIN_COUNT)}
    </Text>
  );
  return (
    <Panel fill flush footer={limitNotice}>
      <PinMap places={deferredPlaces} fitsPlaces={deferredFitsPlaces} />
    </Panel>
  );
}

const PinMap = memo(function PinMap({ places, fitsPlaces }: PlacesMapProps): ReactNode {
  const text = useText(agentPlacesText);
  const router = useRouter();
  const visiblePlaces = places.slice(0, MAX_PIN_COUNT);
  const frame = fitsPlaces ? visiblePlaces : [];
  const pins = visiblePlaces.map((place): MapPin => ({
    id: place.id,
    kind: 'place',
    at: place,
    label: place.label,
    onPress: () => router.navigate(`/agent/places/${place.id}`),
  }));
  return (
    <TaxiMap
      label={text.map}
      pins={pins}
      frame={frame}
      frameKey={frame.map(({ id }) => id).join()}
    />
  );
});
