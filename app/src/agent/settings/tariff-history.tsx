import { settingsRoutes, type TariffChange } from '@resort-taxi/domain/contract/settings.ts';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { usePages } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { ShowMoreButton } from '../parts/show-more-button.tsx';
import { RateChanges } from './rate-changes.tsx';
import { settingsText } from './text.ts';

export function TariffHistory(): ReactNode {
  const text = useText(settingsText);
  const history = usePages(settingsRoutes.listTariffChanges, { query: { limit: 10 } });
  return (
    <Panel title={text.history}>
      {history.items.map((change) => (
        <HistoryEntry key={change.id} change={change} />
      ))}
      {!history.data && <QueryFallback query={history} />}
      {history.data && history.items.length === 0 && (
        <Text variant="secondary" color="muted">
          {text.noHistory}
        </Text>
      )}
      {history.hasNextPage && <ShowMoreButton pages={history} />}
    </Panel>
  );
}

function HistoryEntry({ change }: { change: TariffChange }): ReactNode {
  const format = useFormat();
  const { changedAt, changedByName } = change;
  return (
    <Card gap="xs">
      <RateChanges before={change.previousTariff} after={change.tariff} />
      <Text variant="secondary">{change.reason}</Text>
      <Text variant="caption" weight={500} color="muted">
        {joinDetails(changedByName, format.fullDate(changedAt), format.time(changedAt))}
      </Text>
    </Card>
  );
}
