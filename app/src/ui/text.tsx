import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { font } from './fonts';
import { useTheme } from './theme.ts';
import { typeScale, type ColorName, type FontWeight, type TextVariant } from './tokens.ts';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Figures of equal width, for columns and for numbers that tick. */
  tabular?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function textStyle(variant: TextVariant, weight?: FontWeight): TextStyle {
  const { weight: usualWeight, ...metrics } = typeScale[variant];
  return { ...metrics, ...font(weight ?? usualWeight) };
}

export function Text({
  variant = 'body',
  color = 'ink',
  weight,
  align,
  tabular,
  heading,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      // A larger fare would wrap between its digits.
      maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
      style={[
        textStyle(variant, weight),
        { color: colors[color], textAlign: align, flexShrink: 1 },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
}
