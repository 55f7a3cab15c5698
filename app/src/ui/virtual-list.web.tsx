import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { VirtualListProps } from './virtual-list-props.ts';

const INITIAL_ROW_COUNT = 16;
const RENDERED_SCREEN_COUNT = 3;

/** FlashList recycles DOM nodes out of order, which breaks the Tab and screen reader order. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return (
    <FlatList
      {...props}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
    />
  );
}
