import { expect, type Page } from '@playwright/test';

import { fillField, openPreview, pressButton, test } from './preview';

const SERVICE_NAMES = ['Site survey', 'Installation', 'Oak shelf'];
const DRAG_TIMEOUT = { timeout: 8000 };

async function startQuoteWithLines(page: Page) {
  await openPreview(page, { dataset: 'sample' });
  await pressButton(page, 'New quote');
  for (const serviceName of SERVICE_NAMES) {
    await pressButton(page, `Add ${serviceName}`);
  }
}

function getLineRows(page: Page) {
  return page.getByRole('button', { name: / × / });
}

async function expectLineNames(page: Page, expectedNames: string[]) {
  await expect(getLineRows(page)).toHaveText(expectedNames.map((name) => new RegExp(`^${name}`)));
}

async function moveHandle(page: Page, fromIndex: number, toIndex: number) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(fromIndex).hover();
  const target = await handles.nth(toIndex).boundingBox();
  if (!target) throw new Error(`No drag handle at toIndex ${toIndex}`);

  await page.mouse.down();
  // A dragged row is tinted.
  const row = handles.nth(fromIndex).locator('..');
  await expect(row).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)', DRAG_TIMEOUT);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
}

/**
 * After its data changes, the list resets its drag state through InteractionManager. A phone runs that at
 * once, but a busy browser defers it, and it can then cancel the next drag. Only such a drag is repeated.
 */
async function dragLine(page: Page, fromIndex: number, toIndex: number) {
  const initialTexts = await getLineRows(page).allTextContents();
  await expect(async () => {
    await moveHandle(page, fromIndex, toIndex).finally(() => page.mouse.up());
    await expect(getLineRows(page)).not.toHaveText(initialTexts, DRAG_TIMEOUT);
  }).toPass({ timeout: 3 * DRAG_TIMEOUT.timeout });
}

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test.describe(`with reducedMotion ${reducedMotion}`, () => {
    test.use({ reducedMotion, viewport: { width: 390, height: 1000 } });

    test('reorders lines by dragging down and then up', async ({ page }) => {
      await startQuoteWithLines(page);

      await dragLine(page, 0, 2);
      await expectLineNames(page, ['Installation', 'Oak shelf', 'Site survey']);

      await dragLine(page, 1, 0);
      await expectLineNames(page, ['Oak shelf', 'Installation', 'Site survey']);
    });

    test('stays usable after a handle is pressed without moving', async ({ page }) => {
      await startQuoteWithLines(page);

      await page.getByTestId('drag-handle').first().click({ delay: 200 });
      await getLineRows(page).nth(1).click();

      await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Installation');
    });
  });
}

test('reorders lines in a scrolled list', async ({ page }) => {
  await startQuoteWithLines(page);
  await pressButton(page, 'Harbor Studio');
  await page.getByRole('button', { name: /^Notes and terms/ }).scrollIntoViewIfNeeded();
  await pressButton(page, 'Add Oil finish');

  await dragLine(page, 3, 1);
  await expectLineNames(page, ['Site survey', 'Oil finish', 'Installation', 'Oak shelf']);

  await dragLine(page, 0, 2);
  await expectLineNames(page, ['Oil finish', 'Installation', 'Site survey', 'Oak shelf']);
});

test('keeps focus and every character while a line is typed', async ({ page }) => {
  await startQuoteWithLines(page);
  await pressButton(page, 'Custom item');

  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Skirting board, oak');
  await fillField(page, 'Quantity', '2,5');
  await fillField(page, 'Unit price', '19.90');
  await pressButton(page, 'Done · $49.75');

  await expect(getLineRows(page).last()).toHaveAccessibleName('Skirting board, oak, 2.5 × $19.90, $49.75');
});
