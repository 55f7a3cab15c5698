import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createCsvFile, EXPORT_BATCH_SIZE, formatTownTimestamp, readBatches } from './csv.ts';

const range = { from: '2027-01-01', to: '2027-01-31' };
const columns = [
  { header: 'label', getValue: (row) => row.label },
  { header: 'total', getValue: (row) => row.cents, isMoney: true },
];

const createStream = (batches) => createCsvFile('test', range, columns, batches).content;
const renderCsv = async (batches) => (await buffer(createStream(batches))).toString();

/** A paged list of `rowCount` rows that records the cursor of each call. */
function createPagedList(rowCount) {
  const cursors = [];
  async function listRows(_scope, { cursor = '0', limit }) {
    cursors.push(cursor);
    const end = Math.min(Number(cursor) + limit, rowCount);
    const items = Array(end - Number(cursor)).fill({ label: 'x'.repeat(100), cents: 1 });
    return { items, next: end < rowCount ? String(end) : null };
  }
  return { cursors, batches: readBatches(null, listRows, range) };
}

test.each([
  ['2027-01-15T17:04:05.999Z', '2027-01-15 10:04:05'],
  ['2027-01-01T06:59:59.000Z', '2026-12-31 23:59:59'],
  ['2027-01-01T07:00:00.000Z', '2027-01-01 00:00:00'],
])('%s is %s in town time', (instant, expected) => {
  expect(formatTownTimestamp(instant)).toBe(expected);
});

test('an empty export has a byte-order mark and a header', async () => {
  expect(await renderCsv([[]])).toBe('\ufefflabel,total\r\n');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  '%s stays text while a negative amount stays a number',
  async (label) => {
    expect(await renderCsv([[{ label, cents: -525 }]])).toContain(`\r\n'${label},-5.25\r\n`);
  },
);

test('a line break in a label cannot start a new row', async () => {
  expect(await renderCsv([[{ label: 'Café\n=1+1', cents: 0 }]])).toContain(
    '\r\n"Café\n=1+1",0.00\r\n',
  );
});

test('an export contains every page', async () => {
  const rowCount = 2 * EXPORT_BATCH_SIZE + 1;
  const csv = await renderCsv(createPagedList(rowCount).batches);
  expect(csv.trimEnd().split('\r\n')).toHaveLength(1 + rowCount);
});

test('an abandoned download stops reading pages', async () => {
  const { batches, cursors } = createPagedList(100 * EXPORT_BATCH_SIZE);
  const stream = createStream(batches);
  await once(stream, 'readable');
  stream.destroy();
  await once(stream, 'close');
  expect(cursors.length).toBeLessThanOrEqual(3);
});

test('a failed page query fails the download instead of truncating it', async () => {
  async function* generateBatches() {
    yield [{ label: 'First page', cents: 1 }];
    throw new Error('Connection lost');
  }
  await expect(renderCsv(generateBatches())).rejects.toThrow('Connection lost');
});
