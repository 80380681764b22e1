import { expect, type Page } from '@playwright/test';

import { fillField, openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen, captureScreenAtAllSizes } from './captureScreen';

async function openClients(page: Page, parameters: Record<string, string>) {
  await openPreview(page, parameters);
  await openTab(page, 'Clients');
}

test('clients: first run', async ({ page }) => {
  await openClients(page, { dataset: 'empty' });
  await captureScreenAtAllSizes(page, 'clients-empty');
  await pressButton(page, 'New client');
  await captureScreen(page, 'clients-editor-empty');
  await fillField(page, 'Email', 'elena@');
  await pressButton(page, 'Save');
  await captureScreen(page, 'clients-editor-errors');
  await fillField(page, 'Contact name', 'Elena Marsh');
  await fillField(page, 'Email', '');
  await pressButton(page, 'Save');
  await pressButton(page, 'Dismiss message');
  await pressButton(page, 'Elena Marsh');
  await captureScreen(page, 'clients-detail-empty');
  await pressButton(page, 'Delete client');
  await captureScreen(page, 'clients-delete-prompt');
});

test('clients: list', async ({ page }) => {
  await openClients(page, { dataset: 'sample' });
  await captureScreenAtAllSizes(page, 'clients-list');
  const searchField = page.getByRole('searchbox', { name: 'Search clients' });
  await searchField.pressSequentially('harbor zinc');
  await expect(searchField).toBeFocused();
  await expect(searchField).toHaveValue('harbor zinc');
  await captureScreen(page, 'clients-no-match');
  await pressButton(page, 'Clear search');
  await pressButton(page, 'Import or export clients');
  await captureScreen(page, 'clients-menu');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await pressButton(page, /^Old Foundry/);
  await captureScreen(page, 'clients-detail-archived');
});

test('clients: detail', async ({ page }) => {
  await openClients(page, { dataset: 'sample' });
  await pressButton(page, /^Harbor Studio/);
  await captureScreenAtAllSizes(page, 'clients-detail');
  await page.getByRole('radio', { name: /Declined$/ }).click();
  await page.getByText('No declined quotes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'clients-detail-no-match');
  await pressButton(page, 'Archive client');
  await captureScreen(page, 'clients-archive-prompt');
});

test('clients: editor', async ({ page }) => {
  await openClients(page, { dataset: 'sample' });
  await pressButton(page, /^Harbor Studio/);
  await pressButton(page, 'Edit');
  await captureScreenAtAllSizes(page, 'clients-editor');
  await fillField(page, 'Company', 'Harbor Works');
  await pressButton(page, 'Back');
  await captureScreen(page, 'clients-discard-prompt');
});

test('clients: side by side', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openClients(page, { dataset: 'sample' });
  await pressButton(page, 'New client');
  await fillField(page, 'Company', 'Ash Court');
  await pressButton(page, 'Save');
  await pressButton(page, 'Dismiss message');
  await pressButton(page, 'Ash Court');
  await captureScreen(page, 'clients-split');
  await pressButton(page, 'Delete client');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'clients-split-no-selection');
});

test('clients: filters without matches', async ({ page }) => {
  await openClients(page, { dataset: 'empty' });
  await pressButton(page, 'New client');
  await fillField(page, 'Company', 'Ash Court');
  await pressButton(page, 'Save');
  await pressButton(page, 'Dismiss message');
  for (const [name, label] of Object.entries({
    favorites: 'Favorites',
    open: 'Has open quotes',
    archived: 'Archived',
  })) {
    await page.getByRole('radio', { name: label }).click();
    await captureScreen(page, `clients-${name}-empty`);
  }
});

test('clients: longest content', async ({ page }) => {
  await openClients(page, { dataset: 'longest' });
  await captureScreen(page, 'clients-list-longest');
  await pressButton(page, /^WWW/);
  await captureScreen(page, 'clients-detail-longest');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'clients-editor-longest');
});

test('clients: loading', async ({ page }) => {
  await openClients(page, { dataset: 'empty', reads: 'slow' });
  await captureScreen(page, 'clients-loading');
});

test('clients: read error', async ({ page }) => {
  await openClients(page, { dataset: 'empty', reads: 'fail' });
  await captureScreen(page, 'clients-error');
});
