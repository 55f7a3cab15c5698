import type { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import type { RouteOutput } from '@resort-taxi/domain/contract/route.ts';
import { townDate, townInstant } from '@resort-taxi/domain/time.ts';
import { sumOnlineSeconds } from '../drivers/shifts.ts';
import type { Scope } from '../platform/context.ts';

export async function readDriverToday(
  scope: Scope,
  driverId: string,
): Promise<RouteOutput<typeof driverRoutes.today>> {
  const midnight = townInstant(townDate(scope.clock.now()));
  const receipts = await scope.db
    .selectFrom('receipts')
    .innerJoin('trips', 'trips.id', 'receipts.tripId')
    .select(['totalCents', 'distanceKm'])
    .where('issuedAt', '>=', midnight)
    .where('driverId', '=', driverId)
    .where('status', '=', 'completed')
    .execute();
  return {
    trips: receipts.length,
    faresCents: receipts.reduce((sum, { totalCents }) => sum + totalCents, 0),
    distanceKm:
      Math.round(receipts.reduce((sum, { distanceKm }) => sum + distanceKm * 100, 0)) / 100,
    onlineSeconds: await sumOnlineSeconds(scope, driverId, midnight),
  };
}
