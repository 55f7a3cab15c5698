import { randomUUID } from 'node:crypto';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { safetyRoutes } from '@resort-taxi/domain/contract/safety.ts';
import { about, north, pickup, requestRide } from '../support/rides.ts';
import { expect, test } from './harness/test.ts';

test.use({ hasMapLibre: true });

test('an agent sends a distant cab to a waiting rider, then finds and cancels the trip', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.agent());
  await expect(page.getByText('No open trips')).toBeVisible();

  const driver = await world.driver({ at: north(pickup, 20_000), cab: { cabNumber: 7 } });
  const trip = await requestRide(await world.rider({ phone: '+16045550152' }));
  const tripRow = page.getByRole('row', { name: /Alex Morgan/ });
  await tripRow.click();
  await page.getByRole('button', { name: 'Choose cab' }).click();
  await page.getByRole('radio', { name: /Cab 7/ }).click();
  // Rotating a tablet changes the board's layout, and must not close the dialog.
  await page.setViewportSize({ width: 900, height: 1440 });
  await page.getByRole('button', { name: 'Send offer' }).click();
  await expect(tripRow).toContainText('Offered to Cab 7');
  await driver.call(dispatchRoutes.accept, about(trip));
  await expect(tripRow).toContainText(driver.name);

  await page.keyboard.type('/604 555 0152\n');
  await page.getByRole('table', { name: 'Trips', exact: true }).getByText('Alex Morgan').click();
  await page.getByRole('button', { name: 'Cancel trip' }).click();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByText('Give a reason')).toBeVisible();
  await page.keyboard.type('Highway closed\n');
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText(
    'Noor Bakshi · Highway closed',
  );
  await expect(page.getByText('No charge')).toBeVisible();
});

test('an emergency sounds on every console page until an agent takes it', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.agent(), { path: '/agent/team' });
  await page.getByRole('heading', { name: 'Team' }).click();
  let soundCount = 0;
  await page.exposeFunction('recordSound', () => soundCount++);
  await page.evaluate('HTMLMediaElement.prototype.play = () => recordSound(); undefined');

  const rider = await world.rider();
  await rider.call(safetyRoutes.raiseEmergency, { body: { id: randomUUID() } });
  await expect(page.getByRole('alert')).toContainText('Alex Morgan');
  await expect.poll(() => soundCount).toBeGreaterThan(1);

  await page.getByRole('button', { name: 'Take it' }).click();
  await expect(page.getByRole('button', { name: 'Take it' })).toBeHidden();
  await expect(page.getByRole('list', { name: 'Needs attention' })).toContainText(
    'taken by Noor Bakshi',
  );
});
