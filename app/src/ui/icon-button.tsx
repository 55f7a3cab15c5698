import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon.tsx';
import { useTheme } from './theme.ts';
import { MIN_TARGET, radius, type ColorName } from './tokens.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Glyph;
  /** What a screen reader calls it. */
  label: string;
  variant?: 'plain' | 'soft' | 'tile' | 'floating';
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = MIN_TARGET,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const { colors, raised } = useTheme();
  const paints = {
    plain: null,
    soft: { backgroundColor: colors.bg },
    tile: {
      backgroundColor: colors.bg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.line,
    },
    floating: { backgroundColor: colors.surface, ...raised },
  };
  return (
    <Touchable
      aria-label={label}
      style={[
        { width: size, height: size, borderRadius: radius.full },
        { alignItems: 'center', justifyContent: 'center' },
        paints[variant],
        style,
      ]}
      {...rest}
    >
      <Icon icon={icon} color={rest.disabled ? 'outline' : color} />
    </Touchable>
  );
}
