import type { Providers } from '@resort-taxi/server/providers.ts';
import { createCallStandIn } from './calls.ts';
import { createMessageStandIns, type Mailbox } from './messages.ts';
import { createPaymentStandIn, type PaymentStandIn } from './payments.ts';
import { createPushStandIn, type PushStandIn } from './push.ts';
import { createRoutingStandIn } from './routing.ts';

export interface StandIns extends Required<Providers> {
  payments: PaymentStandIn;
  push: PushStandIn;
  mailbox: Mailbox;
}

/** Every provider that the server takes, with no outside service behind any. */
export function createStandIns(): StandIns {
  return {
    routing: createRoutingStandIn(),
    payments: createPaymentStandIn(),
    push: createPushStandIn(),
    calls: createCallStandIn(),
    ...createMessageStandIns(),
  };
}
