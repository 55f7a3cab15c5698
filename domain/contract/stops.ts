import { z } from 'zod';
import { MAX_PICKUP_MOVE_M, MAX_PICKUP_MOVES } from '../stop-change.ts';
import { byId, cents, place, reason } from './fields.ts';
import { quoteSchema } from './quotes.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';
import { tripSchema } from './trip.ts';

const stopChangeSchema = z.object({ stop: z.enum(['pickup', 'dropoff']), place });
export type StopChange = z.infer<typeof stopChangeSchema>;

const stopQuoteSchema = quoteSchema.extend({
  /** What the change would authorise on the card, on top of the existing holds. */
  extraHoldCents: cents,
});
export type StopQuote = z.infer<typeof stopQuoteSchema>;

export const stopRoutes = {
  quote: route({
    method: 'POST',
    path: '/v1/trips/:id/stop-quote',
    summary: 'Price the whole trip, the part already driven included, with one stop changed',
    access: ['rider', 'agent'],
    params: byId,
    skipsWriteLimit: true,
    body: stopChangeSchema,
    response: stopQuoteSchema,
    topics: ['trips'],
  }),
  change: route({
    method: 'POST',
    path: '/v1/trips/:id/change-stop',
    summary: 'Move the pick-up before arrival, or change the destination and lift the fare cap',
    access: ['rider', 'agent'],
    params: byId,
    body: stopChangeSchema.extend({ reason: reason.optional() }),
    response: tripSchema,
  }),
};

export const stopRefusals = refusals({
  pickup_move_too_far: {
    status: 422,
    en: `The pick-up can move up to ${MAX_PICKUP_MOVE_M} m. For more, call dispatch`,
    fr: `Le point de départ peut être déplacé de ${MAX_PICKUP_MOVE_M} m au plus. Au-delà, appelez la centrale`,
  },
  concurrent_stop_change: {
    status: 409,
    en: 'Someone else just changed this trip. Check it and try again',
    fr: 'Quelqu’un d’autre vient de modifier cette course. Vérifiez-la, puis réessayez',
  },
  too_many_pickup_moves: {
    status: 409,
    en: `You have moved the pick-up ${MAX_PICKUP_MOVES} times. To move it again, call dispatch`,
    fr: `Vous avez déplacé le point de départ ${MAX_PICKUP_MOVES} fois. Pour le déplacer encore, appelez la centrale`,
  },
});
