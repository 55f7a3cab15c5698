import type { ReportedPosition } from '@resort-taxi/domain/contract/safety.ts';
import type { Json, Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    emergencies: {
      id: string;
      userId: string;
      tripId: string | null;
      position: Json<ReportedPosition | null>;
      raisedAt: Date;
    };
  }
}

export const migrations: Migrations = {
  '001-76-emergencies': `
    create table emergencies (
      id uuid primary key,
      user_id uuid not null references users,
      trip_id uuid references trips,
      position jsonb,
      raised_at timestamptz not null
    );
    create index on emergencies (user_id);
    create index on emergencies (trip_id);
  `,
};
