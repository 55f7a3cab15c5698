import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { isAtPickup } from '@resort-taxi/domain/trip.ts';
import Check from 'lucide-react-native/icons/check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { CallButton } from '../../calls/call-button.tsx';
import { PickupNote } from '../../places/pickup-note.tsx';
import { ReservedTime } from '../../ride-options/reserved-time.tsx';
import { useNow } from '../../sync/use-now.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { StopMark } from '../../ui/stops.tsx';
import { Text } from '../../ui/text.tsx';
import { useBreakpoints, useHasLargeText } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { uiText } from '../../ui/ui-text.ts';
import { useRideFacts } from '../use-ride-facts.ts';
import { driverTripText } from './text.ts';
import { TripMenu } from './trip-menu.tsx';

interface PickupProps {
  trip: Trip;
  cab: LatLng | null;
}

export function PickupCard({ trip }: { trip: Trip }): ReactNode {
  const text = useText(uiText);
  const { isShort } = useBreakpoints();
  return (
    <Card fill variant="floating" style={{ paddingVertical: space.sm }}>
      <Row accessible gap="md">
        <StopMark kind="pickup" />
        <Column fill>
          <Text variant="secondary" color="muted">
            {text.pickup}
          </Text>
          <Text variant={isShort ? 'row' : 'heading'} heading={1} numberOfLines={3}>
            {trip.pickup.label}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function Headline({
  figure,
  unit,
  badge,
}: {
  figure: string;
  unit: string;
  badge?: string;
}): ReactNode {
  return (
    <Row wrap justify="space-between">
      <Row accessible align="baseline">
        <Text variant="display" tabular>
          {figure}
        </Text>
        <Text variant="secondary" color="muted">
          {unit}
        </Text>
      </Row>
      <Row role="status">{badge ? <Pill tone="ok" icon={Check} label={badge} /> : null}</Row>
    </Row>
  );
}

function Progress({ trip, cab }: PickupProps): ReactNode {
  const text = useText(driverTripText);
  const format = useFormat();
  const now = useNow();
  if (trip.arrivedAt) {
    const waited = format.stopwatch((now - Date.parse(trip.arrivedAt)) / 1000);
    return <Headline figure={waited} unit={text.waited} badge={text.atPickup} />;
  }
  if (!cab) return <Text variant="heading">{text.locating}</Text>;
  return (
    <Headline
      figure={format.distance(metresBetween(cab, trip.pickup))}
      unit={text.away}
      badge={isAtPickup(cab, trip.pickup) ? text.inRange : undefined}
    />
  );
}

export function PickupDetails({ trip, cab }: PickupProps): ReactNode {
  const text = useText(driverTripText);
  const { isShort } = useBreakpoints();
  const hasLargeText = useHasLargeText();
  const facts = useRideFacts(trip);
  const name = trip.rider?.name || text.rider;
  return (
    <>
      <Progress trip={trip} cab={cab} />
      <ReservedTime ride={trip} />
      <Row wrap>
        <Column accessible style={hasLargeText ? { width: '100%' } : { flex: 1 }}>
          <Text variant={isShort ? 'row' : 'heading'}>{name}</Text>
          <Text variant="secondary" color="muted">
            {facts.map(({ label }) => label).join(' · ')}
          </Text>
        </Column>
        <CallButton tripId={trip.id} callee="rider" />
        <TripMenu trip={trip} />
      </Row>
      <PickupNote pickup={trip.pickup} />
      {trip.needs.note ? (
        <Card style={{ paddingVertical: space.md }}>
          <Row gap="md">
            <Icon icon={MessageSquareText} color="accent" />
            <Text weight={600}>{trip.needs.note}</Text>
          </Row>
        </Card>
      ) : null}
    </>
  );
}
