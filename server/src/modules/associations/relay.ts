/** Sends each unit's relay state to its hub and its apps. */
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { ProblemError } from '../../http/problemError.js';
import { defineJob } from '../../jobs/defineJob.js';
import { enqueueJob } from '../../jobs/queue.js';
import { emitToHome } from '../../realtime/appEvents.js';
import type { Home } from '../homes/schemas.js';
import { changeHome, findHome } from '../homes/service.js';
import { deliverToHub, findHubAddress, requestHub, sendToHomeHub } from '../hubs/service.js';
import { getBuildingNotices, getRelayState } from './buildingAlarm.js';
import { listOngoingAlarms, listUnits, lockAssociation } from './queries.js';
import { units } from './tables.js';

/** The retries span the 15 minutes for which a trigger is relayed. */
const RELAY_JOB_OPTIONS = { concurrency: 16, maxAttemptCount: 20 };

/** Returns the pending confirmations of the hubs. */
async function sendRelayStates(
  transaction: Context,
  associationId: string,
  homeId?: string,
): Promise<Promise<void>[]> {
  // Sending under the lock keeps an older state from overtaking a newer one.
  const association = await lockAssociation(transaction, associationId);
  if (!association) return [];
  const targetUnits = await listUnits(
    transaction,
    associationId,
    homeId ? eq(units.homeId, homeId) : undefined,
  );
  const ongoingAlarms = await listOngoingAlarms(transaction, associationId);
  const addresses = await Promise.all(
    targetUnits.map((unit) => findHubAddress(transaction, unit.homeId)),
  );
  const now = transaction.clock.now();
  return targetUnits.flatMap((unit, index) => {
    const { buildingAlarm, remainingMs } = getRelayState({ unit, association }, ongoingAlarms, now);
    emitToHome(transaction, unit.homeId, 'building:alarm', { homeId: unit.homeId, buildingAlarm });
    const address = addresses[index];
    return address ? deliverToHub(transaction, address, 'applyRelayedSirens', { remainingMs }) : [];
  });
}

/** Covers every unit unless `homeId` names one. Throws if an online hub does not confirm. */
async function relayToUnits(
  context: Context,
  associationId: string,
  homeId?: string,
): Promise<void> {
  // Wrapped in an object, so that the commit does not wait for the hubs.
  const { confirmations } = await runInTransaction(context, async (transaction) => ({
    confirmations: Promise.allSettled(await sendRelayStates(transaction, associationId, homeId)),
  }));
  const failureCount = (await confirmations).filter(({ status }) => status === 'rejected').length;
  if (failureCount > 0) throw new Error(`${failureCount} hubs did not confirm applyRelayedSirens`);
}

export async function relayToHome(
  context: Context,
  { id: homeId, associationId }: Home,
): Promise<void> {
  async function hasOngoingAlarm(): Promise<boolean> {
    return !!associationId && (await listOngoingAlarms(context, associationId)).length > 0;
  }
  // The usual case takes no lock. The second check covers a trigger that this message overtook.
  if (!(await hasOngoingAlarm())) {
    await sendToHomeHub(context, homeId, 'applyRelayedSirens', { remainingMs: 0 });
    if (!(await hasOngoingAlarm())) return;
  }
  if (associationId) await relayToUnits(context, associationId, homeId);
}

export const associationRelayJob = defineJob<{ associationId: string }>({
  ...RELAY_JOB_OPTIONS,
  type: 'relaySirensToAssociation',
  runJob: (context, { associationId }) => relayToUnits(context, associationId),
});

export const homeRelayJob = defineJob<{ homeId: string }>({
  ...RELAY_JOB_OPTIONS,
  type: 'relaySirensToHome',
  async runJob(context, { homeId }) {
    const home = await findHome(context, homeId);
    if (home) await relayToHome(context, home);
  },
});

export async function silenceBuildingAlarm(
  context: Context,
  home: Home,
  buildingAlarmId?: string,
): Promise<void> {
  const { buildingAlarm } = await getBuildingNotices(context, home);
  if (!buildingAlarm) return;
  if (buildingAlarmId && buildingAlarmId !== buildingAlarm.id) {
    throw new ProblemError(
      'triggerOutdated',
      `buildingAlarmId must be ${buildingAlarm.id}, received ${buildingAlarmId}`,
    );
  }
  await requestHub(context, home.id, 'applyRelayedSirens', { remainingMs: 0 });
  await changeHome(context, home.id, async (transaction) => {
    await transaction.db
      .update(units)
      .set({ silencedThroughId: buildingAlarm.id })
      .where(eq(units.homeId, home.id));
    // This restarts the sirens if a newer trigger came during the request.
    await enqueueJob(transaction, homeRelayJob, { homeId: home.id });
  });
}
