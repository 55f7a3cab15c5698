import { AxeBuilder } from '@axe-core/playwright';
import { expect, saveScreenshot, test } from '../harness/test.ts';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const BLOCKING_IMPACTS = ['serious', 'critical'];
const SCREENSHOTS_TIMEOUT_MS = 60_000;

const PHONE_VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const DESKTOP_VIEWPORTS = [
  { width: 1024, height: 768 },
  { width: 1440, height: 900 },
];

/**
 * Checks the page's current state with axe. A violation fails the test without stopping it, so one
 * run reports every screen. If `SCREENSHOTS` is set, also saves `<name>-<width>-<scheme>.png` at
 * both phone sizes or, for a page in a desktop viewport, both desktop sizes.
 */
export async function auditScreen(page, name) {
  expect.soft(await findViolations(page), `accessibility violations on ${name}`).toEqual([]);
  if (process.env.SCREENSHOTS) await saveScreenshotVariants(page, name);
}

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page per audit, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
    );
}

async function saveScreenshotVariants(page, name) {
  test.setTimeout(test.info().timeout + SCREENSHOTS_TIMEOUT_MS);
  const initialViewport = page.viewportSize();
  const isDesktop = initialViewport.width >= DESKTOP_VIEWPORTS[0].width;
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of isDesktop ? DESKTOP_VIEWPORTS : PHONE_VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, `${name}-${viewport.width}-${colorScheme}`);
    }
  }
  await page.setViewportSize(initialViewport);
}
