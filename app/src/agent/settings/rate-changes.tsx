import type { Tariff } from '@resort-taxi/domain/fare.ts';
import type { ReactNode } from 'react';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { formatRate, tariffFields, tariffText, type TariffField } from '../../trip/tariff-text.ts';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { settingsText } from './text.ts';

export function findChangedFields(before: Tariff, after: Tariff): TariffField[] {
  return tariffFields.filter((field) => before[field] !== after[field]);
}

export function RateChanges({ before, after }: { before: Tariff; after: Tariff }): ReactNode {
  const text = useText(settingsText);
  const fieldNames = useText(tariffText);
  const format = useFormat();
  return (
    <Column>
      {findChangedFields(before, after).map((field) => (
        <Text key={field} variant="secondary" weight={600}>
          {text.rateChange(
            fieldNames[field],
            formatRate(format, field, before[field]),
            formatRate(format, field, after[field]),
          )}
        </Text>
      ))}
    </Column>
  );
}
