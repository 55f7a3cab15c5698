import { accountRoutes, type User } from '@resort-taxi/domain/contract/accounts.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { EVERY_TOPIC, type ServerMessage } from '@resort-taxi/domain/contract/live.ts';
import type { Route, RouteInput, RouteOutput } from '@resort-taxi/domain/contract/route.ts';
import { tripSchema, type Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { isOpen } from '@resort-taxi/domain/trip.ts';
import { QueryObserver } from '@tanstack/react-query';
import { callOf, type Api, type Call } from '../api.ts';
import { isKept } from './kept-reads.ts';
import { createReadCache, isRead, readKey, type ReadCache, type ReadKey } from './read-cache.ts';
import { createTripCache } from './trip-cache.ts';

interface ReadOptions<Answer> {
  queryKey: ReadKey;
  queryFn: () => Promise<Answer>;
  gcTime?: number;
}

/** What the app knows of the server's state. */
export interface Reads extends ReadCache {
  options<R extends Route>(route: R, input: RouteInput<R>): ReadOptions<RouteOutput<R>>;
  fetch<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>>;
  /** What `useRead` does, for code outside React. Returns the way to stop. */
  observe<R extends Route>(
    route: R,
    input: RouteInput<R>,
    listener: (answer: RouteOutput<R>) => void,
  ): () => void;
  /** Takes in the answer to a write. */
  absorb(call: Call, answer: unknown): void;
  apply(message: ServerMessage): void;
}

export function createReads(api: Api, onUser: (user: User) => void): Reads {
  const cache = createReadCache();
  const trips = createTripCache(cache);

  /** A live message can overtake a read, so what comes back is weighed against the cache. */
  function reconcile(route: Route, answer: unknown): unknown {
    if (route === accountRoutes.me) onUser(answer as User);
    if (route === tripRoutes.get) return trips.merge(answer as Trip);
    if (route !== tripRoutes.current) return answer;
    const read = (answer as RouteOutput<typeof tripRoutes.current>).trip;
    const trip = read && trips.merge(read);
    return { trip: trip && isOpen(trip.status) ? trip : null };
  }

  function options<R extends Route>(route: R, input: RouteInput<R>): ReadOptions<RouteOutput<R>> {
    const queryKey = readKey(callOf(route, input));
    return {
      queryKey,
      queryFn: async () => {
        const query = cache.client.getQueryCache().find({ queryKey });
        const answer = await api.call(route, input);
        // Signing out empties the cache, and a late answer must not fill it again.
        if (query !== cache.client.getQueryCache().find({ queryKey })) return answer;
        return reconcile(route, answer) as RouteOutput<R>;
      },
      ...(isKept(queryKey) && { gcTime: Infinity }),
    };
  }

  return {
    ...cache,
    options,
    fetch: (route, input) => cache.client.fetchQuery(options(route, input)),
    observe(route, input, listener) {
      const observer = new QueryObserver(cache.client, {
        ...options(route, input),
        notifyOnChangeProps: ['data'],
      });
      const tell = (): void => {
        const { data } = observer.getCurrentResult();
        if (data !== undefined) listener(data);
      };
      const stop = observer.subscribe(tell);
      tell();
      return stop;
    },
    absorb({ method, url, topics }, answer) {
      if (tripSchema.safeParse(answer).success) trips.absorb(answer as Trip);
      if (url === accountRoutes.updateMe.path) onUser(answer as User);
      // These answer with the thing itself, as a GET of the same address would.
      if (method === 'PUT' || method === 'PATCH') {
        const queryKey = [{ method: 'GET', url }, 'whole'];
        for (const [key] of cache.client.getQueriesData({ queryKey })) {
          if (isRead(key)) cache.overrule(key, answer);
        }
      }
      topics?.forEach((topic) => cache.rereadTopic(topic));
    },
    apply(message) {
      switch (message.type) {
        case 'ready':
          return cache.reread();
        case 'changed':
          return message.topic === EVERY_TOPIC ? cache.reread() : cache.rereadTopic(message.topic);
        case 'position':
          return trips.move(message);
        case 'trip_status':
        case 'trip_changed':
        case 'driver_near':
          if (message.trip) return trips.absorb(message.trip);
          return cache.reread(({ path }) => path.startsWith(tripRoutes.list.path));
        case 'offer':
        case 'offer_ended':
          return cache.overrule(readKey(callOf(dispatchRoutes.offer, {})), {
            offer: message.offer,
          });
      }
    },
  };
}
