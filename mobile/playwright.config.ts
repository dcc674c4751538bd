import fs from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const METRO_PORT = 8091;
const ENV_FILE_PATH = path.resolve(__dirname, '../.env');

if (fs.existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}
const runningServerUrl = process.env.PREVIEW_URL;

// Workers inherit this value, so each run has one output directory that no other run clears.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  testIgnore: process.env.SCRATCH ? [] : ['**/scratch/**'],
  outputDir: `test-results/${process.env.PLAYWRIGHT_RUN_ID}`,
  globalSetup: './e2e/support/buildBundle.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: runningServerUrl ?? `http://localhost:${METRO_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  webServer: runningServerUrl
    ? undefined
    : {
        command: `npm start -- --port ${METRO_PORT} --no-interactive`,
        url: `http://localhost:${METRO_PORT}/preview`,
        timeout: 120_000,
      },
});
