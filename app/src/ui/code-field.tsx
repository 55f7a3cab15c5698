import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './text-field.tsx';
import { textStyle } from './text.tsx';

interface CodeFieldProps extends Omit<TextFieldProps, 'onChangeText'> {
  digitCount: number;
  /** Called with the digits alone, and only when they differ from `value`. */
  onChangeDigits: (digits: string) => void;
}

export function CodeField({ digitCount, onChangeDigits, ...rest }: CodeFieldProps): ReactNode {
  function handleChange(input: string): void {
    const digits = input.replace(/\D/g, '').slice(0, digitCount);
    if (digits !== rest.value) onChangeDigits(digits);
  }

  return (
    <TextField
      autoFocus
      inputMode="numeric"
      placeholder={'–'.repeat(digitCount)}
      onChangeText={handleChange}
      style={[textStyle('title'), { minHeight: 64, letterSpacing: 10, textAlign: 'center' }]}
      {...rest}
    />
  );
}
