import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../../ui/card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useBreakpoints } from '../../../ui/theme.ts';

const MIN_TILE_WIDTH = 150;

export function MetricTiles({
  metrics,
}: {
  metrics: { label: string; value: string | number }[];
}): ReactNode {
  const { isDesktop } = useBreakpoints();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="lg" align="stretch">
      {metrics.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          variant="outlined"
          gap="xs"
          style={[styles.tile, { flexBasis }]}
        >
          <Text variant="secondary" color="muted">
            {label}
          </Text>
          <Text variant={isDesktop ? 'title' : 'heading'}>{value}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' },
});
