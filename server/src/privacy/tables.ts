import type { Migrations } from '../platform/tables.ts';

export const migrations: Migrations = {
  '001-90-privacy': `
    create index on users (deleted_at) where deleted_at is not null;
  `,
};
