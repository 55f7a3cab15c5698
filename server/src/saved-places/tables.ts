import type { Place } from '@resort-taxi/domain/geo.ts';
import type { Generated } from 'kysely';
import type { Json, Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    /** Either a reference to a listed place, which follows agents' edits, or the rider's own pin. */
    savedPlaces: {
      id: string;
      sequence: Generated<number>;
      userId: string;
      name: string;
      placeId: string | null;
      pin: Json<Place | null>;
    };
  }
}

export const migrations: Migrations = {
  '001-17-saved-places': `
    create table saved_places (
      id uuid primary key,
      sequence bigint generated always as identity,
      user_id uuid not null references users,
      name text not null,
      place_id uuid references places,
      pin jsonb,
      check (num_nonnulls(place_id, pin) = 1)
    );
    create index on saved_places (user_id);
  `,
};
