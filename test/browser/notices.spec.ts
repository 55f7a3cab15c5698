import { HOUR } from '@resort-taxi/domain/time.ts';
import { expect, test } from './harness/test.ts';

test('a posted notice shows on the rider’s home until its end time', async ({ world, openApp }) => {
  const noticeText = 'Highway 99 closed at Brandywine';
  const riderPage = await openApp(await world.rider());
  const agentPage = await openApp(await world.agent(), { path: '/agent/notices' });

  await agentPage.getByRole('textbox', { name: 'Notice' }).fill(noticeText);
  await agentPage.getByRole('button', { name: 'Post notice' }).click();
  await expect(riderPage.getByText(noticeText)).toBeVisible();

  await world.advance(4 * HOUR);
  await expect(riderPage.getByText(noticeText)).toBeHidden();
  await expect(agentPage.getByText('No notice is showing.')).toBeVisible();
});
