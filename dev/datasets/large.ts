import type { Collections } from '@/backup/backupFormat';
import { insertBatch, replaceRecords, splitCollections } from '@/backup/recordWriter';
import type { Repositories } from '@/database/openRepositories';
import type { ActivityEntry } from '@/domain/activity';
import { getCalendarDate } from '@/domain/calendar';
import { type Client, EMPTY_CLIENT_INPUT } from '@/domain/client';
import type { Company } from '@/domain/company';
import type { Service } from '@/domain/library';
import { createBlankLineItem, type LineItem } from '@/domain/lineItem';
import { createQuoteContent, type Quote } from '@/domain/quote';
import { createSentDetails, DRAFT_FIELDS } from '@/domain/quoteLifecycle';
import { formatQuoteNumber } from '@/domain/quoteNumber';
import type { QuoteStatus } from '@/domain/status';
import { calculateValidUntil, isPastValidity } from '@/domain/validity';

import { getCyclicItem } from './getCyclicItem';
import { SAMPLE_COMPANY } from './sampleRecords';

// Every size has 1,000 quotes per year, 5 per client, 10 per service and 10 lines per quote.
const QUOTE_INTERVAL_MILLISECONDS = (365 * 24 * 60 * 60 * 1000) / 1000;
const QUOTES_PER_CLIENT = 5;
const QUOTES_PER_SERVICE = 10;
const LINES_PER_QUOTE = 10;

const CATEGORY_NAMES = ['Labor', 'Furniture', 'Finishes', 'Hardware', 'Delivery'];
const PLACE_NAMES = [
  'Harbor',
  'Linden',
  'Northgate',
  'Riverside',
  'Summit',
  'Cedar',
  'École',
  'Juniper',
  'Marlow',
];
const BUSINESS_NAMES = ['Studio', 'Café', 'Dental', 'Books', 'Lofts', 'Bakery', 'Clinic'];
const CONTACT_NAMES = ['Elena Marsh', 'Tom Lindqvist', 'Maya Okafor', 'Daniel Reyes', 'Priya Nair'];
const SERVICE_NAMES = ['Oak shelf', 'Installation', 'Wall cabinet', 'Oil finish', 'Site survey', 'Worktop'];
const TITLES = [
  'Kitchen refit',
  'Oak shelving',
  'Deck repair',
  'Storage wall',
  'Reception desk',
  'Home office',
];
const STATUSES: QuoteStatus[] = ['Accepted', 'Sent', 'Declined', 'Accepted', 'Draft', 'Sent', 'Accepted'];

/** Returns a UUID, so that keys have their real length. Like real ones, consecutive ids are not in order. */
function createId(entityCode: number, index: number): string {
  const prefix = (Math.imul(index, 0x9e3779b1) >>> 0).toString(16).padStart(8, '0');
  return `${prefix}-000${entityCode}-4000-8000-${String(index).padStart(12, '0')}`;
}

function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

function generateClient(index: number, createdAt: string): Client {
  return {
    ...EMPTY_CLIENT_INPUT,
    id: createId(1, index),
    company: `${getCyclicItem(PLACE_NAMES, index)} ${getCyclicItem(BUSINESS_NAMES, index)} ${index + 1}`,
    contactName: getCyclicItem(CONTACT_NAMES, index),
    email: `office${index + 1}@client.example`,
    phone: '(555) 010-2137',
    address: `${index + 1} Quay Street, Portland`,
    favorite: index % 25 === 0,
    archived: index % 50 === 49,
    createdAt,
    updatedAt: createdAt,
  };
}

function generateService(index: number, createdAt: string): Service {
  return {
    id: createId(2, index),
    name: `${getCyclicItem(SERVICE_NAMES, index)} ${index + 1}`,
    description: 'Supplied, fitted and finished on site',
    categoryId: createId(3, index % CATEGORY_NAMES.length),
    unit: 'each',
    defaultPriceMinor: 2500 + ((index * 1375) % 40_000),
    currency: 'USD',
    createdAt,
  };
}

function generateLineItem(index: number, services: Service[]): LineItem {
  const { id, name, description, unit, defaultPriceMinor } = getCyclicItem(services, index * 7);
  return {
    ...createBlankLineItem(createId(4, index)),
    name,
    description,
    unit,
    quantity: 1 + (index % 7) / 2,
    unitPriceMinor: defaultPriceMinor,
    optional: index % LINES_PER_QUOTE === LINES_PER_QUOTE - 1,
    sourceServiceId: id,
  };
}

function generateActivity(
  { id: quoteId, status, createdAt: at }: Quote,
  quoteIndex: number,
): ActivityEntry[] {
  const statuses = status === 'Draft' ? [] : [...new Set(['Sent', status])];
  const entries = [
    { kind: 'created', detail: '' } as const,
    ...statuses.map((detail) => ({ kind: 'statusChanged', detail }) as const),
  ];
  return entries.map((entry, index) => ({ ...entry, id: createId(5, quoteIndex * 3 + index), quoteId, at }));
}

function generateCollections(company: Company, quoteCount: number, now: Date): Collections {
  const getInstant = (index: number) =>
    new Date(now.getTime() - (quoteCount - index) * QUOTE_INTERVAL_MILLISECONDS);
  const startedAt = getInstant(0).toISOString();
  const today = getCalendarDate(now);
  const clients = createList(quoteCount / QUOTES_PER_CLIENT, (index) => generateClient(index, startedAt));
  const services = createList(quoteCount / QUOTES_PER_SERVICE, (index) => generateService(index, startedAt));

  const quotes = createList(quoteCount, (index): Quote => {
    const createdAt = getInstant(index).toISOString();
    const content = createQuoteContent(company, getCalendarDate(getInstant(index)));
    const client = getCyclicItem(clients, index);
    const draft = {
      ...content,
      ...DRAFT_FIELDS,
      id: createId(6, index),
      number: formatQuoteNumber(company.numberFormat, content.issueDate, index + 1),
      clientId: client.id,
      title: getCyclicItem(TITLES, index),
      currency: index % 20 === 0 ? ('EUR' as const) : content.currency,
      validUntil: calculateValidUntil(content.issueDate, content.validityDays),
      lineItems: createList(LINES_PER_QUOTE, (offset) =>
        generateLineItem(index * LINES_PER_QUOTE + offset, services),
      ),
      createdAt,
      updatedAt: createdAt,
    };
    const status = getCyclicItem(STATUSES, quoteCount - index);
    if (status === 'Draft') return draft;
    return {
      ...draft,
      status: status === 'Sent' && isPastValidity(draft.validUntil, today) ? 'Expired' : status,
      sentAt: createdAt,
      sentDetails: createSentDetails(client, company),
      respondedAt: status === 'Sent' ? null : createdAt,
    };
  });

  return {
    categories: CATEGORY_NAMES.map((name, sortOrder) => ({ id: createId(3, sortOrder), name, sortOrder })),
    services,
    packages: services.slice(0, CATEGORY_NAMES.length).map((service, index) => ({
      id: createId(7, index),
      name: `${service.name} package`,
      description: '',
      items: services.slice(index, index + 3).map(({ id }) => ({ serviceId: id, quantity: 2 })),
    })),
    clients,
    quotes,
    activityEntries: quotes.flatMap(generateActivity),
  };
}

/** Replaces the data with `quoteCount` generated quotes that end now. The default is ten years of work. */
export async function loadLargeDataset(repositories: Repositories, quoteCount = 10_000): Promise<void> {
  const company = {
    ...(await repositories.company.getCompany()),
    ...SAMPLE_COMPANY,
    nextSeq: quoteCount + 1,
  };
  const batches = splitCollections(
    generateCollections(company, quoteCount, repositories.context.clock.getNow()),
  );
  await repositories.context.runChange((session) =>
    replaceRecords(session, company, async () => {
      for (const batch of batches) await insertBatch(session, batch);
    }),
  );
}
