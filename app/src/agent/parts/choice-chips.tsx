import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioGroup, type SingleChoiceProps } from '../../ui/radio-group.tsx';
import { Text } from '../../ui/text.tsx';
import { useBreakpoints, useTheme } from '../../ui/theme.ts';
import { radius, space } from '../../ui/tokens.ts';

/** A single choice as a wrapping row of chips. */
export function ChoiceChips<Value extends string>(props: SingleChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { isDesktop } = useBreakpoints();
  return (
    <RadioGroup
      {...props}
      style={styles.group}
      getOptionStyle={() => [styles.option, !isDesktop && styles.touchTarget]}
      renderLabel={(label, isSelected) => (
        <View style={[styles.chip, { backgroundColor: colors[isSelected ? 'ink' : 'bg'] }]}>
          <Text variant="caption" color={isSelected ? 'surface' : 'muted'} align="center">
            {label}
          </Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, flexWrap: 'wrap' },
  option: { borderRadius: radius.full },
  touchTarget: { minHeight: 44, justifyContent: 'center' },
  chip: {
    minWidth: 44,
    borderRadius: radius.full,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
