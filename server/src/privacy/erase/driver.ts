import { addSeconds } from '@resort-taxi/domain/time.ts';
import { resolveAttention } from '../../attention/attention.ts';
import { markReplaced, RETENTION_SECONDS } from '../../documents/retention.ts';
import { lockDriver } from '../../drivers/drivers.ts';
import { endShift } from '../../drivers/shifts.ts';
import type { Context } from '../../platform/context.ts';
import { inTransaction, type Tx } from '../../platform/transaction.ts';
import { eraseActionReasons } from './action-reasons.ts';

/** Reviewed documents start their retention period. Photos and unreviewed documents are deleted. */
async function retireDocuments(tx: Tx, driverId: string): Promise<void> {
  const currentDocuments = await tx.db
    .selectFrom('driverDocuments')
    .select('id')
    .where('driverId', '=', driverId)
    .where('replacedAt', 'is', null)
    .execute();
  for (const { id } of currentDocuments) {
    await markReplaced(tx, id);
    await resolveAttention(tx, 'document_expiring', id);
  }
  await tx.db
    .deleteFrom('driverDocuments')
    .where('driverId', '=', driverId)
    .where((row) => row('kind', '=', 'photo').or('reviewStatus', '=', 'pending'))
    .execute();
}

/** Erases all but the verification record, which `eraseExpiredDriverRecords` erases a year later. */
export async function eraseDriver(tx: Tx, driverId: string): Promise<void> {
  await endShift(tx, await lockDriver(tx, driverId));
  await retireDocuments(tx, driverId);
  await tx.db
    .updateTable('drivers')
    .set({ photoUrl: null, verification: 'pending', verifiedAt: null })
    .where('userId', '=', driverId)
    .execute();
  await tx.db
    .updateTable('reservations')
    .set({ promisedDriverId: null })
    .where('promisedDriverId', '=', driverId)
    .execute();

  const ownTrips = tx.db.updateTable('trips').where('driverId', '=', driverId);
  await ownTrips.set({ acceptedFrom: null }).execute();
  await ownTrips.set({ cancelReason: null }).where('cancelledBy', '=', 'driver').execute();
  for (const table of ['fixes', 'cabPositions', 'standAdvice'] as const) {
    await tx.db.deleteFrom(table).where('driverId', '=', driverId).execute();
  }
}

/** The documents expire at the same time, through `pruneReplacedDocuments`. */
export function eraseExpiredDriverRecords(context: Context): Promise<void> {
  return inTransaction(context, async (tx) => {
    const expiredUsers = tx.db
      .selectFrom('users')
      .select('id')
      .where('deletedAt', '<', addSeconds(tx.clock.now(), -RETENTION_SECONDS));
    const drivers = await tx.db
      .updateTable('drivers')
      .set({ licenceNo: '' })
      .where('userId', 'in', expiredUsers)
      .where('licenceNo', '<>', '')
      .returning('userId')
      .execute();
    for (const { userId } of drivers) await eraseActionReasons(tx, [userId]);
  });
}
