import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useTheme } from './theme.ts';

interface ScrollAreaProps extends Pick<ScrollViewProps, 'contentContainerStyle' | 'children'> {
  /** Draws a line above the footer while the content overflows, to show that there is more. */
  hasFooter: boolean;
}

export function ScrollArea({ hasFooter, ...rest }: ScrollAreaProps): ReactNode {
  const { colors } = useTheme();
  const heights = useRef({ viewport: Infinity, content: 0 });
  const [isOverflowing, setOverflowing] = useState(false);

  function recordHeight(part: 'viewport' | 'content', height: number): void {
    heights.current[part] = height;
    setOverflowing(heights.current.content > heights.current.viewport);
  }

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={
        hasFooter && {
          borderBottomWidth: 1,
          borderBottomColor: isOverflowing ? colors.line : 'transparent',
        }
      }
      onLayout={({ nativeEvent }) => recordHeight('viewport', nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => recordHeight('content', height)}
      {...rest}
    />
  );
}
