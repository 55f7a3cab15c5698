import { north, pickup } from '../support/rides.ts';
import { DESKTOP_VIEWPORT, expect, saveScreenshot, test } from './harness/test.ts';
import { clickButton } from './screens/audit-steps.ts';

test.use({ hasMapLibre: true });

const getTag = (page, text) => page.locator('.maplibregl-marker').getByText(text, { exact: true });

const createCab = (world, cabNumber, metresNorth) =>
  world.driver({ at: north(pickup, metresNorth), cab: { cabNumber } });

/** Cabs 11 to 15 wait in a row. Cab 20 is far away, so that the map is zoomed out. */
async function createFleetWithRank(world) {
  for (let index = 0; index < 5; index++) await createCab(world, 11 + index, index * 6);
  await createCab(world, 20, 3000);
}

for (const viewport of [DESKTOP_VIEWPORT, { width: 360, height: 640 }]) {
  test(`five cabs at a rank share one tag at width ${viewport.width}`, async ({
    world,
    openApp,
  }) => {
    const page = await openApp(await world.agent(), { viewport });

    await createFleetWithRank(world);

    await expect(getTag(page, '11, 12, 13, 14, 15')).toBeVisible();
    await page.locator('.maplibregl-map').scrollIntoViewIfNeeded();
    await saveScreenshot(page, `fleet-tags-rank-${viewport.width}`);
  });
}

test('the selected cab at a rank has a tag of its own', async ({ world, openApp }) => {
  const page = await openApp(await world.agent());
  await createFleetWithRank(world);

  await clickButton(page, /^13/);

  await expect(getTag(page, '13')).toBeVisible();
  await saveScreenshot(page, 'fleet-tags-selected');
});

test('zooming in separates a shared tag', async ({ world, openApp }) => {
  const page = await openApp(await world.agent());
  await createCab(world, 11, -3000);
  await createCab(world, 12, 3000);
  await createCab(world, 13, -240);
  await createCab(world, 14, 240);
  await expect(getTag(page, '13, 14')).toBeVisible();

  await clickButton(page, 'Zoom in');

  await expect(getTag(page, '13')).toBeVisible();
  await expect(getTag(page, '14')).toBeVisible();
});
