import type { Page } from '@playwright/test';

import { fillField, openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen, captureScreenAtAllSizes } from './captureScreen';

function pressRadio(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

async function openLibrary(page: Page, parameters: Record<string, string>) {
  await openPreview(page, parameters);
  await openTab(page, 'Library');
}

test('library: first run', async ({ page }) => {
  await openLibrary(page, { dataset: 'empty' });
  await captureScreen(page, 'library-services-empty');
  await pressButton(page, 'New service');
  await captureScreen(page, 'library-service-editor-empty');
  await pressButton(page, 'Save');
  await captureScreen(page, 'library-service-editor-errors');
  await pressButton(page, 'Back');
  await pressRadio(page, 'Categories');
  await captureScreen(page, 'library-categories-empty');
  await pressButton(page, 'New category');
  await captureScreen(page, 'library-category-sheet-empty');
  await pressButton(page, 'Close');
  await pressRadio(page, 'Packages');
  await captureScreen(page, 'library-packages-empty');
  await pressButton(page, 'New package');
  await captureScreen(page, 'library-package-editor-empty');
  await pressButton(page, 'Save');
  await captureScreen(page, 'library-package-editor-errors');
  await pressButton(page, 'Add services');
  await captureScreen(page, 'library-picker-empty');
});

test('library: services', async ({ page }) => {
  await openLibrary(page, { dataset: 'sample' });
  await captureScreenAtAllSizes(page, 'library-services');
  await page.getByRole('searchbox', { name: 'Search services' }).fill('zinc');
  await captureScreen(page, 'library-services-no-match');
  await pressButton(page, 'Clear search');
  await pressButton(page, 'Import or export services');
  await captureScreen(page, 'library-menu');
});

test('library: service editor', async ({ page }) => {
  await openLibrary(page, { dataset: 'sample' });
  await pressButton(page, /^Installation/);
  await captureScreenAtAllSizes(page, 'library-service-editor');
  await pressButton(page, /^Category/);
  await captureScreen(page, 'library-category-choice');
  await pressButton(page, 'Close');
  await fillField(page, 'Name', 'Site survey');
  await fillField(page, 'Price', '99.50');
  await pressButton(page, /^Currency/);
  await pressRadio(page, 'JPY');
  await pressButton(page, 'Save');
  await captureScreen(page, 'library-service-editor-duplicate');
  await pressButton(page, 'Delete service');
  await captureScreen(page, 'library-service-delete-prompt');
});

test('library: packages', async ({ page }) => {
  await openLibrary(page, { dataset: 'sample' });
  await pressRadio(page, 'Packages');
  await captureScreen(page, 'library-packages');
  await page.getByRole('searchbox', { name: 'Search packages' }).fill('zinc');
  await captureScreen(page, 'library-packages-no-match');
  await pressButton(page, 'Clear search');
  await pressButton(page, /^Fit-out/);
  await captureScreenAtAllSizes(page, 'library-package-editor');
  await page.getByRole('button', { name: 'Add services' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'library-package-editor-total');
  await pressButton(page, 'Add services');
  await captureScreen(page, 'library-picker');
  await page.getByRole('searchbox', { name: 'Search services' }).fill('zinc');
  await captureScreen(page, 'library-picker-no-match');
  await pressButton(page, /^Done/);
  await fillField(page, 'Quantity of Installation', '0');
  await pressButton(page, 'Save');
  await captureScreen(page, 'library-package-quantity-error');
  await pressButton(page, 'Delete package');
  await captureScreen(page, 'library-package-delete-prompt');
});

test('library: categories', async ({ page }) => {
  await openLibrary(page, { dataset: 'sample' });
  await pressRadio(page, 'Categories');
  await captureScreen(page, 'library-categories');
  await pressButton(page, /^Labor/);
  await fillField(page, 'Category name', 'Finishes');
  await pressButton(page, 'Save category');
  await captureScreen(page, 'library-category-sheet');
  await pressButton(page, 'Delete category');
  await captureScreen(page, 'library-category-delete-prompt');
});

test('library: longest content', async ({ page }) => {
  await openLibrary(page, { dataset: 'longest' });
  await captureScreen(page, 'library-services-longest');
  await pressButton(page, /^WWW/);
  await captureScreen(page, 'library-service-editor-longest');
  await pressButton(page, 'Back');
  await pressRadio(page, 'Categories');
  await captureScreen(page, 'library-categories-longest');
  await pressRadio(page, 'Packages');
  await captureScreen(page, 'library-packages-longest');
  await pressButton(page, /^Headquarters/);
  await page.getByRole('button', { name: 'Add services' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'library-package-editor-longest');
});

test('library: loading', async ({ page }) => {
  await openLibrary(page, { dataset: 'empty', reads: 'slow' });
  await captureScreen(page, 'library-loading');
});

test('library: read error', async ({ page }) => {
  await openLibrary(page, { dataset: 'empty', reads: 'fail' });
  await captureScreen(page, 'library-error');
});
