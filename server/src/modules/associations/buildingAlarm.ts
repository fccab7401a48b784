/** What each unit hears and sees of smoke in the other units. */
import { eq } from 'drizzle-orm';
import { formatInstant } from '../../clock.js';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { ProblemError, requireFound } from '../../http/problemError.js';
import { defineJob } from '../../jobs/defineJob.js';
import { enqueueJob } from '../../jobs/queue.js';
import { emitToHome } from '../../realtime/appEvents.js';
import type { Home } from '../homes/schemas.js';
import { deliverToHub, listHubAddresses, requestHub, sendToHomeHub } from '../hubs/service.js';
import {
  findUnitOfHome,
  listOngoingAlarms,
  listUnits,
  lockAssociation,
  type UnitMembership,
} from './queries.js';
import type { BuildingAlarm } from './schemas.js';
import { units, type ForwardedAlarmRow } from './tables.js';

interface RelayState {
  buildingAlarm: BuildingAlarm | null;
  remainingMs: number;
}

interface RelayScope {
  associationId: string;
  /** Every unit when absent. The home need not be in the association any longer. */
  homeId?: string;
}

const NO_RELAY: RelayState = { buildingAlarm: null, remainingMs: 0 };

function getRelayState(
  { unit, association }: UnitMembership,
  ongoingAlarms: ForwardedAlarmRow[],
  now: Date,
): RelayState {
  const relayedAlarms = ongoingAlarms.filter(
    (alarm) => alarm.type === 'smoke' && alarm.unitId !== unit.id && alarm.relayUntil > now,
  );
  const [latestAlarm] = relayedAlarms;
  if (!latestAlarm) return NO_RELAY;
  const durationsMs = relayedAlarms
    .filter((alarm) => !alarm.isSilenced && alarm.id > (unit.silencedThroughId ?? ''))
    .map((alarm) => alarm.relayUntil.getTime() - now.getTime());
  return {
    remainingMs: Math.max(0, ...durationsMs),
    buildingAlarm: {
      id: latestAlarm.id,
      associationName: association.name,
      raisedAt: latestAlarm.raisedAt.toISOString(),
      isSounding: durationsMs.length > 0,
    },
  };
}

export async function getBuildingNotices(context: Context, home: Home) {
  const membership = home.associationId && (await findUnitOfHome(context, home.id));
  if (!membership) return { buildingAlarm: null, waterCheckRequestedAt: null };
  const ongoingAlarms = await listOngoingAlarms(context, membership.association.id);
  return {
    buildingAlarm: getRelayState(membership, ongoingAlarms, context.clock.now()).buildingAlarm,
    waterCheckRequestedAt: formatInstant(membership.unit.waterCheckRequestedAt),
  };
}
