import type { Page } from '@playwright/test';

import { openTab, pressButton } from './preview';

export async function openCsvImport(page: Page, recordType: 'clients' | 'services') {
  await openTab(page, recordType === 'clients' ? 'Clients' : 'Library');
  await pressButton(page, `Import or export ${recordType}`);
  await pressButton(page, `Import ${recordType} from CSV`);
}

export async function chooseCsvFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^(Choose (another )?file|Change)$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export function createClientCsv(rowCount: number) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) =>
      `Company ${index},Contact ${index},client${index}@example.com,555 ${index},${index} Mill Lane`,
  );
  return ['Company,Contact name,Email,Phone,Address', ...rows].join('\n');
}
