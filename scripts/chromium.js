import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const ON_MAC = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** Where Chromium or Chrome is installed, or undefined. */
export const findChromium = () => {
  const folders = process.env.PATH.split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return process.env.CHROMIUM_PATH || [...onPath, ON_MAC].find(existsSync);
};

// Playwright's own flags already keep the browser from calling home.
const launchOptions = (args) => {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic', ...args] };
};

const playwright = async () => (await import('playwright-core')).chromium;

export const launchChromium = async (args = []) => (await playwright()).launch(launchOptions(args));

// With Playwright's debugger attached, the first exception would have V8 parse the whole app twice
// more to find its line, which no user's browser does. This keeps the lines from the start.
const LINES_KEPT = '--js-flags=--no-enable-lazy-source-positions';

/** A browser that keeps what it stores in `folder`. Each context is a process of its own. */
export const chromiumIn = (folder) => ({
  newContext: async (options) =>
    (await playwright()).launchPersistentContext(folder, {
      ...launchOptions([LINES_KEPT]),
      ...options,
    }),
});
