import type { Fare, Tariff } from '@resort-taxi/domain/fare.ts';
import { listFareLines } from '@resort-taxi/domain/receipt-wording.ts';
import type { ReactNode } from 'react';
import { useFormat } from '../text/format.ts';
import { useLanguage, useText } from '../text/language.tsx';
import { Column, Divider, Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { tripText } from './text.ts';

interface FareLinesProps {
  fare: Fare;
  /** The rates that the fare was worked out from. */
  tariff: Tariff;
}

/** Every line that is not zero, and the total that they add up to. */
export function FareLines({ fare, tariff }: FareLinesProps): ReactNode {
  const text = useText(tripText);
  const format = useFormat();
  const lines = listFareLines(fare, tariff, useLanguage(), format);

  return (
    <Column role="list" gap="sm">
      {lines.map(({ name, cents, basis }) => (
        <Row key={name} accessible role="listitem" align="baseline">
          <Row fill wrap align="baseline" style={{ rowGap: 0 }}>
            <Text>{name}</Text>
            {basis ? (
              <Text variant="secondary" color="muted">
                {basis}
              </Text>
            ) : null}
          </Row>
          <Text tabular>{format.money(cents)}</Text>
        </Row>
      ))}
      <Column accessible role="listitem" gap="sm">
        <Divider />
        <Row wrap justify="space-between">
          <Text variant="heading">{text.total}</Text>
          <Text variant="display">{format.money(fare.totalCents)}</Text>
        </Row>
      </Column>
    </Column>
  );
}
