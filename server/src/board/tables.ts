import type { Migrations } from '../platform/tables.ts';

export const migrations: Migrations = {
  '001-95-trip-search': String.raw`
    -- The words of a name, without case or accents. It is not marked parallel safe, because
    -- starting parallel workers takes longer than a search.
    create function to_name_vector(name text) returns tsvector
      language sql immutable as $$
        select to_tsvector('simple', regexp_replace(normalize(name, nfd), '[\u0300-\u036f]', '', 'g'))
      $$;
    create function normalize_plate(plate text) returns text
      language sql immutable parallel safe as $$ select upper(translate(plate, ' -', '')) $$;

    -- With fastupdate, each search would also scan a list of all the recent entries.
    create index on users using gin (to_name_vector(name)) with (fastupdate = off);
    create index on bookings using gin (to_name_vector(guest_name)) with (fastupdate = off)
      where guest_name is not null;
    create index on trips (normalize_plate(vehicle ->> 'plate'), number);
    create index on trips ((vehicle ->> 'cabNumber'), number);
  `,
};
