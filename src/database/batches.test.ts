import { createProgressTracker, selectInBatches } from './batches';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports only completion when the work fits one time slice', async () => {
  const onProgress = jest.fn();
  const advanceProgress = createProgressTracker(2, onProgress);
  await advanceProgress(1);
  await advanceProgress(1);

  expect(onProgress.mock.calls).toEqual([[1]]);
});

it('reports progress and yields to the event loop after a time slice', async () => {
  const onProgress = jest.fn();
  const advanceProgress = createProgressTracker(4, onProgress);
  jest.advanceTimersByTime(25);
  const step = advanceProgress(1);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
  expect(jest.getTimerCount()).toBe(1);
  jest.runAllTimers();
  await step;
});

it('selects all rows of a query in parts', async () => {
  const rows = Array.from({ length: 2000 }, (_, index) => index);

  expect(await selectInBatches(async (limit, offset) => rows.slice(offset, offset + limit))).toEqual(rows);
});
