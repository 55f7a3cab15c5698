import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from './announcement.ts';
import { Icon, type Glyph } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text, textStyle } from './text.tsx';
import { useTheme } from './theme.ts';
import { radius, space } from './tokens.ts';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  icon?: Glyph;
  trailing?: ReactNode;
  size?: 'phone' | 'desktop';
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  size = 'phone',
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const borderColor = colors[error ? 'danger' : isFocused ? 'accent' : 'outline'];
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="secondary" weight={600} color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.box,
          { borderColor, backgroundColor: colors.surface },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && <Icon icon={icon} color="muted" size={20} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          // react-native-web blurs on Enter, which would leave a keyboard user unable to correct an error.
          blurOnSubmit={Platform.OS === 'web' && size === 'desktop' ? false : undefined}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            styles[size],
            input.multiline && styles.multiline,
            { color: colors.ink },
            style,
          ]}
          {...input}
        />
        {trailing}
      </Row>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message?: string | null }): ReactNode {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="secondary" weight={600} color="danger">
      {message}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radius.tile, paddingHorizontal: space.md },
  // The box around the input shows the focus.
  input: { flex: 1, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
  phone: { ...textStyle('row', 500), minHeight: 54 },
  desktop: { ...textStyle('secondary'), minHeight: 42 },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
