import { parseArgs } from 'node:util';
import { insertJobs } from '../jobs/queue.js';
import { createAreaReplanJobs } from '../modules/energy/service.js';
import { describeIncompleteDay, readPriceFile, storePriceDays } from '../modules/prices/service.js';
import { runScript } from './runScript.js';

await runScript(async (context) => {
  const [path, ...extraArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (!path || extraArguments.length > 0) throw new Error('Usage: npm run import-prices -- FILE');
  const { completeDays, incompleteDays } = await readPriceFile(path);
  const areas = [...new Set(completeDays.map(({ area }) => area))];

  await context.db.transaction(async (db) => {
    const transaction = { ...context, db };
    await storePriceDays(transaction, completeDays);
    await insertJobs(transaction, await createAreaReplanJobs(transaction, areas));
  });

  for (const area of areas) {
    const days = completeDays.filter((priceDay) => priceDay.area === area).map(({ day }) => day);
    console.log(`Imported ${area} from ${days[0]} to ${days.at(-1)} (day count: ${days.length}).`);
  }
  for (const day of incompleteDays) console.error(`Not imported: ${describeIncompleteDay(day)}`);
  if (incompleteDays.length > 0) process.exitCode = 1;
});
