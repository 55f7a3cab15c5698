import type { PlaceFields } from '@resort-taxi/domain/contract/places.ts';
import { getLabelKey } from '@resort-taxi/domain/places/place-text.ts';
import { createFileRefusal } from './text.ts';

export type Field = keyof PlaceFields;

/** The header of each field, in the order of the export. */
export const columnNames: Record<Field, string> = {
  label: 'label',
  lat: 'lat',
  lng: 'lng',
  kind: 'kind',
  area: 'area',
  aliases: 'other_names',
  pickupNote: 'pickup_note',
};

/** Normalised. A bare "notes" is no synonym: it may hold remarks that riders must not see. */
const synonyms: Partial<Record<Field, string[]>> = {
  label: ['name', 'place', 'placename', 'nom', 'lieu'],
  lat: ['latitude'],
  lng: ['longitude', 'lon', 'long'],
  aliases: ['aliases', 'autresnoms'],
};

const MAX_HEADER_LENGTH = 100;
const requiredFields: Field[] = ['label', 'lat', 'lng'];

export interface Columns {
  indexes: Map<Field, number>;
  /** The number of cells up to the last named one. */
  count: number;
  ignoredNames: string[];
}

/** "Pick-up note" and "Latitude (deg)" become "pickupnote" and "latitude". */
function normalizeHeader(cell: string): string {
  return getLabelKey(cell.slice(0, MAX_HEADER_LENGTH)).replace(/\(.*\)|[^a-z\d]/g, '');
}

/** The cells that carry the field's own name or, where none does, a synonym. */
function findColumnIndexes(names: string[], field: Field): number[] {
  const findIndexes = (accepted: string[] = []): number[] =>
    names.flatMap((name, index) => (accepted.includes(name) ? [index] : []));
  const exactIndexes = findIndexes([normalizeHeader(columnNames[field])]);
  return exactIndexes.length > 0 ? exactIndexes : findIndexes(synonyms[field]);
}

/** The names of the required columns that `cells` lacks. A header row lacks none. */
export function findMissingColumns(cells: string[]): string[] {
  const names = cells.map(normalizeHeader);
  return requiredFields
    .filter((field) => findColumnIndexes(names, field).length === 0)
    .map((field) => columnNames[field]);
}

export function mapColumns(header: string[]): Columns {
  const names = header.map(normalizeHeader);
  const indexes = new Map<Field, number>();
  for (const field of Object.keys(columnNames) as Field[]) {
    const [index, ...duplicates] = findColumnIndexes(names, field);
    if (duplicates.length > 0) {
      throw createFileRefusal((text) => text.duplicateColumn(columnNames[field]));
    }
    if (index !== undefined) indexes.set(field, index);
  }
  const mappedIndexes = [...indexes.values()];
  return {
    indexes,
    count: header.findLastIndex(Boolean) + 1,
    ignoredNames: header.filter((name, index) => name && !mappedIndexes.includes(index)),
  };
}
