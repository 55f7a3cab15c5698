import { randomUUID } from 'node:crypto';
import { guest } from '../../support/bookings.ts';
import { cards, pickup } from '../../support/rides.ts';
import {
  agents,
  allowOnly,
  customers,
  everyone,
  riderAndAgents,
  riders,
  signedIn,
  targetFixture,
  sendBody,
} from './rule.ts';

const contact = 'new.rider@example.com';
const phone = '+16049380123';
const code = '000000';

export const accountRules = {
  'POST /v1/auth/code': allowOnly(
    everyone,
    sendBody(() => ({ contact })),
  ),
  'POST /v1/auth/session': allowOnly(
    everyone,
    sendBody(() => ({ contact, code })),
  ),
  'GET /v1/me': allowOnly(signedIn),
  'PATCH /v1/me': allowOnly(signedIn),
  'PUT /v1/me/push-token': allowOnly(
    signedIn,
    sendBody(() => ({ token: randomUUID() })),
  ),
  'POST /v1/me/phone/code': allowOnly(
    signedIn,
    sendBody(() => ({ phone })),
  ),
  'PUT /v1/me/phone': allowOnly(
    signedIn,
    sendBody(() => ({ phone, code })),
  ),
  'GET /v1/me/unpaid': allowOnly(riders),

  'GET /v1/me/data.json': allowOnly(signedIn),
  'POST /v1/me/deletion': allowOnly(signedIn),
  'GET /v1/deletions': allowOnly(agents),
  'DELETE /v1/me/deletion': allowOnly(signedIn),
  'POST /v1/guests/erase': allowOnly(
    agents,
    sendBody(() => guest),
  ),

  'GET /v1/cards': allowOnly(riders),
  'POST /v1/cards/setup': allowOnly(riders),
  'POST /v1/cards': allowOnly(
    riders,
    sendBody(() => ({ token: cards.good })),
  ),
  'POST /v1/cards/:id/default': allowOnly(['rider'], targetFixture('card')),
  'DELETE /v1/cards/:id': allowOnly(['rider'], targetFixture('card')),

  'GET /v1/saved-places': allowOnly(riders),
  'PUT /v1/saved-places/:id': allowOnly(
    ['rider'],
    targetFixture('savedPlace', () => ({ name: 'Chalet', place: pickup })),
  ),
  // Succeeds for any id. client-ids.test.ts checks that it spares another rider's place.
  'DELETE /v1/saved-places/:id': allowOnly(riders, targetFixture('savedPlace')),

  'POST /v1/support/threads': allowOnly(
    customers,
    sendBody(() => ({ id: randomUUID(), category: 'other', text: 'Hello' })),
  ),
  'GET /v1/support/threads': allowOnly(signedIn),
  'GET /v1/support/threads/:id': allowOnly(riderAndAgents, targetFixture('thread')),
  'POST /v1/support/threads/:id/messages': allowOnly(
    riderAndAgents,
    targetFixture('thread', () => ({ id: randomUUID(), text: 'Hello' })),
  ),
  'POST /v1/support/threads/:id/read': allowOnly(
    ['rider'],
    targetFixture('thread', ({ thread }) => ({ lastMessageId: thread.id })),
  ),
  'POST /v1/support/threads/:id/close': allowOnly(agents, targetFixture('thread')),
  'GET /v1/support/unread': allowOnly(customers),
  'GET /v1/support/unanswered': allowOnly(agents),

  'POST /v1/emergencies': allowOnly(
    customers,
    sendBody(() => ({ id: randomUUID(), position: pickup })),
  ),
  'GET /v1/emergencies/:id': allowOnly(riderAndAgents, targetFixture('emergency')),
};
