const { test: baseTest, expect } = require('@playwright/test');

// Every test fails on an uncaught error, or on a request outside the preview's origin.
const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations = [];
    page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.message}`));
    page.on('websocket', (socket) => violations.push(`WebSocket: ${socket.url()}`));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        violations.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(violations).toEqual([]);
  },
});

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

module.exports = { test, expect, clickButton };
