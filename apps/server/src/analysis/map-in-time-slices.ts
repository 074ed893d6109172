import { setImmediate } from 'node:timers/promises';

const TIME_SLICE_MS = 5;

/** Maps CPU-bound work, yielding to the event loop so that a large menu does not delay other requests. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = performance.now();
  for (const item of items) {
    results.push(mapItem(item));
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) continue;
    await setImmediate();
    sliceStartTime = performance.now();
  }
  return results;
}
