import { useMemo, type ReactNode } from 'react';
import { Layer, Source } from 'react-map-gl/maplibre';
import { useTheme } from '../../theme.ts';
import { lineStrokes } from '../line-strokes.ts';
import type { MapLine } from '../map-props.ts';

export function LineLayers({ lines }: { lines: readonly MapLine[] }): ReactNode {
  const { colors } = useTheme();
  const data = useMemo(
    (): GeoJSON.FeatureCollection => ({
      type: 'FeatureCollection',
      features: lines.map(({ kind, points }) => ({
        type: 'Feature',
        properties: { kind },
        geometry: { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) },
      })),
    }),
    [lines],
  );

  return (
    <Source id="trip" type="geojson" data={data}>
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
    </Source>
  );
}
