import type { DriverDocument } from '@resort-taxi/domain/contract/documents.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { getDocumentStatus, type DocumentKind } from '@resort-taxi/domain/driver-documents.ts';
import type { SelectQueryBuilder } from 'kysely';
import type { Person, Scope } from '../platform/context.ts';
import type { FileAnswer } from '../platform/http/serve.ts';
import type { Tables } from '../platform/tables.ts';

export type DocumentRecord = DriverDocument & { driverId: string };

async function selectMetadata(
  query: SelectQueryBuilder<Tables, 'driverDocuments', object>,
): Promise<DocumentRecord[]> {
  const rows = await query
    .select(['id', 'driverId', 'kind', 'contentType', 'filename', 'expiresOn', 'uploadedAt'])
    .select(['reviewStatus', 'rejectionReason'])
    .orderBy('uploadedAt')
    .execute();
  return rows.map((row) => ({ ...row, uploadedAt: row.uploadedAt.toISOString() }));
}

/** Also finds a replaced document. */
export async function findDocument({ db }: Scope, id: string): Promise<DocumentRecord | undefined> {
  const [document] = await selectMetadata(db.selectFrom('driverDocuments').where('id', '=', id));
  return document;
}

export async function listCurrentDocuments(
  { db }: Scope,
  driverIds: string[],
): Promise<DocumentRecord[]> {
  if (driverIds.length === 0) return [];
  return selectMetadata(
    db
      .selectFrom('driverDocuments')
      .where('driverId', 'in', driverIds)
      .where('replacedAt', 'is', null),
  );
}

/** A renewal counts only once accepted, so a driver cannot lift an expiry by uploading any file. */
export async function listExpiredKinds(scope: Scope, driverId: string): Promise<DocumentKind[]> {
  const documents = await listCurrentDocuments(scope, [driverId]);
  return documents
    .filter(({ reviewStatus }) => reviewStatus === 'accepted')
    .filter((document) => getDocumentStatus(document, scope.clock.now()) === 'expired')
    .map(({ kind }) => kind);
}

export function readDocumentFile({ db }: Scope, caller: Person, id: string): Promise<FileAnswer> {
  return db
    .selectFrom('driverDocuments')
    .select(['contentType', 'filename', 'content'])
    .where('id', '=', id)
    .$if(caller.role !== 'agent', (query) => query.where('driverId', '=', caller.id))
    .executeTakeFirstOrThrow(() => new Refusal(generalRefusals.not_found));
}
