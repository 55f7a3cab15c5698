import type { Map as MapLibreMap } from 'maplibre-gl';
import { useMemo, type ReactNode } from 'react';
import { Layer, Source } from 'react-map-gl/maplibre';
import type { MapLine, MapPin } from '../map-props.ts';
import { reachOf } from '../marks/reach.ts';

const IMAGE_ID_PATTERN = /^collision-(\d+)x(\d+)$/;
/** `reachOf` includes a margin around each pin, which labels may overlap. */
const PIN_MARGIN = 16;
const LINE_BOX_SIZE = 4;
const LINE_BOX_SPACING = 12;

function getImageId(width: number, height: number): string {
  return `collision-${Math.round(width)}x${Math.round(height)}`;
}

/** Adds the transparent image that `imageId` describes, if it is one of these layers'. */
export function addCollisionImage(map: MapLibreMap, imageId: string): void {
  const [, width, height] = IMAGE_ID_PATTERN.exec(imageId) ?? [];
  if (width) map.addImage(imageId, new ImageData(Number(width), Number(height)));
}

function createPinFeature(pin: MapPin): GeoJSON.Feature {
  const { top, right, bottom, left } = reachOf(pin);
  return {
    type: 'Feature',
    properties: {
      imageId: getImageId(left + right - 2 * PIN_MARGIN, top + bottom - 2 * PIN_MARGIN),
      offset: [(right - left) / 2, (bottom - top) / 2],
    },
    geometry: { type: 'Point', coordinates: [pin.at.lng, pin.at.lat] },
  };
}

function createLineFeature({ points }: MapLine): GeoJSON.Feature {
  const coordinates = points.map(({ lat, lng }) => [lng, lat]);
  return { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } };
}

interface CollisionLayersProps {
  pins: readonly MapPin[];
  lines: readonly MapLine[];
}

/**
 * Hides the map labels that `pins` and `lines` would partly cover. MapLibre detects collisions only
 * between symbols, so this adds transparent symbols of the same size.
 */
export function CollisionLayers({ pins, lines }: CollisionLayersProps): ReactNode {
  const data = useMemo(
    (): GeoJSON.FeatureCollection => ({
      type: 'FeatureCollection',
      features: [...pins.map(createPinFeature), ...lines.map(createLineFeature)],
    }),
    [pins, lines],
  );

  return (
    <Source id="collision" type="geojson" data={data}>
      <Layer
        id="collision-lines"
        type="symbol"
        filter={['==', ['geometry-type'], 'LineString']}
        layout={{
          'symbol-placement': 'line',
          'symbol-spacing': LINE_BOX_SPACING,
          'icon-image': getImageId(LINE_BOX_SIZE, LINE_BOX_SIZE),
          'icon-allow-overlap': true,
        }}
      />
      <Layer
        id="collision-pins"
        type="symbol"
        filter={['==', ['geometry-type'], 'Point']}
        layout={{
          'icon-image': ['get', 'imageId'],
          'icon-offset': ['get', 'offset'],
          'icon-allow-overlap': true,
        }}
      />
    </Source>
  );
}
