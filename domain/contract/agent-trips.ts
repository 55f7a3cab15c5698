import { z } from 'zod';
import { tripEventKinds } from '../trip.ts';
import { tripSummarySchema } from './board.ts';
import { byId, id, instant, latLng, nothing, page, pageQuery, reason, text } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';
import { tripSchema } from './trip.ts';

export const tripSearchFields = ['all', 'person', 'cab', 'trip', 'receipt'] as const;
export type TripSearchField = (typeof tripSearchFields)[number];

export const tripSearchSchema = pageQuery.extend({
  /** A name, phone number, e-mail address, plate, or a cab, trip or receipt number. */
  q: text(100).default(''),
  field: z.enum(tripSearchFields).default('all'),
  /** The town date of the request. */
  date: z.iso.date().optional(),
});
export type TripSearch = z.infer<typeof tripSearchSchema>;

const entryFields = { at: instant, userName: z.string().nullable() };

const timelineEntrySchema = z.discriminatedUnion('type', [
  z.object({ ...entryFields, type: z.literal('event'), kind: z.enum(tripEventKinds) }),
  z.object({
    ...entryFields,
    type: z.literal('action'),
    action: z.string(),
    reason: z.string().nullable(),
  }),
]);
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

const tripDetailSchema = z.object({
  trip: tripSchema,
  summary: tripSummarySchema,
  /** Oldest first. */
  timeline: z.array(timelineEntrySchema),
  /** The booking's other trips: earlier searches and replacement cabs. */
  relatedTrips: z.array(tripSummarySchema.pick({ id: true, number: true, status: true })),
  /** A ride whose Start and End the server refused, and that can still be billed. */
  unbilledRide: z
    .object({ startedAt: instant, endedAt: instant, path: z.array(latLng) })
    .nullable(),
});
export type TripDetail = z.infer<typeof tripDetailSchema>;

const requiredReason = z.object({ reason: reason.min(1) });

export const tripCompletionSchema = requiredReason.extend({
  /** The duration to bill, limited to the time since Start. */
  minutes: z.int().min(1).max(1440),
  /** Adds the distance from the end of the track to the destination. */
  reachedDestination: z.boolean(),
});
export type TripCompletion = z.infer<typeof tripCompletionSchema>;

const redispatchSchema = z.object({
  /** The id of the new trip. */
  id,
  /** Without it the nearest cab is offered the trip. */
  driverId: id.optional(),
  reason: reason.optional(),
});
export type Redispatch = z.infer<typeof redispatchSchema>;

const tripAction = { method: 'POST', access: ['agent'], params: byId, topics: ['board'] } as const;

export const agentTripRoutes = {
  search: route({
    method: 'GET',
    path: '/v1/trips/search',
    summary: 'Find trips, newest first',
    access: ['agent'],
    query: tripSearchSchema,
    response: page(tripSummarySchema),
    topics: ['board'],
  }),
  detail: route({
    method: 'GET',
    path: '/v1/trips/:id/detail',
    summary: 'A trip with its contacts and its timeline',
    access: ['agent'],
    params: byId,
    response: tripDetailSchema,
    topics: ['board', 'attention', 'audit'],
  }),
  offer: route({
    ...tripAction,
    path: '/v1/trips/:id/offer',
    summary: 'Offer a waiting trip to a chosen cab, at any distance',
    body: z.object({ driverId: id, reason: reason.optional() }),
    response: nothing,
  }),
  redispatch: route({
    ...tripAction,
    path: '/v1/trips/:id/redispatch',
    summary: 'Replace the cab or search again, as a new trip under the same booking, with no fee',
    body: redispatchSchema,
    response: z.object({ tripId: id }),
  }),
  complete: route({
    ...tripAction,
    path: '/v1/trips/:id/complete',
    summary: 'End a trip in progress on behalf of its driver',
    body: tripCompletionSchema,
    response: nothing,
  }),
  bill: route({
    ...tripAction,
    path: '/v1/trips/:id/bill',
    summary: 'Bill an unbilled ride from its stored track; `tripId` has the receipt',
    body: requiredReason,
    response: z.object({ tripId: id }),
  }),
  retryCapture: route({
    ...tripAction,
    path: '/v1/trips/:id/retry-capture',
    summary: 'Charge the card again for the amount owing',
    response: nothing,
  }),
};

export const agentTripRefusals = refusals({
  cab_unavailable: {
    status: 409,
    en: 'That cab isn’t free right now. Choose another',
    fr: 'Ce taxi n’est pas libre en ce moment. Choisissez-en un autre',
  },
  cab_does_not_fit: {
    status: 422,
    en: 'That cab lacks the seats or equipment for this ride',
    fr: 'Ce taxi n’a pas les places ou l’équipement requis',
  },
  cab_passed_trip: {
    status: 409,
    en: 'That driver has already passed on this trip. Choose another',
    fr: 'Ce chauffeur a déjà laissé passer cette course. Choisissez-en un autre',
  },
  rider_has_open_trip: {
    status: 409,
    en: 'This rider already has another ride under way',
    fr: 'Ce client a déjà une autre course en cours',
  },
  no_unbilled_ride: {
    status: 409,
    en: 'The driver’s phone has not reported both the start and the end of this ride',
    fr: 'Le téléphone du chauffeur n’a pas transmis le début et la fin de cette course',
  },
  replacement_trip_open: {
    status: 409,
    en: 'Another cab is being sent for this booking. Cancel that trip first',
    fr: 'Un autre taxi est prévu pour cette réservation. Annulez d’abord cette course',
  },
  nothing_to_capture: {
    status: 409,
    en: 'Nothing is owing on this card, or a charge is already under way',
    fr: 'Rien n’est dû sur cette carte, ou un paiement est déjà en cours',
  },
});
