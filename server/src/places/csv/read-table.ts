import { MAX_IMPORT_ROWS } from '@resort-taxi/domain/contract/places.ts';
import { CsvError, parse } from 'csv-parse/sync';
import { findMissingColumns } from './columns.ts';
import { createFileRefusal } from './text.ts';

const DELIMITERS = [',', ';', '\t'];
const LINE_ENDINGS = ['\r\n', '\n', '\r'];
/** The header must be within this many rows of the top. */
const HEADER_SEARCH_ROWS = 20;
const MAX_COLUMN_COUNT = 200;
/** Bounds the parser's work. It allows a blank line after every row. */
const MAX_LINE_COUNT = 50_000;

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, counting titles and blank rows. */
  row: number;
  cells: string[];
}

/** A file's non-blank rows, with trimmed cells. */
export interface Table {
  titleRows: TableRow[];
  header: string[];
  dataRows: TableRow[];
}

function decodeUtf8(file: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw createFileRefusal((text) => text.notUtf8);
  }
}

/** The delimiter that splits one of `lines` into the required column names. */
function findDelimiter(lines: string[]): string {
  let fewestMissing = findMissingColumns([]);
  for (const line of lines) {
    for (const delimiter of DELIMITERS) {
      const missing = findMissingColumns(line.split(delimiter, MAX_COLUMN_COUNT));
      if (missing.length === 0) return delimiter;
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  throw createFileRefusal((text) => text.missingColumns(fewestMissing));
}

function parseRecords(content: string, delimiter: string): string[][] {
  try {
    // Quotes stay strict: a relaxed parser merges the rows between two stray quotes into one cell.
    return parse(content, {
      delimiter,
      record_delimiter: LINE_ENDINGS,
      relax_column_count: true,
      trim: true,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + 1;
    throw createFileRefusal((text) => text.inRow(row, text.strayQuote));
  }
}

function toTableRow(record: string[], index: number): TableRow {
  const cellCount = record.findLastIndex((cell) => cell.trim() !== '') + 1;
  if (cellCount > MAX_COLUMN_COUNT) {
    throw createFileRefusal((text) => text.tooManyColumns(MAX_COLUMN_COUNT));
  }
  return { row: index + 1, cells: record.slice(0, cellCount).map((cell) => cell.trim()) };
}

export function readTable(file: Buffer): Table {
  const content = decodeUtf8(file).trimEnd();
  if (content === '') throw createFileRefusal((text) => text.emptyFile);
  const lines = content.split(/\r\n|\n|\r/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) throw createFileRefusal((text) => text.tooManyRows);

  const delimiter = findDelimiter(lines.slice(0, HEADER_SEARCH_ROWS));
  const rows = parseRecords(content, delimiter)
    .map(toTableRow)
    .filter(({ cells }) => cells.length > 0);
  const headerIndex = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .findIndex(({ cells }) => findMissingColumns(cells).length === 0);
  const header = rows[headerIndex]?.cells;
  // The names were found in the raw line, so quotes join them into one cell.
  if (!header) throw createFileRefusal((text) => text.singleColumn);

  const dataRows = rows.slice(headerIndex + 1);
  if (dataRows.length === 0) throw createFileRefusal((text) => text.noRows);
  if (dataRows.length > MAX_IMPORT_ROWS) throw createFileRefusal((text) => text.tooManyRows);
  return { titleRows: rows.slice(0, headerIndex), header, dataRows };
}
