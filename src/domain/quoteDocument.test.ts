import { createQuoteDocument } from './quoteDocument';
import { buildClientInput, buildCompany, buildQuote } from '../../test/builders';

const SENT_CLIENT = buildClientInput({ company: 'Previous client' });
const SENT_COMPANY = buildCompany({ name: 'Previous company', brandColor: '#000000' });

function createDocument(sentDetails) {
  return createQuoteDocument({
    quote: buildQuote({ number: 'Q-1', sentDetails }),
    client: buildClientInput({ company: 'Current client' }),
    company: buildCompany({ name: 'Current company', brandColor: '#0F766E' }),
    logoBase64: 'iVBORw0K',
  });
}

it('uses the current details for a draft', () => {
  expect(createDocument(null)).toMatchObject({
    client: { company: 'Current client' },
    company: { name: 'Current company' },
  });
});

it('uses the sent details with the current logo and brand colour', () => {
  expect(createDocument({ client: SENT_CLIENT, company: SENT_COMPANY })).toMatchObject({
    client: { company: 'Previous client' },
    company: { name: 'Previous company' },
    brandColor: '#0F766E',
    logoBase64: 'iVBORw0K',
  });
});

it('uses the current company if it had no name when the quote was sent', () => {
  expect(createDocument({ client: SENT_CLIENT, company: null }).company.name).toBe('Current company');
});
