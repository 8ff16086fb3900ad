import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const baseURL = `http://127.0.0.1:${process.env.PORT ?? 8090}`;

const findChromium = (): string => {
  try {
    return execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('The browser tests need "chromium" or "chromium-browser" on PATH.');
  }
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    // This locale has a 24-hour clock.
    locale: 'en-GB',
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev',
    // Waiting for the bundle keeps a cold build out of the first test's timeout.
    url: `${baseURL}/dev/main.bundle?platform=web`,
    reuseExistingServer: true,
    timeout: 600_000,
  },
});
