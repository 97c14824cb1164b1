const { defineConfig } = require('@playwright/test');
const { findChromiumPath } = require('./e2e/chromium');

const HOST = '127.0.0.1:4173';

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://${HOST}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://${HOST} dev/dist`,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://${HOST}`,
  },
});
