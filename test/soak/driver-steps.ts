import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { uploadPositionsRoute } from '@resort-taxi/domain/contract/tracking.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { defaultTariff, tripFare } from '@resort-taxi/domain/fare.ts';
import { readMeter } from '@resort-taxi/domain/meter/read-meter.ts';
import { addSeconds, HOUR, secondsBetween } from '@resort-taxi/domain/time.ts';
import { SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import { about, north } from '../support/rides.ts';
import { allowRefusal } from './network.ts';
import { searchAgain } from './rider-steps.ts';
import { stand } from './users.ts';

const DECLINE_PROBABILITY = 0.08;
const FIX_INTERVAL_SECONDS = 10;
const METRES_PER_FIX = 250;

/** Returns the trip if the driver accepted it in time. */
async function answerOffer({ drivers, random, journal }, offer) {
  const driver = drivers.find(({ id }) => id === offer.driverId);
  const input = about({ id: offer.tripId });
  if (random.bernoulli(DECLINE_PROBABILITY)) {
    await driver.call(dispatchRoutes.decline, input);
    return null;
  }
  const trip = await allowRefusal(driver.call(dispatchRoutes.accept, input), 'offer_ended');
  if (!trip) return null;
  journal.expectRow('trips', { id: trip.id, driverId: driver.id });
  return { driver, trip };
}

/** Answers the ride's offers until one is accepted. Returns `{driver, trip}`, or null on timeout. */
export async function waitForAcceptance(ride, timeoutSeconds) {
  const { clock, offersByPickup, pickup } = ride;
  const deadline = addSeconds(clock.now(), timeoutSeconds);
  while (clock.now() < deadline) {
    await clock.sleep();
    const offer = offersByPickup.get(pickup.label);
    if (!offer || ride.answeredOfferIds.has(offer.id)) continue;
    ride.answeredOfferIds.add(offer.id);
    const assignment = await answerOffer(ride, offer);
    if (assignment) return assignment;
  }
  return null;
}

/** Finds a cab for a rider's trip, searching again whenever a search fails. */
export async function findCab(ride, trip) {
  const deadline = addSeconds(ride.clock.now(), 2 * HOUR);
  while (ride.clock.now() < deadline) {
    const assignment = await waitForAcceptance(ride, SEARCH_SECONDS);
    if (assignment) return assignment;
    trip = await ride.rider.call(tripRoutes.get, about(trip));
    if (trip.status === 'no_driver') trip = await searchAgain(ride, trip);
  }
  throw new Error(`Trip ${trip.id} found no cab within two hours`);
}

/** Finds a cab for a reservation or a phone booking, whose searches the server renews. */
export async function findBookedCab(ride) {
  const assignment = await waitForAcceptance(ride, 2 * HOUR);
  if (!assignment) throw new Error('The booking found no cab within two hours');
  return assignment;
}

export async function startTrip({ clock }, { driver, trip }) {
  await driver.call(tripRoutes.arrive, about(trip, { at: clock.now() }));
  driver.meteredTripIds.add(trip.id);
  return { driver, trip: await driver.call(tripRoutes.start, about(trip, { at: clock.now() })) };
}

/** Drives north for `legFixCount` fixes and back, so that the cab ends at the stand. */
function buildTrack(startedAt, legFixCount) {
  return Array.from({ length: 2 * legFixCount + 1 }, (_, index) => ({
    ...north(stand, (legFixCount - Math.abs(legFixCount - index)) * METRES_PER_FIX),
    at: Date.parse(startedAt) + index * FIX_INTERVAL_SECONDS * 1000,
  }));
}

/** Drives and ends a started trip. Its receipt must equal the fare on the driver's own meter. */
export async function endTrip(ride, { driver, trip }, legFixCount = ride.random.integer(3, 9)) {
  const { clock, journal } = ride;
  const track = buildTrack(trip.startedAt, legFixCount);
  const endedAt = new Date(track.at(-1).at);
  await clock.sleep(secondsBetween(clock.now(), endedAt));

  const points = track.map((fix) => ({ ...fix, at: new Date(fix.at) }));
  await driver.call(uploadPositionsRoute, { body: { points } });
  driver.meteredTripIds.delete(trip.id);
  const endedTrip = await driver.call(tripRoutes.end, about(trip, { at: endedAt }));

  const startedAt = new Date(trip.startedAt);
  const drive = { metres: readMeter(track).metres, seconds: secondsBetween(startedAt, endedAt) };
  const { distanceKm, totalCents } = tripFare(defaultTariff, drive, trip.capCents);
  journal.expectRow('trips', { id: trip.id, status: 'completed', startedAt, endedAt });
  journal.expectRow('receipts', { tripId: trip.id, distanceKm, totalCents });
  return endedTrip;
}

export async function driveTrip(ride, assignment) {
  return endTrip(ride, await startTrip(ride, assignment));
}
