import { bookingRefusals } from '@resort-taxi/domain/contract/bookings.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { recordAction } from '../audit/record-action.ts';
import { releaseHolds } from '../billing/payments.ts';
import { readConfig } from '../config/read-config.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import { cancelLockedTrip, type CancelRequest } from '../trips/cancel-trip.ts';
import { findTrip, type Viewer } from '../trips/trip-record.ts';
import { notifyPassenger } from './notifications.ts';
import { lockReservation, requireVisible } from './reservation-record.ts';
import { closeReservation } from './reservation-state.ts';

export async function cancelBooking(
  context: Context,
  caller: Viewer,
  bookingId: string,
  request: CancelRequest,
): Promise<void> {
  const { company } = await readConfig(context);
  await inTransaction(context, async (tx) => {
    const reservation = requireVisible(caller, await lockReservation(tx, bookingId));
    const trip = reservation.tripId ? await findTrip(tx, reservation.tripId) : undefined;

    if (trip && !trip.endedAt) {
      await cancelLockedTrip(tx, trip, caller, { ...request, company });
    } else {
      if (trip?.status === 'completed') throw new Refusal(bookingRefusals.booking_closed);
      if (reservation.outcome === 'cancelled') return;
      await releaseHolds(tx, bookingId);
    }
    await closeReservation(tx, reservation, 'cancelled');

    if (caller.role === 'agent') {
      const { reason } = request;
      await recordAction(tx, caller, { action: 'cancel_booking', subjectId: bookingId, reason });
      await notifyPassenger(tx, reservation, 'cancelled');
    }
  });
}
