import { createDraft, getRefusal, openTestDatabase } from '../../test/database/testDatabase';

let database, company, documents;
beforeEach(async () => {
  database = await openTestDatabase();
  ({ company } = database);
  ({ documents } = database.device.files);
});
afterEach(() => jest.restoreAllMocks());

it('changes only the given fields', async () => {
  await company.updateCompany({ name: ' Alder Joinery ', addressLines: ['18 Mill Lane'] });
  await company.updateCompany({ defaultTaxRate: 9.975 });

  expect(await company.getCompany()).toMatchObject({
    name: 'Alder Joinery',
    addressLines: ['18 Mill Lane'],
    defaultTaxRate: 9.975,
  });
});

it('refuses a number format without a counter', async () => {
  expect(await getRefusal(company.updateCompany({ numberFormat: 'Q-{YYYY}' }))).toContain('Add a counter');
});

it('previews the next number without using it up', async () => {
  expect(await company.peekNextQuoteNumber('2025-06-01')).toBe('Q-2025-0001');
  expect((await company.getCompany()).nextSeq).toBe(1);
});

it('advances the sequence past numbers that exist', async () => {
  await createDraft(database);
  await createDraft(database);
  await company.updateCompany({ nextSeq: 1 });

  expect((await createDraft(database)).number).toBe('Q-2027-0003');
  expect((await company.getCompany()).nextSeq).toBe(4);
});

it('applies a changed format only to new quotes', async () => {
  const { id } = await createDraft(database);
  await company.updateCompany({ numberFormat: '{YY}/{SEQ:3}' });

  expect((await createDraft(database)).number).toBe('27/002');
  expect((await database.quotes.getQuote(id)).number).toBe('Q-2027-0001');
});

it('keeps only the file of the current logo', async () => {
  await company.setLogo('b2xk');
  await company.setLogo('bmV3');

  expect(await company.getLogoBase64()).toBe('bmV3');
  expect([...documents.values()]).toEqual(['bmV3']);
});

it('removes the logo and its file', async () => {
  await company.setLogo('b2xk');
  await company.setLogo(null);

  expect((await company.getCompany()).logoPath).toBeNull();
  expect(documents.size).toBe(0);
});

it('keeps the logo when a stale company record is saved', async () => {
  const staleCompany = await company.getCompany();
  await company.setLogo('bmV3');
  await company.updateCompany(staleCompany);

  expect(await company.getLogoBase64()).toBe('bmV3');
});

it('changes the logo even if the old file cannot be deleted', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await company.setLogo('b2xk');
  jest.spyOn(database.device.files, 'deleteDocument').mockRejectedValue(new Error('I/O error'));
  await company.setLogo('bmV3');

  expect(await company.getLogoBase64()).toBe('bmV3');
});
