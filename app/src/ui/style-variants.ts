import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * Creates a static style for each entry of `values`. A browser applies a static style as a class
 * name, whereas it converts an inline style to CSS on every render.
 */
export function createStyleVariants<
  Name extends string,
  Value,
  Style extends ViewStyle | TextStyle,
>(values: Record<Name, Value>, createStyle: (value: Value) => Style): Record<Name, Style> {
  const entries = Object.entries<Value>(values).map(([name, value]) => [name, createStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, Style>);
}
