import { randomUUID } from 'node:crypto';
import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { startHailRoute } from '@resort-taxi/domain/contract/hails.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { bundledPlace } from '@resort-taxi/domain/places/bundled-places.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import { SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import { addTip, cancelWithFee, issueCreditNote } from '../../support/billing.ts';
import {
  advanceAndSettle,
  createBooking,
  getTimeAfter,
  guest,
  skiVan,
} from '../../support/bookings.ts';
import { about, cards, requestRide, rideUntil } from '../../support/rides.ts';
import { createDriver, createRider, longJourney } from './audit-data.ts';

function getStops(pickupLabel, dropoffLabel) {
  return { pickup: bundledPlace(pickupLabel), dropoff: bundledPlace(dropoffLabel) };
}

/** Takes ten minutes, because the server rejects a fix that implies an impossible speed. */
async function returnToPickup(world, driver) {
  world.clock.advance(10 * MINUTE);
  await driver.moveTo(longJourney.pickup);
}

/** A tipped and partly refunded card ride, a cash ride with a refund due, and an unpaid cancel fee. */
export async function seedPastTrips(world, manager) {
  const driver = await createDriver(world, { phone: '+16045550171' });
  const rider = await createRider(world, { phone: '+61491570156' });
  const cardRide = await rideUntil(world, 'completed', {
    ...longJourney,
    rider,
    driver,
    card: cards.good,
  });
  await addTip(rider, cardRide.trip, 2000);
  await issueCreditNote(manager, cardRide.trip, 500);

  await returnToPickup(world, driver);
  const cashRide = await rideUntil(world, 'completed', { driver });
  await issueCreditNote(manager, cashRide.trip, 300);

  await returnToPickup(world, driver);
  const cancelledRide = await cancelWithFee(world, { driver });
  await driver.call(driverRoutes.setStatus, { body: { online: false } });
  return {
    rider,
    driver,
    cardTrip: cardRide.trip,
    cashTrip: cashRide.trip,
    unpaidTrip: cancelledRide.trip,
  };
}

/** A guest's airport run, promised to `driver`, and a rider's pick-up beyond the match radius. */
export async function seedReservations(world, { manager, rider, driver }) {
  const airportRun = await createBooking(world, manager, {
    ...getStops('Four Seasons Private Residences', 'Abbotsford Airport (YXX)'),
    guest,
    needs: longJourney.needs,
    arriveBy: getTimeAfter(world, 20 * 60),
  });
  await manager.call(bookingRoutes.promise, about(airportRun, { driverId: driver.id }));
  await createBooking(world, rider, {
    pickup: { label: 'Pemberton Valley Lodge', lat: 50.3175, lng: -122.7977 },
  });
}

/**
 * One open trip of each kind, a free cab and a cab on a break. The waiting riders need the ski van,
 * which is busy. Returns `reportPositions`, which keeps the cabs from going silent.
 */
export async function seedLiveBoard(world, agent) {
  const cabs = [];
  async function addCab(name, placeLabel, cab) {
    const position = bundledPlace(placeLabel);
    const driver = await world.driver({ name, at: position, cab });
    cabs.push({ driver, position });
    return driver;
  }
  const reportPositions = () =>
    Promise.all(cabs.map(({ driver, position }) => driver.moveTo(position)));

  await rideUntil(world, 'in_progress', {
    ...getStops('Fairmont Chateau Whistler', 'Horseshoe Bay Ferry Terminal'),
    rider: await world.rider({ name: 'Jordan Park', phone: '+16045550142' }),
    driver: await addCab('Chris Romero', 'Fairmont Chateau Whistler', { ...skiVan, cabNumber: 7 }),
  });
  await createBooking(world, agent, {
    ...getStops('Pan Pacific Village Centre', 'Creekside Gondola'),
    guest,
    needs: { skis: true },
    pickupAt: getTimeAfter(world, 31),
  });
  await advanceAndSettle(world, 5 * MINUTE);

  const waitingRider = await world.rider({ name: 'Jamie Lee', phone: '+16045550152' });
  const failedSearch = await requestRide(waitingRider, { needs: { skis: true } });
  await advanceAndSettle(world, SEARCH_SECONDS);
  await waitingRider.call(
    tripRoutes.searchAgain,
    about(failedSearch, { id: randomUUID(), joinWaitlist: true }),
  );

  await rideUntil(world, 'accepted', {
    ...getStops('Four Seasons Private Residences', 'Function Junction Industrial Park'),
    rider: await createRider(world, { phone: '+61491570156', wantsBoardingCode: true }),
    driver: await addCab('Harjinderpal Singh Dhaliwal', 'Alpine Way', { cabNumber: 112 }),
  });
  await rideUntil(world, 'arrived', {
    ...getStops('Nita Lake Lodge', 'Meadow Park Sports Centre'),
    driver: await addCab('Lee Wong', 'Nita Lake Lodge', { cabNumber: 5 }),
  });
  const hailedDriver = await addCab('Dana Fox', 'Highway 99 at Village Gate', { cabNumber: 2 });
  await hailedDriver.call(startHailRoute, {
    body: { id: randomUUID(), pickup: bundledPlace('Highway 99 at Village Gate') },
  });
  const restingDriver = await addCab('Kai Ueda', 'Meadow Lane', { cabNumber: 10 });
  await restingDriver.call(driverRoutes.setStatus, { body: { online: true, onBreak: true } });
  await addCab('Ari Zand', 'Creekside Gondola', { cabNumber: 3 });
  await reportPositions();
  return { waitingRider, reportPositions };
}
