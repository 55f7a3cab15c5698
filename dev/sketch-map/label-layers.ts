import type { Theme } from '@resort-taxi/app/ui/tokens.ts';
import type {
  FilterSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { LabelRank } from './labels.ts';

// With no glyph server, MapLibre draws from the page's fonts.
const MEDIUM = ['Inter500', 'sans-serif'];
const BOLD = ['Inter600', 'sans-serif'];

function ranked(
  rank: LabelRank,
  minzoom: number,
): { source: string; filter: FilterSpecification; minzoom: number } {
  return { source: 'labels', filter: ['==', ['get', 'rank'], rank], minzoom };
}

/** From the bottom up. Where labels collide, the higher one stays. */
export function labelLayers({ map, colors }: Theme): LayerSpecification[] {
  const lettering = { 'text-field': '{name}', 'text-font': MEDIUM, 'text-size': 12 };
  const paint = { 'text-color': map.label, 'text-halo-color': map.land, 'text-halo-width': 1.2 };
  const text = (
    rank: LabelRank,
    minzoom: number,
    layout: SymbolLayerSpecification['layout'],
  ): SymbolLayerSpecification => ({
    id: `${rank}-names`,
    type: 'symbol',
    ...ranked(rank, minzoom),
    layout: { ...lettering, 'symbol-sort-key': ['-', ['get', 'fame']], ...layout },
    paint,
  });
  // The dot is the label's first line, so that the two come and go together.
  const dotted: SymbolLayerSpecification['layout'] = {
    'text-field': [
      'format',
      '•',
      { 'font-scale': 1.6, 'text-color': colors.outline },
      '\n',
      {},
      ['get', 'name'],
      {},
    ],
    'text-anchor': 'top',
    'text-offset': [0, -0.9],
    'text-line-height': 1.1,
    'text-max-width': 9,
    'text-padding': 14,
  };

  return [
    text('place', 15, dotted),
    {
      id: 'street-names',
      type: 'symbol',
      source: 'streets',
      minzoom: 14,
      filter: ['!=', ['get', 'grade'], 'highway'],
      layout: { ...lettering, 'symbol-placement': 'line', 'text-size': 11, 'symbol-spacing': 320 },
      paint: { ...paint, 'text-halo-color': map.road },
    },
    text('landmark', 13.4, dotted),
    text('water', 10.5, { 'text-max-width': 4 }),
    {
      id: 'shield-plate',
      type: 'circle',
      ...ranked('shield', 13),
      paint: {
        'circle-radius': 11,
        'circle-color': colors.surface,
        'circle-stroke-color': colors.outline,
        'circle-stroke-width': 1,
      },
    },
    text('neighbourhood', 11, {
      'text-font': BOLD,
      'text-size': 11,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.1,
      'text-padding': 26,
      'text-anchor': 'top-left',
      'text-offset': [
        'interpolate',
        ['linear'],
        ['zoom'],
        12,
        ['literal', [1, 0.6]],
        14,
        ['literal', [-2, 0.6]],
      ],
    }),
    {
      ...text('shield', 13, { 'text-font': BOLD, 'text-size': 11, 'text-allow-overlap': true }),
      paint: { 'text-color': colors.ink },
    },
    {
      ...text('town', 0, {
        'text-font': BOLD,
        'text-size': 13,
        'text-padding': 6,
        'text-anchor': 'left',
        'text-offset': [1.2, 0],
      }),
      maxzoom: 11,
    },
  ];
}
