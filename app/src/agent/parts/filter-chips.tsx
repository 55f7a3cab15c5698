import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RadioGroup, type RadioOption, type SingleChoiceProps } from '../../ui/radio-group.tsx';
import { Text } from '../../ui/text.tsx';
import { useBreakpoints, useTheme } from '../../ui/theme.ts';
import { radius, space } from '../../ui/tokens.ts';

export interface FilterOption<Value> extends RadioOption<Value> {
  count?: number;
}

export function FilterChips<Value extends string>({
  options,
  ...group
}: SingleChoiceProps<Value, FilterOption<Value>>): ReactNode {
  const { colors } = useTheme();
  const minHeight = useBreakpoints().isDesktop ? 32 : 44;
  return (
    <RadioGroup
      {...group}
      options={options.map(({ value, label, count }) => ({
        value,
        label: count === undefined ? label : `${label} ${count}`,
      }))}
      style={styles.group}
      getOptionStyle={(isSelected) => [
        styles.chip,
        { minHeight, backgroundColor: colors[isSelected ? 'ink' : 'bg'] },
      ]}
      renderLabel={(label, isSelected) => (
        <Text variant="caption" color={isSelected ? 'surface' : 'muted'}>
          {label}
        </Text>
      )}
    />
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, flexWrap: 'wrap' },
  chip: {
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    paddingHorizontal: space.md,
  },
});
