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

/** Returns launch options for the system's browser, so that Playwright downloads none. */
export function getChromiumLaunchOptions() {
  const pathCandidates = EXECUTABLE_NAMES.flatMap((name) =>
    process.env.PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH || [...pathCandidates, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) throw new Error('Chromium not found. Add it to PATH, or set CHROMIUM_PATH');
  return { executablePath, args: ['--disable-quic'] };
}
