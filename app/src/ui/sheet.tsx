import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GRIP_HEIGHT,
  PEEK_HEIGHT,
  SheetFooter,
  SheetGrip,
  sheetStyles,
  type SheetProps,
} from './sheet-parts.tsx';
import { useTheme } from './theme.ts';

const LOWERED_HEIGHT = GRIP_HEIGHT + PEEK_HEIGHT;
// The library adds the content's own height as the second stop.
const snapPoints = [LOWERED_HEIGHT];

export function Sheet({
  children,
  footer,
  panel,
  maxHeight,
  bottomInset,
  onRest,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const sheet = useRef<BottomSheet>(null);
  const [isLowered, setLowered] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const availableHeight = maxHeight - footerHeight;
  const fullHeight = GRIP_HEIGHT + contentHeight;
  const height = isLowered ? LOWERED_HEIGHT : Math.min(fullHeight, availableHeight);
  const dividerColor = height < fullHeight ? colors.line : colors.surface;

  useEffect(() => onRest(height + footerHeight), [onRest, height, footerHeight]);

  const grip = useCallback(
    () => (
      <SheetGrip
        isLowered={isLowered}
        onPress={() => sheet.current?.snapToIndex(isLowered ? 1 : 0)}
      />
    ),
    [isLowered],
  );

  return (
    <View style={[styles.container, { left: panel?.left ?? 0, width: panel?.width ?? '100%' }]}>
      <View style={styles.overMap}>
        <BottomSheet
          ref={sheet}
          index={1}
          snapPoints={snapPoints}
          maxDynamicContentSize={availableHeight}
          // By default the library makes the whole sheet one element, hiding its controls from VoiceOver.
          accessible={false}
          handleComponent={grip}
          backgroundComponent={Ground}
          onChange={(index) => setLowered(index === 0)}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[sheetStyles.content, styles.content]}
              onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
        {footer ? <View style={{ height: 1, backgroundColor: dividerColor }} /> : null}
        <SheetFooter footer={footer} bottomInset={bottomInset} />
      </View>
    </View>
  );
}

function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors, raised } = useTheme();
  return <View style={[style, sheetStyles.ground, raised, { backgroundColor: colors.surface }]} />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  overMap: { flex: 1, pointerEvents: 'box-none' },
  // Keeps the raised stop above the lowered one, however little there is to show.
  content: { minHeight: PEEK_HEIGHT + 1 },
});
