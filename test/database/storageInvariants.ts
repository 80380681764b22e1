import { calculateTotals } from '@/domain/totals';

import { selectRows } from './testDatabase';

/** Asserts that numbers are unique, derived columns match the lines, and no row or file is orphaned. */
export async function expectConsistentStorage(database) {
  const summaries = await database.quotes.listQuotesForExport({});
  expect(new Set(summaries.map((summary) => summary.number)).size).toBe(summaries.length);
  for (const summary of summaries) {
    const { optionalTotalMinor, ...totals } = calculateTotals(await database.quotes.getQuote(summary.id));
    expect(summary).toMatchObject(totals);
  }

  expect(await selectRows(database, 'PRAGMA foreign_key_check')).toEqual([]);
  const miscountedServices = await selectRows(
    database,
    `SELECT name FROM services WHERE useCount !=
      (SELECT count(DISTINCT quoteId) FROM line_items WHERE sourceServiceId = services.id)`,
  );
  expect(miscountedServices).toEqual([]);

  const { logoPath } = await database.company.getCompany();
  expect([...database.device.files.documents.keys()]).toEqual(logoPath === null ? [] : [logoPath]);
}
