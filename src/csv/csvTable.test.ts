import { RuleError } from '@/domain/RuleError';

import { parseClientCsv } from './clientCsv';
import { readCsvTable } from './csvTable';
import { assertCsvSize } from './csvText';

const CLEAN_TEXT = 'Company,Email,Notes\nÉcole Oak,desk@oak.example,"a, b; ""c""\nd"\nAsh Ltd,,\n';
const parseText = (text) => parseClientCsv(Buffer.from(text));

function captureRefusal(content, kind = 'client') {
  try {
    readCsvTable(Buffer.from(content), kind);
  } catch (error) {
    expect(error).toBeInstanceOf(RuleError);
    return error;
  }
  throw new Error('Expected readCsvTable to throw');
}

describe('files as people save them', () => {
  const replaceDelimiter = (delimiter) => CLEAN_TEXT.replace(/,(?! )/g, delimiter);

  it.each([
    ['no change', CLEAN_TEXT],
    ['semicolons', replaceDelimiter(';')],
    ['tabs', replaceDelimiter('\t')],
    ['a sep= line', `sep=^\r\n${replaceDelimiter('^')}`],
    ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['mixed line endings', CLEAN_TEXT.replace('\n', '\r\n')],
    ['no final line break', CLEAN_TEXT.trimEnd()],
    ['title rows', `Clients\nCompany:;Alder, Birch, and Co\n\n${replaceDelimiter(';')}`],
    ['blank rows', `\n,,\n${CLEAN_TEXT.replace('Ash', '\n , ,\nAsh')},,\n`],
    ['blank columns', ',Company,,Email,Notes,\n,École Oak,,desk@oak.example,"a, b; ""c""\nd",\n,Ash Ltd,,,,'],
    [
      'other header case and order',
      ' NOTES ,e-MAIL,company\n"a, b; ""c""\nd",desk@oak.example,École Oak\n,,Ash Ltd',
    ],
    ['short rows', CLEAN_TEXT.replace('Ltd,,', 'Ltd')],
    ['trailing delimiters', CLEAN_TEXT.replace('Ltd,,', 'Ltd,,,,')],
  ])('reads a file with %s', (_variation, text) => {
    expect(parseText(text)).toMatchObject({
      clients: [
        { company: 'École Oak', email: 'desk@oak.example', notes: 'a, b; "c"\nd' },
        { company: 'Ash Ltd', email: '', notes: '' },
      ],
      skippedRows: [],
    });
  });

  it('does not count a sep= line as a row, like a spreadsheet', () => {
    expect(readCsvTable(Buffer.from('sep=;\nName;Email\nJo;'), 'client').rows[0].rowNumber).toBe(2);
  });

  it.each([
    ['Company,Email,Phone', 'repeats the header'],
    ['Birch, Inc,b@x.example,555', 'more cells than the header'],
    ['Birch, Inc,b@x.example,', 'more cells than the header'],
    ['TOTAL,,', 'total or a footer'],
    ['"Monday, March 1, 2027 09:30 AM GMT-05:00",,', 'total or a footer'],
    ['Exported on 2027-03-01', 'total or a footer'],
  ])('skips the row %s', (line, reasonText) => {
    expect(parseText(`Company,Email,Phone\nOak,,\n${line}`)).toMatchObject({
      clients: [{ company: 'Oak' }],
      skippedRows: [{ rowNumber: 3, reason: expect.stringContaining(reasonText) }],
    });
  });

  it('imports a client that is named Total', () => {
    expect(parseText('Company,Email\nTotal,desk@total.example').clients).toHaveLength(1);
  });
});

describe('refusals', () => {
  it.each([
    ['Windows-1252', Buffer.from(CLEAN_TEXT, 'latin1'), /not UTF-8/, /not UTF-8.*“CSV UTF-8”/],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le'), /not UTF-8/, /not UTF-8/],
    ['UTF-16 without a mark', Buffer.from('Name\nJo', 'utf16le'), /not UTF-8/, /not UTF-8/],
    ['an xlsx workbook', [0x50, 0x4b, 3, 4, 20, 0], /workbook/, /workbook.*save it as/],
    ['an xls workbook', [0xd0, 0xcf, 0x11, 0xe0, 0xa1], /workbook/, /workbook.*save it as/],
    ['an empty file', '\ufeff \n', /empty/, /empty/],
    ['unknown headers', 'Foo,Bar\n1,2', /header/, /No header row.*Company, Contact name/],
    ['a header word among values', 'Jo,555\nCustomer,556', /header/, /No header row/],
    ['an unclosed quotation mark', 'Name,Notes\nJo,\nSam,"a\nAl,b', /quoting/, /^Row 3 has a quotation mark/],
    ['a stray quotation mark', 'Name,Notes\nJo,"a"b\nAl,"c"', /quoting/, /^Row 2 has a quotation mark/],
    ['a price list', 'Name,Price\nGutter,5', /service columns/, /looks like a price list/],
  ])('names the cause for %s', (_cause, content, messagePattern, userMessagePattern) => {
    const error = captureRefusal(content);

    expect(error.message).toMatch(messagePattern);
    expect(error.userMessage).toMatch(userMessagePattern);
  });

  it('refuses a list of clients as a price list', () => {
    expect(captureRefusal('Name,Email\nJo,', 'service').userMessage).toMatch(/looks like a list of clients/);
  });
});

describe('limits', () => {
  const buildRows = (rowCount) => `Title\nName,Email\n${'Jo,\n\n'.repeat(rowCount)}`;
  const buildBytes = (sizeBytes) => Buffer.from('Name,Email\nJo,'.padEnd(sizeBytes));

  it('reads 20,000 rows, not counting title, header and blank rows', () => {
    expect(readCsvTable(Buffer.from(buildRows(20_000)), 'client').rows).toHaveLength(20_000);
  });

  it('refuses 20,001 rows', () => {
    expect(captureRefusal(buildRows(20_001)).userMessage).toMatch(/limit of 20,000 rows/);
  });

  it('reads a file of 10 MB', () => {
    expect(parseClientCsv(buildBytes(10_485_760)).clients).toHaveLength(1);
  });

  it('refuses a file one byte past 10 MB', () => {
    expect(captureRefusal(buildBytes(10_485_761)).userMessage).toMatch(/limit of 10 MB/);
  });

  it('refuses a size before the file is read', () => {
    expect(() => assertCsvSize(10_485_761)).toThrow('exceeds the limit of 10 MB');
  });
});
