import type { ComponentType, ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

type ScrollProp =
  | 'role'
  | 'tabIndex'
  | 'contentContainerStyle'
  | 'nestedScrollEnabled'
  | 'keyboardShouldPersistTaps';

export interface VirtualListProps<Item> extends Pick<ScrollViewProps, ScrollProp> {
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (row: { item: Item }) => ReactElement;
  /** With its separator. A browser lays the list out again for each new row of another height. */
  estimatedRowHeight?: number;
  ItemSeparatorComponent?: ComponentType;
  ListFooterComponent?: ReactElement | null;
  onEndReached?: () => void;
}
