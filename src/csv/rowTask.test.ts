import { runTask, visitInBatches } from './rowTask';

const ITEMS = Array.from({ length: 1000 }, (_, index) => index);

it('reports progress after each batch, ending with 1', async () => {
  const fractions = [];

  await runTask(visitInBatches(ITEMS, jest.fn()), { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

it('lets a timer run between batches', async () => {
  const visitItem = jest.fn();
  let visitCountAtTimer;
  setTimeout(() => (visitCountAtTimer = visitItem.mock.calls.length), 0);

  await runTask(visitInBatches(ITEMS, visitItem), {});

  expect(visitCountAtTimer).toBe(250);
});

it('stops before the next batch when aborted', async () => {
  const visitItem = jest.fn();
  const controller = new AbortController();

  const promise = runTask(visitInBatches(ITEMS, visitItem), { signal: controller.signal });
  controller.abort();

  await expect(promise).rejects.toThrow('aborted');
  expect(visitItem).toHaveBeenCalledTimes(250);
});
