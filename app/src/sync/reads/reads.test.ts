import { cardRoutes } from '@resort-taxi/domain/contract/cards.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { EVERY_TOPIC } from '@resort-taxi/domain/contract/live.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { settle } from '@resort-taxi/test/phone/device.ts';
import { signedInPhone } from '@resort-taxi/test/phone/phone.ts';
import { sampleTrip, TRIP_ID } from '@resort-taxi/test/phone/sample-trip.ts';
import { expect, test } from 'vitest';

const byId = { params: { id: TRIP_ID } };
const CURRENT = 'GET /v1/trips/current';
const at = (second) => ({ lat: second, lng: 0, heading: null, at: `2027-01-15T12:00:${second}Z` });
const count = (server, wanted) => server.requests.filter(({ line }) => line === wanted).length;

/** Holds back the next answer to a request, and returns the way to let it go. */
function holdBack(server, line, answer) {
  const usual = server.answers[line];
  let release;
  server.answers[line] = () => {
    server.answers[line] = usual;
    return new Promise((resolve) => (release = resolve));
  };
  return () => (release(answer), settle());
}

test('a live message updates the trip with no request, and an older copy changes nothing', async () => {
  const { sync, server } = await signedInPhone('rider1');
  server.answers[`GET /v1/trips/${TRIP_ID}`] = () => sampleTrip();
  const seen = [];
  sync.reads.observe(tripRoutes.get, byId, ({ status }) => seen.push(status));
  await settle();
  server.queue({ type: 'trip_status', trip: sampleTrip({ version: 3, status: 'arrived' }) });
  server.queue({ type: 'trip_status', trip: sampleTrip({ version: 2, status: 'arriving' }) });
  expect(sync.reads.peek(tripRoutes.current, {}).trip.status).toBe('arrived');
  server.queue({ type: 'trip_status', trip: sampleTrip({ version: 4, status: 'cancelled' }) });
  await settle();

  expect(seen).toEqual(['accepted', 'arrived', 'cancelled']);
  expect(sync.reads.peek(tripRoutes.current, {})).toEqual({ trip: null });
  expect(count(server, `GET /v1/trips/${TRIP_ID}`)).toBe(1);
});

test('the cab never moves back, whichever message carries the older position', async () => {
  const { sync, server } = await signedInPhone('rider1');
  server.queue({ type: 'trip_status', trip: sampleTrip({ position: at(10) }) });
  server.tell({ type: 'position', tripId: TRIP_ID, etaSeconds: 60, ...at(30) });
  server.tell({ type: 'position', tripId: TRIP_ID, etaSeconds: 70, ...at(20) });
  expect(sync.reads.peek(tripRoutes.get, byId).etaSeconds).toBe(60);
  server.queue({ type: 'trip_status', trip: sampleTrip({ version: 2, position: at(25) }) });
  expect(sync.reads.peek(tripRoutes.get, byId).driver.position).toEqual(at(30));
});

test('a slow read cannot hide a trip that began meanwhile', async () => {
  const { sync, server } = await signedInPhone('rider1');
  server.answers[CURRENT] = () => ({ trip: sampleTrip() });
  const release = holdBack(server, CURRENT, { trip: null });
  sync.reads.observe(tripRoutes.current, {}, () => {});
  await settle();
  server.queue({ type: 'trip_status', trip: sampleTrip() });
  await release();
  expect(sync.reads.peek(tripRoutes.current, {}).trip.id).toBe(TRIP_ID);
});

test('changes that come during a read cause one more read', async () => {
  const { sync, server } = await signedInPhone('rider1');
  server.answers['GET /v1/cards'] = () => ({ items: ['new'] });
  const release = holdBack(server, 'GET /v1/cards', { items: [] });
  sync.reads.observe(cardRoutes.list, {}, () => {});
  await settle();
  for (const topic of ['cards', 'cards', 'config']) server.tell({ type: 'changed', topic });
  await release();
  expect(sync.reads.peek(cardRoutes.list, {})).toEqual({ items: ['new'] });
  expect(count(server, 'GET /v1/cards')).toBe(2);
});

test('what is on screen is read again after a reconnection', async () => {
  const { sync, server, timers } = await signedInPhone('rider1');
  sync.reads.observe(cardRoutes.list, {}, () => {});
  server.socket.close(1006);
  await timers.pass(500);
  expect(count(server, 'GET /v1/cards')).toBe(2);
});

test('a change to every topic repeats each observed read', async () => {
  const { sync, server } = await signedInPhone();
  sync.reads.observe(cardRoutes.list, {}, () => {});
  await settle();

  sync.reads.apply({ type: 'changed', topic: EVERY_TOPIC });
  await settle();

  expect(count(server, 'GET /v1/cards')).toBe(2);
});

test('an offer comes and goes with no request', async () => {
  const { sync, server } = await signedInPhone();
  server.queue({ type: 'offer', tripId: 'b', offer: { tripId: 'b' } });
  expect(sync.reads.peek(dispatchRoutes.offer, {})).toEqual({ offer: { tripId: 'b' } });
  server.queue({ type: 'offer_ended', tripId: 'b', offer: null });
  expect(sync.reads.peek(dispatchRoutes.offer, {})).toEqual({ offer: null });
  expect(count(server, 'GET /v1/driver/offer')).toBe(0);
});

test('the answer to a PUT stands for a read of the same address', async () => {
  const { sync, server } = await signedInPhone();
  server.answers['PUT /v1/driver/status'] = ({ body }) => body;
  await sync.reads.fetch(driverRoutes.status, {});
  await sync.outbox.attempt(driverRoutes.setStatus, { body: { online: true } });
  expect(sync.reads.peek(driverRoutes.status, {})).toEqual({ online: true });
});

test('the session, trip and opened receipts open with no signal, until sign-out', async () => {
  const phone = await signedInPhone('rider1');
  phone.server.answers[`GET /v1/trips/${TRIP_ID}/receipt`] = () => ({ totalCents: 2048 });
  await phone.sync.reads.fetch(tripRoutes.receipt, byId);
  phone.server.queue({ type: 'trip_status', trip: sampleTrip() });
  phone.server.signal = 'down';
  await phone.restart();
  expect(phone.sync.session.state.getState().user.id).toBe('rider1');
  expect(phone.sync.reads.peek(tripRoutes.current, {}).trip.id).toBe(TRIP_ID);
  expect(phone.sync.reads.peek(tripRoutes.receipt, byId)).toEqual({ totalCents: 2048 });

  await phone.sync.session.signOut();
  await settle();
  expect([...phone.storage.entries.keys()]).toEqual(['server-clock']);
  expect(phone.sync.reads.peek(tripRoutes.receipt, byId)).toBeUndefined();
});

test('an answer that comes after sign-out never reaches the next user', async () => {
  const phone = await signedInPhone('rider1');
  const release = holdBack(phone.server, CURRENT, { trip: sampleTrip() });
  phone.sync.reads.observe(tripRoutes.current, {}, () => {});
  await settle();
  await phone.sync.session.signOut();
  await phone.signIn('rider2');
  await release();
  expect(phone.sync.reads.peek(tripRoutes.get, byId)).toBeUndefined();
  expect([...phone.storage.entries.values()].join()).not.toContain('Fairmont');
});

test('what an agent reads stays off the device', async () => {
  const phone = await signedInPhone('agent1');
  phone.server.answers[`GET /v1/trips/${TRIP_ID}`] = () => sampleTrip();
  await phone.sync.reads.fetch(tripRoutes.get, byId);
  expect([...phone.storage.entries.values()].join()).not.toContain('Fairmont');
});
