import fc from 'fast-check';

import { clientInputSchema } from '@/domain/client';
import { serviceInputSchema } from '@/domain/library';
import { RuleError } from '@/domain/RuleError';

import { parseClientCsv } from './clientCsv';
import { parseServiceCsv } from './serviceCsv';

const CLIENT_TEXT = `Company,First name,Last name,Email,Phone,Street,City,Notes
Brûlé Bakery,Inès,Okafor,a@x.example; b@x.example,'+1 555 0100,"9 Mill Lane, rear",Dover,"Gate ""B"""
,Jo,Ash,,Phone: 1 Fax: 2,,,`;
const SERVICE_TEXT = `sep=;
Name;Unit;Price;Category;Currency
Boiler;each;1.250,00 €;Heating;EUR
"Clips; small";;9.779999999999999;;
Roof;job;1,250/m²;;JPY
Wire;;1.25E+03;;`;

const insertedByte = fc.oneof(fc.constantFrom(...Buffer.from(',;\t"\n\r.-0159eE$= ')), fc.nat(255));
const edit = fc.record({
  position: fc.noBias(fc.nat()),
  deleteCount: fc.nat(6),
  insertedBytes: fc.array(insertedByte, { maxLength: 3 }),
});

function applyEdits(text, edits) {
  const bytes = [...Buffer.from(text)];
  for (const { position, deleteCount, insertedBytes } of edits) {
    bytes.splice(position % bytes.length, deleteCount, ...insertedBytes);
  }
  return Uint8Array.from(bytes);
}

it.each([
  ['client', CLIENT_TEXT, (bytes) => parseClientCsv(bytes).clients, clientInputSchema],
  [
    'service',
    SERVICE_TEXT,
    (bytes) => parseServiceCsv(bytes, 'EUR').services,
    serviceInputSchema.omit({ categoryId: true }),
  ],
])('gives valid records or a RuleError for a mutated %s file', (_kind, text, parseRecords, schema) => {
  const outcomes = new Set();
  const property = fc.property(fc.array(edit, { minLength: 1, maxLength: 4 }), (edits) => {
    try {
      parseRecords(applyEdits(text, edits)).forEach((record) => schema.parse(record));
      outcomes.add('parsed');
    } catch (error) {
      expect(error).toBeInstanceOf(RuleError);
      outcomes.add('refused');
    }
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
  expect(outcomes).toEqual(new Set(['parsed', 'refused']));
});
