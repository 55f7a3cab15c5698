import { configRoute, type Config } from '@resort-taxi/domain/contract/config.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useRead } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { ManagersOnly } from '../parts/managers-only.tsx';
import { CompanyPanel } from './company-panel.tsx';
import { DispatchPanel } from './dispatch-panel.tsx';
import { LicenseePanel } from './licensee-panel.tsx';
import { PaymentMethodsPanel } from './payment-methods-panel.tsx';
import { TariffHistory } from './tariff-history.tsx';
import { TariffPanel } from './tariff-panel.tsx';
import { settingsText } from './text.ts';

export function SettingsScreen(): ReactNode {
  const text = useText(settingsText);
  const query = useRead(configRoute, {});
  const config = query.data;
  return (
    <ManagersOnly>
      <AgentPage title={text.title} maxWidth={1280}>
        {config ? <SettingsPanels config={config} /> : <QueryFallback query={query} />}
      </AgentPage>
    </ManagersOnly>
  );
}

function SettingsPanels({ config }: { config: Config }): ReactNode {
  return (
    <Row wrap gap="lg" align="flex-start">
      <Column gap="lg" style={styles.mainColumn}>
        <TariffPanel tariff={config.fareConfig} />
        <TariffHistory />
      </Column>
      <Column gap="lg" style={styles.sideColumn}>
        <CompanyPanel company={config.company} />
        <LicenseePanel licensee={config.licensee} />
        <DispatchPanel matchRadiusKm={config.matchRadiusKm} />
        <PaymentMethodsPanel
          enabledMethods={config.paymentMethods}
          canTakeCards={config.canTakeCards}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  mainColumn: { flexGrow: 3, flexShrink: 1, flexBasis: 520 },
  sideColumn: { flexGrow: 2, flexShrink: 1, flexBasis: 320 },
});
