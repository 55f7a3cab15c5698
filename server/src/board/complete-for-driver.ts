import type { TripCompletion } from '@resort-taxi/domain/contract/agent-trips.ts';
import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { addSeconds, MINUTE, secondsBetween } from '@resort-taxi/domain/time.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Caller, Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import { lastGoodFix } from '../tracking/tracks.ts';
import { createStepRefusal } from '../trips/change-trip.ts';
import { completeTrip, prepareBill } from '../trips/complete-trip.ts';
import { BRIDGE_BY_ROAD, measureExtraRoadMetres, type Ride } from '../trips/measure-ride.ts';
import { findTripFor, lockTripFor } from '../trips/trip-record.ts';

/** Bridges the distance from the ride's last fix to `dropoff` like any other gap in a track. */
async function measureUntrackedMetres(
  context: Context,
  ride: Ride,
  dropoff: LatLng,
): Promise<number> {
  const lastFix = await lastGoodFix(context, ride.driverId, ride.endedAt);
  if (!lastFix) return 0;
  const gap = {
    from: lastFix,
    to: dropoff,
    metres: metresBetween(lastFix, dropoff),
    seconds: secondsBetween(new Date(lastFix.at), ride.endedAt),
  };
  return gap.metres + (await measureExtraRoadMetres(context, gap));
}

/** Ends a trip whose driver cannot. The agent states its duration, so the delay is not billed. */
export async function completeForDriver(
  context: Context,
  agent: Caller,
  tripId: string,
  { minutes, reachedDestination, reason }: TripCompletion,
): Promise<void> {
  const trip = await findTripFor(context, agent, tripId);
  const { driverId, startedAt, dropoff } = trip;
  if (trip.status === 'completed') return;
  if (!driverId || !startedAt) throw createStepRefusal(trip);

  const elapsedSeconds = secondsBetween(startedAt, context.clock.now());
  const endedAt = addSeconds(startedAt, Math.min(minutes * MINUTE, elapsedSeconds));
  const ride = await prepareBill(context, { driverId, startedAt, endedAt }, BRIDGE_BY_ROAD);
  if (reachedDestination && dropoff && ride.metres !== null) {
    ride.metres += await measureUntrackedMetres(context, ride, dropoff);
  }

  await inTransaction(context, async (tx) => {
    const lockedTrip = await lockTripFor(tx, agent, tripId);
    if (lockedTrip.status === 'completed') return;
    await completeTrip(tx, lockedTrip, ride, agent.id);
    await recordAction(tx, agent, { action: 'complete_trip', subjectId: tripId, reason });
  });
}
