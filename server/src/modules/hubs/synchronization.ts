import { eq, sql } from 'drizzle-orm';
import { getTimeFromNow } from '../../clock.js';
import type { Context } from '../../context.js';
import { ProblemError } from '../../http/problemError.js';
import { defineJob } from '../../jobs/defineJob.js';
import { createJob, deleteJob, enqueueJob, enqueueJobs } from '../../jobs/queue.js';
import type { Home } from '../homes/schemas.js';
import { changeHome, findHome } from '../homes/service.js';
import { buildHomeConfig } from './homeConfig.js';
import { findHubAddress, findHubBySerial } from './queries.js';
import { deliverToHub } from './requests.js';
import { hubs } from './tables.js';

/** Longer than a direct delivery can take. */
const FALLBACK_DELAY_MS = 10_000;

interface PendingDelivery {
  serial: string;
  fallbackJobId: string;
}

/** Returns the home that the config describes; null for an offline or unclaimed hub. */
async function deliverConfig(context: Context, serial: string): Promise<Home | null> {
  // The version is read before the data, so a snapshot is never older than its version.
  const hub = await findHubBySerial(context, serial);
  if (!hub?.instanceId) return null;
  const home = hub.homeId ? ((await findHome(context, hub.homeId)) ?? null) : null;
  const config = {
    version: hub.configVersion,
    home: home && (await buildHomeConfig(context, home)),
  };
  await deliverToHub(context, hub, 'applyConfig', config);
  return home;
}

export async function deliverAllSnapshots(context: Context, serial: string): Promise<void> {
  const home = await deliverConfig(context, serial);
  if (!home) return;
  const results = context.modules.flatMap((module) => module.onHubConnected?.(context, home) ?? []);
  await Promise.all(results).finally(() => Promise.allSettled(results));
}

export const synchronizeHubJob = defineJob({
  type: 'synchronizeHub',
  concurrency: 16,
  runJob: (context, { serial }: { serial: string }) => deliverAllSnapshots(context, serial),
});

/** Sends a connected hub everything that it needs, with retries. */
export async function synchronizeHub(context: Context, serial: string): Promise<void> {
  try {
    await deliverAllSnapshots(context, serial);
  } catch (error) {
    context.logger.warn({ err: error, serial }, 'Hub synchronization failed');
    await enqueueJob(context, synchronizeHubJob, { serial });
  }
}

/** Increments the config version, and stores a job that delivers it if the caller cannot. */
export async function invalidateConfig(
  transaction: Context,
  serial: string,
): Promise<PendingDelivery> {
  await transaction.db
    .update(hubs)
    .set({ configVersion: sql`${hubs.configVersion} + 1` })
    .where(eq(hubs.serial, serial));
  const runAt = getTimeFromNow(transaction.clock, FALLBACK_DELAY_MS);
  const job = createJob(synchronizeHubJob, { serial }, runAt);
  await enqueueJobs(transaction, [job]);
  return { serial, fallbackJobId: job.id };
}

/** Never throws: the change is committed, and the fallback job retries. */
export async function completeDelivery(
  context: Context,
  { serial, fallbackJobId }: PendingDelivery,
  deliverSnapshots: (context: Context, serial: string) => Promise<unknown> = deliverConfig,
): Promise<void> {
  try {
    await deliverSnapshots(context, serial);
    await deleteJob(context, fallbackJobId);
  } catch (error) {
    context.logger.warn({ err: error, serial }, 'Config delivery failed');
  }
}

/**
 * `changeHome` for a change that affects the hub's config. It resolves after an online hub has
 * applied the new config, so it must not be called inside another transaction.
 */
export async function changeHubConfig<Result>(
  context: Context,
  homeId: string,
  operation: (transaction: Context, home: Home) => Promise<Result>,
): Promise<Result> {
  const { result, delivery } = await changeHome(context, homeId, async (transaction, home) => {
    const hub = await findHubAddress(transaction, homeId);
    return {
      result: await operation(transaction, home),
      delivery: hub && (await invalidateConfig(transaction, hub.serial)),
    };
  });
  if (delivery) await completeDelivery(context, delivery);
  return result;
}

/** Resolves only after the hub has applied the current config. */
export async function confirmHubConfig(context: Context, homeId: string): Promise<void> {
  const hub = await findHubAddress(context, homeId);
  const configuredHome = hub && (await deliverConfig(context, hub.serial));
  if (!configuredHome) throw new ProblemError('hubNotReachable', 'Hub not reachable');
}
