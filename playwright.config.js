const { defineConfig } = require('@playwright/test');
const { findChromiumPath } = require('./e2e/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/globalSetup.js',
  fullyParallel: true,
  workers: '100%',
  reporter: 'list',
  timeout: 600_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
});
