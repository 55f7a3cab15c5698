import { randomUUID } from 'node:crypto';
import { csvRoutes, reportRoutes } from '@resort-taxi/domain/contract/reports.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { DAY } from '@resort-taxi/domain/time.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { downloadCsv, issueCreditNote } from '@resort-taxi/test/support/billing.ts';
import {
  about,
  cards,
  dropoff,
  pickup,
  requestRide,
  rideUntil,
} from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

// The world's clock starts at 10:00 town time on 15 January.
const query = { from: '2027-01-01', to: '2027-01-31' };
const allRoutes = [...Object.values(reportRoutes), ...Object.values(csvRoutes)];

async function listStatuses(client, input) {
  const responses = await Promise.all(allRoutes.map((route) => client.send(route, input)));
  await Promise.all(responses.map((response) => response.text()));
  return [...new Set(responses.map(({ status }) => status))].sort();
}

test('reports and other drivers’ statements are for managers only', async ({ world }) => {
  const input = { query, params: { id: (await world.driver()).id } };
  expect(await listStatuses(await world.agent(), input)).toEqual([200]);
  for (const client of [
    await world.rider(),
    await world.driver(),
    await world.agent({ isManager: false }),
  ])
    expect(await listStatuses(client, input)).toEqual([403, 404]);
});

test('a missing, impossible or reversed date is refused', async ({ world }) => {
  const manager = await world.agent();
  const params = { id: randomUUID() };
  for (const to of [undefined, '2027-02-30', '2026-12-31'])
    expect(await listStatuses(manager, { params, query: { ...query, to } })).toEqual([400]);
});

test('the widest range of dates is served', async ({ world }) => {
  const { driver } = await rideUntil(world, 'completed');
  const input = { params: { id: driver.id }, query: { from: '0001-01-01', to: '9999-12-31' } };
  expect(await listStatuses(await world.agent(), input)).toEqual([200]);
});

test('the receipts export has amounts in dollars, town time and formulas as text', async ({
  world,
}) => {
  const { trip } = await rideUntil(world, 'completed', { pickup: { ...pickup, label: '=1+1' } });
  expect(await downloadCsv(await world.agent(), csvRoutes.receipts, { query })).toMatchObject([
    {
      trip_id: trip.id,
      issued_at: '2027-01-15 10:10:00',
      pickup: "'=1+1",
      fare: '19.50',
      gst: '0.98',
      total: '20.48',
    },
  ]);
});

test('a refund falls in the month of its credit note and leaves a closed month unchanged', async ({
  world,
}) => {
  const { trip } = await rideUntil(world, 'completed', { card: cards.good });
  await world.advance(20 * DAY);
  const manager = await world.agent();
  await issueCreditNote(manager, trip, 2048);

  const { periods } = await manager.call(reportRoutes.revenue, {
    query: { ...query, to: '2027-02-28', period: 'month' },
  });
  expect(periods).toMatchObject([
    { date: '2027-01-01', revenueCents: 1950, taxCents: 98 },
    { date: '2027-02-01', revenueCents: -1950, taxCents: -98 },
  ]);
});

test('paging returns rows with equal timestamps once each', async ({ world }) => {
  const rides = [];
  for (let count = 0; count < 3; count++) rides.push(await rideUntil(world, 'in_progress'));
  for (const { driver, trip } of rides) await driver.call(tripRoutes.end, about(trip));
  const manager = await world.agent();
  for (const { trip } of rides) await issueCreditNote(manager, trip, 100);

  const { receipts, creditNotes, trips, shifts } = reportRoutes;
  for (const route of [receipts, creditNotes, trips, shifts]) {
    const firstPage = await manager.call(route, { query: { ...query, limit: 2 } });
    const secondPage = await manager.call(route, { query: { ...query, cursor: firstPage.next } });
    const { items } = await manager.call(route, { query });
    expect([firstPage.items, secondPage.items]).toEqual([items.slice(0, 2), [items[2]]]);
  }
});

test('a wait runs from the request to the cab’s arrival', async ({ world }) => {
  for (const waitSeconds of [60, 120, 600]) {
    const { driver, trip } = await rideUntil(world, 'accepted');
    await world.advance(waitSeconds);
    await driver.moveTo(pickup);
    await driver.call(tripRoutes.arrive, about(trip));
  }
  const manager = await world.agent();
  const expected = { pickupCount: 3, medianSeconds: 120, p90Seconds: 600, maxSeconds: 600 };
  expect(await manager.call(reportRoutes.waits, { query })).toEqual({
    totals: expected,
    periods: [{ date: '2027-01-15', ...expected }],
  });
});

test('an unserved booking counts once, in its town hour', async ({ world }) => {
  await world.driver();
  const rider = await world.rider();
  const firstSearch = await requestRide(rider);
  await world.advance(120);
  await rider.call(tripRoutes.searchAgain, about(firstSearch, { id: randomUUID() }));
  await world.advance(120);
  await rider.call(tripRoutes.cancel, about(await requestRide(rider)));

  const manager = await world.agent();
  const { items } = await manager.call(reportRoutes.unserved, { query });
  expect(items.filter(({ requestCount }) => requestCount > 0)).toEqual([
    { hour: 10, requestCount: 2, noDriverCount: 1, abandonedCount: 1, companyCancelledCount: 0 },
  ]);
});

test('the trip log has the licence fields and refers to the shift log', async ({ world }) => {
  const { driver } = await rideUntil(world, 'completed', {
    needs: { passengers: 3, serviceAnimal: true },
  });
  const manager = await world.agent();
  const [shift] = await downloadCsv(manager, csvRoutes.shifts, { query });

  expect(shift).toMatchObject({
    licence_number: driver.licenceNo,
    plate: driver.plate,
    started_at: '2027-01-15 10:00:00',
  });
  expect(await downloadCsv(manager, csvRoutes.trips, { query })).toMatchObject([
    {
      shift_id: shift.shift_id,
      status: 'completed',
      hail_type: 'app',
      pre_booked: 'N',
      service_animal: 'Y',
      passengers: '3',
      assigned_lat: '50.1',
      pickup_lng: '-122.95',
      dropoff_lat: String(dropoff.lat),
      duration_minutes: '10',
      distance_km: '5',
      total: '20.48',
    },
  ]);
});
