const BATCH_SIZE = 1_000;

export type ProgressListener = (phase: string, doneCount: number, totalCount: number) => void;

/** Reports progress each time the caller has finished with a batch. */
export function* iterateBatches<Item>(
  items: Item[],
  phase: string,
  onProgress?: ProgressListener,
): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    yield batch;
    onProgress?.(phase, start + batch.length, items.length);
  }
}
