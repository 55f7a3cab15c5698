import { devRoutes } from '@resort-taxi/dev/contract.ts';
import { prepareDatabase } from '@resort-taxi/dev/database/prepare.ts';
import { createApiClient } from '@resort-taxi/dev/demo/api-client.ts';
import { startDevServer } from '@resort-taxi/dev/server/start.ts';
import { createStandIns } from '@resort-taxi/dev/stand-ins/providers.ts';
import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { DAY } from '@resort-taxi/domain/time.ts';
import { expect, onTestFinished, test } from 'vitest';
import { about, requestRide } from '../support/rides.ts';
import { reserveDatabaseName } from './temporary-database.ts';

async function startTestServer({ isDemo = false, databaseUrl = undefined } = {}) {
  databaseUrl ??= await prepareDatabase(reserveDatabaseName());
  const server = await startDevServer({
    databaseUrl,
    isDemo,
    standIns: createStandIns(),
    settings: { host: '127.0.0.1', port: 0, publicUrl: 'http://localhost', logLevel: 'error' },
  });
  let stopped;
  const stop = () => (stopped ??= server.stop());
  onTestFinished(stop);
  return {
    signIn: (mailbox) => createApiClient(server, `${mailbox}@example.com`),
    restart: () => stop().then(() => startTestServer({ isDemo, databaseUrl })),
  };
}

function advanceClock(client, advanceSeconds) {
  return client.call(devRoutes.advanceClock, { body: { advanceSeconds } });
}

test('the seeded drivers start offline, with their documented cabs', async () => {
  const server = await startTestServer();

  const statuses = await Promise.all(
    ['driver1', 'driver2', 'driver3', 'pending'].map((mailbox) =>
      server.signIn(mailbox).call(driverRoutes.status, {}),
    ),
  );

  expect(statuses).toMatchObject([
    { online: false, verification: 'verified', vehicle: { seats: 4, hasSkiRack: false } },
    { online: false, verification: 'verified', vehicle: { seats: 6, hasSkiRack: true } },
    { online: false, verification: 'verified', vehicle: { seats: 4, hasRamp: true } },
    { online: false, verification: 'pending' },
  ]);
});

test('the seeded agent is a manager', async () => {
  const server = await startTestServer();

  const user = await server.signIn('agent').call(accountRoutes.me, {});

  expect(user).toMatchObject({ role: 'agent', isManager: true });
});

test('advancing the clock runs the deadlines that fall due', async () => {
  const rider = (await startTestServer()).signIn('rider');
  const trip = await requestRide(rider);

  await advanceClock(rider, 120);

  expect(await rider.call(tripRoutes.get, about(trip))).toMatchObject({ status: 'no_driver' });
});

test('the clock does not go back across a restart', async () => {
  const server = await startTestServer();
  const before = await advanceClock(server.signIn('rider'), DAY);

  const restartedServer = await server.restart();

  const after = await advanceClock(restartedServer.signIn('rider'), 0);
  expect(Date.parse(after.now)).toBeGreaterThanOrEqual(Date.parse(before.now));
});

test('a restart keeps changes to a seeded account', async () => {
  const server = await startTestServer();
  await server.signIn('rider').call(accountRoutes.updateMe, { body: { name: 'Jo Tremblay' } });

  const restartedServer = await server.restart();

  const user = await restartedServer.signIn('rider').call(accountRoutes.me, {});
  expect(user.name).toBe('Jo Tremblay');
});

test('the demo seeds its sample history once', async () => {
  const server = await startTestServer({ isDemo: true });

  const restartedServer = await server.restart();

  const { items } = await restartedServer.signIn('rider').call(tripRoutes.list, { query: {} });
  expect(items).toMatchObject([
    { status: 'completed', paymentStatus: 'captured' },
    { status: 'completed', paymentStatus: 'captured' },
    { status: 'completed', paymentStatus: 'paid_to_driver' },
  ]);
});
