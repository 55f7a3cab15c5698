import { maskedCallRoute } from '@resort-taxi/domain/contract/calls.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, pickup, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';
import { findCallee } from './find-callee.ts';

const COMPANY_PHONE = '+16045550199';
const RIDER_PHONE = '+16045550101';
const DRIVER_PHONE = '+16045550102';
const HOTEL_PHONE = '+16045550103';

async function acceptRide(world, { riderPhone = RIDER_PHONE, driverPhone = DRIVER_PHONE } = {}) {
  return rideUntil(world, 'accepted', {
    rider: await world.rider({ phone: riderPhone }),
    driver: await world.driver({ at: pickup, phone: driverPhone }),
  });
}

async function acceptGuestRide(world, driverPhone) {
  const ride = await acceptRide(world, { riderPhone: null, driverPhone });
  const { id, bookingId } = ride.trip;
  const guest = { riderId: null, guestName: 'Kim Lee', guestPhone: HOTEL_PHONE };
  await world.db.updateTable('bookings').set(guest).where('id', '=', bookingId).execute();
  await world.db.updateTable('trips').set({ riderId: null }).where('id', '=', id).execute();
  return ride;
}

test('rider and driver both receive only the company number', async ({ world }) => {
  const { rider, driver, trip } = await acceptRide(world);
  for (const caller of [rider, driver])
    expect(await caller.call(maskedCallRoute, about(trip))).toEqual({ number: COMPANY_PHONE });
});

test('a call to the company number connects to the other party', async ({ world }) => {
  await acceptRide(world);
  expect(await findCallee(world.context, RIDER_PHONE)).toBe(DRIVER_PHONE);
  expect(await findCallee(world.context, DRIVER_PHONE)).toBe(RIDER_PHONE);
});

test('calls stop connecting when the trip ends', async ({ world }) => {
  const { rider, driver, trip } = await acceptRide(world);
  await rider.call(tripRoutes.cancel, about(trip));
  expect(await findCallee(world.context, DRIVER_PHONE)).toBeNull();
  await expect(driver.call(maskedCallRoute, about(trip))).rejects.toMatchObject({
    code: 'trip_cancelled',
  });
});

test('a driver and a phone-booked guest reach each other', async ({ world }) => {
  const { driver, trip } = await acceptGuestRide(world, DRIVER_PHONE);
  expect(await driver.call(maskedCallRoute, about(trip))).toEqual({ number: COMPANY_PHONE });
  expect(await findCallee(world.context, DRIVER_PHONE)).toBe(HOTEL_PHONE);
  expect(await findCallee(world.context, HOTEL_PHONE)).toBe(DRIVER_PHONE);
});

test('a number with two active trips connects to neither driver', async ({ world }) => {
  await acceptGuestRide(world, DRIVER_PHONE);
  await acceptGuestRide(world, '+16045550104');
  expect(await findCallee(world.context, HOTEL_PHONE)).toBeNull();
});

test.for([
  ['phone_required', { riderPhone: null }],
  ['callee_unreachable', { riderPhone: null, driverPhone: null }],
])('a missing phone number is refused with %s', async ([code, phones], { world }) => {
  const { rider, trip } = await acceptRide(world, phones);
  await expect(rider.call(maskedCallRoute, about(trip))).rejects.toMatchObject({ code });
});

test('a call is refused without a call provider', async ({ world }) => {
  const { rider, trip } = await acceptRide(world);
  delete world.providers.calls;
  await expect(rider.call(maskedCallRoute, about(trip))).rejects.toMatchObject({
    code: 'calls_not_offered',
  });
});
