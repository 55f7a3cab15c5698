import {
  createTooLargeRefusal,
  generalRefusals,
  Refusal,
} from '@resort-taxi/domain/contract/refusal.ts';
import { languageOf } from '@resort-taxi/domain/language.ts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A validation message lists every issue, so it could be larger than the request. */
const MAX_CAUSE_LENGTH = 500;

function createInvalidRefusal(status: number, message: string): Refusal {
  const cause = message.slice(0, MAX_CAUSE_LENGTH);
  const { code, en, fr } = generalRefusals.invalid_request;
  return new Refusal({ code, status, en: `${en}: ${cause}`, fr: `${fr} : ${cause}` });
}

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal(createTooLargeRefusal(request.routeOptions.bodyLimit));
  // Provider SDKs also set `statusCode`. ECONNRESET is a client that disconnected during its upload.
  const isFromFastify = String(error.code).startsWith('FST_') || error.code === 'ECONNRESET';
  if (statusCode < 500 && isFromFastify) return createInvalidRefusal(statusCode, error.message);
  request.log.error({ err: error }, 'A request failed');
  return new Refusal(generalRefusals.server_error);
}

/** Every failure leaves as `{code, message}`, worded in the caller's language. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { kind, details } = toRefusal(error, request);
  const message = kind[languageOf(request.headers['accept-language'])];
  if (details.retryAfterSeconds) void reply.header('retry-after', details.retryAfterSeconds);
  void reply
    .status(kind.status)
    .type('application/json')
    .send({ ...details, code: kind.code, message });
}
