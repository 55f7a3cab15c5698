import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useText } from '../text/language.tsx';
import { useTheme } from './theme.ts';
import { radius, space } from './tokens.ts';
import { Touchable } from './touchable.tsx';
import { uiText } from './ui-text.ts';

export const GRIP_HEIGHT = 24;
/** How much of the content still shows when the sheet is lowered. */
export const PEEK_HEIGHT = 76;

export interface SheetProps {
  children: ReactNode;
  /** Stays in view however the sheet is dragged or scrolled. */
  footer?: ReactNode;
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
  const paddingBottom = footer ? Math.max(bottomInset, space.lg) : bottomInset;
  return (
    <View style={[sheetStyles.footer, { paddingBottom, backgroundColor: colors.surface }]}>
      {footer}
    </View>
  );
}

export function SheetScroll({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={sheetStyles.content}
    >
      {children}
    </ScrollView>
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
    paddingBottom: space.xs,
  },
  footer: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.gutter },
});
