import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';

export const TOWN_SPEED_MPS = 11;
/** Just under the speed above which the meter and the marker reject a fix. */
const MAX_SPEED_MPS = 58;

/** Target duration of the drive to each stop, so that a demo ride takes about two minutes. */
export const DEMO_SECONDS = { pickup: 25, dropoff: 80 };

export interface PathProgress {
  position: LatLng;
  remainingPath: LatLng[];
}

/** Returns a copy of `car` moved `metres` along its `remainingPath`. */
export function advanceAlongPath<Car extends PathProgress>(car: Car, metres: number): Car {
  let { position } = car;
  let remainingMetres = metres;
  for (const [index, next] of car.remainingPath.entries()) {
    const segmentMetres = metresBetween(position, next);
    if (segmentMetres > remainingMetres) {
      const fraction = remainingMetres / segmentMetres;
      const lat = position.lat + (next.lat - position.lat) * fraction;
      const lng = position.lng + (next.lng - position.lng) * fraction;
      return { ...car, position: { lat, lng }, remainingPath: car.remainingPath.slice(index) };
    }
    remainingMetres -= segmentMetres;
    position = next;
  }
  return { ...car, position, remainingPath: [] };
}

/** Returns the speed that covers `path` in `seconds`, clamped to a plausible range. */
export function calculateSpeedMps(path: LatLng[], seconds: number): number {
  const metres = path.reduce(
    (sum, point, index) => sum + metresBetween(path[index - 1] ?? point, point),
    0,
  );
  return Math.min(Math.max(metres / seconds, TOWN_SPEED_MPS), MAX_SPEED_MPS);
}
