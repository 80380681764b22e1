import fc from 'fast-check';

import { expectConsistentStorage } from './storageInvariants';
import { openTestDatabase } from './testDatabase';
import { runSteps, stepsArbitrary } from './userOperations';

it('matches the model after random, partly concurrent operations and clock changes', async () => {
  const seenStatuses = new Set();

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const database = await openTestDatabase();
      const model = await runSteps(database, steps);

      await expectConsistentStorage(database);
      expect(await database.quotes.listQuotesForExport({})).toHaveLength(model.quotes.size);
      for (const [key, { id = key, statusHistory }] of model.quotes) {
        const entries = (await database.quotes.listActivity(id)).filter(
          (entry) => entry.kind === 'statusChanged',
        );
        expect(entries.reverse().map((entry) => entry.detail.split(' ')[0])).toEqual(statusHistory);
        expect((await database.quotes.getQuote(id)).status).toBe(statusHistory.at(-1) ?? 'Draft');
        statusHistory.forEach((status) => seenStatuses.add(status));
      }
    }),
    { seed: 20270318, numRuns: 80 },
  );

  expect([...seenStatuses].sort()).toEqual(['Accepted', 'Declined', 'Draft', 'Expired', 'Sent']);
});
