import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { expectedWaitText, useExpectedWait } from '../../trip/use-expected-wait.ts';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useCanKeepPosition } from './use-can-keep-position.ts';

function ExpectedWaitCard({ tripId }: { tripId: string }): ReactNode {
  const text = useText(expectedWaitText);
  const { value, hint } = useExpectedWait(tripId);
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
