import type { BookingDetails } from '@resort-taxi/domain/contract/bookings.ts';
import { hasSameStops } from '@resort-taxi/domain/reservations/same-stops.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import { deleteShareLinks } from '../sharing/share-links.ts';
import { draftBooking } from '../trips/draft-booking.ts';
import type { Viewer } from '../trips/trip-record.ts';
import { assertPickupTime, resolvePickupTime, validatePassenger } from './booking-input.ts';
import { notifyDriver, notifyPassenger } from './notifications.ts';
import { listFittingDrivers, setPromisedDriver } from './promise-booking.ts';
import { computeReminderTime } from './reminders.ts';
import {
  assertUndispatched,
  dropPendingTrip,
  findReservation,
  lockReservation,
  requireVisible,
  updateBookingRow,
  updateReservation,
} from './reservation-record.ts';
import { setProblem } from './reservation-state.ts';

export async function updateBooking(
  context: Context,
  caller: Viewer,
  bookingId: string,
  { reason, ...details }: BookingDetails & { reason?: string },
): Promise<void> {
  const { riderId } = requireVisible(caller, await findReservation(context, bookingId));
  const guest = await validatePassenger(context, riderId, details);
  const { pickup, dropoff, needs, paymentMethod, createdAt, ...price } = await draftBooking(
    context,
    details,
  );

  await inTransaction(context, async (tx) => {
    const previous = requireVisible(caller, await lockReservation(tx, bookingId));
    assertUndispatched(previous);
    await dropPendingTrip(tx, previous);
    await setProblem(tx, previous, null);
    await updateBookingRow(tx, bookingId, {
      ...(!hasSameStops(previous, details) && price),
      pickup,
      dropoff,
      needs,
      paymentMethod,
      cardId: null,
      guestName: guest?.name,
      guestPhone: guest?.phone,
    });

    const reservation = requireVisible(caller, await findReservation(tx, bookingId));
    const dueAt = await resolvePickupTime(tx, caller, details, reservation.estimate.minutes);
    if (dueAt.getTime() !== previous.dueAt.getTime()) assertPickupTime(tx, caller, dueAt);
    await updateReservation(tx, reservation, {
      dueAt,
      arriveBy: details.arriveBy ? new Date(details.arriveBy) : null,
      remindAt: computeReminderTime(dueAt, tx.clock.now()),
      guestLanguage: guest?.language,
    });

    // The previous number received the share link, and may belong to a stranger.
    const hasNewPhone = guest !== null && guest.phone !== previous.guestPhone;
    if (hasNewPhone) await deleteShareLinks(tx, [bookingId]);

    const fittingDrivers = await listFittingDrivers(tx, details.needs);
    if (fittingDrivers.some(({ id }) => id === reservation.promisedDriverId))
      await notifyDriver(tx, reservation, 'changed');
    else await setPromisedDriver(tx, reservation, null);

    if (caller.role === 'agent') {
      await recordAction(tx, caller, { action: 'update_booking', subjectId: bookingId, reason });
      await notifyPassenger(tx, reservation, hasNewPhone ? 'booked' : 'changed');
    }
  });
}
