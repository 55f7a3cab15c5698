import { randomUUID } from 'node:crypto';
import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { startHailRoute } from '@resort-taxi/domain/contract/hails.ts';
import { stopRoutes } from '@resort-taxi/domain/contract/stops.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { FREE_CANCEL_SECONDS } from '@resort-taxi/domain/fare.ts';
import { OFFER_SECONDS } from '@resort-taxi/domain/trip.ts';
import { about, north } from '../../support/rides.ts';
import { driveTrip, endTrip, findCab, startTrip, waitForAcceptance } from '../driver-steps.ts';
import { allowRefusal } from '../network.ts';
import { cancelAsRider, passChallenges, requestTrip, searchAgain } from '../rider-steps.ts';
import { stand } from '../users.ts';
import { pollUntil } from './poll-until.ts';

const requestCab = async (ride) => findCab(ride, await requestTrip(ride));

/** A search can time out before its cancel arrives. */
const cancelSearch = (ride, trip) => allowRefusal(cancelAsRider(ride, trip), 'step_not_allowed');

export async function completeRide(ride) {
  return driveTrip(ride, await requestCab(ride));
}

/** Two devices of one rider request at once. The audit checks that the trips never overlap. */
export async function requestTwoRides(ride) {
  const requestOnce = () => allowRefusal(requestTrip(ride), 'trip_already_open');
  const trips = await Promise.all([requestOnce(), requestOnce()]);
  for (const trip of trips.filter(Boolean)) await cancelSearch(ride, trip);
}

export async function cancelDuringOffer(ride) {
  const trip = await requestTrip(ride);
  await Promise.all([
    waitForAcceptance(ride, OFFER_SECONDS),
    ride.clock.sleep(ride.random.integer(0, 10)).then(() => cancelSearch(ride, trip)),
  ]);
}

async function cancelAcceptedTrip(ride, delaySeconds) {
  const { trip } = await requestCab(ride);
  await ride.clock.sleep(delaySeconds);
  await cancelAsRider(ride, trip);
}

export const cancelBeforeFee = (ride) =>
  cancelAcceptedTrip(ride, ride.random.choice([20, FREE_CANCEL_SECONDS]));

export const cancelAfterFee = (ride) => cancelAcceptedTrip(ride, FREE_CANCEL_SECONDS + 1);

function waitForNoDriver(ride, trip) {
  const readTrip = () => ride.rider.call(tripRoutes.get, about(trip));
  return pollUntil(ride, readTrip, ({ status }) => status === 'no_driver');
}

/** The only cab with a ramp is offline, so the search fails. */
export async function abandonFailedSearch(ride) {
  return waitForNoDriver(ride, await requestTrip(ride, { needs: { wheelchair: true } }));
}

export async function joinWaitingList(ride) {
  const trip = await searchAgain(ride, await abandonFailedSearch(ride), { joinWaitlist: true });
  const { nextTripId } = await waitForNoDriver(ride, trip);
  if (!nextTripId) throw new Error(`The search of trip ${trip.id} was not renewed`);
  await cancelAsRider(ride, { id: nextTripId });
}

export async function searchAfterDriverCancel(ride) {
  const { driver, trip } = await requestCab(ride);
  await driver.call(tripRoutes.cancel, about(trip));
  ride.journal.expectRow('trips', { id: trip.id, cancelledBy: 'driver' });
  // The hold is released after 120 s, so this reuses it, races its release or needs a new one.
  await ride.clock.sleep(ride.random.choice([0, 120, 150]));
  await driveTrip(ride, await findCab(ride, await searchAgain(ride, trip)));
}

export async function replaceCab(ride) {
  const { trip } = await requestCab(ride);
  const id = randomUUID();
  await ride.agent.call(agentTripRoutes.redispatch, about(trip, { id }));
  ride.journal.expectRow('trips', { id: trip.id, cancelledBy: 'agent', nextTripId: id });
  await driveTrip(ride, await findCab(ride, { id }));
}

/** The fare is within the first hold, needs the extra hold too, or exceeds both. */
export async function changeDestination(ride) {
  const { driver, trip } = await startTrip(ride, await requestCab(ride));
  const place = { label: 'New destination', ...north(stand, 3500) };
  const changedTrip = await passChallenges(ride, () =>
    allowRefusal(
      ride.rider.call(stopRoutes.change, about(trip, { stop: 'dropoff', place })),
      // A retry that overtakes a stalled authorisation can release that hold.
      'concurrent_stop_change',
    ),
  );
  const currentTrip = changedTrip ?? (await driver.call(tripRoutes.get, about(trip)));
  await endTrip(ride, { driver, trip: currentTrip }, ride.random.choice([5, 12, 18]));
}

/** The driver may hold an offer, so the hail can race their Accept. */
export async function completeStreetHail(ride) {
  const { drivers, pickup, clock, random } = ride;
  async function startHail() {
    const freeDrivers = drivers.filter(({ meteredTripIds }) => meteredTripIds.size === 0);
    if (freeDrivers.length === 0) return null;
    const driver = random.choice(freeDrivers);
    const body = { id: randomUUID(), pickup, at: clock.now() };
    driver.meteredTripIds.add(body.id);
    const trip = await allowRefusal(driver.call(startHailRoute, { body }), 'driver_on_trip');
    if (!trip) driver.meteredTripIds.delete(body.id);
    return trip && { driver, trip };
  }
  await endTrip(ride, await pollUntil(ride, startHail, Boolean));
}
