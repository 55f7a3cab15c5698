import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import type { SingleChoiceProps } from '../../ui/radio-group.tsx';
import { useTheme } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { ChoiceChips } from './choice-chips.tsx';

/** One row of chips that scrolls between a Panel's edges. It opens with the selected chip in view. */
export function ScrollingChips<Value extends string>(props: SingleChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(windowWidth);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasMoreChips = contentWidth - scrollOffset - viewportWidth > space.lg;

  function scrollToSelected(value: Value, { x, width }: LayoutRectangle): void {
    if (value !== props.value) return;
    const centredOffset = x + (width - windowWidth) / 2;
    scrollView.current?.scrollTo({ x: Math.max(0, centredOffset), animated: false });
  }

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}
      >
        <ChoiceChips {...props} onOptionLayout={scrollToSelected} />
      </ScrollView>
      {hasMoreChips && (
        <View style={[styles.overflowHint, { backgroundColor: colors.surface }]}>
          <Icon icon={ChevronRight} color="muted" size={20} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%' },
  scrollView: { marginHorizontal: -space.lg },
  scrollContent: { paddingHorizontal: space.lg },
  overflowHint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -space.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
