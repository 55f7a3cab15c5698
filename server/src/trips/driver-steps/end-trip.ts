import { secondsBetween } from '@resort-taxi/domain/time.ts';
import type { Context } from '../../platform/context.ts';
import { inTransaction } from '../../platform/transaction.ts';
import { createStepRefusal } from '../change-trip.ts';
import { completeTrip, prepareBill } from '../complete-trip.ts';
import { BRIDGE_BY_ROAD, BRIDGE_BY_STRAIGHT_LINE, type GapBridging } from '../measure-ride.ts';
import { findTrip, lockTrip, type TripRecord, type Viewer } from '../trip-record.ts';
import { getStepTime, reportRefusedTap, requireOwnTrip, type Tap } from './tap.ts';

/** An End that took this long to arrive was made without a connection. */
const OFFLINE_DELAY_SECONDS = 30;

interface EndTap extends Tap {
  offline?: boolean;
  capCents?: number | null;
  extraRoadMetres?: number;
}

/** `tap.capCents` if a stop change replaced that cap, and otherwise the trip's current cap. */
function resolvePhoneCap(trip: TripRecord, tap: EndTap): number | null {
  return trip.previousCapsCents.find((capCents) => capCents === tap.capCents) ?? trip.capCents;
}

/** A driver who gets no reply to End collects the phone's fare, so the receipt must match that. */
function getGapBridging(trip: TripRecord, tap: EndTap, wasOffline: boolean): GapBridging {
  if (trip.paymentMethod !== 'driver') return BRIDGE_BY_ROAD;
  if (tap.extraRoadMetres !== undefined)
    return { extraRoadMetres: Math.min(tap.extraRoadMetres, trip.extraRoadMetres) };
  return wasOffline ? BRIDGE_BY_STRAIGHT_LINE : BRIDGE_BY_ROAD;
}

export async function endTrip(
  context: Context,
  driver: Viewer,
  tripId: string,
  tap: EndTap,
): Promise<void> {
  const trip = requireOwnTrip(driver, await findTrip(context, tripId));
  if (trip.status === 'completed') return;
  if (!trip.startedAt) {
    await inTransaction(context, (tx) => reportRefusedTap(tx, trip, 'end_refused', tap));
    throw createStepRefusal(trip);
  }

  const now = context.clock.now();
  const endedAt = getStepTime(trip, tap, now);
  const wasOffline = tap.offline === true || secondsBetween(endedAt, now) > OFFLINE_DELAY_SECONDS;
  // The phone's meter knows the cap only as of its last connection.
  const collectedPhoneFare = wasOffline && trip.paymentMethod === 'driver';
  const ride = await prepareBill(
    context,
    { driverId: driver.id, startedAt: trip.startedAt, endedAt },
    getGapBridging(trip, tap, wasOffline),
  );

  await inTransaction(context, async (tx) => {
    const lockedTrip = requireOwnTrip(driver, await lockTrip(tx, tripId));
    if (lockedTrip.status === 'completed') return;
    const capCents = collectedPhoneFare ? resolvePhoneCap(lockedTrip, tap) : lockedTrip.capCents;
    await completeTrip(tx, { ...lockedTrip, capCents }, ride, driver.id);
  });
}
