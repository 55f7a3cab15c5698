import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { radius } from '../../ui/tokens.ts';

interface CountBadgeProps {
  count: number;
  color?: 'accent' | 'danger';
}

export function CountBadge({ count, color = 'accent' }: CountBadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }]}>
      <Text variant="caption" weight={700} color="onAccent" align="center" tabular>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 24, borderRadius: radius.full, paddingHorizontal: 6, paddingVertical: 4 },
});
