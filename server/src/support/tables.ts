import type { SupportCategory, ThreadStatus } from '@resort-taxi/domain/contract/support.ts';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    supportThreads: {
      id: string;
      userId: string;
      tripId: string | null;
      category: SupportCategory;
      status: ThreadStatus;
      createdAt: Date;
      /** The time and number of the oldest unanswered message. Null unless the status is "open". */
      waitingSince: Date | null;
      firstUnansweredNumber: number | null;
      lastMessageNumber: Generated<number>;
      /** When the wait needs attention. Null once that was raised or the thread was answered. */
      attentionDueAt: Date | null;
      /** The inbox's sort key: open threads oldest first, then answered and closed newest first. */
      statusRank: GeneratedAlways<number>;
      inboxOrder: GeneratedAlways<number>;
    };
    supportMessages: {
      id: string;
      number: GeneratedAlways<number>;
      threadId: string;
      authorId: string;
      /** Stored because the author's role can change later. */
      isFromAgent: boolean;
      /** True for an agent's reply until the customer has read it. */
      isUnread: boolean;
      text: string;
      at: Date;
    };
  }
}

export const migrations: Migrations = {
  '001-80-support': `
    create table support_threads (
      id uuid primary key,
      user_id uuid not null references users,
      trip_id uuid references trips,
      category text not null check (category in ('lost_item', 'fare', 'safety', 'other')),
      status text not null check (status in ('open', 'answered', 'closed')),
      created_at timestamptz not null,
      waiting_since timestamptz check ((waiting_since is not null) = (status = 'open')),
      first_unanswered_number bigint,
      last_message_number bigint not null default 0,
      attention_due_at timestamptz,
      status_rank integer generated always as (
        case status when 'open' then 0 when 'answered' then 1 else 2 end
      ) stored,
      inbox_order bigint generated always as (
        coalesce(first_unanswered_number, -last_message_number)
      ) stored
    );
    create index on support_threads (status_rank, inbox_order);
    create index on support_threads (user_id, last_message_number);
    create index on support_threads (trip_id);
    create index on support_threads (attention_due_at) where attention_due_at is not null;

    create table support_messages (
      id uuid primary key,
      number bigint generated always as identity unique,
      thread_id uuid not null references support_threads on delete cascade,
      author_id uuid not null references users,
      is_from_agent boolean not null,
      is_unread boolean not null,
      text text not null,
      at timestamptz not null
    );
    create index on support_messages (thread_id, number);
    create index on support_messages (thread_id) where is_unread;
  `,
};
