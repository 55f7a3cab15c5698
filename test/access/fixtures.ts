import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { boardRoutes } from '@resort-taxi/domain/contract/board.ts';
import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import { startHailRoute } from '@resort-taxi/domain/contract/hails.ts';
import { noticeRoutes } from '@resort-taxi/domain/contract/notices.ts';
import { safetyRoutes } from '@resort-taxi/domain/contract/safety.ts';
import { savedPlaceRoutes } from '@resort-taxi/domain/contract/saved-places.ts';
import { sharingRoutes } from '@resort-taxi/domain/contract/sharing.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { issueCreditNote, saveCard } from '../support/billing.ts';
import { createBooking, getTimeAfter, guest } from '../support/bookings.ts';
import { createAcceptedDocument, createImage, uploadDocument } from '../support/documents.ts';
import { addPlace } from '../support/places.ts';
import { about, cards, pickup, rideUntil } from '../support/rides.ts';
import { openThread } from '../support/threads.ts';

export const buildNoticeBody = (world) => ({
  id: randomUUID(),
  audience: 'both',
  text: 'Highway 99 is closed',
  endsAt: getTimeAfter(world, 60),
});

async function createActors(world) {
  const actors = {
    anonymous: world.client(),
    signedOut: await world.agent(),
    rider: await world.rider({ card: cards.good, phone: '+16049380121' }),
    driver: await world.driver({ at: pickup, phone: '+16049380122' }),
    otherRider: await world.rider({ name: 'Other Rider', card: cards.good }),
    otherDriver: await world.driver({ name: 'Other Driver' }),
    suspendedDriver: await world.driver({ name: 'Suspended Driver' }),
    agent: await world.agent({ isManager: false }),
    manager: await world.agent(),
  };
  await actors.signedOut.call(accountRoutes.signOut);
  return actors;
}

async function createTrips(world, { rider, driver, manager }) {
  const hail = await driver.call(startHailRoute, { body: { id: randomUUID(), pickup } });
  await driver.call(tripRoutes.end, about(hail));

  const parties = { rider, driver, card: cards.good };
  const { trip: completedTrip } = await rideUntil(world, 'completed', parties);
  const { creditNotes } = await issueCreditNote(manager, completedTrip, 100);

  await world.advance(600);
  await driver.moveTo(pickup);
  const { trip: openTrip } = await rideUntil(world, 'accepted', parties);
  const { url } = await rider.call(sharingRoutes.createLink, about(openTrip));
  const shareToken = url.split('/').at(-1);
  return { hail, completedTrip, creditNote: creditNotes[0], openTrip, shareToken };
}

/** The guest's booking is promised to `suspendedDriver` just before the suspension. */
async function createBookings(world, { rider, driver, suspendedDriver, agent }) {
  const reservation = await createBooking(world, rider);
  const guestBooking = await createBooking(world, agent, { guest });
  await agent.call(bookingRoutes.promise, about(reservation, { driverId: driver.id }));
  await agent.call(bookingRoutes.promise, about(guestBooking, { driverId: suspendedDriver.id }));
  await agent.call(fleetRoutes.suspend, { params: { userId: suspendedDriver.id } });
  return { reservation, guestBooking };
}

/** One object of each kind. `actors.rider` and `actors.driver` own them. */
export async function createFixtures(world) {
  const actors = await createActors(world);
  const { rider, driver, agent } = actors;
  const trips = await createTrips(world, actors);
  const fixtures = {
    world,
    actors,
    ...trips,
    ...(await createBookings(world, actors)),
    card: await saveCard(rider, '5555555555554444'),
    thread: await openThread(rider, { tripId: trips.completedTrip.id }),
    document: await uploadDocument(world, driver),
    photo: await createAcceptedDocument(world, driver, {
      kind: 'photo',
      file: await createImage().jpeg().toBuffer(),
    }),
    savedPlace: await rider.call(
      savedPlaceRoutes.save,
      about({ id: randomUUID() }, { name: 'Home', place: pickup }),
    ),
    emergency: await rider.call(safetyRoutes.raiseEmergency, {
      body: { id: randomUUID(), tripId: trips.openTrip.id },
    }),
    attentionItem: (await agent.call(boardRoutes.listAttention)).items[0],
    place: await addPlace(agent),
    notice: await agent.call(noticeRoutes.post, { body: buildNoticeBody(world) }),
    // Targets of the routes that change an account, so that no actor's rights change.
    targetDriver: await world.driver({ name: 'Target Driver' }),
    targetAgent: await world.agent(),
  };
  await world.advance();
  return fixtures;
}
