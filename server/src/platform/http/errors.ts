import {
  createTooLargeRefusal,
  generalRefusals,
  Refusal,
} from '@resort-taxi/domain/contract/refusal.ts';
import { languageOf } from '@resort-taxi/domain/language.ts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function invalid(status: number, cause: string): Refusal {
  const { code, en, fr } = generalRefusals.invalid_request;
  return new Refusal({ code, status, en: `${en}: ${cause}`, fr: `${fr} : ${cause}` });
}

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal(createTooLargeRefusal(request.routeOptions.bodyLimit));
  if (statusCode < 500 && String(error.code).startsWith('FST_'))
    return invalid(statusCode, error.message);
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
  if (kind === generalRefusals.too_many_requests) void reply.header('retry-after', 1);
  void reply
    .status(kind.status)
    .type('application/json')
    .send({ ...details, code: kind.code, message });
}
