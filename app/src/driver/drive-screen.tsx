import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { useKeepAwake } from 'expo-keep-awake';
import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { EmergencyButton, EmergencyProvider } from '../safety/emergency-button.tsx';
import { useRead } from '../sync/use-read.ts';
import { EmailReceiptDialog } from '../trip/email-receipt-dialog.tsx';
import { Row } from '../ui/layout.tsx';
import { MapScreen } from '../ui/map-screen.tsx';
import { useBreakpoints } from '../ui/theme.ts';
import { DriveMap } from './drive-map.tsx';
import { HomeHeader } from './home/home-header.tsx';
import { HomeSheet } from './home/home-sheet.tsx';
import { RequestActions } from './request/request-actions.tsx';
import { RequestCard } from './request/request-card.tsx';
import { ShiftBanner } from './shift-banner.tsx';
import { useShift } from './shift/context.ts';
import { useStage, type Stage } from './stage.ts';
import { PickupCard, PickupDetails } from './trip/pickup-details.tsx';
import { RunningFare } from './trip/running-fare.tsx';
import { TripActions } from './trip/trip-actions.tsx';
import { OutcomeActions, OutcomeReminder, TripOutcome } from './trip/trip-outcome.tsx';
import { useAttention } from './use-attention.ts';
import { useCab } from './use-cab.ts';

interface Parts {
  top?: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
}

function getStageParts(
  stage: Stage,
  cab: LatLng | null,
  onEmailReceipt: (tripId: string) => void,
): Parts {
  switch (stage.kind) {
    case 'home':
      return { top: <HomeHeader />, children: <HomeSheet cab={cab} /> };
    case 'request':
      return {
        top: stage.lastTrip && <OutcomeReminder trip={stage.lastTrip} />,
        children: <RequestCard offer={stage.offer} />,
        footer: <RequestActions key={stage.offer.tripId} offer={stage.offer} />,
      };
    case 'trip': {
      const { trip } = stage;
      const footer = <TripActions trip={trip} cab={cab} />;
      return trip.status === 'in_progress'
        ? { children: <RunningFare trip={trip} cab={cab} />, footer }
        : {
            top: <PickupCard trip={trip} />,
            children: <PickupDetails trip={trip} cab={cab} />,
            footer,
          };
    }
    case 'outcome':
      return {
        children: <TripOutcome trip={stage.trip} />,
        footer: <OutcomeActions trip={stage.trip} onEmailReceipt={onEmailReceipt} />,
      };
  }
}

function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** One screen for every stage, so that the map under them is never drawn anew. */
export function DriveScreen(): ReactNode {
  const stage = useStage();
  const cab = useCab();
  const { isShort } = useBreakpoints();
  const isOnShift = useStore(useShift().duty.state, ({ trackedSince }) => trackedSince !== null);
  const isHome = stage.kind === 'home';
  const isAtPickup = stage.kind === 'trip' && stage.trip.status === 'arrived';
  const vehicle = useRead(driverRoutes.status, {}).data?.vehicle ?? null;
  // The dialog outlives the stage, so that a new offer does not discard a half-typed address.
  const [receiptTripId, setReceiptTripId] = useState<string | null>(null);
  const { top, ...sheetParts } = getStageParts(stage, cab, setReceiptTripId);
  useAttention(stage);

  return (
    <EmergencyProvider trip={'trip' in stage ? stage.trip : null} vehicle={vehicle} cab={cab}>
      <Tabs.Screen options={{ tabBarStyle: { display: isHome ? 'flex' : 'none' } }} />
      {isOnShift && <KeepAwake />}
      <MapScreen
        map={(insets) => <DriveMap stage={stage} cab={cab} insets={insets} />}
        banner={<ShiftBanner isOnTrip={stage.kind === 'trip'} />}
        aboveTabs={isHome}
        priority={stage.kind === 'request' || isAtPickup ? 'sheet' : 'map'}
        frameBeside={isShort && !top ? 'right' : undefined}
        top={
          <>
            <Row fill justify="space-between" style={styles.topControls}>
              {top}
            </Row>
            <EmergencyButton />
          </>
        }
        {...sheetParts}
      />
      {receiptTripId && (
        <EmailReceiptDialog tripId={receiptTripId} onClose={() => setReceiptTripId(null)} />
      )}
    </EmergencyProvider>
  );
}

const styles = StyleSheet.create({ topControls: { pointerEvents: 'box-none' } });
