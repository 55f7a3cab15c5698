import { fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useRead } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { partsText } from '../parts/text.ts';
import { DetailsPanel } from './details-panel.tsx';
import { DocumentsPanel } from './documents-panel.tsx';
import { getDisplayName, VerificationPill } from './driver-summary.tsx';
import { HistoryPanel } from './history-panel.tsx';
import { driversText } from './text.ts';
import { VerificationActions } from './verification-actions.tsx';

export function DriverScreen(): ReactNode {
  const text = useText(driversText);
  const { cabName } = useText(partsText);
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useRead(fleetRoutes.get, { params: { userId } });
  const driver = query.data;

  if (!driver) {
    return (
      <AgentPage back="/agent/drivers" title={text.driver}>
        <QueryFallback query={query} />
      </AgentPage>
    );
  }
  return (
    <AgentPage
      back="/agent/drivers"
      title={getDisplayName(driver)}
      badge={<VerificationPill driver={driver} />}
      subtitle={joinDetails(cabName(driver.cabNumber), text.duty[driver.duty])}
      actions={<VerificationActions driver={driver} />}
    >
      <Row wrap gap="lg" align="flex-start">
        <Column style={styles.mainColumn}>
          <DocumentsPanel documents={driver.documents} />
        </Column>
        <Column gap="lg" style={styles.sideColumn}>
          <DetailsPanel driver={driver} />
          <HistoryPanel history={driver.history} />
        </Column>
      </Row>
    </AgentPage>
  );
}

const styles = StyleSheet.create({
  mainColumn: { flexGrow: 2, flexShrink: 1, flexBasis: 540 },
  sideColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
