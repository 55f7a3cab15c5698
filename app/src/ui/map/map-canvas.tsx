import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { useTheme } from '../theme.ts';
import { MOVE_MS } from './camera.ts';
import type { CanvasProps } from './canvas-props.ts';
import { linesOfKind, lineStrokes } from './line-strokes.ts';
import { CROWD } from './moving-cars.ts';
import { CarMarker } from './phone/car-marker.tsx';
import { fromCoordinate, fromRegion, toCoordinate, toRegion } from './phone/coordinate.ts';
import { googleStyle } from './phone/google-style.ts';
import { PinMarker } from './phone/pin-marker.tsx';

export function MapCanvas(props: CanvasProps): ReactNode {
  const { label, cars, pins, lines, camera, isReleased, insets, view, still, animates } = props;
  const { onUserMove, onRest, onCameraChange, onCarPress } = props;
  const theme = useTheme();
  const mapStyle = useMemo(() => googleStyle(theme.map), [theme]);
  const map = useRef<MapView>(null);
  // Android throws on camera moves and padding until its map is ready.
  const [isReady, setIsReady] = useState(false);
  const { width, height } = view;

  useEffect(() => {
    if (!isReady || isReleased) return;
    map.current?.animateToRegion(toRegion(camera, { width, height }), animates ? MOVE_MS : 0);
  }, [isReady, isReleased, camera, width, height, animates]);

  async function reportCentre(): Promise<void> {
    // The platforms disagree on whether a region's centre allows for padding, so ask by pixel.
    const middle = { x: insets.left + width / 2, y: insets.top + height / 2 };
    const coordinate = await map.current?.coordinateForPoint(middle);
    if (coordinate) onRest?.(fromCoordinate(coordinate));
  }

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={[StyleSheet.absoluteFill, still && { pointerEvents: 'none' }]}
      initialRegion={toRegion(camera, view)}
      mapPadding={isReady ? insets : undefined}
      userInterfaceStyle={theme.scheme}
      customMapStyle={mapStyle}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      // Only Google Maps says whether a move was a gesture.
      onTouchMove={onUserMove}
      onDoublePress={onUserMove}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (isGesture) onUserMove();
        if (onRest) void reportCentre();
        onCameraChange?.(fromRegion(region, view));
      }}
    >
      {lineStrokes.flatMap(({ id, kind, color, width, dotPitch }, zIndex) =>
        linesOfKind(lines, kind).map((points, index) => (
          <Polyline
            key={`${id} ${index}`}
            coordinates={points.map(toCoordinate)}
            strokeColor={theme.colors[color]}
            strokeWidth={width}
            lineDashPattern={dotPitch ? [1, dotPitch] : undefined}
            lineCap="round"
            zIndex={zIndex}
          />
        )),
      )}
      {pins.map((pin) => (
        <PinMarker key={pin.id} pin={pin} animates={animates} />
      ))}
      {cars.map((car) => (
        <CarMarker
          key={car.id}
          car={car}
          animates={animates && cars.length <= CROWD}
          onPress={onCarPress}
        />
      ))}
    </MapView>
  );
}
