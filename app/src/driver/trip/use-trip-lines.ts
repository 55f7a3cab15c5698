import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import type { Fix } from '@resort-taxi/domain/fix.ts';
import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { nextStop } from '@resort-taxi/domain/trip.ts';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSync } from '../../sync/context.ts';
import { useIsConnected } from '../../sync/use-connection.ts';
import { useRead } from '../../sync/use-read.ts';
import { wayLeft } from '../../trip/way-left.ts';
import type { MapLine } from '../../ui/map/map-props.ts';
import { useShift } from '../shift/context.ts';
import { containsHail, unsentSince } from '../shift/unsent.ts';
import { readTripMeter } from './phone-meter.ts';

/** The way from the cab to its next stop, as far as it is known. */
export function useWayAhead(trip: Trip | null, cab: LatLng | null): LatLng[] {
  const isUnsentHail = useStore(
    useSync().outbox.state,
    ({ pending }) => trip !== null && containsHail(pending, trip.id),
  );
  const stop = trip && nextStop(trip);
  const lines = useRead(
    tripRoutes.lines,
    stop && !isUnsentHail ? { params: { id: trip.id } } : null,
  ).data;
  if (!stop || !lines || !cab) return [];
  // After a Start made with no signal, the server's line still leads to the pick-up.
  const end = lines.ahead.at(-1) ?? trip.pickup;
  const isOutdated = metresBetween(end, trip.pickup) < metresBetween(end, stop);
  return wayLeft(isOutdated ? lines.quoted : lines.ahead, cab);
}

/** The line driven since Start: the part that the server has, and the part that it lacks. */
export function useTrack(trip: Trip | null): MapLine[] {
  const fixes = useStore(useShift().job.state, (state) => state.fixes);
  const sync = useSync();
  const isConnected = useIsConnected();
  // With a connection, each fix is unsent for no more than a blink.
  const since = useStore(sync.outbox.state, ({ pending }) =>
    isConnected ? Infinity : unsentSince(pending),
  );
  return useMemo(() => {
    const readPath = (part: Fix[]): LatLng[] => (trip && readTripMeter(trip, part)?.path) ?? [];
    const sent = readPath(fixes.filter(({ at }) => at < since));
    const unsent = readPath(fixes.filter(({ at }) => at >= since));
    return [
      { kind: 'driven', points: sent },
      { kind: 'unsent', points: [...sent.slice(-1), ...unsent] },
    ];
  }, [trip, fixes, since]);
}
