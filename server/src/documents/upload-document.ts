import {
  documentRefusals,
  type documentRoutes,
  type DriverDocument,
} from '@resort-taxi/domain/contract/documents.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { ParsedInput } from '@resort-taxi/domain/contract/route.ts';
import {
  findVersions,
  hasExpiryDate,
  validateExpiryDate,
  type DocumentKind,
} from '@resort-taxi/domain/driver-documents.ts';
import { HOUR } from '@resort-taxi/domain/time.ts';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import { takeQuota } from '../platform/quota.ts';
import { inTransaction, takeTurn, type Tx } from '../platform/transaction.ts';
import { prepareFile } from './prepare-file.ts';
import { findDocument, listCurrentDocuments, type DocumentRecord } from './read-documents.ts';
import { markReplaced } from './retention.ts';

const uploadQuota = { limit: 30, windowSeconds: HOUR };

/** Serializes changes to a driver's documents. Acquire it before `lockDriver`. */
export async function lockCurrentDocuments(tx: Tx, driverId: string): Promise<DocumentRecord[]> {
  await takeTurn(tx, `documents ${driverId}`);
  return listCurrentDocuments(tx, [driverId]);
}

function parseExpiryDate(kind: DocumentKind, expiresOn: string | null, now: Date): string | null {
  if (!hasExpiryDate(kind)) return null;
  const errorCode = validateExpiryDate(expiresOn, now);
  if (errorCode) throw new Refusal(documentRefusals[errorCode]);
  return expiresOn;
}

/** A rejected document is retained as evidence for the decision; an unreviewed one is deleted. */
async function removeSubmission(tx: Tx, { id, reviewStatus }: DocumentRecord): Promise<void> {
  if (reviewStatus === 'rejected') await markReplaced(tx, id);
  else await tx.db.deleteFrom('driverDocuments').where('id', '=', id).execute();
}

export async function uploadDocument(
  context: Context,
  driverId: string,
  { id, kind, ...query }: ParsedInput<typeof documentRoutes.upload>['query'],
  content: Buffer,
): Promise<DriverDocument> {
  const uploadedAt = context.clock.now();
  const expiresOn = parseExpiryDate(kind, query.expiresOn ?? null, uploadedAt);
  if (!(await takeQuota(context, { key: `document upload ${driverId}`, ...uploadQuota }))) {
    throw new Refusal(documentRefusals.too_many_uploads);
  }
  const file = await prepareFile(kind, content);

  return inTransaction(context, async (tx) => {
    const { submitted } = findVersions(await lockCurrentDocuments(tx, driverId), kind);
    const isRetry = (await findDocument(tx, id)) !== undefined;
    if (!isRetry) {
      if (submitted) await removeSubmission(tx, submitted);
      await tx.db
        .insertInto('driverDocuments')
        .values({ id, driverId, kind, expiresOn, uploadedAt, ...file })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .execute();
      announce(tx, 'driver', { userId: driverId });
      announce(tx, 'fleet', { role: 'agent' });
    }
    const document = await findDocument(tx, id);
    if (document?.driverId !== driverId) throw new Refusal(generalRefusals.id_taken);
    return document;
  });
}
