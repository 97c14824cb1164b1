const { test, expect, clickButton } = require('./fixtures');

const COMPARISON_URL = '/progress/compare?firstId=first&secondId=latest&demo';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragMouse(page, { x, y }, distanceX) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distanceX, y, { steps: 20 });
  await page.mouse.up();
}

test('dragging the divider moves the comparison slider', async ({ page }) => {
  await page.goto(COMPARISON_URL);
  const slider = page.getByRole('slider');
  await slider.hover();

  await dragMouse(page, await getCenter(slider), 190);

  await expect(slider).toHaveAttribute('aria-valuenow', '100');
});

test('pinching zooms the compared photos', async ({ page }) => {
  await page.goto(COMPARISON_URL);
  await page.getByRole('slider').hover();
  // Otherwise the browser takes the gesture to zoom the page.
  await page.addStyleTag({ content: '* { touch-action: none !important }' });
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, distances) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: distances.map((distance) => ({ x: 100, y: 360 + distance })),
    });

  await sendTouches('touchStart', [-40, 40]);
  for (let distance = 50; distance <= 160; distance += 10) {
    await sendTouches('touchMove', [-distance, distance]);
  }
  await sendTouches('touchEnd', []);

  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
});

test('dragging pans a zoomed photo', async ({ page }) => {
  await page.goto(COMPARISON_URL);
  await clickButton(page, 'Zoom in');
  const photo = page.getByRole('img', { name: /^Photo from/ }).first();
  await expect.poll(async () => (await photo.boundingBox()).width).toBe(700);

  await dragMouse(page, { x: 40, y: 300 }, 100);

  await expect.poll(async () => (await getCenter(photo)).x).toBeGreaterThan(250);
});

test('a 12-megapixel photo is stored at 1600 px', async ({ page }) => {
  await page.goto('/reasons/new?demo');
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 }).toDataURL(
      'image/jpeg',
    ),
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }),
  );

  await clickButton(page, 'Choose photo');

  await expect(page.getByAltText('Your photo')).toHaveJSProperty('naturalWidth', 1600);
});

test('scrolling sideways shows the next reason card', async ({ page }) => {
  await page.goto('/craving?targetId=soda&demo');
  await page.getByText('Keep up on the summer hike').hover();

  await page.mouse.wheel(350, 0);

  await expect(page.getByRole('button', { name: 'Showing 2 of 2' })).toBeVisible();
});
