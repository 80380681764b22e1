import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { openPreview, openTab, pressButton } from './preview';

export async function openBackupScreen(page: Page, parameters: Record<string, string>) {
  await openPreview(page, parameters);
  await openTab(page, 'Settings');
  await pressButton(page, /^Backup and restore,/);
  await page.getByRole('button', { name: 'Restore from a backup' }).waitFor();
}

/** Returns the text of the backup, and leaves the prompt that follows the share open. */
export async function downloadBackup(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Back up now')]);
  return readFile(await download.path(), 'utf8');
}

export async function pickBackupFile(page: Page, text: string) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Restore from a backup'),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
