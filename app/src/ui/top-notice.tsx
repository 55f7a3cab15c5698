import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { FontScaleLimit } from './text.tsx';
import { useBreakpoints } from './theme.ts';
import { maxFontScales, SIDE_PANEL_WIDTH, space } from './tokens.ts';

const useReservedCorner = create(() => ({ width: 0 }));

/** Keeps notices off a control, `width` points wide, at the end of the focused map screen's top row. */
export function useReserveTopCorner(width: number): void {
  useFocusEffect(
    useCallback(() => {
      useReservedCorner.setState({ width });
      return () => useReservedCorner.setState({ width: 0 });
    }, [width]),
  );
}

/** Floats a notice at the top of whatever screen is open. */
export function TopNotice({ style, ...rest }: ViewProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const { formFactor } = useBreakpoints();
  const { width: reservedWidth } = useReservedCorner();
  // In a large window, the top row is above the side panel.
  const clearance =
    formFactor === 'large'
      ? { marginLeft: space.lg + SIDE_PANEL_WIDTH }
      : { marginRight: space.lg + reservedWidth };
  return (
    <View style={[styles.region, { top, left, right }, reservedWidth > 0 && clearance]}>
      <FontScaleLimit value={maxFontScales.pinned}>
        <View style={[styles.notice, style]} {...rest} />
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    alignItems: 'center',
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  notice: { width: '100%', maxWidth: 424 },
});
