import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const SLICE_DURATION_MS = 10;

/** Like `Array.map`, but serves requests in between. Use it for a list that grows with a project. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = performance.now();
  for (const item of items) {
    results.push(transform(item));
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  }
  return results;
}
