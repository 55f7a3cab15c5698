import { randomUUID } from 'node:crypto';
import { findFreePort } from '../../support/free-port.ts';

const DEFAULT_CONTEXT_OPTIONS = {
  locale: 'en-CA',
  // Without a GPU, map animations saturate the CPU.
  reducedMotion: 'reduce',
};

function rejectContextChange() {
  throw new Error('This call changes every page of the shared context. Pass `hasOwnContext: true`');
}

/**
 * Launches a worker's browser with one persistent context for its tests. Chromium keeps compiled
 * scripts only in such a context, and by URL, so each test's server must listen on `port`.
 */
export async function launchSharedContext(browserType, launchOptions) {
  const port = await findFreePort();
  const origin = `http://127.0.0.1:${port}`;
  const baseOptions = { ...DEFAULT_CONTEXT_OPTIONS, baseURL: origin };
  const context = await browserType.launchPersistentContext('', {
    ...launchOptions,
    ...baseOptions,
  });
  context.setOffline = rejectContextChange;
  context.clock.install = rejectContextChange;
  const [blankPage] = context.pages();
  const devTools = await context.newCDPSession(blankPage);
  const openedPages = [];

  async function openSharedPage({ viewport, colorScheme }) {
    // `newPage` always opens a tab, and the tab behind it would draw only one frame a second.
    const [page] = await Promise.all([
      context.waitForEvent('page'),
      devTools.send('Target.createTarget', {
        url: 'about:blank',
        newWindow: openedPages.length > 0,
      }),
    ]);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    return page;
  }

  return {
    port,

    /** Any of `contextOptions`, such as `locale`, also gives the page a context of its own. */
    async openPage({ viewport, colorScheme, hasOwnContext = false, ...contextOptions }) {
      const pageOptions = { viewport, colorScheme };
      const page =
        hasOwnContext || Object.keys(contextOptions).length > 0
          ? await context.browser().newPage({ ...baseOptions, ...pageOptions, ...contextOptions })
          : await openSharedPage(pageOptions);
      openedPages.push(page);
      // The dev app gives each named window its own storage, and hides its demo tools.
      await page.addInitScript((name) => (globalThis.name ||= name), randomUUID());
      return page;
    },

    /** Closes a test's pages and deletes what they stored. */
    async reset() {
      await Promise.all(openedPages.splice(0).map((page) => page.close()));
      await devTools.send('Storage.clearDataForOrigin', {
        origin,
        storageTypes: 'cookies,indexeddb,local_storage',
      });
    },

    close: () => context.close(),
  };
}
