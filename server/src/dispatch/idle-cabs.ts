import type { FreeCab } from '@resort-taxi/domain/dispatch/assign-cabs.ts';
import type { Scope } from '../platform/context.ts';
import { seenSince } from '../tracking/position.ts';

export interface IdleCab extends FreeCab {
  heading: number | null;
  holdsOffer: boolean;
}

/** Verified, online, recently seen, and on neither a break nor a trip. */
export async function readIdleCabs({ db, clock }: Scope): Promise<IdleCab[]> {
  // One statement, so that a cab whose offer is turning into a trip shows as having one or the other.
  const cabs = await db
    .selectFrom('shifts')
    .innerJoin('drivers', 'drivers.userId', 'shifts.driverId')
    .innerJoin('cabPositions', 'cabPositions.driverId', 'shifts.driverId')
    .leftJoin('offers', (join) =>
      join.onRef('offers.driverId', '=', 'shifts.driverId').on('outcome', 'is', null),
    )
    .select([
      'shifts.driverId',
      'seats',
      'hasSkiRack',
      'hasRamp',
      'marker',
      'heading',
      'offers.id as offerId',
    ])
    .where('shifts.endedAt', 'is', null)
    .where('shifts.breakStartedAt', 'is', null)
    .where('verification', '=', 'verified')
    .where('seenAt', '>=', seenSince(clock.now()))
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
