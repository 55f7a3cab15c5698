import Stripe from 'stripe';

/** Stripe read the request and said no. After any other error the outcome is unknown. */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof Stripe.errors.StripeCardError ||
    error instanceof Stripe.errors.StripeInvalidRequestError
  );
}

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof Stripe.errors.StripeError && error.code === code;
}

export function nullIfMissing(error: unknown): null {
  if (hasCode(error, 'resource_missing')) return null;
  throw error;
}

export function nullIfRefused(error: unknown): null {
  if (isRefusal(error)) return null;
  throw error;
}

/** The SDK takes any JSON without an `error` field for success, a gateway's error page included. */
export async function checked<Answer>(
  request: Promise<Stripe.Response<Answer>>,
): Promise<Stripe.Response<Answer>> {
  const answer = await request;
  const { statusCode } = answer.lastResponse;
  if (statusCode !== 200) throw new Error(`Stripe answered with status ${statusCode}`);
  return answer;
}
