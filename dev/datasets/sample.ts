import type { Repositories } from '@/database/openRepositories';
import { EMPTY_CLIENT_INPUT } from '@/domain/client';
import type { Service } from '@/domain/library';
import { createBlankLineItem } from '@/domain/lineItem';
import { createQuoteContent, type Quote } from '@/domain/quote';
import { addDays } from 'date-fns/addDays';
import { subMinutes } from 'date-fns/subMinutes';

import { SAMPLE_LOGO_BASE64 } from './sampleLogo';
import { SAMPLE_QUOTES, type SampleQuote } from './sampleQuotes';
import { SAMPLE_CLIENTS, SAMPLE_COMPANY, SAMPLE_SERVICES } from './sampleRecords';

const SIGNATURE_PATH =
  'M70 170L110 60L120 180M70 62L170 52M170 150L190 120L205 150L180 165L230 125L240 160L262 125L272 160L295 130M330 60L320 175L380 165L395 130L405 165L430 128L445 162L540 140';

function getEntry<Value>(map: Map<string, Value>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`The sample data has no key ${key}`);
  return value;
}

async function createClients({ clients }: Repositories): Promise<Map<string, string>> {
  const clientIds = new Map<string, string>();
  for (const [key, fields] of Object.entries(SAMPLE_CLIENTS)) {
    clientIds.set(key, (await clients.createClient({ ...EMPTY_CLIENT_INPUT, ...fields })).id);
  }
  await clients.setFavorite(getEntry(clientIds, 'harbor'), true);
  await clients.setFavorite(getEntry(clientIds, 'linden'), true);
  await clients.setArchived(getEntry(clientIds, 'foundry'), true);
  return clientIds;
}

async function createLibrary(repositories: Repositories): Promise<Map<string, Service>> {
  const categoryIds = new Map<string, string | null>([['', null]]);
  const services = new Map<string, Service>();
  for (const [key, [category, name, description, unit, defaultPriceMinor]] of Object.entries(
    SAMPLE_SERVICES,
  )) {
    if (!categoryIds.has(category)) {
      categoryIds.set(category, (await repositories.categories.createCategory(category)).id);
    }
    const input = { name, description, unit, defaultPriceMinor, categoryId: getEntry(categoryIds, category) };
    services.set(key, await repositories.services.createService({ ...input, currency: 'USD' }));
  }
  await repositories.packages.createPackage({
    name: 'Fit-out',
    description: 'A reception desk, delivered and installed',
    items: [
      { serviceId: getEntry(services, 'desk').id, quantity: 1 },
      { serviceId: getEntry(services, 'installation').id, quantity: 16 },
    ],
  });
  return services;
}

async function recordResponse({ quotes }: Repositories, quote: Quote, outcome: SampleQuote['outcome']) {
  if (outcome === 'accepted') await quotes.markAccepted(quote.id);
  if (outcome === 'declined') await quotes.markDeclined(quote.id);
  if (outcome === 'signed') {
    await quotes.acceptWithSignature(quote.id, {
      signerName: SAMPLE_CLIENTS.linden.contactName,
      pathData: SIGNATURE_PATH,
      selectedLineItemIds: quote.lineItems.map((lineItem) => lineItem.id),
    });
  }
}

/** Replays six months of a joinery's work up to now. `setNow` sets the clock that `repositories` uses. */
export async function loadSampleDataset(
  repositories: Repositories,
  setNow: (instant: Date) => void,
): Promise<void> {
  const { clock, ids, getToday } = repositories.context;
  const now = clock.getNow();
  const setDaysAgo = (dayCount: number, minuteCount = 0) =>
    setNow(subMinutes(addDays(now, -dayCount), minuteCount));

  setDaysAgo(180);
  await repositories.company.updateCompany(SAMPLE_COMPANY);
  await repositories.company.setLogo(SAMPLE_LOGO_BASE64);
  const company = await repositories.company.getCompany();
  const clientIds = await createClients(repositories);
  const services = await createLibrary(repositories);

  for (const { daysAgo, client, title, outcome, lines, content, priceFactor } of SAMPLE_QUOTES) {
    const lineItems = lines.map(([serviceKey, quantity, overrides]) => {
      const { id, name, description, unit, defaultPriceMinor } = getEntry(services, serviceKey);
      const serviceFields = {
        name,
        description,
        unit,
        unitPriceMinor: defaultPriceMinor,
        sourceServiceId: id,
      };
      return { ...createBlankLineItem(ids.createId()), ...serviceFields, quantity, ...overrides };
    });
    setDaysAgo(daysAgo, 22);
    const quote = await repositories.quotes.saveQuote({
      quoteId: ids.createId(),
      isNew: true,
      content: {
        ...createQuoteContent(company, getToday()),
        clientId: getEntry(clientIds, client),
        title,
        lineItems,
        ...content,
      },
      priceAdjustments: priceFactor ? [{ factor: priceFactor, lineItemCount: lineItems.length }] : [],
    });
    if (outcome === 'draft') continue;
    setDaysAgo(daysAgo, 19);
    await repositories.quotes.recordShare(quote.id, { outcome: 'sent', markSent: true });
    setDaysAgo(Math.max(daysAgo - 2, 0));
    await recordResponse(repositories, quote, outcome);
    await repositories.quotes.expireQuotes();
  }

  setDaysAgo(12);
  await repositories.backupState.recordBackup();
  setNow(now);
  await repositories.quotes.expireQuotes();
}
