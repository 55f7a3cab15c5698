import { NEAR_SECONDS } from '@resort-taxi/domain/trip.ts';
import { coalesced } from '../platform/coalesced.ts';
import type { Context } from '../platform/context.ts';
import type { Wiring } from '../platform/feature.ts';
import { queueMessage } from '../platform/live/messages.ts';
import { send } from '../platform/live/rooms.ts';
import { inTransaction } from '../platform/transaction.ts';
import { cabsMoved, seenSince, type MovedCab } from '../tracking/position.ts';
import { createDriverTripCache } from './driver-trip-cache.ts';
import { driverNearMessage } from './messages.ts';
import { etaSeconds, viewTrip } from './trip-view.ts';

function roomOf(tripId: string): string {
  return `trip:${tripId}`;
}

/** Sends a cab's position to those who watch its trip, for as long as that trip is open. */
export function relayPositions(wiring: Wiring): void {
  const { context, live, signals } = wiring;
  const loadDriverTrips = createDriverTripCache(wiring);
  let pendingCabs = new Map<string, MovedCab>();

  const relayPendingCabs = coalesced(async () => {
    const cabs = pendingCabs;
    pendingCabs = new Map();
    const tripByDriverId = await loadDriverTrips([...cabs.keys()]);
    for (const cab of cabs.values()) {
      const trip = tripByDriverId.get(cab.driverId);
      if (!trip) continue;
      const { lat, lng, at, heading } = cab;
      live.rooms.send(roomOf(trip.id), {
        type: 'position',
        tripId: trip.id,
        lat,
        lng,
        at,
        heading,
        etaSeconds: etaSeconds(trip, cab),
      });
    }
  });

  signals.on(cabsMoved, (cabs) => {
    for (const cab of cabs) pendingCabs.set(cab.driverId, cab);
    return relayPendingCabs();
  });

  live.on('watch', async (peer, { tripId }) => {
    const trip = await viewTrip(context, peer.caller, tripId);
    if (trip.endedAt) return;
    live.rooms.join(peer, roomOf(tripId));
    const position = trip.driver?.position;
    if (position)
      send(peer, { type: 'position', tripId, ...position, etaSeconds: trip.etaSeconds });
  });
  live.on('unwatch', (peer, { tripId }) => live.rooms.leave(peer, roomOf(tripId)));
}

/** Tells each rider, once, that their cab is within two minutes. */
export async function alertNearRiders(context: Context): Promise<void> {
  const now = context.clock.now();
  const approaching = await context.db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .innerJoin('cabPositions', 'cabPositions.driverId', 'trips.driverId')
    .select(['trips.id', 'status', 'pickup', 'dropoff', 'aheadPace', 'marker'])
    .where('endedAt', 'is', null)
    .where('status', 'in', ['accepted', 'arriving'])
    .where('nearAlertedAt', 'is', null)
    .where('seenAt', '>=', seenSince(now))
    .execute();

  for (const trip of approaching) {
    if ((etaSeconds(trip, trip.marker.fix) ?? Infinity) > NEAR_SECONDS) continue;
    await inTransaction(context, async (tx) => {
      const claimed = await tx.db
        .updateTable('trips')
        .set({ nearAlertedAt: now })
        .where('id', '=', trip.id)
        .where('status', 'in', ['accepted', 'arriving'])
        .where('nearAlertedAt', 'is', null)
        .returning('riderId')
        .executeTakeFirst();
      if (claimed?.riderId)
        await queueMessage(
          tx,
          claimed.riderId,
          driverNearMessage,
          { tripId: trip.id },
          { alerts: true },
        );
    });
  }
}
