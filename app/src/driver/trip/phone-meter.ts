import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { getBilledMetres, tripFare, type Fare } from '@resort-taxi/domain/fare.ts';
import type { Fix } from '@resort-taxi/domain/fix.ts';
import type { SearchCache } from '@resort-taxi/domain/meter/motion/driven-steps.ts';
import { readMeter, type MeterReading } from '@resort-taxi/domain/meter/read-meter.ts';

type Span = Pick<Trip, 'startedAt' | 'endedAt'>;

/** The fixes from Start to End, both included. */
function listMeteredFixes({ startedAt, endedAt }: Span, fixes: Fix[]): Fix[] {
  if (!startedAt) return [];
  const [from, to] = [Date.parse(startedAt), endedAt ? Date.parse(endedAt) : Infinity];
  return fixes.filter(({ at }) => at >= from && at <= to);
}

/** The track is read again at each fix, so the current trip keeps the work already done. */
let lastMetered: { tripId: string; cache: SearchCache } | undefined;

export function readTripMeter(trip: Trip, fixes: Fix[]): MeterReading | null {
  if (lastMetered?.tripId !== trip.id) lastMetered = { tripId: trip.id, cache: new Map() };
  return readMeter(listMeteredFixes(trip, fixes), lastMetered.cache);
}

/** The distance so far, or the distance to bill once the trip has ended. */
export function meteredMetres(trip: Trip, fixes: Fix[]): number {
  const metres = readTripMeter(trip, fixes)?.metres ?? null;
  return trip.endedAt ? getBilledMetres(metres, trip.estimate) : (metres ?? 0);
}

/** The fare at End, or at `now` while the trip is under way. */
export function fareFor(trip: Trip, metres: number, now: number): Fare {
  const from = trip.startedAt ? Date.parse(trip.startedAt) : now;
  const to = trip.endedAt ? Date.parse(trip.endedAt) : now;
  return tripFare(trip.tariff, { metres, seconds: Math.max(to - from, 0) / 1000 }, trip.capCents);
}
