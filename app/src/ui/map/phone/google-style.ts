import type { MapStyleElement } from 'react-native-maps';
import type { Theme } from '../../tokens.ts';

/** Paints Android's map in the theme's colours. Apple Maps takes only light or dark. */
export function googleStyle(map: Theme['map']): MapStyleElement[] {
  const paints = [
    ['all', 'geometry', map.land],
    ['all', 'labels.text.fill', map.label],
    ['all', 'labels.text.stroke', map.land],
    ['landscape.natural', 'geometry', map.forest],
    ['poi.park', 'geometry', map.forest],
    ['water', 'geometry', map.water],
    ['road', 'geometry.fill', map.road],
    ['road', 'geometry.stroke', map.casing],
    ['road.highway', 'geometry.fill', map.highway],
    ['road.highway', 'geometry.stroke', map.hwCasing],
  ] as const;
  return paints.map(([featureType, elementType, color]) => ({
    featureType,
    elementType,
    stylers: [{ color }],
  }));
}
