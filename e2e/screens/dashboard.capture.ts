import { openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen, captureScreenAtAllSizes } from './captureScreen';

test('dashboard on first run', async ({ page }) => {
  await openPreview(page, { dataset: 'empty' });
  await captureScreenAtAllSizes(page, 'dashboard-empty');
});

test('dashboard with quotes', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await captureScreenAtAllSizes(page, 'dashboard-filled');

  await page.getByRole('heading', { name: 'Follow up' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-follow-up');

  await page.getByRole('button', { name: /^Q-/ }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-recent-quotes');

  await pressButton(page, /^Choose month/);
  await captureScreen(page, 'dashboard-month-sheet');
});

test('dashboard with a backup due', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await openTab(page, 'Clients');
  await page
    .getByRole('checkbox', { name: /^Favorite / })
    .first()
    .click();
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Backup/ }).waitFor();
  await openPreview(page, { now: '2027-04-25T19:00:00-07:00' });
  await page.getByText('Time for a backup').waitFor();
  await captureScreen(page, 'dashboard-backup-reminder');
});

test('dashboard with the longest content', async ({ page }) => {
  await openPreview(page, { dataset: 'longest' });
  await captureScreenAtAllSizes(page, 'dashboard-longest');
});

test('dashboard while loading', async ({ page }) => {
  await openPreview(page, { dataset: 'sample', reads: 'slow' });
  await captureScreen(page, 'dashboard-loading');
});

test('dashboard after a failed read', async ({ page }) => {
  await openPreview(page, { dataset: 'sample', reads: 'fail' });
  await captureScreen(page, 'dashboard-error');
});
