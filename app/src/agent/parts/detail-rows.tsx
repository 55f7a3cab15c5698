import type { ReactNode } from 'react';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

export type Detail = [label: string, value: string | null];

/** One labelled row for each of `details` that has a value. */
export function DetailRows({ details }: { details: Detail[] }): ReactNode {
  return details
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <Row key={label} accessible align="flex-start">
        <Text variant="secondary" color="muted" style={{ flex: 2 }}>
          {label}
        </Text>
        <Text variant="secondary" weight={600} selectable style={{ flex: 5 }}>
          {value}
        </Text>
      </Row>
    ));
}
