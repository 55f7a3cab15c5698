import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useBreakpoints } from '../../../ui/theme.ts';

export function MetricTiles({
  metrics,
}: {
  metrics: { label: string; value: string | number }[];
}): ReactNode {
  const { isDesktop } = useBreakpoints();
  return (
    <Row wrap gap="lg" align="stretch">
      {metrics.map(({ label, value }) => (
        <Card key={label} accessible variant="outlined" gap="xs" style={styles.tile}>
          <Text variant="secondary" color="muted">
            {label}
          </Text>
          <Text variant={isDesktop ? 'title' : 'heading'}>{value}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: 150 } });
