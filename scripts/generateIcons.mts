/** Draws the app, adaptive and notification icons from assets/logo.json. */
import { chromium } from '@playwright/test';
import logo from '../assets/logo.json' with { type: 'json' };
import { findChromium } from '../dev/stack/prerequisites';

/** `markScale` keeps the adaptive icon, which is also the splash image, inside Android's mask. */
const ICONS = [
  {
    name: 'icon',
    size: 1024,
    markScale: 0.68,
    flameColor: logo.flameColor,
    background: 'linear-gradient(135deg, #126363, #008080 62%, #4aa5a5)',
  },
  { name: 'adaptive-icon', size: 1024, markScale: 0.5, flameColor: logo.flameColor },
  { name: 'notification-icon', size: 96, markScale: 0.96, flameColor: 'white' },
];

const stoneElements = logo.stones
  .map(
    ({ x, y, width, height, rx }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}"/>`,
  )
  .join('');

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, markScale, flameColor, background = 'none' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg width="${size * markScale}" viewBox="0 0 100 100" fill="white">
        <path d="${logo.flamePath}" fill="${flameColor}"/>${stoneElements}
      </svg>
    </body>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
}
await browser.close();
