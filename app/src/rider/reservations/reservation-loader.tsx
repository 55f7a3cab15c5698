import type { Booking } from '@resort-taxi/domain/contract/bookings.ts';
import type { ReactNode } from 'react';
import { useRoutedBooking } from '../../ride-options/use-routed-booking.tsx';
import { useText } from '../../text/language.tsx';
import { Screen } from '../../ui/screen.tsx';
import { reservationText } from './text.ts';

export function ReservationLoader({
  children,
}: {
  children: (reservation: Booking) => ReactNode;
}): ReactNode {
  const text = useText(reservationText);
  const { booking, fallback } = useRoutedBooking(text.notFound);
  if (booking) return children(booking);
  return (
    <Screen title={text.title} back="/reservations">
      {fallback}
    </Screen>
  );
}
