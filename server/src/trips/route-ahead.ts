import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import { nextStop } from '@resort-taxi/domain/trip.ts';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import { inTransaction } from '../platform/transaction.ts';
import { listPartyIds } from './change-trip.ts';
import { driverTripChanged } from './driver-trip-cache.ts';
import { thinLine } from './thin-line.ts';
import { findTrip } from './trip-record.ts';

const REROUTE_SECONDS = 60;
const MAX_CONCURRENT_ROUTES = 10;
/** Over a shorter straight line, the last turn would dominate the pace. */
const MIN_PACE_METRES = 100;

async function refreshRouteAhead(
  context: Context,
  tripId: string,
  cab: LatLng | null,
  claimedUntil: Date,
): Promise<void> {
  const trip = await findTrip(context, tripId);
  const stop = trip && nextStop(trip);
  const road = cab && stop && (await context.providers.routing.route(cab, stop));
  if (!road) return;

  const straightMetres = metresBetween(cab, stop);
  await inTransaction(context, async (tx) => {
    await tx.db
      .updateTable('trips')
      .set({
        aheadPath: JSON.stringify(thinLine(road.path)),
        aheadPace: straightMetres > MIN_PACE_METRES ? road.seconds / straightMetres : null,
      })
      .where('id', '=', tripId)
      // Otherwise the stop changed while the router was answering.
      .where('aheadDueAt', '=', claimedUntil)
      .execute();
    if (trip.driverId) tx.signal(driverTripChanged, { driverId: trip.driverId });
    for (const userId of listPartyIds(trip)) announce(tx, 'trip_lines', { userId });
  });
}

/** Routes each cab to its next stop once a minute. A routing failure keeps the previous pace. */
export async function refreshRoutesAhead(context: Context): Promise<void> {
  const now = context.clock.now();
  const aheadDueAt = addSeconds(now, REROUTE_SECONDS);
  const claimedTrips = await context.db
    .with('due', (query) =>
      query
        .selectFrom('trips')
        .innerJoin('cabPositions', 'cabPositions.driverId', 'trips.driverId')
        .select(['trips.id', 'marker'])
        .where('endedAt', 'is', null)
        .where('aheadDueAt', '<=', now)
        .orderBy('aheadDueAt')
        .limit(MAX_CONCURRENT_ROUTES)
        .forNoKeyUpdate('trips')
        .skipLocked(),
    )
    .updateTable('trips')
    .from('due')
    .set({ aheadDueAt })
    .whereRef('trips.id', '=', 'due.id')
    .returning(['due.id', 'due.marker'])
    .execute();
  await Promise.all(
    claimedTrips.map(({ id, marker }) =>
      refreshRouteAhead(context, id, marker.fix, aheadDueAt).catch((error: unknown) =>
        context.log.warn({ err: error }, 'Cannot route a cab'),
      ),
    ),
  );
}
