import { describe, expect, it } from 'vitest';
import { createBatcher } from '../../src/realtime/batcher.js';

/** Adds an item for each key, and returns the batches as indexes into `keys`. */
async function listBatches(keys: string[]) {
  const batches: number[][] = [];
  const addItem = createBatcher<number>(
    (indexes) => {
      batches.push(indexes);
      return Promise.resolve();
    },
    (index) => keys[index] ?? '',
  );
  await Promise.all(keys.map((_key, index) => addItem(index)));
  return batches;
}

describe('createBatcher', () => {
  it('processes a resent item with the waiting item of the same key', async () => {
    const keys = [...Array.from({ length: 500 }, (_, index) => `hub${index}`), 'hub1'];

    const batches = await listBatches(keys);

    expect(batches.flat().slice(0, 4)).toEqual([0, 1, 500, 2]);
  });

  it('does not let the many items of one key delay another key', async () => {
    const batches = await listBatches([...Array<string>(500).fill('hub0'), 'hub1']);

    expect(batches[2]).toContain(500);
  });

  it('keeps the order of the items of one key', async () => {
    const keys = Array<string>(100).fill('hub0');

    const batches = await listBatches(keys);

    expect(batches.flat()).toEqual([...keys.keys()]);
  });
});
