import { randomUUID } from 'node:crypto';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, cards, requestRide } from '@resort-taxi/test/support/rides.ts';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { recheckPayment } from '../billing/advance-payment.ts';

test('a waiting-list search whose hold has expired ends visibly', async ({ world }) => {
  const rider = await world.rider({ card: cards.good });
  const failedTrip = await requestRide(rider, { paymentMethod: 'card' });
  await world.advance(SEARCH_SECONDS);
  const body = { id: randomUUID(), joinWaitlist: true };
  await rider.call(tripRoutes.searchAgain, about(failedTrip, body));
  const [{ reference }] = world.providers.payments.holds();
  world.providers.payments.expire(reference);
  await recheckPayment(world.context, reference);

  await world.advance(SEARCH_SECONDS);
  expect(await world.listAttentionKinds()).toEqual(['no_driver']);
});

test('a trip that cannot be saved does not block the deadlines of others', async ({ world }) => {
  const brokenTrip = await requestRide(await world.rider());
  const rider = await world.rider();
  const trip = await requestRide(rider);
  await sql`alter table trips add check (id <> ${sql.lit(brokenTrip.id)}) not valid`.execute(
    world.db,
  );

  await world.advance(SEARCH_SECONDS);
  expect((await rider.call(tripRoutes.get, about(trip))).status).toBe('no_driver');
});
