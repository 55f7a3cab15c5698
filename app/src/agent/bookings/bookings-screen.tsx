import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { addSeconds, DAY, townDate } from '@resort-taxi/domain/time.ts';
import { useLocalSearchParams, useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useNow } from '../../sync/use-now.ts';
import { usePages } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Column } from '../../ui/layout.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { DataTable } from '../parts/data-table.tsx';
import { FilterChips } from '../parts/filter-chips.tsx';
import { Panel } from '../parts/panel.tsx';
import { SearchField } from '../parts/search-field.tsx';
import { useSearchParam } from '../parts/use-search-param.ts';
import { useBookingColumns } from './booking-columns.tsx';
import { NewBookingButton } from './new-booking-button.tsx';
import { SnowMarginButton } from './snow-margin-button.tsx';
import { bookingsText } from './text.ts';

const days = ['all', 'today', 'tomorrow'] as const;

export function BookingsScreen(): ReactNode {
  const text = useText(bookingsText);
  const router = useRouter();
  const columns = useBookingColumns();
  const now = new Date(useNow(60_000));
  const params = useLocalSearchParams();
  const day = days.find((candidate) => candidate === params.day) ?? 'all';
  const { search, fieldProps } = useSearchParam();
  const dates = { all: undefined, today: townDate(now), tomorrow: townDate(addSeconds(now, DAY)) };
  const bookings = usePages(
    bookingRoutes.list,
    {
      query: { date: dates[day], search: search || undefined },
    },
    { keepPrevious: true },
  );

  return (
    <AgentPage
      title={text.title}
      subtitle={text.subtitle}
      scroll={false}
      actions={
        <>
          <SnowMarginButton />
          <Column style={{ width: 272, maxWidth: '100%' }}>
            <SearchField {...fieldProps} label={text.search} />
          </Column>
          <NewBookingButton />
        </>
      }
    >
      <Panel
        fill
        flush
        title={text.upcoming}
        actions={
          <FilterChips
            label={text.day}
            options={days.map((value) => ({ value, label: text.days[value] }))}
            value={day}
            onChange={(value) => router.setParams({ day: value })}
          />
        }
      >
        <DataTable
          label={text.upcoming}
          columns={columns}
          items={bookings.items}
          query={bookings}
          getKey={({ id }) => id}
          onPressRow={({ id }) => router.push(`/agent/bookings/${id}`)}
          empty={<EmptyState icon={CalendarClock} title={text.empty} message={text.emptyHint} />}
        />
      </Panel>
    </AgentPage>
  );
}
