import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { tripRefusals } from '@resort-taxi/domain/contract/trips.ts';
import { CLOCK_TOLERANCE_SECONDS } from '@resort-taxi/domain/fix.ts';
import { addSeconds, secondsBetween } from '@resort-taxi/domain/time.ts';
import { isAtPickup } from '@resort-taxi/domain/trip.ts';
import { raiseAttention, resolveAttention } from '../attention/attention.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { lastGoodFix } from '../tracking/tracks.ts';
import { checkBoardingCode } from './boarding-code.ts';
import { recordEvent, stepRefusal, takeStep } from './change-trip.ts';
import { completeTrip, prepareBill } from './complete-trip.ts';
import { clampTapTime } from './tap-time.ts';
import { findTrip, lockTrip, type TripRecord, type Viewer } from './trip-record.ts';

/** An End that took this long to arrive was made without a connection. */
const OFFLINE_AFTER_SECONDS = 30;

interface Tap {
  at?: string;
}

function drivenBy(driver: Viewer, trip: TripRecord | undefined): TripRecord {
  if (trip?.driverId !== driver.id) throw new Refusal(generalRefusals.not_found);
  return trip;
}

/** A step counts from its tap, but from no earlier than the step before it and no later than now. */
function getStepTime(trip: TripRecord, tap: Tap, now: Date): Date {
  const previous = trip.startedAt ?? trip.arrivedAt ?? trip.acceptedAt ?? trip.requestedAt;
  return clampTapTime(tap.at, previous, now);
}

/** The ride may have happened all the same, so agents get its times and can bill it from the track. */
async function reportRefusedTap(
  tx: Tx,
  trip: TripRecord,
  kind: 'start_refused' | 'end_refused',
  tap: Tap,
): Promise<void> {
  if (!tap.at) return;
  const at = getStepTime(trip, tap, tx.clock.now());
  const reported = await tx.db
    .selectFrom('tripEvents')
    .select('id')
    .where('tripId', '=', trip.id)
    .where('kind', '=', kind)
    .executeTakeFirst();
  if (reported) return;
  await recordEvent(tx, trip.id, kind, { userId: trip.driverId, at });
  await raiseAttention(tx, 'unbilled_ride', trip.id);
}

export function arrive(context: Context, driver: Viewer, tripId: string, tap: Tap): Promise<void> {
  return inTransaction(context, async (tx) => {
    let trip = drivenBy(driver, await lockTrip(tx, tripId));
    if (trip.status === 'cancelled') throw stepRefusal(trip);
    if (trip.arrivedAt) return;

    const now = tx.clock.now();
    const at = getStepTime(trip, tap, now);
    // A tap made just now follows every stored fix, also one stamped slightly ahead of our clock.
    const fix = await lastGoodFix(
      tx,
      driver.id,
      at < now ? at : addSeconds(now, CLOCK_TOLERANCE_SECONDS),
    );
    if (!fix || !isAtPickup(fix, trip.pickup)) throw new Refusal(tripRefusals.too_far_from_pickup);

    if (trip.status === 'accepted') trip = await takeStep(tx, trip, 'set_off', { at });
    await takeStep(tx, trip, 'arrive', { userId: driver.id, at, changes: { arrivedAt: at } });
  });
}

/**
 * An offline Start with a mistyped boarding code is refused once it reaches the server. If the cab
 * has left the pick-up by the time the code is corrected, the meter counts from that first tap.
 */
async function findStartTime(tx: Tx, driver: Viewer, trip: TripRecord, tap: Tap): Promise<Date> {
  const tappedAt = getStepTime(trip, tap, tx.clock.now());
  const refusedStart = await tx.db
    .selectFrom('tripEvents')
    .select('at')
    .where('tripId', '=', trip.id)
    .where('kind', '=', 'start_refused')
    .where('at', '>=', trip.arrivedAt)
    .executeTakeFirst();
  if (!refusedStart) return tappedAt;
  const fix = await lastGoodFix(tx, driver.id, tappedAt);
  return fix && !isAtPickup(fix, trip.pickup) ? refusedStart.at : tappedAt;
}

export async function startTrip(
  context: Context,
  driver: Viewer,
  tripId: string,
  tap: Tap & { boardingCode?: string; offline?: boolean },
): Promise<void> {
  const refusal = await inTransaction(context, async (tx) => {
    const trip = drivenBy(driver, await lockTrip(tx, tripId));
    if (trip.startedAt) return null;

    const startRefusal =
      trip.status === 'arrived'
        ? await checkBoardingCode(tx, trip, tap.boardingCode)
        : stepRefusal(trip);
    if (startRefusal) {
      const isWaitingForCodeCheck = trip.boardingCode !== null && !tap.offline;
      if (!isWaitingForCodeCheck) await reportRefusedTap(tx, trip, 'start_refused', tap);
      return startRefusal;
    }

    const at = await findStartTime(tx, driver, trip, tap);
    await takeStep(tx, trip, 'start', { userId: driver.id, at, changes: { startedAt: at } });
    await resolveAttention(tx, 'unbilled_ride', trip.id);
    return null;
  });
  // Thrown after the commit, so that the failed attempt stays on record.
  if (refusal) throw refusal;
}

export async function end(
  context: Context,
  driver: Viewer,
  tripId: string,
  tap: Tap & { offline?: boolean; capped?: boolean },
): Promise<void> {
  const trip = drivenBy(driver, await findTrip(context, tripId));
  if (trip.status === 'completed') return;
  if (!trip.startedAt) {
    await inTransaction(context, (tx) => reportRefusedTap(tx, trip, 'end_refused', tap));
    throw stepRefusal(trip);
  }

  const now = context.clock.now();
  const endedAt = getStepTime(trip, tap, now);
  const wasOffline = tap.offline === true || secondsBetween(endedAt, now) > OFFLINE_AFTER_SECONDS;
  // The phone's meter knows only straight lines, and the cap as of its last connection.
  const collectedPhoneFare = wasOffline && trip.paymentMethod === 'driver';
  const ride = await prepareBill(
    context,
    { driverId: driver.id, startedAt: trip.startedAt, endedAt },
    { bridgeByRoad: !collectedPhoneFare },
  );

  await inTransaction(context, async (tx) => {
    const locked = drivenBy(driver, await lockTrip(tx, tripId));
    if (locked.status === 'completed') return;
    const staleCapCents = collectedPhoneFare && tap.capped ? locked.liftedCapCents : null;
    const capCents = locked.capCents ?? staleCapCents;
    await completeTrip(tx, { ...locked, capCents }, ride, driver.id);
  });
}
