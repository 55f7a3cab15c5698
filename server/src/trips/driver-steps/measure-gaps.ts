import type { Context } from '../../platform/context.ts';
import { createStepRefusal } from '../change-trip.ts';
import { measureRideExtraRoadMetres } from '../measure-ride.ts';
import { findTrip, type Viewer } from '../trip-record.ts';
import { getStepTime, requireOwnTrip, type Tap } from './tap.ts';

/** The result is stored, so that End bills the same distance even if the router then fails. */
export async function measureGaps(
  context: Context,
  driver: Viewer,
  tripId: string,
  tap: Tap,
): Promise<{ extraRoadMetres: number }> {
  const trip = requireOwnTrip(driver, await findTrip(context, tripId));
  if (trip.status !== 'in_progress' || !trip.startedAt) throw createStepRefusal(trip);
  const endedAt = getStepTime(trip, tap, context.clock.now());
  const ride = { driverId: driver.id, startedAt: trip.startedAt, endedAt };
  const extraRoadMetres = await measureRideExtraRoadMetres(context, ride);
  await context.db.updateTable('trips').set({ extraRoadMetres }).where('id', '=', tripId).execute();
  return { extraRoadMetres };
}
