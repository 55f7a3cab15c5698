import type { Position } from '@resort-taxi/domain/contract/trip.ts';
import { SEEN_SECONDS, type Fix } from '@resort-taxi/domain/fix.ts';
import { headingBetween } from '@resort-taxi/domain/geo.ts';
import { advanceMarker, type Marker } from '@resort-taxi/domain/meter/marker.ts';
import { getPlaneDistance } from '@resort-taxi/domain/projection.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import type { Kind } from '../platform/kind.ts';

/** Below this a change of position is GPS noise, and the car would spin where it stands. */
const MIN_HEADING_DISTANCE_M = 8;

/** A row of `cabPositions`. */
export interface CabState {
  driverId: string;
  marker: Marker;
  heading: number | null;
  seenAtMs: number | null;
}

export type MovedCab = Position & { driverId: string };

export const cabsMoved: Kind<MovedCab[]> = { name: 'cabs_moved' };

/** A cab that was last seen before this is silent. */
export function seenSince(now: Date): Date {
  return addSeconds(now, -SEEN_SECONDS);
}

export function positionOf({
  marker,
  heading,
}: {
  marker: Marker | null;
  heading: number | null;
}): Position | null {
  if (!marker?.fix) return null;
  const { lat, lng, at } = marker.fix;
  return { lat, lng, at: new Date(at).toISOString(), heading };
}

/** `fixes` must be in time order. */
export function advanceCab(cab: CabState, fixes: Fix[], now: Date): CabState {
  const marker = fixes.reduce(advanceMarker, cab.marker);
  const [from, to] = [cab.marker.fix, marker.fix];
  if (!to || to === from) return { ...cab, marker };
  const hasTurned = from && getPlaneDistance(from, to) > MIN_HEADING_DISTANCE_M;
  return {
    driverId: cab.driverId,
    marker,
    heading: hasTurned ? Math.round(headingBetween(from, to)) : cab.heading,
    // The fix's own time, so that an uploaded backlog does not make the cab eligible for offers.
    seenAtMs: Math.min(to.at, now.getTime()),
  };
}
