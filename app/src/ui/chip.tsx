import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './button.tsx';
import { useTheme } from './theme.ts';
import { radius, space } from './tokens.ts';

interface ChipProps extends Omit<ButtonProps, 'variant' | 'role'> {
  selected?: boolean;
  /** A checkbox is on or off, a radio is one of a group, and a button opens something. */
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({
  selected = false,
  role = 'checkbox',
  icon,
  style,
  ...rest
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Button
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      variant={selected ? 'link' : 'outline'}
      size="compact"
      icon={selected && role !== 'button' ? Check : icon}
      style={[
        { borderRadius: radius.full, paddingHorizontal: space.lg },
        selected && {
          borderWidth: 2,
          borderColor: colors.accent,
          backgroundColor: colors.accentSoft,
        },
        style,
      ]}
      {...rest}
    />
  );
}
