import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { SharedTrip } from '@resort-taxi/domain/contract/sharing.ts';
import { isOpen } from '@resort-taxi/domain/trip.ts';
import type { Scope } from '../platform/context.ts';
import { positionOf } from '../tracking/position.ts';
import { etaSeconds } from '../trips/trip-view.ts';

/** Reads the newest trip of the booking that `token` belongs to. */
export async function readSharedTrip({ db, clock }: Scope, token: string): Promise<SharedTrip> {
  const row = await db
    .selectFrom('shareLinks')
    .innerJoin('bookings', 'bookings.id', 'shareLinks.bookingId')
    .leftJoin('trips', (join) =>
      join
        .onRef('trips.bookingId', '=', 'bookings.id')
        .on('trips.nextTripId', 'is', null)
        .on('trips.awaitsCard', '=', false),
    )
    .leftJoin('cabPositions', 'cabPositions.driverId', 'trips.driverId')
    .select(['trips.status', 'pickup', 'dropoff', 'vehicle', 'aheadPace', 'marker', 'heading'])
    .where('token', '=', token)
    .executeTakeFirst();
  if (!row) throw new Refusal(generalRefusals.not_found);

  const { status, pickup, dropoff, vehicle } = row;
  const now = clock.now().toISOString();
  if (!status || !isOpen(status)) return { status, now, stops: null, cab: null, etaSeconds: null };

  const position = positionOf(row);
  return {
    status,
    now,
    stops: { pickup, dropoff },
    cab: vehicle && { ...vehicle, position },
    etaSeconds: etaSeconds({ ...row, status }, position),
  };
}
