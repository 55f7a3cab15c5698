import {
  RESERVATION_HORIZON_SECONDS,
  type AdvisedCab,
  type FleetSnapshot,
} from '@resort-taxi/domain/dispatch/advise-stands.ts';
import { townStands } from '@resort-taxi/domain/dispatch/stands.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import { readHistoricalDemand, readRecentRequests } from '../dispatch/demand.ts';
import { readBusyCabs } from '../dispatch/working-cabs.ts';
import type { Scope } from '../platform/context.ts';

async function readUnassignedReservations({
  db,
  clock,
}: Scope): Promise<FleetSnapshot['reservations']> {
  const rows = await db
    .selectFrom('reservations')
    .innerJoin('bookings', 'bookings.id', 'reservations.bookingId')
    .leftJoin('trips', (join) =>
      join.onRef('trips.bookingId', '=', 'bookings.id').on('trips.endedAt', 'is', null),
    )
    .select(['pickup', 'dueAt'])
    .where('outcome', 'is', null)
    .where('dueAt', '<=', addSeconds(clock.now(), RESERVATION_HORIZON_SECONDS))
    .where('trips.driverId', 'is', null)
    .execute();
  return rows.map(({ pickup, dueAt }) => ({ pickup, pickupAt: dueAt.getTime() }));
}

/** The queries run in sequence, so that they occupy one pooled connection at a time. */
export async function readFleetSnapshot(scope: Scope, idle: AdvisedCab[]): Promise<FleetSnapshot> {
  return {
    now: scope.clock.now().getTime(),
    stands: townStands,
    idle,
    busy: await readBusyCabs(scope),
    recent: await readRecentRequests(scope),
    historical: await readHistoricalDemand(scope),
    reservations: await readUnassignedReservations(scope),
  };
}
