import { expect, type Page } from '@playwright/test';

import { fillField, openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen, captureScreenAtAllSizes } from './captureScreen';

const ROW_TITLES = {
  company: 'Company',
  'pdf-style': 'PDF style',
  defaults: 'Defaults',
  numbering: 'Numbering',
  terms: 'Terms and conditions',
};

async function openSettings(page: Page, parameters: Record<string, string>) {
  await openPreview(page, parameters);
  await openTab(page, 'Settings');
}

function openRow(page: Page, title: string) {
  return pressButton(page, new RegExp(`^${title},`));
}

for (const dataset of ['empty', 'sample', 'longest']) {
  test(`settings and its forms with the ${dataset} dataset`, async ({ page }) => {
    await openSettings(page, { dataset });
    await page.getByText('Your business').waitFor();
    await captureScreen(page, `settings-${dataset}`);
    for (const [name, title] of Object.entries(ROW_TITLES)) {
      await openRow(page, title);
      await page.getByRole('button', { name: 'Save' }).waitFor();
      await captureScreen(page, `settings-${name}-${dataset}`);
      await pressButton(page, 'Back');
    }
  });
}

test('settings and PDF style at all sizes', async ({ page }) => {
  await openSettings(page, { dataset: 'sample' });
  await captureScreenAtAllSizes(page, 'settings-sample');
  await openRow(page, 'PDF style');
  await captureScreenAtAllSizes(page, 'settings-pdf-style-sample');
});

test('forms on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSettings(page, { dataset: 'sample' });
  for (const name of ['company', 'defaults', 'numbering'] as const) {
    await openRow(page, ROW_TITLES[name]);
    await captureScreen(page, `settings-${name}-sample`);
    await pressButton(page, 'Back');
  }
});

for (const [state, reads] of Object.entries({ loading: 'slow', error: 'fail' })) {
  test(`settings ${state}`, async ({ page }) => {
    await openSettings(page, { dataset: 'sample', reads });
    await captureScreen(page, `settings-${state}`);
  });
}

test('company prompts and errors', async ({ page }) => {
  await openSettings(page, { dataset: 'sample', photos: 'denied', writes: 'fail' });
  await openRow(page, 'Company');
  await pressButton(page, 'Remove logo');
  await captureScreen(page, 'settings-company-remove-logo');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Replace logo');
  await captureScreen(page, 'settings-company-photos-denied');
  await fillField(page, 'Footer text', 'License 40213');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await captureScreen(page, 'settings-company-save-failed');
});

test('PDF style choices', async ({ page }) => {
  await openSettings(page, { dataset: 'sample' });
  await openRow(page, 'PDF style');
  await page.getByRole('radio', { name: 'Orange' }).click();
  await pressButton(page, 'Full size');
  await captureScreen(page, 'settings-pdf-style-full-size');
  await pressButton(page, 'Back');
  await fillField(page, 'Color code', 'teal');
  await pressButton(page, 'Save');
  await page.getByText('The brand color applies').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-pdf-style-invalid');
  await openRow(page, 'Language');
  await captureScreen(page, 'settings-pdf-style-language');
});

test('refused values, currency sheet and about', async ({ page }) => {
  await openSettings(page, { dataset: 'empty' });
  await openRow(page, 'About');
  await captureScreen(page, 'settings-about');
  await pressButton(page, 'Back');

  await openRow(page, 'Numbering');
  await fillField(page, 'Format', 'Q-{YEAR}-{SEQ:4}');
  await captureScreen(page, 'settings-numbering-invalid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await openRow(page, 'Defaults');
  await pressButton(page, 'Add a second tax');
  await fillField(page, 'Tax rate', '120');
  await fillField(page, 'Valid for', '4000');
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings-defaults-invalid');
  await openRow(page, 'Currency');
  await captureScreen(page, 'settings-defaults-currency');
});
