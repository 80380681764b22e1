import { expect, type Page } from '@playwright/test';

import { fillField, openPreview, pressButton, test } from './preview';
import { openQuote } from './quoteActions';

const TAP_INTERVAL_MS = 100;
/** Longer than any action that the second tap could start. */
const SETTLE_TIME_MS = 1500;

/** Taps twice at `xFraction` of the button's width, with time for the screen to change in between. */
async function doubleTapButton(page: Page, name: string | RegExp, xFraction = 0.5) {
  const button = page.getByRole('button', { name, exact: true });
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  const point = [x + width * xFraction, y + height / 2] as const;
  await page.mouse.click(...point);
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.mouse.click(...point);
  await page.waitForTimeout(SETTLE_TIME_MS);
}

test('a double tap on Cancel does not decline the quote behind the prompt', async ({ page }) => {
  await openQuote(page, /^Q-2027-0042/);
  await pressButton(page, 'Revert');

  await doubleTapButton(page, 'Cancel', 0.25);

  await expect(page.getByTestId('quote-headline')).toContainText('Sent');
});

test('a double tap on Done does not save the quote behind the sheet', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await pressButton(page, 'New quote');
  await pressButton(page, 'Custom item');
  await fillField(page, 'Name', 'Skirting');

  await doubleTapButton(page, /^Done/, 0.75);

  await expect(page.getByRole('heading', { name: 'New quote' })).toBeVisible();
});

test('a double tap on Duplicate creates one draft', async ({ page }) => {
  await openQuote(page, /^Q-2027-0042/);

  await doubleTapButton(page, 'Duplicate');

  await expect(page.getByRole('heading', { name: 'Q-2027-0043' })).toBeVisible();
});
