import fc from 'fast-check';

import { addCalendarDays, parseCalendarDate } from '@/domain/calendar';
import { CURRENCY_CODES } from '@/domain/currency';

import { buildClientInput, buildLineItem, buildQuote, buildServiceInput } from '../builders';
import { buildEditorDraft, SIGNATURE } from './testDatabase';

// Each operation has `run`, and `predict`, which updates the model and returns whether `run` should succeed.
// The model is written from the product rules and shares no code with the repositories.

const NEXT_STATUSES = {
  markSent: { Draft: ['Sent'] },
  markAccepted: { Sent: ['Accepted'], Expired: ['Accepted'] },
  markDeclined: { Sent: ['Declined'] },
  acceptWithSignature: { Draft: ['Sent', 'Accepted'], Sent: ['Accepted'], Expired: ['Accepted'] },
  recordShare: { Draft: ['Sent'], Sent: [], Accepted: [], Declined: [], Expired: [] },
  revertToDraft: { Sent: ['Draft'], Accepted: ['Draft'], Declined: ['Draft'], Expired: ['Draft'] },
};
const STATUS_OPTIONS = { ...SIGNATURE, selectedLineItemIds: ['line-0'], outcome: 'sent', markSent: true };

const getStatus = (quote) => quote.statusHistory.at(-1) ?? 'Draft';
const getItem = (items, index) => items[index % items.length];

const indexArbitrary = fc.nat(2);
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 12 }),
  fc.constantFrom('a\0b', '"\\\r\n', '\ud800é'),
);
const decimalArbitrary = fc.integer({ min: 1, max: 100_000 }).map((thousandths) => thousandths / 1000);
const contentArbitrary = fc.record({
  title: textArbitrary,
  notes: textArbitrary,
  currency: fc.constantFrom(...CURRENCY_CODES),
  validityDays: fc.nat(20),
  taxRate: decimalArbitrary,
  secondTaxRate: decimalArbitrary,
  pricesIncludeTax: fc.boolean(),
  discountType: fc.constantFrom('percent', 'fixed'),
  discountValue: fc.nat(100),
  lineItems: fc.array(
    fc.record({
      name: textArbitrary,
      quantity: decimalArbitrary,
      unitPriceMinor: fc.nat(10 ** 9),
      optional: fc.boolean(),
      taxable: fc.boolean(),
    }),
    { maxLength: 4 },
  ),
});

function createSave([quoteIndex, clientIndex, fields]) {
  const quoteId = `quote-${quoteIndex}`;
  return {
    predict(model) {
      const clientId = model.clientIds[clientIndex] ?? null;
      const quote = model.quotes.get(quoteId) ?? { statusHistory: [] };
      if (model.deletedClientIds.has(clientId) || getStatus(quote) !== 'Draft') return false;
      const validUntil = addCalendarDays(model.today, fields.validityDays);
      model.quotes.set(quoteId, { ...quote, clientId, validUntil, lineItemCount: fields.lineItems.length });
      return true;
    },
    run(database, { clientIds, serviceIds, today }) {
      const lineItems = fields.lineItems.map((line, index) =>
        buildLineItem({
          ...line,
          id: `line-${index}`,
          sourceServiceId: getItem(serviceIds, index + clientIndex),
        }),
      );
      const content = buildQuote({
        ...fields,
        lineItems,
        issueDate: today,
        clientId: clientIds[clientIndex] ?? null,
      });
      return database.quotes.saveQuote(buildEditorDraft(quoteId, content));
    },
  };
}

function createStatusChange([quoteIndex, action]) {
  const quoteId = `quote-${quoteIndex}`;
  return {
    predict(model) {
      const quote = model.quotes.get(quoteId);
      const statuses = quote && NEXT_STATUSES[action][getStatus(quote)];
      if (!statuses || (statuses.includes('Sent') && !(quote.clientId && quote.lineItemCount))) return false;
      quote.statusHistory.push(...statuses);
      return true;
    },
    run: (database) => database.quotes[action](quoteId, STATUS_OPTIONS),
  };
}

function createDuplication(quoteIndex) {
  let copy;
  return {
    predict(model) {
      const source = model.quotes.get(`quote-${quoteIndex}`);
      if (!source) return false;
      // The copy's id is unknown until it is stored, and no later operation addresses it.
      copy = { ...source, statusHistory: [] };
      model.quotes.set(Symbol('copy'), copy);
      return true;
    },
    async run(database) {
      const id = await database.quotes.duplicateQuote(`quote-${quoteIndex}`);
      copy.id = id;
    },
  };
}

const createQuoteDeletion = (quoteIndex) => ({
  predict(model) {
    model.quotes.delete(`quote-${quoteIndex}`);
    return true;
  },
  run: (database) => database.quotes.deleteQuote(`quote-${quoteIndex}`),
});

const createClientDeletion = (clientIndex) => ({
  predict({ clientIds, quotes, deletedClientIds }) {
    if ([...quotes.values()].some((quote) => quote.clientId === clientIds[clientIndex])) return false;
    deletedClientIds.add(clientIds[clientIndex]);
    return true;
  },
  run: (database, { clientIds }) => database.clients.deleteClient(clientIds[clientIndex]),
});

const expiry = {
  predict({ quotes, today }) {
    for (const quote of quotes.values()) {
      if (getStatus(quote) === 'Sent' && quote.validUntil < today) quote.statusHistory.push('Expired');
    }
    return true;
  },
  run: (database) => database.quotes.expireQuotes(),
};

/** These always succeed, and change no quote. */
const UNMODELLED_WRITES = [
  (database, index) => database.company.updateCompany({ nextSeq: 1 + index }),
  (database, index) => database.company.updateCompany({ numberFormat: `Q-{SEQ:${1 + index}}` }),
  (database, _index, _model, text) => database.company.updateCompany({ name: text, addressLines: [text] }),
  (database, index) => database.company.setLogo(getItem(['b25l', 'dHdv', null], index)),
  (database, _index, _model, text) => database.clients.createClient(buildClientInput({ contactName: text })),
  (database, index, { serviceIds }) => database.services.deleteService(getItem(serviceIds, index)),
  (database, _index, { categoryId }) => database.categories.deleteCategory(categoryId),
  (database, _index, _model, text) =>
    database.services.importServices([buildServiceInput({ categoryName: text })]),
];

function createUnmodelledWrite([write, index, text]) {
  return { predict: () => true, run: (database, model) => write(database, index, model, text) };
}

const operationArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.tuple(indexArbitrary, fc.nat(3), contentArbitrary).map(createSave) },
  {
    weight: 10,
    arbitrary: fc
      .tuple(indexArbitrary, fc.constantFrom(...Object.keys(NEXT_STATUSES)))
      .map(createStatusChange),
  },
  { weight: 3, arbitrary: fc.constant(expiry) },
  {
    weight: 3,
    arbitrary: fc
      .tuple(fc.constantFrom(...UNMODELLED_WRITES), indexArbitrary, textArbitrary)
      .map(createUnmodelledWrite),
  },
  indexArbitrary.map(createDuplication),
  indexArbitrary.map(createQuoteDeletion),
  fc.constant(2).map(createClientDeletion),
);

/** Each step moves the clock, forward or back, and then starts its operations at the same time. */
export const stepsArbitrary = fc.array(
  fc.record({
    dayCount: fc.integer({ min: -5, max: 15 }),
    operations: fc.array(operationArbitrary, { minLength: 1, maxLength: 4 }),
  }),
  { minLength: 5, maxLength: 20, size: 'max' },
);

async function createModel({ clients, categories, services, packages, context }) {
  const model = {
    today: context.getToday(),
    quotes: new Map(),
    clientIds: [],
    deletedClientIds: new Set(),
    serviceIds: [],
  };
  model.categoryId = (await categories.createCategory('Labor')).id;
  for (const company of ['Harbor', 'Linden', 'Moreau']) {
    model.clientIds.push((await clients.createClient(buildClientInput({ company }))).id);
  }
  for (const categoryId of [model.categoryId, null]) {
    model.serviceIds.push((await services.createService(buildServiceInput({ categoryId }))).id);
  }
  const items = model.serviceIds.map((serviceId) => ({ serviceId, quantity: 1.5 }));
  await packages.createPackage({ name: 'Fit-out', description: '', items });
  return model;
}

/** Asserts that each operation succeeds or is refused as the model predicts. Returns the model. */
export async function runSteps(database, steps) {
  const model = await createModel(database);
  for (const { dayCount, operations } of steps) {
    model.today = addCalendarDays(model.today, dayCount);
    database.device.clock.setNow(parseCalendarDate(model.today));
    const expectedOutcomes = operations.map((operation) =>
      operation.predict(model) ? 'fulfilled' : 'RuleError',
    );
    const results = await Promise.allSettled(operations.map((operation) => operation.run(database, model)));
    expect(results.map((result) => result.reason?.name ?? result.status)).toEqual(expectedOutcomes);
  }
  return model;
}
