import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { DURATIONS_MS } from '../../contract/constants.js';
import { runInTransaction } from '../../db/transaction.js';
import { ProblemError, requireFound } from '../../http/problemError.js';
import { defineJob } from '../../jobs/defineJob.js';
import { emitAssociationChanged, emitHomeChanged } from '../../realtime/appEvents.js';
import { disconnectHub } from '../../realtime/hubTransport.js';
import { recordEvent } from '../history/service.js';
import type { Home } from '../homes/schemas.js';
import { changeHome } from '../homes/service.js';
import { limitFailedAttempts } from '../rateLimits/service.js';
import { emitPresence } from './presence.js';
import { findHub, findHubBySerial, type HubRow } from './queries.js';
import { requestHubAt } from './requests.js';
import type { Hub } from './schemas.js';
import {
  changeHubConfig,
  completeDelivery,
  deliverAllSnapshots,
  invalidateConfig,
} from './synchronization.js';
import { hubs } from './tables.js';

interface HubClaim {
  serial: string;
  homeId: string;
  userId: string;
}

function createAlreadyClaimedError(serial: string): ProblemError {
  return new ProblemError('hubAlreadyClaimed', `hub ${serial} belongs to a home`);
}

async function getUnclaimedHub(context: Context, serial: string): Promise<HubRow> {
  const hub = await findHubBySerial(context, serial);
  if (!hub?.secretHash) throw new ProblemError('serialUnknown', `serial ${serial} is unknown`);
  if (hub.homeId) throw createAlreadyClaimedError(serial);
  return hub;
}

async function assertHubClaimable(context: Context, { serial, userId }: HubClaim): Promise<void> {
  const hub = await limitFailedAttempts(context, 'failedSerialsPerUser', userId, () =>
    getUnclaimedHub(context, serial),
  );
  const { uptimeMs } = await requestHubAt(context, hub, 'getUptime', null);
  // A former resident knows the serial, so a second claim also needs access to the power plug.
  if (hub.wasClaimed && uptimeMs > DURATIONS_MS.reclaimWindow) {
    throw new ProblemError(
      'hubRestartRequired',
      `hub ${serial} was claimed before, so its uptime must be at most ${DURATIONS_MS.reclaimWindow} ms`,
    );
  }
}

/** Attaches an online hub in the same transaction as `prepareHome`, whose result it returns. */
export async function claimHub<Result>(
  context: Context,
  claim: HubClaim,
  prepareHome: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  const { serial, homeId } = claim;
  await assertHubClaimable(context, claim);
  const { result, delivery } = await runInTransaction(context, async (transaction) => {
    const result = await prepareHome(transaction);
    const [update] = await transaction.db
      .update(hubs)
      .set({ homeId, wasClaimed: true })
      .where(and(eq(hubs.serial, serial), isNull(hubs.homeId), isNotNull(hubs.secretHash)));
    if (update.affectedRows === 0) throw createAlreadyClaimedError(serial);
    await emitPresence(transaction, [serial]);
    emitHomeChanged(transaction, homeId, ['snapshot', 'protection']);
    return { result, delivery: await invalidateConfig(transaction, serial) };
  });
  await completeDelivery(context, delivery, deliverAllSnapshots);
  return result;
}

async function detachHub(
  transaction: Context,
  home: Home,
  changes?: Partial<HubRow>,
): Promise<void> {
  await transaction.db
    .update(hubs)
    .set({ ...changes, homeId: null, status: null })
    .where(eq(hubs.homeId, home.id));
  for (const module of transaction.modules) await module.onHubDetached?.(transaction, home);
  emitHomeChanged(transaction, home.id, ['snapshot', 'protection']);
  if (home.associationId) emitAssociationChanged(transaction, home.associationId);
}

export async function replaceHub(context: Context, claim: HubClaim): Promise<Hub> {
  const { homeId, userId } = claim;
  const revocation = await claimHub(context, claim, (claimTransaction) =>
    changeHome(claimTransaction, homeId, async (transaction, home) => {
      const previousHub = await findHub(transaction, homeId);
      await recordEvent(transaction, { homeId, actorId: userId, details: { code: 'hubReplaced' } });
      if (!previousHub) return undefined;
      await detachHub(transaction, home, { secretHash: null });
      return invalidateConfig(transaction, previousHub.serial);
    }),
  );
  if (revocation) {
    // The empty config goes first, so that the previous hub erases the home's data.
    await completeDelivery(context, revocation);
    disconnectHub(context, revocation.serial);
  }
  return requireFound(await findHub(context, homeId), 'hub', claim.serial);
}

export function removeHub(context: Context, homeId: string, actorId?: string): Promise<void> {
  return changeHubConfig(context, homeId, async (transaction, home) => {
    requireFound(await findHub(transaction, homeId), 'hub of home', homeId);
    await detachHub(transaction, home);
    await recordEvent(transaction, { homeId, actorId, details: { code: 'hubRemoved' } });
  });
}

export const releaseHubJob = defineJob({
  type: 'releaseHub',
  async runJob(context, { serial, homeId }: { serial: string; homeId: string }) {
    const hub = await findHub(context, homeId);
    if (hub?.serial === serial) await removeHub(context, homeId);
  },
});
