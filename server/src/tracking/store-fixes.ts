import type { Fix } from '@resort-taxi/domain/fix.ts';
import { emptyMarker } from '@resort-taxi/domain/meter/marker.ts';
import { sql } from 'kysely';
import { cabsChanged } from '../drivers/drivers.ts';
import type { Tx } from '../platform/transaction.ts';
import {
  advanceCab,
  cabsMoved,
  positionOf,
  seenSince,
  type CabPosition,
  type MovedCab,
} from './position.ts';

/** At up to 160 bytes each, as many as fit in one signal. */
const CABS_PER_SIGNAL = 45;

export interface Upload {
  driverId: string;
  fixes: Fix[];
}

export interface StoredUpload {
  stored: number;
  seenAt: Date | null;
}

/** Returns the keys, as `driverId:at`, of the fixes that were new. */
async function insertFixes(tx: Tx, uploads: Upload[]): Promise<Set<string>> {
  const rows = uploads.flatMap(({ driverId, fixes }) => fixes.map((fix) => ({ driverId, ...fix })));
  // The keys come back as one JSON value, which parses much faster than a row each.
  const result = await sql<{ keys: string[] | null }>`
    with inserted as (
      insert into fixes (driver_id, at, lat, lng, accuracy_m, speed_mps)
      select "driverId", to_timestamp(at / 1000), lat, lng, "accuracyM", "speedMps"
      from json_to_recordset(${JSON.stringify(rows)})
        as fix("driverId" uuid, at float8, lat float8, lng float8, "accuracyM" float8, "speedMps" float8)
      order by 1, 2
      on conflict do nothing
      returning driver_id, at
    )
    select json_agg(driver_id || ':' || (date_part('epoch', at) * 1000)::bigint) as keys from inserted
  `.execute(tx.db);
  return new Set(result.rows[0]?.keys);
}

async function lockCabs(tx: Tx, driverIds: string[]): Promise<Map<string, CabPosition>> {
  const cabs = await tx.db
    .selectFrom('cabPositions')
    .selectAll()
    .where('driverId', '=', sql<string>`any(${driverIds}::uuid[])`)
    .orderBy('driverId')
    .forNoKeyUpdate()
    .execute();
  const byDriver = new Map(cabs.map((cab) => [cab.driverId, cab]));
  const newcomers = driverIds.filter((driverId) => !byDriver.has(driverId));
  if (newcomers.length === 0) return byDriver;
  await tx.db
    .insertInto('cabPositions')
    .values(newcomers.map((driverId) => ({ driverId, marker: JSON.stringify(emptyMarker) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return lockCabs(tx, driverIds);
}

async function saveCabs(tx: Tx, cabs: CabPosition[]): Promise<void> {
  await sql`
    update cab_positions set marker = cab.marker, heading = cab.heading, seen_at = cab."seenAt"
    from json_to_recordset(${JSON.stringify(cabs)})
      as cab("driverId" uuid, marker json, heading smallint, "seenAt" timestamptz)
    where driver_id = cab."driverId"
  `.execute(tx.db);
}

function signalMoves(
  tx: Tx,
  before: Map<string, CabPosition>,
  after: Map<string, CabPosition>,
): void {
  const since = seenSince(tx.clock.now());
  const moved: MovedCab[] = [];
  for (const [driverId, cab] of after) {
    const earlier = before.get(driverId);
    const position = cab.marker.fix === earlier?.marker.fix ? null : positionOf(cab);
    if (!position) continue;
    moved.push({ driverId, ...position });
    if (!earlier?.seenAt || earlier.seenAt < since) tx.signal(cabsChanged, {});
  }
  for (let start = 0; start < moved.length; start += CABS_PER_SIGNAL) {
    tx.signal(cabsMoved, moved.slice(start, start + CABS_PER_SIGNAL));
  }
}

/** Stores any number of drivers' uploads in the same few statements, and moves their markers. */
export async function storeFixes<Each extends Upload>(
  tx: Tx,
  uploads: Each[],
): Promise<[Each, StoredUpload][]> {
  const before = await lockCabs(tx, [...new Set(uploads.map(({ driverId }) => driverId))]);
  const newKeys = await insertFixes(tx, uploads);

  const now = tx.clock.now();
  const after = new Map(before);
  for (const { driverId, fixes } of uploads) {
    const cab = after.get(driverId);
    if (cab) after.set(driverId, advanceCab(cab, fixes, now));
  }
  await saveCabs(tx, [...after.values()]);
  signalMoves(tx, before, after);

  return uploads.map((upload) => [
    upload,
    {
      stored: upload.fixes.filter(({ at }) => newKeys.delete(`${upload.driverId}:${at}`)).length,
      seenAt: after.get(upload.driverId)?.seenAt ?? null,
    },
  ]);
}
