import type { BookingOutcome, BookingProblem } from '@resort-taxi/domain/contract/bookings.ts';
import { computeLeadSeconds, type CabSupply } from '@resort-taxi/domain/reservations/lead-time.ts';
import { isInRetryWindow } from '@resort-taxi/domain/reservations/schedule.ts';
import { HOUR, secondsBetween } from '@resort-taxi/domain/time.ts';
import { isActive } from '@resort-taxi/domain/trip.ts';
import { listCards } from '../billing/cards.ts';
import { findLatestPayment, hasAuthorizedHold } from '../billing/payments.ts';
import type { Scope } from '../platform/context.ts';
import { findRefusedRide } from '../trips/refused-ride.ts';
import type { Reservation } from './reservation-record.ts';

/** How long after its pick-up time a reservation's first search may still start. */
const CATCH_UP_SECONDS = 2 * HOUR;
/** An authorisation that takes longer is reported like a decline, and is still retried. */
const AUTHORIZATION_TIMEOUT_SECONDS = 45;

export type Step =
  | { action: 'wait' | 'dispatch'; problem: BookingProblem | null }
  | { action: 'close'; outcome: BookingOutcome };

/** True if the passenger was driven, although the trip did not complete. */
async function hasRefusedRide(scope: Scope, { tripId }: Reservation): Promise<boolean> {
  return tripId !== null && (await findRefusedRide(scope, tripId)) !== null;
}

/** True if the cab withdrew or was suspended. False after a no-show or a cancel of the ride itself. */
async function needsReplacementCab(
  { db }: Scope,
  { tripId, dueAt }: Reservation,
): Promise<boolean> {
  const { cancelledBy, arrivedAt, endedAt, verification } = await db
    .selectFrom('trips')
    .leftJoin('drivers', 'drivers.userId', 'trips.driverId')
    .select(['cancelledBy', 'arrivedAt', 'endedAt', 'verification'])
    .where('trips.id', '=', tripId)
    .$narrowType<{ endedAt: Date }>()
    .executeTakeFirstOrThrow();
  if (cancelledBy === 'agent') return verification !== null && verification !== 'verified';
  const isNoShow = arrivedAt !== null && endedAt >= dueAt;
  return cancelledBy === 'driver' && !isNoShow;
}

async function followsFailedSearch({ db }: Scope, { tripId }: Reservation): Promise<boolean> {
  const previousTrip = await db
    .selectFrom('trips')
    .select('status')
    .where('nextTripId', '=', tripId)
    .executeTakeFirst();
  return previousTrip?.status === 'no_driver';
}

async function isRiderBusy(
  { db, clock }: Scope,
  { riderId, bookingId }: Reservation,
): Promise<boolean> {
  if (!riderId) return false;
  const openTrip = await db
    .selectFrom('trips')
    .select('id')
    .where('riderId', '=', riderId)
    .where('endedAt', 'is', null)
    .where('bookingId', '!=', bookingId)
    .where((trip) => trip('replaceableAt', 'is', null).or('replaceableAt', '>', clock.now()))
    .executeTakeFirst();
  return openTrip !== undefined;
}

/** True if a new hold is needed, and the rider has no card or this booking last failed on their default. */
async function isCardUnusable(scope: Scope, reservation: Reservation): Promise<boolean> {
  const { paymentMethod, riderId, bookingId, cardId } = reservation;
  if (paymentMethod !== 'card' || !riderId) return false;
  if (await hasAuthorizedHold(scope, bookingId)) return false;
  const [defaultCard] = await listCards(scope, riderId);
  if (!defaultCard) return true;
  if (defaultCard.id !== cardId) return false;
  const lastHold = await findLatestPayment(scope, bookingId);
  return lastHold?.state === 'declined' || lastHold?.state === 'needs_authentication';
}

async function planDispatch(scope: Scope, reservation: Reservation): Promise<Step> {
  const { pendingSince, problem } = reservation;
  if (await isRiderBusy(scope, reservation)) return { action: 'wait', problem: 'rider_busy' };
  if (await isCardUnusable(scope, reservation)) return { action: 'wait', problem: 'card_declined' };
  if (pendingSince) {
    const isOverdue =
      secondsBetween(pendingSince, scope.clock.now()) > AUTHORIZATION_TIMEOUT_SECONDS;
    return { action: 'wait', problem: isOverdue ? 'card_declined' : problem };
  }
  return { action: 'dispatch', problem };
}

/** Derives an open reservation's next step from stored state alone, so a restart loses nothing. */
export async function planStep(
  scope: Scope,
  reservation: Reservation,
  supply: CabSupply,
): Promise<Step> {
  const { tripStatus, dueAt, problem, pendingTripId } = reservation;
  const now = scope.clock.now();

  if (!tripStatus) {
    const secondsLeft = secondsBetween(now, dueAt);
    if (secondsLeft < -CATCH_UP_SECONDS) return { action: 'close', outcome: 'missed' };
    const wasDue = problem !== null || pendingTripId !== null;
    const isDue = wasDue || secondsLeft <= computeLeadSeconds(reservation, supply);
    return isDue ? planDispatch(scope, reservation) : { action: 'wait', problem: null };
  }

  if (tripStatus === 'requested') {
    const hasSearchFailed =
      problem === 'no_driver' || (await followsFailedSearch(scope, reservation));
    return { action: 'wait', problem: hasSearchFailed ? 'no_driver' : null };
  }
  if (isActive(tripStatus)) return { action: 'wait', problem: null };
  if (tripStatus === 'completed' || (await hasRefusedRide(scope, reservation)))
    return { action: 'close', outcome: 'completed' };
  if (tripStatus === 'cancelled' && !(await needsReplacementCab(scope, reservation)))
    return { action: 'close', outcome: 'cancelled' };
  return isInRetryWindow(dueAt, now)
    ? planDispatch(scope, reservation)
    : { action: 'close', outcome: 'missed' };
}
