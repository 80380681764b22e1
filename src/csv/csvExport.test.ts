import fc from 'fast-check';

import { EMPTY_CLIENT_INPUT } from '@/domain/client';
import { CURRENCY_CODES } from '@/domain/currency';

import { parseClientCsv } from './clientCsv';
import { formatClientCsv, formatQuoteCsv, formatServiceCsv } from './csvExport';
import { parseServiceCsv } from './serviceCsv';

const getFirstDataLine = (text) => text.split('\r\n')[1];

it('starts with a byte order mark and a header, also without rows', () => {
  expect(formatClientCsv([])).toBe('\ufeffCompany,Contact name,Email,Phone,Address,Tax ID,Notes\r\n');
});

it.each(['=1+1', '+44 113', '-x', '@SUM(A1)', '=A1\nB'])('keeps %j as text', (notes) => {
  const text = formatClientCsv([{ ...EMPTY_CLIENT_INPUT, company: 'Oak', notes }]);

  expect(getFirstDataLine(text)).toBe(`Oak,,,,,,"'${notes}"`);
});

it('writes prices as plain numbers in their own currency', () => {
  const service = { name: 'A', description: '', categoryName: '', unit: 'h', defaultPriceMinor: 125050 };
  const text = formatServiceCsv(['EUR', 'JPY'].map((currency) => ({ ...service, currency })));

  expect(text.split('\r\n').slice(1)).toEqual([
    'A,,Uncategorized,h,1250.50,EUR',
    'A,,Uncategorized,h,125050,JPY',
    '',
  ]);
});

it('writes a quote with its amounts and local dates', () => {
  const text = formatQuoteCsv([
    {
      number: 'Q-2027-0001',
      clientName: 'École, Oak',
      title: '=Roof',
      status: 'Sent',
      issueDate: '2027-03-01',
      validUntil: '2027-03-31',
      currency: 'CAD',
      subtotalMinor: 15000,
      discountMinor: 1000,
      taxName: 'GST',
      taxRate: 5,
      taxMinor: 700,
      secondTaxName: 'QST',
      secondTaxRate: 9.975,
      secondTaxMinor: 1397,
      totalMinor: 16097,
      pricesIncludeTax: false,
      createdAt: new Date(2027, 2, 1, 0, 5).toISOString(),
      sentAt: new Date(2027, 2, 2, 23, 55).toISOString(),
      respondedAt: null,
    },
  ]);

  expect(getFirstDataLine(text)).toBe(
    `Q-2027-0001,"École, Oak","'=Roof",Sent,2027-03-01,2027-03-31,CAD,150.00,10.00,GST,5,7.00,QST,9.975,13.97,160.97,No,2027-03-01,2027-03-02,`,
  );
});

describe('round trip', () => {
  const CHARACTERS = [...`aZé東😀 07,;|"'=+-@:.\\\t`];
  const createText = (characters) =>
    fc.string({ unit: fc.constantFrom(...characters), maxLength: 12 }).map((text) => text.trim());
  const line = createText(CHARACTERS);
  const paragraph = createText([...CHARACTERS, '\n']);
  const name = line.filter((text) => /\p{L}/u.test(text));

  const client = fc
    .record({
      company: fc.oneof(fc.constant(''), name),
      contactName: fc.oneof(fc.constant(''), name),
      email: fc.oneof(fc.constant(''), fc.emailAddress()),
      phone: fc.oneof(line, fc.stringMatching(/^\+\d{1,3}( \d{2,4}){1,3}$/)),
      address: paragraph,
      taxId: line,
      notes: paragraph,
    })
    .filter(({ company, contactName }) => company !== '' || contactName !== '');
  const service = fc.record({
    name,
    description: paragraph,
    categoryName: line,
    unit: line,
    defaultPriceMinor: fc.integer({ min: 0, max: 10 ** 10 }),
    currency: fc.constantFrom(...CURRENCY_CODES),
  });
  const PARAMETERS = { seed: 1, numRuns: 300 };

  it('imports exported clients unchanged', () => {
    const property = fc.property(fc.array(client), (clients) => {
      const result = parseClientCsv(Buffer.from(formatClientCsv(clients)));

      expect(result).toEqual({ clients, skippedRows: [], warnings: [] });
    });
    fc.assert(property, PARAMETERS);
  });

  it('imports exported services unchanged', () => {
    const property = fc.property(fc.array(service), (services) => {
      const result = parseServiceCsv(Buffer.from(formatServiceCsv(services)), 'USD');

      expect(result).toEqual({ services, skippedRows: [], warnings: [], ambiguousPrice: null });
    });
    fc.assert(property, PARAMETERS);
  });
});
