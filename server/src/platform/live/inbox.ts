import type { QueuedMessage } from '@resort-taxi/domain/contract/live.ts';
import { sql } from 'kysely';
import type { Person, Scope } from '../context.ts';
import type { Kind } from '../kind.ts';
import type { Describe } from './messages.ts';

/** Reads users' queued messages. */
export interface Inbox {
  describe<Payload extends object>(kind: Kind<Payload>, describe: Describe<Payload>): void;
  read(reader: Person, range: { after: number; limit: number }): Promise<QueuedMessage[]>;
  progress(userId: string): Promise<{ lastSeq: number; ackedSeq: number }>;
  acknowledge(userId: string, seq: number): Promise<void>;
}

export function createInbox({ db }: Scope): Inbox {
  const describers = new Map<string, Describe<never>>();
  return {
    describe: (kind, describe) => void describers.set(kind.name, describe),

    async read(reader, { after, limit }) {
      const rows = await db
        .selectFrom('messages')
        .innerJoin('inboxes', 'inboxes.userId', 'messages.userId')
        .select(['seq', 'kind', 'payload', 'escalated', 'ackedSeq'])
        .where('messages.userId', '=', reader.id)
        .where('seq', '>', after)
        .orderBy('seq')
        .limit(limit)
        .execute();
      const messages: QueuedMessage[] = [];
      for (const { seq, kind, payload, escalated, ackedSeq } of rows) {
        const describe = describers.get(kind);
        if (!describe) throw new Error(`No feature describes a "${kind}" message`);
        const body = await describe(reader, payload as never);
        const wasAlerted = escalated || seq <= ackedSeq;
        messages.push({ ...body, seq, alert: wasAlerted ? null : body.alert });
      }
      return messages;
    },

    async progress(userId) {
      const row = await db
        .selectFrom('inboxes')
        .select(['lastSeq', 'ackedSeq'])
        .where('userId', '=', userId)
        .executeTakeFirst();
      return row ?? { lastSeq: 0, ackedSeq: 0 };
    },

    async acknowledge(userId, seq) {
      await db
        .updateTable('inboxes')
        .set({ ackedSeq: sql`least(${seq}, last_seq)` })
        .where('userId', '=', userId)
        .where('ackedSeq', '<', seq)
        .execute();
    },
  };
}
