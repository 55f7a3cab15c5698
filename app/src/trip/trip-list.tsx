import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import type { TripStatus } from '@resort-taxi/domain/trip.ts';
import type { ReactNode } from 'react';
import { usePages } from '../sync/use-read.ts';
import { Divider } from '../ui/layout.tsx';
import { FailedState, LoadingState } from '../ui/states.tsx';
import { space } from '../ui/tokens.ts';
import { VirtualList } from '../ui/virtual-list';
import { TripRow } from './trip-row.tsx';

const USUAL_ROW_HEIGHT = 123;

interface TripListProps {
  /** Lists only the trips with this status. */
  status?: TripStatus;
  empty: ReactNode;
  onOpen: (trip: Trip) => void;
}

/** The user's own trips, newest first, read a page at a time as they scroll. */
export function TripList({ status, empty, onOpen }: TripListProps): ReactNode {
  const trips = usePages(tripRoutes.list, { query: { status } });
  const failure = trips.error && (
    <FailedState
      message={trips.error.message}
      onRetry={trips.isFetchNextPageError ? trips.fetchNextPage : trips.refetch}
    />
  );

  if (!trips.data) return failure ?? <LoadingState />;
  if (trips.items.length === 0) return empty;
  return (
    <VirtualList
      data={trips.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TripRow trip={item} onPress={() => onOpen(item)} />}
      estimatedRowHeight={USUAL_ROW_HEIGHT}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={
        trips.isFetchingNextPage ? <LoadingState /> : trips.isFetchNextPageError ? failure : null
      }
      onEndReached={trips.loadMore}
      contentContainerStyle={{ paddingHorizontal: space.gutter }}
    />
  );
}
