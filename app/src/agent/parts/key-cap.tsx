import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { useBreakpoints, useTheme } from '../../ui/theme.ts';
import type { ColorName } from '../../ui/tokens.ts';

/** The hint for a keyboard shortcut. Only a desktop browser shows it. */
export function KeyCap({ label, color }: { label: string; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  const { isDesktop } = useBreakpoints();
  if (Platform.OS !== 'web' || !isDesktop) return null;
  return (
    <View aria-hidden style={[styles.keyCap, { borderColor: colors[color] }]}>
      <Text variant="caption" color={color} align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  keyCap: { minWidth: 22, paddingVertical: 2, borderWidth: 1, borderRadius: 6 },
});
