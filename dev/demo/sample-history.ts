import { randomUUID } from 'node:crypto';
import { cardRoutes } from '@resort-taxi/domain/contract/cards.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { uploadPositionsRoute, type Point } from '@resort-taxi/domain/contract/tracking.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { FIX_INTERVAL_SECONDS } from '@resort-taxi/domain/fix.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { bundledPlace } from '@resort-taxi/domain/places/bundled-places.ts';
import { addSeconds, DAY, townDate, townInstant } from '@resort-taxi/domain/time.ts';
import { startServer, type RunningServer, type ServerOptions } from '@resort-taxi/server/start.ts';
import { withClient } from '../database/address.ts';
import { advanceAlongPath, TOWN_SPEED_MPS } from '../driving.ts';
import { roadPath } from '../roads/road-path.ts';
import { seedAccounts } from '../server/seed-accounts.ts';
import { createApiClient } from './api-client.ts';
import { sampleRides, type SampleRide } from './sample-rides.ts';

const TAXI_RANK = 'Village Gondola';

interface ManualClock {
  time: Date;
  now(): Date;
}

/** Replays the sample rides into a new database, on a temporary server whose clock is in the past. */
export function seedSampleHistory(options: ServerOptions): Promise<void> {
  return withClient(options.databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('resort_taxi_dev.history'))");
    const tripsTable = await client.query("select from pg_tables where tablename = 'trips'");
    if (tripsTable.rowCount) return;

    const getStartTime = ({ daysAgo, time }: SampleRide): Date =>
      townInstant(townDate(addSeconds(options.clock.now(), -daysAgo * DAY)), time);
    const clock: ManualClock = { time: getStartTime(sampleRides[0]), now: () => clock.time };
    const settings = { ...options.settings, host: '127.0.0.1', port: 0 };
    const server = await startServer({ ...options, settings, clock });
    try {
      for (const ride of sampleRides) {
        clock.time = getStartTime(ride);
        await seedAccounts(server.context, [ride.rider, ride.driver]);
        await replayRide(ride, server, clock);
      }
    } finally {
      await server.stop();
    }
  });
}

async function replayRide(
  ride: SampleRide,
  server: RunningServer,
  clock: ManualClock,
): Promise<void> {
  const rider = createApiClient(server, ride.rider.email);
  const driver = createApiClient(server, ride.driver.email);
  const [rank, pickup, dropoff] = [
    bundledPlace(TAXI_RANK),
    bundledPlace(ride.from),
    bundledPlace(ride.to),
  ];
  const { paymentMethod, rating } = ride;
  const params = { id: randomUUID() };

  async function uploadDrive(from: LatLng, to: LatLng): Promise<void> {
    const points: Point[] = [];
    let car = { position: from, remainingPath: roadPath(from, to) };
    while (car.remainingPath.length > 0) {
      car = advanceAlongPath(car, TOWN_SPEED_MPS * FIX_INTERVAL_SECONDS);
      clock.time = addSeconds(clock.time, FIX_INTERVAL_SECONDS);
      points.push({ ...car.position, at: clock.time.toISOString(), accuracyM: 5 });
    }
    await driver.call(uploadPositionsRoute, { body: { points } });
  }

  await driver.call(driverRoutes.setStatus, { body: { online: true } });
  await uploadDrive(rank, rank);
  if (paymentMethod === 'card' && (await rider.call(cardRoutes.list, {})).items.length === 0) {
    await rider.call(cardRoutes.save, { body: { token: '4242424242424242' } });
  }
  await rider.call(tripRoutes.request, { body: { ...params, pickup, dropoff, paymentMethod } });
  await server.catchUp();
  await driver.call(dispatchRoutes.accept, { params });
  await uploadDrive(rank, pickup);
  await driver.call(tripRoutes.arrive, { params, body: {} });
  await driver.call(tripRoutes.start, { params, body: {} });
  await uploadDrive(pickup, dropoff);
  await driver.call(tripRoutes.end, { params, body: {} });
  await driver.call(driverRoutes.setStatus, { body: { online: false } });
  if (rating) await rider.call(tripRoutes.rate, { params, body: { rating } });
  await server.catchUp();
}
