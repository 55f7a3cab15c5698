import { z } from 'zod';
import { cents, latLng, place } from './fields.ts';
import { refusals } from './refusal.ts';
import { roles, route } from './route.ts';

export const estimateSchema = z.object({
  distanceKm: z.number(),
  minutes: z.int(),
  baseFareCents: cents,
  distanceFareCents: cents,
  timeFareCents: cents,
  adjustmentCents: cents,
  fareCents: cents,
  taxCents: cents,
  totalCents: cents,
  holdCents: cents,
  /** The router guessed the distance instead of following roads. */
  approximate: z.boolean(),
});
export type TripEstimate = z.infer<typeof estimateSchema>;

export const quoteSchema = estimateSchema.extend({ path: z.array(latLng) });
export type Quote = z.infer<typeof quoteSchema>;

/** The part of a quote that a street hail sends back, so that its cap is the one the driver saw. */
export const quotedRouteSchema = estimateSchema
  .pick({ distanceKm: true, minutes: true, approximate: true })
  .extend({ signature: z.string().max(100) });
export type QuotedRoute = z.infer<typeof quotedRouteSchema>;

export const quoteRoute = route({
  method: 'POST',
  path: '/v1/quotes',
  summary: 'Price a journey',
  access: roles,
  skipsWriteLimit: true,
  body: z.object({ pickup: place, dropoff: place }),
  response: quoteSchema.extend(quotedRouteSchema.shape),
  topics: ['config'],
});

export const quoteRefusals = refusals({
  outside_service_area: {
    status: 422,
    en: 'Outside our service area',
    fr: 'Hors de notre zone de service',
  },
  too_close: {
    status: 422,
    en: 'Pick-up and destination must be more than 100 m apart',
    fr: 'Le départ et la destination doivent être à plus de 100 m l’un de l’autre',
  },
  no_route: {
    status: 422,
    en: 'No road joins these places. Move the pin closer to a road',
    fr: 'Aucune route ne relie ces lieux. Rapprochez le repère d’une route',
  },
  routing_unavailable: {
    status: 503,
    en: 'We can’t price rides right now. Try again in a minute or call dispatch',
    fr: 'Impossible de calculer le prix pour l’instant. Réessayez dans une minute ou appelez la centrale',
  },
});
