import { createContext, use } from 'react';

/** What the browser's map needs. Phones draw the platform's own map. */
export interface MapSettings {
  /** Addresses of MapLibre styles. */
  styleUrl: { light: string; dark: string };
  /** Where `maplibre-gl/dist/maplibre-gl-worker.mjs` is served. */
  workerUrl: string;
}

export const MapSettingsContext = createContext<MapSettings | null>(null);

export function useMapSettings(): MapSettings {
  const settings = use(MapSettingsContext);
  if (!settings) throw new Error('The map needs a MapSettingsContext above it');
  return settings;
}
