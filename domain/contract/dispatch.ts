import { z } from 'zod';
import { byId, id, instant, latLng, nothing } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';
import { needsSchema, tripSchema } from './trip.ts';

const offerSchema = tripSchema
  .pick({
    pickup: true,
    dropoff: true,
    estimate: true,
    paymentMethod: true,
    kind: true,
    pickupAt: true,
  })
  .extend({
    tripId: id,
    offeredAt: instant,
    expiresAt: instant,
    pickupDistanceKm: z.number(),
    pickupMinutes: z.int(),
    /** The quoted route. */
    path: z.array(latLng),
    needs: needsSchema.pick({ passengers: true, skis: true, wheelchair: true }),
  });
export type Offer = z.infer<typeof offerSchema>;

export const dispatchRoutes = {
  offer: route({
    method: 'GET',
    path: '/v1/driver/offer',
    summary: 'The request that waits for this driver’s answer',
    access: ['driver'],
    response: z.object({ offer: offerSchema.nullable() }),
  }),
  accept: route({
    method: 'POST',
    path: '/v1/trips/:id/accept',
    summary: 'Take an offered trip',
    access: ['driver'],
    params: byId,
    response: tripSchema,
  }),
  decline: route({
    method: 'POST',
    path: '/v1/trips/:id/decline',
    summary: 'Pass an offered trip to the next driver',
    access: ['driver'],
    params: byId,
    response: nothing,
  }),
  nearbyCabs: route({
    method: 'GET',
    path: '/v1/cabs/nearby',
    summary: 'Up to eight idle cabs, to about 100 m, under keys that name no driver',
    access: ['rider'],
    query: z.object({
      lat: z.coerce.number<number>().min(-90).max(90),
      lng: z.coerce.number<number>().min(-180).max(180),
    }),
    response: z.object({
      items: z.array(latLng.extend({ key: z.string(), heading: z.number().nullable() })),
      /** The nearest one's drive to this point. */
      pickupMinutes: z.int().nullable(),
    }),
  }),
};

export const dispatchRefusals = refusals({
  offer_ended: {
    status: 409,
    en: 'This request is no longer available',
    fr: 'Cette demande n’est plus disponible',
  },
});
