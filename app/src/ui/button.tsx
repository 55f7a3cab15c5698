import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { MIN_TARGET, radius, space, type ColorName } from './tokens.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface Paint {
  color: ColorName;
  ground?: ColorName;
  border?: ColorName;
}

const variants = {
  primary: { color: 'onAccent', ground: 'accent' },
  secondary: { color: 'ink', ground: 'bg', border: 'line' },
  outline: { color: 'ink', ground: 'surface', border: 'outline' },
  danger: { color: 'danger', ground: 'dangerSoft' },
  emergency: { color: 'surface', ground: 'danger' },
  link: { color: 'accent' },
} satisfies Record<string, Paint>;

const sizes = {
  phone: { height: 56, type: 'row', corner: radius.card },
  compact: { height: MIN_TARGET, type: 'body', corner: radius.card },
  driver: { height: 64, type: 'heading', corner: radius.card },
  desktop: { height: 44, type: 'secondary', corner: radius.tile },
  desktopSmall: { height: 36, type: 'secondary', corner: radius.tile },
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: Glyph;
  trailing?: ReactNode;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'phone',
  icon,
  trailing,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const usual: Paint = variants[variant];
  const { color, ground, border }: Paint = disabled
    ? { color: 'muted', ground: usual.ground && 'line' }
    : usual;
  const { height, type, corner } = sizes[size];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        { minHeight: height, minWidth: height, borderRadius: corner },
        ground && { backgroundColor: colors[ground], paddingHorizontal: space.lg },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!busy && icon && <Icon icon={icon} color={color} size={20} />}
      <Text variant={type} weight={700} color={color} align="center">
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
});
