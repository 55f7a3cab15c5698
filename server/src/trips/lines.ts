import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { readMeter } from '@resort-taxi/domain/meter/read-meter.ts';
import type { Scope } from '../platform/context.ts';
import { fixesBetween } from '../tracking/tracks.ts';
import { thinLine } from './thin-line.ts';
import { findTripFor, type Viewer } from './trip-record.ts';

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
