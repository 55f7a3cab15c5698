import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { getDisplayedPaymentStatus } from '@resort-taxi/domain/receipt-wording.ts';
import { isOpen } from '@resort-taxi/domain/trip.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { space } from '../ui/tokens.ts';
import { Touchable } from '../ui/touchable.tsx';
import { PaymentPill, StatusPill } from './status-pill.tsx';
import { tripText } from './text.ts';
import { TripStops } from './trip-stops.tsx';

export function TripRow({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactNode {
  const text = useText(tripText);
  const format = useFormat();
  const paymentStatus = getDisplayedPaymentStatus(trip);
  const isRoutinePayment = ['authorized', 'captured', 'paid_to_driver'].includes(paymentStatus);
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Row wrap justify="space-between">
        <Text variant="secondary" weight={600} color="muted">
          {format.dateTime(trip.requestedAt)}
        </Text>
        <StatusPill status={trip.status} />
      </Row>
      <Row wrap gap="md" align="flex-end" justify="flex-end">
        <Column style={styles.stops}>
          <TripStops trip={trip} />
        </Column>
        {trip.totalCents !== null && (
          <Text variant="heading" tabular>
            {format.money(trip.totalCents)}
          </Text>
        )}
        {trip.totalCents === null && !isOpen(trip.status) && (
          <Text color="muted">{text.noCharge}</Text>
        )}
      </Row>
      {trip.totalCents !== null && !isRoutinePayment && (
        <Row>
          <PaymentPill status={paymentStatus} />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingVertical: space.lg },
  stops: { flexGrow: 1, flexBasis: 190 },
});
