import { z } from 'zod';
import { boardingCodeField } from './boarding-code.ts';
import { paymentMethods } from './config.ts';
import {
  byId,
  cents,
  id,
  instant,
  latLng,
  page,
  pageQuery,
  place,
  reason,
  text,
} from './fields.ts';
import { refusals } from './refusal.ts';
import { roles, route } from './route.ts';
import { needsSchema, receiptSchema, tripSchema } from './trip.ts';

export const tripRequestSchema = z.object({
  id,
  pickup: place,
  dropoff: place,
  /** "card" pays with the default card. */
  paymentMethod: z.enum(paymentMethods),
  needs: needsSchema.prefault({}),
});
export type TripRequest = z.infer<typeof tripRequestSchema>;

export const ratingSchema = z.object({
  rating: z.int().min(1).max(5),
  comment: text(1000).optional(),
});

/** When the driver tapped, if that was before the request could be sent. */
const tapped = z.object({ at: instant.optional() });
const extraRoadMetres = z.number().nonnegative();

export const tripRoutes = {
  request: route({
    method: 'POST',
    path: '/v1/trips',
    summary: 'Request a ride now',
    access: ['rider'],
    body: tripRequestSchema,
    response: tripSchema,
  }),
  list: route({
    method: 'GET',
    path: '/v1/trips',
    summary: 'The caller’s trips, newest first; a rider gets one for each booking',
    access: roles,
    query: pageQuery.extend({ status: tripSchema.shape.status.optional() }),
    response: page(tripSchema),
    topics: ['trips'],
  }),
  current: route({
    method: 'GET',
    path: '/v1/trips/current',
    summary: 'The caller’s open trip',
    access: ['rider', 'driver'],
    response: z.object({ trip: tripSchema.nullable() }),
  }),
  get: route({
    method: 'GET',
    path: '/v1/trips/:id',
    summary: 'One trip, for its rider, its driver or an agent',
    access: roles,
    params: byId,
    response: tripSchema,
  }),
  lines: route({
    method: 'GET',
    path: '/v1/trips/:id/lines',
    summary: 'What to draw: the quoted route, the way to the next stop and the metered track',
    access: roles,
    params: byId,
    response: z.object({
      quoted: z.array(latLng),
      ahead: z.array(latLng),
      driven: z.array(latLng),
    }),
    topics: ['trip_lines'],
  }),
  receipt: route({
    method: 'GET',
    path: '/v1/trips/:id/receipt',
    summary: 'The receipt; 404 where nothing was charged',
    access: roles,
    params: byId,
    response: receiptSchema,
  }),
  arrive: route({
    method: 'POST',
    path: '/v1/trips/:id/arrive',
    summary: 'Mark arrival, within 150 m of the pick-up',
    access: ['driver'],
    params: byId,
    body: tapped,
    response: tripSchema,
  }),
  start: route({
    method: 'POST',
    path: '/v1/trips/:id/start',
    summary: 'Start the meter',
    access: ['driver'],
    params: byId,
    body: tapped.extend({
      /** Required when the trip's `boarding` is not null. */
      boardingCode: boardingCodeField.optional(),
      /** The driver left without waiting for the server to check `boardingCode`. */
      offline: z.boolean().optional(),
    }),
    response: tripSchema,
  }),
  measureGaps: route({
    method: 'POST',
    path: '/v1/trips/:id/gap-distance',
    summary: 'Measure and store what the road adds to the straight lines across the track’s gaps',
    access: ['driver'],
    params: byId,
    body: tapped,
    response: z.object({ extraRoadMetres }),
  }),
  end: route({
    method: 'POST',
    path: '/v1/trips/:id/end',
    summary: 'Stop the meter and issue the receipt',
    access: ['driver'],
    params: byId,
    body: tapped.extend({
      /** The phone could not wait for the receipt and showed its own meter's fare. */
      offline: z.boolean().optional(),
      /** The cap on the phone's meter, which a stop change may since have replaced. */
      capCents: cents.nullish(),
      /** What the phone's fare adds for gaps. It is billed up to what `measureGaps` stored. */
      extraRoadMetres: extraRoadMetres.optional(),
    }),
    response: tripSchema,
  }),
  cancel: route({
    method: 'POST',
    path: '/v1/trips/:id/cancel',
    summary: 'Cancel before the trip starts, or void one’s own street hail that has barely moved',
    access: roles,
    params: byId,
    body: z.object({
      reason: reason.optional(),
      /** The fee with tax that the rider was shown. A higher one refuses the cancel. */
      agreedFeeCents: cents.optional(),
    }),
    response: tripSchema,
  }),
  searchAgain: route({
    method: 'POST',
    path: '/v1/trips/:id/search-again',
    summary: 'After no driver or a driver’s cancel, open a new trip under the same booking',
    access: ['rider'],
    params: byId,
    body: z.object({
      id,
      /** Renews the search each time it fails, for an hour. */
      joinWaitlist: z.boolean().default(false),
    }),
    response: tripSchema,
  }),
  rate: route({
    method: 'PUT',
    path: '/v1/trips/:id/rating',
    summary: 'Rate a completed trip',
    access: ['rider'],
    params: byId,
    body: ratingSchema,
    response: tripSchema,
  }),
};

export const tripRefusals = refusals({
  trip_already_open: {
    status: 409,
    en: 'You already have a ride under way',
    fr: 'Vous avez déjà une course en cours',
  },
  no_cab_fits: {
    status: 422,
    en: 'None of our cabs can take all of that. Book two cabs or call dispatch',
    fr: 'Aucun de nos taxis ne peut tout prendre. Réservez deux taxis ou appelez la centrale',
  },
  step_not_allowed: {
    status: 409,
    en: 'That can’t be done at this stage of the trip',
    fr: 'Action impossible à cette étape de la course',
  },
  trip_cancelled: { status: 409, en: 'This trip was cancelled', fr: 'Cette course a été annulée' },
  too_far_from_pickup: {
    status: 409,
    en: 'You must be within 150 m of the pick-up',
    fr: 'Vous devez être à moins de 150 m du point de départ',
  },
  /** Carries `feeCents`. */
  cancel_fee_due: {
    status: 409,
    en: 'A cancel fee now applies',
    fr: 'Des frais d’annulation s’appliquent maintenant',
  },
});
