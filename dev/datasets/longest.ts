import type { Repositories } from '@/database/openRepositories';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_MEDIUM_TEXT_LENGTH,
  MAX_QUANTITY,
  MAX_SHORT_TEXT_LENGTH,
  MAX_UNIT_PRICE_MINOR,
} from '@/domain/limits';
import { createBlankLineItem } from '@/domain/lineItem';
import { createQuoteContent } from '@/domain/quote';

import { SAMPLE_LOGO_BASE64 } from './sampleLogo';

const FILLER = ' with hand-finished quarter-sawn oak panelling and concealed brass fittings';
const UNBROKEN_NAME = 'W'.repeat(MAX_SHORT_TEXT_LENGTH);
const SHORT_FIELDS = {
  email: `${'accounts.payable.'.repeat(10)}office@international.example`,
  phone: '+1 (555) 010-2100 extension 4471, ask for the facilities manager',
  taxId: '1234567890'.repeat(20),
};

const createName = (prefix: string) => prefix.padEnd(MAX_SHORT_TEXT_LENGTH, FILLER);
const MEDIUM_TEXT = 'Supplied and fitted'.padEnd(MAX_MEDIUM_TEXT_LENGTH, `${FILLER}.\n`);
const LONG_TEXT = 'Please note'.padEnd(MAX_LONG_TEXT_LENGTH, `${FILLER}.`);

async function createLibrary({ categories, services, packages }: Repositories): Promise<void> {
  const category = await categories.createCategory(createName('Architectural joinery'));
  const items = [];
  for (const name of [createName('Boardroom table'), UNBROKEN_NAME]) {
    const service = await services.createService({
      name,
      description: MEDIUM_TEXT,
      categoryId: category.id,
      unit: createName('linear metre'),
      defaultPriceMinor: MAX_UNIT_PRICE_MINOR,
      currency: name === UNBROKEN_NAME ? 'CHF' : 'USD',
    });
    items.push({ serviceId: service.id, quantity: MAX_QUANTITY });
  }
  await packages.createPackage({ name: createName('Headquarters package'), description: MEDIUM_TEXT, items });
}

/** Fills every text to its limit and uses the largest amounts, for layout checks. */
export async function loadLongestDataset(repositories: Repositories): Promise<void> {
  const { company, clients, quotes, context } = repositories;
  await company.updateCompany({
    ...SHORT_FIELDS,
    name: createName('Alder, Birch, Cedar and Daughters International Joinery'),
    contactName: createName('Maximiliana Featherstonehaugh'),
    addressLines: [createName('18 Mill Lane'), createName('Portland')],
    website: `${'joinery-'.repeat(20)}alder.example`,
    paymentDetails: MEDIUM_TEXT,
    footerText: createName('Registered'),
    defaultCurrency: 'USD',
    defaultTaxName: createName('Federal tax'),
    defaultTaxRate: 99.975,
    defaultSecondTaxName: createName('Provincial tax'),
    defaultSecondTaxRate: 9.975,
    defaultDepositPercent: 33.333,
    defaultTerms: LONG_TEXT,
    numberFormat: 'QUOTATION-{YYYY}-{MM}-{SEQ:10}-'.padEnd(MAX_SHORT_TEXT_LENGTH, 'NORTHWEST-'),
  });
  await company.setLogo(SAMPLE_LOGO_BASE64);
  await createLibrary(repositories);
  const defaults = createQuoteContent(await company.getCompany(), context.getToday());

  for (const outcome of ['declined', 'accepted', 'sent', 'draft'] as const) {
    const client = await clients.createClient({
      ...SHORT_FIELDS,
      company: outcome === 'declined' ? UNBROKEN_NAME : createName(`Harbor ${outcome} holdings`),
      contactName: createName('Elena Marsh-Wolfeschlegelsteinhausen'),
      address: MEDIUM_TEXT,
      notes: LONG_TEXT,
    });
    await clients.setFavorite(client.id, outcome === 'accepted');
    const lineItems = [createName('Boardroom table'), UNBROKEN_NAME, createName('Lighting')].map(
      (name, index) => ({
        ...createBlankLineItem(context.ids.createId()),
        name,
        description: MEDIUM_TEXT,
        unit: createName('linear metre'),
        packageName: createName('Headquarters package'),
        quantity: 49_999.999,
        unitPriceMinor: MAX_UNIT_PRICE_MINOR - 1,
        optional: index === 2,
      }),
    );
    const { id } = await quotes.saveQuote({
      quoteId: context.ids.createId(),
      isNew: true,
      priceAdjustments: [],
      content: {
        ...defaults,
        clientId: client.id,
        title: createName('Complete refit'),
        jobSiteAddress: MEDIUM_TEXT,
        validityDays: 5,
        discountType: 'percent',
        discountValue: 12.345,
        notes: LONG_TEXT,
        lineItems,
      },
    });
    if (outcome !== 'draft') await quotes.markSent(id);
    if (outcome === 'declined') await quotes.markDeclined(id);
    if (outcome === 'accepted') {
      await quotes.acceptWithSignature(id, {
        signerName: client.contactName,
        pathData: 'M40 200L200 40L560 180',
      });
    }
  }
}
