import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { isOpen } from '@resort-taxi/domain/trip.ts';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { supportText } from '../../support/text.ts';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { ReceiptView } from '../../trip/receipt-view.tsx';
import { RouteCard } from '../../trip/route-card.tsx';
import { StatusPill } from '../../trip/status-pill.tsx';
import { space } from '../../ui/tokens.ts';
import { ActionButton } from '../parts/action-button.tsx';
import { CellText } from '../parts/cell-text.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { partsText } from '../parts/text.ts';
import { inboxText } from './text.ts';

function TripDetails({ trip }: { trip: Trip }): ReactNode {
  const { cabName, roles } = useText(partsText);
  const format = useFormat();
  const { rider, driver } = trip;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <CellText
        primary={format.dateTime(trip.requestedAt)}
        secondary={rider && joinDetails(roles.rider, rider.name)}
      />
      {driver && (
        <CellText
          primary={joinDetails(cabName(driver.cabNumber), driver.plate)}
          secondary={joinDetails(roles.driver, driver.name)}
        />
      )}
      <RouteCard trip={trip} />
      {!isOpen(trip.status) && <ReceiptView trip={trip} />}
    </ScrollView>
  );
}

export function TripPanel({ tripId, onOpen }: { tripId: string; onOpen: () => void }): ReactNode {
  const text = useText(supportText);
  const { openTrip } = useText(inboxText);
  const query = useRead(tripRoutes.get, { params: { id: tripId } });
  const trip = query.data;
  return (
    <View role="region" aria-label={text.linkedTrip} style={styles.panel}>
      <Panel
        fill
        flush
        title={trip ? text.trip(trip.number) : text.linkedTrip}
        actions={trip && <StatusPill status={trip.status} />}
        footer={<ActionButton label={openTrip} onPress={onOpen} />}
      >
        {trip ? <TripDetails trip={trip} /> : <QueryFallback query={query} />}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: 320 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
