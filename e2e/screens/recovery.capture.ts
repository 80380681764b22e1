import { type Page, test as baseTest } from '@playwright/test';

import { downloadBackup, openBackupScreen, pickBackupFile } from '../backupActions';
import { FONT_SCALE, openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen, captureScreenAtAllSizes } from './captureScreen';

async function openRecoveryScreen(page: Page) {
  await page.goto(`/?database=corrupt&now=2027-03-18T09:45:00-07:00&fontScale=${FONT_SCALE}`);
  await page.getByRole('heading', { name: 'Your data can’t be opened' }).waitFor();
}

test('recovery', async ({ page }) => {
  await openRecoveryScreen(page);
  await captureScreenAtAllSizes(page, 'recovery');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'recovery-retry-failed');
  await pickBackupFile(page, '%PDF-1.7');
  await captureScreen(page, 'recovery-refused');
});

test('a restore that does not finish', async ({ page }) => {
  await openBackupScreen(page, { dataset: 'sample' });
  const backupText = await downloadBackup(page);
  await openRecoveryScreen(page);
  await pickBackupFile(page, backupText);
  await captureScreen(page, 'recovery-review');
  // Storing the logo fails, after the unusable database was set aside.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).startsWith('documents/')) throw new Error(`No space left for key ${key}`);
      return put.call(this, value, key);
    };
  });
  await pressButton(page, 'Replace my data');
  await page.getByRole('heading', { name: 'The restore didn’t finish' }).waitFor();
  await captureScreen(page, 'recovery-unfinished');
});

// React logs the error that a boundary catches, so this test allows console errors.
baseTest('error boundary', async ({ page }) => {
  await openPreview(page, { dataset: 'empty' });
  await openTab(page, 'Settings');
  await page.getByText('Your business').waitFor();
  await page.evaluate(() => {
    const { replaceAll } = String.prototype;
    Object.assign(String.prototype, {
      replaceAll(this: string, pattern: string, replacement: string) {
        if (pattern === '{YYYY}') throw new Error('Injected fault: formatQuoteNumber');
        return Reflect.apply(replaceAll, this, [pattern, replacement]);
      },
    });
  });
  await pressButton(page, /^Numbering,/);
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  await captureScreen(page, 'recovery-error-boundary');
});
