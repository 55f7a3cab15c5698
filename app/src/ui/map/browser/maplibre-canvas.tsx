// Types only: react-map-gl imports MapLibre dynamically, and a static import as well would move it
// into the common chunk that every page loads first.
import type { Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { AttributionControl, Map, type MapRef } from 'react-map-gl/maplibre';
import { useText } from '../../../text/language.tsx';
import { useBreakpoints, useTheme } from '../../theme.ts';
import { space } from '../../tokens.ts';
import { MAX_ZOOM, MIN_ZOOM, MOVE_MS, type Camera } from '../camera.ts';
import type { CanvasProps } from '../canvas-props.ts';
import { useMapSettings } from '../map-settings.ts';
import { CROWD, LARGE_FLEET_SIZE, type MovingCar } from '../moving-cars.ts';
import { mapText } from '../text.ts';
import { CarMarker } from './car-marker.tsx';
import { addCollisionImage } from './collision-layers.tsx';
import { FleetCanvas } from './fleet-canvas.tsx';
import { PinMarker } from './pin-marker.tsx';
import { PlainBaseMap, PlainCanvas } from './plain-canvas.tsx';
import { TripLayers } from './trip-layers.tsx';
import { ZoomButtons } from './zoom-buttons.tsx';

/** Replaces a style that failed to load. `PlainBaseMap` shows through it. */
const BARE_STYLE: StyleSpecification = { version: 8, sources: {}, layers: [] };

function configureMap(map: MapLibreMap): void {
  // North stays up, which is what the cars' headings are drawn against.
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setMissingStyleImageResolver((imageId) => addCollisionImage(map, imageId));
}

export function MapLibreCanvas(props: CanvasProps): ReactNode {
  const { label, cars, pins, lines, camera, isReleased, insets, still, animates } = props;
  const { onUserMove, onRest, onCameraChange, onCarPress } = props;
  const text = useText(mapText);
  const { isWide } = useBreakpoints();
  const settings = useMapSettings();
  const styleUrl = settings.styleUrl[useTheme().scheme];
  const [map, setMap] = useState<MapRef | null>(null);
  const [canDraw, setCanDraw] = useState(true);
  const [failedStyleUrl, setFailedStyleUrl] = useState<string | null>(null);
  const [renderedStyleUrl, setRenderedStyleUrl] = useState<string | null>(null);
  const [isLoaded, setLoaded] = useState(false);
  /** MapLibre's current view, tracked only while `PlainBaseMap` has to follow it. */
  const [currentCamera, setCurrentCamera] = useState<Camera | null>(null);
  const hasBaseMap = isLoaded && styleUrl !== failedStyleUrl;
  const isLargeFleet = cars.length > LARGE_FLEET_SIZE;
  const needsMarker = ({ tag, halo }: MovingCar): boolean => !isLargeFleet || Boolean(tag ?? halo);

  useEffect(() => {
    if (map) configureMap(map.getMap());
  }, [map]);

  // A style paints its empty background before its tiles arrive, which would cover `PlainBaseMap`.
  useLayoutEffect(() => {
    map?.getCanvas().style.setProperty('opacity', isLoaded ? '1' : '0');
  }, [map, isLoaded]);

  useEffect(() => {
    if (isReleased) return;
    const duration = animates ? MOVE_MS : 0;
    map?.easeTo({ center: camera.centre, zoom: camera.zoom, padding: insets, duration });
  }, [map, camera, insets, isReleased, animates]);

  function zoomBy(levels: number): void {
    onUserMove();
    map?.zoomTo(map.getZoom() + levels, { duration: 250 });
  }

  if (!canDraw) return <PlainCanvas {...props} />;
  return (
    <div aria-busy={renderedStyleUrl !== styleUrl} style={{ position: 'absolute', inset: 0 }}>
      {map && !hasBaseMap && <PlainBaseMap {...props} camera={currentCamera ?? camera} />}
      <Map
        ref={setMap}
        workerUrl={settings.workerUrl}
        mapStyle={styleUrl === failedStyleUrl ? BARE_STYLE : styleUrl}
        initialViewState={{
          latitude: camera.centre.lat,
          longitude: camera.centre.lng,
          zoom: camera.zoom,
          padding: insets,
        }}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        maxPitch={0}
        // Fading symbols would repaint the map for 300 ms after each fix shortens a route.
        fadeDuration={0}
        dragRotate={false}
        interactive={!still}
        attributionControl={false}
        locale={{ 'Map.Title': label, 'AttributionControl.ToggleAttribution': text.credits }}
        style={{ position: 'absolute', isolation: 'isolate' }}
        onMove={({ originalEvent, viewState: { latitude: lat, longitude: lng, zoom } }) => {
          if (originalEvent) onUserMove();
          if (!hasBaseMap) setCurrentCamera({ centre: { lat, lng }, zoom });
        }}
        onMoveEnd={({ viewState: { latitude: lat, longitude: lng, zoom } }) => {
          onRest?.({ lat, lng });
          onCameraChange?.({ centre: { lat, lng }, zoom });
        }}
        onLoad={() => setLoaded(true)}
        onIdle={() => setRenderedStyleUrl(styleUrl)}
        onError={({ target, error }) => {
          console.warn('Map:', error.message);
          // No target means that the map could not even be made, as where WebGL is off.
          if (!target) setCanDraw(false);
          else if (!target.getStyle()) setFailedStyleUrl(styleUrl);
        }}
      >
        <AttributionControl
          compact
          position="bottom-left"
          style={{ marginLeft: insets.left + space.sm, marginBottom: insets.bottom + space.sm }}
        />
        <TripLayers pins={pins} lines={lines} />
        {isLargeFleet && (
          <FleetCanvas cars={cars.filter((car) => !needsMarker(car))} onPress={onCarPress} />
        )}
        {pins.map((pin) => (
          <PinMarker key={pin.id} pin={pin} animates={animates} />
        ))}
        {cars.filter(needsMarker).map((car) => (
          <CarMarker
            key={car.id}
            car={car}
            glides={animates}
            turns={animates && cars.length <= CROWD}
            onPress={onCarPress}
          />
        ))}
      </Map>
      {!map && <PlainCanvas {...props} />}
      {isWide && !still && <ZoomButtons insets={insets} onZoom={zoomBy} />}
    </div>
  );
}
