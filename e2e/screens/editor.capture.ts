import { expect, type Page } from '@playwright/test';

import { fillField, openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen, captureScreenAtAllSizes } from './captureScreen';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

async function openNewQuote(page: Page, parameters: Record<string, string> = { dataset: 'sample' }) {
  await openPreview(page, parameters);
  await openTab(page, 'Quotes');
  await page.getByRole('button', { name: 'New quote' }).last().click();
}

async function openSavedDraft(page: Page, parameters: Record<string, string> = { dataset: 'sample' }) {
  await openPreview(page, parameters);
  await openTab(page, 'Quotes');
  await page
    .getByRole('button', { name: /, Draft, / })
    .first()
    .click();
  await pressButton(page, 'Edit');
  await expect(page.getByRole('button', { name: 'Save draft' })).toBeVisible();
}

const chooseRadio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click();
const toggleCheckbox = (page: Page, name: RegExp) => page.getByRole('checkbox', { name }).first().click();
const openFirstLine = (page: Page) => page.getByRole('button', { name: / × / }).first().click();
const closeSheet = (page: Page) => pressButton(page, 'Close');

test('new quote', async ({ page }) => {
  await openNewQuote(page);
  await captureScreenAtAllSizes(page, 'editor-new');
});

test('live document', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openSavedDraft(page);
  await page.frameLocator('iframe[title="Live document"]').getByText('Oak shelving').first().waitFor();
  await captureScreen(page, 'editor-live-document');
  await openFirstLine(page);
  await captureScreen(page, 'editor-line');
});

test('first quote', async ({ page }) => {
  await openNewQuote(page, { dataset: 'empty' });
  await captureScreen(page, 'editor-empty');
  await pressButton(page, 'Choose or add a client');
  await pressButton(page, 'Add client');
  await captureScreen(page, 'editor-new-client-error');
  await closeSheet(page);
  await pressButton(page, 'Add from library');
  await captureScreen(page, 'editor-library-empty');
  await pressButton(page, 'Custom item');
  await captureScreen(page, 'editor-line-new');
  await pressButton(page, 'Save to library');
  await captureScreen(page, 'editor-line-library-refused');
  await fillField(page, 'Name', 'Site survey');
  await pressButton(page, 'Save to library');
  await captureScreen(page, 'editor-line-library-saved');
});

test('filled quote', async ({ page }) => {
  await openSavedDraft(page);
  await pressButton(page, 'Add from library');
  await toggleCheckbox(page, /^Fit-out/);
  await captureScreen(page, 'editor-library');
  await pressButton(page, /^Add \d items/);
  await openFirstLine(page);
  await page.getByRole('switch', { name: 'Optional' }).click();
  await pressButton(page, /^Done/);
  await pressButton(page, /^Discount/);
  await chooseRadio(page, 'Percentage');
  await fillField(page, 'Discount percentage', '10');
  await pressButton(page, /^Done/);
  await page.getByRole('button', { name: /^Client/ }).scrollIntoViewIfNeeded();
  await captureScreenAtAllSizes(page, 'editor-filled');
});

test('line sheet', async ({ page }) => {
  await openSavedDraft(page);
  await openFirstLine(page);
  await captureScreen(page, 'editor-line');
  await fillField(page, 'Quantity', '1,234');
  await captureScreen(page, 'editor-line-error');
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await captureScreen(page, 'editor-line-error');
  await pressButton(page, 'Delete item');
  await captureScreen(page, 'editor-line-deleted');
});

test('client and details', async ({ page }) => {
  await openSavedDraft(page);
  await pressButton(page, /^Client/);
  await captureScreen(page, 'editor-client-picker');
  await page.getByRole('searchbox').fill('Zephyr');
  await captureScreen(page, 'editor-client-no-match');
  await closeSheet(page);
  await pressButton(page, /^Details/);
  await captureScreen(page, 'editor-details');
  await pressButton(page, /^Language/);
  await captureScreen(page, 'editor-language');
  await closeSheet(page);
  await pressButton(page, /^Currency/);
  await captureScreen(page, 'editor-currency');
  await chooseRadio(page, /^JPY/);
  await pressButton(page, /^Issue date/);
  await captureScreen(page, 'editor-details-currency-notice');
});

test('discount, tax, deposit and notes', async ({ page }) => {
  await openSavedDraft(page);
  await pressButton(page, /^Discount/);
  await chooseRadio(page, 'Amount');
  await fillField(page, 'Discount amount', '5000');
  await captureScreen(page, 'editor-discount-capped');
  await chooseRadio(page, 'None');
  await closeSheet(page);
  await pressButton(page, /^Tax/);
  await captureScreen(page, 'editor-tax');
  await pressButton(page, 'Add a second tax');
  await captureScreen(page, 'editor-second-tax');
  await closeSheet(page);
  await pressButton(page, /^Deposit/);
  await chooseRadio(page, 'Percentage');
  await fillField(page, 'Deposit percentage', '25');
  await captureScreen(page, 'editor-deposit');
  await closeSheet(page);
  await pressButton(page, /^Notes and terms/);
  await captureScreen(page, 'editor-notes');
});

test('adjust prices', async ({ page }) => {
  await openSavedDraft(page);
  await pressButton(page, 'Adjust prices');
  await chooseRadio(page, '×1.1');
  await captureScreen(page, 'editor-adjust');
  await pressButton(page, /^Apply to/);
  await toggleCheckbox(page, /^Oak shelf/);
  await captureScreen(page, 'editor-adjust-selection');
  await pressButton(page, /^Done/);
  await pressButton(page, 'Apply');
  await captureScreen(page, 'editor-adjusted');
});

test('prompts', async ({ page }) => {
  await openNewQuote(page);
  await fillField(page, 'Title', 'Kitchen shelves');
  await pressButton(page, 'Add Oak shelf');
  await pressButton(page, 'Preview');
  await captureScreen(page, 'editor-preview');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScreen(page, 'editor-discard-prompt');
  await openPreview(page);
  await expect(page.getByRole('button', { name: 'Continue editing' })).toBeVisible();
  await captureScreen(page, 'editor-resume-prompt');
});

test('failed write', async ({ page }) => {
  await openPreview(page, { dataset: 'sample', writes: 'fail' });
  await pressButton(page, 'New quote');
  await pressButton(page, 'Add Oak shelf');
  await captureScreen(page, 'editor-autosave-failed');
  await pressButton(page, 'Save draft');
  await captureScreen(page, 'editor-save-failed');
});

test('failed read', async ({ page }) => {
  await openNewQuote(page, { dataset: 'sample', reads: 'fail' });
  await pressButton(page, 'Add from library');
  await captureScreen(page, 'editor-library-error');
  await closeSheet(page);
  await pressButton(page, 'Choose or add a client');
  await captureScreen(page, 'editor-client-error');
});

test('slow read', async ({ page }) => {
  await openNewQuote(page, { dataset: 'sample', reads: 'slow' });
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScreen(page, 'editor-loading');
});

test('longest content', async ({ page }) => {
  await openSavedDraft(page, { dataset: 'longest' });
  await captureScreen(page, 'editor-longest');
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await captureScreen(page, 'editor-longest');
  await pressButton(page, 'Add from library');
  await toggleCheckbox(page, /^Headquarters/);
  await captureScreen(page, 'editor-library-longest');
  await page.getByRole('searchbox').fill('Zephyr');
  await captureScreen(page, 'editor-library-no-match');
  await closeSheet(page);
  await pressButton(page, 'Adjust prices');
  await chooseRadio(page, '×1.25');
  await captureScreen(page, 'editor-adjust-refused');
});
