import type { ColumnType, Generated } from 'kysely';

/** Read as a value, written as the text from JSON.stringify. */
export type Json<Value> = null extends Value
  ? ColumnType<Value, string | null | undefined, string | null>
  : ColumnType<Value, string, string>;

/** SQL by name. All features' migrations run in the order of their names. */
export type Migrations = Record<string, string>;

/** Each feature adds its own tables to this, in its `tables.ts`. */
export interface Tables {
  jobs: {
    id: Generated<number>;
    kind: string;
    payload: Json<object>;
    runAt: Date;
    attempts: Generated<number>;
  };
  inboxes: { userId: string; lastSeq: number; ackedSeq: Generated<number> };
  messages: {
    userId: string;
    seq: number;
    kind: string;
    payload: Json<object>;
    at: Date;
    /** Its alert went out by push or text, so the socket must not raise it again. */
    escalated: Generated<boolean>;
  };
  quotas: { key: string; used: number; resetsAt: Date };
}

export const platformMigrations: Migrations = {
  '001-00-platform': `
    create table jobs (
      id bigint generated always as identity primary key,
      kind text not null,
      payload jsonb not null,
      run_at timestamptz not null,
      attempts integer not null default 0
    );
    create index on jobs (run_at);

    create table inboxes (
      user_id uuid primary key,
      last_seq bigint not null,
      acked_seq bigint not null default 0
    );

    create table messages (
      user_id uuid not null references inboxes on delete cascade,
      seq bigint not null,
      kind text not null,
      payload jsonb not null,
      at timestamptz not null,
      escalated boolean not null default false,
      primary key (user_id, seq)
    );

    create table quotas (
      key text primary key,
      used integer not null,
      resets_at timestamptz not null
    );

    create function refuse_change() returns trigger language plpgsql as $$
      begin raise exception '% is append-only', tg_table_name; end
    $$;
  `,
};
