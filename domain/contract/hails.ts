import { z } from 'zod';
import { MAX_VOID_METRES } from '../hail.ts';
import { tariffSchema } from './config.ts';
import { id, instant, place } from './fields.ts';
import { quotedRouteSchema } from './quotes.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';
import { tripSchema } from './trip.ts';

const hailRequestSchema = z.object({
  /** The id of the new trip. */
  id,
  pickup: place,
  dropoff: place.nullable().default(null),
  /** When the driver started the meter, if that was before the request could be sent. */
  at: instant.optional(),
  /** From the quote that the phone showed. Without a valid one, the trip has no estimate or cap. */
  quotedRoute: quotedRouteSchema.nullish(),
  /** The tariff on the phone's meter. Ignored unless the company used it during this shift. */
  tariff: tariffSchema.optional(),
});
export type HailRequest = z.infer<typeof hailRequestSchema>;

export const startHailRoute = route({
  method: 'POST',
  path: '/v1/driver/hails',
  summary: 'Start the meter for a street hail; the passenger pays the driver',
  access: ['driver'],
  body: hailRequestSchema,
  response: tripSchema,
});

export const hailRefusals = refusals({
  driver_offline: {
    status: 409,
    en: 'Go online before you start the meter',
    fr: 'Passez en ligne avant de démarrer le compteur',
  },
  hail_too_long_to_void: {
    status: 409,
    en: `The meter has run over ${MAX_VOID_METRES} m. End the trip, then ask dispatch to waive the fare`,
    fr: `Le compteur a dépassé ${MAX_VOID_METRES} m. Terminez la course, puis demandez à la centrale d’en annuler le prix`,
  },
  driver_on_trip: {
    status: 409,
    en: 'Finish your current trip first',
    fr: 'Terminez d’abord votre course en cours',
  },
});
