import { downloadBackup, openBackupScreen, pickBackupFile } from '../backupActions';
import { pressButton, test } from '../preview';
import { captureScreen, captureScreenAtAllSizes } from './captureScreen';

test('backup', async ({ page }) => {
  await openBackupScreen(page, { dataset: 'sample' });
  await captureScreenAtAllSizes(page, 'backup-sample');
  await downloadBackup(page);
  await captureScreen(page, 'backup-saved-prompt');
  await pressButton(page, 'I saved it');
  await captureScreen(page, 'backup-saved');
});

test('restore and undo', async ({ page }) => {
  await openBackupScreen(page, { dataset: 'sample' });
  const backupText = await downloadBackup(page);
  await openBackupScreen(page, { dataset: 'empty' });
  await captureScreen(page, 'backup-empty');
  await pickBackupFile(page, backupText.slice(0, 500));
  await captureScreen(page, 'backup-refused');
  await pickBackupFile(page, backupText);
  await captureScreenAtAllSizes(page, 'backup-review');
  await pressButton(page, 'Replace my data');
  await pressButton(page, 'Dismiss message');
  await captureScreen(page, 'backup-restored');
  await pressButton(page, 'Undo last restore');
  await captureScreen(page, 'backup-undo-prompt');
});

test('longest content and a failed restore', async ({ page }) => {
  await openBackupScreen(page, { dataset: 'longest', writes: 'fail' });
  const backupText = await downloadBackup(page);
  await pressButton(page, 'I cancelled');
  await pickBackupFile(page, backupText);
  await captureScreen(page, 'backup-review-longest');
  await pressButton(page, 'Replace my data');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'backup-restore-failed');
});

test('progress', async ({ page }) => {
  await openBackupScreen(page, { dataset: 'empty' });
  // A read that never settles holds the progress on screen.
  await page.evaluate(() => {
    File.prototype.text = () => new Promise(() => {});
  });
  await pickBackupFile(page, '{}');
  await page.getByRole('progressbar', { name: 'Checking the file' }).waitFor();
  await captureScreen(page, 'backup-progress');
});
