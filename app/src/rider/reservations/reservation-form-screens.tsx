import type { ReactNode } from 'react';
import { suggestSchedule } from '../../ride-options/schedule-fields.tsx';
import { useNow } from '../../sync/use-now.ts';
import { BookingFlow } from '../booking/booking-screen.tsx';
import { ReservationLoader } from './reservation-loader.tsx';

export function NewReservationScreen(): ReactNode {
  const now = useNow(60_000);
  return <BookingFlow preset={{ schedule: suggestSchedule('pickupAt', now) }} />;
}

export function EditReservationScreen(): ReactNode {
  return (
    <ReservationLoader>{(reservation) => <BookingFlow existing={reservation} />}</ReservationLoader>
  );
}
