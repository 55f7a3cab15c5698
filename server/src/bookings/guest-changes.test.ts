import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { closeCodes } from '@resort-taxi/domain/contract/live.ts';
import { sharingRoutes } from '@resort-taxi/domain/contract/sharing.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  buildBookingBody,
  createBooking,
  guest,
  listTexts,
} from '@resort-taxi/test/support/bookings.ts';
import { about } from '@resort-taxi/test/support/rides.ts';
import { openSocket } from '@resort-taxi/test/support/socket.ts';
import { expect } from 'vitest';

const correctedPhone = '+16049380122';

async function bookForGuest(world) {
  const agent = await world.agent();
  const booking = await createBooking(world, agent, { guest });
  await world.advance();
  return { agent, booking };
}

async function updateGuest(world, { agent, booking }, changes) {
  const body = buildBookingBody(world, { guest: { ...guest, ...changes } });
  const updatedBooking = await agent.call(bookingRoutes.update, about(booking, body));
  await world.advance();
  return updatedBooking;
}

const readTextedToken = (world, phone) => /\/share\/(\w+)/.exec(listTexts(world, phone).join())[1];

const openTextedLink = (world, phone) =>
  world
    .client()
    .call(sharingRoutes.getSharedTrip, { params: { token: readTextedToken(world, phone) } });

test('an agent can change a guest’s language', async ({ world }) => {
  const booking = await updateGuest(world, await bookForGuest(world), { language: 'fr' });
  expect(booking.guest.language).toBe('fr');
});

test('correcting a guest’s phone revokes the link that the wrong number received', async ({
  world,
}) => {
  await updateGuest(world, await bookForGuest(world), { phone: correctedPhone });
  await expect(openTextedLink(world, guest.phone)).rejects.toMatchObject({ code: 'not_found' });
});

test('a corrected phone receives a working link', async ({ world }) => {
  await updateGuest(world, await bookForGuest(world), { phone: correctedPhone });
  expect(await openTextedLink(world, correctedPhone)).toMatchObject({ status: null });
});

test('correcting a guest’s name keeps their link', async ({ world }) => {
  await updateGuest(world, await bookForGuest(world), { name: 'Mr Tanaka' });
  expect(await openTextedLink(world, guest.phone)).toMatchObject({ status: null });
});

test('cancelling a reservation disconnects the viewers of its link', async ({ world }) => {
  const { agent, booking } = await bookForGuest(world);
  const socket = await openSocket(world.url);
  socket.send({ type: 'viewer_hello', token: readTextedToken(world, guest.phone) });
  await socket.next({ type: 'shared_trip' });
  await agent.call(bookingRoutes.cancel, about(booking, { reason: 'Flight cancelled' }));
  expect(await socket.closed).toBe(closeCodes.signedOut);
});
