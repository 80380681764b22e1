import { expect } from '@playwright/test';

import { chooseCsvFile, createClientCsv, openCsvImport } from './csvFiles';
import { openPreview, pressButton, test } from './preview';

test('imports 20,000 rows with a progress bar that advances', async ({ page }) => {
  await openPreview(page, { dataset: 'empty' });
  await openCsvImport(page, 'clients');
  await chooseCsvFile(page, 'clients.csv', createClientCsv(20_000));

  // Sampled on every frame, since an assertion that polls could miss a short import.
  const partialProgress = page.waitForFunction(() => {
    const progressBar = document.querySelector('[role="progressbar"][aria-label="Importing"]');
    const percent = Number(progressBar?.getAttribute('aria-valuenow'));
    return percent > 0 && percent < 100 && progressBar?.checkVisibility();
  });
  await pressButton(page, 'Import 20,000 clients');
  await partialProgress;

  await expect(page.getByRole('heading', { name: '20,000 clients imported' })).toBeVisible({
    timeout: 60_000,
  });
  await pressButton(page, 'Done');
  await page.getByRole('searchbox', { name: 'Search clients' }).fill('client19999@');
  await expect(page.getByRole('button', { name: 'Company 19999, Contact 19999' })).toBeVisible();
});

test('renders only the visible rows of a 20,000-row preview', async ({ page }) => {
  await openPreview(page, { dataset: 'empty' });
  await openCsvImport(page, 'clients');

  await chooseCsvFile(page, 'clients.csv', createClientCsv(20_000));

  await expect(page.getByText('Row 2', { exact: true })).toBeVisible();
  expect(await page.getByText(/^Row \d+$/).count()).toBeLessThan(50);
});
