import { MINUTE } from '@resort-taxi/domain/time.ts';
import { sql } from 'kysely';
import { matchAnyId } from '../../platform/match-any-id.ts';
import type { Tx } from '../../platform/transaction.ts';

/** A cab waits at a stop before and after a trip, so those positions also reveal the address. */
const MARGIN_SECONDS = 5 * MINUTE;

const positionTables = [
  { table: 'fixes', timeColumn: 'positions.at' },
  { table: 'cab_positions', timeColumn: 'positions.seen_at' },
];

/** Deletes the cab's positions around `tripIds`, except those in another passenger's track. */
export async function eraseTracks({ db }: Tx, tripIds: string[]): Promise<void> {
  const margin = sql`make_interval(secs => ${MARGIN_SECONDS})`;
  // A ride driven offline after a cancellation ends at its last event, later than `ended_at`.
  const periods = sql`(
    select
      driver_id,
      least(accepted_at, started_at) - ${margin} as starts_at,
      greatest(ended_at, (select max(at) from trip_events where trip_id = trips.id))
        + ${margin} as ends_at
    from trips where id = ${matchAnyId(tripIds)}
  )`;
  for (const { table, timeColumn } of positionTables) {
    const time = sql.ref(timeColumn);
    await sql`
      with periods as materialized ${periods},
      other_tracks as materialized (
        select trips.driver_id, started_at, coalesce(ended_at, 'infinity') as ended_at
        from trips join periods using (driver_id)
        where not trips.id = ${matchAnyId(tripIds)}
          and started_at <= periods.ends_at and coalesce(ended_at, 'infinity') >= periods.starts_at
      )
      delete from ${sql.table(table)} as positions using periods
      where positions.driver_id = periods.driver_id
        and ${time} between periods.starts_at and periods.ends_at
        and not exists (
          select from other_tracks
          where other_tracks.driver_id = positions.driver_id
            and ${time} between other_tracks.started_at and other_tracks.ended_at
        )
    `.execute(db);
  }
}
