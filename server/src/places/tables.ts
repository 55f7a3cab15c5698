import { bundledPlaces } from '@resort-taxi/domain/places/bundled-places.ts';
import type { PlaceKind } from '@resort-taxi/domain/places/known-place.ts';
import { getLabelKey } from '@resort-taxi/domain/places/place-text.ts';
import type { Generated } from 'kysely';
import type { Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    places: {
      id: Generated<string>;
      label: string;
      /** From `getLabelKey`, because PostgreSQL's case folding depends on its locale. */
      labelKey: string;
      lat: number;
      lng: number;
      kind: PlaceKind;
      area: string;
      aliases: string[];
      pickupNote: string;
      retiredAt: Date | null;
    };
    /** One row. Writers of `places` lock it, and give it a new version. */
    placeList: { version: string };
  }
}

const seedRows = bundledPlaces.map((place) => ({ ...place, label_key: getLabelKey(place.label) }));

export const migrations: Migrations = {
  '001-16-places': `
    create table places (
      id uuid primary key default gen_random_uuid(),
      label text not null,
      label_key text collate "C" not null unique,
      lat double precision not null,
      lng double precision not null,
      kind text not null,
      area text not null,
      aliases text[] not null,
      pickup_note text not null default '',
      retired_at timestamptz
    );
    insert into places (label, label_key, lat, lng, kind, area, aliases)
      select label, label_key, lat, lng, kind, area, aliases
      from json_populate_recordset(null::places, $seed$${JSON.stringify(seedRows)}$seed$);

    create table place_list (version uuid not null);
    insert into place_list values (gen_random_uuid());
  `,
};
