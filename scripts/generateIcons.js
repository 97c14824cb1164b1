// Renders the wave mark to the app icon, the Android icon layers and the splash images.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromiumPath } = require('../e2e/chromium');

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/images');

// Android masks an adaptive icon to its central two thirds, hence the smaller scale.
const IMAGES = [
  {
    fileName: 'icon.png',
    color: '#5ED3BC',
    scale: 0.68,
    background: 'linear-gradient(#15362F, #0D1012)',
  },
  { fileName: 'adaptive-icon.png', color: '#5ED3BC', scale: 0.46 },
  { fileName: 'monochrome-icon.png', color: '#FFFFFF', scale: 0.46 },
  { fileName: 'splash-dark.png', color: '#5ED3BC', scale: 0.6 },
  { fileName: 'splash-light.png', color: '#09705F', scale: 0.6 },
];

// Three waves of falling amplitude.
function createPageHtml({ color, scale, background = 'none' }) {
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${IMAGE_SIZE * scale}" viewBox="0 0 100 100" fill="none" stroke="${color}"
      stroke-width="9" stroke-linecap="round">
      <path d="M8 29 q10.5 -16 21 0 t21 0 t21 0 t21 0" />
      <path d="M8 54 q10.5 -10 21 0 t21 0 t21 0 t21 0" opacity="0.75" />
      <path d="M8 76 q10.5 -4 21 0 t21 0 t21 0 t21 0" opacity="0.5" />
    </svg>
  </body>`;
}

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(createPageHtml(image));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, image.fileName),
      omitBackground: !image.background,
    });
  }
  await browser.close();
}

generateIcons();
