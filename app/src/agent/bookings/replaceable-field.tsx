import { useMemo, useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../ui/text-field.tsx';

interface ReplaceableFieldProps extends TextFieldProps {
  value: string;
  /** The value was filled in for the agent. It is selected while focused, so that typing replaces it. */
  isPrefilled: boolean;
}

/** `selectTextOnFocus` would miss a value that a lookup fills in after the field got the focus. */
export function ReplaceableField({
  isPrefilled,
  onFocus,
  onBlur,
  ...field
}: ReplaceableFieldProps): ReactNode {
  const [isFocused, setFocused] = useState(false);
  const wholeValue = useMemo(() => ({ start: 0, end: field.value.length }), [field.value]);
  return (
    <TextField
      size="desktop"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      // react-native-web ignores `submitBehavior`.
      blurOnSubmit={false}
      selection={isPrefilled && isFocused ? wholeValue : undefined}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      {...field}
    />
  );
}
