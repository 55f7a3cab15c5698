import { driverFilters, fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import { useLocalSearchParams, useRouter } from 'expo-router';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { DataTable } from '../parts/data-table.tsx';
import { FilterChips } from '../parts/filter-chips.tsx';
import { HeaderButton } from '../parts/header-button.tsx';
import { Panel } from '../parts/panel.tsx';
import { SearchField } from '../parts/search-field.tsx';
import { useSearchParam } from '../parts/use-search-param.ts';
import { AddDriverDialog } from './add-driver-dialog.tsx';
import { profileText } from './profile-text.ts';
import { driversText } from './text.ts';
import { useDriverColumns } from './use-driver-columns.tsx';

export function DriversScreen(): ReactNode {
  const text = useText(driversText);
  const { add: addLabel } = useText(profileText);
  const router = useRouter();
  const { cab, driver, vehicle, status, documents, shift } = useDriverColumns();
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
      search={<SearchField {...fieldProps} label={text.search} />}
      actions={<HeaderButton label={addLabel} icon={Plus} onPress={() => setAdding(true)} />}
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
          columns={[cab, driver, vehicle, status, documents, shift]}
          compactLines={[
            [cab, driver, status],
            [vehicle, documents],
          ]}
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
