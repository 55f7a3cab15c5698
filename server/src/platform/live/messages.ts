import type { QueuedMessage } from '@resort-taxi/domain/contract/live.ts';
import type { Role } from '@resort-taxi/domain/contract/route.ts';
import { addSeconds, DAY } from '@resort-taxi/domain/time.ts';
import { sql } from 'kysely';
import type { Person, Scope } from '../context.ts';
import { enqueue } from '../jobs.ts';
import type { Kind } from '../kind.ts';
import type { Tx } from '../transaction.ts';

const ACK_SECONDS = 3;
const KEPT_SECONDS = 7 * DAY;

type WithoutSeq<Message> = Message extends unknown ? Omit<Message, 'seq'> : never;
export type MessageBody = WithoutSeq<QueuedMessage>;

/** Turns a stored message into what its reader is sent, as things stand at delivery. */
export type Describe<Payload> = (reader: Person, payload: Payload) => Promise<MessageBody>;

/** One user, or all who have a role. */
export type Audience = { userId: string } | { role: Role };

export const messageQueued: Kind<{ userId: string }> = { name: 'message_queued' };
export const topicChanged: Kind<{ topic: string; audience: Audience }> = { name: 'topic_changed' };
/** After a sign-out, a role change or a deletion: makes the user's sockets prove themselves again. */
export const accessChanged: Kind<{ userId: string }> = { name: 'access_changed' };
export const escalateJob: Kind<{ userId: string; seq: number }> = { name: 'escalate_alert' };

/**
 * Queues a message for a user, connected or not. With `alerts`, its alert goes by push unless an
 * open app acknowledges it within a few seconds.
 */
export async function queueMessage<Payload extends object>(
  tx: Tx,
  userId: string,
  kind: Kind<Payload>,
  payload: NoInfer<Payload>,
  { alerts = false }: { alerts?: boolean } = {},
): Promise<void> {
  // The inbox row stays locked until the commit, so a user's numbers become visible in order.
  const { seq } = await tx.db
    .with('inbox', (query) =>
      query
        .insertInto('inboxes')
        .values({ userId, lastSeq: 1 })
        .onConflict((conflict) =>
          conflict.column('userId').doUpdateSet({ lastSeq: sql`inboxes.last_seq + 1` }),
        )
        .returning('lastSeq'),
    )
    .insertInto('messages')
    .values((query) => ({
      userId,
      seq: query.selectFrom('inbox').select('lastSeq'),
      kind: kind.name,
      payload: JSON.stringify(payload),
      at: tx.clock.now(),
    }))
    .returning('seq')
    .executeTakeFirstOrThrow();
  tx.signal(messageQueued, { userId });
  if (alerts) await enqueue(tx, escalateJob, { userId, seq }, { afterSeconds: ACK_SECONDS });
}

/** Tells connected apps to read a topic's routes again. Nothing is stored. */
export function announce(tx: Tx, topic: string, ...audiences: Audience[]): void {
  for (const audience of audiences) tx.signal(topicChanged, { topic, audience });
}

export async function pruneMessages({ db, clock }: Scope): Promise<void> {
  await db
    .deleteFrom('messages')
    .where('at', '<', addSeconds(clock.now(), -KEPT_SECONDS))
    .execute();
}
