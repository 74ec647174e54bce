const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./dev/stack/prerequisites');

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const screenshotProjects = [
  { language: 'en', colorScheme: 'light', viewport: PHONE },
  { language: 'en', colorScheme: 'light', viewport: SMALL_PHONE },
  { language: 'ps', colorScheme: 'dark', viewport: PHONE },
  { language: 'ps', colorScheme: 'dark', viewport: SMALL_PHONE },
  { language: 'fa-AF', colorScheme: 'light', viewport: PHONE },
].map(variant => ({
  name: `screenshots-${variant.language}-${variant.viewport.width}`,
  testDir: 'test/screenshots',
  timeout: 180_000,
  use: { ...variant, hasDemoHistory: true },
}));

module.exports = defineConfig({
  globalSetup: './test/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: PHONE } },
    ...screenshotProjects,
  ],
});
