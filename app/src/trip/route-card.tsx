import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { isErasedPlace } from '@resort-taxi/domain/erasure.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../sync/use-read.ts';
import { useText } from '../text/language.tsx';
import { Card } from '../ui/card.tsx';
import type { MapPin } from '../ui/map/map-props.ts';
import { TaxiMap } from '../ui/map/taxi-map';
import { space } from '../ui/tokens.ts';
import { ErasedRouteNotice } from './erased-route-notice.tsx';
import { tripText } from './text.ts';
import { TripStops } from './trip-stops.tsx';

/** Where a trip that is over went: the metered track, or the quoted route if there is none. */
export function RouteCard({ trip }: { trip: Trip }): ReactNode {
  const text = useText(tripText);
  const lines = useRead(tripRoutes.lines, { params: { id: trip.id } });
  if (isErasedPlace(trip.pickup)) return <ErasedRouteNotice />;

  const { driven = [], quoted = [] } = lines.data ?? {};
  const points = driven.length > 1 ? driven : quoted;
  const pins: MapPin[] = [{ id: 'pickup', kind: 'pickup', at: trip.pickup }];
  if (trip.dropoff) pins.push({ id: 'dropoff', kind: 'dropoff', at: trip.dropoff });

  return (
    <Card variant="outlined" style={styles.card}>
      <View style={styles.map}>
        <TaxiMap
          still
          label={text.routeMap}
          pins={pins}
          lines={[{ kind: 'route', points }]}
          frame={[...pins.map(({ at }) => at), ...points]}
        />
      </View>
      <View style={styles.stops}>
        <TripStops trip={trip} withTimes />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  map: { height: 128 },
  stops: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
