import type { Booking } from '@resort-taxi/domain/contract/bookings.ts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useFormat } from '../text/format.ts';
import { ListRow } from '../ui/list-row.tsx';
import { BookingStatusPill } from './booking-status-pill.tsx';

export function BookingRow({
  booking,
  onPress,
}: {
  booking: Booking;
  onPress: () => void;
}): ReactNode {
  const format = useFormat();
  const isOnSchedule = booking.status === 'scheduled' && !booking.problem;
  return (
    <ListRow
      icon={CalendarClock}
      tone="accent"
      title={format.dateTime(booking.pickupAt)}
      subtitle={`${booking.pickup.label} → ${booking.dropoff.label}`}
      badge={isOnSchedule ? null : <BookingStatusPill booking={booking} size="small" />}
      onPress={onPress}
    />
  );
}
