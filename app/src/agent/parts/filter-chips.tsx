import type { ReactNode } from 'react';
import type { RadioOption, SingleChoiceProps } from '../../ui/radio-group.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { ChoiceChips } from './choice-chips.tsx';
import { ScrollingChips } from './scrolling-chips.tsx';

export interface FilterOption<Value> extends RadioOption<Value> {
  count?: number;
}

/** The filter of a Panel. On a phone it takes one row. */
export function FilterChips<Value extends string>({
  options,
  ...choice
}: SingleChoiceProps<Value, FilterOption<Value>>): ReactNode {
  const Chips = useBreakpoints().isWide ? ChoiceChips : ScrollingChips;
  return (
    <Chips
      {...choice}
      options={options.map(({ value, label, count }) => ({
        value,
        label: count === undefined ? label : `${label} ${count}`,
      }))}
    />
  );
}
