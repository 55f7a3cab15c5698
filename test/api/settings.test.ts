import { configRoute } from '@resort-taxi/domain/contract/config.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { quoteRoute } from '@resort-taxi/domain/contract/quotes.ts';
import { settingsRoutes } from '@resort-taxi/domain/contract/settings.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { defaultTariff } from '@resort-taxi/domain/fare.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import {
  about,
  baseTrack,
  cards,
  dropoff,
  north,
  pickup,
  requestRide,
  rideUntil,
  routerOf,
} from '../support/rides.ts';

const winterTariff = { ...defaultTariff, perKmCents: 300 };
const winterChange = { fareConfig: winterTariff, reason: 'Winter rates' };
const company = { name: 'Peak Cabs', gstNumber: '987654321 RT0002', phone: '+16049320199' };

const updateSettings = (agent, body) => agent.call(settingsRoutes.update, { body });
const listTariffChanges = (agent, query = {}) =>
  agent.call(settingsRoutes.listTariffChanges, { query });

test('a new tariff prices the next quote', async ({ world }) => {
  world.providers.routing = routerOf(5, 10);
  await updateSettings(await world.agent(), winterChange);
  const rider = await world.rider();
  const quote = await rider.call(quoteRoute, { body: { pickup, dropoff } });
  expect(quote.fareCents).toBe(400 + 1500 + 450);
});

test('a trip under way keeps its tariff', async ({ world }) => {
  world.providers.routing = routerOf(5, 10);
  const { rider, driver, trip } = await rideUntil(world, 'in_progress');
  await updateSettings(await world.agent(), winterChange);

  world.clock.advance(600);
  await driver.upload(baseTrack(trip.startedAt));
  await driver.call(tripRoutes.end, about(trip));
  expect(await rider.call(tripRoutes.receipt, about(trip))).toMatchObject({ totalCents: 2048 });
});

test('the history records who changed the tariff, when and why', async ({ world }) => {
  const manager = await world.agent();
  await updateSettings(manager, winterChange);
  expect((await listTariffChanges(manager)).items).toMatchObject([
    {
      tariff: winterTariff,
      previousTariff: defaultTariff,
      reason: 'Winter rates',
      changedByName: manager.name,
      changedAt: world.clock.now().toISOString(),
    },
  ]);
});

test('repeats and other settings add nothing to the tariff history', async ({ world }) => {
  const manager = await world.agent();
  await updateSettings(manager, winterChange);
  await updateSettings(manager, winterChange);
  await updateSettings(manager, { matchRadiusKm: 15 });
  expect((await listTariffChanges(manager)).items).toHaveLength(1);
});

test('the history is paged newest first', async ({ world }) => {
  const manager = await world.agent();
  await updateSettings(manager, winterChange);
  await updateSettings(manager, { fareConfig: defaultTariff, reason: 'Spring rates' });
  const firstPage = await listTariffChanges(manager, { limit: 1 });
  const secondPage = await listTariffChanges(manager, { limit: 1, cursor: firstPage.next });
  expect(firstPage.items).toMatchObject([{ reason: 'Spring rates' }]);
  expect(secondPage).toMatchObject({ items: [{ reason: 'Winter rates' }], next: null });
});

test('concurrent changes to different settings are all kept', async ({ world }) => {
  const manager = await world.agent();
  const changes = [winterChange, { matchRadiusKm: 15 }, { company }];
  await Promise.all(changes.map((change) => updateSettings(manager, change)));
  expect(await manager.call(configRoute)).toMatchObject({
    fareConfig: winterTariff,
    matchRadiusKm: 15,
    company,
  });
});

test('a change is announced to connected riders', async ({ world }) => {
  const socket = await (await world.rider()).connect();
  await updateSettings(await world.agent(), winterChange);
  expect(await socket.next({ type: 'changed' })).toMatchObject({ topic: 'config' });
});

test('a wider match radius reaches a more distant cab', async ({ world }) => {
  await updateSettings(await world.agent(), { matchRadiusKm: 15 });
  const driver = await world.driver({ at: north(pickup, 12_000) });
  const trip = await requestRide(await world.rider());
  await world.advance();
  expect(await driver.call(dispatchRoutes.offer)).toMatchObject({ offer: { tripId: trip.id } });
});

test('a payment method that is off is refused', async ({ world }) => {
  const rider = await world.rider({ card: cards.good });
  await updateSettings(await world.agent(), { paymentMethods: ['driver'] });
  await expect(requestRide(rider, { paymentMethod: 'card' })).rejects.toMatchObject({
    code: 'payment_method_off',
  });
});

test('cards cannot be turned on without a payment provider', async ({ world }) => {
  world.providers.payments = undefined;
  const updating = updateSettings(await world.agent(), { paymentMethods: ['card'] });
  await expect(updating).rejects.toMatchObject({ code: 'no_payment_provider' });
});

test('the GST number and phone are normalised', async ({ world }) => {
  const typed = { ...company, gstNumber: '98765 4321 rt 0002', phone: '(604) 932-0199' };
  const config = await updateSettings(await world.agent(), { company: typed });
  expect(config.company).toEqual(company);
});

test('a receipt keeps the company details that it was issued with', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'completed');
  await updateSettings(await world.agent(), { company });
  expect(await rider.call(tripRoutes.receipt, about(trip))).toMatchObject({
    companyName: 'Resort Taxi',
  });
});

test.for([
  ['a tariff without a reason', { fareConfig: winterTariff }, 'tariff_reason_required'],
  ['no payment method', { paymentMethods: [] }, 'invalid_request'],
  ['a short GST number', { company: { ...company, gstNumber: '12345' } }, 'invalid_request'],
  ['a short phone number', { company: { ...company, phone: '932' } }, 'invalid_company_phone'],
])('%s is refused', async ([, change, code], { world }) => {
  await expect(updateSettings(await world.agent(), change)).rejects.toMatchObject({ code });
});

test('an agent who is not a manager cannot change settings', async ({ world }) => {
  const agent = await world.agent({ isManager: false });
  await expect(updateSettings(agent, winterChange)).rejects.toMatchObject({ status: 403 });
});
