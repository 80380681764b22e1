import { expect } from '@playwright/test';

import { fillField, openPreview, openTab, pressButton, test } from './preview';

async function addCompanyDetails(page) {
  await pressButton(page, /^Add your company details/);
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Add logo');
  await (await fileChooserPromise).setFiles('assets/images/icon.png');
  await page.getByRole('button', { name: 'Remove logo' }).waitFor();
  await fillField(page, 'Company name', 'Alder Joinery');
  await pressButton(page, 'Save');
}

async function priceJob(page) {
  await pressButton(page, 'New quote');
  await pressButton(page, 'Choose or add a client');
  await fillField(page, 'Company', 'Harbor Studio');
  await pressButton(page, 'Add client');
  await pressButton(page, 'Custom item');
  await fillField(page, 'Name', 'Installation');
  await fillField(page, 'Quantity', '16');
  await fillField(page, 'Unit price', '65');
  await pressButton(page, /^Done/);
}

test('a new user shares a first quote, which is still there after a reload', async ({ page }) => {
  await openPreview(page);
  await addCompanyDetails(page);
  await priceJob(page);

  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Save & share');
  // The preview shares the HTML that a phone would render to this file.
  expect((await downloadPromise).suggestedFilename()).toBe('Q-2027-0001.pdf.html');
  await pressButton(page, 'I sent it');
  await page.getByText('Marked as sent').waitFor();

  await page.reload();
  await pressButton(page, /^Q-2027-0001, Harbor Studio, \$1,040\.00 USD, Sent/);
  const quoteDocument = page.frameLocator('iframe');
  await expect(quoteDocument.getByText('Alder Joinery')).toBeVisible();
  await expect(quoteDocument.locator('img.logo')).toHaveJSProperty('naturalWidth', 600);
});

for (const [tabName, searchText] of [
  ['Quotes', 'harbor studio reception'],
  ['Clients', 'no such client anywhere'],
  ['Library', 'installation and more'],
]) {
  test(`typing in the ${tabName} search keeps focus and every character`, async ({ page }) => {
    await openPreview(page, { dataset: 'sample' });
    await openTab(page, tabName);
    const searchBox = page.getByRole('searchbox');
    await searchBox.click();

    await page.keyboard.type(searchText, { delay: 15 });

    await expect(searchBox).toHaveValue(searchText);
    await expect(searchBox).toBeFocused();
  });
}
