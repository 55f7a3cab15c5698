import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { getBoundingBox, type LatLng } from '@resort-taxi/domain/geo.ts';
import { useIsFocused } from 'expo-router';
import { useRead } from '../sync/use-read.ts';
import type { MapCar } from '../ui/map/map-props.ts';

const REFRESH_MS = 5000;
const FRAME_RADIUS_METRES = 800;

/** Returns a map frame around `centre` that is wide enough to show the nearby cabs. */
export function getNearbyFrame(centre: LatLng): LatLng[] {
  return getBoundingBox(centre, FRAME_RADIUS_METRES);
}

export function useNearbyCabs(around: LatLng | null): {
  cars: MapCar[];
  pickupMinutes: number | null;
} {
  const input = useIsFocused() && around ? { query: { lat: around.lat, lng: around.lng } } : null;
  const nearby = useRead(dispatchRoutes.nearbyCabs, input, {
    refetchInterval: REFRESH_MS,
    keepPrevious: true,
  });
  // An old answer would promise a cab that has long since moved on.
  const { items = [], pickupMinutes = null } = (nearby.isError ? null : nearby.data) ?? {};
  return {
    cars: items.map(({ key, heading, ...at }) => ({ id: key, at, heading })),
    pickupMinutes,
  };
}
