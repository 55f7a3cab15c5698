import { agentTripRoutes, type TripSearch } from '@resort-taxi/domain/contract/agent-trips.ts';
import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { usePages } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { CellText } from '../parts/cell-text.tsx';
import { DataTable, type TableColumn } from '../parts/data-table.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { partsText } from '../parts/text.ts';
import { TimestampCell } from '../parts/timestamp-cell.tsx';
import { agentTripText } from './text.ts';
import { useTripColumns } from './use-trip-columns.tsx';

export function TripResults(query: Pick<TripSearch, 'q' | 'field' | 'date'>): ReactNode {
  const text = useText(agentTripText);
  const { cabName } = useText(partsText);
  const format = useFormat();
  const router = useRouter();
  const trips = usePages(agentTripRoutes.search, { query });
  const { number, status, rider, stops } = useTripColumns();
  const requested: TableColumn<TripSummary> = {
    title: text.requested,
    width: 110,
    render: ({ requestedAt }) => <TimestampCell instant={requestedAt} />,
  };
  const cab: TableColumn<TripSummary> = {
    title: text.driver,
    flex: 1.2,
    render: ({ driver }) =>
      driver ? (
        <CellText
          primary={driver.name}
          secondary={joinDetails(cabName(driver.cabNumber), driver.plate)}
        />
      ) : (
        '–'
      ),
  };
  const total: TableColumn<TripSummary> = {
    title: text.total,
    width: 72,
    align: 'right',
    render: ({ totalCents }) => (totalCents === null ? '–' : format.money(totalCents)),
  };
  return (
    <DataTable
      label={text.trips}
      columns={[
        { ...number, width: 64 },
        requested,
        { ...status, width: 136 },
        rider,
        stops,
        cab,
        total,
      ]}
      compactLines={[
        [stops, status],
        [requested, rider, total],
      ]}
      items={trips.items}
      query={trips}
      getKey={({ id }) => id}
      onPressRow={({ id }) => router.push(`/agent/trips/${id}`)}
      empty={<EmptyState icon={Search} title={text.noTrips} message={text.noTripsHint} />}
    />
  );
}
