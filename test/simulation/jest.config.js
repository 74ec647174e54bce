const appConfig = require('../../jest.config');

module.exports = {
  ...appConfig,
  rootDir: '../..',
  testMatch: ['<rootDir>/test/simulation/*.test.js'],
  // Selects the builds of axios and pg that open real sockets.
  testEnvironment: 'node',
  globalSetup: './test/simulation/globalSetup.js',
  globalTeardown: './test/simulation/globalTeardown.js',
  setupFiles: [],
  setupFilesAfterEnv: [],
  testTimeout: 120_000,
};
