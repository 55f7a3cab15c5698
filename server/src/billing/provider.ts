import { cardRefusals } from '@resort-taxi/domain/contract/cards.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Context } from '../platform/context.ts';
import type { Authorization, PaymentProvider } from '../providers.ts';

/** Calls the payment provider. An outage becomes a refusal that a rider can act on. */
export async function callPaymentProvider<Result>(
  context: Context,
  call: (provider: PaymentProvider) => Promise<Result>,
): Promise<Result> {
  const { payments } = context.providers;
  if (!payments) throw new Refusal(cardRefusals.payment_method_off);
  try {
    return await call(payments);
  } catch (error) {
    context.log.error({ err: error }, 'The payment provider gave no answer');
    throw new Refusal(cardRefusals.payments_unavailable);
  }
}

/** The refusal for an `authorization` that did not place a hold. */
export function createAuthorizationRefusal(authorization: Authorization | null): Refusal {
  if (authorization?.state === 'needs_authentication') {
    const { clientSecret } = authorization;
    return new Refusal(cardRefusals.authentication_required, { clientSecret });
  }
  const isDeclined = authorization?.state === 'declined';
  return new Refusal(isDeclined ? cardRefusals.card_declined : cardRefusals.payments_unavailable);
}
