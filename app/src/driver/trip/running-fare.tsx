import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import type { ReactNode } from 'react';
import { useIsReconnecting } from '../../sync/use-connection.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Column, Divider, Row } from '../../ui/layout.tsx';
import { StopMark } from '../../ui/stops.tsx';
import { Text } from '../../ui/text.tsx';
import { driverTripText } from './text.ts';
import { TripMenu } from './trip-menu.tsx';
import { usePhoneFare } from './use-phone-fare.ts';
import { useWayAhead } from './use-trip-lines.ts';

export function RunningFare({ trip, cab }: { trip: Trip; cab: LatLng | null }): ReactNode {
  const text = useText(driverTripText);
  const { noDestination } = useText(tripText);
  const format = useFormat();
  const fare = usePhoneFare(trip);
  const beforeTaxCents = fare.totalCents - fare.taxCents;
  const metresToGo = useWayAhead(trip, cab).reduce(
    (sum, point, index, way) => sum + metresBetween(way[index - 1] ?? point, point),
    0,
  );
  const notes = [
    metresToGo > 0 && text.toGo(format.distance(metresToGo)),
    useIsReconnecting() && text.stillRecording,
  ];

  return (
    <>
      <Column accessible>
        <Text variant="secondary" color="muted" heading={1}>
          {beforeTaxCents === trip.capCents ? text.cappedFare : text.runningFare}
        </Text>
        <Row wrap align="baseline" justify="space-between">
          <Text variant="display" tabular>
            {format.money(beforeTaxCents)}
          </Text>
          <Text variant="heading">
            {format.km(fare.distanceKm)} · {format.duration(fare.seconds)}
          </Text>
        </Row>
      </Column>
      <Divider />
      <Row gap="md">
        <StopMark kind="dropoff" />
        <Column fill accessible>
          <Text variant="row">{trip.dropoff?.label ?? noDestination}</Text>
          <Text variant="secondary" color="muted">
            {notes.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <TripMenu trip={trip} />
      </Row>
    </>
  );
}
