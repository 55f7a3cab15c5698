import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { about } from '../support/rides.ts';
import { acceptBaseTrip, offerBaseTrip, startPhone } from './connected-phone.ts';

// Each party taps before hearing of the other's tap. The loser's signal is cut to fix the order.

async function addRiderPhone(world, ride) {
  const riderPhone = await startPhone(world, ride.rider);
  const cancelRide = () =>
    riderPhone.sync.outbox.add(tripRoutes.cancel, about(ride.trip, { agreedFeeCents: 0 }));
  const getShownStatuses = () => ({
    rider: riderPhone.getCachedTrip(ride.trip)?.status,
    driver: ride.cab.getJobTrip()?.status,
  });
  return { ...ride, riderPhone, cancelRide, getShownStatuses };
}

async function arriveAtPickup(world) {
  const ride = await acceptBaseTrip(world);
  await ride.cab.shift.steps.arrive();
  await ride.cab.waitUntilSynced();
  return addRiderPhone(world, ride);
}

test('Cancel beats Accept: the driver is left with no offer and no trip', async ({ world }) => {
  const ride = await addRiderPhone(world, await offerBaseTrip(world));
  const { cab, riderPhone } = ride;
  await ride.cancelRide();
  await riderPhone.waitUntilSynced();

  await expect(ride.acceptOffer()).rejects.toMatchObject({ status: 409 });

  await expect.poll(() => cab.sync.reads.peek(dispatchRoutes.offer, {})).toEqual({ offer: null });
  expect(ride.getShownStatuses()).toEqual({ rider: 'cancelled', driver: undefined });
});

test('Accept beats Cancel: both phones end up showing the cancellation', async ({ world }) => {
  const ride = await addRiderPhone(world, await offerBaseTrip(world));
  ride.riderPhone.cutSignal();
  await ride.cancelRide();
  await ride.acceptOffer();

  await ride.riderPhone.restoreSignal();

  await expect.poll(ride.getShownStatuses).toEqual({ rider: 'cancelled', driver: 'cancelled' });
});

test('Cancel beats Start: the driver’s meter stops and the refusal is shown', async ({ world }) => {
  const { cab, riderPhone, cancelRide, getShownStatuses } = await arriveAtPickup(world);
  cab.cutSignal();
  await cab.shift.steps.start();
  await cancelRide();
  await riderPhone.waitUntilSynced();

  await cab.restoreSignal();

  await expect.poll(getShownStatuses).toEqual({ rider: 'cancelled', driver: 'cancelled' });
  expect(cab.getOutbox().refused).toMatchObject([{ path: tripRoutes.start.path }]);
});

test('Start beats Cancel: the ride goes on and the rider sees the refusal', async ({ world }) => {
  const { cab, riderPhone, cancelRide, getShownStatuses } = await arriveAtPickup(world);
  riderPhone.cutSignal();
  await cancelRide();
  await cab.shift.steps.start();
  await cab.waitUntilSynced();

  await riderPhone.restoreSignal();

  await expect.poll(getShownStatuses).toEqual({ rider: 'in_progress', driver: 'in_progress' });
  expect(riderPhone.getOutbox().refused).toMatchObject([{ path: tripRoutes.cancel.path }]);
});
