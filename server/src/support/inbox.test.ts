import { supportRoutes } from '@resort-taxi/domain/contract/support.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about } from '@resort-taxi/test/support/rides.ts';
import { openThread, sendMessage } from '@resort-taxi/test/support/threads.ts';
import { expect } from 'vitest';

const listOpenAttention = (world) =>
  world.db
    .selectFrom('attentionItems')
    .select(['kind', 'subjectId', 'userId'])
    .where('clearedAt', 'is', null)
    .execute();

test('the inbox pages through unanswered threads oldest first, then answered, then closed', async ({
  world,
}) => {
  const [rider, agent] = [await world.rider(), await world.agent()];
  const closed = await openThread(rider);
  const answered = await openThread(rider);
  const reopened = await openThread(rider);
  const oldest = await openThread(rider);
  const newer = await openThread(rider);
  await agent.call(supportRoutes.close, about(closed));
  await sendMessage(agent, answered, 'Done');
  await sendMessage(agent, reopened, 'Done');
  await sendMessage(rider, reopened, 'Not yet');
  await sendMessage(rider, oldest, 'Any news?');

  const threadIds = [];
  let cursor = null;
  do {
    const page = await agent.call(supportRoutes.list, { query: { limit: 2, cursor } });
    threadIds.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  } while (cursor);
  expect(threadIds).toEqual([oldest, newer, reopened, answered, closed].map(({ id }) => id));
});

test('the unanswered count and the status filter leave out answered threads', async ({ world }) => {
  const [rider, agent] = [await world.rider(), await world.agent()];
  const { id } = await openThread(rider);
  await sendMessage(agent, await openThread(rider), 'Done');

  expect(await agent.call(supportRoutes.unanswered)).toMatchObject({ threadCount: 1 });
  const { items } = await agent.call(supportRoutes.list, { query: { status: 'open' } });
  expect(items).toMatchObject([{ id }]);
});

test('a follow-up in an unanswered thread raises the last message number', async ({ world }) => {
  const [rider, agent] = [await world.rider(), await world.agent()];
  const thread = await openThread(rider);
  const before = await agent.call(supportRoutes.unanswered);
  await sendMessage(rider, thread, 'They are orange');

  const after = await agent.call(supportRoutes.unanswered);
  expect(after.lastMessageNumber).toBeGreaterThan(before.lastMessageNumber);
});

test('a customer’s message reopens a closed thread', async ({ world }) => {
  const [rider, agent] = [await world.rider(), await world.agent()];
  const thread = await openThread(rider);
  expect((await agent.call(supportRoutes.close, about(thread))).status).toBe('closed');
  await world.advance(MINUTE);

  expect(await sendMessage(rider, thread, 'One more thing')).toMatchObject({
    status: 'open',
    waitingSince: world.clock.now().toISOString(),
  });
});

test('closing is refused when the agent has not seen the latest message', async ({ world }) => {
  const [rider, agent] = [await world.rider(), await world.agent()];
  const thread = await openThread(rider);
  await sendMessage(rider, thread, 'And my gloves');

  await expect(
    agent.call(supportRoutes.close, about(thread, { lastMessageId: thread.messages[0].id })),
  ).rejects.toMatchObject({ code: 'thread_has_new_message' });
});

test('closing a thread twice is recorded once', async ({ world }) => {
  const agent = await world.agent();
  const thread = await openThread(await world.rider());
  await agent.call(supportRoutes.close, about(thread));
  await agent.call(supportRoutes.close, about(thread));

  expect(await world.db.selectFrom('agentActions').selectAll().execute()).toMatchObject([
    { agentId: agent.id, action: 'close_thread', subjectId: thread.id },
  ]);
});

test('a safety thread needs attention until it is answered', async ({ world }) => {
  const rider = await world.rider();
  const thread = await openThread(rider, { category: 'safety' });
  expect(await listOpenAttention(world)).toEqual([
    { kind: 'safety_thread', subjectId: thread.id, userId: rider.id },
  ]);

  await sendMessage(await world.agent(), thread, 'Calling you now');
  expect(await listOpenAttention(world)).toEqual([]);
});

test('a thread needs attention from 12 minutes unanswered until it is closed', async ({
  world,
}) => {
  const [rider, agent] = [await world.rider(), await world.agent()];
  const thread = await openThread(rider);
  await world.advance(12 * MINUTE - 1);
  await sendMessage(rider, thread, 'Any news?');
  expect(await listOpenAttention(world)).toEqual([]);

  await world.advance(1);
  expect(await listOpenAttention(world)).toEqual([
    { kind: 'thread_waiting', subjectId: thread.id, userId: rider.id },
  ]);
  await agent.call(supportRoutes.close, about(thread));
  expect(await listOpenAttention(world)).toEqual([]);
});

test('a cleared attention item is not raised again for the same wait', async ({ world }) => {
  await openThread(await world.rider());
  await world.advance(12 * MINUTE);
  await world.db.updateTable('attentionItems').set({ clearedAt: world.clock.now() }).execute();
  await world.advance(MINUTE);

  expect(await listOpenAttention(world)).toEqual([]);
});
