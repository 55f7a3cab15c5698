import type { BookingDetails } from '@resort-taxi/domain/contract/bookings.ts';
import type { TripEstimate } from '@resort-taxi/domain/contract/quotes.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { addSeconds, MINUTE } from '@resort-taxi/domain/time.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import { draftBooking } from '../trips/draft-booking.ts';
import type { Viewer } from '../trips/trip-record.ts';
import { advanceReservation } from './advance-reservations.ts';
import { assertPickupTime, resolvePickupTime, validatePassenger } from './booking-input.ts';
import { notifyPassenger } from './notifications.ts';
import { computeReminderTime } from './reminders.ts';
import { announceBookings, findReservation, updateBookingRow } from './reservation-record.ts';
import { assertBelowLimit } from './rider-limits.ts';

type BookingRequest = BookingDetails & { id: string };

/** An agent's "now" comes from a clock that may run slightly ahead of the server's. */
const IMMEDIATE_TOLERANCE_SECONDS = MINUTE;

/** Inserts nothing if the id exists. */
async function insertBooking(
  context: Context,
  caller: Viewer,
  riderId: string | null,
  request: BookingRequest,
): Promise<void> {
  const { id: bookingId, arriveBy } = request;
  const guest = await validatePassenger(context, riderId, request);
  const draft = await draftBooking(context, request);

  await inTransaction(context, async (tx) => {
    const passenger = { riderId, guestName: guest?.name, guestPhone: guest?.phone };
    const booking = await tx.db
      .insertInto('bookings')
      .values({ ...draft, ...passenger, id: bookingId, kind: 'reservation' })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('estimate')
      .$narrowType<{ estimate: TripEstimate }>()
      .executeTakeFirst();
    if (!booking) return;
    if (riderId) await assertBelowLimit(tx, riderId);

    const now = tx.clock.now();
    const pickupAt = await resolvePickupTime(tx, caller, request, booking.estimate.minutes);
    assertPickupTime(tx, caller, pickupAt);
    const isImmediate = pickupAt <= addSeconds(now, IMMEDIATE_TOLERANCE_SECONDS);
    await updateBookingRow(tx, bookingId, {
      pickupAt,
      kind: isImmediate ? 'immediate' : 'reservation',
    });
    await tx.db
      .insertInto('reservations')
      .values({
        bookingId,
        dueAt: pickupAt,
        arriveBy: arriveBy ? new Date(arriveBy) : null,
        remindAt: computeReminderTime(pickupAt, now),
        guestLanguage: guest?.language,
      })
      .execute();
    announceBookings(tx, riderId);
    if (guest) {
      await recordAction(tx, caller, { action: 'create_booking', subjectId: bookingId });
      await notifyPassenger(tx, { bookingId, riderId }, 'booked');
    }
  });
}

export async function createBooking(
  context: Context,
  caller: Viewer,
  request: BookingRequest,
): Promise<void> {
  const riderId = caller.role === 'agent' ? null : caller.id;
  // A repeat must succeed even if its time is now too soon or the router has gone down.
  if (!(await findReservation(context, request.id)))
    await insertBooking(context, caller, riderId, request);

  const reservation = await findReservation(context, request.id);
  if (reservation?.riderId !== riderId) throw new Refusal(generalRefusals.id_taken);
  await advanceReservation(context, request.id);
}
