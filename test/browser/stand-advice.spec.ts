import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { ADVICE_INTERVAL_SECONDS } from '@resort-taxi/domain/dispatch/advise-stands.ts';
import { townStands } from '@resort-taxi/domain/dispatch/stands.ts';
import { town } from '@resort-taxi/domain/town.ts';
import { about, requestRide } from '../support/rides.ts';
import { goOnline } from './harness/actions.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

test('an idle driver opens directions to the advised stand', async ({ world, openApp }) => {
  const stand = townStands.find(({ label }) => label === 'Creekside Village');
  const rider = await world.rider();
  await rider.call(tripRoutes.cancel, about(await requestRide(rider, { pickup: stand }), {}));
  const driver = await world.driver();
  const page = await openApp(driver, { position: town.centre });
  await goOnline(page);
  await driver.moveTo(town.centre);
  await world.advance(ADVICE_INTERVAL_SECONDS);

  const card = page.getByRole('group', { name: 'Where to wait' });
  await expect(card).toContainText(stand.label);
  await expect(page.getByText('Wait here')).toBeVisible();
  await saveScreenshot(page, 'stand-advice');

  await page.evaluate(() => {
    globalThis.open = (url) => void (globalThis.openedUrl = url);
  });
  await card.getByRole('button', { name: 'Navigate' }).click();
  expect(await page.evaluate(() => globalThis.openedUrl)).toContain(
    `destination=${stand.lat}%2C${stand.lng}`,
  );
});
