import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { sharedTripSchema, type SharedTrip } from '@resort-taxi/domain/contract/sharing.ts';
import { getEtaSeconds } from '@resort-taxi/domain/eta.ts';
import { isOpen } from '@resort-taxi/domain/trip.ts';
import { sql } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { positionOf } from '../tracking/position.ts';

export interface LinkState {
  trip: SharedTrip;
  /** Never sent to a viewer. */
  driverId: string | null;
}

/** Reads the newest trip of each token's booking. The result omits invalid tokens. */
export async function readLinkStates(
  { db, clock }: Scope,
  tokens: string[],
): Promise<Map<string, LinkState>> {
  const rows = await db
    .selectFrom('shareLinks')
    .innerJoin('bookings', 'bookings.id', 'shareLinks.bookingId')
    .leftJoin('trips', (join) =>
      join
        .onRef('trips.bookingId', '=', 'bookings.id')
        .on('trips.nextTripId', 'is', null)
        .on('trips.awaitsCard', '=', false),
    )
    .leftJoin('cabPositions', 'cabPositions.driverId', 'trips.driverId')
    .select(['token', 'trips.driverId', 'trips.status', 'pickup', 'dropoff', 'vehicle'])
    .select(['aheadPace', 'marker', 'heading'])
    .where('token', '=', sql<string>`any(${tokens})`)
    .execute();
  const now = clock.now().toISOString();

  function buildSharedTrip(row: (typeof rows)[number]): SharedTrip {
    const { status, pickup, dropoff, vehicle } = row;
    if (!status || !isOpen(status))
      return { status, now, stops: null, cab: null, etaSeconds: null };

    const position = positionOf(row);
    // Parsing strips the vehicle fields that a link does not disclose.
    return sharedTripSchema.parse({
      status,
      now,
      stops: { pickup, dropoff },
      cab: vehicle && { ...vehicle, position },
      etaSeconds: getEtaSeconds({ ...row, status }, position),
    });
  }

  return new Map(
    rows.map((row) => [row.token, { trip: buildSharedTrip(row), driverId: row.driverId }]),
  );
}

export async function readSharedTrip(scope: Scope, token: string): Promise<SharedTrip> {
  const state = (await readLinkStates(scope, [token])).get(token);
  if (!state) throw new Refusal(generalRefusals.not_found);
  return state.trip;
}
