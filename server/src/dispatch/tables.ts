import type { Generated } from 'kysely';
import type { Migrations } from '../platform/tables.ts';

export type OfferOutcome = 'accepted' | 'declined' | 'lapsed' | 'withdrawn';

declare module '../platform/tables.ts' {
  interface Tables {
    offers: {
      id: Generated<number>;
      tripId: string;
      driverId: string;
      offeredAt: Date;
      expiresAt: Date;
      /** Null while the offer is live. */
      outcome: OfferOutcome | null;
    };
  }
}

export const migrations: Migrations = {
  '001-70-dispatch': `
    create table offers (
      id bigint generated always as identity primary key,
      trip_id uuid not null references trips,
      driver_id uuid not null references drivers,
      offered_at timestamptz not null,
      expires_at timestamptz not null,
      outcome text check (outcome in ('accepted', 'declined', 'lapsed', 'withdrawn'))
    );
    create unique index one_live_offer_per_trip on offers (trip_id) where outcome is null;
    create unique index one_live_offer_per_driver on offers (driver_id) where outcome is null;
    create index on offers (trip_id);
  `,
};
