import type { ReactNode } from 'react';
import { textStyle } from '../text.tsx';
import { useTheme } from '../theme.ts';
import { radius, space } from '../tokens.ts';
import type { PickerInputProps } from './picker-input-props.ts';

/** The browser's date and time inputs have no time zone, so their values are used as they are. */
export function PickerInput({
  mode,
  label,
  onChange,
  onSubmit,
  size,
  isInvalid,
  ...valueAndBounds
}: PickerInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize, fontWeight } = textStyle(
    size === 'phone' ? 'row' : 'secondary',
    500,
  );
  return (
    <input
      {...valueAndBounds}
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      onChange={(event) => onChange(event.target.value)}
      onKeyDown={(event) => event.key === 'Enter' && onSubmit?.()}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size === 'phone' ? 56 : 44,
        paddingInline: space.md,
        border: `1px solid ${colors[isInvalid ? 'danger' : 'outline']}`,
        borderRadius: radius.tile,
        outlineColor: colors.accent,
        backgroundColor: colors.surface,
        color: colors.ink,
        colorScheme: scheme,
        fontFamily,
        fontSize,
        fontWeight,
      }}
    />
  );
}
