import { EMPTY_CLIENT_INPUT } from '@/domain/client';
import { createDefaultCompany } from '@/domain/company';
import { createBlankLineItem } from '@/domain/lineItem';
import { createQuoteContent } from '@/domain/quote';

let lineItemCount = 0;

export function buildCompany(overrides = {}) {
  return {
    ...createDefaultCompany({ languageCode: 'en', regionCode: 'US', currencyCode: 'USD' }),
    name: 'Alder Joinery',
    ...overrides,
  };
}

export function buildClientInput(overrides = {}) {
  return { ...EMPTY_CLIENT_INPUT, company: 'Harbor Studio', ...overrides };
}

export function buildServiceInput(overrides = {}) {
  return {
    name: 'Site survey',
    description: '',
    categoryId: null,
    unit: 'visit',
    defaultPriceMinor: 15000,
    currency: 'USD',
    ...overrides,
  };
}

export function buildLineItem(overrides = {}) {
  lineItemCount += 1;
  return {
    ...createBlankLineItem(`line-${lineItemCount}`),
    name: 'Labor',
    unitPriceMinor: 10000,
    ...overrides,
  };
}

/** Returns QuoteContent with one line of 100.00, no client, no discount and no tax. */
export function buildQuote(overrides = {}) {
  return { ...createQuoteContent(buildCompany(), '2027-03-18'), lineItems: [buildLineItem()], ...overrides };
}
