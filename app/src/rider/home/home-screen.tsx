import type { Place } from '@resort-taxi/domain/geo.ts';
import { town } from '@resort-taxi/domain/town.ts';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ActiveNotices } from '../../notices/active-notices.tsx';
import { RecentPlaceList } from '../../places/recent-place-list.tsx';
import { useCurrentTrip } from '../../sync/use-trip.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { ReconnectingBanner } from '../../trip/reconnecting-banner.tsx';
import { StatusPill } from '../../trip/status-pill.tsx';
import { TripStops } from '../../trip/trip-stops.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Logo } from '../../ui/logo.tsx';
import { MapScreen } from '../../ui/map-screen.tsx';
import type { MapPin } from '../../ui/map/map-props.ts';
import { TaxiMap } from '../../ui/map/taxi-map';
import { Text } from '../../ui/text.tsx';
import { UnpaidBanner } from '../billing/unpaid-banner.tsx';
import { NextReservation, ReservationsButton } from '../reservations/next-reservation.tsx';
import { SavedPlaceShortcuts } from '../saved-places/saved-place-shortcuts.tsx';
import { riderText } from '../text.ts';
import { useMyLocation } from '../use-my-location.ts';
import { getNearbyFrame, useNearbyCabs } from '../use-nearby-cabs.ts';
import { useReturnToTrip } from './use-return-to-trip.ts';
import { WhereToButton } from './where-to-button.tsx';

export function HomeScreen(): ReactNode {
  const text = useText(riderText);
  const format = useFormat();
  const router = useRouter();
  const { data: trip } = useCurrentTrip();
  const { fix, isDenied } = useMyLocation();
  const centre = fix?.at ?? town.centre;
  const { cars, pickupMinutes } = useNearbyCabs(centre);
  useReturnToTrip(trip);

  const openBooking = (dropoff: Place): void =>
    router.navigate({ pathname: '/book', params: { ...dropoff } });
  const tag =
    pickupMinutes && !trip ? { text: text.cabIn(format.duration(pickupMinutes * 60)) } : undefined;
  const pins: MapPin[] = fix
    ? [{ id: 'me', kind: 'me', at: fix.at, label: text.youAreHere, tag }]
    : [];

  return (
    <MapScreen
      aboveTabs
      map={(insets) => (
        <TaxiMap
          label={text.homeMap}
          cars={cars}
          pins={pins}
          frame={getNearbyFrame(centre)}
          insets={insets}
        />
      )}
      top={
        <>
          <Logo floating />
          <ReservationsButton />
        </>
      }
      banner={<ReconnectingBanner />}
    >
      {trip ? (
        <>
          <Card variant="outlined">
            <Row>
              <StatusPill status={trip.status} />
            </Row>
            <TripStops trip={trip} />
          </Card>
          <Button label={text.backToRide} onPress={() => router.navigate(`/trips/${trip.id}`)} />
          <ActiveNotices />
        </>
      ) : (
        <>
          <WhereToButton onPress={() => router.navigate('/book')} />
          <SavedPlaceShortcuts onChoose={openBooking} />
          <ActiveNotices />
          <NextReservation />
          <UnpaidBanner />
          {isDenied && (
            <Text variant="secondary" color="muted">
              {text.locationOff}
            </Text>
          )}
          <RecentPlaceList stop="dropoff" otherEnd={fix?.at ?? null} onChoose={openBooking} />
        </>
      )}
    </MapScreen>
  );
}
