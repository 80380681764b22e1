import { MAX_BACKUP_BYTES } from '@/domain/limits';

import { createBackup } from './createBackup';
import { readBackup } from './readBackup';
import { createPickedFile, getRefusal, openFilledDatabase } from '../../test/database/testDatabase';

let text;
beforeAll(async () => {
  ({ text } = await createBackup(await openFilledDatabase()));
});

const refuseText = async (fileText, sizeBytes?) =>
  getRefusal(readBackup(await createPickedFile(fileText, sizeBytes)));

it.each([
  ['an empty file', () => '', 'This file is empty.'],
  ['only a byte order mark', () => '\ufeff\r\n', 'This file is empty.'],
  ['truncated JSON', () => text.slice(0, 900), 'incomplete or damaged'],
  ["another app's JSON", () => '{"version":1,"quotes":[]}', 'another app'],
  ['JSON null', () => 'null', 'not a Quotefold backup'],
  ['a PDF', () => '%PDF-1.7\n1 0 obj', 'This file is a PDF'],
  ['a CSV file', () => 'Company,Email\r\n', 'not a Quotefold backup'],
  [
    'deep nesting',
    () => text.replace('"Harbor Studio"', '['.repeat(50_000) + ']'.repeat(50_000)),
    'Client 2, company',
  ],
])('refuses %s', async (_name, createText, expectedMessage) => {
  expect(await refuseText(createText())).toContain(expectedMessage);
});

// The quotes are Draft, Sent, Accepted, Declined and Expired, in that order.
it.each([
  ['newer version of Quotefold', (file) => (file.version = 2)],
  ['version is missing', (file) => delete file.version],
  ['Backup, clients: The list is missing.', (file) => delete file.clients],
  ['Backup, company.numberFormat: Add a counter', (file) => (file.company.numberFormat = 'Q')],
  ['logoBase64: Expected base64', (file) => (file.logoBase64 = '"><script>')],
  ['Quote 1: Its clientId "nobody" is unknown', (file) => (file.quotes[0].clientId = 'nobody')],
  ['Service 1: Its categoryId "none" is unknown', (file) => (file.services[0].categoryId = 'none')],
  ['Package 1: Its serviceId "none" is unknown', (file) => (file.packages[0].items[0].serviceId = 'none')],
  ['Activity entry 1: Its quoteId "none" is unknown', (file) => (file.activityEntries[0].quoteId = 'none')],
  [
    'lineItems.0.unitPriceMinor: The value cannot be negative.',
    (file) => (file.quotes[0].lineItems[0].unitPriceMinor = -1),
  ],
  ['Quote 2, sentAt: Invalid datetime.', (file) => (file.quotes[1].sentAt = '2027-03-18T10:00:00')],
  ['Quote 2, title: The value is missing.', (file) => delete file.quotes[1].title],
  ['Client 1, company: Use at most 200 characters.', (file) => (file.clients[0].company = 'x'.repeat(201))],
  ['at most 500 items', (file) => (file.quotes[0].lineItems = Array(501).fill(file.quotes[0].lineItems[0]))],
  [
    'at most 10 trillion',
    (file) =>
      file.quotes[0].lineItems.forEach((line) =>
        Object.assign(line, { quantity: 99_999, unitPriceMinor: 10 ** 10, optional: false }),
      ),
  ],
  ['Client 3: Its id', (file) => file.clients.push(file.clients[0])],
  ['Two of its items have the same id.', (file) => (file.quotes[0].lineItems[1].id = 'base')],
  ['Its number "Q-2027-0001" is used twice.', (file) => (file.quotes[1].number = 'Q-2027-0001')],
  ['Service 2: Its name "Site survey" is used twice.', (file) => (file.services[0].categoryId = null)],
  [
    'Its name "LABOR" is used twice.',
    (file) => file.categories.push({ id: 'new', name: 'LABOR', sortOrder: 1 }),
  ],
  ['"Uncategorized" is reserved', (file) => (file.categories[0].name = 'Uncategorized')],
  ['Its validUntil does not match', (file) => (file.quotes[0].validUntil = '2030-01-01')],
  ['Its sentAt does not match its status, Sent.', (file) => (file.quotes[0].status = 'Sent')],
  ['Its sentDetails does not match', (file) => (file.quotes[1].sentDetails = null)],
  ['Its clientId does not match', (file) => (file.quotes[1].clientId = null)],
  ['Its lineItems does not match', (file) => (file.quotes[1].lineItems = [])],
  ['Its respondedAt does not match', (file) => (file.quotes[3].respondedAt = null)],
  ['Its signature does not match its status, Declined.', (file) => (file.quotes[2].status = 'Declined')],
  ['Its selectedByClient does not match', (file) => (file.quotes[1].lineItems[1].selectedByClient = true)],
  ['signature.pathData', (file) => (file.quotes[2].signature.pathData = 'M0 0"/><script>')],
])('refuses a changed backup with "%s"', async (expectedMessage, changeFile) => {
  const file = JSON.parse(text);
  changeFile(file);

  expect(await refuseText(JSON.stringify(file))).toContain(expectedMessage);
});

it('names a file that cannot be read as text', async () => {
  const file = {
    name: 'photo.jpg',
    sizeBytes: 10,
    readText: () => Promise.reject(new Error('Unknown encoding')),
  };

  expect(await getRefusal(readBackup(file))).toContain('could not be read as text');
});

it('reads a file of 200 MB, and refuses one more byte before reading it', async () => {
  const readText = jest.fn(async () => text);

  expect(await getRefusal(readBackup({ sizeBytes: MAX_BACKUP_BYTES + 1, readText }))).toContain(
    '200 MB limit',
  );
  expect(readText).not.toHaveBeenCalled();
  expect((await readBackup({ sizeBytes: MAX_BACKUP_BYTES, readText })).quotes).toHaveLength(5);
});
