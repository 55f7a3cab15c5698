import type { DriverDetail } from '@resort-taxi/domain/contract/fleet.ts';
import type { ReactNode } from 'react';
import { useFormat } from '../../text/format.ts';
import { useLanguage, useText } from '../../text/language.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { getActionName } from '../parts/action-names.ts';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { driversText } from './text.ts';

export function HistoryPanel({ history }: Pick<DriverDetail, 'history'>): ReactNode {
  const text = useText(driversText);
  const language = useLanguage();
  const format = useFormat();
  return (
    <Panel title={text.history}>
      {history.length === 0 && (
        <Text variant="secondary" color="muted">
          {text.noHistory}
        </Text>
      )}
      {history.map(({ id, action, agentName, at, reason }) => (
        <Column key={id}>
          <Text variant="secondary" weight={600}>
            {getActionName(action, language)}
          </Text>
          {reason ? <Text variant="secondary">{reason}</Text> : null}
          <Text variant="caption" weight={500} color="muted">
            {joinDetails(agentName, format.fullDate(at), format.time(at))}
          </Text>
        </Column>
      ))}
    </Panel>
  );
}
