import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The Chrome or Chromium that `CHROME_PATH` names; else one on PATH, in its usual place, or Playwright's. */
export function findBrowser(): string | undefined {
  const { CHROME_PATH, PATH = '' } = process.env;
  const onPath = NAMES.flatMap(name => PATH.split(delimiter).map(folder => join(folder, name)));
  const candidates = CHROME_PATH
    ? [CHROME_PATH]
    : [...onPath, ...USUAL_PLACES, chromium.executablePath()];
  return candidates.find(path => existsSync(path));
}
