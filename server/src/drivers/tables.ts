import type { Verification } from '@resort-taxi/domain/contract/driver.ts';
import type { Vehicle } from '@resort-taxi/domain/contract/trip.ts';
import type { Generated } from 'kysely';
import type { Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    drivers: Vehicle & {
      userId: string;
      licenceNo: string;
      /** A path on the server. */
      photoUrl: string | null;
      verification: Generated<Verification>;
      verifiedAt: Date | null;
    };
    /** A driver is online while they have a shift with no end. */
    shifts: {
      id: Generated<number>;
      driverId: string;
      plate: string;
      startedAt: Date;
      endedAt: Date | null;
      /** Set during a break, in which the cab gets no offers. */
      breakStartedAt: Date | null;
    };
  }
}

export const migrations: Migrations = {
  '001-20-drivers': `
    create table drivers (
      user_id uuid primary key references users,
      cab_number integer not null,
      licence_no text not null,
      vehicle_make text not null,
      vehicle_colour text not null,
      plate text not null,
      seats integer not null,
      has_ski_rack boolean not null,
      has_ramp boolean not null,
      photo_url text,
      verification text not null default 'pending' check (verification in ('pending', 'verified', 'suspended')),
      verified_at timestamptz
    );

    create table shifts (
      id bigint generated always as identity primary key,
      driver_id uuid not null references drivers,
      plate text not null,
      started_at timestamptz not null,
      ended_at timestamptz,
      break_started_at timestamptz
    );
    create unique index one_open_shift_per_driver on shifts (driver_id) where ended_at is null;
    create index on shifts (driver_id, ended_at);
  `,
};
