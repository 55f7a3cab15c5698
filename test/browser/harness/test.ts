import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { expoCli } from '@resort-taxi/dev/cli/bundler.ts';
import { serveMapFiles } from '@resort-taxi/dev/server/map-files.ts';
import { serveDevRoutes } from '@resort-taxi/dev/server/routes.ts';
import { webApp } from '@resort-taxi/production/http/web-app.ts';
import { runningClock } from '../../support/clocks.ts';
import { startWorld } from '../../support/world.ts';
import { createConsoleMonitor } from './console-monitor.ts';

export { expect };

const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
const EMPTY_MAP_STYLE_PATH = '/dev/map/empty.json';
const SCREENSHOT_DELAY_MS = 700;

export const test = base.extend({
  /** Rendering the sketch map without a GPU is slow, so by default maps show only markers and routes. */
  hasSketchMap: [Boolean(process.env.SCREENSHOTS), { option: true }],

  /** A server and database for this test alone. The server also serves the exported dev app. */
  async world({ hasSketchMap }, use) {
    const world = await startWorld({
      clock: runningClock(),
      async extend(http, { providers, clock }) {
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
   * Opens the app in a new browser context, signed in as `user`, or signed out if `user` is null.
   * `position` and `locationMode` configure the location stand-in. Other options go to
   * `browser.newContext`, such as `colorScheme`, `viewport` or `locale`.
   */
  async openApp({ browser, world, consoleMonitor }, use) {
    const contexts = [];
    await use(async (user, { position, locationMode, path = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: world.url,
        viewport: user?.role === 'agent' ? DESKTOP_VIEWPORT : PHONE_VIEWPORT,
        locale: 'en-CA',
        // Without a GPU, map animations saturate the CPU.
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      contexts.push(context);
      consoleMonitor.watchContext(context);
      // A named window hides the demo tools.
      await context.addInitScript(() => (globalThis.name ||= 'test'));
      await context.addInitScript(shiftDeviceClock, world.clock.now() - Date.now());

      const page = await context.newPage();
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
    await Promise.all(contexts.map((context) => context.close()));
    expect(unexpectedMessages, 'unexpected browser console messages').toEqual([]);
  },
});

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
