import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { useState, type ReactNode } from 'react';
import { Marker } from 'react-map-gl/maplibre';
import type { MapPin } from '../map-props.ts';
import { Mark } from './mark.tsx';

export function PinMarker({ pin, animates }: { pin: MapPin; animates: boolean }): ReactNode {
  // Without this, a render in mid-drag would snatch the pin from under the pointer.
  const [dragged, setDragged] = useState<LatLng | null>(null);
  const at = dragged ?? pin.at;
  return (
    <Marker
      latitude={at.lat}
      longitude={at.lng}
      draggable={pin.onDragEnd !== undefined}
      onDrag={({ lngLat }) => setDragged(lngLat)}
      onDragEnd={({ lngLat: { lat, lng } }) => {
        setDragged(null);
        pin.onDragEnd?.({ lat, lng });
      }}
    >
      <Mark mark={pin} animates={animates} onPress={pin.onPress} />
    </Marker>
  );
}
