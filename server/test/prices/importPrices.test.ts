import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { addRule, getPlan, listHours } from '../energy/energyHome.js';
import { startHome } from '../support/builders.js';
import { runScript } from '../support/processes.js';
import { buildPriceRows, getPrices, MONDAY, startPricedHome, TUESDAY } from './priceSource.js';

async function importPrices(server, rows) {
  const directory = await mkdtemp(join(tmpdir(), 'varde-prices-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'prices.json');
  await writeFile(path, JSON.stringify(rows));
  return runScript('src/cli/importPrices.ts', [path], server.environment);
}

describe('import-prices', () => {
  it('replaces stored prices, and a running server replans', async () => {
    const { server, home } = await startPricedHome();
    await addRule(home, 'evCharger', { hoursNeeded: 1 });

    const { exitCode } = await importPrices(
      server,
      buildPriceRows(TUESDAY, { getPrice: (hour) => (hour === 6 ? 0 : 1) }),
    );
    await server.waitUntilIdle();

    expect(exitCode).toBe(0);
    expect((await getPlan(home)).loads[0].hourStarts).toEqual(listHours(TUESDAY, 6));
  });

  it('keeps the stored prices when a row is invalid', async () => {
    const { server, home } = await startPricedHome();
    const rows = [...buildPriceRows(MONDAY, { getPrice: () => 5 }), { area: 'NO6' }];

    const result = await importPrices(server, rows);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Row 25: area must be'),
    });
    expect((await getPrices(home)).items).toMatchObject(buildPriceRows(MONDAY));
  });

  it('imports the complete days and names the incomplete ones', async () => {
    const { server, home } = await startHome();

    const result = await importPrices(server, [
      ...buildPriceRows(MONDAY),
      ...buildPriceRows(TUESDAY).slice(0, 1),
    ]);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(`NO1 ${TUESDAY} is incomplete`),
    });
    expect((await getPrices(home, MONDAY)).items).toHaveLength(24);
    expect((await getPrices(home, TUESDAY)).items).toEqual([]);
  });
});
