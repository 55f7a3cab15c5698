import { z } from 'zod';
import type { Catalogue } from '../language.ts';

/** One reason for saying no: a stable code, its HTTP status and its wording. */
export interface RefusalKind extends Catalogue<string> {
  code: string;
  status: number;
}

export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    /** Extra fields for the answer, beside `code` and `message`. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(kind.en);
  }
}

export function refusals<Code extends string>(
  kinds: Record<Code, Omit<RefusalKind, 'code'>>,
): Record<Code, RefusalKind> {
  const entries = Object.entries<Omit<RefusalKind, 'code'>>(kinds);
  return Object.fromEntries(entries.map(([code, kind]) => [code, { ...kind, code }])) as Record<
    Code,
    RefusalKind
  >;
}

export const refusalSchema = z.looseObject({ code: z.string(), message: z.string() });

export const generalRefusals = refusals({
  invalid_request: {
    status: 400,
    en: 'The request is not valid',
    fr: 'La demande n’est pas valide',
  },
  signed_out: { status: 401, en: 'Sign in to continue', fr: 'Connectez-vous pour continuer' },
  forbidden: {
    status: 403,
    en: 'Your account can’t do this',
    fr: 'Votre compte ne permet pas cette action',
  },
  not_found: { status: 404, en: 'Not found', fr: 'Introuvable' },
  id_taken: {
    status: 409,
    en: 'That id is already in use',
    fr: 'Cet identifiant est déjà utilisé',
  },
  too_large: { status: 413, en: 'The request is too large', fr: 'La demande est trop volumineuse' },
  not_json: {
    status: 415,
    en: 'Send the body as application/json',
    fr: 'Envoyez le corps de la demande en application/json',
  },
  /** From a rate limit, it carries `retryAfterSeconds`. */
  too_many_requests: {
    status: 429,
    en: 'Too many requests. Wait a moment and try again',
    fr: 'Trop de demandes. Patientez un instant, puis réessayez',
  },
  server_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again',
    fr: 'Un problème est survenu de notre côté. Réessayez',
  },
});

/** `invalid_request`, with the nesting limit in its message. */
export function createTooDeepRefusal(maxDepth: number): RefusalKind {
  const { en, fr, ...kind } = generalRefusals.invalid_request;
  return {
    ...kind,
    en: `${en}: the nesting limit is ${maxDepth} levels`,
    fr: `${fr} : la limite d’imbrication est de ${maxDepth} niveaux`,
  };
}

/** `too_large`, with the limit in its message. */
export function createTooLargeRefusal(maxBytes: number): RefusalKind {
  const { en, fr, ...kind } = generalRefusals.too_large;
  const megabytes = maxBytes / 2 ** 20;
  return {
    ...kind,
    en: `${en}: the limit is ${megabytes} MB`,
    fr: `${fr} : la limite est de ${megabytes} Mo`,
  };
}
