/** The final message to the managers and neighbours who were alerted to smoke. */
import { isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineJob } from '../../jobs/defineJob.js';
import { enqueueJob } from '../../jobs/queue.js';
import { composeAllClearText, type SmokeOutcome } from '../alarms/service.js';
import type { Home } from '../homes/schemas.js';
import { notifyManagers, notifyResidents } from './notifications.js';
import {
  listOngoingAlarms,
  listUnits,
  lockUnitOfHome,
  updateUnits,
  type UnitMembership,
} from './queries.js';
import { units, type AssociationRow, type UnitRow } from './tables.js';

async function listUnitIdsWithSmoke(context: Context, associationId: string): Promise<string[]> {
  const ongoingAlarms = await listOngoingAlarms(context, associationId);
  return ongoingAlarms.filter(({ type }) => type === 'smoke').map(({ unitId }) => unitId);
}

async function sendAllClearToNeighbours(
  transaction: Context,
  association: AssociationRow,
  neighbours: UnitRow[],
  outcome: SmokeOutcome,
): Promise<void> {
  await updateUnits(transaction, neighbours, { smokeNotifiedAt: null });
  await notifyResidents(transaction, neighbours, (homeId) => ({
    priority: 'high',
    target: { kind: 'home', homeId },
    composeText: (t) => composeAllClearText(t, association.name, outcome),
  }));
}

/** Managers get one all-clear per unit; neighbours get one when no unit has smoke. */
async function sendAllClearForUnit(
  transaction: Context,
  { unit, association }: UnitMembership,
  outcome: SmokeOutcome,
): Promise<void> {
  const unitIdsWithSmoke = await listUnitIdsWithSmoke(transaction, association.id);
  if (!unit.areManagersAlerted || unitIdsWithSmoke.includes(unit.id)) return;
  await updateUnits(transaction, [unit], { areManagersAlerted: false });
  await notifyManagers(transaction, association.id, {
    priority: 'high',
    composeText: (t) => composeAllClearText(t, `${association.name}, ${unit.name}`, outcome),
  });
  if (unitIdsWithSmoke.length > 0) return;
  const neighbours = await listUnits(transaction, association.id, isNotNull(units.smokeNotifiedAt));
  await sendAllClearToNeighbours(transaction, association, neighbours, outcome);
}

/** No later all-clear can come from a deleted unit or reach it. */
export async function endAlertsOfDeletedUnit(
  transaction: Context,
  membership: UnitMembership,
): Promise<void> {
  const { unit, association } = membership;
  await sendAllClearForUnit(transaction, membership, 'unknown');
  if (unit.smokeNotifiedAt) {
    await sendAllClearToNeighbours(transaction, association, [unit], 'unknown');
  }
}

export const associationAllClearJob = defineJob<{ homeId: string; isCleared: boolean }>({
  type: 'sendAllClearToAssociation',
  isTransactional: true,
  async runJob(transaction, { homeId, isCleared }) {
    const membership = await lockUnitOfHome(transaction, homeId);
    if (!membership) return;
    await sendAllClearForUnit(transaction, membership, isCleared ? 'cleared' : 'closed');
  },
});

export async function enqueueAssociationAllClear(
  transaction: Context,
  home: Home,
  isCleared: boolean,
): Promise<void> {
  if (!home.associationId) return;
  await enqueueJob(transaction, associationAllClearJob, { homeId: home.id, isCleared });
}
