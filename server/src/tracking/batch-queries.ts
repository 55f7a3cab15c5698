import type { Fix } from '@resort-taxi/domain/fix.ts';
import { emptyMarker } from '@resort-taxi/domain/meter/marker.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { buildNotify } from '../platform/signals.ts';
import type { CabState } from './position.ts';

// Every fix passes through `commitBatch`. Its input is an array per column and its output is one
// row, with times in epoch milliseconds, because rows and dates cost far more to encode.

export interface Upload {
  driverId: string;
  /** In time order. */
  fixes: Fix[];
}

export interface VersionedCab {
  cab: CabState;
  /** The row's `xmin`, which every write to it changes. */
  version: string;
}

interface Batch {
  uploads: Upload[];
  /** Each cab's new state, with the version that it was computed from. */
  cabs: VersionedCab[];
  /** From `encodeSignal`. */
  signals: string[];
}

interface CommittedBatch {
  /** The new version of all the cabs. */
  version: string;
  /** For each new fix, the index of the first upload that has it. */
  uploadIndexes: number[];
}

/** Binds one array of numbers or UUIDs. pg would escape each element, which these do not need. */
function bindColumn<Row>(
  rows: Row[],
  getValue: (row: Row) => string | number | null | undefined,
): RawBuilder<string> {
  return sql.val(`{${rows.map((row) => getValue(row) ?? 'null').join()}}`);
}

/** Reads the cabs of `driverIds`, which must be distinct. Creates any that is missing. */
export async function readCabs(scope: Scope, driverIds: string[]): Promise<VersionedCab[]> {
  const ids = sql`${bindColumn(driverIds, (id) => id)}::uuid[]`;
  const { rows } = await sql<CabState & { version: string }>`
    select driver_id, marker, heading, xmin::text as version,
      (date_part('epoch', seen_at) * 1000)::bigint as seen_at_ms
    from cab_positions where driver_id = any(${ids})
  `.execute(scope.db);
  if (rows.length === driverIds.length)
    return rows.map(({ version, ...cab }) => ({ cab, version }));

  await sql`
    insert into cab_positions (driver_id, marker)
    select unnest(${ids}) as driver_id, ${JSON.stringify(emptyMarker)}::json order by driver_id
    on conflict do nothing
  `.execute(scope.db);
  return readCabs(scope, driverIds);
}

function selectCabRows(cabs: VersionedCab[]): RawBuilder<unknown> {
  return sql`
    select * from rows from (
      unnest(${bindColumn(cabs, ({ cab }) => cab.driverId)}::uuid[]),
      unnest(${bindColumn(cabs, ({ version }) => version)}::xid[]),
      json_array_elements(${JSON.stringify(cabs.map(({ cab }) => cab.marker))}),
      unnest(${bindColumn(cabs, ({ cab }) => cab.heading)}::smallint[]),
      unnest(${bindColumn(cabs, ({ cab }) => cab.seenAtMs)}::float8[])
    ) as cab(driver_id, version, marker, heading, seen_at_ms)
  `;
}

function selectFixRows(uploads: Upload[]): RawBuilder<unknown> {
  const rows = uploads.flatMap(({ driverId, fixes }, uploadIndex) =>
    fixes.map((fix) => ({ uploadIndex, driverId, fix })),
  );
  return sql`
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
  `;
}

/**
 * Stores all of a batch in one round trip. If any cab's row has another version by now, it stores
 * nothing and returns null.
 */
export async function commitBatch(
  { db }: Scope,
  { uploads, cabs, signals }: Batch,
): Promise<CommittedBatch | null> {
  const { rows } = await sql<CommittedBatch>`
    with cabs as (${selectCabRows(cabs)}),
    uploaded as (${selectFixRows(uploads)}),
    version_check as (
      select count(*) = ${cabs.length} as has_passed from (
        select from cab_positions join cabs using (driver_id)
        where cab_positions.xmin = cabs.version
        order by driver_id for no key update of cab_positions
      ) unchanged_cabs
    ),
    updated as (
      update cab_positions
      set marker = cabs.marker, heading = cabs.heading, seen_at = to_timestamp(seen_at_ms / 1000)
      from cabs
      where cab_positions.driver_id = cabs.driver_id and (select has_passed from version_check)
      returning cab_positions.xmin
    ),
    inserted as (
      insert into fixes (driver_id, at, lat, lng, accuracy_m, speed_mps)
      select driver_id, at, lat, lng, accuracy_m, speed_mps from uploaded
      where (select has_passed from version_check)
      on conflict do nothing
      returning driver_id, at
    ),
    new_fixes as (
      select min(upload_index) as upload_index
      from uploaded join inserted using (driver_id, at) group by driver_id, at
    )
    select
      (select xmin::text from updated limit 1) as version,
      (select coalesce(json_agg(upload_index), '[]') from new_fixes) as upload_indexes,
      ${buildNotify(signals)}
    from version_check where has_passed
  `.execute(db);
  return rows[0] ?? null;
}
