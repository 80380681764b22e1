import { expect, test } from '@playwright/test';

import { TEMPLATES } from '@/domain/documentOptions';

import { readDocument } from './readDocument';
import {
  AUSTRALIAN_LANDSCAPING_DOCUMENT,
  GERMAN_DESIGN_DOCUMENT,
  QUEBEC_RENOVATION_DOCUMENT,
  UK_ELECTRICIAN_DOCUMENT,
} from './sampleDocuments';

const TRADE_CASES = [
  {
    title: 'a signed UK quote with VAT, a job site, a deposit and one selected option',
    quoteDocument: UK_ELECTRICIAN_DOCUMENT,
    expectedTexts: [
      'Flat 3, 9 Wharf Street',
      'Building control fee · Not taxed',
      'Subtotal £1,290.00 VAT 20% £250.00 Total GBP £1,540.00 Deposit 25% £385.00 Balance £1,155.00',
      'Sort code 00-00-00',
      'Before discount and tax £145.00',
      '19 March 2027',
    ],
  },
  {
    title: 'a Quebec quote in French with TPS and TVQ',
    quoteDocument: QUEBEC_RENOVATION_DOCUMENT,
    expectedTexts: [
      '18 mars 2027',
      'Sous-total 18 450,10 $ TPS 5 % 922,51 $ TVQ 9,975 % 1 840,40 $ Total CAD 21 213,01 $',
    ],
  },
  {
    title: 'a German quote with a footer note and no tax row',
    quoteDocument: GERMAN_DESIGN_DOCUMENT,
    expectedTexts: [
      'Marktplatz 3 06108 Halle (Saale)',
      'Zwischensumme 1.062,50 € Gesamt EUR 1.062,50 €',
      'Gemäß § 19 UStG wird keine Umsatzsteuer berechnet.',
    ],
  },
  {
    title: 'an Australian estimate with GST included',
    quoteDocument: AUSTRALIAN_LANDSCAPING_DOCUMENT,
    expectedTexts: ['120 m² × $15.00 $1,800.00', 'Total AUD $1,800.00 Includes GST 10% $163.64'],
  },
];

for (const template of TEMPLATES) {
  for (const { title, quoteDocument, expectedTexts } of TRADE_CASES) {
    test(`${template} template prints ${title}`, async ({ page }) => {
      const quote = { ...quoteDocument.quote, template };

      const { text, pageTexts } = await readDocument(page, { ...quoteDocument, quote });

      expect(pageTexts).toHaveLength(1);
      for (const expectedText of expectedTexts) {
        expect(text).toContain(expectedText);
      }
    });
  }
}
