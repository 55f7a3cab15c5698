import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import {
  getCsvFilename,
  type DateRange,
  type ListQuery,
} from '@resort-taxi/domain/contract/reports.ts';
import { formatDollars } from '@resort-taxi/domain/money.ts';
import { getTownTime, townDate } from '@resort-taxi/domain/time.ts';
import { stringify, type Options } from 'csv-stringify/sync';
import { LRUCache } from 'lru-cache';
import type { Scope } from '../platform/context.ts';
import type { FileAnswer } from '../platform/http/serve.ts';

/** Rows per query, which bounds an export's memory. */
export const EXPORT_BATCH_SIZE = 1000;
/** Bounds how long formatting blocks the event loop at a time. */
const ROWS_PER_CHUNK = 100;

export interface CsvColumn<Row> {
  header: string;
  getValue: (row: Row) => string | number | boolean | null | undefined;
  /** The value is in cents and is written in dollars. */
  isMoney?: boolean;
}

export type ListRows<Row> = (scope: Scope, query: ListQuery) => Promise<Page<Row>>;

type Batches<Row> = Iterable<Row[]> | AsyncIterable<Row[]>;

/** From "YYYY-MM-DDTHH" in UTC to "YYYY-MM-DD HH". The town's UTC offset is in whole hours. */
const townHourByUtcHour = new LRUCache<string, string>({
  max: 100,
  memoMethod(utcHour) {
    const instant = new Date(`${utcHour}:00Z`);
    return `${townDate(instant)} ${getTownTime(instant).slice(0, 2)}`;
  },
});

/**
 * Formats an ISO instant in UTC as "YYYY-MM-DD HH:mm:ss" in town time, which Excel parses as a date.
 * Each hour is converted once, because a `Date` for every timestamp would dominate an export.
 */
export function formatTownTimestamp(instant: string | null): string | null {
  if (instant === null) return null;
  return townHourByUtcHour.memo(instant.slice(0, 13)) + instant.slice(13, 19);
}

/** Reads a list page by page, so a slow download holds no database connection. */
export async function* readBatches<Row>(
  scope: Scope,
  listRows: ListRows<Row>,
  range: DateRange,
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const page = await listRows(scope, { ...range, cursor, limit: EXPORT_BATCH_SIZE });
    yield page.items;
    cursor = page.next ?? undefined;
  } while (cursor);
}

async function* generateCsv<Row>(
  columns: CsvColumn<Row>[],
  batches: Batches<Row>,
): AsyncGenerator<string> {
  const options: Options = {
    record_delimiter: 'windows',
    // A custom record delimiter would otherwise leave a lone CR or LF in a field unquoted.
    quote_record_delimiter: true,
    // Prefixes text such as "=1+1" with an apostrophe. Negative numbers are exempt.
    escape_formulas: true,
    cast: {
      boolean: (value) => (value ? 'Y' : 'N'),
      number: (value, { index }) =>
        columns[index]?.isMoney ? formatDollars(value) : String(value),
    },
  };
  // Excel needs the byte-order mark to read the file as UTF-8.
  yield stringify([columns.map(({ header }) => header)], { ...options, bom: true });
  // The stream reads one batch ahead. Yielding to the event loop sends that query and receives its
  // rows, so PostgreSQL runs it while this batch is formatted.
  const prefetchedBatches: AsyncIterable<Row[]> = Readable.from(batches, { highWaterMark: 1 });
  for await (const rows of prefetchedBatches) {
    for (let start = 0; start < rows.length; start += ROWS_PER_CHUNK) {
      await setImmediate();
      const records = rows
        .slice(start, start + ROWS_PER_CHUNK)
        .map((row) => columns.map(({ getValue }) => getValue(row)));
      yield stringify(records, options);
    }
  }
}

export function createCsvFile<Row>(
  name: string,
  range: DateRange,
  columns: CsvColumn<Row>[],
  batches: Batches<Row>,
): FileAnswer {
  return {
    contentType: 'text/csv; charset=utf-8',
    filename: getCsvFilename(name, range),
    content: Readable.from(generateCsv(columns, batches), { objectMode: false }),
  };
}
