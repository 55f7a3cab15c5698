import { randomUUID } from 'node:crypto';
import { billingRoutes } from '@resort-taxi/domain/contract/billing.ts';
import { cardRoutes } from '@resort-taxi/domain/contract/cards.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { parse } from 'csv-parse/sync';
import { about, baseTrack, rideUntil } from './rides.ts';

/** The payment provider's next call of `method` takes effect, but its response is lost. */
export function dropNextResponse({ providers: { payments } }, method) {
  const original = payments[method];
  payments[method] = async (request) => {
    payments[method] = original;
    await original(request);
    throw new Error('Timed out');
  };
}

export const saveCard = (rider, token) => rider.call(cardRoutes.save, { body: { token } });

export const readBill = (client, trip) => client.call(billingRoutes.bill, about(trip));

export const payBalance = (rider, trip, id = randomUUID()) =>
  rider.call(billingRoutes.pay, about(trip, { id }));

export const addTip = (rider, trip, amountCents, id = randomUUID()) =>
  rider.call(billingRoutes.tip, about(trip, { id, amountCents }));

export const issueCreditNote = (manager, trip, amountCents, overrides = {}) =>
  manager.call(
    billingRoutes.issueCreditNote,
    about(trip, { id: randomUUID(), amountCents, reason: 'Long detour', ...overrides }),
  );

export const recordManualRefund = (manager, trip, amountCents, id = randomUUID()) =>
  manager.call(billingRoutes.recordManualRefund, about(trip, { id, amountCents }));

export const recordManualPayment = (manager, trip, amountCents) =>
  manager.call(
    billingRoutes.recordManualPayment,
    about(trip, { amountCents, reason: 'Cash at the office' }),
  );

export const refundTip = (manager, trip, id = randomUUID()) =>
  manager.call(billingRoutes.refundTip, about(trip, { id, reason: 'Typing error' }));

/** The rider cancels four minutes after acceptance, which costs 5.25. Takes `rideUntil`'s options. */
export async function cancelWithFee(world, options = {}) {
  const ride = await rideUntil(world, 'accepted', options);
  await world.advance(240);
  const trip = await ride.rider.call(tripRoutes.cancel, about(ride.trip));
  await world.advance();
  return { ...ride, trip };
}

/** Returns one object per row, keyed by header. */
export async function downloadCsv(client, route, input) {
  const response = await client.send(route, input);
  if (!response.ok) throw new Error(`GET ${route.path} returned status ${response.status}`);
  return parse(await response.text(), { columns: true });
}

/** Drives a started trip to fix `lastFixIndex` of the base track, ends it and settles its charges. */
export async function endRide(world, { driver, trip }, lastFixIndex) {
  const track = baseTrack(trip.startedAt).slice(0, lastFixIndex + 1);
  world.clock.advance(lastFixIndex * 5);
  await driver.upload(track);
  const endedTrip = await driver.call(tripRoutes.end, about(trip));
  await world.advance();
  return endedTrip;
}

export const listHoldStates = (world) => world.providers.payments.holds().map(({ state }) => state);
