import type { ComponentType } from 'react';

export interface CardFormProps {
  /** The payment provider's public key, from the server's config. */
  cardFormKey: string;
  /** Asks the server for the secret under which the provider saves the card. */
  beginSetup: () => Promise<{ clientSecret: string }>;
  /** Takes the token for `cardRoutes.save`. The form shows the message of a rejection. */
  onToken: (token: string) => Promise<unknown>;
}

/** Card numbers go from the provider's own form to the provider, never through our server. */
export interface CardEntry {
  /** The card fields with their Save button. */
  Form: ComponentType<CardFormProps>;
  /** Runs the bank's 3-D Secure challenge, and answers whether the rider passed it. */
  authenticate(payment: { clientSecret: string; cardFormKey: string }): Promise<boolean>;
}
