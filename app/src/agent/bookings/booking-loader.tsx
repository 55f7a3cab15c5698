import type { Booking } from '@resort-taxi/domain/contract/bookings.ts';
import type { ReactNode } from 'react';
import { useRoutedBooking } from '../../ride-options/use-routed-booking.tsx';
import { useText } from '../../text/language.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { bookingsText } from './text.ts';

export function BookingLoader({
  children,
}: {
  children: (booking: Booking) => ReactNode;
}): ReactNode {
  const text = useText(bookingsText);
  const { booking, fallback } = useRoutedBooking(text.notFound);
  if (booking) return children(booking);
  return (
    <AgentPage title={text.booking} back="/agent/bookings">
      {fallback}
    </AgentPage>
  );
}
