import type { Page } from '@playwright/test';

import { openPreview, openTab, pressButton } from './preview';

/** Opens the newest quote whose row matches `rowName`. The dataset defaults to `sample`. */
export async function openQuote(page: Page, rowName: RegExp, parameters: Record<string, string> = {}) {
  await openPreview(page, { dataset: 'sample', ...parameters });
  await openTab(page, 'Quotes');
  await page.getByRole('searchbox', { name: 'Search quotes' }).waitFor();
  await page.getByRole('button', { name: rowName }).first().click();
  await page.getByRole('button', { name: 'Quote menu' }).waitFor();
}

export async function openSigningStep(page: Page, rowName: RegExp, parameters: Record<string, string> = {}) {
  await openQuote(page, rowName, parameters);
  await pressButton(page, 'Get signature');
  await pressButton(page, 'Continue to sign');
}

export function getSignaturePad(page: Page) {
  return page.getByRole('img', { name: 'Sign here with your finger' });
}

/** Returns the page coordinates of points that are given in the pad's 600 × 240 view box. */
export async function convertPadPoints(page: Page, points: [number, number][]) {
  const pad = getSignaturePad(page);
  await pad.scrollIntoViewIfNeeded();
  const box = await pad.boundingBox();
  if (!box) throw new Error('The signature pad has no bounding box');
  const scale = box.width / 600;
  return points.map(([x, y]) => ({ x: box.x + x * scale, y: box.y + y * scale }));
}

/** Drags the mouse through `points`, which are in the pad's view box. */
export async function drawStroke(page: Page, points: [number, number][]) {
  for (const [index, { x, y }] of (await convertPadPoints(page, points)).entries()) {
    await page.mouse.move(x, y);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}
