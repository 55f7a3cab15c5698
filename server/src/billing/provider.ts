import { cardRefusals } from '@resort-taxi/domain/contract/cards.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Context } from '../platform/context.ts';
import type { PaymentProvider } from '../providers.ts';

/** Calls the payment provider. An outage becomes a refusal that a rider can act on. */
export async function askPayments<Answer>(
  context: Context,
  ask: (provider: PaymentProvider) => Promise<Answer>,
): Promise<Answer> {
  const { payments } = context.providers;
  if (!payments) throw new Refusal(cardRefusals.payment_method_off);
  try {
    return await ask(payments);
  } catch (error) {
    context.log.error({ err: error }, 'The payment provider gave no answer');
    throw new Refusal(cardRefusals.payments_unavailable);
  }
}
