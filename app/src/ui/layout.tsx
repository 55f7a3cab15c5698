import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyleVariants } from './style-variants.ts';
import { useTheme } from './theme.ts';
import { space } from './tokens.ts';

export interface FlowProps extends ViewProps {
  gap?: keyof typeof space;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...rest }: FlowProps): ReactNode {
  return (
    <View
      style={[
        gap && gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        fill && styles.fill,
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({ wrap, style, ...rest }: FlowProps & { wrap?: boolean }): ReactNode {
  return (
    <Column gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...rest} />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}

const gapStyles = createStyleVariants(space, (gap) => ({ gap }));

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
  'space-evenly': { justifyContent: 'space-evenly' },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
