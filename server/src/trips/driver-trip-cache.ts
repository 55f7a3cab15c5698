import type { Wiring } from '../platform/feature.ts';
import type { Kind } from '../platform/kind.ts';
import { matchAnyId } from '../platform/match-any-id.ts';
import { signalsMissed } from '../platform/signals.ts';
import type { TripRecord } from './trip-record.ts';

/** What a position message needs of a driver's open trip. */
export type DriverTrip = Pick<TripRecord, 'id' | 'status' | 'pickup' | 'dropoff' | 'aheadPace'>;

/** Must be signalled by every transaction that changes a `DriverTrip`. */
export const driverTripChanged: Kind<{ driverId: string }> = { name: 'driver_trip_changed' };

/** The result has an entry for each of `driverIds`, null if it has no trip. Calls must not overlap. */
export type LoadDriverTrips = (
  driverIds: string[],
) => Promise<ReadonlyMap<string, DriverTrip | null>>;

/**
 * Caches each driver's open trip. Signals arrive in commit order, so a trip's end invalidates its
 * entry before any later fix is relayed.
 */
export function createDriverTripCache({ context, signals }: Wiring): LoadDriverTrips {
  const tripByDriverId = new Map<string, DriverTrip | null>();
  // Invalidations apply at the next call, because a query in flight could still store the old row.
  const staleDriverIds = new Set<string>();
  let isAllStale = false;
  signals.on(driverTripChanged, ({ driverId }) => staleDriverIds.add(driverId));
  signals.on(signalsMissed, () => (isAllStale = true));

  function evictStaleEntries(): void {
    if (isAllStale) tripByDriverId.clear();
    for (const driverId of staleDriverIds) tripByDriverId.delete(driverId);
    isAllStale = false;
    staleDriverIds.clear();
  }

  return async (driverIds) => {
    evictStaleEntries();
    const missingIds = driverIds.filter((driverId) => !tripByDriverId.has(driverId));
    if (missingIds.length === 0) return tripByDriverId;

    const trips = await context.db
      .selectFrom('trips')
      .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
      .select(['trips.id', 'driverId', 'status', 'pickup', 'dropoff', 'aheadPace'])
      .where('driverId', '=', matchAnyId(missingIds))
      .where('endedAt', 'is', null)
      .$narrowType<{ driverId: string }>()
      .execute();
    for (const driverId of missingIds) tripByDriverId.set(driverId, null);
    for (const trip of trips) tripByDriverId.set(trip.driverId, trip);
    return tripByDriverId;
  };
}
