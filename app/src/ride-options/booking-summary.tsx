import type { Booking } from '@resort-taxi/domain/contract/bookings.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Icon } from '../ui/icon.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Pill } from '../ui/pill.tsx';
import { Stops } from '../ui/stops.tsx';
import { Text } from '../ui/text.tsx';
import { BookingStatusPill } from './booking-status-pill.tsx';
import { useNeedLabels } from './needs.ts';
import { scheduleText } from './text.ts';

export function BookingSummary({ booking }: { booking: Booking }): ReactNode {
  const text = useText(scheduleText);
  const format = useFormat();
  const { pickupAt, arriveBy, estimate, needs } = booking;
  const needLabels = useNeedLabels(needs);
  return (
    <Column gap="lg">
      <Column gap="xs">
        <Row wrap justify="space-between">
          <Text variant="display">{format.time(pickupAt)}</Text>
          <BookingStatusPill booking={booking} />
        </Row>
        <Text variant="row">{`${format.date(pickupAt)} · ${text.time}`}</Text>
        {arriveBy ? <Text color="muted">{text.arriveBy(format.time(arriveBy))}</Text> : null}
      </Column>
      <Stops
        pickup={booking.pickup.label}
        dropoff={booking.dropoff.label}
        pickupNote={format.time(pickupAt)}
        dropoffNote={`${format.km(estimate.distanceKm)} · ${format.duration(estimate.minutes * MINUTE)}`}
      />
      <Row wrap>
        {needLabels.map((need) => (
          <Pill key={need.label} {...need} />
        ))}
      </Row>
      {needs.note ? (
        <Row gap="md">
          <Icon icon={MessageSquareText} color="muted" />
          <Text>{needs.note}</Text>
        </Row>
      ) : null}
    </Column>
  );
}
