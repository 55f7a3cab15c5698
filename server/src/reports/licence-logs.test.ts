import { csvRoutes, reportRoutes } from '@resort-taxi/domain/contract/reports.ts';
import { settingsRoutes } from '@resort-taxi/domain/contract/settings.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { downloadCsv } from '@resort-taxi/test/support/billing.ts';
import {
  about,
  baseTrack,
  dropoff,
  north,
  pickup,
  rideUntil,
} from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

// The world's clock starts at 10:00 town time on 15 January.
const query = { from: '2027-01-15', to: '2027-01-15' };

test.for(['trips', 'shifts'])(
  'the %s export has the licensee’s numbers',
  async (name, { world }) => {
    await rideUntil(world, 'accepted');
    const manager = await world.agent();
    const licensee = { ptNumber: '70123', nscNumber: '200-123-456' };
    await manager.call(settingsRoutes.update, { body: { licensee } });

    expect(await downloadCsv(manager, csvRoutes[name], { query })).toMatchObject([
      { pt_number: '70123', nsc_number: '200-123-456', service_type: 'taxi' },
    ]);
  },
);

test('the trip log separates the drop-off’s arrival from its departure', async ({ world }) => {
  const { driver, trip } = await rideUntil(world, 'in_progress');
  world.clock.advance(600);
  await driver.upload(baseTrack(trip.startedAt));
  world.clock.advance(45);
  await driver.moveTo(north(dropoff, 4));
  await driver.call(tripRoutes.end, about(trip));

  expect(await downloadCsv(await world.agent(), csvRoutes.trips, { query })).toMatchObject([
    { dropoff_arrived_at: '2027-01-15 10:10:00', dropoff_departed_at: '2027-01-15 10:10:45' },
  ]);
});

test('the trip log has the first and last fix of a ride', async ({ world }) => {
  const { driver, trip } = await rideUntil(world, 'arrived');
  const [first, last] = [north(pickup, 20), north(pickup, 400)];
  world.clock.advance(5);
  await driver.moveTo(first);
  await driver.call(tripRoutes.start, about(trip));
  world.clock.advance(60);
  await driver.moveTo(last);
  await driver.call(tripRoutes.end, about(trip));

  const { items } = await (await world.agent()).call(reportRoutes.trips, { query });
  expect(items).toMatchObject([
    { pickupPosition: { lat: first.lat }, dropoffPosition: { lat: last.lat } },
  ]);
});

test('the trip log has the booked stops of a ride without a track', async ({ world }) => {
  await rideUntil(world, 'completed');
  await world.db.deleteFrom('fixes').execute();

  const { items } = await (await world.agent()).call(reportRoutes.trips, { query });
  expect(items).toMatchObject([
    { pickupPosition: { lat: pickup.lat }, dropoffPosition: { lat: dropoff.lat } },
  ]);
});
