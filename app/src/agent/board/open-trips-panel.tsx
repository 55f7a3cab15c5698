import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import { openStatuses, type TripStatus } from '@resort-taxi/domain/trip.ts';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { DataTable, type TableColumn } from '../parts/data-table.tsx';
import { FilterChips } from '../parts/filter-chips.tsx';
import { Panel } from '../parts/panel.tsx';
import { agentTripText } from '../trips/text.ts';
import { useTripColumns } from '../trips/use-trip-columns.tsx';
import { SelectedTripActions } from './selected-trip-actions.tsx';
import { boardText } from './text.ts';
import { DriverCell, WaitingCell } from './trip-cells.tsx';

/** In a narrower window the table omits the trip number and the fare. */
const ALL_COLUMNS_MIN_WIDTH = 1400;

const filterNames = ['all', 'unassigned', 'pickup', 'inProgress'] as const;
type FilterName = (typeof filterNames)[number];

const filterStatuses: Record<FilterName, readonly TripStatus[]> = {
  all: openStatuses,
  unassigned: ['requested'],
  pickup: ['accepted', 'arriving', 'arrived'],
  inProgress: ['in_progress'],
};

interface OpenTripsPanelProps {
  trips: TripSummary[];
  silentDriverIds: string[];
  selectedTrip: TripSummary | undefined;
  /** Fills its parent and scrolls, instead of growing with its rows. */
  fill: boolean;
  onPressTrip: (trip: TripSummary) => void;
}

/** Memoized, because its parent renders on every batch of cab positions. */
export const OpenTripsPanel = memo(function OpenTripsPanel({
  trips,
  silentDriverIds,
  selectedTrip,
  fill,
  onPressTrip,
}: OpenTripsPanelProps): ReactNode {
  const text = useText(boardText);
  const tripText = useText(agentTripText);
  const format = useFormat();
  const hasAllColumns = useWindowDimensions().width >= ALL_COLUMNS_MIN_WIDTH;
  const router = useRouter();
  const params = useLocalSearchParams();
  const filterName = filterNames.find((name) => name === params.filter) ?? 'all';
  const filterTrips = (name: FilterName): TripSummary[] =>
    trips.filter(({ status }) => filterStatuses[name].includes(status));

  const { number: numberColumn, status, rider, stops } = useTripColumns();
  const driver: TableColumn<TripSummary> = {
    title: tripText.driver,
    width: 104,
    render: (trip) => (
      <DriverCell trip={trip} isSilent={silentDriverIds.some((id) => id === trip.driver?.id)} />
    ),
  };
  const waiting: TableColumn<TripSummary> = {
    title: text.waiting,
    width: 62,
    align: 'right',
    render: (trip) => <WaitingCell trip={trip} />,
  };
  const mainColumns = [status, rider, stops, driver, waiting];
  const fareColumn: TableColumn<TripSummary> = {
    title: tripText.estimate,
    width: 66,
    align: 'right',
    render: ({ estimateCents }) => (estimateCents === null ? '–' : format.money(estimateCents)),
  };

  return (
    <Panel
      flush
      fill={fill}
      title={text.openTrips}
      actions={
        <FilterChips
          label={text.filter}
          options={filterNames.map((name) => ({
            value: name,
            label: text.filters[name],
            count: filterTrips(name).length,
          }))}
          value={filterName}
          onChange={(filter) => router.setParams({ filter })}
        />
      }
      footer={
        <>
          {(hasAllColumns || !selectedTrip) && (
            <Text variant="caption" weight={500} color="muted">
              {text.sortOrder}
            </Text>
          )}
          {selectedTrip && <SelectedTripActions key={selectedTrip.bookingId} trip={selectedTrip} />}
        </>
      }
    >
      <DataTable
        label={text.openTrips}
        columns={hasAllColumns ? [numberColumn, ...mainColumns, fareColumn] : mainColumns}
        compactLines={[
          [stops, status],
          [rider, { ...driver, width: undefined }, { ...waiting, width: undefined, flex: 0.6 }],
        ]}
        items={filterTrips(filterName)}
        getKey={({ bookingId }) => bookingId}
        selectedKey={selectedTrip?.bookingId}
        onPressRow={onPressTrip}
        scroll={fill}
        empty={<EmptyState icon={Radar} title={text.noTrips} message={text.noTripsHint} />}
      />
    </Panel>
  );
});
