import type { ReactNode } from 'react';
import type { LayoutRectangle, StyleProp, ViewStyle } from 'react-native';
import { Row } from './layout.tsx';
import { Touchable } from './touchable.tsx';

export interface RadioOption<Value> {
  value: Value;
  label: string;
}

export interface SingleChoiceProps<Value, Option = RadioOption<Value>> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  value: Value;
  onChange: (value: Value) => void;
  onOptionLayout?: (value: Value, layout: LayoutRectangle) => void;
}

interface RadioGroupProps<Value> extends SingleChoiceProps<Value> {
  style: StyleProp<ViewStyle>;
  getOptionStyle: (isSelected: boolean) => StyleProp<ViewStyle>;
  renderLabel: (label: string, isSelected: boolean) => ReactNode;
}

/** An unstyled row of radio buttons. */
export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  onOptionLayout,
  style,
  getOptionStyle,
  renderLabel,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={
              onOptionLayout &&
              (({ nativeEvent }) => onOptionLayout(option.value, nativeEvent.layout))
            }
            style={getOptionStyle(isSelected)}
          >
            {renderLabel(option.label, isSelected)}
          </Touchable>
        );
      })}
    </Row>
  );
}
