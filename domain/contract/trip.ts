import { z } from 'zod';
import { tripStatuses } from '../trip.ts';
import { cardSchema } from './cards.ts';
import { paymentMethods, tariffSchema } from './config.ts';
import { cents, id, instant, latLng, place, text } from './fields.ts';
import { estimateSchema } from './quotes.ts';
import { roles } from './route.ts';

export const bookingKinds = ['immediate', 'reservation', 'hail'] as const;
export type BookingKind = (typeof bookingKinds)[number];

const paymentStatuses = ['none', 'authorized', 'captured', 'failed', 'paid_to_driver'] as const;
export type PaymentStatus = (typeof paymentStatuses)[number];

export const needsSchema = z.object({
  passengers: z.int().min(1).max(99).default(1),
  skis: z.boolean().default(false),
  wheelchair: z.boolean().default(false),
  /** Told to the driver who accepts, and never used to choose one. */
  serviceAnimal: z.boolean().default(false),
  note: text(200).default(''),
});
export type TripNeeds = z.infer<typeof needsSchema>;

export const vehicleSchema = z.object({
  cabNumber: z.int(),
  vehicleMake: z.string(),
  vehicleColour: z.string(),
  plate: z.string(),
  seats: z.int(),
  hasSkiRack: z.boolean(),
  hasRamp: z.boolean(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const positionSchema = latLng.extend({ at: instant, heading: z.number().nullable() });
export type Position = z.infer<typeof positionSchema>;

export const tripSchema = z.object({
  id,
  number: z.int(),
  /** Rises with every change, so that a client can keep the newer of two copies. */
  version: z.int(),
  bookingId: id,
  kind: z.enum(bookingKinds),
  status: z.enum(tripStatuses),
  /** The trip that carries this booking on: a continued search or a replacement cab. */
  nextTripId: id.nullable(),
  pickup: place,
  /** A street hail may have neither destination nor estimate. */
  dropoff: place.nullable(),
  estimate: estimateSchema.nullable(),
  tariff: tariffSchema,
  /** The highest fare before tax. Null once the destination has changed. */
  capCents: cents.nullable(),
  needs: needsSchema,
  /** Null unless a boarding code is required to start. Only the rider receives `code`. */
  boarding: z.object({ code: z.string().nullable(), isLocked: z.boolean() }).nullable(),
  paymentMethod: z.enum(paymentMethods),
  paymentStatus: z.enum(paymentStatuses),
  card: cardSchema.pick({ brand: true, last4: true }).nullable(),
  /** The receipt's total. Null while the trip is open and where there is no charge. */
  totalCents: cents.nullable(),
  /** The part of the total that is neither paid nor waived. */
  owingCents: cents,
  /** The part of the total that credit notes refunded or waived. */
  creditedCents: cents,
  /** When the passenger wants the cab. Set on reservations and phone bookings only. */
  pickupAt: instant.nullable(),
  requestedAt: instant,
  searchEndsAt: instant,
  /** Set if the rider joined the waiting list. A search that fails before then is renewed. */
  waitlistEndsAt: instant.nullable(),
  acceptedAt: instant.nullable(),
  /** The last instant at which the rider cancels for free. Null until a driver accepts. */
  freeCancelUntil: instant.nullable(),
  arrivedAt: instant.nullable(),
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  cancelledBy: z.enum(roles).nullable(),
  cancelReason: z.string().nullable(),
  rating: z.int().nullable(),
  ratingComment: z.string().nullable(),
  /** The account holder or the guest of a phone booking. Null on a street hail. */
  rider: z.object({ name: z.string() }).nullable(),
  driver: vehicleSchema
    .extend({
      name: z.string(),
      verified: z.boolean(),
      /** A path on the server. */
      photoUrl: z.string().nullable(),
      /** Null once the trip is over. */
      position: positionSchema.nullable(),
    })
    .nullable(),
  /** To the pick-up while the cab approaches, then to the destination. */
  etaSeconds: z.int().nullable(),
});
export type Trip = z.infer<typeof tripSchema>;

export const receiptSchema = z.object({
  number: z.int(),
  tripId: id,
  issuedAt: instant,
  companyName: z.string(),
  gstNumber: z.string(),
  distanceKm: z.number(),
  seconds: z.int(),
  baseFareCents: cents,
  distanceFareCents: cents,
  timeFareCents: cents,
  adjustmentCents: cents,
  cancelFeeCents: cents,
  taxCents: cents,
  totalCents: cents,
});
export type Receipt = z.infer<typeof receiptSchema>;
