import { z } from 'zod';
import { languages } from '../language.ts';
import { DEFAULT_MARGIN_MINUTES, MAX_MARGIN_MINUTES } from '../reservations/schedule.ts';
import { tripStatuses } from '../trip.ts';
import { byId, id, instant, page, pageQuery, place, reason, text } from './fields.ts';
import { estimateSchema } from './quotes.ts';
import { refusals } from './refusal.ts';
import { roles, route } from './route.ts';
import { needsSchema, vehicleSchema } from './trip.ts';
import { tripRequestSchema, tripRoutes } from './trips.ts';

export const MAX_OPEN_RESERVATIONS = 20;

const bookingOutcomes = ['completed', 'cancelled', 'missed'] as const;
export type BookingOutcome = (typeof bookingOutcomes)[number];

/** Why a booking that is due has no cab yet. */
export const bookingProblems = ['no_driver', 'card_declined', 'rider_busy'] as const;
export type BookingProblem = (typeof bookingProblems)[number];

export const guestSchema = z.object({
  name: text(100).min(1),
  phone: text(40).min(1),
  /** The language of the guest's texts. */
  language: z.enum(languages).default('en'),
});
export type Guest = z.infer<typeof guestSchema>;

const rideSchema = tripRequestSchema.pick({
  pickup: true,
  dropoff: true,
  paymentMethod: true,
  needs: true,
});

const bookingDetailsSchema = rideSchema.extend({
  /** A rider gives exactly one of the two times. An agent may give neither, for a cab now. */
  pickupAt: instant.optional(),
  arriveBy: instant.optional(),
  /** Only from an agent. */
  guest: guestSchema.optional(),
});
export type BookingDetails = z.infer<typeof bookingDetailsSchema>;

const promisedDriverSchema = z.object({ id, name: z.string(), cabNumber: z.int() });

const bookingSchema = rideSchema.extend({
  id,
  status: z.enum(['scheduled', 'dispatched', ...bookingOutcomes]),
  problem: z.enum(bookingProblems).nullable(),
  /** The newest trip. Null until the booking is dispatched. */
  tripId: id.nullable(),
  tripStatus: z.enum(tripStatuses).nullable(),
  pickupAt: instant,
  arriveBy: instant.nullable(),
  estimate: estimateSchema,
  passengerName: z.string(),
  /** This and `guest` are sent to agents only. */
  passengerPhone: z.string().nullable(),
  guest: guestSchema.nullable(),
  /** Not sent to riders. */
  promisedDriver: promisedDriverSchema.nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const snowMarginSchema = z.object({
  minutes: z.int().min(DEFAULT_MARGIN_MINUTES).max(MAX_MARGIN_MINUTES),
  lastDate: z.iso.date(),
});

const callerSchema = z.object({
  /** E.164, or null if the input is not a phone number. */
  phone: z.string().nullable(),
  /** Null for an unknown number, and for a desk that books under many names. */
  name: z.string().nullable(),
  /** Most frequent first. */
  usualPlaces: z.object({ pickup: z.array(place), dropoff: z.array(place) }),
  openBookings: z.array(bookingSchema),
});
export type CallerProfile = z.infer<typeof callerSchema>;

const topics = ['bookings', 'trips', 'board'] as const;

export const bookingRoutes = {
  create: route({
    method: 'POST',
    path: '/v1/bookings',
    summary: 'Reserve a ride; an agent books for a caller, now or later',
    access: ['rider', 'agent'],
    body: bookingDetailsSchema.extend({ id }),
    response: bookingSchema,
    topics: ['bookings'],
  }),
  list: route({
    method: 'GET',
    path: '/v1/bookings',
    summary: 'Open bookings and those missed in the last day, soonest first',
    access: roles,
    query: pageQuery.extend({
      /** The town date of the pick-up. */
      date: z.iso.date().optional(),
      /** Part of the passenger's name or phone number. Ignored unless the caller is an agent. */
      search: text(100).optional(),
    }),
    response: page(bookingSchema),
    topics,
  }),
  get: route({
    method: 'GET',
    path: '/v1/bookings/:id',
    summary: 'One booking, for its rider, its promised driver or an agent',
    access: roles,
    params: byId,
    response: bookingSchema,
    topics,
  }),
  update: route({
    method: 'PUT',
    path: '/v1/bookings/:id',
    summary: 'Change a booking before it is dispatched; only new stops change its price',
    access: ['rider', 'agent'],
    params: byId,
    body: bookingDetailsSchema.extend({ reason: reason.optional() }),
    response: bookingSchema,
    topics: ['bookings'],
  }),
  retryPayment: route({
    method: 'POST',
    path: '/v1/bookings/:id/payment',
    summary: 'After a declined card, try the default card or pay the driver, and dispatch',
    access: ['rider', 'agent'],
    params: byId,
    body: rideSchema.pick({ paymentMethod: true }),
    response: bookingSchema,
    topics: ['bookings'],
  }),
  cancel: route({
    method: 'POST',
    path: '/v1/bookings/:id/cancel',
    summary: 'Cancel a booking, and its trip if it has one',
    access: ['rider', 'agent'],
    params: byId,
    body: tripRoutes.cancel.body,
    response: bookingSchema,
    topics: ['bookings'],
  }),
  listFittingDrivers: route({
    method: 'GET',
    path: '/v1/bookings/:id/drivers',
    summary: 'The verified drivers whose cabs fit a booking',
    access: ['agent'],
    params: byId,
    response: z.object({ items: z.array(promisedDriverSchema.extend(vehicleSchema.shape)) }),
    topics: ['bookings', 'fleet'],
  }),
  promise: route({
    method: 'POST',
    path: '/v1/bookings/:id/promise',
    summary: 'Promise a booking to a driver, who is offered it first; null withdraws the promise',
    access: ['agent'],
    params: byId,
    body: z.object({ driverId: id.nullable() }),
    response: bookingSchema,
    topics: ['bookings'],
  }),
  getSnowMargin: route({
    method: 'GET',
    path: '/v1/snow-margin',
    summary: 'The raised margin of “be there by” reservations, if one is in force',
    access: ['rider', 'agent'],
    response: z.object({ snowMargin: snowMarginSchema.nullable() }),
    topics: ['snow_margin'],
  }),
  setSnowMargin: route({
    method: 'POST',
    path: '/v1/snow-margin',
    summary: 'Set or clear the raised margin, and move the reservations that it affects',
    access: ['agent'],
    body: z.object({ snowMargin: snowMarginSchema.nullable() }),
    response: z.object({ movedCount: z.int() }),
    topics: ['snow_margin', 'bookings'],
  }),
  lookUpCaller: route({
    method: 'POST',
    path: '/v1/callers/lookup',
    summary: 'The name, usual places and open bookings of a phone number',
    access: ['agent'],
    skipsWriteLimit: true,
    body: guestSchema.pick({ phone: true }),
    response: callerSchema,
    topics: ['bookings'],
  }),
  checkFit: route({
    method: 'POST',
    path: '/v1/cabs/fit',
    summary: 'Whether any cab in the fleet, online or not, fits these needs',
    access: ['rider', 'agent'],
    skipsWriteLimit: true,
    body: needsSchema.pick({ passengers: true, skis: true, wheelchair: true }),
    response: z.object({ fits: z.boolean() }),
  }),
};

export const bookingRefusals = refusals({
  one_time_required: {
    status: 422,
    en: 'Give either a pick-up time or a time to be there by',
    fr: 'Indiquez soit une heure de départ, soit une heure d’arrivée',
  },
  pickup_too_soon: {
    status: 422,
    en: 'The pick-up must be at least 30 minutes from now',
    fr: 'Le départ doit avoir lieu dans au moins 30 minutes',
  },
  pickup_in_past: {
    status: 422,
    en: 'That pick-up time has passed',
    fr: 'Cette heure de départ est passée',
  },
  pickup_too_far: {
    status: 422,
    en: 'Rides can be reserved up to 90 days ahead',
    fr: 'On peut réserver jusqu’à 90 jours à l’avance',
  },
  too_many_reservations: {
    status: 409,
    en: `You can hold up to ${MAX_OPEN_RESERVATIONS} reservations. Cancel one or call dispatch`,
    fr: `Vous pouvez avoir jusqu’à ${MAX_OPEN_RESERVATIONS} réservations. Annulez-en une ou appelez la centrale`,
  },
  guest_required: {
    status: 422,
    en: 'Enter the passenger’s name and phone number',
    fr: 'Saisissez le nom et le numéro de téléphone du passager',
  },
  invalid_guest_phone: {
    status: 422,
    en: 'Enter a phone number with its area code, or + and the country code',
    fr: 'Saisissez un numéro avec l’indicatif régional, ou + et l’indicatif du pays',
  },
  guest_pays_driver: {
    status: 422,
    en: 'A caller with no account pays the driver',
    fr: 'Un client sans compte paie le chauffeur',
  },
  booking_dispatched: {
    status: 409,
    en: 'This ride has been dispatched, so its booking can no longer be changed',
    fr: 'Cette course est déjà lancée : sa réservation ne peut plus être modifiée',
  },
  booking_closed: {
    status: 409,
    en: 'This booking is no longer open',
    fr: 'Cette réservation n’est plus active',
  },
  rider_has_reservation: {
    status: 409,
    en: 'That person has a reservation. Cancel it under Bookings, or try again after the ride',
    fr: 'Cette personne a une réservation. Annulez-la dans Réservations ou réessayez après la course',
  },
  driver_does_not_fit: {
    status: 422,
    en: 'Choose a verified driver whose cab fits this booking',
    fr: 'Choisissez un chauffeur vérifié dont le taxi convient à cette réservation',
  },
});
