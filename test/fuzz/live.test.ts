import { clientMessageSchema, closeCodes } from '@resort-taxi/domain/contract/live.ts';
import { pointSchema } from '@resort-taxi/domain/contract/tracking.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { about, pickup, rideUntil } from '../support/rides.ts';
import { openSocket } from '../support/socket.ts';
import { applyMutation, checkMutations } from './mutations.ts';
import { takeServerErrors } from './server-errors.ts';

const LAST_REF = 4242;

/** Sends `messages` on a new socket, and waits until it has closed or answered a final upload. */
async function sendMessages(world, messages) {
  const live = await openSocket(world.url);
  const isAnswered = () => live.messages.some(({ ref }) => ref === LAST_REF);
  live.socket.on('message', () => isAnswered() && live.socket.close(1000));
  for (const message of messages) live.send(message);
  live.send({ type: 'positions', ref: LAST_REF, points: [] });
  return live.closed;
}

test('no socket message causes a server error', async ({ world }) => {
  const { driver, trip } = await rideUntil(world, 'in_progress');
  const hello = { type: 'hello', token: driver.token };

  for (const schema of clientMessageSchema.options) {
    const type = schema.shape.type.value;
    const validMessage = { ...hello, type, tripId: trip.id, seq: 1, ref: 1, points: [] };
    await checkMutations(schema, validMessage, async (mutation) => {
      const message = applyMutation(validMessage, mutation);
      world.clock.advance(1);

      const closeCode = await sendMessages(
        world,
        type.endsWith('hello') ? [message] : [hello, message],
      );

      expect(takeServerErrors(world)).toEqual([]);
      expect(closeCode).toBeOneOf([1000, closeCodes.badMessage, closeCodes.signedOut]);
    });
  }
});

test('no fix fails its upload or the trip’s receipt', async ({ world }) => {
  const { driver, trip } = await rideUntil(world, 'in_progress');
  const buildPoint = () => ({ ...pickup, at: world.clock.now().toISOString() });

  await checkMutations(pointSchema, buildPoint(), async (mutation) => {
    world.clock.advance(5);
    await driver.upload([applyMutation(buildPoint(), mutation)]);
  });

  expect(await driver.call(tripRoutes.end, about(trip))).toMatchObject({ status: 'completed' });
  expect(takeServerErrors(world)).toEqual([]);
});
