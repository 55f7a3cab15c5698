import { metresBetween, type LatLng, type Place } from '../geo.ts';
import { catalogue } from '../language.ts';
import { nearestPlace } from './nearest-place.ts';

const AT_PLACE_RADIUS_M = 50;
const NEAR_PLACE_RADIUS_M = 1500;

export const pointText = catalogue({
  en: {
    near: (place: string) => `Near ${place}`,
    pin: (coordinates: string) => `Pin at ${coordinates}`,
  },
  fr: {
    near: (place) => `Près de ${place}`,
    pin: (coordinates) => `Repère à ${coordinates}`,
  },
});

/** Labels a GPS fix or a pin after the nearest of `places`, or with its coordinates. */
export function namePoint(
  places: readonly Place[],
  { lat, lng }: LatLng,
  text: typeof pointText.en,
): Place {
  const point = { lat, lng };
  const nearest = nearestPlace(places, point, NEAR_PLACE_RADIUS_M);
  if (!nearest) return { ...point, label: text.pin(`${lat.toFixed(4)}, ${lng.toFixed(4)}`) };
  const isAtPlace = metresBetween(nearest, point) <= AT_PLACE_RADIUS_M;
  return { ...point, label: isAtPlace ? nearest.label : text.near(nearest.label) };
}
