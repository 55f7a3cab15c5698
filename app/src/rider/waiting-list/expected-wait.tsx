import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { expectedWaitRoute } from '@resort-taxi/domain/contract/waiting-list.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { waitlistText } from './text.ts';
import { useCanKeepPosition } from './use-can-keep-position.ts';

const REFETCH_INTERVAL_MS = 20_000;

function useWaitSummary(tripId: string): { value: string; hint?: string } {
  const text = useText(waitlistText);
  const format = useFormat();
  const { data, error } = useRead(
    expectedWaitRoute,
    { params: { id: tripId } },
    { refetchInterval: REFETCH_INTERVAL_MS, keepPrevious: true },
  );
  // A stale estimate would mislead, so an error takes precedence over cached data.
  if (error) return { value: text.noEstimate, hint: text.failedHint };
  if (!data) return { value: text.estimating };
  if (data.minutes === null) return { value: text.noEstimate, hint: text.noEstimateHint };
  return { value: text.estimate(format.duration(data.minutes * MINUTE)) };
}

function ExpectedWaitCard({ tripId }: { tripId: string }): ReactNode {
  const text = useText(waitlistText);
  const { value, hint } = useWaitSummary(tripId);
  return (
    <Card accessible gap="xs">
      <Row wrap justify="space-between">
        <Text color="muted">{text.expectedWait}</Text>
        <Text variant="heading">{value}</Text>
      </Row>
      {hint && <Text variant="secondary">{hint}</Text>}
    </Card>
  );
}

/** Shown on the waiting list, and while the rider decides whether to join it. */
export function ExpectedWait({ trip }: { trip: Trip }): ReactNode {
  const canKeepPosition = useCanKeepPosition(trip);
  const isOnWaitlist = trip.status === 'requested' && trip.waitlistEndsAt !== null;
  return isOnWaitlist || canKeepPosition ? <ExpectedWaitCard tripId={trip.id} /> : null;
}
