import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import type { ListQuery, ShiftRow } from '@resort-taxi/domain/contract/reports.ts';
import type { Scope } from '../platform/context.ts';
import { numberInCursor, toPage } from '../platform/paging.ts';
import { formatTownTimestamp, type CsvColumn } from './csv.ts';
import { getRangeBounds } from './town-dates.ts';

/** Not stored per driver: a BC taxi and its driver are both licensed in the province. */
const JURISDICTION = 'BC';

export const shiftColumns: CsvColumn<ShiftRow>[] = [
  { header: 'shift_id', getValue: (row) => row.id },
  { header: 'driver', getValue: (row) => row.driverName },
  { header: 'licence_number', getValue: (row) => row.licenceNo },
  { header: 'licence_jurisdiction', getValue: () => JURISDICTION },
  { header: 'plate', getValue: (row) => row.plate },
  { header: 'plate_jurisdiction', getValue: () => JURISDICTION },
  { header: 'started_at', getValue: (row) => formatTownTimestamp(row.startedAt) },
  { header: 'ended_at', getValue: (row) => formatTownTimestamp(row.endedAt) },
];

export async function listShifts({ db }: Scope, query: ListQuery): Promise<Page<ShiftRow>> {
  const { start, end } = getRangeBounds(query);
  const rows = await db
    .selectFrom('shifts')
    .innerJoin('drivers', 'drivers.userId', 'shifts.driverId')
    .innerJoin('users', 'users.id', 'shifts.driverId')
    .select(['shifts.id', 'shifts.plate', 'shifts.startedAt', 'shifts.endedAt'])
    .select(['shifts.driverId', 'users.name as driverName', 'cabNumber', 'licenceNo'])
    .where('shifts.startedAt', '<', end)
    .where((row) => row('shifts.endedAt', 'is', null).or('shifts.endedAt', '>=', start))
    .where('shifts.id', '>', numberInCursor(query.cursor ?? '0'))
    .orderBy('shifts.id')
    .limit(query.limit + 1)
    .execute();
  const shifts = rows.map((row) => ({
    ...row,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
  }));
  return toPage(shifts, query.limit, ({ id }) => id);
}
