import type { RowErrors } from '@resort-taxi/domain/contract/places.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import { getLabelKey } from '@resort-taxi/domain/places/place-text.ts';
import { mapColumns } from './columns.ts';
import { parseRow, type RowFields } from './parse-row.ts';
import { readTable } from './read-table.ts';
import { importText, type ImportText } from './text.ts';

const MAX_LISTED_ERRORS = 100;
const MAX_ERRORS_IN_MESSAGE = 3;

export interface ParsedPlaces {
  rows: { row: number; labelKey: string; fields: RowFields }[];
  ignoredColumns: string[];
}

/** `errors` are already in the caller's language, so the message is too. */
function createRowsRefusal(errors: RowErrors['errors'], text: ImportText): Refusal {
  const firstErrors = errors
    .slice(0, MAX_ERRORS_IN_MESSAGE)
    .map(({ row, message }) => text.inRow(row, message));
  const message = [text.invalidRows(errors.length), ...firstErrors].join('. ');
  const details: RowErrors = {
    errorCount: errors.length,
    errors: errors.slice(0, MAX_LISTED_ERRORS),
  };
  return new Refusal({ code: 'invalid_rows', status: 422, en: message, fr: message }, details);
}

/** Parses every row of `file`, or throws a refusal that names what is wrong. */
export function parsePlacesCsv(file: Buffer, language: Language): ParsedPlaces {
  const text = importText[language];
  const { titleRows, header, dataRows } = readTable(file);
  const columns = mapColumns(header);

  // Sorting a sheet can move its header below some places, which must not be skipped as titles.
  const errors = titleRows
    .filter(({ cells }) => 'fields' in parseRow(cells, columns, text))
    .map(({ row }) => ({ row, message: text.aboveHeader }));

  const rowsByKey = new Map<string, ParsedPlaces['rows'][number]>();
  for (const { row, cells } of dataRows) {
    const result = parseRow(cells, columns, text);
    if ('error' in result) {
      errors.push({ row, message: result.error });
      continue;
    }
    const { fields } = result;
    const labelKey = getLabelKey(fields.label);
    const duplicate = rowsByKey.get(labelKey);
    if (duplicate) errors.push({ row, message: text.duplicateLabel(fields.label, duplicate.row) });
    else rowsByKey.set(labelKey, { row, labelKey, fields });
  }

  if (errors.length > 0) throw createRowsRefusal(errors, text);
  return { rows: [...rowsByKey.values()], ignoredColumns: columns.ignoredNames };
}
