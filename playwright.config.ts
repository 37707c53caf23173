import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/chromium';

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: Math.min(availableParallelism(), 6),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    serviceWorkers: 'block',
  },
  webServer: { command: 'node scripts/serve.mts', port },
});
