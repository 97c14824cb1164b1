const { test, expect, clickButton } = require('./fixtures');

test('a new user’s target, craving and slip survive a restart', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-08T22:00:00-05:00') });
  await page.goto('/');
  await clickButton(page, 'I understand');
  await page.getByLabel('Name').fill('Soda');
  await page.getByLabel('Price of one').fill('2.50');
  await page.getByLabel('How many a day').fill('2');
  await page.getByLabel('Start').fill('2027-01-05T22:00');
  await clickButton(page, 'Save');
  await clickButton(page, 'Craving now');
  await page.getByText('seconds left').waitFor();
  await page.clock.fastForward(90_000);
  await clickButton(page, 'Yes, it passed');
  await clickButton(page, 'Done');
  await clickButton(page, /Soda/);
  await clickButton(page, 'Log slip');
  await clickButton(page, 'Save');
  await page.getByText('Slip logged').waitFor();
  await clickButton(page, 'Back');
  // The router goes back through history.go, which is asynchronous and aborts a page load.
  await page.waitForURL('/');

  await page.reload();

  await expect(page.getByRole('timer')).toHaveText('0d0h0m');
  await expect(page.getByText(/^\$15\.0\d saved$/)).toBeVisible();
  await expect(page.getByText('1 craving ridden out')).toBeVisible();
});

test('the disclaimer can be accepted at 320 × 568', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');

  await clickButton(page, 'I understand');

  await expect(page.getByRole('heading', { name: 'Add target' })).toBeVisible();
});

test('a backup restores the records and photos after delete all', async ({ page }) => {
  await page.goto('/settings?demo');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, /Save a backup/),
  ]);
  await clickButton(page, 'Delete all data');
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await clickButton(page, 'Delete everything');
  await page.getByText('Welcome to Sugartide').waitFor();
  page.on('filechooser', async (chooser) => chooser.setFiles(await download.path()));

  await clickButton(page, 'Restore a backup');
  await clickButton(page, 'Replace and restore');
  await page.getByRole('tab', { name: 'Photos' }).click();

  await expect(page.getByAltText('Reason card 1')).toHaveJSProperty('naturalWidth', 1200);
});

test('scrolling Target Detail reaches the oldest slip', async ({ page }) => {
  await page.goto('/targets/soda?demo');
  await page.getByText('Longest streak').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(page.getByText('After a streak of 4d 16h')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});
