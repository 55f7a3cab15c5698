import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { BookingRow } from '../../ride-options/booking-row.tsx';
import { usePages } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { reservationText } from './text.ts';

/** The rider's soonest undispatched reservation, or else one that was missed. */
export function NextReservation(): ReactNode {
  const router = useRouter();
  const { items } = usePages(bookingRoutes.list, { query: {} });
  const next =
    items.find(({ status }) => status === 'scheduled') ??
    items.find(({ status }) => status === 'missed');
  return (
    next && (
      <BookingRow booking={next} onPress={() => router.navigate(`/reservations/${next.id}`)} />
    )
  );
}

export function ReservationsButton(): ReactNode {
  const text = useText(reservationText);
  const router = useRouter();
  return (
    <IconButton
      icon={CalendarClock}
      label={text.listTitle}
      variant="floating"
      onPress={() => router.navigate('/reservations')}
    />
  );
}
