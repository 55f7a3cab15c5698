import { settingsRoutes } from '@resort-taxi/domain/contract/settings.ts';
import { defaultTariff } from '@resort-taxi/domain/fare.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

test('a rider opens the rates from Account and sees a change at once', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.rider(), { path: '/account' });
  await saveScreenshot(page, 'account');
  await page.getByRole('button', { name: 'Rates' }).click();
  await expect(page.getByText('$2.20')).toBeVisible();

  const manager = await world.agent();
  const fareConfig = { ...defaultTariff, perKmCents: 250 };
  await manager.call(settingsRoutes.update, { body: { fareConfig, reason: 'Winter rates' } });
  await expect(page.getByText('$2.50')).toBeVisible();
});
