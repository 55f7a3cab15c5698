import { SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { cards, requestRide } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

test('an authorisation that outlasts its request is not reported as a decline', async ({
  world,
}) => {
  const rider = await world.rider({ card: cards.good });
  const { payments } = world.providers;
  const { authorize } = payments;
  payments.authorize = async (request) => {
    payments.authorize = authorize;
    await world.advance(SEARCH_SECONDS);
    return authorize(request);
  };

  await expect(requestRide(rider, { paymentMethod: 'card' })).rejects.toMatchObject({
    code: 'payments_unavailable',
  });
});
