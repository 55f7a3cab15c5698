import type { Place } from '@resort-taxi/domain/geo.ts';
import { addSeconds, MINUTE } from '@resort-taxi/domain/time.ts';
import type { ReactNode } from 'react';
import { fitsAnyCab } from '../../ride-options/needs.ts';
import { useNow } from '../../sync/use-now.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import type { MapInsets, MapPin } from '../../ui/map/map-props.ts';
import { TaxiMap } from '../../ui/map/taxi-map';
import { useNearbyCabs } from '../use-nearby-cabs.ts';
import { bookingText } from './text.ts';
import type { Booking } from './use-booking.ts';

interface BookingMapProps {
  pickup: Place;
  dropoff: Place;
  booking: Booking;
  insets: MapInsets;
}

export function BookingMap({ pickup, dropoff, booking, insets }: BookingMapProps): ReactNode {
  const text = useText(bookingText);
  const { routeMap } = useText(tripText);
  const format = useFormat();
  const now = new Date(useNow(10_000));
  const { pickupMinutes } = useNearbyCabs(pickup);
  const quote = booking.quote.data;
  const path = quote?.path ?? [];

  const from: MapPin = { id: 'pickup', kind: 'pickup', at: pickup };
  const to: MapPin = { id: 'dropoff', kind: 'dropoff', at: dropoff };
  // The nearest cab says nothing about a later ride, or about one that it may not fit.
  const getsNearestCab = booking.schedule.mode === 'now' && fitsAnyCab(booking.needs);
  if (quote && getsNearestCab && pickupMinutes !== null) {
    const arrival = addSeconds(now, (pickupMinutes + quote.minutes) * MINUTE);
    from.tag = {
      text: text.pickupIn(format.duration(pickupMinutes * MINUTE)),
      tone: 'accent',
      // Away from the destination, so that the tag does not cover the route.
      side: dropoff.lat > pickup.lat ? 'bottom' : 'top',
    };
    to.tag = {
      text: text.arriveAt(format.time(arrival)),
      tone: 'surface',
      side: dropoff.lng < pickup.lng ? 'right' : 'left',
    };
  }

  return (
    <TaxiMap
      label={routeMap}
      pins={[from, to]}
      lines={[{ kind: 'route', points: path }]}
      frame={[pickup, dropoff, ...path]}
      frameKey={`${pickup.label} ${dropoff.label}`}
      insets={insets}
    />
  );
}
