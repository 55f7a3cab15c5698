import type { ReactNode } from 'react';
import { Column, type FlowProps } from './layout.tsx';
import { useTheme } from './theme.ts';
import { radius, space } from './tokens.ts';

interface CardProps extends FlowProps {
  /** Inset on a sheet, outlined on a page, floating over the map. */
  variant?: 'inset' | 'outlined' | 'floating';
}

export function Card({ variant = 'inset', style, ...rest }: CardProps): ReactNode {
  const { colors, raised } = useTheme();
  const paints = {
    inset: { backgroundColor: colors.bg },
    outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line },
    floating: { backgroundColor: colors.surface, ...raised },
  };
  return (
    <Column
      gap="md"
      style={[{ borderRadius: radius.card, padding: space.lg }, paints[variant], style]}
      {...rest}
    />
  );
}
