import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { VirtualListProps } from './virtual-list-props.ts';

export function VirtualList<Item>({
  estimatedRowHeight,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  // The default scroll anchoring would hide a row inserted at the top.
  return <FlashList {...listProps} maintainVisibleContentPosition={{ disabled: true }} />;
}
