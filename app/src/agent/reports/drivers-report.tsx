import {
  reportRoutes,
  type DriverTotals,
  type SeriesQuery,
} from '@resort-taxi/domain/contract/reports.ts';
import { CENTS_PER_DOLLAR } from '@resort-taxi/domain/money.ts';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { billingText } from '../../billing/text.ts';
import { useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { ActionButton } from '../parts/action-button.tsx';
import { CellText } from '../parts/cell-text.tsx';
import type { TableColumn } from '../parts/data-table.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { partsText } from '../parts/text.ts';
import { BarChart } from './parts/bar-chart.tsx';
import { useLedgerColumns } from './parts/columns.ts';
import { ReportContent } from './parts/report-content.tsx';
import { ReportTable } from './parts/report-table.tsx';
import { RevenueDetails } from './revenue-report.tsx';
import { reportText } from './text.ts';

export function DriversReport({ query }: { query: SeriesQuery }): ReactNode {
  const text = { ...useText(billingText), ...useText(reportText) };
  const { cabName } = useText(partsText);
  const { wholeMoney } = useFormat();
  const result = useRead(reportRoutes.drivers, { query });
  const columns: TableColumn<DriverTotals>[] = [
    {
      title: text.driver,
      flex: 2,
      render: (row) => <CellText primary={row.driverName} secondary={cabName(row.cabNumber)} />,
    },
    ...useLedgerColumns(),
  ];
  return (
    <ReportContent result={result}>
      {({ items }) => (
        <>
          {items.length > 0 && (
            <BarChart
              series={[
                { label: text.revenue, color: 'accent' },
                { label: text.tips, color: 'outline' },
              ]}
              bars={items.map((row) => ({
                key: row.driverId,
                label: cabName(row.cabNumber),
                values: [row.revenueCents, row.tipCents],
              }))}
              unit={CENTS_PER_DOLLAR}
              formatTick={wholeMoney}
            />
          )}
          <ReportTable
            label={text.names.drivers}
            columns={columns}
            items={items}
            getKey={({ driverId }) => driverId}
            onPressRow={({ driverId }) => router.setParams({ driverId })}
          />
        </>
      )}
    </ReportContent>
  );
}

export function DriverStatementReport({
  driverId,
  query,
}: {
  driverId: string;
  query: SeriesQuery;
}): ReactNode {
  const text = useText(reportText);
  const { cabName } = useText(partsText);
  const result = useRead(reportRoutes.statement, { params: { id: driverId }, query });
  return (
    <>
      <Row wrap gap="lg">
        <ActionButton
          icon={ArrowLeft}
          label={text.allDrivers}
          onPress={() => router.setParams({ driverId: undefined })}
        />
        {result.data && (
          <Text variant="heading" heading={2}>
            {joinDetails(result.data.driverName, cabName(result.data.cabNumber))}
          </Text>
        )}
      </Row>
      <ReportContent result={result}>
        {(statement) => <RevenueDetails revenue={statement} query={query} />}
      </ReportContent>
    </>
  );
}
