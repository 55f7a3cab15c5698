import {
  MAX_ALIAS_COUNT,
  maxPlaceLengths,
  type PlaceFields,
} from '@resort-taxi/domain/contract/places.ts';
import type { Place } from '@resort-taxi/domain/geo.ts';
import { findPositionError, parseCoordinate } from '@resort-taxi/domain/places/coordinates.ts';
import { placeKinds } from '@resort-taxi/domain/places/known-place.ts';
import {
  getLabelKey,
  normalizePlaceText,
  parseAliases,
} from '@resort-taxi/domain/places/place-text.ts';
import { columnNames, type Columns, type Field } from './columns.ts';
import { unescapeFormula } from './formula-escape.ts';
import type { ImportText } from './text.ts';

/** A field is absent where the file has no column for it. */
export type RowFields = Place & Partial<PlaceFields>;

type RowResult = { fields: RowFields } | { error: string };

/** Control characters other than white space, and U+FFFD, which a wrong decoding leaves. */
const CORRUPT_CHARACTER = /[^\P{Cc}\s]|\ufffd/u;
const SPREADSHEET_ERROR = /^#(?:N\/A|[A-Z/0]+[!?])$/;

const maxCellLengths: Record<Field, number> = {
  label: maxPlaceLengths.label,
  lat: 40,
  lng: 40,
  kind: 40,
  area: maxPlaceLengths.area,
  aliases: MAX_ALIAS_COUNT * (maxPlaceLengths.alias + ', '.length),
  pickupNote: maxPlaceLengths.pickupNote,
};

function findCellError(field: Field, value: string, text: ImportText): string | null {
  const column = columnNames[field];
  if (value.length > maxCellLengths[field]) return text.tooLong(column, maxCellLengths[field]);
  if (CORRUPT_CHARACTER.test(value)) return text.corruptCharacter(column);
  if (SPREADSHEET_ERROR.test(value)) return text.spreadsheetError(column, value);
  return null;
}

function parseFields(values: Partial<Record<Field, string>>, text: ImportText): RowResult {
  const label = normalizePlaceText(values.label ?? '');
  if (!label) return { error: text.emptyCell(columnNames.label) };
  if (!values.lat) return { error: text.emptyCell(columnNames.lat) };
  if (!values.lng) return { error: text.emptyCell(columnNames.lng) };

  const lat = parseCoordinate(values.lat, 'lat');
  if (lat === null) return { error: text.notDegrees('lat', values.lat) };
  const lng = parseCoordinate(values.lng, 'lng');
  if (lng === null) return { error: text.notDegrees('lng', values.lng) };
  const positionError = findPositionError({ lat, lng });
  if (positionError) return { error: text.badPosition(positionError, lat, lng) };

  const fields: RowFields = { label, lat, lng };
  if (values.kind) {
    const kindKey = getLabelKey(values.kind);
    fields.kind = placeKinds.find((kind) => kind === kindKey);
    if (!fields.kind) return { error: text.unknownKind(values.kind) };
  }
  if (values.aliases !== undefined) {
    fields.aliases = parseAliases(values.aliases);
    const hasLongAlias = fields.aliases.some(({ length }) => length > maxPlaceLengths.alias);
    if (hasLongAlias || fields.aliases.length > MAX_ALIAS_COUNT) return { error: text.aliasLimit };
  }
  if (values.area !== undefined) fields.area = normalizePlaceText(values.area);
  if (values.pickupNote !== undefined) fields.pickupNote = normalizePlaceText(values.pickupNote);
  return { fields };
}

/** The fields of one row, or its first error. */
export function parseRow(cells: string[], columns: Columns, text: ImportText): RowResult {
  if (cells.length > columns.count)
    return { error: text.tooManyCells(cells.length, columns.count) };

  const values: Partial<Record<Field, string>> = {};
  for (const [field, index] of columns.indexes) {
    const value = unescapeFormula(cells[index] ?? '');
    const error = findCellError(field, value, text);
    if (error) return { error };
    values[field] = value;
  }
  return parseFields(values, text);
}
