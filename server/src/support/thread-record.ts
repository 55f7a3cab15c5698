import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { SUPPORT_TOPIC } from '@resort-taxi/domain/contract/support.ts';
import type { Selectable } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import type { Tables } from '../platform/tables.ts';
import type { Tx } from '../platform/transaction.ts';
import type { Viewer } from '../trips/trip-record.ts';

export type ThreadRecord = Selectable<Tables['supportThreads']>;

/** Locks the thread. Throws `not_found` unless `viewer` is its customer or an agent. */
export async function lockThreadFor(
  tx: Tx,
  viewer: Viewer,
  threadId: string,
): Promise<ThreadRecord> {
  const thread = await tx.db
    .selectFrom('supportThreads')
    .selectAll()
    .where('id', '=', threadId)
    .$if(viewer.role !== 'agent', (query) => query.where('userId', '=', viewer.id))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!thread) throw new Refusal(generalRefusals.not_found);
  return thread;
}

/** Throws `not_found` unless `messageId` belongs to `threadId`. */
export async function readMessageNumber(
  { db }: Scope,
  threadId: string,
  messageId: string,
): Promise<number> {
  const message = await db
    .selectFrom('supportMessages')
    .select('number')
    .where('id', '=', messageId)
    .where('threadId', '=', threadId)
    .executeTakeFirst();
  if (!message) throw new Refusal(generalRefusals.not_found);
  return message.number;
}

export function announceThreadChange(tx: Tx, { userId }: ThreadRecord): void {
  announce(tx, SUPPORT_TOPIC, { userId }, { role: 'agent' });
}
