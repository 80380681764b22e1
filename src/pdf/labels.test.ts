import { getDocumentLabels, getHeadingLabel } from './labels';

it.each([
  ['en-AU', 'Quote', 'Estimate'],
  ['fr-FR', 'Devis', 'Estimation'],
  ['fr-CA', 'Soumission', 'Estimation'],
  ['de-DE', 'Angebot', 'Kostenvoranschlag'],
  ['de-CH', 'Offerte', 'Kostenvoranschlag'],
  ['es-ES', 'Presupuesto', 'Estimación'],
  ['es-MX', 'Cotización', 'Estimación'],
])('translates the headings for %s as %s and %s', (documentLocale, expectedQuote, expectedEstimate) => {
  const labels = getDocumentLabels(documentLocale);

  expect(getHeadingLabel('Quote', labels)).toBe(expectedQuote);
  expect(getHeadingLabel('Estimate', labels)).toBe(expectedEstimate);
});
