import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import type { Route, RouteInput, RouteOutput } from '@resort-taxi/domain/contract/route.ts';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { callOf } from './api.ts';
import { useSync } from './context.ts';
import { readKey } from './reads/read-cache.ts';

interface ReadSettings {
  refetchInterval?: number | false;
  /** Shows the last input's answer while the new one's is on its way. */
  keepPrevious?: boolean;
}

/**
 * Reads a route, and again whenever the server says that it changed. A null input waits. Without a
 * connection `data` is the last answer beside an `error`, so look at `data` first.
 */
export function useRead<R extends Route>(
  route: R,
  input: RouteInput<R> | null,
  { refetchInterval, keepPrevious }: ReadSettings = {},
): UseQueryResult<RouteOutput<R>> {
  const { reads } = useSync();
  return useQuery<RouteOutput<R>>({
    ...(input ? reads.options(route, input) : { queryKey: ['waiting'], queryFn: skipToken }),
    refetchInterval,
    ...(keepPrevious && input && { placeholderData: keepPreviousData }),
  });
}

type ItemOf<R extends Route> = RouteOutput<R> extends Page<infer Item> ? Item : never;

export type Pages<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>> & {
  items: Item[];
  /** For a list's `onEndReached`. */
  loadMore: () => void;
};

/** Reads a list page by page. */
export function usePages<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { keepPrevious }: Pick<ReadSettings, 'keepPrevious'> = {},
): Pages<ItemOf<R>> {
  const { api } = useSync();
  const call = callOf(route, input);
  const result = useInfiniteQuery({
    queryKey: readKey(call, 'pages'),
    queryFn: ({ pageParam: cursor }) => {
      const query = { ...(call.input.query as object), cursor };
      return api.call(route, { ...input, query }) as Promise<Page<ItemOf<R>>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    gcTime: Infinity,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const items = useMemo(
    () => result.data?.pages.flatMap((page) => page.items) ?? [],
    [result.data],
  );
  // A list calls `onEndReached` once per approach, so a call during a refetch waits for it.
  async function fetchNextPage(): Promise<void> {
    if (result.isRefetching) await result.refetch({ cancelRefetch: false });
    if (result.hasNextPage) await result.fetchNextPage({ cancelRefetch: false });
  }
  return { ...result, items, loadMore: () => void fetchNextPage() };
}
