import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RadioGroup, type SingleChoiceProps } from './radio-group.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { MIN_TARGET, radius, space } from './tokens.ts';

export function SegmentedControl<Value extends string>(props: SingleChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <RadioGroup
      {...props}
      style={[styles.group, { backgroundColor: colors.bg }]}
      getOptionStyle={(isSelected) => [
        styles.segment,
        isSelected && { backgroundColor: colors.accentSoft, borderColor: colors.accent },
      ]}
      renderLabel={(label, isSelected) => (
        <Text variant="secondary" weight={700} color={isSelected ? 'accent' : 'ink'} align="center">
          {label}
        </Text>
      )}
    />
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'stretch', gap: 0, borderRadius: radius.tile },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET,
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.tile,
  },
});
