import type { PaymentProvider } from '@resort-taxi/server/providers.ts';
import type Stripe from 'stripe';
import { checked, nullIfMissing } from './errors.ts';

type Cards = Pick<
  PaymentProvider,
  'createCustomer' | 'removeCustomer' | 'beginCardSetup' | 'saveCard' | 'removeCard'
>;

export function findCard(stripe: Stripe, id: string): Promise<Stripe.PaymentMethod | null> {
  return checked(stripe.paymentMethods.retrieve(id)).catch(nullIfMissing);
}

export function stripeCards(stripe: Stripe): Cards {
  return {
    async createCustomer({ key }) {
      const customer = await checked(stripe.customers.create({}, { idempotencyKey: key }));
      return { customer: customer.id };
    },

    async removeCustomer({ customer }) {
      await checked(stripe.customers.del(customer)).catch(nullIfMissing);
    },

    async beginCardSetup({ customer }) {
      const setup = await checked(
        stripe.setupIntents.create({
          customer,
          usage: 'off_session',
          allowed_payment_method_types: ['card'],
        }),
      );
      if (!setup.client_secret) throw new Error(`Stripe gave no secret for ${setup.id}`);
      return { clientSecret: setup.client_secret };
    },

    // Stripe's form has attached the card already. What is left is to check whose it is.
    async saveCard({ customer, token }) {
      if (!/^pm_\w+$/.test(token)) return null;
      const method = await findCard(stripe, token);
      if (!method?.card || method.customer !== customer) return null;
      return { reference: method.id, brand: method.card.brand, last4: method.card.last4 };
    },

    async removeCard({ card }) {
      const method = await findCard(stripe, card);
      if (method?.customer) await checked(stripe.paymentMethods.detach(card));
    },
  };
}
