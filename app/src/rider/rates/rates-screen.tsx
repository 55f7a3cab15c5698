import { configRoute } from '@resort-taxi/domain/contract/config.ts';
import { estimateFare, FREE_CANCEL_SECONDS, type Tariff } from '@resort-taxi/domain/fare.ts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useLanguage, useText } from '../../text/language.tsx';
import { formatRate, tariffFields, tariffText } from '../../trip/tariff-text.ts';
import { formatDrive, typicalTrips } from '../../trip/typical-trips.ts';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/tokens.ts';
import { ratesText } from './text.ts';

export function RatesScreen(): ReactNode {
  const text = useText(ratesText);
  // Not `useConfig`, whose bundled fallback may differ from the company's tariff.
  const { data: config, error, refetch } = useRead(configRoute, {});
  return (
    <Screen title={text.title} back="/account">
      {config ? (
        <>
          <Rates tariff={config.fareConfig} />
          <ListRow icon={ShieldCheck} tone="ok" title={text.capTitle} subtitle={text.cap} />
          <TypicalFares tariff={config.fareConfig} />
        </>
      ) : (
        <QueryFallback query={{ error, refetch }} />
      )}
    </Screen>
  );
}

function Rates({ tariff }: { tariff: Tariff }): ReactNode {
  const text = useText(ratesText);
  const fieldNames = useText(tariffText);
  const format = useFormat();
  return (
    <Card>
      {tariffFields.map((field) => (
        <Row key={field} accessible justify="space-between">
          <Text>{fieldNames[field]}</Text>
          <Text weight={700} tabular>
            {formatRate(format, field, tariff[field])}
          </Text>
        </Row>
      ))}
      <Text variant="secondary" color="muted">
        {text.cancellation(format.duration(FREE_CANCEL_SECONDS))}
      </Text>
    </Card>
  );
}

function TypicalFares({ tariff }: { tariff: Tariff }): ReactNode {
  const text = useText(ratesText);
  const language = useLanguage();
  const format = useFormat();
  return (
    <Column>
      <Text variant="heading" heading={2}>
        {text.examples}
      </Text>
      <Text variant="secondary" color="muted" style={{ marginBottom: space.sm }}>
        {text.examplesHint}
      </Text>
      {typicalTrips.map((trip) => (
        <ListRow
          key={trip.metres}
          title={trip.name[language]}
          subtitle={formatDrive(format, trip)}
          trailing={
            <Text variant="row" tabular>
              {format.money(estimateFare(tariff, trip).totalCents)}
            </Text>
          }
        />
      ))}
    </Column>
  );
}
