import type { Route, RouteInput, RouteOutput } from '@resort-taxi/domain/contract/route.ts';
import { QueryClient, type Query } from '@tanstack/react-query';
import { callOf, type Call } from '../api.ts';
import { isFinal } from '../errors.ts';

/** Live messages keep the cache right, so this only bounds what a lost one could leave behind. */
const FRESH_MS = 30_000;

export type ReadKey = [call: Omit<Call, 'input'> & { body: unknown }, shape: 'whole' | 'pages'];

export function readKey({ input, ...call }: Call, shape: ReadKey[1] = 'whole'): ReadKey {
  return [{ ...call, body: input.body }, shape];
}

/** The query cache, addressed by route. */
export interface ReadCache {
  client: QueryClient;
  peek<R extends Route>(route: R, input: RouteInput<R>): RouteOutput<R> | undefined;
  put<R extends Route>(route: R, input: RouteInput<R>, answer: RouteOutput<R>): void;
  /** Like `put`, and starts over a read under way, whose answer may be older. */
  overrule(key: ReadKey, answer: unknown): void;
  /** Marks reads as out of date, and repeats those that are on screen. */
  reread(matches?: (call: ReadKey[0]) => boolean): void;
  rereadTopic(topic: string): void;
}

export function createReadCache(): ReadCache {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_MS,
        retry: (failures, error) => failures < 1 && !isFinal(error),
        // The live connection knows better than the browser when the server is back.
        networkMode: 'always',
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  function invalidate({ queryKey }: Query): void {
    void client.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
  }

  const reread: ReadCache['reread'] = (matches = () => true) => {
    for (const query of client.getQueryCache().getAll()) {
      if (!isRead(query.queryKey) || !matches(query.queryKey[0])) continue;
      // A read under way may have missed the change. It finishes first, or a stream of changes
      // would never let one through.
      const again = (): void => invalidate(query);
      if (query.state.fetchStatus === 'fetching') query.promise?.then(again, again);
      else again();
    }
  };

  return {
    client,
    reread,
    rereadTopic: (topic) => reread(({ topics }) => topics?.includes(topic) ?? false),
    peek: (route, input) => client.getQueryData(readKey(callOf(route, input))),
    put: (route, input, answer) =>
      void client.setQueryData<unknown>(readKey(callOf(route, input)), answer),
    overrule(queryKey, answer) {
      client.setQueryData(queryKey, answer);
      void client.refetchQueries({ queryKey, exact: true, fetchStatus: 'fetching' });
    },
  };
}

/** Screens may keep other things in the same query client. */
export function isRead(key: readonly unknown[]): key is ReadKey {
  return key[1] === 'whole' || key[1] === 'pages';
}
