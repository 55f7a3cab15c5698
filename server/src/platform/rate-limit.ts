import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Route } from '@resort-taxi/domain/contract/route.ts';
import { LRUCache } from 'lru-cache';
import type { Clock, Person } from './context.ts';
import { rates, type Rate } from './limits.ts';

const MAX_BUCKET_COUNT = 20_000;

/** Takes `cost` tokens from the bucket of `key`, or throws `too_many_requests`. */
export type RateLimit = (key: string, cost?: number) => void;

export function createRateLimit(clock: Clock, { burst, refillPerSecond }: Rate): RateLimit {
  const buckets = new LRUCache<string, { tokens: number; updatedAtMs: number }>({
    max: MAX_BUCKET_COUNT,
  });
  return (key, cost = 1) => {
    const nowMs = clock.now().getTime();
    let bucket = buckets.get(key);
    if (!bucket) {
      bucket = { tokens: burst, updatedAtMs: nowMs };
      buckets.set(key, bucket);
    }
    const elapsedSeconds = Math.max(0, nowMs - bucket.updatedAtMs) / 1000;
    const tokens = Math.min(burst, bucket.tokens + elapsedSeconds * refillPerSecond);
    if (tokens < cost) {
      const retryAfterSeconds = Math.ceil((cost - tokens) / refillPerSecond);
      throw new Refusal(generalRefusals.too_many_requests, { retryAfterSeconds });
    }
    bucket.tokens = tokens - cost;
    bucket.updatedAtMs = nowMs;
  };
}

/** Counts a request or a socket message. With `route`, also counts it as a write if it is one. */
export type LimitRequest = (client: Person | { network: string }, route?: Route) => void;

export function createRequestLimit(clock: Clock): LimitRequest {
  const limitRequests = createRateLimit(clock, rates.requests);
  const limitCustomerWrites = createRateLimit(clock, rates.customerWrites);
  const limitAgentWrites = createRateLimit(clock, rates.agentWrites);
  return (client, route) => {
    if ('network' in client) return limitRequests(client.network);
    limitRequests(client.id);
    if (!route || route.method === 'GET' || route.skipsWriteLimit) return;
    const limitWrites = client.role === 'agent' ? limitAgentWrites : limitCustomerWrites;
    limitWrites(`${client.id} ${route.method} ${route.path}`);
  };
}
