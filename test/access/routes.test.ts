import { LIVE_PATH } from '@resort-taxi/domain/contract/live.ts';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { guest } from '../support/bookings.ts';
import { createFixtures } from './fixtures.ts';
import { startWorldWithRoutes } from './registered-routes.ts';
import { accessRules, readRules } from './rules/all-rules.ts';
import { agents, everyone, signedIn } from './rules/rule.ts';

let world, routes, fixtures;

beforeAll(async () => {
  ({ world, routes } = await startWorldWithRoutes());
  fixtures = await createFixtures(world);
});
afterAll(() => world.stop());

async function sendAs(actorName, key, input = accessRules[key].buildInput(fixtures)) {
  const response = await fixtures.actors[actorName].send(routes.get(key), input);
  const text = await response.text();
  return { status: response.status, text, code: response.ok ? null : JSON.parse(text).code };
}

/** The bodies of every GET route that the actor may call. */
async function readEverythingAs(actorName) {
  const allowedRules = readRules.filter(([, rule]) => rule.actorNames.includes(actorName));
  const responses = await Promise.all(allowedRules.map(([key]) => sendAs(actorName, key)));
  return responses.map(({ text }) => text).join('\n');
}

test('every registered route has an access rule', () => {
  const uncoveredKeys = [...routes.keys()].filter(
    (key) => !(key in accessRules) && key !== `GET ${LIVE_PATH}`,
  );

  expect(uncoveredKeys, 'Add a rule for each of these routes in test/access/rules/').toEqual([]);
});

test('every access rule names a registered route', () => {
  expect(Object.keys(accessRules).filter((key) => !routes.has(key))).toEqual([]);
});

test.for(Object.entries(accessRules))(
  '%s refuses everyone outside its rule',
  async ([key, rule]) => {
    const signedInStatus = key.includes('/:') ? 404 : 403;

    for (const actorName of everyone.filter((name) => !rule.actorNames.includes(name))) {
      const { status } = await sendAs(actorName, key);
      expect.soft(status, actorName).toBe(signedIn.includes(actorName) ? signedInStatus : 401);
    }
  },
);

test.for([
  ['GET /v1/trips/:id', 'hail', ['driver', ...agents]],
  ['GET /v1/trips/:id/receipt', 'hail', ['driver', ...agents]],
  ['GET /v1/trips/:id/bill', 'hail', agents],
  ['GET /v1/bookings/:id', 'guestBooking', agents],
])('%s shows a %s, which has no rider, only to %j', async ([key, fixtureName, actorNames]) => {
  for (const actorName of signedIn) {
    const { status } = await sendAs(actorName, key, { params: fixtures[fixtureName] });
    expect.soft(status, actorName).toBe(actorNames.includes(actorName) ? 200 : 404);
  }
});

test.for(['otherRider', 'otherDriver', 'suspendedDriver'])(
  'nothing that %s can read mentions another user or their objects',
  async (actorName) => {
    const { rider, driver } = fixtures.actors;
    const fixtureNames = [
      'openTrip',
      'completedTrip',
      'hail',
      'reservation',
      'guestBooking',
      'thread',
      'document',
      'card',
      'savedPlace',
      'emergency',
    ];
    const privateValues = [
      ...[rider, driver].flatMap(({ id, name, email, phone }) => [id, name, email, phone]),
      ...Object.values(guest),
      ...fixtureNames.map((name) => fixtures[name].id),
    ];

    const text = await readEverythingAs(actorName);

    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
  },
);

test.for([
  ['rider', 'driver'],
  ['driver', 'rider'],
])('no route or live message gives the %s the %s’s contacts', async ([actorName, otherName]) => {
  const { name, email, phone } = fixtures.actors[otherName];
  const { messages } = await fixtures.actors[actorName].connect({ after: 0 });

  for (const text of [await readEverythingAs(actorName), JSON.stringify(messages)]) {
    expect(text).toContain(name);
    expect(text).not.toContain(email);
    expect(text).not.toContain(phone);
  }
});

// Last, because these requests change the fixtures. They prove that the refusals above were for
// lack of access, and not for a malformed request or a missing object.
describe('allowed requests', () => {
  test.for(Object.entries(accessRules))('%s admits everyone in its rule', async ([key, rule]) => {
    for (const actorName of rule.actorNames) {
      const { status, code } = await sendAs(actorName, key);
      expect.soft(status, actorName).toBeLessThan(500);
      expect
        .soft(code, actorName)
        .not.toBeOneOf(['invalid_request', 'signed_out', 'forbidden', 'not_found']);
    }
  });
});
