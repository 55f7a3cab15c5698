import type { Fix } from '@resort-taxi/domain/fix.ts';
import { emptyMarker } from '@resort-taxi/domain/meter/marker.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Tx } from '../platform/transaction.ts';
import type { CabState } from './position.ts';

// Every fix passes through these statements. Input is an array per column and output is one JSON
// value, with times in epoch milliseconds, because rows and dates cost far more to encode.

export interface Upload {
  driverId: string;
  /** In time order. */
  fixes: Fix[];
}

/** Binds one array of numbers or UUIDs. pg would escape each element, which these do not need. */
function bindColumn<Row>(
  rows: Row[],
  getValue: (row: Row) => string | number | null | undefined,
): RawBuilder<string> {
  return sql.val(`{${rows.map((row) => getValue(row) ?? 'null').join()}}`);
}

/** Locks and reads the cabs of `driverIds`, which must be distinct. Creates any that is missing. */
export async function lockCabs(tx: Tx, driverIds: string[]): Promise<CabState[]> {
  const ids = sql`${bindColumn(driverIds, (id) => id)}::uuid[]`;
  const { rows } = await sql<{ cabs: CabState[] | null }>`
    select json_agg(cab) as cabs from (
      select driver_id as "driverId", marker, heading,
        (date_part('epoch', seen_at) * 1000)::bigint as "seenAtMs"
      from cab_positions where driver_id = any(${ids})
      order by driver_id for no key update
    ) cab
  `.execute(tx.db);
  const cabs = rows[0]?.cabs ?? [];
  if (cabs.length === driverIds.length) return cabs;

  await sql`
    insert into cab_positions (driver_id, marker)
    select unnest(${ids}), ${JSON.stringify(emptyMarker)}::json
    on conflict do nothing
  `.execute(tx.db);
  return lockCabs(tx, driverIds);
}

function buildCabUpdate(cabs: CabState[]): RawBuilder<unknown> {
  const markers = cabs.map((cab) => cab.marker);
  return sql`
    update cab_positions
    set marker = cab.marker, heading = cab.heading, seen_at = to_timestamp(cab.seen_at_ms / 1000)
    from rows from (
      unnest(${bindColumn(cabs, (cab) => cab.driverId)}::uuid[]),
      json_array_elements(${JSON.stringify(markers)}),
      unnest(${bindColumn(cabs, (cab) => cab.heading)}::smallint[]),
      unnest(${bindColumn(cabs, (cab) => cab.seenAtMs)}::float8[])
    ) as cab(driver_id, marker, heading, seen_at_ms)
    where cab_positions.driver_id = cab.driver_id
  `;
}

/**
 * Inserts the fixes of `uploads` and updates `cabs`. Returns each upload's number of new fixes; a
 * repeated fix counts for the first upload that has it.
 */
export async function writeBatch(tx: Tx, uploads: Upload[], cabs: CabState[]): Promise<number[]> {
  const rows = uploads.flatMap(({ driverId, fixes }, uploadIndex) =>
    fixes.map((fix) => ({ uploadIndex, driverId, fix })),
  );
  const result = await sql<{ uploadIndexes: number[] | null }>`
    with updated as (${buildCabUpdate(cabs)}),
    uploaded as (
      select *, to_timestamp(at_ms / 1000)::timestamptz(3) as at
      from unnest(
        ${bindColumn(rows, (row) => row.uploadIndex)}::integer[],
        ${bindColumn(rows, (row) => row.driverId)}::uuid[],
        ${bindColumn(rows, (row) => row.fix.at)}::float8[],
        ${bindColumn(rows, (row) => row.fix.lat)}::float8[],
        ${bindColumn(rows, (row) => row.fix.lng)}::float8[],
        ${bindColumn(rows, (row) => row.fix.accuracyM)}::float8[],
        ${bindColumn(rows, (row) => row.fix.speedMps)}::float8[]
      ) as fix(upload_index, driver_id, at_ms, lat, lng, accuracy_m, speed_mps)
    ),
    inserted as (
      insert into fixes (driver_id, at, lat, lng, accuracy_m, speed_mps)
      select driver_id, at, lat, lng, accuracy_m, speed_mps from uploaded
      on conflict do nothing
      returning driver_id, at
    )
    select json_agg(upload_index) as upload_indexes from (
      select min(upload_index) as upload_index
      from uploaded join inserted using (driver_id, at) group by driver_id, at
    ) new_fixes
  `.execute(tx.db);

  const newFixCounts = uploads.map(() => 0);
  for (const uploadIndex of result.rows[0]?.uploadIndexes ?? []) {
    newFixCounts[uploadIndex] = (newFixCounts[uploadIndex] ?? 0) + 1;
  }
  return newFixCounts;
}
