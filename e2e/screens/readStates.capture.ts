import { captureScreen } from './captureScreen';
import { openPreview, openTab, test } from '../preview';

/** For each screen above the tabs that reads data: its tab, and the row that opens it. */
const SCREENS = {
  'quote-detail': ['Quotes', /^Q-2027-0042/],
  'clients-detail': ['Clients', /^Harbor Studio/],
  'library-service-editor': ['Library', /^Installation/],
  backup: ['Settings', /^Backup and restore/],
} as const;

for (const [screenName, [tabName, rowName]] of Object.entries(SCREENS)) {
  for (const [stateName, readFault] of Object.entries({ loading: 'slow', error: 'fail' })) {
    test(`${screenName}: ${stateName}`, async ({ page }) => {
      await openPreview(page, { dataset: 'sample' });
      await openTab(page, tabName);
      const row = page.getByRole('button', { name: rowName }).first();
      await row.click({ trial: true });

      await page.evaluate((fault) => history.replaceState(null, '', `?reads=${fault}`), readFault);
      await row.click();

      await captureScreen(page, `${screenName}-${stateName}`);
    });
  }
}
