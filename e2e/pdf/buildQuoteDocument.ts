import { buildClientInput, buildCompany, buildQuote } from '../../test/builders';

/** `quote`, `company` and `client` override the builders' defaults. */
export function buildQuoteDocument({ quote = {}, company = {}, client = {}, ...overrides } = {}) {
  return {
    quote: buildQuote({ number: 'Q-2027-0042', ...quote }),
    company: buildCompany(company),
    client: client && buildClientInput(client),
    brandColor: '#0F766E',
    logoBase64: null,
    ...overrides,
  };
}
