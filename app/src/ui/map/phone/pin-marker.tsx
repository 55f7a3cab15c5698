import type { ReactNode } from 'react';
import type { MarkerDragStartEndEvent } from 'react-native-maps';
import type { MapPin } from '../map-props.ts';
import { PinBody } from '../marks/pin-body.tsx';
import { fromCoordinate, toCoordinate } from './coordinate.ts';
import { PictureMarker } from './picture-marker.tsx';
import { SurroundMarker } from './surround-marker.tsx';

export function PinMarker({ pin, animates }: { pin: MapPin; animates: boolean }): ReactNode {
  const coordinate = toCoordinate(pin.at);
  return (
    <>
      <SurroundMarker mark={pin} coordinate={coordinate} animates={animates} />
      <PictureMarker
        looks={[pin.kind]}
        coordinate={coordinate}
        zIndex={2}
        accessibilityLabel={pin.label}
        onPress={pin.onPress}
        draggable={pin.onDragEnd !== undefined}
        onDragEnd={({ nativeEvent }: MarkerDragStartEndEvent) =>
          pin.onDragEnd?.(fromCoordinate(nativeEvent.coordinate))
        }
      >
        <PinBody kind={pin.kind} />
      </PictureMarker>
    </>
  );
}
