import { addSeconds, DAY } from '@resort-taxi/domain/time.ts';
import type { Scope } from '../platform/context.ts';

/** BC's privacy act requires keeping what a decision about a person was based on for one year. */
export const RETENTION_SECONDS = 366 * DAY;

export async function markReplaced({ db, clock }: Scope, documentId: string): Promise<void> {
  await db
    .updateTable('driverDocuments')
    .set({ replacedAt: clock.now(), expiryAlertAt: null })
    .where('id', '=', documentId)
    .execute();
}

export async function pruneReplacedDocuments({ db, clock }: Scope): Promise<void> {
  await db
    .deleteFrom('driverDocuments')
    .where('replacedAt', '<', addSeconds(clock.now(), -RETENTION_SECONDS))
    .execute();
}
