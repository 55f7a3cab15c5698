import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  acceptCurrentOffer,
  advanceToMinutesBefore,
  buildBookingBody,
  createBooking,
  skiVan,
} from '@resort-taxi/test/support/bookings.ts';
import { about, north, pickup } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

async function setUpPromise(world, driver, details = {}) {
  const [rider, agent] = [await world.rider(), await world.agent()];
  const booking = await createBooking(world, rider, details);
  await agent.call(bookingRoutes.promise, about(booking, { driverId: driver.id }));
  return { rider, agent, booking };
}

test('a promise is listed for the driver', async ({ world }) => {
  const driver = await world.driver();
  const { booking } = await setUpPromise(world, driver);
  expect((await driver.call(bookingRoutes.list)).items).toMatchObject([{ id: booking.id }]);
});

test('a promise gives the first offer to that driver, at any distance', async ({ world }) => {
  const position = north(pickup, 15_000);
  const promised = await world.driver({ at: position });
  const nearest = await world.driver({ at: pickup });
  const { booking } = await setUpPromise(world, promised);
  await advanceToMinutesBefore(world, booking, 35, [
    [promised, position],
    [nearest, pickup],
  ]);
  expect((await acceptCurrentOffer(promised)).bookingId).toBe(booking.id);
});

test('a promise falls back to another cab if that driver is offline', async ({ world }) => {
  const other = await world.driver({ at: pickup });
  const { booking } = await setUpPromise(world, await world.driver());
  await advanceToMinutesBefore(world, booking, 20, [[other, pickup]]);
  expect((await acceptCurrentOffer(other)).bookingId).toBe(booking.id);
});

test('a promise is refused for a cab that does not fit', async ({ world }) => {
  await world.driver({ cab: skiVan });
  await expect(
    setUpPromise(world, await world.driver(), { needs: { skis: true } }),
  ).rejects.toMatchObject({ code: 'driver_does_not_fit' });
});

test('a promise is withdrawn when new needs no longer fit the cab', async ({ world }) => {
  await world.driver({ cab: skiVan });
  const sedan = await world.driver();
  const { rider, booking } = await setUpPromise(world, sedan);
  await rider.call(
    bookingRoutes.update,
    about(booking, buildBookingBody(world, { needs: { skis: true } })),
  );
  const live = await sedan.connect({ after: 0 });
  expect((await live.next({ about: 'promise_withdrawn' })).alert).not.toBeNull();
});

test('a promise, once withdrawn, no longer tells the driver the pick-up', async ({ world }) => {
  await world.driver({ cab: skiVan });
  const sedan = await world.driver();
  const { rider, booking } = await setUpPromise(world, sedan);
  const body = buildBookingBody(world, { needs: { skis: true } });
  await rider.call(bookingRoutes.update, about(booking, body));
  const live = await sedan.connect({ after: 0 });
  const { alert } = await live.next({ about: 'promise_withdrawn' });
  expect(alert.body).not.toContain(body.pickup.label);
});
