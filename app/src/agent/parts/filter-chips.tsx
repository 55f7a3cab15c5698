import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RadioOption, SingleChoiceProps } from '../../ui/radio-group.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { ChoiceChips } from './choice-chips.tsx';

export interface FilterOption<Value> extends RadioOption<Value> {
  count?: number;
}

/** The filter of a Panel. On a phone it is one row, which scrolls between the Panel's edges. */
export function FilterChips<Value extends string>({
  options,
  ...choice
}: SingleChoiceProps<Value, FilterOption<Value>>): ReactNode {
  const { isWide } = useBreakpoints();
  const chips = (
    <ChoiceChips
      {...choice}
      options={options.map(({ value, label, count }) => ({
        value,
        label: count === undefined ? label : `${label} ${count}`,
      }))}
    />
  );
  if (isWide) return chips;
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}
      >
        {chips}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%' },
  scrollView: { marginHorizontal: -space.lg },
  scrollContent: { paddingHorizontal: space.lg },
});
