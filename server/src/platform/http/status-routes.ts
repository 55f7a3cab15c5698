import type { FastifyInstance, onRequestHookHandler } from 'fastify';
import { sql } from 'kysely';
import type { Scope } from '../context.ts';
import { rates } from '../limits.ts';
import { createRateLimit } from '../rate-limit.ts';
import { getClientNetwork } from './client-network.ts';

export function serveStatusRoutes(http: FastifyInstance, { db, clock }: Scope): void {
  // Separate buckets, so that other traffic from the same address cannot fail a health check.
  const limitRequests = createRateLimit(clock, rates.requests);
  const onRequest: onRequestHookHandler = (request, _, done) => {
    limitRequests(getClientNetwork(request.ip));
    done();
  };

  http.get('/v1/openapi.json', { onRequest, schema: { summary: 'This description' } }, () =>
    http.swagger(),
  );
  http.get(
    '/health',
    { onRequest, schema: { summary: '200 once the database answers' } },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  );
}
