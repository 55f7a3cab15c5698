import { hailRefusals } from '@resort-taxi/domain/contract/hails.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Driver } from '../drivers/drivers.ts';
import { assertMayDrive } from '../drivers/shifts.ts';
import type { Tx } from '../platform/transaction.ts';
import { clampTapTime } from '../trips/driver-steps/tap.ts';

/** Clamps `tappedAt` between the end of the driver's previous trip and now. */
async function readTapTime(tx: Tx, driverId: string, tappedAt?: string): Promise<Date> {
  const previousTrip = await tx.db
    .selectFrom('trips')
    .select('endedAt')
    .where('driverId', '=', driverId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return clampTapTime(tappedAt, previousTrip?.endedAt ?? new Date(0), tx.clock.now());
}

/**
 * Returns when the meter started, which must be within a shift. The shift may have ended since: a
 * hail that was queued without a connection is still billed after a suspension or an expiry.
 */
export async function resolveStartTime(tx: Tx, driver: Driver, tappedAt?: string): Promise<Date> {
  const tapTime = await readTapTime(tx, driver.userId, tappedAt);
  const shift = await tx.db
    .selectFrom('shifts')
    .select('startedAt')
    .where('driverId', '=', driver.userId)
    .where((row) => row('endedAt', 'is', null).or('endedAt', '>', tapTime))
    .orderBy('startedAt')
    .limit(1)
    .executeTakeFirst();
  if (shift) return shift.startedAt > tapTime ? shift.startedAt : tapTime;

  await assertMayDrive(tx, driver);
  throw new Refusal(hailRefusals.driver_offline);
}
