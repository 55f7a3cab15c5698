import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { addSeconds, secondsBetween, townDate, townInstant } from '@resort-taxi/domain/time.ts';
import { createBooking } from '@resort-taxi/test/support/bookings.ts';
import { pickup, requestRide, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { startWorld } from '@resort-taxi/test/support/world.ts';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MAX_PERSON_LOOKUPS, RECENT_TRIP_COUNT } from './search-trips.ts';

const COMPLETED_TRIP = 1001;
const GUEST_TRIP = 1002;
/** The only recent trip, so that a search must also look among the older ones. */
const NEXT_DAY_TRIP = GUEST_TRIP + RECENT_TRIP_COUNT + 1;

let world;
let agent;
let firstDate;

beforeAll(async () => {
  world = await startWorld();
  agent = await world.agent();
  firstDate = townDate(world.clock.now());
  await rideUntil(world, 'completed', {
    rider: await world.rider({
      name: 'Amélie Yuki O’Brien-Côté',
      phone: '+16045550152',
      email: 'amelie@example.com',
    }),
    driver: await world.driver({ at: pickup, cab: { cabNumber: 12, plate: 'WX7 42K' } }),
  });

  const lastSecondOfDay = addSeconds(townInstant(firstDate, '23:59'), 59);
  await world.advance(secondsBetween(world.clock.now(), lastSecondOfDay));
  await createBooking(world, agent, {
    guest: { name: 'Yuki Tanaka', phone: '+16045550199' },
    pickupAt: world.clock.now().toISOString(),
  });

  await world.advance(1);
  await sql`select setval('trips_number_seq', ${NEXT_DAY_TRIP}, false)`.execute(world.db);
  await requestRide(await world.rider({ name: 'Amelia Li' }));

  // A name that many people have is searched by another query.
  const user = { role: 'rider', name: 'Yuki Sato', createdAt: world.clock.now() };
  const users = Array.from({ length: MAX_PERSON_LOOKUPS }, (_, index) => ({
    ...user,
    email: `yuki${index}@example.com`,
  }));
  await world.db.insertInto('users').values(users).execute();
});

afterAll(() => world.stop());

const searchTrips = (query) => agent.call(agentTripRoutes.search, { query });
const findNumbers = async (query) => (await searchTrips(query)).items.map(({ number }) => number);

test.for([
  ['', [NEXT_DAY_TRIP, GUEST_TRIP, COMPLETED_TRIP]],
  ['AMEL', [NEXT_DAY_TRIP, COMPLETED_TRIP]],
  ['cote amelie', [COMPLETED_TRIP]],
  ["O'Brien-Côté", [COMPLETED_TRIP]],
  ['Li', [NEXT_DAY_TRIP]],
  ['(604) 555-0152', [COMPLETED_TRIP]],
  ['Amelie@Example.com', [COMPLETED_TRIP]],
  ['yuki', [GUEST_TRIP, COMPLETED_TRIP]],
  ['tanaka', [GUEST_TRIP]],
  ['604.555.0199', [GUEST_TRIP]],
  ['Kaur', [COMPLETED_TRIP]],
  ['wx7-42k', [COMPLETED_TRIP]],
  ['12', [COMPLETED_TRIP]],
  ['#1002', [GUEST_TRIP]],
  ['1', [COMPLETED_TRIP]],
  ["%' | !a:* \\", []],
  ['99999999999999999999', []],
])('searching for "%s" finds %j', async ([q, expected]) => {
  expect(await findNumbers({ q })).toEqual(expected);
});

test('a field restricts how a number is interpreted', async () => {
  expect(await findNumbers({ q: '12', field: 'cab' })).toEqual([COMPLETED_TRIP]);
  expect(await findNumbers({ q: '12', field: 'receipt' })).toEqual([]);
});

test('a date ends at midnight in town time', async () => {
  expect(await findNumbers({ date: firstDate })).toEqual([GUEST_TRIP, COMPLETED_TRIP]);
});

test('a cursor continues the same search', async () => {
  const { next: cursor } = await searchTrips({ q: 'amel', limit: 1 });
  expect(await findNumbers({ q: 'amel', cursor })).toEqual([COMPLETED_TRIP]);
});

test('text finds nothing in a field that holds numbers', async () => {
  expect(await findNumbers({ q: 'Tanaka', field: 'trip' })).toEqual([]);
});

test('a date narrows a search by name', async () => {
  expect(await findNumbers({ q: 'amel', date: firstDate })).toEqual([COMPLETED_TRIP]);
});

test('a page that recent trips fill leads to the next page', async () => {
  // Both earlier trips have a person named Yuki.
  const query = { q: 'yuki', limit: 1 };
  const { items, next: cursor } = await searchTrips({ ...query, cursor: String(NEXT_DAY_TRIP) });
  expect(items).toMatchObject([{ number: GUEST_TRIP }]);
  expect(await findNumbers({ ...query, cursor })).toEqual([COMPLETED_TRIP]);
});
