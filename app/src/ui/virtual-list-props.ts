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
  ItemSeparatorComponent?: ComponentType;
  ListFooterComponent?: ReactElement | null;
  onEndReached?: () => void;
}
