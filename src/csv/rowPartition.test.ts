import { createClientImportKey, createServiceImportKey } from '@/domain/importKeys';

import { partitionRows } from './rowPartition';
import { buildClientInput } from '../../test/builders';

const numberRows = (values) => values.map((value, index) => ({ rowNumber: index + 2, value }));

it('separates new clients from stored and repeated ones, ignoring case', async () => {
  const rows = numberRows(['OAK', 'Ash', 'ash'].map((company) => buildClientInput({ company })));

  const partition = await partitionRows(rows, [buildClientInput({ company: 'Oak' })], createClientImportKey);

  expect(partition).toMatchObject({
    newRows: [{ rowNumber: 3 }],
    presentRows: [
      { rowNumber: 2, firstRowNumber: null },
      { rowNumber: 4, firstRowNumber: 3 },
    ],
  });
});

it('treats a service of the same name in another category as new', async () => {
  const rows = numberRows(['', 'Roofing'].map((categoryName) => ({ name: 'Survey', categoryName })));
  const storedServices = [{ name: 'survey', categoryName: 'Uncategorized' }];

  const { newRows } = await partitionRows(rows, storedServices, createServiceImportKey);

  expect(newRows).toMatchObject([{ rowNumber: 3 }]);
});
