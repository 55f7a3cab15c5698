import { placeRoutes, type StoredPlace } from '@resort-taxi/domain/contract/places.ts';
import { useLocalSearchParams, useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { usePlaceList } from '../../places/use-places.ts';
import { useRead } from '../../sync/use-read.ts';
import { useMe } from '../../sync/use-session.ts';
import { useText } from '../../text/language.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { AgentPage } from '../parts/agent-page.tsx';
import { CellText } from '../parts/cell-text.tsx';
import { DataTable, type TableColumn } from '../parts/data-table.tsx';
import { FilterChips } from '../parts/filter-chips.tsx';
import { HeaderButton } from '../parts/header-button.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { SearchField } from '../parts/search-field.tsx';
import { useSearchParam } from '../parts/use-search-param.ts';
import { ExportButton } from './export-button.tsx';
import { PlacesMap } from './places-map.tsx';
import { agentPlacesText } from './text.ts';
import { useFilteredPlaces } from './use-filtered-places.ts';

const statuses = ['active', 'retired'] as const;

export function PlacesScreen(): ReactNode {
  const text = useText(agentPlacesText);
  const router = useRouter();
  const { isWide } = useBreakpoints();
  const { search, fieldProps } = useSearchParam();
  const status = useLocalSearchParams().status === 'retired' ? 'retired' : 'active';
  const lists = { active: usePlaceList(), retired: useRead(placeRoutes.listRetired, {}) };
  const places = useFilteredPlaces(lists[status].data?.items, search);

  const columns: TableColumn<StoredPlace>[] = [
    {
      title: text.place,
      flex: 2,
      render: (place) => (
        <CellText
          primary={place.label}
          secondary={joinDetails(text.kinds[place.kind], place.area)}
        />
      ),
    },
    { title: text.pickupNote, flex: 1.4, render: (place) => place.pickupNote || '–' },
  ];
  const emptyText =
    status === 'retired' && !search
      ? { title: text.noRetired, message: text.noRetiredHint }
      : { title: text.noMatch, message: text.noMatchHint };
  const filters = (
    <>
      <Column style={{ flexGrow: 1, flexBasis: 180 }}>
        <SearchField {...fieldProps} label={text.search} />
      </Column>
      <FilterChips
        label={text.status}
        options={statuses.map((value) => ({
          value,
          label: text[value],
          count: lists[value].data?.items.length,
        }))}
        value={status}
        onChange={(value) => router.setParams({ status: value })}
      />
    </>
  );

  return (
    <AgentPage title={text.title} scroll={false} actions={<PageActions />}>
      <Row fill gap="lg" align="stretch">
        <Panel fill flush actions={filters} style={isWide && { maxWidth: 520 }}>
          <DataTable
            label={text.title}
            columns={columns}
            items={places}
            getKey={(place) => place.id}
            query={lists[status]}
            empty={<EmptyState icon={MapPin} {...emptyText} />}
            onPressRow={(place) => router.navigate(`/agent/places/${place.id}`)}
          />
        </Panel>
        {isWide && <PlacesMap places={places} fitsPlaces={search !== '' || status === 'retired'} />}
      </Row>
    </AgentPage>
  );
}

function PageActions(): ReactNode {
  const text = useText(agentPlacesText);
  const router = useRouter();
  const { isManager } = useMe();
  return (
    <>
      <ExportButton />
      {isManager && (
        <HeaderButton
          label={text.importCsv}
          icon={Upload}
          variant="outline"
          onPress={() => router.navigate('/agent/places/import')}
        />
      )}
      <HeaderButton
        label={text.add}
        icon={Plus}
        onPress={() => router.navigate('/agent/places/new')}
      />
    </>
  );
}
