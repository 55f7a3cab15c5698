import { countDays, getMonthRange } from '@resort-taxi/domain/calendar.ts';
import { id } from '@resort-taxi/domain/contract/fields.ts';
import {
  csvRoutes,
  dateRangeSchema,
  getCsvFilename,
  type SeriesQuery,
} from '@resort-taxi/domain/contract/reports.ts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { z } from 'zod';
import { billingText } from '../../billing/text.ts';
import { useTownDate } from '../../sync/use-town-date.ts';
import { useText } from '../../text/language.tsx';
import { Divider } from '../../ui/layout.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { DownloadButton } from '../parts/download-button.tsx';
import { FilterChips } from '../parts/filter-chips.tsx';
import { ManagersOnly } from '../parts/managers-only.tsx';
import { Panel } from '../parts/panel.tsx';
import { CreditNotesReport } from './credit-notes-report.tsx';
import { DateRangeForm } from './date-range-form.tsx';
import { DriversReport, DriverStatementReport } from './drivers-report.tsx';
import { ShiftLogReport, TripLogReport } from './log-reports.tsx';
import { ReceiptsReport } from './receipts-report.tsx';
import { RevenueReport } from './revenue-report.tsx';
import { reportText } from './text.ts';
import { UnservedReport } from './unserved-report.tsx';
import { WaitsReport } from './waits-report.tsx';

/** A longer range is grouped by month. */
const MAX_DAILY_RANGE_DAYS = 92;

const reportNameSchema = z.enum([
  'revenue',
  'receipts',
  'creditNotes',
  'drivers',
  'waits',
  'unserved',
  'trips',
  'shifts',
]);

const reportComponents: Record<
  z.infer<typeof reportNameSchema>,
  ComponentType<{ query: SeriesQuery }>
> = {
  revenue: RevenueReport,
  receipts: ReceiptsReport,
  creditNotes: CreditNotesReport,
  drivers: DriversReport,
  waits: WaitsReport,
  unserved: UnservedReport,
  trips: TripLogReport,
  shifts: ShiftLogReport,
};

const paramsSchema = z.object({
  report: reportNameSchema.catch('revenue'),
  driverId: id.optional().catch(undefined),
});

/** The report, dates and driver are URL parameters, so a reload or a shared link keeps them. */
export function ReportsScreen(): ReactNode {
  const text = useText(reportText);
  const { downloadCsv } = useText(billingText);
  const today = useTownDate();
  const params = useLocalSearchParams();
  const { report, driverId } = paramsSchema.parse(params);
  const range = dateRangeSchema.catch(getMonthRange(today)).parse(params);
  const query: SeriesQuery = {
    ...range,
    period: countDays(range) > MAX_DAILY_RANGE_DAYS ? 'month' : 'day',
  };
  const Report = reportComponents[report];

  const csvButton = driverId ? (
    <DownloadButton
      label={downloadCsv}
      route={csvRoutes.statement}
      input={{ params: { id: driverId }, query }}
      filename={getCsvFilename('statement', range)}
    />
  ) : (
    <DownloadButton
      label={downloadCsv}
      route={csvRoutes[report]}
      input={{ query }}
      filename={getCsvFilename(report, range)}
    />
  );
  return (
    <ManagersOnly>
      <AgentPage title={text.title} subtitle={text.timeNote} actions={csvButton}>
        <Panel>
          <FilterChips
            label={text.report}
            options={reportNameSchema.options.map((name) => ({
              value: name,
              label: text.names[name],
            }))}
            value={report}
            onChange={(name) => router.setParams({ report: name, driverId: undefined })}
          />
          <Divider />
          <DateRangeForm
            today={today}
            range={range}
            onChange={(dates) => router.setParams(dates)}
          />
        </Panel>
        {driverId ? (
          <DriverStatementReport driverId={driverId} query={query} />
        ) : (
          <Report query={query} />
        )}
      </AgentPage>
    </ManagersOnly>
  );
}
