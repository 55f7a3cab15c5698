import { useDeferredValue } from 'react';

/**
 * Returns `trip`, but a change of its status one render late. A map that takes its trip from here
 * lets the new status text be painted before it moves its pins and camera.
 */
export function useDeferredStatus<Trip extends { status: unknown }>(trip: Trip): Trip {
  const deferredTrip = useDeferredValue(trip);
  return deferredTrip.status === trip.status ? trip : deferredTrip;
}
