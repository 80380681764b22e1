import { expect } from '@playwright/test';

import { fillField, openPreview, openTab, pressButton, test } from './preview';

test.use({ viewport: { width: 320, height: 568 } });

test('a screen scrolls down to an invalid field and its error', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Clients');
  await pressButton(page, 'New client');
  await fillField(page, 'Tax ID', 'x'.repeat(201));
  await fillField(page, 'Company', 'Harbor Studio');

  await pressButton(page, 'Save');

  await expect(page.getByText('Use at most 200 characters.')).toBeInViewport({ ratio: 1 });
});

test('a sheet scrolls up to an invalid field and its error', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'New quote');
  await pressButton(page, 'Choose or add a client');
  await fillField(page, 'Notes', 'Met on site');

  await pressButton(page, 'Add client');

  await expect(page.getByText('Enter a company or a contact name.')).toBeInViewport({ ratio: 1 });
});
