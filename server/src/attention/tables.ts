import type { AttentionKind } from '@resort-taxi/domain/contract/attention.ts';
import type { Generated } from 'kysely';
import type { Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    attentionItems: {
      id: Generated<string>;
      kind: AttentionKind;
      subjectId: string;
      userId: string | null;
      tripId: string | null;
      raisedAt: Date;
      /** The agent who is handling it. Taking an emergency stops its alarm. */
      takenBy: string | null;
      clearedAt: Date | null;
      /** Null where the trouble ended by itself. */
      clearedBy: string | null;
    };
  }
}

export const migrations: Migrations = {
  '001-16-attention': `
    create table attention_items (
      id uuid primary key default gen_random_uuid(),
      kind text not null,
      subject_id uuid not null,
      user_id uuid references users,
      trip_id uuid,
      raised_at timestamptz not null,
      taken_by uuid references users,
      cleared_at timestamptz,
      cleared_by uuid references users
    );
    create unique index on attention_items (kind, subject_id) where cleared_at is null;
    create index on attention_items (subject_id);
  `,
};
