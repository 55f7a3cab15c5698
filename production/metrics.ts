import type { Scope } from '@resort-taxi/server/platform/context.ts';
import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, register } from 'prom-client';

const requestDuration = new Histogram({
  name: 'taxi_http_request_seconds',
  help: 'Duration of HTTP requests',
  labelNames: ['method', 'route', 'status'],
});

const providerCallDuration = new Histogram({
  name: 'taxi_provider_call_seconds',
  help: 'Duration of calls to external services',
  labelNames: ['provider', 'method', 'outcome'],
});

const cappedSmsCount = new Counter({
  name: 'taxi_sms_capped_total',
  help: 'SMS messages dropped by a daily cap',
  labelNames: ['cap'],
});

const onlineDriverCount = new Gauge({ name: 'taxi_drivers_online', help: 'Drivers on shift' });

const openTripCount = new Gauge({
  name: 'taxi_open_trips',
  help: 'Trips that have not ended',
  labelNames: ['status'],
});

export function countCappedSms(cap: string): void {
  cappedSmsCount.inc({ cap });
}

export function timeRequests(http: FastifyInstance): void {
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'none', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

/** Returns a copy of `provider` whose methods record their duration and outcome. */
export function timeCalls<Provider extends object>(name: string, provider: Provider): Provider {
  const entries = Object.entries(provider).map(([key, value]: [string, unknown]) => {
    if (typeof value !== 'function') return [key, value];
    const timedMethod = async (...args: unknown[]): Promise<unknown> => {
      const stopTimer = providerCallDuration.startTimer({ provider: name, method: key });
      try {
        const result: unknown = await value.apply(provider, args);
        stopTimer({ outcome: 'success' });
        return result;
      } catch (error) {
        stopTimer({ outcome: 'error' });
        throw error;
      }
    };
    return [key, timedMethod];
  });
  return Object.fromEntries(entries) as Provider;
}

async function updateFleetGauges({ db }: Scope): Promise<void> {
  const rowCount = db.fn.countAll<number>().as('rowCount');
  const [shifts, tripsByStatus] = await Promise.all([
    db.selectFrom('shifts').select(rowCount).where('endedAt', 'is', null).executeTakeFirstOrThrow(),
    db
      .selectFrom('trips')
      .select(['status', rowCount])
      .where('endedAt', 'is', null)
      .groupBy('status')
      .execute(),
  ]);
  onlineDriverCount.set(shifts.rowCount);
  openTripCount.reset();
  for (const trips of tripsByStatus) openTripCount.set({ status: trips.status }, trips.rowCount);
}

/** Listens on a separate port, so that no proxy rule can expose the metrics. Returns its URL. */
export function serveMetrics(
  scope: Scope,
  address: { host: string; port: number },
): Promise<string> {
  collectDefaultMetrics();
  const http = Fastify().get('/metrics', async (_request, reply) => {
    await updateFleetGauges(scope);
    return reply.type(register.contentType).send(await register.metrics());
  });
  return http.listen(address);
}
