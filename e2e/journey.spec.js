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
  await clickButton(page, 'Back');

  await page.goto('/');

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
