import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { TripRequest } from '@resort-taxi/domain/contract/trips.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import { draftBooking } from './draft-booking.ts';
import { claimRiderSlot, openTrip } from './open-trip.ts';
import { secureCard } from './secure-card.ts';
import { findTrip, type TripRecord, type Viewer } from './trip-record.ts';
import { viewTrip } from './trip-view.ts';

async function bookTrip(
  context: Context,
  riderId: string,
  request: TripRequest,
): Promise<TripRecord> {
  const draft = await draftBooking(context, request);
  return inTransaction(context, async (tx) => {
    const existingTrip = await claimRiderSlot(tx, riderId, request.id);
    if (existingTrip) return existingTrip;
    const booking = await tx.db
      .insertInto('bookings')
      .values({ ...draft, kind: 'immediate', riderId })
      .returning('id')
      .executeTakeFirstOrThrow();
    return openTrip(tx, { id: request.id, bookingId: booking.id, riderId, riderPresent: true });
  });
}

export async function requestTrip(
  context: Context,
  rider: Viewer,
  request: TripRequest,
): Promise<Trip> {
  // A repeated request must return its trip even if the router has gone down since.
  const existingTrip = await findTrip(context, request.id);
  const trip =
    existingTrip?.riderId === rider.id ? existingTrip : await bookTrip(context, rider.id, request);
  await secureCard(context, trip);
  return viewTrip(context, rider, trip.id);
}
