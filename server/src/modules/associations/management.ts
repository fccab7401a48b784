import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { createId } from '../../db/ids.js';
import { runInTransaction } from '../../db/transaction.js';
import { requireFound } from '../../http/problemError.js';
import {
  addUserToRoom,
  emitAssociationChanged,
  removeUserFromRoom,
} from '../../realtime/appEvents.js';
import { generateBase32Code } from '../../text.js';
import { listHubs } from '../hubs/service.js';
import {
  getAssociationRow,
  listManagedAssociationIds,
  listManagerIds,
  listManagers,
  listOngoingAlarms,
  listUnits,
  lockAssociation,
} from './queries.js';
import { removeAllUnits } from './residency.js';
import type { Association, Unit } from './schemas.js';
import { associations, managers } from './tables.js';

const JOIN_CODE_LENGTH = 8;
const ALARM_TYPES_BY_SEVERITY = ['smoke', 'leak'] as const;
const unitNameCollator = new Intl.Collator('nb', { numeric: true });

/** Runs `operation` in a transaction that holds the association's lock. */
export function changeAssociation<Result>(
  context: Context,
  associationId: string,
  operation: (transaction: Context, association: Association) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    const row = requireFound(
      await lockAssociation(transaction, associationId),
      'association',
      associationId,
    );
    const managerIds = await listManagerIds(transaction, associationId);
    const result = await operation(transaction, { ...row, managerIds });
    emitAssociationChanged(transaction, associationId);
    return result;
  });
}

async function getAssociation(context: Context, associationId: string): Promise<Association> {
  const row = await getAssociationRow(context, associationId);
  return { ...row, managerIds: await listManagerIds(context, associationId) };
}

export async function listAssociations(context: Context, userId: string): Promise<Association[]> {
  const associationIds = await listManagedAssociationIds(context, userId);
  return Promise.all(associationIds.map((id) => getAssociation(context, id)));
}

async function listUnitStatuses(context: Context, associationId: string): Promise<Unit[]> {
  const units = await listUnits(context, associationId);
  const ongoingAlarms = await listOngoingAlarms(context, associationId);
  const hubs = await listHubs(
    context,
    units.map((unit) => unit.homeId),
  );
  const onlineHomeIds = new Set(hubs.filter((hub) => hub.online).map((hub) => hub.homeId));
  return units
    .sort((first, second) => unitNameCollator.compare(first.name, second.name))
    .map(({ id, name, homeId }) => {
      const alarmType = ALARM_TYPES_BY_SEVERITY.find((type) =>
        ongoingAlarms.some((alarm) => alarm.unitId === id && alarm.type === type),
      );
      if (alarmType) return { id, name, status: 'alarm', alarmType };
      return { id, name, status: onlineHomeIds.has(homeId) ? 'ok' : 'offline', alarmType: null };
    });
}

export async function getAssociationDetail(context: Context, associationId: string) {
  const association = await getAssociation(context, associationId);
  const units = await listUnitStatuses(context, associationId);
  return { ...association, units, managers: await listManagers(context, associationId) };
}

export async function insertManager(
  transaction: Context,
  associationId: string,
  userId: string,
): Promise<void> {
  await transaction.db.insert(managers).values({ associationId, userId });
  addUserToRoom(transaction, userId, `association:${associationId}`);
}

export function createAssociation(
  context: Context,
  name: string,
  userId: string,
): Promise<Association> {
  return runInTransaction(context, async (transaction) => {
    const row = { id: createId(), name, joinCode: generateBase32Code(JOIN_CODE_LENGTH) };
    await transaction.db.insert(associations).values(row);
    await insertManager(transaction, row.id, userId);
    return { ...row, managerIds: [userId] };
  });
}

export function replaceJoinCode(context: Context, associationId: string): Promise<Association> {
  return changeAssociation(context, associationId, async ({ db }, association) => {
    const joinCode = generateBase32Code(JOIN_CODE_LENGTH);
    await db.update(associations).set({ joinCode }).where(eq(associations.id, associationId));
    return { ...association, joinCode };
  });
}

export function deleteAssociation(context: Context, associationId: string): Promise<void> {
  return changeAssociation(context, associationId, async (transaction, association) => {
    await removeAllUnits(transaction, association);
    await transaction.db.delete(associations).where(eq(associations.id, associationId));
    for (const userId of association.managerIds) {
      await removeUserFromRoom(transaction, userId, `association:${associationId}`);
    }
  });
}
