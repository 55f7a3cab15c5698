import { randomUUID } from 'node:crypto';
import { buildBookingBody, guest } from '../../support/bookings.ts';
import { getDateInDays } from '../../support/documents.ts';
import { basePoint, dropoff, pickup } from '../../support/rides.ts';
import {
  agents,
  allowOnly,
  customers,
  everyone,
  managers,
  partiesAndAgents,
  riderAndAgents,
  riders,
  signedIn,
  targetFixture,
  sendBody,
} from './rule.ts';

const reason = 'Asked by phone';
const buildNewId = () => ({ id: randomUUID() });
const buildAmount = () => ({ id: randomUUID(), amountCents: 100, reason });
const buildStopChange = () => ({ stop: 'dropoff', place: { label: 'Spa', ...basePoint(90) } });

export const tripRules = {
  'POST /v1/quotes': allowOnly(
    signedIn,
    sendBody(() => ({ pickup, dropoff })),
  ),
  'GET /v1/cabs/nearby': allowOnly(riders, () => ({ query: basePoint(0) })),
  'POST /v1/cabs/fit': allowOnly([...riders, ...agents]),
  'POST /v1/trips': allowOnly(
    riders,
    sendBody(() => ({ id: randomUUID(), pickup, dropoff, paymentMethod: 'driver' })),
  ),
  'GET /v1/trips': allowOnly(signedIn),
  'GET /v1/trips/current': allowOnly(customers),
  'GET /v1/trips/search': allowOnly(agents),

  'GET /v1/trips/:id': allowOnly(partiesAndAgents, targetFixture('openTrip')),
  'GET /v1/trips/:id/lines': allowOnly(partiesAndAgents, targetFixture('completedTrip')),
  'GET /v1/trips/:id/detail': allowOnly(agents, targetFixture('openTrip')),
  'GET /v1/trips/:id/expected-wait': allowOnly(riderAndAgents, targetFixture('openTrip')),
  'POST /v1/trips/:id/call': allowOnly(['rider', 'driver'], targetFixture('openTrip')),
  'POST /v1/trips/:id/stop-quote': allowOnly(
    riderAndAgents,
    targetFixture('openTrip', buildStopChange),
  ),
  'POST /v1/trips/:id/change-stop': allowOnly(
    riderAndAgents,
    targetFixture('openTrip', buildStopChange),
  ),
  'POST /v1/trips/:id/waive-boarding-code': allowOnly(riderAndAgents, targetFixture('openTrip')),

  'GET /v1/shared-trips/:token': allowOnly(everyone, ({ shareToken }) => ({
    params: { token: shareToken },
  })),
  'GET /v1/trips/:id/share-link': allowOnly(riderAndAgents, targetFixture('openTrip')),
  'PUT /v1/trips/:id/share-link': allowOnly(riderAndAgents, targetFixture('openTrip')),
  'DELETE /v1/trips/:id/share-link': allowOnly(riderAndAgents, targetFixture('openTrip')),

  'POST /v1/trips/:id/accept': allowOnly(['driver'], targetFixture('openTrip')),
  'POST /v1/trips/:id/decline': allowOnly(['driver'], targetFixture('openTrip')),
  'POST /v1/trips/:id/arrive': allowOnly(['driver'], targetFixture('openTrip')),
  'POST /v1/trips/:id/start': allowOnly(['driver'], targetFixture('openTrip')),
  'POST /v1/trips/:id/gap-distance': allowOnly(['driver'], targetFixture('openTrip')),
  'POST /v1/trips/:id/complete': allowOnly(
    agents,
    targetFixture('openTrip', () => ({ reason, minutes: 10, reachedDestination: true })),
  ),
  'POST /v1/trips/:id/end': allowOnly(['driver'], targetFixture('openTrip')),
  'POST /v1/trips/:id/cancel': allowOnly(partiesAndAgents, targetFixture('openTrip')),
  'POST /v1/trips/:id/search-again': allowOnly(['rider'], targetFixture('openTrip', buildNewId)),
  'POST /v1/trips/:id/offer': allowOnly(
    agents,
    targetFixture('openTrip', ({ targetDriver }) => ({ driverId: targetDriver.id })),
  ),
  'POST /v1/trips/:id/redispatch': allowOnly(agents, targetFixture('openTrip', buildNewId)),
  'PUT /v1/trips/:id/rating': allowOnly(
    ['rider'],
    targetFixture('completedTrip', () => ({ rating: 5 })),
  ),
};

export const billingRules = {
  'GET /v1/trips/:id/receipt': allowOnly(partiesAndAgents, targetFixture('completedTrip')),
  'GET /v1/trips/:id/receipt.pdf': allowOnly(partiesAndAgents, targetFixture('completedTrip')),
  'POST /v1/trips/:id/receipt/email': allowOnly(partiesAndAgents, targetFixture('completedTrip')),
  'GET /v1/trips/:id/bill': allowOnly(riderAndAgents, targetFixture('completedTrip')),
  'POST /v1/trips/:id/bill': allowOnly(
    agents,
    targetFixture('completedTrip', () => ({ reason })),
  ),
  'POST /v1/trips/:id/payments': allowOnly(['rider'], targetFixture('completedTrip', buildNewId)),
  'POST /v1/trips/:id/tip': allowOnly(['rider'], targetFixture('completedTrip', buildAmount)),
  'POST /v1/trips/:id/retry-capture': allowOnly(agents, targetFixture('completedTrip')),
  'POST /v1/trips/:id/credit-notes': allowOnly(
    managers,
    targetFixture('completedTrip', buildAmount),
  ),
  'POST /v1/trips/:id/manual-refunds': allowOnly(
    managers,
    targetFixture('completedTrip', buildAmount),
  ),
  'POST /v1/trips/:id/manual-payment': allowOnly(
    managers,
    targetFixture('completedTrip', buildAmount),
  ),
  'POST /v1/trips/:id/tip-refunds': allowOnly(
    managers,
    targetFixture('completedTrip', buildAmount),
  ),
  'GET /v1/credit-notes/:id/pdf': allowOnly(riderAndAgents, targetFixture('creditNote')),
};

export const bookingRules = {
  'POST /v1/bookings': allowOnly(
    [...riders, ...agents],
    sendBody(({ world }) => buildBookingBody(world, buildNewId())),
  ),
  'GET /v1/bookings': allowOnly(signedIn),
  'GET /v1/bookings/:id': allowOnly(partiesAndAgents, targetFixture('reservation')),
  'PUT /v1/bookings/:id': allowOnly(
    riderAndAgents,
    targetFixture('reservation', ({ world }) => buildBookingBody(world)),
  ),
  'GET /v1/bookings/:id/drivers': allowOnly(agents, targetFixture('reservation')),
  'POST /v1/bookings/:id/promise': allowOnly(
    agents,
    targetFixture('reservation', () => ({ driverId: null })),
  ),
  'POST /v1/bookings/:id/payment': allowOnly(
    riderAndAgents,
    targetFixture('reservation', () => ({ paymentMethod: 'driver' })),
  ),
  'POST /v1/bookings/:id/cancel': allowOnly(riderAndAgents, targetFixture('reservation')),
  'POST /v1/callers/lookup': allowOnly(
    agents,
    sendBody(() => ({ phone: guest.phone })),
  ),
  'GET /v1/snow-margin': allowOnly([...riders, ...agents]),
  'POST /v1/snow-margin': allowOnly(
    agents,
    sendBody(({ world }) => ({ snowMargin: { minutes: 45, lastDate: getDateInDays(world, 1) } })),
  ),
};
