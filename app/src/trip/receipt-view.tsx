import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { getDisplayedPaymentStatus } from '@resort-taxi/domain/receipt-wording.ts';
import { town } from '@resort-taxi/domain/town.ts';
import type { ReactNode } from 'react';
import { QueryFallback } from '../sync/query-fallback.tsx';
import { useRead } from '../sync/use-read.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { FareLines } from './fare-lines.tsx';
import { PaymentPill } from './status-pill.tsx';
import { tripText } from './text.ts';

/** What a trip that is over cost, and whether that is paid. */
export function ReceiptView({ trip }: { trip: Trip }): ReactNode {
  const text = useText(tripText);
  const format = useFormat();
  const isCharged = trip.totalCents !== null;
  const {
    data: receipt,
    error,
    refetch,
  } = useRead(tripRoutes.receipt, isCharged ? { params: { id: trip.id } } : null);

  if (!isCharged) {
    return (
      <Row accessible wrap justify="space-between">
        <Text variant="heading">{text.total}</Text>
        <Text variant="title">{text.noCharge}</Text>
      </Row>
    );
  }
  if (!receipt) return <QueryFallback query={{ error, refetch }} />;

  const issuer = [
    text.receiptNumber(receipt.number),
    format.fullDate(receipt.issuedAt),
    receipt.companyName,
    receipt.gstNumber && `${text.tax} ${receipt.gstNumber}`,
  ];
  return (
    <Column gap="sm">
      <FareLines fare={receipt} tariff={trip.tariff} />
      <Row wrap justify="space-between">
        <PaymentPill status={getDisplayedPaymentStatus(trip)} />
        <Text variant="secondary" color="muted">
          {trip.card ? `${text.cardEnding(trip.card.last4)} · ${town.currency}` : town.currency}
        </Text>
      </Row>
      <Text variant="caption" weight={500} color="muted">
        {issuer.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}
