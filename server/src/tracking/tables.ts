import type { Marker } from '@resort-taxi/domain/meter/marker.ts';
import type { Json, Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    /** A trip's track is its driver's fixes between two times, so it makes no difference which arrived first. */
    fixes: {
      driverId: string;
      at: Date;
      lat: number;
      lng: number;
      accuracyM: number | null;
      speedMps: number | null;
    };
    cabPositions: {
      driverId: string;
      marker: Json<Marker>;
      heading: number | null;
      seenAt: Date | null;
    };
  }
}

export const migrations: Migrations = {
  '001-30-tracking': `
    -- No foreign key: checking one would cost as much as the insert.
    create table fixes (
      driver_id uuid not null,
      at timestamptz(3) not null,
      lat double precision not null,
      lng double precision not null,
      accuracy_m double precision,
      speed_mps double precision,
      primary key (driver_id, at)
    );
    create index on fixes using brin (at);

    -- Every row is rewritten every few seconds; spare room keeps that within its page.
    create table cab_positions (
      driver_id uuid primary key references drivers,
      marker json not null,
      heading smallint,
      seen_at timestamptz(3)
    ) with (fillfactor = 40);
  `,
};
