import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { isActive, nextStop } from '@resort-taxi/domain/trip.ts';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { createPickupTag } from '../../trip/pickup-tag.ts';
import { wayLeft } from '../../trip/way-left.ts';
import type { MapCar, MapInsets, MapPin } from '../../ui/map/map-props.ts';
import { TaxiMap } from '../../ui/map/taxi-map';
import { uiText } from '../../ui/ui-text.ts';
import { getNearbyFrame, useNearbyCabs } from '../use-nearby-cabs.ts';
import { liveText } from './text.ts';

export function LiveMap({ trip, insets }: { trip: Trip; insets: MapInsets }): ReactNode {
  const text = useText(liveText);
  const { pickup } = useText(uiText);
  const format = useFormat();
  const hasCab = isActive(trip.status);
  const position = hasCab ? trip.driver?.position : null;
  const goal = nextStop(trip);
  const nearby = useNearbyCabs(hasCab ? null : trip.pickup);
  const lines = useRead(tripRoutes.lines, goal && { params: { id: trip.id } });
  const way = position && goal ? wayLeft(lines.data?.ahead ?? [], position) : [];

  const pin: MapPin =
    trip.status === 'in_progress' && trip.dropoff
      ? { id: 'dropoff', kind: 'dropoff', at: trip.dropoff }
      : {
          id: 'pickup',
          kind: 'pickup',
          at: trip.pickup,
          pulse: trip.status === 'requested',
          tag: createPickupTag(hasCab ? text.meetHere : pickup, trip.pickup, position),
        };
  const cab: MapCar | null = position
    ? { id: 'cab', at: position, heading: position.heading, label: text.yourCab }
    : null;
  if (cab && goal && trip.etaSeconds !== null) {
    cab.tag = {
      text: format.wait(trip.etaSeconds),
      side: cab.at.lng < goal.lng ? 'left' : 'right',
    };
  }

  return (
    <TaxiMap
      label={text.map}
      cars={cab ? [cab] : nearby.cars}
      pins={[pin]}
      lines={[{ kind: 'route', points: way }]}
      frame={cab ? [pin.at, cab.at, ...way] : getNearbyFrame(pin.at)}
      frameKey={`${pin.id} ${hasCab}`}
      insets={insets}
    />
  );
}
