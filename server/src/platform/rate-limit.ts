import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { LRUCache } from 'lru-cache';
import type { Clock } from './context.ts';

const BURST = 600;
const REFILL_PER_SECOND = 20;

/** Refuses once a user, or an address that is not signed in, has spent its allowance. */
export type RateLimit = (key: string) => void;

/** A token bucket per process, shared by HTTP and the socket, on the handed-in clock. */
export function createRateLimit(clock: Clock): RateLimit {
  const buckets = new LRUCache<string, { tokens: number; at: number }>({ max: 20_000 });
  return (key) => {
    const now = clock.now().getTime();
    const { tokens: left, at } = buckets.get(key) ?? { tokens: BURST, at: now };
    const tokens = Math.min(BURST, left + (Math.max(0, now - at) / 1000) * REFILL_PER_SECOND);
    if (tokens < 1) throw new Refusal(generalRefusals.too_many_requests);
    buckets.set(key, { tokens: tokens - 1, at: now });
  };
}
