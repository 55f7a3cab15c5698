import type { MouseEvent, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { radius, space } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';

interface OptionListProps {
  /** Option n gets the id `${id}-${n}`. */
  id: string;
  label: string;
  options: readonly { label: string; detail?: string }[];
  activeIndex: number;
  onPress: (index: number) => void;
}

// React Native has no listbox role. A mouse press must not blur the input, which would close the list.
const listProps = Platform.select<object>({
  web: { role: 'listbox', onMouseDown: (event: MouseEvent) => event.preventDefault() },
  default: { role: 'list' } satisfies ViewProps,
});

/** A combobox's list. It floats below the input, which keeps the focus. */
export function OptionList({
  id,
  label,
  options,
  activeIndex,
  onPress,
}: OptionListProps): ReactNode {
  const { colors, raised } = useTheme();
  return (
    <View
      {...listProps}
      id={id}
      aria-label={label}
      style={[styles.list, raised, { backgroundColor: colors.surface }]}
    >
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          id={`${id}-${index}`}
          role="option"
          aria-selected={index === activeIndex}
          tabIndex={-1}
          style={[styles.option, index === activeIndex && { backgroundColor: colors.accentSoft }]}
          onPress={() => onPress(index)}
        >
          <Text variant="secondary" weight={600} color={index === activeIndex ? 'accent' : 'ink'}>
            {option.label}
          </Text>
          <Text variant="secondary" color="muted">
            {option.detail}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    position: 'absolute',
    top: '100%',
    left: 0,
    right: 0,
    marginTop: space.xs,
    padding: space.xs,
    borderRadius: radius.tile,
  },
  option: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.plate,
  },
});
