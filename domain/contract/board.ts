import { z } from 'zod';
import { tripStatuses } from '../trip.ts';
import { attentionKinds } from './attention.ts';
import { byId, cents, id, instant, nothing, place, reason } from './fields.ts';
import { refusals } from './refusal.ts';
import { roles, route } from './route.ts';
import { needsSchema, positionSchema, vehicleSchema } from './trip.ts';

const personSchema = z.object({ name: z.string(), phone: z.string().nullable() });

/** A trip as one row of an agent's table. */
export const tripSummarySchema = z.object({
  id,
  number: z.int(),
  bookingId: id,
  status: z.enum(tripStatuses),
  /** The account holder or the guest. Null for a street hail. */
  rider: personSchema.nullable(),
  driver: personSchema.extend({ id, cabNumber: z.int(), plate: z.string() }).nullable(),
  /** The cab that holds the trip's live offer. */
  offeredCabNumber: z.int().nullable(),
  pickup: place,
  dropoff: place.nullable(),
  needs: needsSchema.pick({ passengers: true, skis: true, wheelchair: true }),
  /** Set for a reservation. */
  pickupAt: instant.nullable(),
  requestedAt: instant,
  searchEndsAt: instant,
  /** Earlier than `requestedAt` for a continued search. */
  waitingSince: instant,
  isWaitlisted: z.boolean(),
  arrivedAt: instant.nullable(),
  estimateCents: cents.nullable(),
  totalCents: cents.nullable(),
});
export type TripSummary = z.infer<typeof tripSummarySchema>;

const boardCabSchema = vehicleSchema
  .pick({ cabNumber: true, seats: true, hasSkiRack: true, hasRamp: true })
  .extend({
    driverId: id,
    name: z.string(),
    position: positionSchema.nullable(),
    trip: tripSummarySchema.pick({ id: true, status: true }).nullable(),
    isOnBreak: z.boolean(),
    /** The later of the shift's start and the last trip's end. */
    idleSince: instant.nullable(),
  });
export type BoardCab = z.infer<typeof boardCabSchema>;

const attentionItemSchema = z.object({
  id,
  kind: z.enum(attentionKinds),
  subjectId: id,
  raisedAt: instant,
  /** The name of the agent who took it. */
  takenBy: z.string().nullable(),
  /** The linked user, or the booking's rider. A guest has no id. */
  person: personSchema.extend({ id: id.nullable(), role: z.enum(roles) }).nullable(),
  trip: tripSummarySchema.nullable(),
  reservation: z.object({ pickupAt: instant, pickup: place }).nullable(),
  owingCents: cents,
  /** Set while the trip has a cab. */
  cabPosition: positionSchema.nullable(),
});
export type AttentionItem = z.infer<typeof attentionItemSchema>;

export const boardRoutes = {
  get: route({
    method: 'GET',
    path: '/v1/board',
    summary: 'Open trips, unassigned first, and the cabs that are online or on a trip',
    access: ['agent'],
    response: z.object({ trips: z.array(tripSummarySchema), cabs: z.array(boardCabSchema) }),
    topics: ['board'],
  }),
  listAttention: route({
    method: 'GET',
    path: '/v1/attention',
    summary: 'The 200 most urgent items that need an agent, and the count of all of them',
    access: ['agent'],
    response: z.object({ items: z.array(attentionItemSchema), totalCount: z.int() }),
    topics: ['attention'],
  }),
  takeAttention: route({
    method: 'POST',
    path: '/v1/attention/:id/take',
    summary: 'Take charge of an item, which stops the alarm of an emergency',
    access: ['agent'],
    params: byId,
    response: nothing,
    topics: ['attention'],
  }),
  clearAttention: route({
    method: 'POST',
    path: '/v1/attention/:id/clear',
    summary: 'Remove an item from the board',
    access: ['agent'],
    params: byId,
    body: z.object({ reason: reason.optional() }),
    response: nothing,
    topics: ['attention'],
  }),
};

export const boardRefusals = refusals({
  already_taken: {
    status: 409,
    en: 'Another agent has already taken this',
    fr: 'Un autre agent s’en occupe déjà',
  },
});
