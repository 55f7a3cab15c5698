import type { StopQuote } from '@resort-taxi/domain/contract/stops.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isFinal } from '../sync/errors.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Banner } from '../ui/banner.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Pill } from '../ui/pill.tsx';
import { FailedState, LoadingState } from '../ui/states.tsx';
import { Text } from '../ui/text.tsx';
import { stopChangeText } from './stop-change-text.ts';

interface StopQuoteSummaryProps {
  trip: Trip;
  stop: Stop;
  quote: UseQueryResult<StopQuote>;
}

/** The new price of a stop change and its effect on the cap and the card, or why there is none. */
export function StopQuoteSummary({ trip, stop, quote }: StopQuoteSummaryProps): ReactNode {
  const text = useText(stopChangeText);
  const { money, km, duration } = useFormat();
  const { data, error } = quote;
  if (isFinal(error)) return <Banner title={error.message} />;
  if (error) return <FailedState message={error.message} onRetry={quote.refetch} />;
  if (!data) return <LoadingState />;

  const isCapped = stop === 'pickup' && trip.capCents !== null;
  return (
    <Column role="status" gap="xs">
      <Row wrap gap="md">
        <Text variant="display">{money(data.totalCents)}</Text>
        <Pill label={data.approximate ? text.approximate : text.newEstimate} />
      </Row>
      <Row wrap justify="space-between" align="baseline" style={{ rowGap: 0 }}>
        <Text variant="row">
          {text.wholeTrip(km(data.distanceKm), duration(data.minutes * MINUTE))}
        </Text>
        {trip.estimate && (
          <Text variant="secondary" color="muted">
            {text.previousTotal(money(trip.estimate.totalCents))}
          </Text>
        )}
      </Row>
      <Text variant="secondary" weight={600} color={isCapped ? 'ok' : 'warn'}>
        {isCapped ? text.cap(money(data.holdCents)) : text.capLifted}
      </Text>
      {data.extraHoldCents > 0 && (
        <Text variant="secondary" color="muted">
          {text.extraHold(money(data.extraHoldCents))}
        </Text>
      )}
    </Column>
  );
}
