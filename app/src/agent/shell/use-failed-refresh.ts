import { notifyManager, useQueryClient, type QueryFilters } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { isFinal } from '../../sync/errors.ts';

const RETRY_INTERVAL_MS = 5000;

/** Queries on screen that show old data, because their last fetch failed. */
const failedRefreshFilters: QueryFilters = {
  predicate: (query) => {
    const { data, error } = query.state;
    return data !== undefined && error !== null && !isFinal(error) && query.isActive();
  },
};

/**
 * Returns true while a refresh of something on screen has failed, and retries it meanwhile. The
 * socket can stay open while HTTP requests fail, and then nothing else would repeat the read.
 */
export function useFailedRefresh(): boolean {
  const client = useQueryClient();
  const cache = client.getQueryCache();
  const subscribeToCache = useCallback(
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  const hasFailed = useSyncExternalStore(
    subscribeToCache,
    () => cache.findAll(failedRefreshFilters).length > 0,
  );

  useEffect(() => {
    if (!hasFailed) return;
    const timer = setInterval(
      () => void client.refetchQueries(failedRefreshFilters, { cancelRefetch: false }),
      RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [client, hasFailed]);
  return hasFailed;
}
