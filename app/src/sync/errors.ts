import { generalRefusals, type RefusalKind } from '@resort-taxi/domain/contract/refusal.ts';
import { catalogue, type Language } from '@resort-taxi/domain/language.ts';

/** The server's "no", worded in the user's language. */
export class Refused extends Error {
  readonly code: string;
  readonly details: Record<string, unknown>;

  constructor(
    readonly status: number,
    { code, message, ...details }: { code: string; message: string },
  ) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

const unreachableText = catalogue({
  en: 'No connection. Check your signal and try again',
  fr: 'Aucune connexion. Vérifiez votre signal, puis réessayez',
});

/** No answer came from our server, so the request may or may not have been carried out. */
export class Unreachable extends Error {
  constructor(language: Language, cause?: unknown) {
    super(unreachableText[language], { cause });
  }
}

export function isRefusal(error: unknown, kind: RefusalKind): error is Refused {
  return error instanceof Refused && error.code === kind.code;
}

/** Whether sending the same request again could never succeed. */
export function isFinal(error: unknown): error is Refused {
  if (!(error instanceof Refused)) return false;
  const { signed_out, too_many_requests } = generalRefusals;
  return (
    error.status < 500 && ![signed_out.status, too_many_requests.status].includes(error.status)
  );
}

/** For a device store that fails: the app carries on from memory. */
export function carryOn(error: unknown): undefined {
  console.warn(error);
}
