import { tripSearchFields, tripSearchSchema } from '@resort-taxi/domain/contract/agent-trips.ts';
import { useLocalSearchParams, useRouter } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { DateField } from '../../ui/date-field/date-field.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { ActionButton } from '../parts/action-button.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { FilterChips } from '../parts/filter-chips.tsx';
import { Panel } from '../parts/panel.tsx';
import { SearchField } from '../parts/search-field.tsx';
import { useSearchParam } from '../parts/use-search-param.ts';
import { agentTripText } from './text.ts';
import { TripResults } from './trip-results.tsx';

export function TripSearchScreen(): ReactNode {
  const text = useText(agentTripText);
  const router = useRouter();
  const { isWide, isDesktop } = useBreakpoints();
  const params = tripSearchSchema.safeParse(useLocalSearchParams());
  const { field, date } = params.data ?? tripSearchSchema.parse({});
  const { search, fieldProps } = useSearchParam();
  const [areFiltersOpen, setFiltersOpen] = useState(field !== 'all' || date !== undefined);

  const showsFilters = isWide || areFiltersOpen;
  const setDate = (value: string): void => router.setParams({ date: value || undefined });
  return (
    <AgentPage
      title={text.trips}
      scroll={false}
      actions={
        !isWide && (
          <ActionButton
            icon={SlidersHorizontal}
            label={text.filters}
            aria-expanded={areFiltersOpen}
            onPress={() => setFiltersOpen(!areFiltersOpen)}
          />
        )
      }
    >
      <Row wrap gap="md" align="flex-end">
        <Column style={{ flexGrow: 3, flexBasis: 280 }}>
          <SearchField {...fieldProps} label={text.search} autoFocus={isDesktop} />
        </Column>
        {showsFilters && (
          <Column style={{ width: isWide ? 320 : '100%' }}>
            <DateField size="desktop" label={text.date} value={date ?? ''} onChange={setDate} />
          </Column>
        )}
        {date && <ActionButton variant="link" label={text.anyDate} onPress={() => setDate('')} />}
      </Row>
      <Panel
        fill
        flush
        actions={
          showsFilters && (
            <FilterChips
              label={text.searchIn}
              options={tripSearchFields.map((value) => ({
                value,
                label: text.searchFields[value],
              }))}
              value={field}
              onChange={(value) => router.setParams({ field: value })}
            />
          )
        }
      >
        <TripResults q={search} field={field} date={date} />
      </Panel>
    </AgentPage>
  );
}
