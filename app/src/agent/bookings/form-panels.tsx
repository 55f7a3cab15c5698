import type { CallerProfile } from '@resort-taxi/domain/contract/bookings.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { BookingStatusPill } from '../../ride-options/booking-status-pill.tsx';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Card } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { partsText } from '../parts/text.ts';
import { formText } from './text.ts';
import type { BookingFormState } from './use-booking-form.ts';

type FareSummaryProps = Pick<BookingFormState, 'estimate' | 'quoteState'>;

export function FareSummary({ estimate, quoteState }: FareSummaryProps): ReactNode {
  const text = useText(formText);
  const { money, km, duration } = useFormat();
  return (
    <Card role="status" gap="xs">
      {estimate && <Text variant="title">{money(estimate.totalCents)}</Text>}
      <Text variant="secondary" color="muted">
        {estimate
          ? joinDetails(
              estimate.approximate && text.approximate,
              km(estimate.distanceKm),
              duration(estimate.minutes * MINUTE),
              text.atMost(money(estimate.holdCents)),
            )
          : text.quoteStates[quoteState]}
      </Text>
    </Card>
  );
}

/** Shows what the number already has under way, so that a second call books no duplicate. */
export function CallerPanel({ caller }: { caller: CallerProfile | undefined }): ReactNode {
  const text = useText(formText);
  const { toPlace } = useText(partsText);
  const format = useFormat();
  const router = useRouter();
  if (!caller?.openBookings.length) return null;
  return (
    <Panel title={text.callerBookings} count={caller.openBookings.length}>
      {caller.openBookings.map((booking) => (
        <ListRow
          key={booking.id}
          title={booking.passengerName}
          subtitle={joinDetails(format.dateTime(booking.pickupAt), toPlace(booking.dropoff.label))}
          trailing={<BookingStatusPill booking={booking} size="small" />}
          onPress={() => router.push(`/agent/bookings/${booking.id}`)}
        />
      ))}
    </Panel>
  );
}
