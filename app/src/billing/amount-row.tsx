import type { ReactNode } from 'react';
import { useFormat } from '../text/format.ts';
import { Column, Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';

interface AmountRowProps {
  label: string;
  detail?: string;
  cents: number;
  isTotal?: boolean;
}

export function AmountRow({ label, detail, cents, isTotal }: AmountRowProps): ReactNode {
  const { money } = useFormat();
  const weight = isTotal ? 700 : undefined;
  return (
    <Row accessible gap="md" align="flex-start">
      <Column fill>
        <Text weight={weight}>{label}</Text>
        {detail ? (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Text tabular weight={weight}>
        {money(cents)}
      </Text>
    </Row>
  );
}
