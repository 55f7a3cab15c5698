import { pickup, requestRide } from '../support/rides.ts';
import { expect, test } from './harness/test.ts';

/** Runs in the page. Blocks the main thread during the reload, as a slow render would. */
function reloadWhenTextAppears(text) {
  const observer = new MutationObserver(() => {
    if (!document.body.textContent.includes(text)) return;
    observer.disconnect();
    location.reload();
    const blockedUntil = performance.now() + 500;
    while (performance.now() < blockedUntil);
  });
  observer.observe(document.body, { childList: true, subtree: true });
}

test('an accepted trip survives an immediate reload without a connection', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.driver({ at: pickup }), { position: pickup });
  await expect(page.getByText('Waiting for requests')).toBeVisible();
  // Both take effect at the next page load.
  await page.routeWebSocket(/\/v1\//, (socket) => socket.close());
  await page.addInitScript(() => {
    globalThis.fetch = () => Promise.reject(new TypeError('Failed to fetch'));
  });
  await page.evaluate(reloadWhenTextAppears, 'Arrived at pick-up');
  await requestRide(await world.rider());

  const reload = page.waitForEvent('load');
  await page.getByRole('button', { name: 'Accept' }).click();
  await reload;

  await expect(page.getByRole('button', { name: 'Arrived at pick-up' })).toBeVisible();
});
