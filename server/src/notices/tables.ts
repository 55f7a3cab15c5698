import type { NoticeAudience } from '@resort-taxi/domain/contract/notices.ts';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    notices: {
      id: string;
      number: GeneratedAlways<number>;
      audience: NoticeAudience;
      text: string;
      frenchText: string;
      postedAt: Date;
      endsAt: Date;
      /** True once connected apps were told that the notice ended. */
      isEndAnnounced: Generated<boolean>;
    };
  }
}

export const migrations: Migrations = {
  '001-80-notices': `
    create table notices (
      id uuid primary key,
      number bigint generated always as identity unique,
      audience text not null check (audience in ('riders', 'drivers', 'both')),
      text text not null,
      french_text text not null,
      posted_at timestamptz not null,
      ends_at timestamptz not null,
      is_end_announced boolean not null default false
    );
    create index on notices (ends_at);
    create index unannounced_notice_ends on notices (ends_at) where not is_end_announced;
  `,
};
