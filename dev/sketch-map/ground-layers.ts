import type { Theme } from '@resort-taxi/app/ui/tokens.ts';
import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

/** Road widths in pixels by zoom, each widened by `extra`. */
function roadWidth(extra: number): ExpressionSpecification {
  const byGrade = (
    highway: number,
    main: number,
    street: number,
    lane: number,
  ): ExpressionSpecification => [
    '+',
    extra,
    ['match', ['get', 'grade'], 'highway', highway, 'main', main, 'street', street, lane],
  ];
  return [
    'interpolate',
    ['exponential', 1.4],
    ['zoom'],
    7,
    byGrade(1.8, 0.6, 0, 0),
    12,
    byGrade(3.6, 2.2, 1.5, 0.8),
    14,
    byGrade(12, 8, 6, 3),
    18,
    byGrade(40, 32, 24, 14),
  ];
}

function roadLayer(id: string, extra: number, highway: string, other: string): LayerSpecification {
  return {
    id,
    type: 'line',
    source: 'streets',
    filter: ['>=', ['zoom'], ['match', ['get', 'grade'], 'lane', 14, 'street', 10, 0]],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': ['match', ['get', 'grade'], 'highway', highway, other],
      'line-width': roadWidth(extra),
    },
  };
}

export function groundLayers({ map }: Theme): LayerSpecification[] {
  return [
    { id: 'land', type: 'background', paint: { 'background-color': map.land } },
    {
      id: 'forest',
      type: 'fill',
      source: 'terrain',
      filter: ['==', ['get', 'level'], 0],
      paint: { 'fill-color': map.forest },
    },
    {
      id: 'contours',
      type: 'line',
      source: 'terrain',
      filter: ['>', ['get', 'level'], 0],
      paint: {
        'line-color': map.contour,
        'line-opacity': [
          'interpolate',
          ['linear'],
          ['zoom'],
          7,
          ['match', ['%', ['get', 'level'], 4], 0, 0.6, 0],
          11,
          0.8,
        ],
      },
    },
    {
      id: 'city',
      type: 'line',
      source: 'city',
      minzoom: 11,
      paint: {
        'line-color': map.road,
        'line-opacity': 0.7,
        'line-width': ['interpolate', ['exponential', 1.4], ['zoom'], 11, 0.3, 18, 16],
      },
    },
    { id: 'water', type: 'fill', source: 'water', paint: { 'fill-color': map.water } },
    roadLayer('casings', 1.8, map.hwCasing, map.casing),
    roadLayer('roads', 0, map.highway, map.road),
  ];
}
