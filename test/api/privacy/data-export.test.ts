import { privacyRoutes } from '@resort-taxi/domain/contract/privacy.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import { expect } from 'vitest';
import { test } from '../../support/api-test.ts';
import { createBooking, guest } from '../../support/bookings.ts';
import { samplePdf, uploadDocument } from '../../support/documents.ts';
import { createRiderWithHistory, MARKER } from './fixtures.ts';

test('a rider’s export holds their data from every feature', async ({ world }) => {
  const { rider, trip } = await createRiderWithHistory(world);
  const data = await rider.call(privacyRoutes.exportData);
  expect(data).toMatchObject({
    account: { name: rider.name, email: rider.email, phone: rider.phone },
    sessions: [{ hasPushToken: true }],
    cards: [{ last4: '4242' }],
    savedPlaces: [{ name: `${MARKER} home` }],
    supportMessages: [{ text: `My ${MARKER} goggles` }, { isFromAgent: true }],
    emergencies: [{ tripId: trip.id }],
    bookings: [
      { trips: [{ status: 'no_driver' }, { cancelReason: `Walked to ${MARKER}` }] },
      { trips: [{ ratingComment: `${MARKER} detour`, receipt: { totalCents: trip.totalCents } }] },
      { kind: 'reservation', trips: [] },
    ],
  });
  expect(data.bookings[1].trips[0].track).toHaveLength(121);
});

test('an export omits a phone booking, even one with the account’s number and name', async ({
  world,
}) => {
  await createBooking(world, await world.agent(), { guest });
  const rider = await world.rider({ phone: guest.phone, name: guest.name });
  expect((await rider.call(privacyRoutes.exportData)).bookings).toEqual([]);
});

test('a driver’s export holds their work but nothing that names a passenger', async ({ world }) => {
  const { driver, trip } = await createRiderWithHistory(world);
  await uploadDocument(world, driver);
  const data = await driver.call(privacyRoutes.exportData);
  expect(data).toMatchObject({
    driverProfiles: [{ licenceNo: driver.licenceNo }],
    shifts: [{ plate: driver.plate }],
    drivenTrips: [{ number: trip.number }],
    documents: [{ kind: 'licence', contentBase64: samplePdf.toString('base64') }],
  });
  expect(data.positions).toHaveLength(121);
  expect(JSON.stringify(data)).not.toMatch(new RegExp(`Quennell|${MARKER}`));
});

test('an export longer than one chunk has every position in order', async ({ world }) => {
  const driver = await world.driver();
  const points = Array.from({ length: 1000 }, (_, index) => ({
    lat: 50.1133,
    lng: -122.9542,
    at: addSeconds(world.clock.now(), index - 1000).toISOString(),
  }));
  await driver.upload(points);
  expect((await driver.call(privacyRoutes.exportData)).positions).toMatchObject(points);
});

test('the sixth export in an hour is refused', async ({ world }) => {
  const rider = await world.rider();
  for (let count = 0; count < 5; count++) await rider.call(privacyRoutes.exportData);
  await expect(rider.call(privacyRoutes.exportData)).rejects.toMatchObject({
    code: 'too_many_exports',
  });
});
