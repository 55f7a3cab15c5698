import { randomUUID } from 'node:crypto';
import { billingRoutes } from '@resort-taxi/domain/contract/billing.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { savedPlaceRoutes } from '@resort-taxi/domain/contract/saved-places.ts';
import { supportRoutes } from '@resort-taxi/domain/contract/support.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addTip, readBill } from '../support/billing.ts';
import { uploadDocument } from '../support/documents.ts';
import { about, cards, rideUntil } from '../support/rides.ts';
import { openThread, sendMessage } from '../support/threads.ts';
import { createFixtures } from './fixtures.ts';
import { startWorldWithRoutes } from './registered-routes.ts';
import { accessRules } from './rules/all-rules.ts';

// A repeated id returns the first result, which must never be another user's object.

const refusal = { code: expect.toBeOneOf(['id_taken', 'not_found']) };
let world, routes, fixtures, otherRider, otherTrip;

beforeAll(async () => {
  ({ world, routes } = await startWorldWithRoutes());
  fixtures = await createFixtures(world);
  otherRider = fixtures.actors.otherRider;
  otherTrip = (await rideUntil(world, 'completed', { rider: otherRider, card: cards.good })).trip;
  await fixtures.actors.otherDriver.call(driverRoutes.setStatus, { body: { online: true } });
});
afterAll(() => world.stop());

test.for([
  ['POST /v1/trips', 'id', 'openTrip', 'otherRider'],
  ['POST /v1/trips', 'id', 'hail', 'otherRider'],
  ['POST /v1/bookings', 'id', 'reservation', 'otherRider'],
  ['POST /v1/bookings', 'id', 'guestBooking', 'otherRider'],
  ['POST /v1/driver/hails', 'id', 'hail', 'otherDriver'],
  ['POST /v1/driver/hails', 'id', 'openTrip', 'otherDriver'],
  ['POST /v1/emergencies', 'id', 'emergency', 'driver'],
  ['POST /v1/emergencies', 'tripId', 'openTrip', 'otherRider'],
  ['POST /v1/support/threads', 'id', 'thread', 'otherRider'],
  ['POST /v1/support/threads', 'tripId', 'openTrip', 'otherDriver'],
])('%s refuses as `%s` a foreign %s from %s', async ([key, field, fixtureName, actorName]) => {
  const body = { ...accessRules[key].buildInput(fixtures).body, [field]: fixtures[fixtureName].id };

  await expect(fixtures.actors[actorName].call(routes.get(key), { body })).rejects.toMatchObject(
    refusal,
  );
});

test('a new search cannot take the id of another rider’s trip', async () => {
  const input = about(otherTrip, { id: fixtures.openTrip.id });

  await expect(otherRider.call(tripRoutes.searchAgain, input)).rejects.toMatchObject(refusal);
});

test('an upload cannot take the id of another driver’s document', async () => {
  const upload = uploadDocument(world, fixtures.actors.otherDriver, { id: fixtures.document.id });

  await expect(upload).rejects.toMatchObject(refusal);
});

test('a message cannot take the id of a message in another rider’s thread', async () => {
  const ownThread = await openThread(otherRider);

  await expect(
    sendMessage(otherRider, ownThread, 'Hello', fixtures.thread.id),
  ).rejects.toMatchObject(refusal);
});

test('a read marker cannot name a message in another rider’s thread', async () => {
  const input = about(await openThread(otherRider), { lastMessageId: fixtures.thread.id });

  await expect(otherRider.call(supportRoutes.markRead, input)).rejects.toMatchObject(refusal);
});

test('a tip cannot take the id of another rider’s payment', async () => {
  const { cardPayments } = await readBill(fixtures.actors.rider, fixtures.completedTrip);

  await expect(addTip(otherRider, otherTrip, 200, cardPayments[0].id)).rejects.toMatchObject(
    refusal,
  );
});

test('a tip that names another rider’s card goes on the caller’s own', async () => {
  const body = { id: randomUUID(), amountCents: 200, cardId: fixtures.card.id };

  const { cardPayments } = await otherRider.call(billingRoutes.tip, about(otherTrip, body));

  expect(cardPayments.at(-1)).toMatchObject({ purpose: 'tip', last4: cards.good.slice(-4) });
});

test('removing another rider’s saved place leaves it saved', async () => {
  await otherRider.call(savedPlaceRoutes.remove, about(fixtures.savedPlace));

  const { items } = await fixtures.actors.rider.call(savedPlaceRoutes.list);
  expect(items).toEqual([fixtures.savedPlace]);
});
