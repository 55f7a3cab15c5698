import type { WaitingTrip } from '@resort-taxi/domain/dispatch/assign-cabs.ts';
import type { QueueSnapshot } from '@resort-taxi/domain/dispatch/expected-waits.ts';
import { RETRY_GRACE_SECONDS } from '@resort-taxi/domain/dispatch/waitlist.ts';
import { addSeconds, MINUTE } from '@resort-taxi/domain/time.ts';
import { SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import { readConfig } from '../config/read-config.ts';
import { readRecentRequests } from '../dispatch/demand.ts';
import { waitingTripColumns } from '../dispatch/waiting-trips.ts';
import { readBusyCabs, readIdleCabs } from '../dispatch/working-cabs.ts';
import type { Context } from '../platform/context.ts';

/** Lets the query find recently failed searches through the index on `requested_at`. */
const MAX_FAILED_SEARCH_AGE_SECONDS = SEARCH_SECONDS + RETRY_GRACE_SECONDS + MINUTE;

/**
 * Open searches, and failed ones whose riders can still keep their queue position. Each `id` is
 * the booking's, because it stays the same when a search is renewed.
 */
async function readQueuedBookings({ db, clock }: Context): Promise<WaitingTrip[]> {
  const now = clock.now();
  const trips = db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .select([...waitingTripColumns, 'bookingId']);
  const openSearches = trips
    .where('endedAt', 'is', null)
    .where('status', '=', 'requested')
    .where('awaitsCard', '=', false);
  const failedSearches = trips
    .where('requestedAt', '>=', addSeconds(now, -MAX_FAILED_SEARCH_AGE_SECONDS))
    .where('endedAt', '>=', addSeconds(now, -RETRY_GRACE_SECONDS))
    .where('status', '=', 'no_driver')
    .where('nextTripId', 'is', null);
  const rows = await openSearches.unionAll(failedSearches).execute();
  return rows.map((row) => ({
    ...row,
    id: row.bookingId,
    waitingSince: row.waitingSince.getTime(),
  }));
}

export async function readQueueSnapshot(context: Context): Promise<QueueSnapshot> {
  const { matchRadiusKm } = await readConfig(context);
  return {
    now: context.clock.now().getTime(),
    matchRadiusKm,
    waiting: await readQueuedBookings(context),
    cabs: await readIdleCabs(context),
    busy: await readBusyCabs(context),
    recent: await readRecentRequests(context),
  };
}
