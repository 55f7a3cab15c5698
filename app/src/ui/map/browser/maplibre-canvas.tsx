// Types only: react-map-gl imports MapLibre dynamically, and a static import as well would move it
// into the common chunk that every page loads first.
import type { StyleSpecification } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useState, type ReactNode } from 'react';
import { AttributionControl, Map, type MapRef } from 'react-map-gl/maplibre';
import { useText } from '../../../text/language.tsx';
import { useBreakpoints, useTheme } from '../../theme.ts';
import { space } from '../../tokens.ts';
import { MAX_ZOOM, MIN_ZOOM, MOVE_MS } from '../camera.ts';
import type { CanvasProps } from '../canvas-props.ts';
import { useMapSettings } from '../map-settings.ts';
import { CROWD } from '../moving-cars.ts';
import { mapText } from '../text.ts';
import { CarMarker } from './car-marker.tsx';
import { CollisionLayers } from './collision-layers.tsx';
import { LineLayers } from './line-layers.tsx';
import { PinMarker } from './pin-marker.tsx';
import { PlainCanvas } from './plain-canvas.tsx';
import { ZoomButtons } from './zoom-buttons.tsx';

/** Lines need some style to be drawn in. The ground behind the canvas shows through this one. */
const BARE_STYLE: StyleSpecification = { version: 8, sources: {}, layers: [] };

export function MapLibreCanvas(props: CanvasProps): ReactNode {
  const { label, cars, pins, lines, camera, isReleased, insets, still, animates } = props;
  const { onUserMove, onRest, onCarPress } = props;
  const text = useText(mapText);
  const { isWide } = useBreakpoints();
  const settings = useMapSettings();
  const styleUrl = settings.styleUrl[useTheme().scheme];
  const [map, setMap] = useState<MapRef | null>(null);
  const [canDraw, setCanDraw] = useState(true);
  const [failedStyleUrl, setFailedStyleUrl] = useState<string | null>(null);
  const [renderedStyleUrl, setRenderedStyleUrl] = useState<string | null>(null);

  useEffect(() => {
    // North stays up, which is what the cars' headings are drawn against.
    map?.getMap().touchZoomRotate.disableRotation();
    map?.getMap().keyboard.disableRotation();
  }, [map]);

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
        dragRotate={false}
        interactive={!still}
        attributionControl={false}
        locale={{ 'Map.Title': label, 'AttributionControl.ToggleAttribution': text.credits }}
        style={{ position: 'absolute', isolation: 'isolate' }}
        onMove={({ originalEvent }) => originalEvent && onUserMove()}
        onMoveEnd={({ viewState }) =>
          onRest?.({ lat: viewState.latitude, lng: viewState.longitude })
        }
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
        <LineLayers lines={lines} />
        <CollisionLayers pins={pins} lines={lines} />
        {pins.map((pin) => (
          <PinMarker key={pin.id} pin={pin} animates={animates} />
        ))}
        {cars.map((car) => (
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
