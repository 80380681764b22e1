import { createBackup } from '@/backup/createBackup';
import { readBackup } from '@/backup/readBackup';

import { loadLargeDataset } from './large';
import { loadDataset } from './loadDataset';
import { createPickedFile, createTestServices, openTestDatabase } from '../../test/database/testDatabase';

async function openDataset(name) {
  const device = await createTestServices();
  await loadDataset(name, device);
  return openTestDatabase(device);
}

const validateData = async (database) =>
  readBackup(await createPickedFile((await createBackup(database)).text));

it('has sample quotes in every status, one in euros, and two to follow up', async () => {
  const database = await openDataset('sample');

  expect(new Set((await validateData(database)).quotes.map((quote) => quote.status)).size).toBe(5);
  expect(await database.dashboard.getDashboard('2027-03')).toMatchObject({
    excludedQuoteCount: 1,
    followUp: { count: 2 },
  });
});

it('fills the longest dataset to the limits without passing them', async () => {
  const { company, quotes } = await validateData(await openDataset('longest'));

  expect(company.name).toHaveLength(200);
  expect(quotes).toHaveLength(4);
});

it('generates only valid records for the large dataset', async () => {
  const database = await openTestDatabase();
  await loadLargeDataset(database, 200);

  expect((await validateData(database)).quotes).toHaveLength(200);
});
