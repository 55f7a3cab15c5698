import type { PlaceFields } from '@resort-taxi/domain/contract/places.ts';
import { formatAliases } from '@resort-taxi/domain/places/place-text.ts';
import { stringify } from 'csv-stringify/sync';
import { columnNames } from './columns.ts';
import { escapeFormula } from './formula-escape.ts';

export function formatPlacesCsv(places: PlaceFields[]): string {
  return stringify(
    places.map((place) => ({ ...place, aliases: formatAliases(place.aliases) })),
    {
      // Excel reads a file without a byte-order mark in the system's legacy encoding.
      bom: true,
      header: true,
      columns: columnNames,
      record_delimiter: 'windows',
      // A spreadsheet in a French locale splits an unquoted cell at a semicolon.
      quoted_match: ';',
      cast: { string: escapeFormula },
    },
  );
}
