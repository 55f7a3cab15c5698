import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { DAY, MINUTE } from '@resort-taxi/domain/time.ts';
import { expect } from 'vitest';
import { test } from '../../support/api-test.ts';
import { createBooking, getTimeAfter, readBooking } from '../../support/bookings.ts';
import { createAcceptedDocument, createImage, uploadDocument } from '../../support/documents.ts';
import { about, pickup, rideUntil } from '../../support/rides.ts';
import { openThread } from '../../support/threads.ts';
import {
  deleteAccount,
  listAbsentTerms,
  MARKER,
  raiseAndClearEmergency,
  readBooks,
  readTable,
  scanDatabase,
} from './fixtures.ts';

const home = { lat: 50.100317, lng: -122.950419 };

async function createDriverWithHistory(world) {
  const agent = await world.agent();
  const driver = await world.driver({ name: 'Tobiah Wrenfield', phone: '+16049380188', at: home });
  const photo = await createImage().jpeg().toBuffer();
  await createAcceptedDocument(world, driver, { kind: 'photo', expiresOn: null, file: photo });
  await createAcceptedDocument(world, driver, { kind: 'licence' });
  await uploadDocument(world, driver, { kind: 'insurance' });
  await openThread(driver, { text: `My ${MARKER} shift` });

  const cancelled = await rideUntil(world, 'accepted', { driver });
  await raiseAndClearEmergency(driver, agent, cancelled.trip);
  await driver.call(tripRoutes.cancel, about(cancelled.trip, { reason: `${MARKER} migraine` }));
  const { rider, trip } = await rideUntil(world, 'completed', { driver });
  const terms = [
    'Wrenfield',
    driver.email,
    driver.phone,
    MARKER,
    String(home.lat),
    'driver-photos',
  ];
  return { agent, driver, rider, trip, terms };
}

test('no table holds a deleted driver’s personal data', async ({ world }) => {
  const { driver, terms } = await createDriverWithHistory(world);
  expect(await listAbsentTerms(world, terms)).toEqual([]);
  await deleteAccount(world, driver);
  expect(await scanDatabase(world, terms)).toEqual([]);
  expect(await readTable(world, 'fixes')).toEqual([]);
});

test('a deleted driver’s rider keeps the trip and its receipt', async ({ world }) => {
  const { driver, rider, trip } = await createDriverWithHistory(world);
  const books = await readBooks(world);
  await deleteAccount(world, driver);
  expect(await rider.call(tripRoutes.get, about(trip))).toMatchObject({
    pickup,
    driver: { name: '—', photoUrl: null },
  });
  expect(await readBooks(world)).toEqual(books);
});

test('the verification record is kept for a year, then erased', async ({ world }) => {
  const { agent, driver } = await createDriverWithHistory(world);
  const reason = 'Two speeding tickets';
  await agent.call(fleetRoutes.suspend, { params: { userId: driver.id }, body: { reason } });
  const recordTerms = [`"${driver.licenceNo}"`, reason];
  await deleteAccount(world, driver);

  await world.advance(365 * DAY);
  expect(await listAbsentTerms(world, recordTerms)).toEqual([]);
  expect(await readTable(world, 'driverDocuments')).toMatchObject([{ kind: 'licence' }]);

  await world.advance(2 * DAY);
  expect(await scanDatabase(world, recordTerms)).toEqual([]);
  expect(await readTable(world, 'driverDocuments')).toEqual([]);
});

test('a reservation promised to a deleted driver stays scheduled', async ({ world }) => {
  const [agent, rider, driver] = [await world.agent(), await world.rider(), await world.driver()];
  const pickupAt = getTimeAfter(world, (20 * DAY) / MINUTE);
  const booking = await createBooking(world, rider, { pickupAt });
  await agent.call(bookingRoutes.promise, about(booking, { driverId: driver.id }));
  await deleteAccount(world, driver);
  expect(await readBooking(agent, booking)).toMatchObject({
    status: 'scheduled',
    promisedDriver: null,
  });
});
