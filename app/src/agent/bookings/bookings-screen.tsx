import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { addSeconds, DAY, townDate } from '@resort-taxi/domain/time.ts';
import { useLocalSearchParams, useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useNow } from '../../sync/use-now.ts';
import { usePages } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { AgentPage } from '../parts/agent-page.tsx';
import { DataTable } from '../parts/data-table.tsx';
import { FilterChips } from '../parts/filter-chips.tsx';
import { Panel } from '../parts/panel.tsx';
import { SearchField } from '../parts/search-field.tsx';
import { useSearchParam } from '../parts/use-search-param.ts';
import { useBookingColumns } from './booking-columns.tsx';
import { NewBookingButton } from './new-booking-button.tsx';
import { SnowMarginButton } from './snow-margin-button.tsx';
import { SnowMarginPill } from './snow-margin-pill.tsx';
import { bookingsText } from './text.ts';

const days = ['all', 'today', 'tomorrow'] as const;

export function BookingsScreen(): ReactNode {
  const text = useText(bookingsText);
  const router = useRouter();
  const { isWide } = useBreakpoints();
  const { time, status, passenger, route, needs, promisedTo, fare } = useBookingColumns();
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
      search={<SearchField {...fieldProps} label={text.search} />}
      actions={
        <>
          <SnowMarginButton />
          <NewBookingButton />
        </>
      }
    >
      <SnowMarginPill />
      <Panel
        fill
        flush
        title={isWide ? text.upcoming : undefined}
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
          columns={[time, status, passenger, route, needs, promisedTo, fare]}
          compactLines={[
            [route, status],
            [time, passenger, promisedTo],
          ]}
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
