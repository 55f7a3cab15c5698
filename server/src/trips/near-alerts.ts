import { getEtaSeconds } from '@resort-taxi/domain/eta.ts';
import { approachingStatuses, NEAR_SECONDS } from '@resort-taxi/domain/trip.ts';
import type { Context } from '../platform/context.ts';
import { queueMessage } from '../platform/live/messages.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { seenSince } from '../tracking/position.ts';
import { driverNearMessage } from './messages.ts';

/** The conditional update lets only one process queue the alert. */
async function queueNearAlert(tx: Tx, tripId: string): Promise<void> {
  const trip = await tx.db
    .updateTable('trips')
    .set({ nearAlertedAt: tx.clock.now() })
    .where('id', '=', tripId)
    .where('status', 'in', approachingStatuses)
    .where('nearAlertedAt', 'is', null)
    .returning('riderId')
    .executeTakeFirst();
  if (trip?.riderId)
    await queueMessage(tx, trip.riderId, driverNearMessage, { tripId }, { alerts: true });
}

/** Alerts each rider, once, when their cab is within `NEAR_SECONDS` of the pick-up. */
export async function alertNearRiders(context: Context): Promise<void> {
  const approachingTrips = await context.db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .innerJoin('cabPositions', 'cabPositions.driverId', 'trips.driverId')
    .select(['trips.id', 'status', 'pickup', 'dropoff', 'aheadPace', 'marker'])
    .where('endedAt', 'is', null)
    .where('status', 'in', approachingStatuses)
    .where('nearAlertedAt', 'is', null)
    .where('seenAt', '>=', seenSince(context.clock.now()))
    .execute();

  for (const trip of approachingTrips) {
    const etaSeconds = getEtaSeconds(trip, trip.marker.fix) ?? Infinity;
    if (etaSeconds <= NEAR_SECONDS)
      await inTransaction(context, (tx) => queueNearAlert(tx, trip.id));
  }
}
