import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PORT = 8081;

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  sideways: { width: 844, height: 390 },
  upright: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};

const SCREENSHOT_VARIANTS = [
  ['phone', 'light'],
  ['phone', 'dark'],
  ['tablet', 'light'],
  ['tablet', 'dark'],
  ['small', 'light'],
  ['sideways', 'light'],
  ['upright', 'light'],
] as const;

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: VIEWPORTS.phone } },
    ...SCREENSHOT_VARIANTS.map(([device, colorScheme]) => ({
      name: `screenshots-${device}-${colorScheme}`,
      testDir: 'test/screenshots',
      use: { viewport: VIEWPORTS[device], colorScheme, deviceScaleFactor: 1.5 },
    })),
  ],
  webServer: {
    command: `npm run dev -- --localhost --port ${PORT}`,
    url: `http://localhost:${PORT}/dev/index.bundle?platform=web&dev=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
