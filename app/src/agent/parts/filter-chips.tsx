import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useBreakpoints, useTheme } from '../../ui/theme.ts';
import { radius, space } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface FilterChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly FilterOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  const { colors } = useTheme();
  const minHeight = useBreakpoints().isDesktop ? 32 : 44;
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, { minHeight, backgroundColor: colors[isSelected ? 'ink' : 'bg'] }]}
          >
            <Text variant="caption" color={isSelected ? 'surface' : 'muted'}>
              {option.count === undefined ? option.label : `${option.label} ${option.count}`}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1 },
  chip: {
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    paddingHorizontal: space.md,
  },
});
