const { AxeBuilder } = require('@axe-core/playwright');
const { listRouteUrls } = require('../test/routeUrls');
const { EXTREME_RECORDS } = require('./extremeRecords');
const { test, expect, clickButton } = require('./fixtures');
const { findLayoutFaults } = require('./layoutFaults');

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

// A screen is a URL and the buttons that open it from there. The timer comes last, because an
// active craving reopens at every launch.
const SCREENS = [
  ...listRouteUrls()
    .filter((url) => url !== '/craving')
    .map((url) => [url]),
  ['/unknown'],
  ['/photos', 'Before/After'],
  ['/settings', 'Currency'],
  ['/settings', 'Delete all data'],
  ['/targets/new', 'Save'],
  ['/craving'],
];

/**
 * Opens First launch and then every screen over the extreme records, calling `inspectScreen(name)`
 * on each.
 */
async function visitScreens(page, inspectScreen) {
  await page.goto('/');
  await page.getByText('Welcome to Sugartide').waitFor();
  await inspectScreen('First launch');

  await page.addInitScript((records) => (globalThis.previewSeed = records), EXTREME_RECORDS);
  for (const [url, controlText] of SCREENS) {
    await page.goto(url);
    await page.getByRole('heading').first().waitFor();
    if (controlText) {
      await page.getByText(controlText, { exact: true }).click();
    }
    // Lists measure their rows and modals animate in.
    await page.waitForTimeout(400);
    await inspectScreen([url, controlText].join(' '));
  }

  await page.clock.setSystemTime(Date.now() + 90_000);
  await page.getByText('Did the urge pass?').waitFor();
  await inspectScreen('Craving question');
  await clickButton(page, 'No, I slipped');
  await clickButton(page, 'Save');
  await page.getByText('Slip logged').waitFor();
  await inspectScreen('Slipped outcome');
}

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

// Polls, because on a loaded machine a screen can still be animating when it is first inspected.
function expectNoFaults(screenName, findFaults) {
  return expect.soft.poll(findFaults, { message: screenName }).toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    for (const viewport of VIEWPORTS) {
      test(`no screen has a layout fault at ${viewport.width} × ${viewport.height}`, async ({
        page,
      }) => {
        await page.setViewportSize(viewport);

        await visitScreens(page, (name) =>
          expectNoFaults(name, () => page.evaluate(findLayoutFaults)),
        );
      });
    }

    test('no screen has a serious or critical axe finding', async ({ page }) => {
      await visitScreens(page, (name) => expectNoFaults(name, () => findAxeViolations(page)));
    });
  });
}
