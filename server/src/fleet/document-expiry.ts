import { getExpiryTime } from '@resort-taxi/domain/driver-documents.ts';
import type { SelectQueryBuilder } from 'kysely';
import { raiseAttention, resolveAttention } from '../attention/attention.ts';
import { lockCurrentDocuments } from '../documents/upload-document.ts';
import { announceDriver, lockDriver } from '../drivers/drivers.ts';
import { endShift } from '../drivers/shifts.ts';
import type { Context, Scope } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { notifyDocumentStatus } from './messages.ts';

export function selectDueDocuments({
  db,
  clock,
}: Scope): SelectQueryBuilder<Tables, 'driverDocuments', { id: string; driverId: string }> {
  return db
    .selectFrom('driverDocuments')
    .select(['id', 'driverId'])
    .where('expiryAlertAt', '<=', clock.now());
}

async function processExpiryAlert(
  tx: Tx,
  document: { id: string; driverId: string },
): Promise<void> {
  const { id, driverId } = document;
  const now = tx.clock.now();
  await lockCurrentDocuments(tx, driverId);
  const driver = await lockDriver(tx, driverId);
  // Read again under the lock: another process may have handled it, or an agent replaced it.
  const due = await tx.db
    .selectFrom('driverDocuments')
    .select('expiresOn')
    .where('id', '=', id)
    .where('expiryAlertAt', '<=', now)
    .executeTakeFirst();
  if (!due?.expiresOn) return;

  const expiryTime = getExpiryTime(due.expiresOn);
  const isExpired = expiryTime <= now;
  await tx.db
    .updateTable('driverDocuments')
    .set({ expiryAlertAt: isExpired ? null : expiryTime })
    .where('id', '=', id)
    .execute();
  if (isExpired) await endShift(tx, driver);
  announceDriver(tx, driverId);
  if (driver.verification === 'suspended') return;

  // The expiry is a new board item even if the warning is still open.
  await resolveAttention(tx, 'document_expiring', id);
  await raiseAttention(tx, 'document_expiring', id, { userId: driverId });
  await notifyDocumentStatus(tx, document, isExpired ? 'expired' : 'expiring');
}

/**
 * Alerts agents and the driver 30 days before a document expires and again at expiry, which also
 * ends the shift. A trip that the driver already has continues.
 */
export async function processDocumentExpiries(context: Context): Promise<void> {
  for (const document of await selectDueDocuments(context).execute()) {
    await inTransaction(context, (tx) => processExpiryAlert(tx, document));
  }
}
