import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { settle } from '@resort-taxi/test/phone/device.ts';
import { signedInPhone } from '@resort-taxi/test/phone/phone.ts';
import { refusal } from '@resort-taxi/test/phone/scripted-server.ts';
import { expect, test } from 'vitest';
import { Unreachable } from '../errors.ts';

const step = { params: { id: 't' }, body: {} };
const [ARRIVE, END] = ['POST /v1/trips/t/arrive', 'POST /v1/trips/t/end'];
const online = { body: { online: true } };
const fix = (n) => ({ lat: 50, lng: -123, at: new Date(n * 5000).toISOString() });
const lines = ({ server }) =>
  server.writes().map(({ line, body }) => (body.points ? `${line} ×${body.points.length}` : line));

test('writes made without signal outlast a restart and go in order, fixes batched', async () => {
  const phone = await signedInPhone();
  phone.server.signal = 'down';
  await phone.restart();
  for (let n = 0; n < 1200; n++) await phone.sync.outbox.addFixes([fix(n)]);
  await phone.sync.outbox.add(tripRoutes.end, step);
  await phone.restart();
  await phone.sync.outbox.addFixes([fix(1200)]);

  phone.server.signal = 'up';
  await phone.timers.pass(5000);

  const writes = phone.server.writes();
  expect(writes.map(({ line, body }) => body.points?.length ?? line)).toEqual([1000, 200, END, 1]);
  expect(writes.flatMap(({ body }) => body.points ?? [])).toEqual(
    Array.from({ length: 1201 }, (_, n) => fix(n)),
  );
  await phone.restart();
  expect(phone.server.writes()).toHaveLength(4);
});

test('nothing is sent before it is on the device', async () => {
  const phone = await signedInPhone();
  let finishSaving;
  phone.storage.set = () => new Promise((resolve) => (finishSaving = resolve));
  void phone.sync.outbox.add(tripRoutes.end, step);
  await settle();
  void phone.sync.outbox.flush();
  await settle();
  expect(lines(phone)).toEqual([]);
  finishSaving();
  await settle();
  expect(lines(phone)).toEqual([END]);
});

test('fixes go over the socket on screen, and over HTTP behind other apps', async () => {
  const phone = await signedInPhone();
  await phone.sync.outbox.addFixes([fix(0)]);
  await phone.sync.outbox.flush();
  phone.foreground.setState(false);
  await phone.sync.outbox.addFixes([fix(1)]);
  await Promise.all([phone.sync.outbox.flush(), phone.sync.outbox.flush()]);
  expect(lines(phone)).toEqual(['socket ×1', 'POST /v1/driver/positions ×1']);
});

test('a fix sent into a dead socket is sent again', async () => {
  const phone = await signedInPhone();
  phone.server.signal = 'dead';
  await phone.sync.outbox.addFixes([fix(0)]);
  await settle();
  phone.server.signal = 'up';
  await phone.timers.pass(10_000);
  expect(phone.server.writes().map(({ body }) => body.points)).toEqual([[fix(0)]]);
});

test('a write refused for good is set aside, shown until dismissed, and blocks nothing', async () => {
  const phone = await signedInPhone();
  phone.server.answers[ARRIVE] = () => refusal(409, 'too_far_from_pickup', { metres: 400 });
  const arrive = await phone.sync.outbox.add(tripRoutes.arrive, step);
  const end = await phone.sync.outbox.add(tripRoutes.end, step);
  await expect(arrive.result).rejects.toMatchObject({ status: 409, details: { metres: 400 } });
  await end.result;

  await phone.restart();
  expect(lines(phone)).toEqual([ARRIVE, END]);
  expect(phone.sync.outbox.state.getState()).toMatchObject({
    pending: [],
    refused: [{ refusal: { code: 'too_far_from_pickup' } }],
  });
  phone.sync.outbox.dismiss(arrive.id);
  await phone.restart();
  expect(phone.sync.outbox.state.getState().refused).toEqual([]);
});

test.each([
  ['a server error', () => refusal(500, 'server_error')],
  ['a rate limit', () => refusal(429, 'too_many_requests')],
  ['a hotel’s sign-in page', () => new Response('<h1>Welcome, guest</h1>')],
  ['a proxy’s own 404', () => new Response('No such upstream', { status: 404 })],
])('%s loses no write', async (_, answer) => {
  const phone = await signedInPhone();
  phone.server.answers[END] = answer;
  await phone.sync.outbox.add(tripRoutes.end, step);
  await phone.timers.pass(60_000);
  expect(phone.sync.outbox.state.getState().pending).toHaveLength(1);
  expect(lines(phone).length).toBeLessThan(30);

  delete phone.server.answers[END];
  await phone.timers.pass(5000);
  expect(phone.sync.outbox.state.getState()).toEqual({ pending: [], refused: [] });
});

test('writes outlast a 401 and go only under their author’s next session', async () => {
  const phone = await signedInPhone('driver1');
  phone.server.answers[END] = () => refusal(401, 'signed_out');
  await phone.sync.outbox.add(tripRoutes.end, step);
  await settle();
  expect(phone.sync.session.state.getState().user).toBeNull();

  delete phone.server.answers[END];
  await phone.restart();
  await phone.signIn('driver2');
  expect(phone.sync.outbox.state.getState().pending).toEqual([]);
  await phone.sync.session.signOut();
  await phone.signIn('driver1');
  expect(phone.server.writes().map(({ token }) => token)).toEqual(['driver1', 'driver1']);
  expect(phone.sync.outbox.state.getState().pending).toEqual([]);
});

test('a token store that throws loses no fix and signs nobody out', async () => {
  const phone = await signedInPhone();
  phone.tokens.isLocked = true;
  phone.foreground.setState(false);
  await phone.restart();
  await phone.sync.outbox.addFixes([fix(0), fix(1)]);
  await phone.timers.pass(60_000);
  expect(phone.sync.session.state.getState().user.id).toBe('driver1');
  expect(lines(phone)).toEqual([]);

  phone.tokens.isLocked = false;
  await phone.sync.outbox.flush();
  expect(lines(phone)).toEqual(['POST /v1/driver/positions ×2']);
});

test.each(['down', 'dead'])(
  'going online gives up after 10 s with the signal %s',
  async (signal) => {
    const phone = await signedInPhone();
    phone.server.signal = signal;
    let outcome;
    phone.sync.outbox.attempt(driverRoutes.setStatus, online).catch((error) => (outcome = error));
    await phone.timers.pass(9999);
    expect(outcome).toBeUndefined();
    await phone.timers.pass(1);
    expect(outcome).toBeInstanceOf(Unreachable);

    phone.server.signal = 'up';
    await phone.sync.outbox.add(tripRoutes.end, step);
    await phone.restart();
    expect(lines(phone)).toEqual([END]);
  },
);

test('going online waits its turn, and succeeds if the signal is back in time', async () => {
  const phone = await signedInPhone();
  phone.server.signal = 'down';
  await phone.sync.outbox.add(tripRoutes.end, step);
  await phone.timers.pass(60_000);
  const answer = phone.sync.outbox.attempt(driverRoutes.setStatus, online);
  await phone.timers.pass(3000);
  phone.server.signal = 'up';
  await phone.timers.pass(6000);
  await expect(answer).resolves.toEqual({});
  expect(lines(phone)).toEqual([END, 'PUT /v1/driver/status']);
});

test('a brief write’s refusal goes to whoever is waiting and is not kept', async () => {
  const phone = await signedInPhone();
  phone.server.answers['PUT /v1/driver/status'] = () => refusal(503, 'routing_unavailable');
  await expect(phone.sync.outbox.attempt(driverRoutes.setStatus, online)).rejects.toMatchObject({
    code: 'routing_unavailable',
  });
  await phone.restart();
  expect(phone.sync.outbox.state.getState()).toEqual({ pending: [], refused: [] });
});

test('an amended write is sent as amended, also after a restart', async () => {
  const phone = await signedInPhone();
  phone.server.signal = 'dead';
  const { id } = await phone.sync.outbox.add(tripRoutes.end, step);
  await phone.sync.outbox.amend(id, { body: { offline: true } });
  await settle();
  phone.sync.stop();
  phone.server.signal = 'up';
  await phone.restart();
  expect(phone.server.writes()).toMatchObject([{ line: END, body: { offline: true } }]);
});
