// Renders the app icon, the Android icon layers, the splash images and the widget picker preview.
const fs = require('node:fs');
const { chromium } = require('@playwright/test');
const { findChromiumPath } = require('../e2e/chromium');

const ICON_SIZE = 1024;
const ANDROID_RESOURCE_DIRECTORY = 'modules/sugartide-native/android/src/main/res';
const FONT_PATH = 'node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';

// Android masks an adaptive icon to its central two thirds, hence the smaller scale.
const ICONS = [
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
const WIDGET_PREVIEWS = [
  {
    directory: 'drawable-nodpi',
    tint: '#D9F2EC',
    card: '#FFFFFF',
    text: '#12181A',
    accent: '#09705F',
  },
  {
    directory: 'drawable-night-nodpi',
    tint: '#15362F',
    card: '#1A1F22',
    text: '#F3F6F6',
    accent: '#5ED3BC',
  },
];

// Three waves of falling amplitude.
function createIconHtml({ color, scale, background = 'none' }) {
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${ICON_SIZE * scale}" viewBox="0 0 100 100" fill="none" stroke="${color}"
      stroke-width="9" stroke-linecap="round">
      <path d="M8 29 q10.5 -16 21 0 t21 0 t21 0 t21 0" />
      <path d="M8 54 q10.5 -10 21 0 t21 0 t21 0 t21 0" opacity="0.75" />
      <path d="M8 76 q10.5 -4 21 0 t21 0 t21 0 t21 0" opacity="0.5" />
    </svg>
  </body>`;
}

function createWidgetHtml({ tint, card, text, accent }) {
  const fontUrl = `data:font/ttf;base64,${fs.readFileSync(FONT_PATH, 'base64')}`;
  return `<style>@font-face { font-family: Inter; src: url(${fontUrl}) } body { margin: 0 }</style>
    <svg viewBox="0 0 320 150" font-family="Inter" font-size="14" fill="${text}">
      <linearGradient id="fill" y2="1"><stop stop-color="${tint}" /><stop offset="1" stop-color="${card}" /></linearGradient>
      <rect width="320" height="150" rx="20" fill="url(#fill)" />
      <text x="16" y="35">Soda</text>
      <text x="16" y="73" font-size="34">12d</text>
      <text x="16" y="97" opacity="0.75">4:12:09</text>
      <text x="16" y="123" fill="${accent}">$60.88 saved</text>
      <rect x="178" y="49" width="126" height="52" rx="12" />
      <text x="241" y="80" text-anchor="middle" font-size="15" fill="${card}">Craving now</text>
    </svg>`;
}

async function generateImages() {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const icon of ICONS) {
    await page.setContent(createIconHtml(icon));
    await page.screenshot({
      path: `assets/images/${icon.fileName}`,
      omitBackground: !icon.background,
    });
  }
  await page.setViewportSize({ width: 960, height: 450 });
  for (const preview of WIDGET_PREVIEWS) {
    await page.setContent(createWidgetHtml(preview));
    await page.screenshot({
      path: `${ANDROID_RESOURCE_DIRECTORY}/${preview.directory}/streak_widget_preview.png`,
      omitBackground: true,
    });
  }
  await browser.close();
}

generateImages();
