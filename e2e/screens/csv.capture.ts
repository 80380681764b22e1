import { chooseCsvFile, createClientCsv, openCsvImport } from '../csvFiles';
import { openPreview, pressButton, test } from '../preview';
import { captureScreen, captureScreenAtAllSizes } from './captureScreen';

const CLIENT_CSV = `Company,Contact name,Email,Phone,Birthday
Birch & Vine,Nora Quinn,nora@birchvine.example,(555) 010-3301,May 4
Harbor Studio,Elena Marsh,elena@harbor.example,,
,Theo Laurent,theo at laurent,(555) 010-3302,
,,office@unnamed.example,(555) 010-3303,
Kestrel Cycles,Ada Whitlock,ada@kestrel.example,,`;

const SERVICE_CSV = `Name;Price;Unit;Category
Staircase;1,250;each;Furniture
Delivery;80;trip;Labor
Restoration;on request;;Furniture`;

test('csv: choosing a file', async ({ page }) => {
  await openPreview(page, { dataset: 'empty' });
  await openCsvImport(page, 'clients');
  await captureScreenAtAllSizes(page, 'csv-start');
  await chooseCsvFile(page, 'Customers.xlsx', Buffer.from([0x50, 0x4b, 0x03, 0x04]));
  await captureScreen(page, 'csv-refusal');
});

test('csv: clients', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await openCsvImport(page, 'clients');
  await chooseCsvFile(page, 'contacts.csv', CLIENT_CSV);
  await captureScreenAtAllSizes(page, 'csv-preview');
  await pressButton(page, 'Review');
  await page.getByText('Theo Laurent').scrollIntoViewIfNeeded();
  await captureScreen(page, 'csv-preview-warnings');
  await page.getByRole('radio', { name: '1 Already here' }).click();
  await captureScreen(page, 'csv-preview-present');
  await page.getByRole('radio', { name: '1 Skipped' }).click();
  await captureScreen(page, 'csv-preview-skipped');
  await pressButton(page, /^Columns/);
  await captureScreen(page, 'csv-mapping');
  await pressButton(page, /^Notes/);
  await captureScreen(page, 'csv-column-choice');
  await pressButton(page, 'Done');
  await pressButton(page, 'Done');
  await pressButton(page, 'Import 3 clients');
  await captureScreen(page, 'csv-result');
});

test('csv: services', async ({ page }) => {
  await openPreview(page, { dataset: 'sample', writes: 'fail' });
  await openCsvImport(page, 'services');
  await chooseCsvFile(page, 'prices.csv', 'Name,Unit,Our figure\nDelivery,trip,80');
  await captureScreen(page, 'csv-missing-column');
  await pressButton(page, /^Columns/);
  await pressButton(page, /^Price/);
  await captureScreen(page, 'csv-price-column-choice');
  await page.getByRole('radio', { name: /^Our figure/ }).click();
  await pressButton(page, 'Done');
  await page.getByText('$80.00').scrollIntoViewIfNeeded();
  await captureScreen(page, 'csv-preview-services');
  await chooseCsvFile(page, 'prices.csv', SERVICE_CSV);
  await captureScreen(page, 'csv-price-question');
  await page.getByRole('radio', { name: /^1250/ }).click();
  await pressButton(page, 'Import 2 services');
  await captureScreen(page, 'csv-error');
});

test('csv: longest content', async ({ page }) => {
  await openPreview(page, { dataset: 'empty' });
  await openCsvImport(page, 'services');
  const longText = 'W'.repeat(200);
  await chooseCsvFile(
    page,
    `${longText}.csv`,
    `Name,Price,Unit,Category,${longText}\n${longText},100000000,${longText},${longText},x`,
  );
  await captureScreen(page, 'csv-preview-longest');
});

test('csv: progress', async ({ page }) => {
  await openPreview(page, { dataset: 'empty' });
  await openCsvImport(page, 'clients');
  await chooseCsvFile(page, 'contacts.csv', createClientCsv(20_000));
  // The import yields through a timer of 0 ms. Dropping one such timer halts it partway.
  await page.evaluate(() => {
    const originalSetTimeout = setTimeout;
    window.setTimeout = (callback, delay, ...parameters) => {
      const percent = document.querySelector('[aria-label="Importing"]')?.getAttribute('aria-valuenow');
      if (delay === 0 && Number(percent) >= 40) {
        window.setTimeout = originalSetTimeout;
        return 0;
      }
      return originalSetTimeout(callback, delay, ...parameters);
    };
  });
  await pressButton(page, 'Import 20,000 clients');
  await page.getByText(/^Importing · [4-9]\d%/).waitFor();
  await captureScreen(page, 'csv-progress');
});

test('csv: loading', async ({ page }) => {
  await openPreview(page, { dataset: 'empty', reads: 'slow' });
  await openCsvImport(page, 'clients');
  await chooseCsvFile(page, 'contacts.csv', CLIENT_CSV);
  await captureScreen(page, 'csv-loading');
});
