import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { boardRoutes } from '@resort-taxi/domain/contract/board.ts';
import { privacyRoutes } from '@resort-taxi/domain/contract/privacy.ts';
import { safetyRoutes } from '@resort-taxi/domain/contract/safety.ts';
import { savedPlaceRoutes } from '@resort-taxi/domain/contract/saved-places.ts';
import { sharingRoutes } from '@resort-taxi/domain/contract/sharing.ts';
import { stopRoutes } from '@resort-taxi/domain/contract/stops.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { DAY, MINUTE } from '@resort-taxi/domain/time.ts';
import { sql } from 'kysely';
import { addTip, endRide, issueCreditNote } from '../../support/billing.ts';
import {
  acceptCurrentOffer,
  advanceAndSettle,
  createBooking,
  getTimeAfter,
  guest,
} from '../../support/bookings.ts';
import { about, cards, dropoff, pickup, requestRide, rideUntil } from '../../support/rides.ts';
import { openThread, sendMessage } from '../../support/threads.ts';

/** Every free text in these fixtures contains this word. */
export const MARKER = 'Zanzibar';
const chalet = { label: `${MARKER} chalet`, lat: 50.147311, lng: -122.951733 };
/** The base trip's stops, with labels that are not in the public list of places. */
const stops = {
  pickup: { ...pickup, label: '17 Hemlock Spur' },
  dropoff: { ...dropoff, label: '204 Marmot Bend' },
};
/** The longitude of the base track and its stops, and their labels. */
export const routeTerms = [/-122\.95\b/, stops.pickup.label, stops.dropoff.label];

/** Searches every row of every table in the catalogue. Returns `{ table, term }` for each match. */
export async function scanDatabase({ db }, terms) {
  const matches = [];
  for (const { schema, name } of await db.introspection.getTables()) {
    const { rows } = await sql`
      select to_jsonb(scanned)::text as json from ${sql.id(schema, name)} as scanned
    `.execute(db);
    const content = rows.map(({ json }) => json).join('\n');
    for (const term of terms) {
      const isFound = term instanceof RegExp ? term.test(content) : content.includes(term);
      if (isFound) matches.push({ table: name, term });
    }
  }
  return matches;
}

/** The terms that no table contains. A scan for such a term would prove nothing. */
export async function listAbsentTerms(world, terms) {
  const matches = await scanDatabase(world, terms);
  return terms.filter((term) => !matches.some((match) => match.term === term));
}

export async function deleteAccount(world, user) {
  await user.call(privacyRoutes.requestDeletion);
  await advanceAndSettle(world, 7 * DAY);
}

export async function isDeleted({ db }, { id }) {
  const user = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  return user.deletedAt !== null;
}

export const readTable = ({ db }, table) => db.selectFrom(table).selectAll().execute();

export const readBooks = (world) =>
  Promise.all(['receipts', 'creditNotes', 'ledger'].map((table) => readTable(world, table)));

export async function raiseAndClearEmergency(user, agent, trip) {
  const position = { lat: chalet.lat, lng: chalet.lng };
  await user.call(safetyRoutes.raiseEmergency, {
    body: { id: randomUUID(), tripId: trip.id, position },
  });
  const { items } = await agent.call(boardRoutes.listAttention);
  const item = items.find(({ kind }) => kind === 'emergency');
  await agent.call(boardRoutes.clearAttention, about(item, { reason: `${MARKER} is safe` }));
}

/** An agent books by phone for `caller`, and `driver`, who waits at the pick-up, drives the trip. */
export async function completeGuestRide(world, agent, driver, caller = guest) {
  const needs = { note: `${MARKER} lobby` };
  await createBooking(world, agent, { ...stops, guest: caller, needs, pickupAt: undefined });
  await advanceAndSettle(world);
  const accepted = await acceptCurrentOffer(driver);
  await driver.call(tripRoutes.arrive, about(accepted));
  const started = await driver.call(tripRoutes.start, about(accepted));
  const trip = await endRide(world, { driver, trip: started }, 120);
  await advanceAndSettle(world);
  return trip;
}

async function completeEventfulRide(world, rider, agent) {
  const needs = { note: `${MARKER} door` };
  const ride = await rideUntil(world, 'in_progress', { ...stops, rider, card: cards.good, needs });
  await rider.call(sharingRoutes.createLink, about(ride.trip));
  await rider.call(stopRoutes.change, about(ride.trip, { stop: 'dropoff', place: chalet }));
  await raiseAndClearEmergency(rider, agent, ride.trip);
  const trip = await endRide(world, ride, 120);
  await rider.call(tripRoutes.rate, about(trip, { rating: 2, comment: `${MARKER} detour` }));
  await addTip(rider, trip, 300);
  await issueCreditNote(agent, trip, 500, { reason: `${MARKER} refund` });
  const thread = await openThread(rider, { tripId: trip.id, text: `My ${MARKER} goggles` });
  await sendMessage(agent, thread, `We found the ${MARKER} goggles`);
  return { driver: ride.driver, trip };
}

async function joinAndLeaveWaitlist(world, rider) {
  const request = await requestRide(rider, stops);
  await advanceAndSettle(world, 121);
  const search = await rider.call(
    tripRoutes.searchAgain,
    about(request, { id: randomUUID(), joinWaitlist: true }),
  );
  await rider.call(tripRoutes.cancel, about(search, { reason: `Walked to ${MARKER}` }));
}

/** Creates a rider who has used every feature. `terms` is their personal data. */
export async function createRiderWithHistory(world) {
  const agent = await world.agent();
  const contacts = { email: 'odalys@example.com', phone: '+16049380177' };
  const rider = await world.rider({ name: 'Odalys Quennell', card: cards.good, ...contacts });
  const pushToken = 'ExponentPushToken[odalys]';
  await rider.call(accountRoutes.setPushToken, { body: { token: pushToken } });
  await rider.call(savedPlaceRoutes.save, {
    params: { id: randomUUID() },
    body: { name: `${MARKER} home`, place: chalet },
  });

  await joinAndLeaveWaitlist(world, rider);
  const { driver, trip } = await completeEventfulRide(world, rider, agent);
  const secondDriver = await world.driver({ at: pickup });
  await completeGuestRide(world, agent, secondDriver, { name: rider.name, phone: rider.phone });
  await rider.call(accountRoutes.updateMe, { body: { wantsBoardingCode: true } });
  const pickupAt = getTimeAfter(world, (20 * DAY) / MINUTE);
  const reservation = await createBooking(world, rider, { ...stops, pickupAt, dropoff: chalet });

  const terms = [
    ...['Odalys', 'Quennell', contacts.email, contacts.phone, pushToken, '"4242"', MARKER],
    ...[String(chalet.lat), String(chalet.lng), ...routeTerms],
  ];
  return { rider, driver, agent, trip, reservation, terms };
}
