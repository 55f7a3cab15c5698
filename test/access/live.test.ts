import { clientMessageSchema, closeCodes } from '@resort-taxi/domain/contract/live.ts';
import { staffRoutes } from '@resort-taxi/domain/contract/staff.ts';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { about, north, pickup } from '../support/rides.ts';
import { openSocket } from '../support/socket.ts';
import { startWorld } from '../support/world.ts';
import { createFixtures } from './fixtures.ts';
import { agents, allowOnly, drivers, everyone, partiesAndAgents, signedIn } from './rules/rule.ts';

const messageRules = {
  hello: allowOnly(signedIn),
  // Its share token is the credential. server/src/sharing/sharing.test.ts covers invalid ones.
  viewer_hello: allowOnly(everyone),
  ack: allowOnly(signedIn),
  unwatch: allowOnly(signedIn),
  unwatch_fleet: allowOnly(signedIn),
  watch: allowOnly(partiesAndAgents, ({ openTrip }) => ({ tripId: openTrip.id })),
  watch_fleet: allowOnly(agents),
  positions: allowOnly(drivers, () => ({ ref: 1, points: [] })),
};

const deniedMessages = Object.entries(messageRules).flatMap(([type, { actorNames }]) =>
  signedIn.filter((name) => !actorNames.includes(name)).map((actorName) => [type, actorName]),
);

let world, fixtures;

beforeAll(async () => {
  world = await startWorld();
  fixtures = await createFixtures(world);
});
afterAll(() => world.stop());

async function connectAs(actorName) {
  const live = await fixtures.actors[actorName].connect();
  onTestFinished(() => live.close());
  return live;
}

test('every type of client message has an access rule', () => {
  const types = clientMessageSchema.options.map(({ shape }) => shape.type.value);

  expect(
    types.filter((type) => !(type in messageRules)),
    'Add a rule for each of these types to messageRules in test/access/live.test.ts',
  ).toEqual([]);
});

test.for(['anonymous', 'signedOut'])(
  'the socket of %s closes with nothing sent',
  async (actorName) => {
    const live = await openSocket(world.url);

    live.send({ type: 'hello', token: fixtures.actors[actorName].token ?? '', after: 0 });
    live.send({ type: 'watch', tripId: fixtures.openTrip.id });

    expect(await live.closed).toBe(closeCodes.signedOut);
    expect(live.messages).toEqual([]);
  },
);

test.for(deniedMessages)('"%s" from %s is refused', async ([type, actorName]) => {
  const live = await connectAs(actorName);

  live.send({ type, ...messageRules[type].buildInput(fixtures) });

  expect((await live.next({ type: 'refused' })).status).toBeOneOf([403, 404]);
});

test('an exact position reaches only agents and the parties to the open trip', async () => {
  const sockets = {};
  for (const actorName of signedIn) {
    const live = (sockets[actorName] = await connectAs(actorName));
    live.send({ type: 'watch_fleet' });
    live.send({ type: 'watch', tripId: fixtures.openTrip.id });
    await live.next(partiesAndAgents.includes(actorName) ? { type: 'position' } : { status: 404 });
  }
  const position = north(pickup, 40);

  world.clock.advance(5);
  await fixtures.actors.driver.moveTo(position);
  await sockets.rider.next({ type: 'position', lat: position.lat });
  // A later heartbeat on each socket shows that everything sent before it has arrived.
  await world.advance(1);
  const heartbeat = { type: 'heartbeat', now: world.clock.now().toISOString() };
  await Promise.all(Object.values(sockets).map((live) => live.next(heartbeat)));

  const receiverNames = signedIn.filter((name) =>
    JSON.stringify(sockets[name].messages).includes(String(position.lat)),
  );
  expect(receiverNames).toEqual(partiesAndAgents);
});

test('removing an agent closes the socket that watched the fleet', async () => {
  const live = await fixtures.targetAgent.connect();
  live.send({ type: 'watch_fleet' });

  await fixtures.actors.manager.call(staffRoutes.remove, about(fixtures.targetAgent));

  expect(await live.closed).toBe(closeCodes.accountChanged);
});
