import type { Advice } from '@resort-taxi/domain/dispatch/advice.ts';
import type { Json, Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    /** One row for each cab that was idle at the last update. */
    standAdvice: {
      driverId: string;
      /** Null means that the cab should stay where it is. */
      advice: Json<Advice | null>;
    };
    /** Exactly one row. The process that advances `dueAt` runs the update. */
    standAdviceSchedule: { dueAt: Date };
  }
}

export const migrations: Migrations = {
  '001-78-positioning': `
    create table stand_advice (
      driver_id uuid primary key references drivers on delete cascade,
      advice jsonb
    );
    create table stand_advice_schedule (due_at timestamptz not null);
    insert into stand_advice_schedule values ('epoch');
  `,
};
