import type { Position } from '@resort-taxi/domain/contract/trip.ts';
import { NEAR_SECONDS } from '@resort-taxi/domain/trip.ts';
import { sql } from 'kysely';
import { coalesced } from '../platform/coalesced.ts';
import type { Context } from '../platform/context.ts';
import type { Wiring } from '../platform/feature.ts';
import { queueMessage } from '../platform/live/messages.ts';
import { send } from '../platform/live/rooms.ts';
import { inTransaction } from '../platform/transaction.ts';
import { cabsMoved, seenSince } from '../tracking/position.ts';
import { driverNearMessage } from './messages.ts';
import { etaSeconds, viewTrip } from './trip-view.ts';

function roomOf(tripId: string): string {
  return `trip:${tripId}`;
}

/** Sends a cab's position to those who watch its trip, for as long as that trip is open. */
export function relayPositions({ context, live, signals }: Wiring): void {
  let newest = new Map<string, Position>();

  const relay = coalesced(async () => {
    const positions = newest;
    newest = new Map();
    const trips = await context.db
      .selectFrom('trips')
      .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
      .select(['trips.id', 'driverId', 'status', 'pickup', 'dropoff', 'aheadPace'])
      .where('driverId', '=', sql<string>`any(${[...positions.keys()]}::uuid[])`)
      .where('endedAt', 'is', null)
      .$narrowType<{ driverId: string }>()
      .execute();
    for (const trip of trips) {
      const position = positions.get(trip.driverId);
      if (!position) continue;
      live.rooms.send(roomOf(trip.id), {
        type: 'position',
        tripId: trip.id,
        ...position,
        etaSeconds: etaSeconds(trip, position),
      });
    }
  });

  signals.on(cabsMoved, (cabs) => {
    for (const { driverId, ...position } of cabs) newest.set(driverId, position);
    return relay();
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
