const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./dev/stack/prerequisites');

const APPEARANCES = [
  { language: 'en', colorScheme: 'light' },
  { language: 'ps', colorScheme: 'dark' },
];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const screenshotProjects = APPEARANCES.flatMap(appearance =>
  VIEWPORTS.map(viewport => ({
    name: `screenshots-${appearance.language}-${viewport.width}`,
    testDir: 'test/screenshots',
    timeout: 180_000,
    use: { ...appearance, viewport, hasDemoHistory: true },
  })),
);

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
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: VIEWPORTS[0] } },
    ...screenshotProjects,
  ],
});
