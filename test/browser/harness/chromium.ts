import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];
const MACOS_PATHS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

const DISABLED_FEATURES = [
  // Each browser context would otherwise render the address bar's pop-ups: over 1 s of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last `--disable-features`, so the rest repeat Playwright's defaults.
  // These interfere with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'PaintHolding',
  // These connect to other hosts.
  'AimEnabled',
  'AutofillServerCommunication',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

/** Returns launch options for the system's browser, so that Playwright downloads none. */
export function getChromiumLaunchOptions() {
  const pathCandidates = EXECUTABLE_NAMES.flatMap((name) =>
    process.env.PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH || [...pathCandidates, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) throw new Error('Chromium not found. Add it to PATH, or set CHROMIUM_PATH');
  return {
    executablePath,
    args: ['--disable-quic', `--disable-features=${DISABLED_FEATURES.join()}`],
  };
}
