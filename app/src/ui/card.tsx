import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  return <Column gap="md" style={[styles.card, paints[variant], style]} {...rest} />;
}

// On the web, an inline `padding` would override a caller's `paddingVertical` from a StyleSheet.
const styles = StyleSheet.create({ card: { borderRadius: radius.card, padding: space.lg } });
