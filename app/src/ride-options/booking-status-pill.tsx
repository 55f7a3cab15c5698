import type { Booking, BookingProblem } from '@resort-taxi/domain/contract/bookings.ts';
import type { ComponentProps, ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { StatusPill } from '../trip/status-pill.tsx';
import { Pill } from '../ui/pill.tsx';
import type { Tone } from '../ui/tokens.ts';
import { scheduleText } from './text.ts';

const tones: Record<Booking['status'] | BookingProblem, Tone> = {
  scheduled: 'ok',
  dispatched: 'accent',
  completed: 'ok',
  cancelled: 'neutral',
  missed: 'danger',
  no_driver: 'warn',
  card_declined: 'danger',
  rider_busy: 'warn',
};

interface BookingStatusPillProps extends Pick<ComponentProps<typeof StatusPill>, 'size'> {
  booking: Booking;
}

export function BookingStatusPill({ booking, size }: BookingStatusPillProps): ReactNode {
  const text = useText(scheduleText);
  const state = booking.problem ?? booking.status;
  if (state === 'dispatched' && booking.tripStatus)
    return <StatusPill status={booking.tripStatus} size={size} />;
  return <Pill label={text.statuses[state]} tone={tones[state]} size={size} />;
}
