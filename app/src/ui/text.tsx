import { createContext, use, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { font } from './fonts';
import { createStyleVariants } from './style-variants.ts';
import { useTheme } from './theme.ts';
import {
  maxFontScales,
  themes,
  typeScale,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from './tokens.ts';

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

/** Large type grows less than body text, as in the system's own styles, so that words stay whole. */
const variantFontScaleLimits: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.75,
};

/** Sets the largest font scale of every Text below it. */
export const FontScaleLimit = createContext<number>(maxFontScales.content);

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
  const { scheme } = useTheme();
  const fontScaleLimit = use(FontScaleLimit);
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={Math.min(fontScaleLimit, variantFontScaleLimits[variant] ?? Infinity)}
      style={[
        variantStyles[variant],
        weight && weightStyles[weight],
        colorStyles[scheme][color],
        align && styles[align],
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

const variantStyles = createStyleVariants(typeScale, ({ weight, ...metrics }) => ({
  ...metrics,
  ...font(weight),
  flexShrink: 1,
}));

const weightStyles = StyleSheet.create({
  500: font(500),
  600: font(600),
  700: font(700),
  800: font(800),
});

const colorStyles = {
  light: createStyleVariants(themes.light.colors, (color) => ({ color })),
  dark: createStyleVariants(themes.dark.colors, (color) => ({ color })),
};

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
