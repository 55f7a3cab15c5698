import type { ThreadSummary } from '@resort-taxi/domain/contract/support.ts';
import type { ReactNode } from 'react';
import type { Pages } from '../sync/use-read.ts';
import { Divider } from '../ui/layout.tsx';
import { FailedState, LoadingState } from '../ui/states.tsx';
import { VirtualList } from '../ui/virtual-list';
import { ThreadRow, type ThreadRowContent } from './thread-row.tsx';

interface ThreadListProps {
  rows: ThreadRowContent[];
  /** Supplies the loading and failed states, and the next page. */
  query: Pages<ThreadSummary>;
  empty: ReactNode;
  selectedId?: string;
  onOpen: (threadId: string) => void;
}

export function ThreadList({ rows, query, empty, selectedId, onOpen }: ThreadListProps): ReactNode {
  const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  const failure = query.error && <FailedState message={query.error.message} onRetry={retry} />;
  if (rows.length === 0) return query.data ? empty : (failure ?? <LoadingState />);
  return (
    <VirtualList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ThreadRow
          content={item}
          isSelected={item.id === selectedId}
          onPress={() => onOpen(item.id)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={query.isFetchNextPageError ? failure : null}
      onEndReached={query.loadMore}
    />
  );
}
