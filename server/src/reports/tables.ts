import type { Migrations } from '../platform/tables.ts';

export const migrations: Migrations = {
  '001-90-reports': `
    create index shifts_by_driver_and_start on shifts (driver_id, started_at);
  `,
};
