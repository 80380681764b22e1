import fc from 'fast-check';

import { createBackup } from './createBackup';
import { readBackup } from './readBackup';
import { expectConsistentStorage } from '../../test/database/storageInvariants';
import {
  createPickedFile,
  dumpStorage,
  openFilledDatabase,
  restoreFromText,
} from '../../test/database/testDatabase';

const REPLACEMENTS = [
  undefined,
  null,
  true,
  false,
  0,
  -1,
  0.0005,
  1e21,
  2 ** 53,
  '',
  ' ',
  '\0',
  '\ud800',
  'Sent',
  'fixed',
  'x'.repeat(20_001),
  '2027-02-30',
  '9999-12-31',
  '0000-01-01',
  '../x',
  [],
  [null],
  {},
  { toString: 1 },
];

/** Returns `[parent, key]` for every value inside `parent`. */
function listSlots(parent) {
  return Object.entries(parent).flatMap(([key, value]) => [
    [parent, key],
    ...(typeof value === 'object' && value !== null ? listSlots(value) : []),
  ]);
}

const replaceValue =
  ([position, value]) =>
  (text) => {
    const file = JSON.parse(text);
    const slots = listSlots(file);
    const [parent, key] = slots[position % slots.length];
    parent[key] = value;
    return JSON.stringify(file);
  };

const copyFromSameField =
  ([position, sourcePosition]) =>
  (text) => {
    const file = JSON.parse(text);
    const slots = listSlots(file);
    const [parent, key] = slots[position % slots.length];
    const sources = slots.filter((slot) => slot[1] === key);
    parent[key] = structuredClone(sources[sourcePosition % sources.length][0][key]);
    return JSON.stringify(file);
  };

const replaceBytes =
  ([position, removedCount, insertedBytes]) =>
  (text) => {
    const bytes = Buffer.from(text);
    const start = position % bytes.length;
    return Buffer.concat([bytes.subarray(0, start), insertedBytes, bytes.subarray(start + removedCount)]);
  };

const positionArbitrary = fc.noBias(fc.nat(1_000_000));

it.each([
  ['a replaced value', fc.tuple(positionArbitrary, fc.constantFrom(...REPLACEMENTS)).map(replaceValue)],
  ['a value from another record', fc.tuple(positionArbitrary, positionArbitrary).map(copyFromSameField)],
  [
    'changed bytes',
    fc.tuple(positionArbitrary, fc.nat(3), fc.uint8Array({ maxLength: 2 })).map(replaceBytes),
  ],
])('restores cleanly or refuses by name a backup with %s', async (_name, mutationArbitrary) => {
  const database = await openFilledDatabase();
  const { text } = await createBackup(database);
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(mutationArbitrary, async (mutateText) => {
      const storageBefore = await dumpStorage(database);
      const [{ status, reason }] = await Promise.allSettled([restoreFromText(database, mutateText(text))]);
      outcomes.add(status);

      if (status === 'rejected') {
        expect(reason).toMatchObject({
          name: 'RuleError',
          userMessage: expect.stringMatching(/^This (file|backup) .{10,400}$/s),
        });
        expect(await dumpStorage(database)).toEqual(storageBefore);
      } else {
        await expectConsistentStorage(database);
        await readBackup(await createPickedFile((await createBackup(database)).text));
      }
    }),
    { seed: 7, numRuns: 200 },
  );

  expect([...outcomes].sort()).toEqual(['fulfilled', 'rejected']);
});
