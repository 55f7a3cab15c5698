import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { BookingRow } from '../../ride-options/booking-row.tsx';
import { usePages } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { ListDivider } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, FailedState, LoadingState } from '../../ui/states.tsx';
import { space } from '../../ui/tokens.ts';
import { VirtualList } from '../../ui/virtual-list';
import { reservationText } from './text.ts';

export function ReservationsScreen(): ReactNode {
  const text = useText(reservationText);
  const router = useRouter();
  return (
    <Screen
      title={text.listTitle}
      subtitle={text.listSubtitle}
      back="/ride"
      scroll={false}
      footer={
        <Button label={text.reserveRide} onPress={() => router.navigate('/reservations/new')} />
      }
    >
      <ReservationList />
    </Screen>
  );
}

function ReservationList(): ReactNode {
  const text = useText(reservationText);
  const router = useRouter();
  const { data, items, error, refetch, loadMore } = usePages(bookingRoutes.list, { query: {} });
  if (!data)
    return error ? <FailedState message={error.message} onRetry={refetch} /> : <LoadingState />;
  if (items.length === 0)
    return <EmptyState icon={CalendarClock} title={text.empty} message={text.emptyHint} />;
  return (
    <VirtualList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <BookingRow booking={item} onPress={() => router.navigate(`/reservations/${item.id}`)} />
      )}
      ItemSeparatorComponent={ListDivider}
      onEndReached={loadMore}
      contentContainerStyle={{ paddingHorizontal: space.gutter }}
    />
  );
}
