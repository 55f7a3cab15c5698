import type { PaymentProvider } from '@resort-taxi/server/providers.ts';
import Stripe from 'stripe';
import { stripeCards } from './cards.ts';
import { stripeHolds } from './holds.ts';
import { stripeRefunds } from './refunds.ts';

export interface StripeSettings {
  apiUrl: string;
  secretKey: string;
  publishableKey: string;
  timeoutMs?: number;
}

export function createStripePayments(settings: StripeSettings): PaymentProvider {
  const { protocol, hostname, port } = new URL(settings.apiUrl);
  const stripe = new Stripe(settings.secretKey, {
    protocol: protocol === 'http:' ? 'http' : 'https',
    host: hostname,
    port,
    // A rider is waiting, and the SDK's own patience is three tries of 80 s.
    timeout: settings.timeoutMs ?? 10_000,
    maxNetworkRetries: 1,
    telemetry: false,
  });

  return {
    cardFormKey: settings.publishableKey,
    ...stripeCards(stripe),
    ...stripeHolds(stripe),
    ...stripeRefunds(stripe),
  };
}
