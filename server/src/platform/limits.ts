import { DAY } from '@resort-taxi/domain/time.ts';

/** For a JSON body or a socket message. The largest real one, 1,000 fixes, is under a third of it. */
export const MAX_PAYLOAD_BYTES = 512 * 1024;
/** The deepest real payload has three levels. */
export const MAX_JSON_DEPTH = 32;

/** A token bucket: `burst` at once, then `refillPerSecond`. */
export interface Rate {
  burst: number;
  refillPerSecond: number;
}

/** Each server process counts separately. Limits that span processes use `takeQuota`. */
export const rates = {
  /** Requests and socket messages, per user, or per network when not signed in. */
  requests: { burst: 600, refillPerSecond: 20 },
  /** Per user and route, so that exhausting one route cannot block an emergency. */
  customerWrites: { burst: 500, refillPerSecond: 500 / DAY },
  agentWrites: { burst: 5000, refillPerSecond: 5000 / DAY },
  /** Per driver. The burst holds a backlog of more than a day at one fix per second. */
  fixes: { burst: 100_000, refillPerSecond: 5 },
} satisfies Record<string, Rate>;

/** Per server process. */
export const socketLimits = {
  total: 20_000,
  perUser: 20,
  perShareLink: 50,
  beforeHelloPerNetwork: 500,
  helloTimeoutMs: 10_000,
  /** For a peer that does not answer the closing handshake. */
  closeTimeoutMs: 2000,
  unsentBytes: 1024 * 1024,
};
