import { setTimeout as waitForDelay } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { requireFound } from '../http/problemError.js';
import { parseInput } from '../http/validation.js';
import { createJob, insertJobs, isJobPending } from '../jobs/queue.js';
import { SerialInputSchema } from '../modules/hubs/schemas.js';
import { findHubBySerial, releaseHubJob } from '../modules/hubs/service.js';
import { runScript } from './runScript.js';

const POLL_INTERVAL_MS = 200;
const MAX_POLL_COUNT = 25;
/** Independent of any difference between this host's clock and the server's. */
const ALREADY_DUE = new Date(0);

await runScript(async (context) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const input = { serial: positionals.join('') };
  const { serial } = parseInput(z.object({ serial: SerialInputSchema }), input);
  const { homeId } = requireFound(await findHubBySerial(context, serial), 'hub', serial);
  if (!homeId) return console.log(`Hub ${serial} is not attached to a home.`);

  // Only a server instance can reach the hub and the home's apps.
  const job = createJob(releaseHubJob, { serial, homeId }, ALREADY_DUE);
  await insertJobs(context, [job]);
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    await waitForDelay(POLL_INTERVAL_MS);
    if (!(await isJobPending(context, job.id))) return console.log(`Released hub ${serial}.`);
  }
  console.log(`The release of hub ${serial} is queued until a server instance runs it.`);
});
