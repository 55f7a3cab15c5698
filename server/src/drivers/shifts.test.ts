import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { boardRoutes } from '@resort-taxi/domain/contract/board.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, getOffer, north, pickup, requestRide } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';
import { openSession } from '../accounts/sessions.ts';

const setStatus = (driver, body) => driver.call(driverRoutes.setStatus, { body });
const startBreak = (driver) => setStatus(driver, { online: true, onBreak: true });

test('a break continues the shift', async ({ world }) => {
  const onlineSince = world.clock.now().toISOString();
  const driver = await world.driver({ at: pickup });
  await world.advance(60);
  const breakStartedAt = world.clock.now().toISOString();
  expect(await startBreak(driver)).toMatchObject({ online: true, onlineSince, breakStartedAt });
});

test('a waiting trip is offered only after the break ends', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  await startBreak(driver);
  const trip = await requestRide(await world.rider());
  await world.advance();
  expect(await getOffer(driver)).toBeNull();

  await setStatus(driver, { online: true });
  await world.advance();
  expect(await getOffer(driver)).toMatchObject({ tripId: trip.id });
});

test('a cab on a break is not on the rider’s map', async ({ world }) => {
  await startBreak(await world.driver({ at: pickup }));
  const rider = await world.rider();
  expect((await rider.call(dispatchRoutes.nearbyCabs, { query: pickup })).items).toEqual([]);
});

test('starting a break passes the open offer to the next driver', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  const nextDriver = await world.driver({ at: north(pickup, 2000) });
  const trip = await requestRide(await world.rider());
  await world.advance();
  await startBreak(driver);
  expect((await driver.send(dispatchRoutes.accept, about(trip))).status).toBe(409);
  await world.advance();
  expect(await getOffer(nextDriver)).toMatchObject({ tripId: trip.id });
});

test('going offline ends the break', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  await startBreak(driver);
  expect((await setStatus(driver, { online: false })).breakStartedAt).toBeNull();
});

test('signing out of the last session ends the shift', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  await driver.call(accountRoutes.signOut);
  await world.advance();
  const agent = await world.agent();
  expect((await agent.call(boardRoutes.get)).cabs).toEqual([]);
});

test('signing out on a second device continues the shift', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  const browser = world.client(await openSession(world.context, driver));
  await browser.call(accountRoutes.signOut);
  await world.advance();
  expect((await driver.call(driverRoutes.status)).online).toBe(true);
});
