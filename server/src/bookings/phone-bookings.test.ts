import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { sharingRoutes } from '@resort-taxi/domain/contract/sharing.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import { describe, expect } from 'vitest';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  acceptCurrentOffer,
  advanceAndSettle,
  createBooking,
  getTimeAfter,
  guest,
  listTexts,
  readBooking,
} from '@resort-taxi/test/support/bookings.ts';
import { about, dropoff, pickup } from '@resort-taxi/test/support/rides.ts';

const bookNow = (world, agent, details = {}) =>
  createBooking(world, agent, { guest, pickupAt: undefined, ...details });

describe('an agent’s booking', () => {
  test.for([0, -5])(
    'for %i minutes from now is dispatched in the response',
    async (minutes, { world }) => {
      const booking = await bookNow(world, await world.agent(), {
        pickupAt: getTimeAfter(world, minutes),
      });
      expect(booking).toMatchObject({ tripId: expect.any(String), tripStatus: 'requested' });
    },
  );

  test.for([
    ['guest_required', { guest: undefined }],
    ['invalid_guest_phone', { guest: { ...guest, phone: '938' } }],
    ['guest_pays_driver', { paymentMethod: 'card' }],
    ['pickup_in_past', { pickupAt: '2027-01-14T17:00:00Z' }],
  ])('is refused with %s', async ([code, details], { world }) => {
    await expect(bookNow(world, await world.agent(), details)).rejects.toMatchObject({ code });
  });

  test('creates no account for the caller', async ({ world }) => {
    await bookNow(world, await world.agent());
    expect(await world.db.selectFrom('users').select('role').execute()).toEqual([
      { role: 'agent' },
    ]);
  });

  test('is recorded in the audit log', async ({ world }) => {
    const agent = await world.agent();
    const { id } = await bookNow(world, agent);
    expect(await world.db.selectFrom('agentActions').selectAll().execute()).toMatchObject([
      { agentId: agent.id, action: 'create_booking', subjectId: id },
    ]);
  });

  test('can share its phone number with other open trips', async ({ world }) => {
    const agent = await world.agent();
    for (const name of ['Ms Tanaka', 'Mr Olsen'])
      await bookNow(world, agent, { guest: { ...guest, name } });
    expect((await agent.call(tripRoutes.list)).items).toMatchObject([
      { status: 'requested', rider: { name: 'Mr Olsen' } },
      { status: 'requested', rider: { name: 'Ms Tanaka' } },
    ]);
  });

  test('searches again by itself, since a caller cannot tap Retry', async ({ world }) => {
    const agent = await world.agent();
    const booking = await bookNow(world, agent);
    await advanceAndSettle(world, SEARCH_SECONDS);
    expect(await readBooking(agent, booking)).toMatchObject({
      tripStatus: 'requested',
      problem: 'no_driver',
    });
  });

  test('never shows the driver the caller’s number', async ({ world }) => {
    const [agent, driver] = [await world.agent(), await world.driver({ at: pickup })];
    const booking = await bookNow(world, agent);
    await agent.call(bookingRoutes.promise, about(booking, { driverId: driver.id }));
    await world.advance();
    const responses = [await readBooking(driver, booking), await acceptCurrentOffer(driver)];
    expect(JSON.stringify(responses)).not.toContain(guest.phone);
  });
});

describe('the caller’s texts', () => {
  test('carry a tracking link that works without an account', async ({ world }) => {
    await bookNow(world, await world.agent(), { guest: { ...guest, phone: '(604) 938-0111' } });
    await world.advance();
    const [, token] = listTexts(world, guest.phone)[0].match(/\/share\/(\w+)/);
    const shared = await world.client().call(sharingRoutes.getSharedTrip, { params: { token } });
    expect(shared.status).toBe('requested');
  });

  test('announce the arrival with the guest’s name and the plate', async ({ world }) => {
    const driver = await world.driver({ at: pickup });
    await bookNow(world, await world.agent());
    await world.advance();
    await driver.call(tripRoutes.arrive, about(await acceptCurrentOffer(driver)));
    await world.advance();
    expect(listTexts(world, guest.phone)).toContainEqual(
      expect.stringMatching(new RegExp(`has arrived.*Ms Tanaka.*${driver.plate}`, 's')),
    );
  });

  test('report a trip that an agent cancelled', async ({ world }) => {
    const agent = await world.agent();
    const { tripId } = await bookNow(world, agent);
    await agent.call(tripRoutes.cancel, { params: { id: tripId } });
    await world.advance();
    expect(listTexts(world, guest.phone)).toContainEqual(expect.stringContaining('cancelled'));
  });

  test('use the guest’s language', async ({ world }) => {
    await bookNow(world, await world.agent(), { guest: { ...guest, language: 'fr' } });
    await world.advance();
    expect(listTexts(world, guest.phone)).toEqual([
      expect.stringContaining('Votre taxi est réservé'),
    ]);
  });
});

describe('caller lookup', () => {
  const lookUpCaller = (agent, phone = '604 938 0111') =>
    agent.call(bookingRoutes.lookUpCaller, { body: { phone } });

  test('returns the name and the most frequent places first', async ({ world }) => {
    const agent = await world.agent();
    await bookNow(world, agent);
    await bookNow(world, agent);
    await world.advance(1);
    await bookNow(world, agent, { pickup: dropoff, dropoff: pickup });
    expect(await lookUpCaller(agent)).toMatchObject({
      name: guest.name,
      usualPlaces: { pickup: [pickup, dropoff], dropoff: [dropoff, pickup] },
    });
  });

  test('suggests no name for a hotel desk', async ({ world }) => {
    const agent = await world.agent();
    for (const name of ['Tanaka', 'Olsen', 'Roy'])
      await bookNow(world, agent, { guest: { ...guest, name } });
    expect((await lookUpCaller(agent)).name).toBeNull();
  });

  test('returns no phone for an incomplete number', async ({ world }) => {
    expect((await lookUpCaller(await world.agent(), '604 93')).phone).toBeNull();
  });
});

test.for(['helene', 'CÔTÉ'])(
  'a search for "%s" finds the guest Hélène Côté',
  async (search, { world }) => {
    const agent = await world.agent();
    const { id } = await createBooking(world, agent, { guest: { ...guest, name: 'Hélène Côté' } });
    expect((await agent.call(bookingRoutes.list, { query: { search } })).items).toMatchObject([
      { id },
    ]);
  },
);
