import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useHasLargeText } from '../../ui/theme.ts';

export type Detail = [label: string, value: string | null];

/** One labelled row for each of `details` that has a value. */
export function DetailRows({ details }: { details: Detail[] }): ReactNode {
  const isStacked = useHasLargeText();
  const Pair = isStacked ? Column : Row;
  return details
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <Pair key={label} accessible align="flex-start">
        <Text variant="secondary" color="muted" style={!isStacked && { flex: 2 }}>
          {label}
        </Text>
        <Text variant="secondary" weight={600} selectable style={!isStacked && { flex: 5 }}>
          {value}
        </Text>
      </Pair>
    ));
}
