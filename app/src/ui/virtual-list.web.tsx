import { observeElementOffset, useVirtualizer, type Virtualizer } from '@tanstack/react-virtual';
import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import type { VirtualListProps } from './virtual-list-props.ts';

const DEFAULT_ROW_HEIGHT = 80;
/** Mounted beyond each edge of the viewport, so that Tab always finds the next row. */
const OVERSCAN_ROW_COUNT = 4;
/** `onEndReached` is called when no more rows than this remain below the mounted ones. */
const PREFETCH_ROW_COUNT = 10;

const scrollerStyle: CSSProperties = {
  flex: '1 1 0',
  overflow: 'hidden auto',
  // The virtualizer compensates for rows whose height changes.
  overflowAnchor: 'none',
  // Scrolls on the compositor, without repainting the rows.
  willChange: 'scroll-position',
};

const rowStyle: CSSProperties = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: '100%',
  display: 'flex',
  flexDirection: 'column',
  contain: 'layout',
};

/** Keeps the last offset while the list is hidden, when a browser reports zero. */
function observeScrollOffset(
  virtualizer: Virtualizer<HTMLDivElement, Element>,
  onChange: (offset: number, isScrolling: boolean) => void,
): (() => void) | undefined {
  return observeElementOffset(virtualizer, (offset, isScrolling) => {
    const isHidden = virtualizer.scrollElement?.clientHeight === 0;
    onChange(isHidden ? (virtualizer.scrollOffset ?? 0) : offset, isScrolling);
  });
}

interface MemoizedRowProps<Item> extends Pick<VirtualListProps<Item>, 'renderItem'> {
  item: Item;
}

/** Keeps the mounted rows from rendering again whenever scrolling mounts another. */
function MemoizedRow<Item>({ item, renderItem }: MemoizedRowProps<Item>): ReactNode {
  return useMemo(() => renderItem({ item }), [item, renderItem]);
}

/** FlashList recycles DOM nodes out of order, which breaks the Tab and screen reader order. */
export function VirtualList<Item>({
  data,
  keyExtractor,
  renderItem,
  estimatedRowHeight = DEFAULT_ROW_HEIGHT,
  ItemSeparatorComponent,
  ListFooterComponent,
  onEndReached,
  role,
  tabIndex,
  contentContainerStyle,
}: VirtualListProps<Item>): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null);
  // A new function makes the virtualizer recompute the offset of every row.
  const getItemKey = useCallback(
    (index: number) => keyExtractor(data[index] as Item),
    [data, keyExtractor],
  );
  // eslint-disable-next-line react-hooks/incompatible-library -- memoized without React Compiler
  const virtualizer = useVirtualizer({
    count: data.length,
    getItemKey,
    getScrollElement: () => scrollerRef.current,
    observeElementOffset: observeScrollOffset,
    estimateSize: () => estimatedRowHeight,
    overscan: OVERSCAN_ROW_COUNT,
    directDomUpdates: true,
    // A transform would give each row a compositor layer of its own.
    directDomUpdatesMode: 'position',
    // The rows of a screen that is hidden behind another measure zero.
    useCachedMeasurements: !useIsFocused(),
  });
  const rows = virtualizer.getVirtualItems();

  const isNearEnd = rows.some(({ index }) => index + PREFETCH_ROW_COUNT >= data.length - 1);
  const notifyEndReached = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd) notifyEndReached();
  }, [isNearEnd, data.length]);

  // Not a ScrollView, which replaces its element's `scrollTo` with one that takes other arguments.
  return (
    <div ref={scrollerRef} role={role} tabIndex={tabIndex} style={scrollerStyle}>
      <View style={contentContainerStyle}>
        <div ref={virtualizer.containerRef} style={{ position: 'relative' }}>
          {rows.map(({ key, index }) => (
            <div key={key} ref={virtualizer.measureElement} data-index={index} style={rowStyle}>
              <MemoizedRow item={data[index] as Item} renderItem={renderItem} />
              {ItemSeparatorComponent && index < data.length - 1 && <ItemSeparatorComponent />}
            </div>
          ))}
        </div>
        {ListFooterComponent}
      </View>
    </div>
  );
}
