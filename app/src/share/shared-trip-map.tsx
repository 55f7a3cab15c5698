import type { SharedTrip } from '@resort-taxi/domain/contract/sharing.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import { town } from '@resort-taxi/domain/town.ts';
import type { TripStatus } from '@resort-taxi/domain/trip.ts';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { tripText } from '../trip/text.ts';
import { TrackingPill } from '../trip/tracking-pill.tsx';
import { VehicleSummary } from '../trip/vehicle-summary.tsx';
import { Announcer } from '../ui/announcer.tsx';
import { Banner } from '../ui/banner.tsx';
import { Card } from '../ui/card.tsx';
import { Column } from '../ui/layout.tsx';
import { Logo } from '../ui/logo.tsx';
import { MapScreen } from '../ui/map-screen.tsx';
import type { MapCar, MapPin } from '../ui/map/map-props.ts';
import { TaxiMap } from '../ui/map/taxi-map';
import { Stops } from '../ui/stops.tsx';
import { Text } from '../ui/text.tsx';
import { sharedTripText } from './text.ts';

interface SharedTripMapProps extends SharedTrip {
  status: TripStatus;
  stops: NonNullable<SharedTrip['stops']>;
  /** The live connection is down. */
  isStale: boolean;
}

export function SharedTripMap({
  status,
  stops,
  cab,
  etaSeconds,
  now,
  isStale,
}: SharedTripMapProps): ReactNode {
  const text = useText(sharedTripText);
  const { noDestination, reconnecting } = useText(tripText);
  const format = useFormat();
  const stop = status === 'in_progress' ? 'dropoff' : 'pickup';
  const place = stops[stop];
  const pins: MapPin[] = place ? [{ id: stop, kind: stop, at: place }] : [];
  const cars: MapCar[] = cab?.position
    ? [{ id: cab.plate, at: cab.position, heading: cab.position.heading }]
    : [];

  function formatEta(seconds: number): string {
    const time = text.townTime(format.time(addSeconds(new Date(now), seconds)), town.name);
    return text[`${stop}Eta`](format.wait(seconds), time);
  }

  return (
    <MapScreen
      map={(insets) => (
        <TaxiMap
          label={text.map}
          cars={cars}
          pins={pins}
          frame={[...pins, ...cars].map(({ at }) => at)}
          frameKey={`${stop} ${cab?.plate}`}
          insets={insets}
        />
      )}
      top={
        <>
          <Logo floating />
          {cab?.position && <TrackingPill seenAt={cab.position.at} />}
        </>
      }
      banner={isStale && <Banner icon={CloudOff} title={reconnecting} message={text.staleHint} />}
    >
      <Column gap="xs">
        <Text variant="title" heading={1}>
          {text.titles[status]}
        </Text>
        {etaSeconds !== null && <Text color="muted">{formatEta(etaSeconds)}</Text>}
        <Announcer message={text.titles[status]} />
      </Column>
      {cab && (
        <Card>
          <VehicleSummary vehicle={cab} />
        </Card>
      )}
      <Stops pickup={stops.pickup.label} dropoff={stops.dropoff?.label ?? noDestination} />
    </MapScreen>
  );
}
