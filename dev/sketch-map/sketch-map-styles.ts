import { themes, type Theme } from '@resort-taxi/app/ui/tokens.ts';
import type { Feature } from 'geojson';
import type { SourceSpecification, StyleSpecification } from 'maplibre-gl';
import { shape } from './features.ts';
import { groundLayers } from './ground-layers.ts';
import { labelLayers } from './label-layers.ts';
import { labels } from './labels.ts';
import { cityGrid, streets } from './streets.ts';
import { terrain } from './terrain.ts';
import { waters } from './waters.ts';

/** MapLibre styles that hold all their own data, and so need no tile or glyph server. */
export function sketchMapStyles(): Record<Theme['scheme'], StyleSpecification> {
  const sources = {
    terrain: source(terrain()),
    city: source(cityGrid()),
    water: source(waters.map(({ shore }) => shape([shore]))),
    streets: source(streets()),
    labels: source(labels()),
  };
  const style = (theme: Theme): StyleSpecification => ({
    version: 8,
    sources,
    layers: [...groundLayers(theme), ...labelLayers(theme)],
  });
  return { light: style(themes.light), dark: style(themes.dark) };
}

function source(features: Feature[]): SourceSpecification {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}
