import { expect, type Page } from '@playwright/test';

import { findSeriousViolations, findSmallTargets } from './accessibilityChecks';
import { FONT_SCALE } from '../preview';

const SCREENSHOT_DIRECTORY = `artifacts/screenshots${FONT_SCALE ? `/font-scale-${FONT_SCALE}` : ''}`;
const SETTLE_TIME_MS = 400;

const PHONE_VIEWPORT = { width: 390, height: 844 };
const OTHER_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

/** Saves the current screen in light and dark as `<name>_<width>x<height>_<scheme>.png`, and checks its accessibility. */
export async function captureScreen(page: Page, name: string) {
  const { width, height } = page.viewportSize() ?? PHONE_VIEWPORT;
  // A screen that mounts during the change of scheme would miss it.
  await page.waitForTimeout(SETTLE_TIME_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_TIME_MS);
    const screenName = `${name}_${width}x${height}_${colorScheme}`;
    await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${screenName}.png` });
    expect.soft(await findSeriousViolations(page), `axe findings in ${screenName}`).toEqual([]);
  }
  expect.soft(await findSmallTargets(page), `small targets in ${name} at ${width}`).toEqual([]);
}

/** Captures a main screen on a phone, a small phone, and a tablet in both orientations. */
export async function captureScreenAtAllSizes(page: Page, name: string) {
  for (const viewport of [...OTHER_VIEWPORTS, PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await captureScreen(page, name);
  }
}
