import { hailRefusals } from '@resort-taxi/domain/contract/hails.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Driver } from '../drivers/drivers.ts';
import { assertMayDrive } from '../drivers/shifts.ts';
import type { Tx } from '../platform/transaction.ts';
import { clampTapTime, getLastStepTime } from '../trips/driver-steps/tap.ts';

/**
 * A hail starts no earlier than the driver's last step on their previous trip. A cancel is not
 * such a step: it is dated when it reaches the server, which can be after a queued hail's tap.
 */
async function readLastStepTime(tx: Tx, driverId: string): Promise<Date> {
  const trip = await tx.db
    .selectFrom('trips')
    .select(['status', 'requestedAt', 'acceptedAt', 'arrivedAt', 'startedAt', 'endedAt'])
    .where('driverId', '=', driverId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return trip ? getLastStepTime(trip) : new Date(0);
}

/**
 * Returns when the meter started, which must be within a shift. The shift may have ended since: a
 * hail that was queued without a connection is still billed after a suspension or an expiry.
 */
export async function resolveStartTime(tx: Tx, driver: Driver, tappedAt?: string): Promise<Date> {
  const tapTime = clampTapTime(tappedAt, await readLastStepTime(tx, driver.userId), tx.clock.now());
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
