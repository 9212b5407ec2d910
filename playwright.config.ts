import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = 4173;

export default defineConfig({
  testDir: 'test/e2e',
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // The journeys play audio in real time, so they should not compete for the processor.
  workers: 1,
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    launchOptions: {
      executablePath: execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    },
  },
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
    cwd: __dirname,
    port: PORT,
  },
});
