import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type {
  DateRange,
  DriverStatement,
  DriverTotals,
  SeriesQuery,
} from '@resort-taxi/domain/contract/reports.ts';
import { selectLedgerSums, summarizeLedger } from '../billing/ledger.ts';
import type { Caller, Scope } from '../platform/context.ts';
import type { CsvColumn } from './csv.ts';
import { ledgerTotalsColumns, readRevenue } from './revenue.ts';
import { isInRange } from './town-dates.ts';

export const driverTotalsColumns: CsvColumn<DriverTotals>[] = [
  { header: 'cab', getValue: (row) => row.cabNumber },
  { header: 'driver', getValue: (row) => row.driverName },
  { header: 'driver_id', getValue: (row) => row.driverId },
  ...ledgerTotalsColumns,
];

function listDrivers(
  { db }: Scope,
  driverIds: string[],
): Promise<Pick<DriverTotals, 'driverId' | 'driverName' | 'cabNumber'>[]> {
  return db
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'drivers.userId')
    .select(['users.id as driverId', 'users.name as driverName', 'cabNumber'])
    .where((row) => row('users.id', '=', row.fn.any(row.val(driverIds))))
    .orderBy('cabNumber')
    .orderBy('users.name')
    .execute();
}

/** Lists the drivers who have ledger entries in the range. */
export async function listDriverTotals(scope: Scope, range: DateRange): Promise<DriverTotals[]> {
  const sums = await selectLedgerSums(scope)
    .select('driverId')
    .where(isInRange('at', range))
    .groupBy('driverId')
    .execute();
  const drivers = await listDrivers(
    scope,
    sums.flatMap(({ driverId }) => driverId ?? []),
  );
  return drivers.map((driver) => ({
    ...driver,
    ...summarizeLedger(sums.filter(({ driverId }) => driverId === driver.driverId)),
  }));
}

export async function readDriverStatement(
  scope: Scope,
  caller: Caller,
  driverId: string,
  query: SeriesQuery,
): Promise<DriverStatement> {
  const [driver] = await listDrivers(scope, [driverId]);
  const isAllowed = caller.isManager || caller.id === driverId;
  if (!driver || !isAllowed) throw new Refusal(generalRefusals.not_found);
  return { ...driver, ...(await readRevenue(scope, query, driverId)) };
}
