import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './scripts/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const previewDirectory = process.env.PREVIEW_DIRECTORY ?? 'dist/preview';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  outputDir: `test-results/${port}`,
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: chromiumLaunchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'tests', testDir: 'tests', testMatch: '**/*.spec.ts', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${port} ${previewDirectory}`,
    env: { NO_UPDATE_CHECK: '1' },
    port,
  },
});
