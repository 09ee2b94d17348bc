// Browser tests run on the web build in dist/, in the Chromium on PATH or the one that CHROMIUM names.

import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = 8100;

export const chromiumPath =
  process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: {
    command: `sirv dist --host 127.0.0.1 --port ${PORT} --quiet`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
  },
});
