import { captureScreen, captureScreenAtAllSizes } from './captureScreen';
import { openPreview, openTab, pressButton, test } from '../preview';
import { openQuote } from '../quoteActions';

test('quote list', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await openTab(page, 'Quotes');
  await page.getByRole('button', { name: 'Quote list menu' }).waitFor();
  await captureScreenAtAllSizes(page, 'quotes-filled');

  await pressButton(page, 'Quote list menu');
  await captureScreen(page, 'quotes-menu');
  await pressButton(page, 'Close');
  await page.getByRole('searchbox', { name: 'Search quotes' }).fill('greenhouse');
  await captureScreenAtAllSizes(page, 'quotes-no-match');
});

test('quote list under a Dashboard filter', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await page.getByRole('button', { name: /^Sent, \d/ }).click();
  await page.getByRole('button', { name: 'Remove filter' }).waitFor();
  await captureScreen(page, 'quotes-scoped');
});

const LIST_STATES = {
  empty: { dataset: 'empty' },
  loading: { dataset: 'empty', reads: 'slow' },
  error: { dataset: 'empty', reads: 'fail' },
  longest: { dataset: 'longest' },
};
for (const [state, parameters] of Object.entries(LIST_STATES)) {
  test(`quote list: ${state}`, async ({ page }) => {
    await openPreview(page, parameters);
    await openTab(page, 'Quotes');
    await captureScreen(page, `quotes-${state}`);
  });
}

test('quote list in a narrow split view', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openQuote(page, /Oak shelving/);
  await captureScreen(page, 'quotes-split');
});

test('sent quote', async ({ page }) => {
  await openQuote(page, /Reception refit/);
  await captureScreenAtAllSizes(page, 'quote-detail-sent');
  await page.getByText('Quote created').filter({ visible: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'quote-detail-activity');
  await pressButton(page, 'Open document');
  await captureScreen(page, 'quote-detail-document');
});

test('sheets of a sent quote', async ({ page }) => {
  await openQuote(page, /Reception refit/);
  await pressButton(page, 'Mark accepted');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'quote-detail-optional-items');
  await pressButton(page, 'Close');
  await pressButton(page, 'Quote menu');
  await captureScreen(page, 'quote-detail-menu');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'quote-detail-delete');
});

test('draft quote', async ({ page }) => {
  await openQuote(page, /Oak shelving/);
  await captureScreen(page, 'quote-detail-draft');
  await pressButton(page, 'Send quote');
  await page.getByRole('button', { name: 'I sent it' }).waitFor();
  await captureScreen(page, 'quote-detail-share-outcome');
});

test('incomplete draft without company details', async ({ page }) => {
  await openPreview(page, { dataset: 'empty' });
  await openTab(page, 'Quotes');
  await pressButton(page, 'New quote');
  await pressButton(page, 'Save draft');
  await page.getByRole('button', { name: 'Quote menu' }).waitFor();
  await captureScreen(page, 'quote-detail-empty');
  await pressButton(page, 'Mark sent');
  await captureScreen(page, 'quote-detail-incomplete');
});

test('signed quote', async ({ page }) => {
  await openQuote(page, /Counter and bench/);
  await captureScreen(page, 'quote-detail-signed');
  await pressButton(page, 'Revert');
  await captureScreenAtAllSizes(page, 'quote-detail-revert');
});

test('declined quote whose PDF fails', async ({ page }) => {
  await openQuote(page, /Deck repair/, { pdf: 'fail' });
  await captureScreen(page, 'quote-detail-declined');
  await pressButton(page, 'Share PDF');
  await captureScreen(page, 'quote-detail-pdf-error');
});

test('expired quote', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await openTab(page, 'Quotes');
  await page.getByRole('radio', { name: 'Expired' }).click();
  await captureScreen(page, 'quotes-status-filter');
  await pressButton(page, /Storage wall/);
  await captureScreen(page, 'quote-detail-expired');
  await pressButton(page, 'Mark accepted');
  await captureScreen(page, 'quote-detail-lapsed');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Revert');
  await pressButton(page, 'Revert to draft');
  await pressButton(page, 'Mark sent');
  await captureScreen(page, 'quote-detail-restart');
});

test('longest quote', async ({ page }) => {
  await openQuote(page, /Harbor sent holdings/, { dataset: 'longest' });
  await captureScreenAtAllSizes(page, 'quote-detail-longest');
  await pressButton(page, 'Mark accepted');
  await captureScreen(page, 'quote-detail-optional-items-longest');
});
