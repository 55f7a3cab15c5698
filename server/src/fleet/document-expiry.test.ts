import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { documentRoutes } from '@resort-taxi/domain/contract/documents.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { secondsBetween, townInstant } from '@resort-taxi/domain/time.ts';
import { expect } from 'vitest';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  createAcceptedDocument,
  getDateInDays,
  uploadDocument,
} from '@resort-taxi/test/support/documents.ts';
import { about, pickup, requestRide, rideUntil } from '@resort-taxi/test/support/rides.ts';

const goOnline = (driver) => driver.call(driverRoutes.setStatus, { body: { online: true } });

const getSecondsToMidnight = (world) =>
  secondsBetween(world.clock.now(), townInstant(getDateInDays(world, 1)));

const listOpenWarnings = (world) =>
  world.db
    .selectFrom('attentionItems')
    .select(['subjectId', 'userId'])
    .where('kind', '=', 'document_expiring')
    .where('clearedAt', 'is', null)
    .execute();

async function createInsuredDriver(world, { daysLeft }) {
  const driver = await world.driver({ at: pickup });
  const expiresOn = getDateInDays(world, daysLeft);
  const insurance = await createAcceptedDocument(world, driver, { kind: 'insurance', expiresOn });
  await world.advance();
  return { driver, insurance };
}

async function createUninsuredDriver(world) {
  const { driver } = await createInsuredDriver(world, { daysLeft: 0 });
  await world.advance(getSecondsToMidnight(world));
  return driver;
}

test('agents are warned from 30 days before the expiry date', async ({ world }) => {
  const { driver, insurance } = await createInsuredDriver(world, { daysLeft: 31 });
  await world.advance(getSecondsToMidnight(world) - 1);
  expect(await listOpenWarnings(world)).toEqual([]);
  await world.advance(1);
  expect(await listOpenWarnings(world)).toEqual([{ subjectId: insurance.id, userId: driver.id }]);
});

test('the driver is alerted to an expiring document', async ({ world }) => {
  const { driver } = await createInsuredDriver(world, { daysLeft: 30 });
  const { messages } = await driver.connect({ after: 0 });
  expect(messages.flatMap(({ alert }) => alert ?? [])).toMatchObject([
    { title: 'A document expires soon', href: '/documents/insurance' },
  ]);
});

test('an accepted renewal resolves the warning', async ({ world }) => {
  const { driver } = await createInsuredDriver(world, { daysLeft: 10 });
  await createAcceptedDocument(world, driver, { kind: 'insurance' });
  await world.advance();
  expect(await listOpenWarnings(world)).toEqual([]);
});

test('the documents_due filter lists drivers within the warning period', async ({ world }) => {
  const { driver } = await createInsuredDriver(world, { daysLeft: 30 });
  await createInsuredDriver(world, { daysLeft: 31 });
  const agent = await world.agent();
  const { items } = await agent.call(fleetRoutes.list, { query: { filter: 'documents_due' } });
  expect(items).toMatchObject([{ userId: driver.id }]);
});

test('the shift ends when the expiry date ends in town time', async ({ world }) => {
  const { driver } = await createInsuredDriver(world, { daysLeft: 0 });
  await world.advance(getSecondsToMidnight(world) - 1);
  expect((await driver.call(driverRoutes.status)).online).toBe(true);
  await world.advance(1);
  expect(await driver.call(driverRoutes.status)).toMatchObject({
    online: false,
    expiredDocuments: ['insurance'],
  });
});

test('going online is refused with the name of the expired document', async ({ world }) => {
  await expect(goOnline(await createUninsuredDriver(world))).rejects.toMatchObject({
    status: 403,
    message: 'Expired: Insurance. You can go online once dispatch accepts a renewal',
  });
});

test('a driver with an expired document gets no offer', async ({ world }) => {
  const driver = await createUninsuredDriver(world);
  await driver.moveTo(pickup);
  await requestRide(await world.rider());
  await world.advance();
  expect(await driver.call(dispatchRoutes.offer)).toEqual({ offer: null });
});

test('a renewal lifts the block only after an agent accepts it', async ({ world }) => {
  const driver = await createUninsuredDriver(world);
  const renewal = await uploadDocument(world, driver, { kind: 'insurance' });
  await expect(goOnline(driver)).rejects.toMatchObject({ code: 'documents_expired' });
  await (await world.agent()).call(documentRoutes.accept, { params: renewal });
  expect((await goOnline(driver)).online).toBe(true);
});

test('correcting the expiry date to a past date ends the shift', async ({ world }) => {
  const { driver, insurance } = await createInsuredDriver(world, { daysLeft: 200 });
  const body = { expiresOn: getDateInDays(world, -3) };
  await (await world.agent()).call(documentRoutes.accept, { params: insurance, body });
  await world.advance();
  expect((await driver.call(driverRoutes.status)).online).toBe(false);
});

test('a trip in progress at expiry can be completed', async ({ world }) => {
  const { driver } = await createInsuredDriver(world, { daysLeft: 0 });
  const { trip } = await rideUntil(world, 'in_progress', { driver });
  await world.advance(getSecondsToMidnight(world));
  expect((await driver.call(tripRoutes.end, about(trip))).status).toBe('completed');
});
