import { defineConfig } from '@playwright/test';
import { findBrowser } from './web/host/findBrowser';

const port = process.env.PORT ?? '8418';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findBrowser() },
  },
  webServer: { command: 'npm run web:serve', env: { PORT: port }, url: `http://127.0.0.1:${port}` },
});
