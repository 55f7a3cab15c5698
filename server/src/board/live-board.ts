import type { BoardCab, TripSummary } from '@resort-taxi/domain/contract/board.ts';
import { sql } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { positionOf } from '../tracking/position.ts';
import { listTripSummaries } from './trip-summaries.ts';

function getSortRank({ status }: TripSummary): number {
  if (status === 'requested') return 0;
  return status === 'in_progress' ? 2 : 1;
}

/** Unassigned trips first, then pick-ups, then rides in progress; the longest wait first in each. */
export async function listOpenTrips(scope: Scope): Promise<TripSummary[]> {
  const openTrips = await listTripSummaries(scope, (trips) => trips.where('endedAt', 'is', null));
  return openTrips.sort(
    (a, b) =>
      getSortRank(a) - getSortRank(b) ||
      Date.parse(a.waitingSince) - Date.parse(b.waitingSince) ||
      a.number - b.number,
  );
}

const idleSince = sql<Date | null>`greatest(shifts.started_at, (
  select ended_at from trips latest
  where latest.driver_id = drivers.user_id order by number desc limit 1
))`;

/** Includes a driver who went offline or was suspended with a trip still open. */
export async function listBoardCabs({ db }: Scope): Promise<BoardCab[]> {
  const rows = await db
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'drivers.userId')
    .leftJoin('shifts', (join) =>
      join.onRef('shifts.driverId', '=', 'drivers.userId').on('shifts.endedAt', 'is', null),
    )
    .leftJoin('trips', (join) =>
      join.onRef('trips.driverId', '=', 'drivers.userId').on('trips.endedAt', 'is', null),
    )
    .leftJoin('cabPositions', 'cabPositions.driverId', 'drivers.userId')
    .select([
      'drivers.userId as driverId',
      'users.name',
      'cabNumber',
      'seats',
      'hasSkiRack',
      'hasRamp',
      'marker',
      'heading',
      'shifts.breakStartedAt',
      'trips.id as tripId',
      'trips.status',
      idleSince.as('idleSince'),
    ])
    .where((row) => row('shifts.id', 'is not', null).or('trips.id', 'is not', null))
    .orderBy('cabNumber')
    .execute();
  return rows.map(({ marker, heading, breakStartedAt, tripId, status, ...cab }) => ({
    ...cab,
    position: positionOf({ marker, heading }),
    trip: tripId && status ? { id: tripId, status } : null,
    isOnBreak: breakStartedAt !== null,
    idleSince: cab.idleSince?.toISOString() ?? null,
  }));
}
