import type { Generated } from 'kysely';
import type { Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    agentActions: {
      id: Generated<number>;
      at: Date;
      agentId: string;
      action: string;
      /** The user, trip or other row that was changed. */
      subjectId: string | null;
      reason: string | null;
    };
  }
}

export const migrations: Migrations = {
  '001-14-audit': `
    create table agent_actions (
      id bigint generated always as identity primary key,
      at timestamptz not null,
      agent_id uuid not null references users,
      action text not null,
      subject_id uuid,
      reason text
    );
    create index on agent_actions (subject_id);
  `,
};
