import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { isActive, isOpen } from '@resort-taxi/domain/trip.ts';
import { useRouter } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { ReconnectingBanner } from '../../trip/reconnecting-banner.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { MapScreen } from '../../ui/map-screen.tsx';
import { Stops } from '../../ui/stops.tsx';
import { CancelAction } from './cancel-action.tsx';
import { DriverCard } from './driver-card.tsx';
import { Headline } from './headline.tsx';
import { LiveMap } from './live-map.tsx';
import { PaymentLine } from './payment-line.tsx';
import { SearchAgainActions } from './search-again-actions.tsx';
import { StatusSteps } from './status-steps.tsx';
import { liveText } from './text.ts';
import { TrackingPill } from './tracking-pill.tsx';

/** Searching and Trip live share one map, so that it glides from one to the other. */
export function LiveScreen({ trip }: { trip: Trip }): ReactNode {
  const text = useText(liveText);
  const router = useRouter();
  const driver = isActive(trip.status) ? trip.driver : null;
  const Actions = isOpen(trip.status) ? CancelAction : SearchAgainActions;

  return (
    <MapScreen
      map={(insets) => <LiveMap trip={trip} insets={insets} />}
      top={
        <>
          <IconButton
            variant="floating"
            icon={ChevronDown}
            label={text.putAside}
            onPress={() => router.dismissTo(`/ride?aside=${trip.id}`)}
          />
          {driver?.position && <TrackingPill seenAt={driver.position.at} />}
        </>
      }
      banner={<ReconnectingBanner message={driver ? text.lastPosition : undefined} />}
      footer={trip.status !== 'in_progress' && <Actions key={trip.id} trip={trip} />}
    >
      <Headline trip={trip} />
      {driver ? (
        <>
          <StatusSteps status={trip.status} />
          <DriverCard driver={driver} />
        </>
      ) : (
        trip.dropoff && <Stops pickup={trip.pickup.label} dropoff={trip.dropoff.label} />
      )}
      {(!driver || trip.status === 'in_progress') && <PaymentLine trip={trip} />}
    </MapScreen>
  );
}
