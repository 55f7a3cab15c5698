import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { Context } from '../context.ts';
import { MAX_PAYLOAD_BYTES, socketLimits } from '../limits.ts';
import { answerError } from './errors.ts';

const socketOptions = { maxPayload: MAX_PAYLOAD_BYTES, closeTimeout: socketLimits.closeTimeoutMs };

export async function buildHttp({ settings, log }: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const http: FastifyInstance = Fastify({
    https: settings.tls ?? null,
    trustProxy: settings.trustedProxies ?? false,
    bodyLimit: MAX_PAYLOAD_BYTES,
    requestTimeout: 120_000,
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    frameworkErrors: answerError,
  });
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(answerError);
  http.setNotFoundHandler(() => {
    throw new Refusal(generalRefusals.not_found);
  });
  readBodies(http);

  // The route's pattern and not its URL, which can hold a search for a person or a share link.
  http.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'Answered',
    );
    done();
  });

  // `close()` ends only the connections that are idle at that moment. One that is still writing a
  // response would otherwise delay the shutdown by the whole keep-alive timeout.
  http.addHook('preClose', (done) => {
    http.server.keepAliveTimeout = 1;
    done();
  });

  await http.register(cors, {
    origin: settings.allowedOrigins ?? false,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    maxAge: 7200,
  });
  // Routes opt in. Request bodies are never decompressed.
  await http.register(compress, { global: false, encodings: ['br', 'gzip'] });
  await http.register(websocket, {
    options: socketOptions,
    // ws has already sent the close code that names the cause.
    errorHandler: (_, socket) => socket.close(),
  });
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Resort Taxi', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return http;
}

function readBodies(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  // Many clients name JSON on every request, also on one that has no body.
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      void parseJson(request, body || '{}', done);
    },
  );
  http.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
}
