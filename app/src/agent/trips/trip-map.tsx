import type { TripDetail } from '@resort-taxi/domain/contract/agent-trips.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { isErasedPlace } from '@resort-taxi/domain/erasure.ts';
import { isActive } from '@resort-taxi/domain/trip.ts';
import { useEffect, type ReactNode } from 'react';
import { useRead } from '../../sync/use-read.ts';
import { useTrip } from '../../sync/use-trip.ts';
import { useText } from '../../text/language.tsx';
import { ErasedRouteNotice } from '../../trip/erased-route-notice.tsx';
import type { MapCar, MapLine } from '../../ui/map/map-props.ts';
import { TaxiMap } from '../../ui/map/taxi-map';
import { useBreakpoints } from '../../ui/theme.ts';
import { partsText } from '../parts/text.ts';
import { agentTripText } from './text.ts';
import { buildTripPins } from './trip-pins.ts';

const TRACK_REFRESH_MS = 10_000;

/** The trip's track, and while it is active its cab and the route ahead. */
export function TripMap({ detail: { trip, unbilledRide } }: { detail: TripDetail }): ReactNode {
  const text = useText(agentTripText);
  const { cabName } = useText(partsText);
  const { isWide } = useBreakpoints();
  const hasCab = isActive(trip.status);
  const { data: liveTrip, refetch: refetchTrip } = useTrip(trip.id);
  const { data: paths, refetch: refetchPaths } = useRead(
    tripRoutes.lines,
    { params: { id: trip.id } },
    { refetchInterval: hasCab && TRACK_REFRESH_MS },
  );
  // Agents receive no `trip_status` messages, which refresh these reads for riders and drivers.
  useEffect(() => {
    void refetchTrip({ cancelRefetch: false });
    void refetchPaths({ cancelRefetch: false });
  }, [trip.version, refetchTrip, refetchPaths]);

  if (isErasedPlace(trip.pickup)) return <ErasedRouteNotice />;

  const { quoted = [], ahead = [], driven = [] } = paths ?? {};
  const track = unbilledRide?.path ?? driven;
  const lines: MapLine[] =
    hasCab && !unbilledRide
      ? [
          { kind: 'driven', points: track },
          { kind: 'route', points: ahead },
        ]
      : [{ kind: 'route', points: track.length > 1 ? track : quoted }];
  const cars: MapCar[] = [];
  if (hasCab && liveTrip?.driver?.position) {
    const { position, cabNumber } = liveTrip.driver;
    const label = cabName(cabNumber);
    cars.push({ id: 'cab', at: position, heading: position.heading, label, tag: { text: label } });
  }
  const pins = buildTripPins(trip);
  return (
    <TaxiMap
      label={text.map}
      cars={cars}
      pins={pins}
      lines={lines}
      frame={[...[...pins, ...cars].map(({ at }) => at), ...lines.flatMap(({ points }) => points)]}
      style={{ height: isWide ? 380 : 240 }}
    />
  );
}
