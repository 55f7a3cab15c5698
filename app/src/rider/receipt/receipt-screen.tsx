import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { ERASED_TEXT } from '@resort-taxi/domain/erasure.ts';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { TripSupportLinks } from '../../support/trip-support-links.tsx';
import { useMe } from '../../sync/use-session.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { ReceiptActions } from '../../trip/receipt-actions.tsx';
import { ReceiptView } from '../../trip/receipt-view.tsx';
import { RouteCard } from '../../trip/route-card.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { BalanceNotice } from '../billing/balance-notice.tsx';
import { BillDetails } from '../billing/bill-details.tsx';
import { RatingCard } from './rating-card.tsx';
import { receiptText } from './text.ts';

interface ReceiptScreenProps {
  trip: Trip;
  /** Looked up later, rather than reached as the ride ended. */
  isFromHistory: boolean;
}

export function ReceiptScreen({ trip, isFromHistory }: ReceiptScreenProps): ReactNode {
  const text = useText(receiptText);
  const format = useFormat();
  const router = useRouter();
  const { email } = useMe();
  // On arrival, the total and the rating must be visible without scrolling.
  const isRouteLast = useBreakpoints().isShort && !isFromHistory;

  function getTitle(): string {
    if (trip.status === 'cancelled') return text.cancelled;
    if (trip.status === 'no_driver') return text.noDriver;
    return isFromHistory ? text.receipt : text.arrived;
  }

  return (
    <Screen
      title={getTitle()}
      subtitle={[format.dateTime(trip.requestedAt), trip.driver?.plate].filter(Boolean).join(' · ')}
      back={isFromHistory ? '/history' : undefined}
      footer={
        !isFromHistory && <Button label={text.done} onPress={() => router.dismissTo('/ride')} />
      }
    >
      <BalanceNotice trip={trip} />
      {!isRouteLast && <RouteCard trip={trip} />}
      <ReceiptView trip={trip} />
      {trip.cancelledBy && (
        <Card gap="xs">
          <Text weight={600}>{text.cancelledBy[trip.cancelledBy]}</Text>
          {trip.cancelReason ? <Text color="muted">{trip.cancelReason}</Text> : null}
        </Card>
      )}
      {trip.status === 'completed' && trip.driver && trip.driver.name !== ERASED_TEXT && (
        <RatingCard trip={trip} driverName={trip.driver.name} />
      )}
      <BillDetails trip={trip} />
      {isRouteLast && <RouteCard trip={trip} />}
      {trip.totalCents !== null && <ReceiptActions tripId={trip.id} defaultAddress={email} />}
      <TripSupportLinks trip={trip} />
    </Screen>
  );
}
