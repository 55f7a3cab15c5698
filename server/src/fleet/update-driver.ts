import type { DriverProfile } from '@resort-taxi/domain/contract/fleet.ts';
import { recordAction } from '../audit/record-action.ts';
import { announceDriver, lockDriver, vehicleOf } from '../drivers/drivers.ts';
import type { Caller, Context } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { amendTrip } from '../trips/change-trip.ts';
import { lockOpenTrip } from '../trips/trip-record.ts';

/** The shift log records one plate per shift, so a new plate continues as a new shift. */
async function splitOpenShift(tx: Tx, driverId: string, plate: string): Promise<void> {
  const now = tx.clock.now();
  const endedShift = await tx.db
    .updateTable('shifts')
    .set({ endedAt: now })
    .where('driverId', '=', driverId)
    .where('endedAt', 'is', null)
    .returning('breakStartedAt')
    .executeTakeFirst();
  if (!endedShift) return;
  await tx.db
    .insertInto('shifts')
    .values({ driverId, plate, startedAt: now, breakStartedAt: endedShift.breakStartedAt })
    .execute();
}

export function updateDriver(
  context: Context,
  agent: Caller,
  driverId: string,
  { reason, ...profile }: DriverProfile & { reason?: string },
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const driver = await lockDriver(tx, driverId);
    await tx.db.updateTable('drivers').set(profile).where('userId', '=', driverId).execute();
    if (profile.plate !== driver.plate) await splitOpenShift(tx, driverId, profile.plate);

    // A waiting rider identifies the cab by its plate. Started trips keep their vehicle.
    const trip = await lockOpenTrip(tx, 'driverId', driverId);
    if (trip && !trip.startedAt) {
      await amendTrip(tx, trip, { vehicle: JSON.stringify(vehicleOf(profile)) });
    }
    await recordAction(tx, agent, { action: 'edit_driver', subjectId: driverId, reason });
    announceDriver(tx, driverId);
  });
}
