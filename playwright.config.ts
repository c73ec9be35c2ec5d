import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name)))
  .find(existsSync);

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './scripts/before-tests.mjs',
  fullyParallel: true,
  workers: 3,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 1180, height: 820 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    // Only the offline tests need it, and it would fetch the whole app again for each of the others.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    // With neither, Playwright uses the browser from `npx playwright install chromium`.
    launchOptions: { executablePath: process.env.CHROMIUM ?? onPath },
  },
});
