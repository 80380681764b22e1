import { expect, test } from '@playwright/test';

import { PAPER_DIMENSIONS, PAPER_SIZES, TEMPLATES } from '@/domain/documentOptions';

import { buildQuoteDocument } from './buildQuoteDocument';
import { drawLogo } from './printDocument';
import { readDocument } from './readDocument';
import { JOINERY_DOCUMENT } from './sampleDocuments';
import { buildLineItem } from '../../test/builders';

function createNumberedTexts(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1} end`);
}

/** Returns the texts that leave their element or the page, and the amounts that wrap. */
function findLayoutFaults(page) {
  return page.evaluate(() =>
    [...document.body.querySelectorAll('h1, h2, h3, p, div, .amount')]
      .filter((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const content = range.getBoundingClientRect();
        const box = element.getBoundingClientRect();
        const maxRight = Math.min(box.right, document.body.clientWidth);
        const isOverflowing =
          content.width > 0 && (content.left < box.left - 1 || content.right > maxRight + 1);
        const isWrappedAmount = element.matches('.amount, .unit-price') && range.getClientRects().length > 1;
        return isOverflowing || isWrappedAmount;
      })
      .map((element) => element.textContent),
  );
}

for (const template of TEMPLATES) {
  const buildDocument = (quote, overrides = {}) =>
    buildQuoteDocument({ quote: { template, ...quote }, ...overrides });

  test.describe(`${template} template`, () => {
    // The width of A4, the narrower paper, in CSS pixels.
    test.use({ viewport: { width: 793, height: 1122 } });

    for (const paperSize of PAPER_SIZES) {
      for (const pageMarginMode of ['css', 'native']) {
        test(`fits one line on one ${paperSize} page with ${pageMarginMode} margins`, async ({ page }) => {
          const { pageTexts, pageSize } = await readDocument(
            page,
            buildDocument({ paperSize }),
            pageMarginMode,
          );

          expect(pageTexts).toHaveLength(1);
          expect(Math.abs(pageSize.width - PAPER_DIMENSIONS[paperSize].width)).toBeLessThan(1);
          expect(Math.abs(pageSize.height - PAPER_DIMENSIONS[paperSize].height)).toBeLessThan(1);
        });
      }
    }

    test('fits a typical quote with a logo on one page', async ({ page }) => {
      const quote = { ...JOINERY_DOCUMENT.quote, template };
      const logoBase64 = await drawLogo(page);

      const { pageTexts } = await readDocument(page, { ...JOINERY_DOCUMENT, quote, logoBase64 });

      expect(pageTexts).toHaveLength(1);
      await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 240);
    });

    test('prints 60 rows and one total of 720.00', async ({ page }) => {
      const names = createNumberedTexts('Socket', 60);
      const lineItems = names.map((name) => buildLineItem({ name, unitPriceMinor: 1000 }));

      const { text } = await readDocument(page, buildDocument({ lineItems, taxRate: 20 }));

      expect(text.match(/Socket \d+ end(?= 1 × \$10\.00 \$10\.00)/g)).toEqual(names);
      expect(text.match(/Total USD \S+/g)).toEqual(['Total USD $720.00']);
      expect(text.match(/720\.00/g)).toHaveLength(1);
    });

    test('keeps each line on the same page as its description', async ({ page }) => {
      const lineItems = createNumberedTexts('Socket', 40).map((name) =>
        buildLineItem({ name, description: 'Chased in\nPlastered\nTested' }),
      );

      const { pageTexts } = await readDocument(page, buildDocument({ lineItems }));

      expect(pageTexts.length).toBeGreaterThan(2);
      for (const pageText of pageTexts) {
        expect(pageText.split('Tested')).toHaveLength(pageText.split('Socket').length);
      }
    });

    test('prints a description of 120 text lines completely, from the first page', async ({ page }) => {
      const descriptionLines = createNumberedTexts('Step', 120);
      const lineItems = [buildLineItem({ description: descriptionLines.join('\n') })];

      const { text, pageTexts } = await readDocument(page, buildDocument({ lineItems }));

      expect(text.match(/Step \d+ end/g)).toEqual(descriptionLines);
      expect(pageTexts[0]).toContain('Step 1 end');
    });

    test('prints long payment details, notes, terms and footer completely', async ({ page }) => {
      const clauses = createNumberedTexts('Clause', 80);
      const longText = clauses.join('\n');
      const company = { paymentDetails: longText, footerText: longText };

      const { text } = await readDocument(
        page,
        buildDocument({ notes: longText, terms: longText }, { company }),
      );

      expect(text.match(/Clause \d+ end/g)).toEqual([...clauses, ...clauses, ...clauses, ...clauses]);
    });

    test('prints markup characters, line breaks and other scripts literally', async ({ page }) => {
      const lineItems = [
        buildLineItem({ name: 'Fit <2.5 mm² & test', description: 'First line\n± 施工 Łódź\nThird line' }),
      ];

      const { text, lines } = await readDocument(page, buildDocument({ lineItems, currency: 'INR' }));

      expect(text).toContain('Fit <2.5 mm² & test');
      expect(lines).toEqual(expect.arrayContaining(['First line', '± 施工 Łódź', 'Third line']));
      expect(text).toContain('Total INR ₹100.00');
    });

    test('wraps a 200-character word in every field', async ({ page }) => {
      const word = 'ж'.repeat(200);
      const lineItem = buildLineItem({ name: word, description: word, unit: word, packageName: word });
      const signature = { signerName: word, signedOn: '2027-03-19', pathData: 'M0 0L600 240' };
      const quoteDocument = buildDocument(
        {
          number: word,
          title: word,
          jobSiteAddress: word,
          taxName: word,
          taxRate: 5,
          notes: word,
          terms: word,
          signature,
          lineItems: [lineItem],
        },
        {
          company: { name: word, website: word, paymentDetails: word, footerText: word },
          client: { company: word, address: word },
          logoBase64: await drawLogo(page, { width: 600, height: 120 }),
        },
      );

      const { text } = await readDocument(page, quoteDocument);

      expect(text.match(/ж/g)).toHaveLength(17 * 200);
      expect(await findLayoutFaults(page)).toEqual([]);
    });

    test('prints the largest amounts on one line, without overlap', async ({ page }) => {
      const lineItem = buildLineItem({ quantity: 99_999, unit: 'Std.', unitPriceMinor: 10 ** 10 });
      const quoteDocument = buildDocument(
        {
          lineItems: [lineItem, buildLineItem(), { ...lineItem, optional: true }],
          heading: 'Estimate',
          paperSize: 'A4',
          currency: 'MXN',
          documentLocale: 'de-DE',
          taxRate: 100,
          secondTaxRate: 100,
          depositType: 'percent',
          depositValue: 50,
        },
        { company: { paymentDetails: 'IBAN DE00 0000 0000 0000 0000 00' } },
      );

      const { text } = await readDocument(page, quoteDocument);

      expect(text).toContain('99.999 Std. × 100.000.000,00 MX$ 9.999.900.000.000,00 MX$');
      expect(text).toContain('Gesamt MXN 29.999.700.000.300,00 MX$');
      expect(await findLayoutFaults(page)).toEqual([]);
    });

    test('prints a draft with no client, lines, company name or logo', async ({ page }) => {
      const quoteDocument = buildDocument({ lineItems: [] }, { client: null, company: { name: '' } });

      const { pageTexts, text } = await readDocument(page, quoteDocument);

      expect(pageTexts).toHaveLength(1);
      expect(text).toContain('No items');
      expect(text).toContain('Total USD $0.00');
    });
  });
}
