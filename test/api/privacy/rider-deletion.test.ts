import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { billingRoutes } from '@resort-taxi/domain/contract/billing.ts';
import { boardRoutes } from '@resort-taxi/domain/contract/board.ts';
import { privacyRoutes } from '@resort-taxi/domain/contract/privacy.ts';
import { receiptRoutes } from '@resort-taxi/domain/contract/receipts.ts';
import { csvRoutes, reportRoutes } from '@resort-taxi/domain/contract/reports.ts';
import { staffRoutes } from '@resort-taxi/domain/contract/staff.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { DAY, MINUTE } from '@resort-taxi/domain/time.ts';
import { expect, vi } from 'vitest';
import { test } from '../../support/api-test.ts';
import { readBooking } from '../../support/bookings.ts';
import { getDateInDays } from '../../support/documents.ts';
import { parsePdf } from '../../support/pdf.ts';
import { about, cards, rideUntil } from '../../support/rides.ts';
import {
  createRiderWithHistory,
  deleteAccount,
  listAbsentTerms,
  readBooks,
  readTable,
  scanDatabase,
} from './fixtures.ts';

test('no table holds a deleted rider’s personal data', async ({ world }) => {
  const { rider, terms } = await createRiderWithHistory(world);
  expect(await listAbsentTerms(world, terms)).toEqual([]);
  await deleteAccount(world, rider);
  expect(await scanDatabase(world, terms)).toEqual([]);
});

test('only trip and audit records still refer to a deleted rider’s id', async ({ world }) => {
  const { rider } = await createRiderWithHistory(world);
  await deleteAccount(world, rider);
  const matches = await scanDatabase(world, [rider.id]);
  expect(matches.map(({ table }) => table).sort()).toEqual([
    'attention_items',
    'bookings',
    'emergencies',
    'trip_events',
    'trips',
    'users',
  ]);
});

test('a deletion leaves receipts, credit notes and the ledger unchanged', async ({ world }) => {
  const { rider } = await createRiderWithHistory(world);
  await world.advance();
  const books = await readBooks(world);
  await deleteAccount(world, rider);
  expect(await readBooks(world)).toEqual(books);
});

test('a deletion cancels a later reservation', async ({ world }) => {
  const { rider, agent, reservation } = await createRiderWithHistory(world);
  await deleteAccount(world, rider);
  expect((await readBooking(agent, reservation)).status).toBe('cancelled');
});

test('every view, report and PDF of an erased trip still loads', async ({ world }) => {
  const { rider, driver, agent, trip } = await createRiderWithHistory(world);
  await deleteAccount(world, rider);
  const [creditNote] = await readTable(world, 'creditNotes');
  const query = { from: getDateInDays(world, -10), to: getDateInDays(world, 0) };
  const tripViews = [tripRoutes.get, tripRoutes.lines, tripRoutes.receipt, receiptRoutes.pdf];
  const agentViews = [
    agentTripRoutes.detail,
    agentTripRoutes.search,
    billingRoutes.bill,
    boardRoutes.listAttention,
    staffRoutes.listAudit,
  ];
  const reports = [...Object.values(reportRoutes), ...Object.values(csvRoutes)];
  const requests = [
    ...[...tripViews, tripRoutes.list].map((route) => [driver, route, about(trip)]),
    ...[...tripViews, ...agentViews].map((route) => [agent, route, about(trip)]),
    ...reports.map((route) => [agent, route, { ...about(driver), query }]),
    [agent, billingRoutes.creditNotePdf, about(creditNote)],
  ];
  for (const [client, route, input] of requests) {
    const response = await client.send(route, input);
    await response.arrayBuffer();
    expect(response.status, route.path).toBe(200);
  }
});

test('an erased receipt PDF has the total but no name or address', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'completed', { card: cards.good });
  await deleteAccount(world, rider);
  const response = await driver.send(receiptRoutes.pdf, about(trip));
  const { text } = await parsePdf(await response.arrayBuffer());
  expect(text).toContain('$20.48');
  expect(text).not.toMatch(/Alex|Glacier|Green Lake/);
});

test('the trip log has no positions for an erased trip', async ({ world }) => {
  const { rider } = await rideUntil(world, 'completed');
  await deleteAccount(world, rider);
  const manager = await world.agent();
  const query = { from: getDateInDays(world, -10), to: getDateInDays(world, 0) };
  expect((await manager.call(reportRoutes.trips, { query })).items).toMatchObject([
    { requestedPosition: null, pickupPosition: null, dropoffPosition: null, totalCents: 2048 },
  ]);
});

test('a deletion keeps the track of the same cab’s previous passenger', async ({ world }) => {
  const first = await rideUntil(world, 'completed');
  const lines = await first.rider.call(tripRoutes.lines, about(first.trip));
  const { pickup: dropoff, dropoff: pickup } = first.trip;
  const second = await rideUntil(world, 'accepted', { driver: first.driver, pickup, dropoff });
  await second.rider.call(tripRoutes.cancel, about(second.trip));
  await deleteAccount(world, second.rider);
  expect(await first.rider.call(tripRoutes.lines, about(first.trip))).toEqual(lines);
});

test('a deletion removes a sign-in code that was sent just before it', async ({ world }) => {
  const rider = await world.rider();
  await rider.call(privacyRoutes.requestDeletion);
  await world.advance(7 * DAY - MINUTE);
  await world.client().call(accountRoutes.sendCode, { body: { contact: rider.email } });
  await world.advance(MINUTE);
  expect(await readTable(world, 'codes')).toEqual([]);
});

test('the provider’s customer is removed after an outage of days', async ({ world }) => {
  const rider = await world.rider({ card: cards.good });
  const [{ customer }] = await readTable(world, 'paymentCustomers');
  const removeCustomer = vi.spyOn(world.providers.payments, 'removeCustomer');
  removeCustomer.mockRejectedValue(new Error('Timed out'));
  await deleteAccount(world, rider);
  await world.advance(3 * DAY);

  removeCustomer.mockClear().mockResolvedValue(undefined);
  await world.advance(MINUTE);
  expect(removeCustomer).toHaveBeenCalledWith({ customer });
  expect(await readTable(world, 'paymentCustomers')).toEqual([]);
});
