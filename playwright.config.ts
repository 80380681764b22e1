import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/chromium';

const EXPORT_PORT = 8090;

/** Set PREVIEW_URL to test a running development server instead of a new export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: 'artifacts/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: '*.capture.ts' },
    { name: 'timings', testDir: 'e2e', testMatch: '*.timing.ts', timeout: 1_800_000 },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export:preview && serve --no-clipboard --listen tcp://localhost:${EXPORT_PORT} artifacts/preview`,
        env: { NO_UPDATE_CHECK: '1' },
        port: EXPORT_PORT,
        timeout: 900_000,
      },
});
