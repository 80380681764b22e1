import { MAX_BACKUP_BYTES } from '@/domain/limits';

import { createBackup } from './createBackup';
import { loadLargeDataset } from '../../dev/datasets/large';
import { getRefusal, openTestDatabase } from '../../test/database/testDatabase';

it('includes every record once when they span many batches', async () => {
  const database = await openTestDatabase();
  await loadLargeDataset(database, 1010);
  const { quotes, clients } = JSON.parse((await createBackup(database)).text);

  expect(new Set(quotes.map((quote) => quote.number)).size).toBe(1010);
  expect(quotes.flatMap((quote) => quote.lineItems)).toHaveLength(10_100);
  expect(clients).toHaveLength(202);
});

it('exports 200 MB, and refuses one more UTF-8 byte', async () => {
  const { company, ...database } = await openTestDatabase();
  await company.updateCompany({ name: 'e' });
  await company.setLogo('');
  await company.setLogo('A'.repeat(MAX_BACKUP_BYTES - (await createBackup(database)).text.length));

  expect((await createBackup(database)).text.length).toBe(200 * 1024 * 1024);
  await company.updateCompany({ name: 'é' });
  expect(await getRefusal(createBackup(database))).toContain('200 MB limit');
});
