import type { BusyCab } from '@resort-taxi/domain/dispatch/busy-cab.ts';
import type { Scope } from '../platform/context.ts';
import { seenSince } from '../tracking/position.ts';

/** Cabs on a trip that can be offered another when it ends. */
export async function readBusyCabs({ db, clock }: Scope): Promise<BusyCab[]> {
  const rows = await db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .innerJoin('shifts', 'shifts.driverId', 'trips.driverId')
    .innerJoin('drivers', 'drivers.userId', 'trips.driverId')
    .innerJoin('cabPositions', 'cabPositions.driverId', 'trips.driverId')
    .select(['shifts.driverId', 'seats', 'hasSkiRack', 'hasRamp', 'marker'])
    .select(['pickup', 'dropoff', 'trips.startedAt'])
    .where('trips.endedAt', 'is', null)
    .where('shifts.endedAt', 'is', null)
    .where('shifts.breakStartedAt', 'is', null)
    .where('verification', '=', 'verified')
    .where('seenAt', '>=', seenSince(clock.now()))
    .execute();
  return rows.flatMap(({ marker, startedAt, pickup, ...cab }) =>
    marker.fix ? [{ ...cab, position: marker.fix, pickup: startedAt ? null : pickup }] : [],
  );
}
