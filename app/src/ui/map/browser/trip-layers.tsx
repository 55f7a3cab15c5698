import type { ReactNode } from 'react';
import { Layer, Source } from 'react-map-gl/maplibre';
import { useTheme } from '../../theme.ts';
import { lineStrokes } from '../line-strokes.ts';
import type { MapLine, MapPin } from '../map-props.ts';
import { CollisionLayers, createPinFeature } from './collision-layers.tsx';

const SOURCE_ID = 'trip';

function createLineFeature({ kind, points }: MapLine): GeoJSON.Feature {
  const coordinates = points.map(({ lat, lng }) => [lng, lat]);
  return { type: 'Feature', properties: { kind }, geometry: { type: 'LineString', coordinates } };
}

interface TripLayersProps {
  pins: readonly MapPin[];
  lines: readonly MapLine[];
}

/** All layers share one source, because each source that changes repaints the map several times. */
export function TripLayers({ pins, lines }: TripLayersProps): ReactNode {
  const { colors } = useTheme();
  const features = [...pins.map(createPinFeature), ...lines.map(createLineFeature)];
  return (
    <Source id={SOURCE_ID} type="geojson" data={{ type: 'FeatureCollection', features }}>
      {lineStrokes.map(({ id, kind, color, width, dotPitch }) => (
        <Layer
          key={id}
          id={`trip-${id}`}
          type="line"
          filter={['==', ['get', 'kind'], kind]}
          layout={{ 'line-cap': 'round', 'line-join': 'round' }}
          paint={{
            'line-color': colors[color],
            'line-width': width,
            ...(dotPitch && { 'line-dasharray': [0, dotPitch / width] }),
          }}
        />
      ))}
      <CollisionLayers source={SOURCE_ID} />
    </Source>
  );
}
