import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Icon } from '../ui/icon.tsx';
import { Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { scheduleText } from './text.ts';

/** A reservation's pick-up time on its offer or trip. Renders nothing for any other ride. */
export function ReservedTime({
  ride: { kind, pickupAt },
}: {
  ride: Pick<Trip, 'kind' | 'pickupAt'>;
}): ReactNode {
  const text = useText(scheduleText);
  const format = useFormat();
  if (kind !== 'reservation' || !pickupAt) return null;
  return (
    <Row>
      <Icon icon={CalendarClock} color="accent" />
      <Text variant="row" color="accent">
        {text.reservedFor(format.time(pickupAt))}
      </Text>
    </Row>
  );
}
