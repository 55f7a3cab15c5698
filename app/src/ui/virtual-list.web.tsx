import { useMemo, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { VirtualListProps } from './virtual-list-props.ts';

const INITIAL_ROW_COUNT = 16;
const RENDERED_SCREEN_COUNT = 3;
const PREFETCH_SCREEN_COUNT = 2;

interface MemoizedRowProps<Item> extends Pick<VirtualListProps<Item>, 'renderItem'> {
  item: Item;
}

/** FlatList renders every mounted row again whenever scrolling mounts another. */
function MemoizedRow<Item>({ item, renderItem }: MemoizedRowProps<Item>): ReactNode {
  return useMemo(() => renderItem({ item }), [item, renderItem]);
}

/** FlashList recycles DOM nodes out of order, which breaks the Tab and screen reader order. */
export function VirtualList<Item>({ renderItem, ...listProps }: VirtualListProps<Item>): ReactNode {
  return (
    <FlatList
      {...listProps}
      renderItem={({ item }) => <MemoizedRow item={item} renderItem={renderItem} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
    />
  );
}
