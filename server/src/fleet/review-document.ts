import { documentRefusals } from '@resort-taxi/domain/contract/documents.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import {
  findVersions,
  getWarningTime,
  hasExpiryDate,
  validateExpiryDate,
} from '@resort-taxi/domain/driver-documents.ts';
import { resolveAttention } from '../attention/attention.ts';
import { recordAction } from '../audit/record-action.ts';
import {
  findDocument,
  listCurrentDocuments,
  type DocumentRecord,
} from '../documents/read-documents.ts';
import { markReplaced } from '../documents/retention.ts';
import { lockCurrentDocuments } from '../documents/upload-document.ts';
import { announceDriver, lockDriver } from '../drivers/drivers.ts';
import type { Caller, Context } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { publishPhoto } from './driver-photo.ts';
import { notifyDocumentStatus } from './messages.ts';

async function lockDocument(tx: Tx, documentId: string): Promise<DocumentRecord> {
  const driverId = (await findDocument(tx, documentId))?.driverId;
  const documents = driverId ? await lockCurrentDocuments(tx, driverId) : [];
  const document = documents.find(({ id }) => id === documentId);
  if (!document) throw new Refusal(generalRefusals.not_found);
  await lockDriver(tx, document.driverId);
  return document;
}

/** Makes a locked document the accepted one of its kind, and schedules its expiry warning. */
export async function markAccepted(
  tx: Tx,
  { id, driverId, kind, expiresOn }: DocumentRecord,
): Promise<void> {
  const { accepted } = findVersions(await listCurrentDocuments(tx, [driverId]), kind);
  if (accepted) await resolveAttention(tx, 'document_expiring', accepted.id);
  if (accepted && accepted.id !== id) await markReplaced(tx, accepted.id);
  await tx.db
    .updateTable('driverDocuments')
    .set({
      reviewStatus: 'accepted',
      rejectionReason: null,
      expiresOn,
      expiryAlertAt: expiresOn ? getWarningTime(expiresOn) : null,
    })
    .where('id', '=', id)
    .execute();
  if (kind === 'photo') await publishPhoto(tx, driverId, id);
}

export function acceptDocument(
  context: Context,
  agent: Caller,
  documentId: string,
  { reason, ...correction }: { expiresOn?: string; reason?: string },
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const document = await lockDocument(tx, documentId);
    const { driverId, kind } = document;
    const isAccepted = document.reviewStatus === 'accepted';
    const expiresOn = hasExpiryDate(kind) ? (correction.expiresOn ?? document.expiresOn) : null;
    if (isAccepted && expiresOn === document.expiresOn) return;

    // A past date is valid as a correction: the accepted document turns out to have expired.
    const errorCode = expiresOn && validateExpiryDate(expiresOn, tx.clock.now());
    if (errorCode && !(isAccepted && errorCode === 'expiry_past')) {
      throw new Refusal(documentRefusals[errorCode]);
    }

    await markAccepted(tx, { ...document, expiresOn });
    const action = isAccepted ? `correct_${kind}_expiry` : `accept_${kind}`;
    await recordAction(tx, agent, { action, subjectId: driverId, reason });
    if (!isAccepted) await notifyDocumentStatus(tx, document, 'valid');
    announceDriver(tx, driverId);
  });
}

export function rejectDocument(
  context: Context,
  agent: Caller,
  documentId: string,
  reason: string,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const document = await lockDocument(tx, documentId);
    const { driverId, kind, reviewStatus } = document;
    if (reviewStatus === 'rejected') return;
    if (reviewStatus === 'accepted') throw new Refusal(documentRefusals.document_already_accepted);
    await tx.db
      .updateTable('driverDocuments')
      .set({ reviewStatus: 'rejected', rejectionReason: reason })
      .where('id', '=', documentId)
      .execute();
    await recordAction(tx, agent, { action: `reject_${kind}`, subjectId: driverId, reason });
    await notifyDocumentStatus(tx, document, 'rejected');
    announceDriver(tx, driverId);
  });
}
