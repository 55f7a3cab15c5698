import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { MIN_TARGET, radius, space } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.group, { backgroundColor: colors.bg }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.accentSoft, borderColor: colors.accent },
            ]}
          >
            <Text
              variant="secondary"
              weight={700}
              color={isSelected ? 'accent' : 'ink'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, borderRadius: radius.tile },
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
