import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { readMeter } from '@resort-taxi/domain/meter/read-meter.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import { nextStop } from '@resort-taxi/domain/trip.ts';
import type { Context, Scope } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import { inTransaction } from '../platform/transaction.ts';
import { fixesBetween } from '../tracking/tracks.ts';
import { partiesOf } from './change-trip.ts';
import { driverTripChanged } from './driver-trip-cache.ts';
import { thinLine } from './thin-line.ts';
import { findTrip, findTripFor, type Viewer } from './trip-record.ts';

const REROUTE_SECONDS = 60;
const MOST_ROUTED_AT_ONCE = 10;
/** Nearer than this, a route's pace says more about the last turn than about the road. */
const SHORTEST_PACED_M = 100;

export async function readLines(
  scope: Scope,
  viewer: Viewer,
  tripId: string,
): Promise<Record<'quoted' | 'ahead' | 'driven', LatLng[]>> {
  const { bookingId, driverId, startedAt, endedAt, aheadPath } = await findTripFor(
    scope,
    viewer,
    tripId,
  );
  const { quotedPath } = await scope.db
    .selectFrom('bookings')
    .select('quotedPath')
    .where('id', '=', bookingId)
    .executeTakeFirstOrThrow();
  const fixes =
    driverId && startedAt
      ? await fixesBetween(scope, driverId, startedAt, endedAt ?? scope.clock.now())
      : [];
  return {
    quoted: quotedPath ?? [],
    ahead: aheadPath ?? [],
    driven: thinLine(readMeter(fixes)?.path ?? []),
  };
}

async function routeAhead(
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
        aheadPace: straightMetres > SHORTEST_PACED_M ? road.seconds / straightMetres : null,
      })
      .where('id', '=', tripId)
      // Otherwise the stop changed while the router was answering.
      .where('aheadDueAt', '=', claimedUntil)
      .execute();
    if (trip.driverId) tx.signal(driverTripChanged, { driverId: trip.driverId });
    for (const userId of partiesOf(trip)) announce(tx, 'trip_lines', { userId });
  });
}

/** Asks the router about each moving cab once a minute. While it is down, the last pace serves. */
export async function refreshRoutesAhead(context: Context): Promise<void> {
  const now = context.clock.now();
  const aheadDueAt = addSeconds(now, REROUTE_SECONDS);
  const claimed = await context.db
    .with('due', (query) =>
      query
        .selectFrom('trips')
        .innerJoin('cabPositions', 'cabPositions.driverId', 'trips.driverId')
        .select(['trips.id', 'marker'])
        .where('endedAt', 'is', null)
        .where('aheadDueAt', '<=', now)
        .orderBy('aheadDueAt')
        .limit(MOST_ROUTED_AT_ONCE)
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
    claimed.map(({ id, marker }) =>
      routeAhead(context, id, marker.fix, aheadDueAt).catch((error: unknown) =>
        context.log.warn({ err: error }, 'Cannot route a cab'),
      ),
    ),
  );
}
