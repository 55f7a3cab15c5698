import { privacyRoutes } from '@resort-taxi/domain/contract/privacy.ts';
import { expect } from 'vitest';
import { test } from '../../support/api-test.ts';
import { createBooking, guest, readBooking } from '../../support/bookings.ts';
import { pickup } from '../../support/rides.ts';
import {
  completeGuestRide,
  listAbsentTerms,
  MARKER,
  readBooks,
  routeTerms,
  scanDatabase,
} from './fixtures.ts';

const eraseGuest = (agent, body) => agent.call(privacyRoutes.eraseGuest, { body });

async function createAgentWithGuestRide(world) {
  const agent = await world.agent({ isManager: false });
  await completeGuestRide(world, agent, await world.driver({ at: pickup }));
  return agent;
}

test('no table holds an erased guest’s personal data', async ({ world }) => {
  const agent = await createAgentWithGuestRide(world);
  const terms = ['Tanaka', guest.phone, MARKER, ...routeTerms];
  expect(await listAbsentTerms(world, terms)).toEqual([]);
  expect(await eraseGuest(agent, { phone: '(604) 938-0111' })).toEqual({ bookingCount: 1 });
  expect(await scanDatabase(world, terms)).toEqual([]);
});

test('erasing a guest leaves the books unchanged', async ({ world }) => {
  const agent = await createAgentWithGuestRide(world);
  const books = await readBooks(world);
  await eraseGuest(agent, { phone: guest.phone });
  expect(await readBooks(world)).toEqual(books);
});

test('a name limits the erasure to one guest of a shared number', async ({ world }) => {
  const agent = await createAgentWithGuestRide(world);
  const otherBooking = await createBooking(world, agent, {
    guest: { ...guest, name: 'Mr Okafor' },
  });
  await eraseGuest(agent, { phone: guest.phone, name: 'ms TANAKA' });
  expect(await scanDatabase(world, ['Tanaka'])).toEqual([]);
  expect(await readBooking(agent, otherBooking)).toEqual(otherBooking);
});

test('a guest with an open booking is not erased', async ({ world }) => {
  const agent = await world.agent();
  await createBooking(world, agent, { guest });
  await expect(eraseGuest(agent, { phone: guest.phone })).rejects.toMatchObject({
    code: 'guest_has_open_booking',
  });
});

test('an unknown or invalid number is refused', async ({ world }) => {
  const agent = await world.agent();
  for (const phone of [guest.phone, 'front desk']) {
    await expect(eraseGuest(agent, { phone })).rejects.toMatchObject({ code: 'guest_not_found' });
  }
});
