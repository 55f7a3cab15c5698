import { randomUUID } from 'node:crypto';
import { agentTripRefusals } from '@resort-taxi/domain/contract/agent-trips.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { resolveAttention } from '../attention/attention.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Caller, Context } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import {
  amendTrip,
  enterStatus,
  recordArrival,
  recordEvent,
  takeStep,
} from '../trips/change-trip.ts';
import { billRide, completeTrip, prepareBill, type MeasuredRide } from '../trips/complete-trip.ts';
import { BRIDGE_BY_ROAD, BRIDGE_BY_STRAIGHT_LINE } from '../trips/measure-ride.ts';
import { findRefusedRide } from '../trips/refused-ride.ts';
import { findTripFor, lockTripFor, type TripRecord } from '../trips/trip-record.ts';

/** Completes a trip that stayed open because the server refused its Arrived. */
async function completeOpenTrip(
  tx: Tx,
  agent: Caller,
  openTrip: TripRecord,
  ride: MeasuredRide,
): Promise<string> {
  const at = ride.startedAt;
  const userId = agent.id;
  const arrivedTrip = openTrip.arrivedAt
    ? openTrip
    : await recordArrival(tx, openTrip, { userId, at });
  const trip = await takeStep(tx, arrivedTrip, 'start', { userId, at, changes: { startedAt: at } });
  await completeTrip(tx, trip, ride, userId);
  return trip.id;
}

/** A cancelled trip is final and may have a fee receipt, so the ride becomes a trip of its own. */
async function insertCompletedTrip(
  tx: Tx,
  agent: Caller,
  cancelledTrip: TripRecord,
  ride: MeasuredRide,
): Promise<string> {
  const id = randomUUID();
  await tx.db
    .insertInto('trips')
    .values({
      id,
      status: 'completed',
      awaitsCard: false,
      bookingId: cancelledTrip.bookingId,
      riderId: cancelledTrip.riderId,
      driverId: ride.driverId,
      vehicle: JSON.stringify(cancelledTrip.vehicle),
      waitingSince: cancelledTrip.waitingSince,
      requestedAt: cancelledTrip.requestedAt,
      searchEndsAt: cancelledTrip.searchEndsAt,
      acceptedAt: cancelledTrip.acceptedAt,
      arrivedAt: cancelledTrip.arrivedAt ?? ride.startedAt,
      startedAt: ride.startedAt,
      endedAt: ride.endedAt,
    })
    .execute();
  const trip = await lockTripFor(tx, agent, id);
  await recordEvent(tx, id, 'in_progress', { userId: ride.driverId, at: ride.startedAt });
  await enterStatus(tx, trip, { userId: agent.id, at: ride.endedAt });
  await billRide(tx, trip, ride);
  return id;
}

/** Bills the ride of trip `tripId` once, and returns the id of the trip that has the receipt. */
export async function billFromTrack(
  context: Context,
  agent: Caller,
  tripId: string,
  reason: string,
): Promise<string> {
  const { paymentMethod } = await findTripFor(context, agent, tripId);
  const refusedRide = await findRefusedRide(context, tripId);
  if (!refusedRide) throw new Refusal(agentTripRefusals.no_unbilled_ride);
  // A driver who was paid directly collected the phone's fare, which bridges gaps in straight lines.
  const gapBridging = paymentMethod === 'card' ? BRIDGE_BY_ROAD : BRIDGE_BY_STRAIGHT_LINE;
  const ride = await prepareBill(context, refusedRide, gapBridging);

  return inTransaction(context, async (tx) => {
    const trip = await lockTripFor(tx, agent, tripId);
    const bookingTrips = await tx.db
      .selectFrom('trips')
      .leftJoin('receipts', 'receipts.tripId', 'trips.id')
      .select(['trips.id', 'status', 'endedAt', 'receipts.number as receiptNumber'])
      .where('bookingId', '=', trip.bookingId)
      .orderBy('trips.number', 'desc')
      .forNoKeyUpdate('trips')
      .execute();
    await resolveAttention(tx, 'unbilled_ride', tripId);
    const completedTrip = bookingTrips.find(({ status }) => status === 'completed');
    if (completedTrip) return completedTrip.id;
    if (bookingTrips.some(({ id, endedAt }) => id !== tripId && !endedAt)) {
      throw new Refusal(agentTripRefusals.replacement_trip_open);
    }

    const billedTripId = trip.endedAt
      ? await insertCompletedTrip(tx, agent, trip, ride)
      : await completeOpenTrip(tx, agent, trip, ride);
    // `nextTripId` hides a trip from the rider's history, where a fee receipt must stay visible.
    const [latestTrip] = bookingTrips;
    if (latestTrip?.endedAt && latestTrip.receiptNumber === null) {
      await amendTrip(tx, await lockTripFor(tx, agent, latestTrip.id), {
        nextTripId: billedTripId,
      });
    }
    await recordAction(tx, agent, { action: 'bill_ride', subjectId: billedTripId, reason });
    return billedTripId;
  });
}
