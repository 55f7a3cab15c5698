import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../device/context.ts';
import { isGranted } from '../device/location/location.ts';
import { useShift } from './shift/context.ts';

/** Where the cab is. Off shift, the position is only watched, and never leaves the phone. */
export function useCab(): LatLng | null {
  const { location } = useDevice();
  const { duty, fixes } = useShift();
  const tracked = useStore(fixes.state, ({ marker }) => marker.fix);
  const isWatching = useStore(
    duty.state,
    ({ trackedSince, permission }) =>
      trackedSince === null && permission !== null && isGranted(permission),
  );
  const [watched, setWatched] = useState<LatLng | null>(null);
  useEffect(() => (isWatching ? location.watch(setWatched) : undefined), [location, isWatching]);
  return isWatching ? (watched ?? tracked) : (tracked ?? watched);
}
