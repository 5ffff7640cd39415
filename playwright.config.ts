import { defineConfig } from '@playwright/test';
import { findBrowser } from './web/host/findBrowser';

const port = process.env.PORT ?? '8418';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findBrowser(), args: ['--use-fake-device-for-media-stream'] },
  },
  projects: [
    { name: 'app', testIgnore: 'install/**' },
    // Installs the package from the registry twice, which takes minutes.
    ...(process.env.npm_lifecycle_event === 'test:install'
      ? [{ name: 'install', testMatch: 'install/**' }]
      : []),
  ],
  webServer: { command: 'npm run web:serve', env: { PORT: port }, url: `http://127.0.0.1:${port}` },
});
