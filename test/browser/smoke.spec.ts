import { expect, saveScreenshot, test } from './harness/test.ts';
test('smoke', async ({ world, openApp }) => {
  const page = await openApp(await world.rider());
  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
  await saveScreenshot(page, 'home');
});
