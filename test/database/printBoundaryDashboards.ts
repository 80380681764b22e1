import { buildLineItem } from '../builders';
import { createSentQuote, openTestDatabase } from './testDatabase';

/**
 * One millisecond before each boundary and at it, accepts a USD quote (of 1, 10, 100 and 1,000 cents),
 * a EUR quote, and one that is then reverted. Prints the dashboards of February to April 2027.
 */
async function printBoundaryDashboards(boundaries) {
  const database = await openTestDatabase();
  const instants = boundaries.flatMap((boundary) => [Date.parse(boundary) - 1, Date.parse(boundary)]);

  async function acceptQuote(overrides) {
    const { id } = await createSentQuote(database, overrides);
    await database.quotes.markAccepted(id);
    return id;
  }

  for (const [index, instant] of instants.entries()) {
    database.device.clock.setNow(new Date(instant));
    await acceptQuote({ lineItems: [buildLineItem({ unitPriceMinor: 10 ** index })] });
    await acceptQuote({ currency: 'EUR' });
    await database.quotes.revertToDraft(await acceptQuote({}));
  }
  console.log(
    JSON.stringify(await Promise.all(['2027-02', '2027-03', '2027-04'].map(database.dashboard.getDashboard))),
  );
}

printBoundaryDashboards(process.argv.slice(2));
