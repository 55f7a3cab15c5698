import type { Offer } from '@resort-taxi/domain/contract/dispatch.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { createPickupTag } from '../trip/pickup-tag.ts';
import type { MapCar, MapInsets, MapPin, MapProps, MapTag } from '../ui/map/map-props.ts';
import { TaxiMap } from '../ui/map/taxi-map';
import { uiText } from '../ui/ui-text.ts';
import type { Stage } from './stage.ts';
import { standAdviceText } from './stand-advice/text.ts';
import { useStandAdvice } from './stand-advice/use-stand-advice.ts';
import { driverText } from './text.ts';
import { useTrack, useWayAhead } from './trip/use-trip-lines.ts';

interface DriveMapProps {
  stage: Stage;
  cab: LatLng | null;
  insets: MapInsets;
}

function createStopPins(
  { pickup, dropoff }: Pick<Trip | Offer, 'pickup' | 'dropoff'>,
  tag?: MapTag,
): MapPin[] {
  const pins: MapPin[] = [{ id: 'pickup', kind: 'pickup', at: pickup, tag }];
  if (dropoff) pins.push({ id: 'dropoff', kind: 'dropoff', at: dropoff });
  return pins;
}

export function DriveMap({ stage, cab, insets }: DriveMapProps): ReactNode {
  const text = useText(driverText);
  const { pickup: pickupLabel } = useText(uiText);
  const { waitHere } = useText(standAdviceText);
  const stand = useStandAdvice()?.stand;
  const trip = 'trip' in stage ? stage.trip : null;
  const ahead = useWayAhead(trip, cab);
  const track = useTrack(trip);

  function buildScene(): Pick<MapProps, 'pins' | 'lines'> & { inView: LatLng[] } {
    if (stage.kind === 'home' && stand) {
      // Beside the pin and towards the cab, because the header covers a top tag on a small phone.
      const side = cab && cab.lng < stand.lng ? 'left' : 'right';
      const pin: MapPin = {
        id: 'stand',
        kind: 'dropoff',
        at: stand,
        tag: { text: waitHere, side },
      };
      return { pins: [pin], inView: [stand] };
    }
    if (stage.kind === 'request') {
      const { offer } = stage;
      const pins = createStopPins(offer, createPickupTag(pickupLabel, offer.pickup, cab));
      const inView = [...pins.map(({ at }) => at), ...offer.path];
      return { pins, lines: [{ kind: 'route', points: offer.path }], inView };
    }
    if (!trip || trip.status === 'cancelled') return { inView: [] };
    const lines = [...track, { kind: 'route', points: ahead } as const];
    if (!trip.startedAt) {
      const firstName = trip.rider?.name.split(' ')[0];
      const tag = createPickupTag(firstName || pickupLabel, trip.pickup, cab);
      const pins = createStopPins({ pickup: trip.pickup, dropoff: null }, tag);
      return { pins, lines, inView: [trip.pickup, ...ahead] };
    }
    const pins = createStopPins(trip);
    if (trip.dropoff && ahead.length > 0) return { pins, lines, inView: [...ahead, trip.dropoff] };
    return { pins, lines, inView: pins.map(({ at }) => at) };
  }

  const { inView, ...marks } = buildScene();
  const look: Partial<MapCar> = stage.kind === 'home' ? { tone: 'accent', halo: true } : {};
  return (
    <TaxiMap
      label={text.map}
      cars={cab ? [{ id: 'cab', at: cab, label: text.yourCab, ...look }] : []}
      frame={cab ? [cab, ...inView] : inView}
      frameKey={`${stage.kind} ${trip?.status}`}
      insets={insets}
      {...marks}
    />
  );
}
