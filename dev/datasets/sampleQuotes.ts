import type { LineItem } from '@/domain/lineItem';
import type { QuoteContent } from '@/domain/quote';

import { getCyclicItem } from './getCyclicItem';
import type { SampleClientKey, SampleServiceKey } from './sampleRecords';

export interface SampleQuote {
  daysAgo: number;
  client: SampleClientKey;
  title: string;
  /** A `sent` quote is Expired once its 30 days are over. */
  outcome: 'draft' | 'sent' | 'accepted' | 'signed' | 'declined';
  lines: [service: SampleServiceKey, quantity: number, overrides?: Partial<LineItem>][];
  content?: Partial<QuoteContent>;
  priceFactor?: number;
}

const HISTORY_QUOTE_COUNT = 30;
const HISTORY_CLIENTS: SampleClientKey[] = ['linden', 'reyes', 'northgate', 'nair', 'riverside', 'foundry'];
const HISTORY_OUTCOMES: SampleQuote['outcome'][] = [
  'accepted',
  'accepted',
  'declined',
  'accepted',
  'accepted',
  'sent',
  'accepted',
];
const HISTORY_TITLES = ['Alcove shelving', 'Pantry cabinets', 'Window seat', 'Home office', 'Boot room'];

const historyQuotes = Array.from({ length: HISTORY_QUOTE_COUNT }, (_, index): SampleQuote => ({
  daysAgo: 172 - index * 5,
  client: getCyclicItem(HISTORY_CLIENTS, index),
  title: getCyclicItem(HISTORY_TITLES, index),
  outcome: getCyclicItem(HISTORY_OUTCOMES, index),
  lines: [
    ['survey', 1],
    [index % 2 === 0 ? 'shelf' : 'cabinet', 2 + ((index * 3) % 5)],
    ['installation', 6 + ((index * 5) % 12)],
  ],
}));

const FIT_OUT = { packageName: 'Fit-out' };

// prettier-ignore
const featuredQuotes: SampleQuote[] = [
  { daysAgo: 71, client: 'harbor', title: 'Pinboard wall', outcome: 'accepted', lines: [['survey', 1], ['installation', 6]] },
  { daysAgo: 55, client: 'harbor', title: 'Meeting table', outcome: 'accepted', lines: [['desk', 1, { name: 'Meeting table', unitPriceMinor: 240_000 }]] },
  { daysAgo: 36, client: 'northgate', title: 'Storage wall', outcome: 'sent', lines: [['cabinet', 5], ['installation', 9]] },
  { daysAgo: 28, client: 'nair', title: 'Hallway bench', outcome: 'sent', lines: [['shelf', 3.25], ['installation', 4]] },
  { daysAgo: 25, client: 'riverside', title: 'Window display', outcome: 'sent', lines: [['shelf', 9], ['lacquer', 6], ['installation', 8]] },
  { daysAgo: 9, client: 'riverside', title: 'Reading corner', outcome: 'accepted', lines: [['shelf', 22], ['oil', 14], ['installation', 12]] },
  { daysAgo: 8, client: 'northgate', title: 'Staff kitchen', outcome: 'accepted', lines: [['cabinet', 6], ['installation', 14]] },
  { daysAgo: 7, client: 'reyes', title: 'Deck repair', outcome: 'declined', lines: [['installation', 9], ['oil', 7]] },
  {
    daysAgo: 6, client: 'moreau', title: 'Display plinths', outcome: 'accepted',
    lines: [['cabinet', 6, { name: 'Display plinth', description: 'Lacquered MDF, 40 × 40 × 100 cm', unitPriceMinor: 30_000 }]],
    content: { currency: 'EUR', documentLocale: 'fr-FR', paperSize: 'A4', template: 'Minimal', taxName: 'TVA' },
  },
  {
    daysAgo: 4, client: 'linden', title: 'Counter and bench', outcome: 'signed',
    lines: [['desk', 1, { name: 'Service counter' }], ['shelf', 8], ['installation', 22], ['lighting', 6, { optional: true }]],
    content: { depositType: 'percent', depositValue: 25, template: 'Classic' },
  },
  { daysAgo: 1, client: 'okafor', title: 'Oak shelving', outcome: 'draft', lines: [['survey', 1], ['shelf', 5.5], ['installation', 4]] },
  {
    daysAgo: 0, client: 'harbor', title: 'Reception refit', outcome: 'sent', priceFactor: 1.1,
    lines: [['survey', 1], ['desk', 1, FIT_OUT], ['installation', 16, FIT_OUT], ['lighting', 4, { optional: true }]],
    content: {
      discountType: 'percent', discountValue: 10, jobSiteAddress: 'Ground floor\n4 Quay Street, Portland',
      notes: 'Fitting takes two days. The reception can stay open throughout.',
    },
  },
];

/** Oldest first. */
export const SAMPLE_QUOTES = [...historyQuotes, ...featuredQuotes].sort(
  (first, second) => second.daysAgo - first.daysAgo,
);
