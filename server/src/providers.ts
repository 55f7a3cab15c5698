import type { Alert } from '@resort-taxi/domain/contract/live.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';

// One rule for every provider: a definite answer, a "no" included, is returned. A throw means that
// the outcome is unknown and that the call may be repeated.

export interface RoadRoute {
  metres: number;
  seconds: number;
  path: LatLng[];
  /** Distance and time are guessed, not measured along roads. */
  approximate: boolean;
}

export interface RoutingProvider {
  /** Null where no road joins the points. */
  route(from: LatLng, to: LatLng): Promise<RoadRoute | null>;
}

export interface SavedCard {
  reference: string;
  brand: string;
  last4: string;
}

export type Authorization =
  | { state: 'authorized' | 'captured' | 'released'; reference: string }
  | { state: 'needs_authentication'; reference: string; clientSecret: string }
  | { state: 'declined' };

export interface RefundResult {
  state: 'refunded' | 'pending' | 'failed';
  reference: string | null;
}

/** A call repeated with the same `key` takes effect once. */
export interface PaymentProvider {
  /** The public key that the app's card form needs. */
  readonly cardFormKey: string;
  createCustomer(request: { key: string }): Promise<{ customer: string }>;
  /** Forgets the customer and their cards. */
  removeCustomer(request: { customer: string }): Promise<void>;
  beginCardSetup(request: { customer: string }): Promise<{ clientSecret: string }>;
  /** Null where the token is no card of this customer's. */
  saveCard(request: { customer: string; token: string }): Promise<SavedCard | null>;
  removeCard(request: { card: string }): Promise<void>;
  authorize(request: {
    key: string;
    customer: string;
    card: string;
    amountCents: number;
    /** The rider is at the screen and can answer a 3-D Secure challenge. */
    riderPresent: boolean;
  }): Promise<Authorization>;
  /** Where an authorisation stands now. An expired hold reads "released". */
  checkAuthorization(request: { reference: string }): Promise<Authorization>;
  /** Takes up to the held amount and frees the rest. */
  capture(request: {
    key: string;
    reference: string;
    amountCents: number;
  }): Promise<'captured' | 'failed'>;
  release(request: { key: string; reference: string }): Promise<void>;
  refund(request: { key: string; reference: string; amountCents: number }): Promise<RefundResult>;
  checkRefund(request: { reference: string }): Promise<RefundResult>;
}

/** "undeliverable" is final: sending again will not help. */
export type Delivery = 'sent' | 'undeliverable';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface MailProvider {
  send(mail: Mail): Promise<Delivery>;
}

export interface Sms {
  /** E.164. */
  to: string;
  text: string;
  /** Past this, it is better dropped than delivered. */
  validSeconds: number;
}

export interface SmsProvider {
  send(sms: Sms): Promise<Delivery>;
}

export interface Push {
  token: string;
  alert: Alert;
  /** The queued message that it stands for, so that the app never alerts twice. */
  seq: number;
  validSeconds: number;
}

export interface PushProvider {
  /** Answers a ticket for `checkTicket`, or null where the token is dead. */
  send(push: Push): Promise<{ ticket: string } | null>;
  /** Asked 15 minutes after sending, because a dead token may only show then. */
  checkTicket(ticket: string): Promise<Delivery>;
}

export interface CallProvider {
  /**
   * The company number that joins rider and driver. The caller dials it, and the provider asks the
   * server whom to ring, so neither sees the other's number.
   */
  numberToDial(call: { from: string; to: string }): Promise<string>;
}

/** What an entry hands to the server. A feature whose provider is left out is not offered. */
export interface Providers {
  routing: RoutingProvider;
  mail: MailProvider;
  payments?: PaymentProvider;
  sms?: SmsProvider;
  push?: PushProvider;
  calls?: CallProvider;
}
