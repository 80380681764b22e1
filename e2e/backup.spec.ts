import { expect } from '@playwright/test';

import { downloadBackup, openBackupScreen, pickBackupFile } from './backupActions';
import { openTab, pressButton, test } from './preview';

test('a backup restores every record and the logo into an empty app', async ({ page }) => {
  await openBackupScreen(page, { dataset: 'sample' });
  const backupText = await downloadBackup(page);
  const backup = JSON.parse(backupText);
  expect(backup.quotes).not.toHaveLength(0);
  expect(backup.logoBase64).not.toBeNull();

  await openBackupScreen(page, { dataset: 'empty' });
  await pickBackupFile(page, backupText);
  await expect(page.getByRole('group', { name: /^On this device/ })).toContainText('0 quotes');
  await pressButton(page, 'Replace my data');
  await expect(page.getByRole('alert')).toHaveText('Backup restored');

  await page.reload();
  await openTab(page, 'Settings');
  await pressButton(page, 'Backup and restore, Last backup today');
  expect(JSON.parse(await downloadBackup(page))).toEqual({ ...backup, createdAt: expect.any(String) });
});
