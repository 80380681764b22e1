import { convertClientTable } from './clientCsv';
import { detectColumnMapping, findUnmappedField } from './columnMapping';
import { readCsvTable } from './csvTable';
import { convertServiceTable } from './serviceCsv';

const readTable = (kind, ...lines) => readCsvTable(Buffer.from(lines.join('\n')), kind);

it('lists each header with its first value', () => {
  const { columns } = readTable('client', 'Name,,Email', 'Jo,,', 'Sam,x,sam@x.example');

  expect(columns).toMatchObject([
    { index: 0, header: 'Name', sampleValue: 'Jo' },
    { index: 1, header: 'Column 2', sampleValue: 'x' },
    { index: 2, header: 'Email', sampleValue: 'sam@x.example' },
  ]);
});

it('maps every filled column of a field, preferred column first', () => {
  const table = readTable('client', 'Last name,First name,Phone,Home phone,Mobile,Fax', 'Ash,Jo,,1,2,3');

  expect(detectColumnMapping(table)).toEqual({
    company: [],
    contactName: [1, 0],
    clientName: [],
    email: [],
    phone: [4, 3],
    address: [],
    taxId: [],
    notes: [],
  });
});

it('converts clients under a corrected mapping', async () => {
  const table = readTable('client', 'A,B,Email,Street,Area', 'Jo,Ash,jo@x.example,1 Quay,Docklands');
  const mapping = { ...detectColumnMapping(table), contactName: [0, 1], address: [3, 4] };

  const { rows } = await convertClientTable(table, mapping);

  expect(rows).toMatchObject([
    { rowNumber: 2, value: { contactName: 'Jo Ash', address: '1 Quay\nDocklands' } },
  ]);
});

it('converts services under a corrected mapping and separator', async () => {
  const table = readTable('service', 'Name;Price;Trade', 'Boiler;1500;1,250');
  const mapping = { ...detectColumnMapping(table), price: [2] };

  const { rows } = await convertServiceTable(table, mapping, { currency: 'GBP', decimalSeparator: '.' });

  expect(rows).toMatchObject([{ value: { defaultPriceMinor: 125000, currency: 'GBP' } }]);
});

it.each([
  ['client', 'Who,Email,Phone', 'name'],
  ['service', 'Name,Unit,Trade', 'price'],
  ['service', 'Name,Unit,Price', null],
])('finds the required field that a %s header %s lacks', (kind, headerLine, expectedField) => {
  const table = readTable(kind, headerLine);

  expect(findUnmappedField(table, detectColumnMapping(table))).toBe(expectedField);
});

it('rejects a conversion without a name column', async () => {
  await expect(convertClientTable(readTable('client', 'Name', 'Jo'), {})).rejects.toMatchObject({
    userMessage: expect.stringContaining('No name column was found.'),
  });
});
