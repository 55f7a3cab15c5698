import { headingBetween, metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { nearestPlace } from '@resort-taxi/domain/places/nearest-place.ts';
import { town } from '@resort-taxi/domain/town.ts';
import { usePlaces } from '../places/use-places.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { emergencyText } from './emergency-text.ts';

const AT_PLACE_RADIUS_M = 50;
/** Within this radius a place's `area` is a neighbourhood, and an operator also needs the town. */
const TOWN_RADIUS_M = 10_000;

interface LocationDescription {
  /** Relative to the nearest known place, such as "1.2 km south of Alpine Meadows, Whistler". */
  landmark: string;
  coordinates: string;
}

/** Describes a position for reading aloud, from the places stored on the device. */
export function useLocationDescription(position: LatLng | null): LocationDescription | null {
  const text = useText(emergencyText);
  const format = useFormat();
  const places = usePlaces();
  if (!position) return null;

  const coordinates = `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`;
  const place = nearestPlace(places, position);
  if (!place) return { landmark: coordinates, coordinates };

  const isInTown = metresBetween(town.centre, place) <= TOWN_RADIUS_M;
  const name = [place.label, isInTown ? town.name : place.area].filter(Boolean).join(', ');
  const metres = metresBetween(place, position);
  if (metres <= AT_PLACE_RADIUS_M) return { landmark: name, coordinates };
  const direction = text.directions[Math.round(headingBetween(place, position) / 90) % 4] ?? '';
  return { landmark: text.fromPlace(format.distance(metres), direction, name), coordinates };
}
