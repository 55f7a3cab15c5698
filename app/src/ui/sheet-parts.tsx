import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../text/language.tsx';
import type { PanelFrame } from './map-layout.ts';
import { FontScaleLimit } from './text.tsx';
import { useTheme } from './theme.ts';
import { maxFontScales, radius, space } from './tokens.ts';
import { Touchable } from './touchable.tsx';
import { uiText } from './ui-text.ts';

export const GRIP_HEIGHT = 24;
/** How much of the content still shows when the sheet is lowered. */
export const PEEK_HEIGHT = 76;

export interface SheetProps {
  children: ReactNode;
  /** Stays in view however the sheet is dragged or scrolled. */
  footer?: ReactNode;
  /** Confines the sheet to a column beside the map. */
  panel?: PanelFrame;
  maxHeight: number;
  /** The height of the home bar, where the sheet reaches it. */
  bottomInset: number;
  /** Told the sheet's height each time it comes to rest. */
  onRest: (height: number) => void;
}

/** Dragged to move the sheet, or pressed by those who can't drag. */
export function SheetGrip({
  isLowered,
  onPress,
}: {
  isLowered: boolean;
  onPress: () => void;
}): ReactNode {
  const text = useText(uiText);
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={isLowered ? text.raiseSheet : text.lowerSheet}
      hitSlop={space.md}
      style={sheetStyles.grip}
      onPress={onPress}
    >
      <View style={[sheetStyles.gripBar, { backgroundColor: colors.line }]} />
    </Touchable>
  );
}

export function SheetFooter({
  footer,
  bottomInset,
}: Pick<SheetProps, 'footer' | 'bottomInset'>): ReactNode {
  const { colors } = useTheme();
  const padding = footer
    ? { paddingTop: space.sm, paddingBottom: Math.max(bottomInset, space.lg) }
    : { paddingBottom: bottomInset };
  return (
    <View style={[sheetStyles.footer, padding, { backgroundColor: colors.surface }]}>
      <FontScaleLimit value={maxFontScales.pinned}>{footer}</FontScaleLimit>
    </View>
  );
}

export const sheetStyles = StyleSheet.create({
  ground: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  grip: { height: GRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  gripBar: { width: 40, height: 5, borderRadius: radius.full },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  footer: { gap: space.sm, paddingHorizontal: space.gutter },
});
