import { addSeconds, MINUTE, secondsBetween } from '@resort-taxi/domain/time.ts';
import type { Context, Scope } from '../platform/context.ts';
import { matchAnyId } from '../platform/match-any-id.ts';
import { inTransaction } from '../platform/transaction.ts';
import { cancelForCompany } from '../trips/cancel-trip.ts';
import { completeTrip, prepareBill, type MeasuredRide } from '../trips/complete-trip.ts';
import { BRIDGE_BY_STRAIGHT_LINE } from '../trips/measure-ride.ts';
import { findTrip, lockTrip, type TripRecord } from '../trips/trip-record.ts';

/** The open trips of `bookingIds`, and the one that `driverId` is driving. */
export async function listOpenTripIds(
  { db }: Scope,
  bookingIds: string[],
  driverId: string | null = null,
): Promise<string[]> {
  const trips = await db
    .selectFrom('trips')
    .select('id')
    .where((row) => row('bookingId', '=', matchAnyId(bookingIds)).or('driverId', '=', driverId))
    .where('endedAt', 'is', null)
    .execute();
  return trips.map(({ id }) => id);
}

/** Measures at most the estimated duration, so that weeks left on the meter are not billed. */
async function measureStartedTrip(
  context: Context,
  { driverId, startedAt, estimate }: TripRecord,
): Promise<MeasuredRide | null> {
  if (!driverId || !startedAt) return null;
  const elapsedSeconds = secondsBetween(startedAt, context.clock.now());
  const estimatedSeconds = (estimate?.minutes ?? 0) * MINUTE;
  const endedAt = addSeconds(startedAt, Math.min(estimatedSeconds, elapsedSeconds));
  return prepareBill(context, { driverId, startedAt, endedAt }, BRIDGE_BY_STRAIGHT_LINE);
}

/** Completes the trip if it has started, and otherwise cancels it without a fee. */
export async function endOpenTrip(context: Context, tripId: string, userId: string): Promise<void> {
  const trip = await findTrip(context, tripId);
  // A request that awaits its card expires by itself within minutes.
  if (!trip || trip.endedAt || trip.awaitsCard) return;

  const ride = await measureStartedTrip(context, trip);
  await inTransaction(context, async (tx) => {
    const lockedTrip = await lockTrip(tx, trip.id);
    if (lockedTrip?.status !== trip.status) return;
    if (ride) await completeTrip(tx, lockedTrip, ride, userId);
    else await cancelForCompany(tx, lockedTrip, { id: userId, role: 'agent' });
  });
}
