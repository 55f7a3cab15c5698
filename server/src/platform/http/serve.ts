import type { Readable } from 'node:stream';
import {
  createTooDeepRefusal,
  generalRefusals,
  Refusal,
  refusalSchema,
} from '@resort-taxi/domain/contract/refusal.ts';
import type { ParsedInput, Route, RouteOutput } from '@resort-taxi/domain/contract/route.ts';
import { languageOf, type Language } from '@resort-taxi/domain/language.ts';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodType } from 'zod';
import type { Authenticate, Caller } from '../context.ts';
import { exceedsDepth } from '../json-depth.ts';
import { MAX_JSON_DEPTH } from '../limits.ts';
import type { LimitRequest } from '../rate-limit.ts';
import { getClientNetwork } from './client-network.ts';
import { EncodedBody } from './encoded-body.ts';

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
  /** For per-address limits: an IPv6 address is reduced to its network. */
  ip: string;
};

type Answer<R extends Route> = R extends { response: ZodType }
  ? RouteOutput<R> extends Record<string, never>
    ? void
    : RouteOutput<R> | EncodedBody<R['response']>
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

function isEmptyBody(body: unknown): boolean {
  return body == null || (Buffer.isBuffer(body) && body.length === 0);
}

/** The checks that precede schema validation. */
function findInputRefusal(route: Route, { params, body }: FastifyRequest): Refusal | undefined {
  // A malformed id identifies nothing.
  if (route.params?.safeParse(params).success === false)
    return new Refusal(generalRefusals.not_found);
  if (Buffer.isBuffer(body)) {
    // A Buffer would pass a schema whose fields are all optional, and its content would be ignored.
    return route.body ? new Refusal(generalRefusals.not_json) : undefined;
  }
  if (exceedsDepth(body, MAX_JSON_DEPTH)) return new Refusal(createTooDeepRefusal(MAX_JSON_DEPTH));
  return undefined;
}

export function createServe(
  http: FastifyInstance,
  authenticate: Authenticate,
  limitRequest: LimitRequest,
): Serve {
  const callers = new WeakMap<FastifyRequest, Caller | null>();

  return <R extends Route>(route: R, handle: (request: RouteRequest<R>) => Promise<Answer<R>>) => {
    http.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.upload?.maxBytes,
      compress: route.method === 'GET' && {},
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
        limitRequest(caller ?? { network: getClientNetwork(request.ip) }, route);
        admit(route, caller);
        callers.set(request, route.access === 'public' ? null : caller);
      },
      preValidation(request, _, done) {
        if (isEmptyBody(request.body)) request.body = {};
        done(findInputRefusal(route, request));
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
          ip: getClientNetwork(ip),
        } as unknown as RouteRequest<R>);
        if (answer instanceof EncodedBody) return answer.send(reply);
        if (route.response) return answer ?? {};

        const { contentType, filename, content } = answer as FileAnswer;
        if (filename)
          void reply.header('content-disposition', `attachment; filename="${filename}"`);
        return reply.type(contentType).header('x-content-type-options', 'nosniff').send(content);
      },
    });
  };
}
