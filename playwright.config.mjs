import { launchOptions } from './scripts/support/browser.mjs';

export default {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // On two cores, the third runs while the others wait for the page.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
  },
};
