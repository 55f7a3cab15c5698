import { randomUUID } from 'node:crypto';
import { supportRoutes } from '@resort-taxi/domain/contract/support.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { openThread, sendMessage } from '@resort-taxi/test/support/threads.ts';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { MAX_THREAD_MESSAGES } from './send-message.ts';

const notFound = { status: 404 };

test('a thread lists its messages oldest first, with only the agent’s first name', async ({
  world,
}) => {
  const rider = await world.rider();
  const thread = await openThread(rider);
  await sendMessage(await world.agent(), thread, 'We have them');

  expect(await rider.call(supportRoutes.get, about(thread))).toMatchObject({
    status: 'answered',
    messages: [
      { text: 'I left my goggles', isFromAgent: false, authorName: 'Alex Morgan' },
      { text: 'We have them', isFromAgent: true, authorName: 'Noor' },
    ],
  });
});

test('a thread links only to a trip of its own rider or driver', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'accepted');
  const link = { tripId: trip.id };

  expect(await openThread(rider, link)).toMatchObject({ ...link, tripNumber: trip.number });
  expect(await openThread(driver, link)).toMatchObject(link);
  await expect(openThread(await world.rider(), link)).rejects.toMatchObject(notFound);
});

test('another customer can neither read nor write a thread', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'accepted');
  const thread = await openThread(rider, { tripId: trip.id });

  expect((await driver.call(supportRoutes.list)).items).toEqual([]);
  await expect(driver.call(supportRoutes.get, about(thread))).rejects.toMatchObject(notFound);
  await expect(sendMessage(driver, thread, 'Hello')).rejects.toMatchObject(notFound);
  await expect(openThread(driver, { id: thread.id })).rejects.toMatchObject({ code: 'id_taken' });
});

test('concurrent repeats of a thread or a message are stored once', async ({ world }) => {
  const rider = await world.rider();
  const thread = { id: randomUUID() };
  const messageId = randomUUID();
  await Promise.all([openThread(rider, thread), openThread(rider, thread)]);
  await Promise.all([
    sendMessage(rider, thread, 'Blue ones', messageId),
    sendMessage(rider, thread, 'Blue ones', messageId),
  ]);

  const { messages } = await rider.call(supportRoutes.get, about(thread));
  expect(messages.map(({ text }) => text)).toEqual(['I left my goggles', 'Blue ones']);
});

test('a message has from 1 to 2,000 characters', async ({ world }) => {
  const rider = await world.rider();
  const thread = await openThread(rider, { text: 'é'.repeat(2000) });

  expect(thread.messages[0].text).toHaveLength(2000);
  await expect(sendMessage(rider, thread, ' \n ')).rejects.toMatchObject({ status: 400 });
  await expect(sendMessage(rider, thread, 'é'.repeat(2001))).rejects.toMatchObject({ status: 400 });
});

test('a full thread refuses the customer but accepts an agent’s reply', async ({ world }) => {
  const rider = await world.rider();
  const thread = await openThread(rider);
  await sql`
    insert into support_messages (id, thread_id, author_id, is_from_agent, is_unread, text, at)
    select gen_random_uuid(), thread_id, author_id, false, false, text, at
    from support_messages, generate_series(2, ${MAX_THREAD_MESSAGES})
  `.execute(world.db);

  await expect(sendMessage(rider, thread, 'More')).rejects.toMatchObject({ code: 'thread_full' });
  expect((await sendMessage(await world.agent(), thread, 'Hello')).status).toBe('answered');
});

test('a reply alerts the customer in their language', async ({ world }) => {
  const rider = await world.rider({ language: 'fr' });
  const thread = await openThread(rider);
  const live = await rider.connect();
  await sendMessage(await world.agent(), thread, 'Nous les avons');

  expect((await live.next({ type: 'news' })).alert).toEqual({
    title: 'Le soutien a répondu',
    body: 'Nous les avons',
    href: `/support/${thread.id}`,
    channel: 'messages',
  });
});

test('marking a reply as read leaves later replies unread', async ({ world }) => {
  const [rider, agent] = [await world.rider(), await world.agent()];
  const thread = await openThread(rider);
  const lastMessageId = randomUUID();
  await sendMessage(agent, thread, 'Looking', lastMessageId);
  await sendMessage(agent, thread, 'Found them');
  expect(await rider.call(supportRoutes.unread)).toEqual({ unreadCount: 2 });

  await rider.call(supportRoutes.markRead, about(thread, { lastMessageId }));
  expect(await rider.call(supportRoutes.unread)).toEqual({ unreadCount: 1 });
  expect((await rider.call(supportRoutes.list)).items).toMatchObject([{ unreadCount: 1 }]);
});

test('a customer’s threads are paged by their latest message', async ({ world }) => {
  const rider = await world.rider();
  const [first, second] = [await openThread(rider), await openThread(rider)];
  await sendMessage(rider, first, 'Any news?');

  const page = await rider.call(supportRoutes.list, { query: { limit: 1 } });
  expect(page.items).toMatchObject([{ id: first.id, lastMessage: { text: 'Any news?' } }]);
  expect(await rider.call(supportRoutes.list, { query: { cursor: page.next } })).toMatchObject({
    items: [{ id: second.id }],
    next: null,
  });
});
