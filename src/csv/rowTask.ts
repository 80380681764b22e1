/** Work that yields its completed fraction after each batch, so that one implementation runs both ways. */
export type RowTask<Result> = Generator<number, Result, void>;

export interface TaskOptions {
  /** Receives the completed fraction, ending with 1. */
  onProgress?: (completedFraction: number) => void;
  /** Aborting rejects the promise before the next batch. */
  signal?: AbortSignal;
}

const BATCH_SIZE = 250;

/** Visits `items` in batches, while the completed fraction runs from `startFraction` to `endFraction`. */
export function* visitInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  [startFraction, endFraction]: [number, number] = [0, 1],
): RowTask<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) {
      yield startFraction + ((endFraction - startFraction) * startIndex) / items.length;
    }
    items.slice(startIndex, startIndex + BATCH_SIZE).forEach((item) => visitItem(item));
  }
}

export function runTaskSync<Result>(task: RowTask<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

export async function runTask<Result>(
  task: RowTask<Result>,
  { onProgress, signal }: TaskOptions,
): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) {
      throw new Error(`CSV task was aborted at completedFraction ${step.value}`);
    }
    step = task.next();
  }
  onProgress?.(1);
  return step.value;
}
