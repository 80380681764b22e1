import { buildQuote } from './builders';

let quoteCount = 0;

/** Saves a Draft with `buildQuote(overrides)` as its content, and returns its id. */
export async function seedQuote(repositories, overrides = {}) {
  quoteCount += 1;
  const quoteId = `quote-${quoteCount}`;
  await repositories.quotes.saveQuote({
    quoteId,
    isNew: true,
    content: buildQuote(overrides),
    priceAdjustments: [],
  });
  return quoteId;
}
