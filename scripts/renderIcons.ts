// Renders the app icons and the splash image in assets/images from the SVG sources in assets/icons.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import appConfig from '../app.json';
import { findChromiumPath } from '../e2e/chromium';

const IMAGE_SIZE_PIXELS = 1024;
const { primaryColor } = appConfig.expo;

/** An Android launcher shows the central 72 of an adaptive icon's 108 dp, and may mask all but a 66 dp circle. */
const ADAPTIVE_ICON_STYLE = 'scale: 0.66';

const IMAGES = [
  { name: 'icon', source: 'page', style: `background: ${primaryColor}` },
  { name: 'adaptive-icon', source: 'page', style: ADAPTIVE_ICON_STYLE },
  { name: 'monochrome-icon', source: 'page-monochrome', style: ADAPTIVE_ICON_STYLE },
  // Android 12 masks the splash image with a circle, so the tile leaves a margin.
  { name: 'splash', source: 'page', style: `background: ${primaryColor}; border-radius: 23%; scale: 0.6` },
];

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PIXELS, height: IMAGE_SIZE_PIXELS } });
  for (const { name, source, style } of IMAGES) {
    const svg = readFileSync(`assets/icons/${source}.svg`, 'utf8');
    await page.setContent(`<style>body { margin: 0 } svg { display: block; ${style} }</style>${svg}`);
    // The App Store refuses an icon with an alpha channel.
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void renderIcons();
