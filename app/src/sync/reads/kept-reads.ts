import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { DurableStorage } from '../../device/storage/storage.ts';
import { carryOn } from '../errors.ts';
import { isRead, type ReadKey } from './read-cache.ts';

const MOST_READS = 500;
const MOST_PAGES = 4;

/** Wrong within seconds, or kept with the session. */
const unkept: string[] = [dispatchRoutes.offer, dispatchRoutes.nearbyCabs, accountRoutes.me].map(
  ({ path }) => path,
);

interface KeptRead {
  key: ReadKey;
  data: unknown;
  updatedAt: number;
}

export function isKept([{ method, path }]: ReadKey): boolean {
  return method === 'GET' && !unkept.includes(path);
}

function firstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MOST_PAGES), pageParams: pageParams.slice(0, MOST_PAGES) };
}

/** Fills the cache from the device, with every read marked as out of date. */
export async function restoreReads(client: QueryClient, storage: DurableStorage): Promise<void> {
  const kept = await storage.list<KeptRead>('');
  kept.sort(([, a], [, b]) => b.updatedAt - a.updatedAt);
  for (const [, { key, data }] of kept.slice(0, MOST_READS)) {
    const query = client.getQueryCache().build(client, { queryKey: key, gcTime: Infinity });
    if (query.state.data === undefined) query.setData(data, { updatedAt: 1, manual: true });
  }
  await storage.remove(kept.slice(MOST_READS).map(([name]) => name));
}

/** Copies each answer to the device as it comes, until told to stop. */
export function keepReads(client: QueryClient, storage: DurableStorage): () => void {
  return client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const key = event.query.queryKey as unknown[];
    if (!isRead(key) || !isKept(key)) return;
    const answer: unknown = event.action.data;
    const data = key[1] === 'pages' ? firstPages(answer as InfiniteData<unknown>) : answer;
    const read: KeptRead = { key, data, updatedAt: event.query.state.dataUpdatedAt };
    storage.set(event.query.queryHash, read).catch(carryOn);
  });
}
