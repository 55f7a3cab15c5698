import {
  driverFilters,
  fleetRoutes,
  type FleetDriver,
} from '@resort-taxi/domain/contract/fleet.ts';
import { useLocalSearchParams, useRouter } from 'expo-router';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { CellText } from '../parts/cell-text.tsx';
import { DataTable, type TableColumn } from '../parts/data-table.tsx';
import { FilterChips } from '../parts/filter-chips.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { SearchField } from '../parts/search-field.tsx';
import { useSearchParam } from '../parts/use-search-param.ts';
import { AddDriverDialog } from './add-driver-dialog.tsx';
import {
  DocumentSummaryPill,
  formatContact,
  getDisplayName,
  useEquipmentFormatter,
  VerificationPill,
} from './driver-summary.tsx';
import { profileText } from './profile-text.ts';
import { driversText } from './text.ts';

function useColumns(): TableColumn<FleetDriver>[] {
  const text = useText(driversText);
  const formatEquipment = useEquipmentFormatter();
  return [
    { title: text.cab, width: 44, render: ({ cabNumber }) => cabNumber },
    {
      title: text.driver,
      flex: 2,
      render: (driver) => (
        <CellText
          primary={getDisplayName(driver)}
          secondary={driver.name && formatContact(driver)}
        />
      ),
    },
    {
      title: text.vehicle,
      flex: 3,
      render: (driver) => (
        <CellText
          primary={joinDetails(driver.plate, driver.vehicleMake)}
          secondary={joinDetails(driver.vehicleColour, formatEquipment(driver))}
        />
      ),
    },
    { title: text.status, width: 110, render: (driver) => <VerificationPill driver={driver} /> },
    {
      title: text.documents,
      width: 130,
      render: (driver) => <DocumentSummaryPill driver={driver} />,
    },
    {
      title: text.shift,
      width: 90,
      render: ({ duty }) => (
        <CellText primary={text.duty[duty]} color={duty === 'offline' ? 'muted' : 'ink'} />
      ),
    },
  ];
}

export function DriversScreen(): ReactNode {
  const text = useText(driversText);
  const { add: addLabel } = useText(profileText);
  const router = useRouter();
  const columns = useColumns();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = driverFilters.find((candidate) => candidate === params.filter) ?? 'all';
  const { search, fieldProps } = useSearchParam();
  const [isAdding, setAdding] = useState(false);
  const drivers = usePages(fleetRoutes.list, { query: { search, filter } }, { keepPrevious: true });
  const isFiltered = filter !== 'all' || search !== '';

  return (
    <AgentPage
      title={text.title}
      scroll={false}
      actions={
        <>
          <Column style={{ width: 340, maxWidth: '100%' }}>
            <SearchField {...fieldProps} label={text.search} />
          </Column>
          <Button label={addLabel} icon={Plus} size="desktop" onPress={() => setAdding(true)} />
        </>
      }
    >
      <Panel
        fill
        flush
        actions={
          <FilterChips
            label={text.filter}
            options={driverFilters.map((value) => ({ value, label: text.filters[value] }))}
            value={filter}
            onChange={(value) => router.setParams({ filter: value })}
          />
        }
      >
        <DataTable
          label={text.title}
          columns={columns}
          items={drivers.items}
          getKey={({ userId }) => userId}
          query={drivers}
          onPressRow={({ userId }) => router.push(`/agent/drivers/${userId}`)}
          empty={
            <EmptyState
              icon={CarTaxiFront}
              title={isFiltered ? text.noMatch : text.noDrivers}
              message={isFiltered ? text.noMatchHint : text.noDriversHint}
            />
          }
        />
      </Panel>
      {isAdding && <AddDriverDialog onClose={() => setAdding(false)} />}
    </AgentPage>
  );
}
