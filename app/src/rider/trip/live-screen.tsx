import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { isActive, isOpen } from '@resort-taxi/domain/trip.ts';
import { useRouter } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { PickupNote } from '../../places/pickup-note.tsx';
import { ReservedTime } from '../../ride-options/reserved-time.tsx';
import { BoardingCodeCard } from '../../safety/boarding-code-card.tsx';
import { EmergencyButton } from '../../safety/emergency-button.tsx';
import { useText } from '../../text/language.tsx';
import { ReconnectingBanner } from '../../trip/reconnecting-banner.tsx';
import { TrackingPill } from '../../trip/tracking-pill.tsx';
import { useDeferredStatus } from '../../trip/use-deferred-status.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { MapScreen } from '../../ui/map-screen.tsx';
import { Stops } from '../../ui/stops.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { ExpectedWait } from '../waiting-list/expected-wait.tsx';
import { ActiveTripActions } from './active-trip-actions.tsx';
import { CancelAction } from './cancel-action.tsx';
import { DriverCard } from './driver-card.tsx';
import { Headline } from './headline.tsx';
import { LiveMap } from './live-map.tsx';
import { PaymentLine } from './payment-line.tsx';
import { SearchAgainActions } from './search-again-actions.tsx';
import { StatusSteps } from './status-steps.tsx';
import { liveText } from './text.ts';

/** Searching and Trip live share one map, so that it glides from one to the other. */
export function LiveScreen({ trip }: { trip: Trip }): ReactNode {
  const text = useText(liveText);
  const router = useRouter();
  const { isShort } = useBreakpoints();
  const mapTrip = useDeferredStatus(trip);
  const driver = isActive(trip.status) ? trip.driver : null;
  const SearchActions = isOpen(trip.status) ? CancelAction : SearchAgainActions;
  const Actions = driver ? ActiveTripActions : SearchActions;

  return (
    <MapScreen
      map={(insets) => <LiveMap trip={mapTrip} insets={insets} />}
      top={
        <>
          <IconButton
            variant="floating"
            icon={ChevronDown}
            label={text.putAside}
            onPress={() => router.dismissTo(`/ride?aside=${trip.bookingId}`)}
          />
          {driver?.position && <TrackingPill seenAt={driver.position.at} />}
          {driver && <EmergencyButton />}
        </>
      }
      banner={<ReconnectingBanner message={driver ? text.lastPosition : undefined} />}
      footer={<Actions key={trip.id} trip={trip} />}
    >
      <Headline trip={trip} />
      {!driver && <ExpectedWait trip={trip} />}
      {!trip.startedAt && <ReservedTime ride={trip} />}
      {isOpen(trip.status) && !trip.startedAt && <PickupNote pickup={trip.pickup} />}
      {driver ? (
        <>
          <BoardingCodeCard trip={trip} />
          {!isShort && <StatusSteps status={trip.status} />}
          <DriverCard driver={driver} isPlateFirst={isShort} />
          {isShort && <StatusSteps status={trip.status} />}
        </>
      ) : (
        trip.dropoff && <Stops pickup={trip.pickup.label} dropoff={trip.dropoff.label} />
      )}
      {(!driver || trip.status === 'in_progress') && <PaymentLine trip={trip} />}
    </MapScreen>
  );
}
