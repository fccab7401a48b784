import { setTimeout as waitForDelay } from 'node:timers/promises';

/** An item can be a home's complete state, and an alarm waits while a batch is being parsed. */
const MAX_BATCH_SIZE = 25;
/** The delay after a batch, in which the next one accumulates. */
const BATCH_INTERVAL_MS = 20;

/**
 * Returns a function that adds an item and settles with its batch. Batches run one at a time, and
 * an item that arrives while the batcher is idle is processed at once.
 *
 * An item joins a waiting one with the same key. A hub that resends after its timeout thus keeps
 * its position; at the end of a long queue, every resend would time out too.
 */
export function createBatcher<Item>(
  processBatch: (items: Item[]) => Promise<void>,
  getKey: (item: Item) => string,
): (item: Item) => Promise<void> {
  const queue = new Map<string, { item: Item; resolve: (result: Promise<void>) => void }[]>();
  let isDraining = false;

  function dequeueBatch() {
    const batch = [];
    for (const [key, entries] of queue) {
      if (batch.length >= MAX_BATCH_SIZE) break;
      batch.push(...entries.splice(0, MAX_BATCH_SIZE));
      queue.delete(key);
      if (entries.length > 0) queue.set(key, entries);
    }
    return batch;
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (queue.size > 0) {
      const entries = dequeueBatch();
      const result = processBatch(entries.map((entry) => entry.item));
      for (const entry of entries) entry.resolve(result);
      await Promise.allSettled([result]);
      if (queue.size < MAX_BATCH_SIZE) await waitForDelay(BATCH_INTERVAL_MS);
    }
    isDraining = false;
  }

  return (item) =>
    new Promise((resolve) => {
      const key = getKey(item);
      const entries = queue.get(key) ?? [];
      entries.push({ item, resolve });
      queue.set(key, entries);
      if (!isDraining) void drainQueue();
    });
}
