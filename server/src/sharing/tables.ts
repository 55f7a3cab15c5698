import type { Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    /** Keyed by booking, so that a link follows a replacement cab. Revoking deletes the row. */
    shareLinks: { bookingId: string; token: string };
  }
}

export const migrations: Migrations = {
  '001-75-share-links': `
    create table share_links (
      booking_id uuid primary key references bookings on delete cascade,
      token text not null unique
    );
  `,
};
