import { clientInputSchema } from './client';
import { companySchema } from './company';
import { categorySchema, packageInputSchema, serviceInputSchema } from './library';
import { lineItemSchema } from './lineItem';
import { quoteContentSchema } from './quote';
import {
  buildClientInput,
  buildCompany,
  buildLineItem,
  buildQuote,
  buildServiceInput,
} from '../../test/builders';

const PARSERS = {
  client: (fields) => clientInputSchema.safeParse(buildClientInput(fields)),
  company: (fields) => companySchema.safeParse(buildCompany(fields)),
  category: (fields) => categorySchema.safeParse({ id: 'category-1', sortOrder: 0, ...fields }),
  service: (fields) => serviceInputSchema.safeParse(buildServiceInput(fields)),
  package: (fields) =>
    packageInputSchema.safeParse({ name: 'Fit-out', description: '', items: [], ...fields }),
  lineItem: (fields) => lineItemSchema.safeParse(buildLineItem(fields)),
  quote: (fields) => quoteContentSchema.safeParse(buildQuote(fields)),
};

const TEXT_LIMITS = [
  {
    maxLength: 200,
    expectedMessage: 'Use at most 200 characters.',
    fieldNamesByEntity: {
      client: ['company', 'contactName', 'phone', 'taxId'],
      company: ['name', 'contactName', 'phone', 'taxId', 'website', 'defaultTaxName', 'defaultSecondTaxName'],
      category: ['name'],
      service: ['name', 'unit'],
      package: ['name'],
      lineItem: ['name', 'unit', 'packageName'],
      quote: ['title', 'taxName', 'secondTaxName'],
    },
  },
  {
    maxLength: 5000,
    expectedMessage: 'Use at most 5,000 characters.',
    fieldNamesByEntity: {
      client: ['address'],
      company: ['paymentDetails', 'footerText'],
      service: ['description'],
      package: ['description'],
      lineItem: ['description'],
      quote: ['jobSiteAddress'],
    },
  },
  {
    maxLength: 20_000,
    expectedMessage: 'Use at most 20,000 characters.',
    fieldNamesByEntity: { client: ['notes'], company: ['defaultTerms'], quote: ['notes', 'terms'] },
  },
];

describe.each(TEXT_LIMITS)(
  'the limit of $maxLength characters',
  ({ maxLength, expectedMessage, fieldNamesByEntity }) => {
    const fields = Object.entries(fieldNamesByEntity).flatMap(([entity, fieldNames]) =>
      fieldNames.map((fieldName) => [entity, fieldName]),
    );

    it.each(fields)('applies to %s.%s', (entity, fieldName) => {
      const parseLength = (length) => PARSERS[entity]({ [fieldName]: 'a'.repeat(length) });

      expect(parseLength(maxLength).success).toBe(true);
      expect(parseLength(maxLength + 1).error.issues).toMatchObject([
        { path: [fieldName], message: expectedMessage },
      ]);
    });
  },
);

it.each([
  ['client', 'email', '@harbor.example'],
  ['company', 'email', '@alder.example'],
  ['company', 'numberFormat', '{SEQ:4}'],
])('limits %s.%s to 200 characters', (entity, fieldName, suffix) => {
  expect(PARSERS[entity]({ [fieldName]: suffix.padStart(200, 'a') }).success).toBe(true);
  expect(PARSERS[entity]({ [fieldName]: suffix.padStart(201, 'a') }).success).toBe(false);
});
