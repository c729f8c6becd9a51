module.exports = {
  testMatch: ['<rootDir>/tests/*.test.js'],
  testEnvironment: 'detox/runners/jest/testEnvironment',
  globalSetup: 'detox/runners/jest/globalSetup',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  reporters: ['detox/runners/jest/reporter'],
  maxWorkers: 1,
  testTimeout: 180_000,
  transform: {},
  verbose: true,
};
