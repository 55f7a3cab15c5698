import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { addSeconds, DAY, townDate } from '@resort-taxi/domain/time.ts';
import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useNow } from '../../sync/use-now.ts';
import { usePages } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { DataTable } from '../parts/data-table.tsx';
import { FilterChips } from '../parts/filter-chips.tsx';
import { KeyCap } from '../parts/key-cap.tsx';
import { Panel } from '../parts/panel.tsx';
import { useBookingColumns } from './booking-columns.tsx';
import { SnowMarginButton } from './snow-margin-button.tsx';
import { bookingsText } from './text.ts';

const days = ['all', 'today', 'tomorrow'] as const;

export function BookingsScreen(): ReactNode {
  const text = useText(bookingsText);
  const router = useRouter();
  const columns = useBookingColumns();
  const now = new Date(useNow(60_000));
  const [day, setDay] = useState<(typeof days)[number]>('all');
  const [search, setSearch] = useState('');
  const dates = { all: undefined, today: townDate(now), tomorrow: townDate(addSeconds(now, DAY)) };
  const bookings = usePages(bookingRoutes.list, {
    query: { date: dates[day], search: search.trim() || undefined },
  });

  return (
    <AgentPage
      title={text.title}
      subtitle={text.subtitle}
      scroll={false}
      actions={
        <>
          <SnowMarginButton />
          <TextField
            role="searchbox"
            hideLabel
            label={text.search}
            placeholder={text.search}
            icon={Search}
            size="desktop"
            maxLength={100}
            value={search}
            onChangeText={setSearch}
          />
          <Button
            label={text.newBooking}
            icon={Plus}
            size="desktop"
            trailing={<KeyCap label="N" color="onAccent" />}
            onPress={() => router.navigate('/agent/bookings/new')}
          />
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
            onChange={setDay}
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
