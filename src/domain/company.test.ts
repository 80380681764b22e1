import { companySchema, createDefaultCompany } from './company';
import { buildCompany } from '../../test/builders';

const isValidCompany = (overrides) => companySchema.safeParse(buildCompany(overrides)).success;

it.each([
  ['en', 'US', 'USD', ['USD', 'Letter', 'en-US']],
  ['fr', 'CA', 'CAD', ['CAD', 'Letter', 'fr-CA']],
  ['de', 'DE', 'EUR', ['EUR', 'A4', 'de-DE']],
  ['en', 'AU', 'AUD', ['AUD', 'A4', 'en-AU']],
  ['en', 'SE', 'SEK', ['SEK', 'A4', 'en-GB']],
  ['es', 'AR', 'ARS', ['USD', 'A4', 'es-ES']],
  ['ja', 'JP', 'JPY', ['JPY', 'A4', 'en-GB']],
  ['vi', 'US', 'USD', ['USD', 'Letter', 'en-US']],
  ['hi', 'IN', 'INR', ['INR', 'A4', 'en-IN']],
  [null, null, null, ['USD', 'A4', 'en-GB']],
])(
  'derives first-run defaults from %s, %s and %s',
  (languageCode, regionCode, currencyCode, expectedDefaults) => {
    const company = createDefaultCompany({ languageCode, regionCode, currencyCode });

    expect([company.defaultCurrency, company.defaultPaperSize, company.defaultDocumentLocale]).toEqual(
      expectedDefaults,
    );
  },
);

it('accepts the first-run company, which has no name', () => {
  expect(isValidCompany({ name: '' })).toBe(true);
});

it('limits the address to 5,000 characters, counting line breaks', () => {
  expect(isValidCompany({ addressLines: ['a'.repeat(2500), 'b'.repeat(2499)] })).toBe(true);
  expect(isValidCompany({ addressLines: ['a'.repeat(2500), 'b'.repeat(2500)] })).toBe(false);
});

it.each(['teal', '#0F7', '0F766E', '#0F766E;}'])('refuses the brand colour %s', (brandColor) => {
  expect(isValidCompany({ brandColor })).toBe(false);
});

it('stores a nextSeq from 1 to past the largest sequence number', () => {
  expect([0, 1, 10_000_000_000].map((nextSeq) => isValidCompany({ nextSeq }))).toEqual([false, true, true]);
});
