import { z } from 'zod';
import { byId, id, nothing, page, text } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

export const cardSchema = z.object({
  id,
  brand: z.string(),
  last4: z.string(),
  isDefault: z.boolean(),
});
export type Card = z.infer<typeof cardSchema>;

export const cardRoutes = {
  list: route({
    method: 'GET',
    path: '/v1/cards',
    summary: 'Saved cards, the default first',
    access: ['rider'],
    response: page(cardSchema),
    topics: ['cards'],
  }),
  beginSetup: route({
    method: 'POST',
    path: '/v1/cards/setup',
    summary: 'Get the secret that opens the payment provider’s card form',
    access: ['rider'],
    response: z.object({ clientSecret: z.string() }),
  }),
  save: route({
    method: 'POST',
    path: '/v1/cards',
    summary: 'Save the card behind a token from the card form and make it the default',
    access: ['rider'],
    body: z.object({ token: text(255).min(1) }),
    response: cardSchema,
  }),
  makeDefault: route({
    method: 'POST',
    path: '/v1/cards/:id/default',
    summary: 'Pay with this card from now on',
    access: ['rider'],
    params: byId,
    response: nothing,
  }),
  remove: route({
    method: 'DELETE',
    path: '/v1/cards/:id',
    summary: 'Remove a card',
    access: ['rider'],
    params: byId,
    response: nothing,
  }),
};

export const cardRefusals = refusals({
  card_declined: { status: 402, en: 'Card declined', fr: 'Carte refusée' },
  /** Carries `clientSecret`. The app runs 3-D Secure with it, then repeats the same request. */
  authentication_required: {
    status: 402,
    en: 'Your bank needs you to confirm this payment',
    fr: 'Votre banque vous demande de confirmer ce paiement',
  },
  card_not_saved: {
    status: 422,
    en: 'That card could not be saved. Check the number or try another',
    fr: 'Impossible d’enregistrer cette carte. Vérifiez le numéro ou essayez-en une autre',
  },
  no_card: {
    status: 422,
    en: 'Add a card or pay the driver',
    fr: 'Ajoutez une carte ou payez le chauffeur',
  },
  card_in_use: {
    status: 409,
    en: 'This card is paying for a ride. Remove it once that is settled',
    fr: 'Cette carte sert à payer une course. Retirez-la une fois le paiement réglé',
  },
  payment_method_off: {
    status: 422,
    en: 'That way of paying is not offered',
    fr: 'Ce mode de paiement n’est pas offert',
  },
  payments_unavailable: {
    status: 503,
    en: 'Card payments are not answering. Try again or pay the driver',
    fr: 'Le paiement par carte ne répond pas. Réessayez ou payez le chauffeur',
  },
});
