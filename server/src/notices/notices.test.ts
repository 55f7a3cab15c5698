import { randomUUID } from 'node:crypto';
import { MAX_ACTIVE_NOTICES, noticeRoutes } from '@resort-taxi/domain/contract/notices.ts';
import { addSeconds, DAY, HOUR } from '@resort-taxi/domain/time.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

const postNotice = (world, agent, { seconds = HOUR, ...details } = {}) =>
  agent.call(noticeRoutes.post, {
    body: {
      id: randomUUID(),
      audience: 'both',
      text: 'Highway 99 closed at Brandywine',
      endsAt: addSeconds(world.clock.now(), seconds).toISOString(),
      ...details,
    },
  });

async function listNoticeTexts(user) {
  const { items } = await user.call(noticeRoutes.listActive);
  return items.map(({ text }) => text);
}

test('each role sees the notices of its own audience, newest first', async ({ world }) => {
  const agent = await world.agent();
  for (const audience of ['riders', 'drivers', 'both']) {
    await postNotice(world, agent, { audience, text: audience });
  }

  expect(await listNoticeTexts(await world.rider())).toEqual(['both', 'riders']);
  expect(await listNoticeTexts(await world.driver())).toEqual(['both', 'drivers']);
  expect(await listNoticeTexts(agent)).toEqual(['both', 'drivers', 'riders']);
});

test('a notice expires at its end time and connected apps are told', async ({ world }) => {
  const rider = await world.rider();
  const live = await rider.connect();
  await postNotice(world, await world.agent());
  await live.next({ type: 'changed', topic: 'notices' });
  await world.advance(HOUR - 1);
  expect(await listNoticeTexts(rider)).toHaveLength(1);

  await world.advance(1);
  await live.next({ type: 'changed', topic: 'notices' });
  expect(await listNoticeTexts(rider)).toEqual([]);
});

test('an agent ends a notice early', async ({ world }) => {
  const agent = await world.agent();
  const notice = await postNotice(world, agent);
  await agent.call(noticeRoutes.end, about(notice));

  expect(await listNoticeTexts(await world.rider())).toEqual([]);
  expect((await agent.call(noticeRoutes.listEnded)).items).toMatchObject([
    { id: notice.id, endsAt: world.clock.now().toISOString() },
  ]);
});

test('a repeated post or end is recorded once', async ({ world }) => {
  const agent = await world.agent();
  const notice = await postNotice(world, agent);
  expect(await postNotice(world, agent, { id: notice.id })).toEqual(notice);
  await agent.call(noticeRoutes.end, about(notice));
  await agent.call(noticeRoutes.end, about(notice));

  const actions = await world.db.selectFrom('agentActions').selectAll().orderBy('id').execute();
  expect(actions.map(({ action }) => action)).toEqual(['post_notice', 'end_notice']);
});

test('the end time must be within the next 90 days', async ({ world }) => {
  const agent = await world.agent();
  for (const seconds of [0, 90 * DAY + 1]) {
    await expect(postNotice(world, agent, { seconds })).rejects.toMatchObject({
      code: 'invalid_notice_end',
    });
  }
});

test('the number of active notices is limited', async ({ world }) => {
  const agent = await world.agent();
  for (let count = 0; count < MAX_ACTIVE_NOTICES; count++) await postNotice(world, agent);

  await expect(postNotice(world, agent)).rejects.toMatchObject({ code: 'too_many_notices' });
});
