import { csvRoutes, reportRoutes, type CsvRoute } from '@resort-taxi/domain/contract/reports.ts';
import { readConfig } from '../config/read-config.ts';
import type { Feature, Wiring } from '../platform/feature.ts';
import { creditNoteColumns, listCreditNotes } from './credit-notes.ts';
import { createCsvFile, readBatches, type CsvColumn, type ListRows } from './csv.ts';
import { driverTotalsColumns, listDriverTotals, readDriverStatement } from './driver-statements.ts';
import { createLicenseeColumns } from './licensee-columns.ts';
import { listReceipts, receiptColumns } from './receipts.ts';
import { readRevenue, revenueColumns } from './revenue.ts';
import { listShifts, shiftColumns } from './shift-log.ts';
import { migrations } from './tables.ts';
import { tripLogColumns } from './trip-log-columns.ts';
import { listTripLog } from './trip-log.ts';
import { listHourlyRequests, unservedColumns } from './unserved.ts';
import { readWaits, waitColumns } from './waits.ts';

function serveJsonReports({ context, serve }: Wiring): void {
  serve(reportRoutes.revenue, ({ query }) => readRevenue(context, query));
  serve(reportRoutes.drivers, async ({ query }) => ({
    items: await listDriverTotals(context, query),
  }));
  serve(reportRoutes.statement, ({ caller, params, query }) =>
    readDriverStatement(context, caller, params.id, query),
  );
  serve(reportRoutes.waits, ({ query }) => readWaits(context, query));
  serve(reportRoutes.unserved, async ({ query }) => ({
    items: await listHourlyRequests(context, query),
  }));
  serve(reportRoutes.receipts, ({ query }) => listReceipts(context, query));
  serve(reportRoutes.creditNotes, ({ query }) => listCreditNotes(context, query));
  serve(reportRoutes.trips, ({ query }) => listTripLog(context, query));
  serve(reportRoutes.shifts, ({ query }) => listShifts(context, query));
}

function serveSummaryExports({ context, serve }: Wiring): void {
  serve(csvRoutes.revenue, async ({ query }) => {
    const { periods } = await readRevenue(context, query);
    return createCsvFile('revenue', query, revenueColumns, [periods]);
  });
  serve(csvRoutes.drivers, async ({ query }) => {
    const drivers = await listDriverTotals(context, query);
    return createCsvFile('drivers', query, driverTotalsColumns, [drivers]);
  });
  serve(csvRoutes.statement, async ({ caller, params, query }) => {
    const { periods } = await readDriverStatement(context, caller, params.id, query);
    return createCsvFile('statement', query, revenueColumns, [periods]);
  });
  serve(csvRoutes.waits, async ({ query }) => {
    const { periods } = await readWaits(context, query);
    return createCsvFile('waits', query, waitColumns, [periods]);
  });
  serve(csvRoutes.unserved, async ({ query }) => {
    const hours = await listHourlyRequests(context, query);
    return createCsvFile('unserved', query, unservedColumns, [hours]);
  });
}

function serveListExports({ context, serve }: Wiring): void {
  function serveList<Row>(
    route: CsvRoute,
    name: string,
    columns: CsvColumn<Row>[],
    listRows: ListRows<Row>,
  ): void {
    serve(route, ({ query }) =>
      Promise.resolve(createCsvFile(name, query, columns, readBatches(context, listRows, query))),
    );
  }
  serveList(csvRoutes.receipts, 'receipts', receiptColumns, listReceipts);
  serveList(csvRoutes.creditNotes, 'credit-notes', creditNoteColumns, listCreditNotes);
}

function serveLogExports({ context, serve }: Wiring): void {
  async function addLicenseeColumns<Row>(columns: CsvColumn<Row>[]): Promise<CsvColumn<Row>[]> {
    const { licensee } = await readConfig(context);
    return [...columns, ...createLicenseeColumns(licensee)];
  }
  serve(csvRoutes.trips, async ({ query }) => {
    const columns = await addLicenseeColumns(tripLogColumns);
    return createCsvFile('trips', query, columns, readBatches(context, listTripLog, query));
  });
  serve(csvRoutes.shifts, async ({ query }) => {
    const columns = await addLicenseeColumns(shiftColumns);
    return createCsvFile('shifts', query, columns, readBatches(context, listShifts, query));
  });
}

export const reports: Feature = {
  migrations,
  wire(wiring) {
    serveJsonReports(wiring);
    serveSummaryExports(wiring);
    serveListExports(wiring);
    serveLogExports(wiring);
  },
};
