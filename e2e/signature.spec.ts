import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { pressButton, test } from './preview';
import { convertPadPoints, drawStroke, getSignaturePad, openSigningStep } from './quoteActions';

const ZIGZAG: [number, number][] = [
  [100, 200],
  [200, 40],
  [300, 200],
  [400, 40],
];
const ZIGZAG_PATH = 'M100 200L100 200L200 40L300 200L400 40';

function getDrawnPath(page: Page) {
  return getSignaturePad(page).locator('path');
}

test('puts the drawn signature in the shared document', async ({ page }) => {
  await openSigningStep(page, /Reception refit/);

  await drawStroke(page, ZIGZAG);
  await pressButton(page, 'Accept and sign');
  await pressButton(page, 'I have the device back');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share signed PDF');

  const html = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(html).toContain(`<path d="${ZIGZAG_PATH}"`);
});

test('continues a signature in the same coordinates after a rotation', async ({ page }) => {
  await openSigningStep(page, /Reception refit/);
  await drawStroke(page, ZIGZAG);

  await page.setViewportSize({ width: 1180, height: 820 });
  await expect.poll(async () => (await getSignaturePad(page).boundingBox())?.width).toBeGreaterThan(400);
  await drawStroke(page, [
    [450, 120],
    [550, 120],
  ]);

  await expect(getDrawnPath(page)).toHaveAttribute('d', `${ZIGZAG_PATH}M450 120L450 120L550 120`);
});

test('refuses a tap as a signature', async ({ page }) => {
  await openSigningStep(page, /Reception refit/);

  await getSignaturePad(page).click();
  await pressButton(page, 'Accept and sign');

  await expect(page.getByRole('alert')).toHaveText('Draw your signature in the box.');
});

test.describe('on a touch screen that is too short for the form', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 480 } });

  test('scrolls a missing signature’s error into view', async ({ page }) => {
    await openSigningStep(page, /Reception refit/);

    await pressButton(page, 'Accept and sign');

    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  });

  test('draws a vertical stroke without scrolling', async ({ page }) => {
    await openSigningStep(page, /Reception refit/);
    const touchPoints = await convertPadPoints(page, [
      [300, 20],
      [300, 70],
      [300, 120],
      [300, 170],
    ]);
    const padBox = await getSignaturePad(page).boundingBox();

    const session = await page.context().newCDPSession(page);
    for (const [index, touchPoint] of touchPoints.entries()) {
      const type = index === 0 ? 'touchStart' : 'touchMove';
      await session.send('Input.dispatchTouchEvent', { type, touchPoints: [touchPoint] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(getDrawnPath(page)).toHaveAttribute('d', /^M300 20.*L300 170$/);
    expect(await getSignaturePad(page).boundingBox()).toEqual(padBox);
  });
});
