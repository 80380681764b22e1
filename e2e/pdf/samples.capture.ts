import { test } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';

import { TEMPLATES } from '@/domain/documentOptions';

import { drawLogo, printDocument } from './printDocument';
import {
  AUSTRALIAN_LANDSCAPING_DOCUMENT,
  GERMAN_DESIGN_DOCUMENT,
  JOINERY_DOCUMENT,
  QUEBEC_RENOVATION_DOCUMENT,
  UK_ELECTRICIAN_DOCUMENT,
} from './sampleDocuments';

const OUTPUT_DIRECTORY = 'artifacts/pdf';

const TRADE_DOCUMENTS = {
  'uk-electrician': UK_ELECTRICIAN_DOCUMENT,
  'quebec-renovation': QUEBEC_RENOVATION_DOCUMENT,
  'german-design': GERMAN_DESIGN_DOCUMENT,
  'australian-landscaping': AUSTRALIAN_LANDSCAPING_DOCUMENT,
};

async function writePdf(page, baseName, quoteDocument) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/${baseName}.pdf`, await printDocument(page, quoteDocument));
}

test('writes a sample PDF for each template', async ({ page }) => {
  const logoBase64 = await drawLogo(page);
  for (const template of TEMPLATES) {
    const quote = { ...JOINERY_DOCUMENT.quote, template };
    await writePdf(page, `template-${template.toLowerCase()}`, { ...JOINERY_DOCUMENT, quote, logoBase64 });
  }
});

test('writes a sample PDF for each trade', async ({ page }) => {
  for (const [baseName, quoteDocument] of Object.entries(TRADE_DOCUMENTS)) {
    await writePdf(page, baseName, quoteDocument);
  }
});
