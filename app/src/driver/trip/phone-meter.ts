import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripFare, type Fare } from '@resort-taxi/domain/fare.ts';
import type { Fix } from '@resort-taxi/domain/fix.ts';
import { readMeter } from '@resort-taxi/domain/meter/read-meter.ts';

type Span = Pick<Trip, 'startedAt' | 'endedAt'>;

/** The fixes from Start to End, both included. */
export function meteredFixes({ startedAt, endedAt }: Span, fixes: Fix[]): Fix[] {
  if (!startedAt) return [];
  const [from, to] = [Date.parse(startedAt), endedAt ? Date.parse(endedAt) : Infinity];
  return fixes.filter(({ at }) => at >= from && at <= to);
}

/** As on the server, a trip that ends with no usable track bills the estimated distance. */
export function meteredMetres(trip: Trip, fixes: Fix[]): number {
  const fallbackKm = trip.endedAt ? (trip.estimate?.distanceKm ?? 0) : 0;
  return readMeter(meteredFixes(trip, fixes))?.metres ?? fallbackKm * 1000;
}

/** The fare at End, or at `now` while the trip is under way. */
export function fareFor(trip: Trip, metres: number, now: number): Fare {
  const from = trip.startedAt ? Date.parse(trip.startedAt) : now;
  const to = trip.endedAt ? Date.parse(trip.endedAt) : now;
  return tripFare(trip.tariff, { metres, seconds: Math.max(to - from, 0) / 1000 }, trip.capCents);
}
