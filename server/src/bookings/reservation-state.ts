import {
  bookingProblems,
  type BookingOutcome,
  type BookingProblem,
} from '@resort-taxi/domain/contract/bookings.ts';
import { raiseAttention, resolveAttention } from '../attention/attention.ts';
import type { Tx } from '../platform/transaction.ts';
import { deleteShareLinks } from '../sharing/share-links.ts';
import { notifyDriver, notifyPassenger } from './notifications.ts';
import { dropPendingTrip, updateReservation, type Reservation } from './reservation-record.ts';

/** Reports a new problem to the board and the passenger, and resolves the previous one. */
export async function setProblem(
  tx: Tx,
  reservation: Reservation,
  problem: BookingProblem | null,
): Promise<void> {
  const { bookingId, problem: previous } = reservation;
  if (problem === previous) return;
  await updateReservation(tx, reservation, { problem });
  if (previous) await resolveAttention(tx, `reservation_${previous}`, bookingId);
  if (!problem) return;
  await raiseAttention(tx, `reservation_${problem}`, bookingId);
  await notifyPassenger(tx, reservation, problem);
}

export async function closeReservation(
  tx: Tx,
  reservation: Reservation,
  outcome: BookingOutcome,
): Promise<void> {
  const { bookingId } = reservation;
  await dropPendingTrip(tx, reservation);
  await updateReservation(tx, reservation, { outcome, problem: null, remindAt: null });
  for (const problem of bookingProblems)
    await resolveAttention(tx, `reservation_${problem}`, bookingId);
  if (!reservation.tripId) {
    await notifyDriver(tx, reservation, 'withdrawn');
    await deleteShareLinks(tx, [bookingId]);
  }
  if (outcome !== 'missed') return;

  if (reservation.tripId) await resolveAttention(tx, 'no_driver', reservation.tripId);
  // A new item, because an agent may have cleared the earlier warning.
  await raiseAttention(tx, `reservation_${reservation.problem ?? 'no_driver'}`, bookingId);
  await notifyPassenger(tx, reservation, 'missed');
}
