import { raiseAttention } from '../attention/attention.ts';
import { recordAction } from '../audit/record-action.ts';
import { withdrawPromises } from '../bookings/promise-booking.ts';
import { lockCurrentDocuments } from '../documents/upload-document.ts';
import { announceDriver, lockDriver } from '../drivers/drivers.ts';
import { endShift } from '../drivers/shifts.ts';
import type { Caller, Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import { cancelForCompany } from '../trips/cancel-trip.ts';
import { lockOpenTrip } from '../trips/trip-record.ts';
import { notifyVerified } from './messages.ts';
import { markAccepted } from './review-document.ts';

/** Also accepts the documents awaiting review. Missing documents do not block verification. */
export function verifyDriver(
  context: Context,
  agent: Caller,
  driverId: string,
  reason?: string,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const documents = await lockCurrentDocuments(tx, driverId);
    const driver = await lockDriver(tx, driverId);
    if (driver.verification === 'verified') return;
    for (const document of documents) {
      if (document.reviewStatus === 'pending') await markAccepted(tx, document);
    }
    await tx.db
      .updateTable('drivers')
      .set({ verification: 'verified', verifiedAt: tx.clock.now() })
      .where('userId', '=', driverId)
      .execute();
    await recordAction(tx, agent, { action: 'verify_driver', subjectId: driverId, reason });
    await notifyVerified(tx, driverId);
    announceDriver(tx, driverId);
  });
}

export function suspendDriver(
  context: Context,
  agent: Caller,
  driverId: string,
  reason?: string,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const driver = await lockDriver(tx, driverId);
    if (driver.verification === 'suspended') return;
    await tx.db
      .updateTable('drivers')
      .set({ verification: 'suspended' })
      .where('userId', '=', driverId)
      .execute();
    await recordAction(tx, agent, { action: 'suspend_driver', subjectId: driverId, reason });
    await endShift(tx, driver);

    // A rider on board is taken to their destination. The reason is not the rider's to read.
    const trip = await lockOpenTrip(tx, 'driverId', driverId);
    if (trip?.startedAt) await raiseAttention(tx, 'suspended_on_trip', trip.id);
    else if (trip) await cancelForCompany(tx, trip, agent);
    await withdrawPromises(tx, driverId);
  });
}
