import type { AttentionKind } from '@resort-taxi/domain/contract/attention.ts';
import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { getFreeCancelDeadline } from '@resort-taxi/domain/reservations/free-cancel.ts';
import { addSeconds, MINUTE, secondsBetween } from '@resort-taxi/domain/time.ts';
import { isApproaching, isAtPickup, type TripStatus } from '@resort-taxi/domain/trip.ts';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { raiseAttention, resolveAttention } from '../attention/attention.ts';
import type { Context, Scope } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';

export const MONITOR_INTERVAL_SECONDS = 5;
const SILENCE_SECONDS = MINUTE;
/** A cab is stalled when it got less than MIN_PROGRESS_M closer to the pick-up in this time. */
const STALL_SECONDS = 3 * MINUTE;
const MIN_PROGRESS_M = 50;
/** How long a stall that an agent cleared stays off the board. */
const STALL_SUPPRESSION_SECONDS = 10 * MINUTE;

interface ActiveTrip {
  id: string;
  status: TripStatus;
  pickup: LatLng;
  pickupAt: Date | null;
  acceptedAt: Date;
  acceptedFrom: LatLng | null;
  seenAt: Date;
  position: LatLng | null;
  /** The position STALL_SECONDS ago. */
  earlierPosition: LatLng | null;
}

interface Problem {
  kind: AttentionKind;
  /** The problem is not raised again if an agent cleared it after this time. */
  suppressIfClearedAfter: Date;
}

/** Lists the open trips that have a cab: all of them, or those among `tripIds`. */
async function listActiveTrips(
  { db }: Scope,
  now: Date,
  tripIds?: string[],
): Promise<ActiveTrip[]> {
  const rows = await db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .innerJoin('cabPositions', 'cabPositions.driverId', 'trips.driverId')
    .select([
      'trips.id',
      'trips.status',
      'pickup',
      'pickupAt',
      'acceptedAt',
      'acceptedFrom',
      'seenAt',
      'marker',
    ])
    .select(({ selectFrom }) =>
      jsonObjectFrom(
        selectFrom('fixes')
          .select(['lat', 'lng'])
          .whereRef('fixes.driverId', '=', 'trips.driverId')
          .where('at', '<=', addSeconds(now, -STALL_SECONDS))
          .orderBy('at', 'desc')
          .limit(1),
      ).as('earlierPosition'),
    )
    .where('trips.endedAt', 'is', null)
    .where('acceptedAt', 'is not', null)
    .$call((query) => (tripIds ? query.where('trips.id', 'in', tripIds) : query))
    .$narrowType<{ acceptedAt: Date }>()
    .execute();
  return rows.map(({ marker, seenAt, ...trip }) => ({
    ...trip,
    seenAt: seenAt ?? trip.acceptedAt,
    position: marker.fix,
  }));
}

function isStalled(trip: ActiveTrip, now: Date): boolean {
  const { pickup, position, earlierPosition } = trip;
  if (!isApproaching(trip.status) || !position || !earlierPosition) return false;
  // A reserved cab may wait until it has to depart, which this deadline takes into account.
  if (now < (getFreeCancelDeadline(trip) ?? now)) return false;
  const progressMetres = metresBetween(earlierPosition, pickup) - metresBetween(position, pickup);
  return progressMetres < MIN_PROGRESS_M && !isAtPickup(position, pickup);
}

function findProblem(trip: ActiveTrip, now: Date): Problem | null {
  if (secondsBetween(trip.seenAt, now) >= SILENCE_SECONDS) {
    return { kind: 'cab_silent', suppressIfClearedAfter: trip.seenAt };
  }
  if (isStalled(trip, now)) {
    const suppressIfClearedAfter = addSeconds(now, -STALL_SUPPRESSION_SECONDS);
    return { kind: 'cab_stalled', suppressIfClearedAfter };
  }
  return null;
}

/** Raises an attention item for each silent or stalled cab. */
export async function raiseTripProblems(context: Context): Promise<void> {
  const now = context.clock.now();
  const trips = await listActiveTrips(context, now);

  const itemQuery = context.db
    .selectFrom('attentionItems')
    .select(['kind', 'subjectId', 'clearedAt'])
    .where('kind', 'in', ['cab_silent', 'cab_stalled']);
  const openTripIds = context.db.selectFrom('trips').select('id').where('endedAt', 'is', null);
  const items = await itemQuery
    .where('clearedAt', 'is', null)
    .unionAll(itemQuery.where('clearedBy', 'is not', null).where('subjectId', 'in', openTripIds))
    .execute();

  for (const trip of trips) {
    const problem = findProblem(trip, now);
    if (!problem) continue;
    const isReported = items.some(
      ({ kind, subjectId, clearedAt }) =>
        subjectId === trip.id &&
        kind === problem.kind &&
        (!clearedAt || clearedAt > problem.suppressIfClearedAfter),
    );
    if (!isReported)
      await inTransaction(context, (tx) => raiseAttention(tx, problem.kind, trip.id));
  }
}

/** Resolves the items whose cause or trip has ended. It reads only the trips that have an item. */
export async function resolveTripProblems(context: Context): Promise<void> {
  const items = await context.db
    .selectFrom('attentionItems')
    .select(['kind', 'subjectId'])
    .where('kind', 'in', ['cab_silent', 'cab_stalled', 'suspended_on_trip'])
    .where('clearedAt', 'is', null)
    .execute();
  if (items.length === 0) return;

  const now = context.clock.now();
  const tripIds = items.map(({ subjectId }) => subjectId);
  const trips = await listActiveTrips(context, now, tripIds);
  const problemByTripId = new Map(trips.map((trip) => [trip.id, findProblem(trip, now)]));
  for (const { kind, subjectId } of items) {
    const isCurrent =
      kind === 'suspended_on_trip'
        ? problemByTripId.has(subjectId)
        : problemByTripId.get(subjectId)?.kind === kind;
    if (!isCurrent) await inTransaction(context, (tx) => resolveAttention(tx, kind, subjectId));
  }
}
