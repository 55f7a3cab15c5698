import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { ReceiptActions } from '../../trip/receipt-actions.tsx';
import { ReceiptView } from '../../trip/receipt-view.tsx';
import { StatusPill } from '../../trip/status-pill.tsx';
import { TripStops } from '../../trip/trip-stops.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { space } from '../../ui/tokens.ts';
import { BillingPanel } from '../billing/billing-panel.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { TripChangeActions } from '../trip-changes/trip-change-actions.tsx';
import { TripActions } from './actions/trip-actions.tsx';
import { UnbilledRidePanel } from './actions/unbilled-ride-panel.tsx';
import { agentTripText } from './text.ts';
import { TripFacts } from './trip-facts.tsx';
import { TripMap } from './trip-map.tsx';
import { TripTimeline } from './trip-timeline.tsx';
import { useFollowRenewedSearch } from './use-follow-renewed-search.ts';

export function TripDetailScreen(): ReactNode {
  const text = useText(agentTripText);
  const format = useFormat();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(agentTripRoutes.detail, { params: { id } }, { keepPrevious: true });
  const detail = query.data;
  useFollowRenewedSearch(detail?.trip);
  if (!detail) {
    return (
      <AgentPage title={text.trip} back="/agent/trips">
        <QueryFallback query={query} />
      </AgentPage>
    );
  }

  const { trip, timeline, relatedTrips } = detail;
  return (
    <AgentPage
      key={trip.bookingId}
      title={text.tripNumber(trip.number)}
      badge={<StatusPill status={trip.status} />}
      subtitle={joinDetails(format.fullDate(trip.requestedAt), format.time(trip.requestedAt))}
      back="/agent/trips"
      actions={<TripActions detail={detail} />}
    >
      <UnbilledRidePanel detail={detail} />
      <Row wrap gap="lg" align="flex-start">
        <Column gap="lg" style={styles.sideColumn}>
          <TripFacts detail={detail} />
          <BillingPanel trip={trip} />
          {relatedTrips.length > 0 && (
            <Panel title={text.relatedTrips}>
              {relatedTrips.map((related) => (
                <ListRow
                  key={related.id}
                  role="link"
                  title={text.tripNumber(related.number)}
                  trailing={<StatusPill status={related.status} size="small" />}
                  onPress={() => router.push(`/agent/trips/${related.id}`)}
                />
              ))}
            </Panel>
          )}
          {trip.endedAt && (
            <Panel title={text.receipt}>
              <ReceiptView trip={trip} />
              {trip.totalCents !== null && <ReceiptActions tripId={trip.id} size="desktop" />}
            </Panel>
          )}
        </Column>
        <Column gap="lg" style={styles.mainColumn}>
          <Panel
            flush
            footer={
              !trip.endedAt && (
                <Row wrap fill>
                  <TripChangeActions trip={trip} />
                </Row>
              )
            }
          >
            <TripMap detail={detail} />
            <Column style={{ padding: space.lg }}>
              <TripStops trip={trip} withTimes />
            </Column>
          </Panel>
          <TripTimeline entries={timeline} />
        </Column>
      </Row>
    </AgentPage>
  );
}

const styles = StyleSheet.create({
  sideColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 360 },
  mainColumn: { flexGrow: 4, flexShrink: 1, flexBasis: 420 },
});
