import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineBatchedQuery } from '../../db/batchedQuery.js';
import { requireFound } from '../../http/problemError.js';
import { users } from '../users/tables.js';
import {
  associations,
  forwardedAlarms,
  managers,
  units,
  type AssociationRow,
  type ForwardedAlarmRow,
  type UnitRow,
} from './tables.js';

export interface UnitMembership {
  unit: UnitRow;
  association: AssociationRow;
}

function selectAssociation({ db }: Context, associationId: string) {
  return db.select().from(associations).where(eq(associations.id, associationId));
}

export async function getAssociationRow(
  context: Context,
  associationId: string,
): Promise<AssociationRow> {
  const [association] = await selectAssociation(context, associationId);
  return requireFound(association, 'association', associationId);
}

export async function lockAssociation(
  transaction: Context,
  associationId: string,
): Promise<AssociationRow | undefined> {
  const [association] = await selectAssociation(transaction, associationId).for('update');
  return association;
}

export async function listManagedAssociationIds(
  { db }: Context,
  userId: string,
): Promise<string[]> {
  const rows = await db
    .select()
    .from(managers)
    .where(eq(managers.userId, userId))
    .orderBy(managers.associationId);
  return rows.map((row) => row.associationId);
}

export async function listManagerIds({ db }: Context, associationId: string): Promise<string[]> {
  const rows = await db.select().from(managers).where(eq(managers.associationId, associationId));
  return rows.map((row) => row.userId);
}

export async function listManagers({ db }: Context, associationId: string) {
  const { userId, isNameShared } = managers;
  const rows = await db
    .select({ userId, isNameShared, email: users.email, displayName: users.displayName })
    .from(managers)
    .innerJoin(users, eq(users.id, userId))
    .where(eq(managers.associationId, associationId))
    .orderBy(userId);
  return rows.map((row) => ({
    userId: row.userId,
    email: row.email,
    displayName: row.isNameShared ? row.displayName : '',
  }));
}

export function listUnits(
  { db }: Context,
  associationId: string,
  condition?: SQL,
): Promise<UnitRow[]> {
  return db
    .select()
    .from(units)
    .where(and(eq(units.associationId, associationId), condition));
}

export async function updateUnits(
  { db }: Context,
  targetUnits: UnitRow[],
  changes: Partial<UnitRow>,
): Promise<void> {
  const unitIds = targetUnits.map((unit) => unit.id);
  await db.update(units).set(changes).where(inArray(units.id, unitIds));
}

export async function findUnitOfHome(
  { db }: Context,
  homeId: string,
): Promise<UnitMembership | undefined> {
  const [membership] = await db
    .select({ unit: units, association: associations })
    .from(units)
    .innerJoin(associations, eq(associations.id, units.associationId))
    .where(eq(units.homeId, homeId));
  return membership;
}

/** `findUnitOfHome`, read again under the association's lock. */
export async function lockUnitOfHome(
  transaction: Context,
  homeId: string,
): Promise<UnitMembership | undefined> {
  const membership = await findUnitOfHome(transaction, homeId);
  if (!membership) return undefined;
  await lockAssociation(transaction, membership.association.id);
  return findUnitOfHome(transaction, homeId);
}

/** Newest first. */
export const listOngoingAlarms = defineBatchedQuery<ForwardedAlarmRow>((db, associationIds) => {
  const { associationId, isOver, id } = forwardedAlarms;
  return db
    .select({ key: associationId, row: forwardedAlarms })
    .from(forwardedAlarms)
    .where(and(inArray(associationId, associationIds), eq(isOver, false)))
    .orderBy(desc(id));
});
