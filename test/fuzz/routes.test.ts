import { randomUUID } from 'node:crypto';
import { startHailRoute } from '@resort-taxi/domain/contract/hails.ts';
import { rates } from '@resort-taxi/server/platform/limits.ts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { createFixtures } from '../access/fixtures.ts';
import { startWorldWithRoutes } from '../access/registered-routes.ts';
import { accessRules, readRules } from '../access/rules/all-rules.ts';
import { createBooking } from '../support/bookings.ts';
import { uploadDocument } from '../support/documents.ts';
import { pickup, requestRide } from '../support/rides.ts';
import { applyMutation, checkMutations } from './mutations.ts';
import { takeServerErrors } from './server-errors.ts';

let world, routes, fixtures;

beforeAll(async () => {
  ({ world, routes } = await startWorldWithRoutes());
  fixtures = await createFixtures(world);
});
afterAll(() => world.stop());

const createRider = () => world.rider();
const createDriver = () => world.driver({ at: pickup });
const startHail = (driver) => driver.call(startHailRoute, { body: { id: randomUUID(), pickup } });

/** These routes use up their caller or their target, so each request gets new ones. */
const factories = {
  'POST /v1/trips': { createCaller: createRider },
  'POST /v1/bookings': { createCaller: createRider },
  'POST /v1/driver/hails': { createCaller: createDriver },
  'POST /v1/trips/:id/end': { createCaller: createDriver, createTarget: startHail },
  'POST /v1/trips/:id/cancel': { createCaller: createRider, createTarget: requestRide },
  'POST /v1/bookings/:id/cancel': { createTarget: (rider) => createBooking(world, rider) },
  'POST /v1/documents/:id/accept': {
    createTarget: async () => uploadDocument(world, await world.driver()),
  },
};

/** A URL cannot carry a lone surrogate or a nested value. */
const encodeUrlValues = (values) =>
  Object.fromEntries(
    Object.entries(values ?? {}).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
    ]),
  );

async function sendMutatedRequest(key, mutation) {
  const { actorNames, buildInput } = accessRules[key];
  const { createCaller, createTarget } = factories[key] ?? {};
  const caller = createCaller ? await createCaller() : fixtures.actors[actorNames[0]];
  const validInput = buildInput(fixtures);
  if (createTarget) validInput.params = { id: (await createTarget(caller)).id };

  const { params, query, ...input } = applyMutation(validInput, mutation);
  world.clock.advance(1 / rates.requests.refillPerSecond);
  return caller.send(routes.get(key), {
    ...input,
    params: encodeUrlValues(params),
    query: encodeUrlValues(query),
  });
}

test.for(Object.keys(accessRules))('no input to %s causes a server error', async (key) => {
  const schemas = Object.entries(routes.get(key).schemas).filter(([, schema]) => schema);
  // A route that declares no query must also survive one.
  const schema = z.object({ query: z.object({}).optional(), ...Object.fromEntries(schemas) });
  const validInput = { query: {}, body: {}, ...accessRules[key].buildInput(fixtures) };

  await checkMutations(schema, validInput, async (mutation) => {
    const response = await sendMutatedRequest(key, mutation);
    await response.arrayBuffer();

    expect(takeServerErrors(world)).toEqual([]);
    expect(response.status).toBeLessThan(500);
  });
});

test('what those inputs stored breaks no agent’s screen, sweep or job', async () => {
  const manager = await world.agent();

  await world.advance();
  for (const [key, { buildInput }] of readRules) {
    const response = await manager.send(routes.get(key), buildInput(fixtures));
    await response.arrayBuffer();
  }

  expect(takeServerErrors(world)).toEqual([]);
});
