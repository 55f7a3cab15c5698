import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { expoCli } from '@resort-taxi/dev/cli/bundler.ts';
import { serveMapFiles } from '@resort-taxi/dev/server/map-files.ts';
import { serveDevRoutes } from '@resort-taxi/dev/server/routes.ts';
import { webApp } from '@resort-taxi/production/http/web-app.ts';
import { runningClock } from '../../support/clocks.ts';
import { startWorld } from '../../support/world.ts';
import { createConsoleMonitor } from './console-monitor.ts';
import { launchSharedContext } from './shared-context.ts';

export { expect };

const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
const EMPTY_MAP_STYLE_PATH = '/dev/map/empty.json';
const SCREENSHOT_DELAY_MS = 700;

export const test = base.extend({
  /** Rendering the sketch map without a GPU is slow, so by default maps show only markers and routes. */
  hasSketchMap: [Boolean(process.env.SCREENSHOTS), { option: true }],

  /** If false, the app shows the plain map that it uses until MapLibre has loaded. */
  hasMapLibre: [true, { option: true }],

  sharedContext: [
    async ({ playwright, launchOptions }, use) => {
      const sharedContext = await launchSharedContext(playwright.chromium, launchOptions);
      await use(sharedContext);
      await sharedContext.close();
    },
    { scope: 'worker' },
  ],

  /** A server and database for this test alone. The server also serves the exported dev app. */
  async world({ sharedContext, hasSketchMap }, use) {
    const world = await startWorld({
      clock: runningClock(),
      settings: { port: sharedContext.port },
      async extend(http, { providers, clock }) {
        // The shared context outlives the test, and its unused connections would delay `stop`.
        http.addHook('preClose', async () => http.server.closeAllConnections());
        serveDevRoutes(http, providers, (seconds) => world.advance(seconds).then(clock.now));
        serveMapFiles(http, hasSketchMap ? undefined : EMPTY_MAP_STYLE_PATH);
        http.get(EMPTY_MAP_STYLE_PATH, () => ({ version: 8, sources: {}, layers: [] }));
        await webApp(http, { root: join(expoCli.cwd, 'dist'), mapStyles: {} });
      },
    });
    world.context.settings.publicUrl = world.url;
    await use(world);
    await world.stop();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright parses dependencies from this pattern.
  async consoleMonitor({}, use) {
    await use(createConsoleMonitor());
  },

  /**
   * Opens the app in a new page, signed in as `user`, or signed out if `user` is null. `position`
   * and `locationMode` configure the location stand-in. Other options go to `openPage`, such as
   * `colorScheme`, `viewport`, `locale` or `hasOwnContext`.
   */
  async openApp(
    {
      sharedContext,
      world,
      consoleMonitor,
      hasMapLibre,
      hasSketchMap,
      actionTimeout,
      navigationTimeout,
    },
    use,
  ) {
    await use(async (user, { position, locationMode, path = '/', ...pageOptions } = {}) => {
      const page = await sharedContext.openPage({
        viewport: user?.role === 'agent' ? DESKTOP_VIEWPORT : PHONE_VIEWPORT,
        ...pageOptions,
      });
      page.setDefaultTimeout(actionTimeout);
      page.setDefaultNavigationTimeout(navigationTimeout);
      consoleMonitor.watchPage(page);
      await page.addInitScript(shiftDeviceClock, world.clock.now() - Date.now());
      if (!hasMapLibre && !hasSketchMap) await blockMapLibre(page);

      await page.goto(user ? `/sign-in?next=${encodeURIComponent(path)}` : path);
      if (position) await setDevicePosition(page, position);
      if (locationMode) await setLocationMode(page, locationMode);
      if (user) {
        await page.evaluate(
          (contact) => globalThis.remote.signIn(contact),
          user.email ?? user.phone,
        );
        await page.waitForURL(({ pathname }) => !['/', '/sign-in'].includes(pathname));
      }
      return page;
    });
    const unexpectedMessages = consoleMonitor.getUnexpectedMessages();
    await sharedContext.reset();
    expect(unexpectedMessages, 'unexpected browser console messages').toEqual([]);
  },
});

/** `page.route` would also turn off the cache of compiled scripts. */
async function blockMapLibre(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable', { maxTotalBufferSize: 0 });
  await devTools.send('Network.setBlockedURLs', { urls: ['*/maplibre-*.js'] });
}

/** Runs in the page. Playwright's own clock would also replace timers and animation frames. */
function shiftDeviceClock(offsetMs) {
  const readSystemTime = Date.now;
  Date.now = () => readSystemTime() + offsetMs;
}

export function setDevicePosition(page, { lat, lng }) {
  return page.evaluate((position) => globalThis.remote.location.moveTo(position), { lat, lng });
}

export function setLocationMode(page, locationMode) {
  return page.evaluate((mode) => globalThis.remote.location.setMode(mode), locationMode);
}

/** Writes `<name>.png` to the directory in `SCREENSHOTS`. Does nothing if that variable is unset. */
export async function saveScreenshot(page, name) {
  if (!process.env.SCREENSHOTS) return;
  await expect(
    page.locator('[aria-busy=true]:has(.maplibregl-map, [role=region])').filter({ visible: true }),
  ).toHaveCount(0);
  // Camera moves and label fades emit no DOM event.
  await page.waitForTimeout(SCREENSHOT_DELAY_MS);
  await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });
}
