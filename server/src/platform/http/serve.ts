import type { Readable } from 'node:stream';
import { generalRefusals, Refusal, refusalSchema } from '@resort-taxi/domain/contract/refusal.ts';
import type { ParsedInput, Route, RouteOutput } from '@resort-taxi/domain/contract/route.ts';
import { languageOf, type Language } from '@resort-taxi/domain/language.ts';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Authenticate, Caller } from '../context.ts';
import type { RateLimit } from '../rate-limit.ts';

export interface FileAnswer {
  contentType: string;
  /** Makes it a download. Our own ASCII text, never a user's. */
  filename?: string;
  content: Buffer | Readable;
}

type RouteRequest<R extends Route> = ParsedInput<R> & {
  caller: R['access'] extends 'public' ? null : Caller;
  file: R extends { upload: object } ? Buffer : never;
  /** From Accept-Language. */
  language: Language;
  ip: string;
};

type Answer<R extends Route> = R extends { response: object }
  ? RouteOutput<R> extends Record<string, never>
    ? void
    : RouteOutput<R>
  : FileAnswer;

/** Serves a route of the contract. Access, rate and input are checked before the handler runs. */
export type Serve = <R extends Route>(
  route: R,
  handle: (request: RouteRequest<R>) => Promise<Answer<R>>,
) => void;

function admit({ access, params }: Route, caller: Caller | null): void {
  if (access === 'public') return;
  if (!caller) throw new Refusal(generalRefusals.signed_out);
  if (access === 'manager' ? caller.isManager : access.includes(caller.role)) return;
  throw new Refusal(params ? generalRefusals.not_found : generalRefusals.forbidden);
}

export function createServe(
  http: FastifyInstance,
  authenticate: Authenticate,
  rateLimit: RateLimit,
): Serve {
  const callers = new WeakMap<FastifyRequest, Caller | null>();

  return <R extends Route>(route: R, handle: (request: RouteRequest<R>) => Promise<Answer<R>>) => {
    http.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.upload?.maxBytes,
      schema: {
        summary: route.summary,
        security: route.access === 'public' ? [] : [{ session: [route.access].flat() }],
        ...(route.params && { params: route.params }),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
        response: { ...(route.response && { 200: route.response }), '4xx': refusalSchema },
      },
      // Before the body is read, so that a stranger cannot make the server take in an upload.
      async onRequest(request, reply) {
        void reply.header('cache-control', 'no-store');
        const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
        const caller = token ? await authenticate(token) : null;
        rateLimit(caller?.id ?? request.ip);
        admit(route, caller);
        callers.set(request, route.access === 'public' ? null : caller);
      },
      preValidation(request, _, done) {
        request.body ??= {};
        // An id of the wrong form names nothing.
        const isMissing = route.params?.safeParse(request.params).success === false;
        done(isMissing ? new Refusal(generalRefusals.not_found) : undefined);
      },
      async handler(request, reply) {
        const { params, query, body, ip, headers } = request;
        const answer = await handle({
          params,
          query,
          body,
          file: Buffer.isBuffer(body) ? body : Buffer.alloc(0),
          caller: callers.get(request),
          language: languageOf(headers['accept-language']),
          ip,
        } as unknown as RouteRequest<R>);
        if (route.response) return answer ?? {};

        const { contentType, filename, content } = answer as FileAnswer;
        if (filename)
          void reply.header('content-disposition', `attachment; filename="${filename}"`);
        return reply.type(contentType).header('x-content-type-options', 'nosniff').send(content);
      },
    });
  };
}
