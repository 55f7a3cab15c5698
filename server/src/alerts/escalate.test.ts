import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { about, north, pickup, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { expect } from 'vitest';

const phone = '+16045550152';
const listPushTitles = (world) => world.providers.push.sent.map(({ alert }) => alert.title);

async function createRiderWithPush(world) {
  const rider = await world.rider({ phone });
  await rider.call(accountRoutes.setPushToken, { body: { token: 'ExponentPushToken[rider]' } });
  return rider;
}

async function acceptFrom3Km(world, rider) {
  return rideUntil(world, 'accepted', {
    rider,
    driver: await world.driver({ at: north(pickup, 3000) }),
  });
}

test('an alert that no app acknowledges is pushed, and not raised again on reconnect', async ({
  world,
}) => {
  const { rider } = await acceptFrom3Km(world, await createRiderWithPush(world));
  await world.advance(3);
  expect(listPushTitles(world)).toEqual(['Your driver is on the way']);
  const live = await rider.connect({ after: 0 });
  expect(await live.next({ status: 'accepted' })).toMatchObject({ alert: null });
});

test('an alert that an open app acknowledges is not pushed', async ({ world }) => {
  const { rider } = await acceptFrom3Km(world, await createRiderWithPush(world));
  const live = await rider.connect({ after: 0 });
  const { seq } = await live.next({ status: 'accepted' });
  live.send({ type: 'ack', seq });
  const inbox = world.db.selectFrom('inboxes').select('ackedSeq').where('userId', '=', rider.id);
  await expect.poll(() => inbox.executeTakeFirst()).toEqual({ ackedSeq: seq });
  await world.advance(3);
  expect(listPushTitles(world)).toEqual([]);
});

test('an arrival goes by text where the push token is dead, and overtaken alerts go nowhere', async ({
  world,
}) => {
  const rider = await createRiderWithPush(world);
  world.providers.push.uninstall('ExponentPushToken[rider]');
  const { driver } = await rideUntil(world, 'arrived', { rider });
  await world.advance(3);
  expect(world.providers.mailbox.to(phone)).toEqual([
    { channel: 'sms', text: `Your driver has arrived. White Toyota Prius, plate ${driver.plate}` },
  ]);
});

test('the two-minute alert goes out once, though the cab comes near twice', async ({ world }) => {
  const { driver, trip } = await acceptFrom3Km(world, await createRiderWithPush(world));
  for (const metres of [900, 2000, 800, 100]) {
    await world.advance(60);
    await driver.moveTo(north(pickup, metres));
    await world.advance();
  }
  await driver.call(tripRoutes.arrive, about(trip));
  await world.advance(3);
  expect(listPushTitles(world)).toEqual([
    'Your driver is on the way',
    'Your cab is 2 min away',
    'Your driver has arrived',
  ]);
  expect(world.providers.mailbox.to(phone)).toEqual([]);
});

test('an arrival goes by text, once, while the push service is down', async ({ world }) => {
  const rider = await createRiderWithPush(world);
  world.providers.push.send = () => Promise.reject(new Error('Service unavailable'));
  await rideUntil(world, 'arrived', { rider });
  await world.advance(3);
  await world.advance(60);
  expect(world.providers.mailbox.to(phone)).toMatchObject([
    { text: expect.stringContaining('Your driver has arrived') },
  ]);
});
