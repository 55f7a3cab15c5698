import type { FreeCab } from '@resort-taxi/domain/dispatch/assign-cabs.ts';
import type { BusyCab } from '@resort-taxi/domain/dispatch/busy-cab.ts';
import type { SelectQueryBuilder } from 'kysely';
import type { Scope } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';
import { seenSince } from '../tracking/position.ts';

export interface IdleCab extends FreeCab {
  heading: number | null;
  holdsOffer: boolean;
}

const cabColumns = ['shifts.driverId', 'seats', 'hasSkiRack', 'hasRamp', 'marker'] as const;

/** The cabs that are verified, online, recently seen and not on a break. */
function selectWorkingCabs({
  db,
  clock,
}: Scope): SelectQueryBuilder<Tables, 'shifts' | 'drivers' | 'cabPositions', object> {
  return db
    .selectFrom('shifts')
    .innerJoin('drivers', 'drivers.userId', 'shifts.driverId')
    .innerJoin('cabPositions', 'cabPositions.driverId', 'shifts.driverId')
    .where('shifts.endedAt', 'is', null)
    .where('shifts.breakStartedAt', 'is', null)
    .where('verification', '=', 'verified')
    .where('seenAt', '>=', seenSince(clock.now()));
}

/** The working cabs that have no trip. */
export async function readIdleCabs(scope: Scope): Promise<IdleCab[]> {
  // One statement, so that a cab whose offer is turning into a trip shows as having one or the other.
  const cabs = await selectWorkingCabs(scope)
    .leftJoin('offers', (join) =>
      join.onRef('offers.driverId', '=', 'shifts.driverId').on('outcome', 'is', null),
    )
    .select([...cabColumns, 'heading', 'offers.id as offerId'])
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('trips')
            .select('trips.id')
            .whereRef('trips.driverId', '=', 'shifts.driverId')
            .where('trips.endedAt', 'is', null),
        ),
      ),
    )
    .execute();
  return cabs.flatMap(({ marker, offerId, ...cab }) =>
    marker.fix ? [{ ...cab, position: marker.fix, holdsOffer: offerId !== null }] : [],
  );
}

/** The working cabs that have a trip, and can be offered another when it ends. */
export async function readBusyCabs(scope: Scope): Promise<BusyCab[]> {
  const cabs = await selectWorkingCabs(scope)
    .innerJoin('trips', 'trips.driverId', 'shifts.driverId')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .select([...cabColumns, 'pickup', 'dropoff', 'trips.startedAt'])
    .where('trips.endedAt', 'is', null)
    .execute();
  return cabs.flatMap(({ marker, startedAt, pickup, ...cab }) =>
    marker.fix ? [{ ...cab, position: marker.fix, pickup: startedAt ? null : pickup }] : [],
  );
}
