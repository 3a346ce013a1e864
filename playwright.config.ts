import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';
import { PHONE } from './e2e/support/devices';

const SCREENSHOT_TITLE = /screenshot: /;
// Each worker's server keeps up to 10 of PostgreSQL's default 100 connections open.
const MAX_WORKER_COUNT = 5;

export default defineConfig({
  testDir: 'e2e',
  // A scene in screens/ declares two tests: `accessibility: …` and `screenshot: …`.
  testMatch: ['*.spec.ts', 'screens/*.ts'],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // One more than the core count, because a worker is idle while it waits for an animation.
  workers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    viewport: PHONE.viewport,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', grepInvert: SCREENSHOT_TITLE },
    {
      name: 'screenshots',
      grep: SCREENSHOT_TITLE,
      use: { deviceScaleFactor: 2 },
      teardown: 'contact-sheets',
    },
    { name: 'contact-sheets', testMatch: 'support/contactSheets.ts' },
  ],
});
