import type { Map as MapLibreMap } from 'maplibre-gl';
import type { ReactNode } from 'react';
import { Layer } from 'react-map-gl/maplibre';
import type { MapPin } from '../map-props.ts';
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

export function createPinFeature(pin: MapPin): GeoJSON.Feature {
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

/**
 * Hides the map labels that the pins and lines of `source` would partly cover. MapLibre detects
 * collisions only between symbols, so this adds transparent symbols of the same size.
 */
export function CollisionLayers({ source }: { source: string }): ReactNode {
  return (
    <>
      <Layer
        id="collision-lines"
        source={source}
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
        source={source}
        type="symbol"
        filter={['==', ['geometry-type'], 'Point']}
        layout={{
          'icon-image': ['get', 'imageId'],
          'icon-offset': ['get', 'offset'],
          'icon-allow-overlap': true,
        }}
      />
    </>
  );
}
