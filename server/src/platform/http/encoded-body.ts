import { gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import type { z } from 'zod';

/** A JSON response that is validated, serialized and compressed once, and sent many times. */
export class EncodedBody<Schema extends z.ZodType> {
  private readonly json: string;
  private readonly gzippedJson: Buffer;

  constructor(
    readonly schema: Schema,
    body: z.output<Schema>,
  ) {
    this.json = JSON.stringify(schema.encode(body));
    this.gzippedJson = gzipSync(this.json);
  }

  send(reply: FastifyReply): FastifyReply {
    void reply.type('application/json; charset=utf-8');
    const acceptsGzip = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']);
    if (!acceptsGzip) return reply.send(this.json);
    return reply.header('content-encoding', 'gzip').send(this.gzippedJson);
  }
}
