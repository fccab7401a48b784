import { setTimeout as waitForDelay } from 'node:timers/promises';

/** An item can be a home's complete state, and an alarm waits while a batch is being parsed. */
const MAX_BATCH_SIZE = 25;
/** The delay after a batch, in which the next one accumulates. */
const BATCH_INTERVAL_MS = 20;

/**
 * Returns a function that adds an item and settles with its batch. Batches run one at a time, and
 * an item that arrives while the batcher is idle is processed at once.
 */
export function createBatcher<Item>(
  processBatch: (items: Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
  const queue: { item: Item; resolve: (result: Promise<void>) => void }[] = [];
  let isDraining = false;

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (queue.length > 0) {
      const entries = queue.splice(0, MAX_BATCH_SIZE);
      const result = processBatch(entries.map((entry) => entry.item));
      for (const entry of entries) entry.resolve(result);
      await Promise.allSettled([result]);
      if (queue.length < MAX_BATCH_SIZE) await waitForDelay(BATCH_INTERVAL_MS);
    }
    isDraining = false;
  }

  return (item) =>
    new Promise((resolve) => {
      queue.push({ item, resolve });
      if (!isDraining) void drainQueue();
    });
}
