import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';

const TOWN_SPEED_MPS = 11;
/** Just under what the meter and the marker still take for a car. */
const TOP_SPEED_MPS = 58;

/** How long a demo's drive to each stop should take, so that a whole ride is about two minutes. */
export const DEMO_SECONDS = { pickup: 25, dropoff: 80 };

export interface Progress {
  place: LatLng;
  ahead: LatLng[];
}

export function afterDriving<Car extends Progress>(metres: number, from: Car): Car {
  let { place } = from;
  let left = metres;
  for (const [index, next] of from.ahead.entries()) {
    const hop = metresBetween(place, next);
    if (hop > left) {
      const share = left / hop;
      const lat = place.lat + (next.lat - place.lat) * share;
      const lng = place.lng + (next.lng - place.lng) * share;
      return { ...from, place: { lat, lng }, ahead: from.ahead.slice(index) };
    }
    left -= hop;
    place = next;
  }
  return { ...from, place, ahead: [] };
}

/** Metres per second that cover the path in about that time, without crawling or flying. */
export function paceFor(path: LatLng[], seconds: number): number {
  const metres = path.reduce(
    (sum, point, index) => sum + metresBetween(path[index - 1] ?? point, point),
    0,
  );
  return Math.min(Math.max(metres / seconds, TOWN_SPEED_MPS), TOP_SPEED_MPS);
}
